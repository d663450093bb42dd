import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyleHook, RADIUS, TOUCH_TARGET, useLayout} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const BUTTONS_WIDTH = 2 * TOUCH_TARGET;
const MAX_RIGHT_EDGE = 480;

/** Lies over the title, the one part of a screen with no control and no value. Only its action takes taps. */
export function Toast({toast}) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const {isWide, width} = useLayout();
    if (toast === null) {
        return null;
    }
    // A wide sheet has its numbers in the right half of the title row.
    const rightMargin = isWide ? Math.max(0.45 * width + BUTTONS_WIDTH, width - MAX_RIGHT_EDGE) : BUTTONS_WIDTH;
    return (
        <View style={[styles.anchor, {top: insets.top + 2, left: insets.left + TOUCH_TARGET, right: insets.right + rightMargin}]}>
            <View testID="toast" style={styles.toast}>
                <View style={styles.message}>
                    <Text variant="label" color="onToast" isCompact numberOfLines={4} style={styles.messageText}>
                        {toast.message}
                    </Text>
                </View>
                {toast.action && (
                    <Touchable testID="toast-action" label={toast.action.title} onPress={toast.action.onPress} style={styles.action}>
                        <Text variant="label" color="toastAction" align="center" isCompact>
                            {toast.action.title}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    anchor: {position: 'absolute', pointerEvents: 'box-none'},
    toast: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        borderRadius: RADIUS.control,
        backgroundColor: colors.toast,
        pointerEvents: 'box-none',
    },
    message: {flex: 1, justifyContent: 'center', paddingLeft: 10, paddingRight: 4, paddingVertical: 3, pointerEvents: 'none'},
    messageText: {letterSpacing: -0.2},
    action: {minWidth: TOUCH_TARGET, maxWidth: 84, height: TOUCH_TARGET, justifyContent: 'center', paddingLeft: 4, paddingRight: 10},
}));
