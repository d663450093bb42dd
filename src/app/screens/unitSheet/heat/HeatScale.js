import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {Text, Touchable} from 'app/components';
import {useTheme} from 'app/theme';
import {describeHeatEffects, describeHeatThreshold, getHeatState, MAX_HEAT} from 'core/rules/heatScale';

const STEP_VALUES = Array.from({length: MAX_HEAT + 1}, (_, index) => MAX_HEAT - index);
const STEP_STATES = Object.fromEntries(STEP_VALUES.map((value) => [value, getHeatState(value)]));
const MIN_STEP_HEIGHT = 15;
const CELL_WIDTH = 40;
const CELL_INSET = 1;
const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

function Cells({heat, stepHeight}) {
    const {colors, fills} = useTheme();
    const getTop = (value) => (MAX_HEAT - value) * stepHeight;
    const pathsByColor = {};
    for (const value of STEP_VALUES) {
        const color = value <= heat ? fills[STEP_STATES[value]].fill : colors.raised;
        const cellPath = `M${CELL_INSET} ${getTop(value) + CELL_INSET}H${CELL_WIDTH - CELL_INSET}v${stepHeight - 2 * CELL_INSET}H${CELL_INSET}z`;
        pathsByColor[color] = (pathsByColor[color] ?? '') + cellPath;
    }
    return (
        <Svg width={CELL_WIDTH} height={STEP_VALUES.length * stepHeight} style={StyleSheet.absoluteFill}>
            {Object.entries(pathsByColor).map(([color, path]) => (
                <Path key={color} d={path} fill={color} />
            ))}
            <Rect x={1} y={getTop(heat) + 0.5} width={CELL_WIDTH - 2} height={stepHeight - 1} rx={3} fill="none" stroke={colors.text} strokeWidth={2} />
        </Svg>
    );
}

const Step = memo(function Step({value, height, isReached, onSelect}) {
    const {fills} = useTheme();
    const scale = Math.min(1.15, height / 16);
    const effect = describeHeatThreshold(value);
    return (
        <Touchable testID={`heat-step-${value}`} label={`Heat ${value}`} onPress={() => onSelect(value)} style={[styles.step, {height}]}>
            <Text variant="tag" color={isReached ? fills[STEP_STATES[value]].text : 'secondary'} align="center" scale={scale} style={styles.value}>
                {value}
            </Text>
            {effect !== null && (
                <Text variant="caption" color={isReached ? 'text' : 'secondary'} scale={0.88 * Math.min(1, scale)} numberOfLines={1} style={styles.effect}>
                    {effect}
                </Text>
            )}
        </Touchable>
    );
});

/** For a screen reader the scale is one adjustable control. */
export function HeatScale({heat, height, onSelect}) {
    const stepHeight = Math.max(MIN_STEP_HEIGHT, height / STEP_VALUES.length);
    return (
        <View
            testID="heat-scale"
            accessible
            role="slider"
            aria-label="Heat scale"
            aria-valuemin={0}
            aria-valuemax={MAX_HEAT}
            aria-valuenow={heat}
            aria-valuetext={[`Heat ${heat}`, ...describeHeatEffects(heat)].join(', ')}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({nativeEvent}) => onSelect(heat + (nativeEvent.actionName === 'increment' ? 1 : -1))}>
            <Cells heat={heat} stepHeight={stepHeight} />
            <View importantForAccessibility="no-hide-descendants">
                {STEP_VALUES.map((value) => (
                    <Step key={value} value={value} height={stepHeight} isReached={value <= heat} onSelect={onSelect} />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    step: {flexDirection: 'row', alignItems: 'center'},
    value: {width: CELL_WIDTH},
    effect: {flex: 1, marginLeft: 8},
});
