import {useState} from 'react';
import {Animated, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Icon, Text} from 'app/components';
import {createStyleHook, RADIUS, useReducedMotion, useTheme} from 'app/theme';

const DELETE_DISTANCE = 88;
const MAX_DISTANCE = 140;
const GESTURE_SLOP = 12;
const RETURN_DURATION_MS = 160;

/** Calls `onDelete` when its child is dragged far enough to the left. The child slides back, since deleting is confirmed first. */
export function SwipeToDelete({onDelete, testID, children}) {
    const styles = useStyles();
    const textColor = useTheme().fills.destroyed.text;
    const isMotionReduced = useReducedMotion();
    const [offset] = useState(() => new Animated.Value(0));

    const gesture = usePanGesture({
        testID,
        activeOffsetX: -GESTURE_SLOP,
        failOffsetY: [-GESTURE_SLOP, GESTURE_SLOP],
        onUpdate: ({translationX}) => offset.setValue(Math.max(-MAX_DISTANCE, Math.min(0, translationX))),
        onDeactivate: ({translationX, canceled}) => {
            Animated.timing(offset, {toValue: 0, duration: isMotionReduced ? 0 : RETURN_DURATION_MS, useNativeDriver: false}).start();
            if (!canceled && translationX <= -DELETE_DISTANCE) {
                onDelete();
            }
        },
    });

    return (
        <View>
            <Animated.View
                aria-hidden
                style={[styles.backdrop, {opacity: offset.interpolate({inputRange: [-GESTURE_SLOP, 0], outputRange: [1, 0], extrapolate: 'clamp'})}]}>
                <Icon name="trash" color={textColor} />
                <Text variant="tag" color={textColor} isCompact>
                    Delete
                </Text>
            </Animated.View>
            <GestureDetector gesture={gesture} touchAction="pan-y">
                <Animated.View style={{transform: [{translateX: offset}]}}>{children}</Animated.View>
            </GestureDetector>
        </View>
    );
}

const useStyles = createStyleHook(({fills}) => ({
    backdrop: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        left: 0,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 4,
        paddingRight: 16,
        borderRadius: RADIUS.card,
        backgroundColor: fills.destroyed.fill,
    },
}));
