import isEqual from 'fast-deep-equal';
import {memo, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {ClipPath, Defs, Path} from 'react-native-svg';
import {getFontStyle, Text} from 'app/components';
import {useTheme} from 'app/theme';

const HATCH_SPACING = 9;

function getOutlinePath(width, height, [topLeft, topRight, bottomRight, bottomLeft]) {
    const top = `M0 ${topLeft}L${topLeft} 0H${width - topRight}L${width} ${topRight}`;
    return `${top}V${height - bottomRight}L${width - bottomRight} ${height}H${bottomLeft}L0 ${height - bottomLeft}Z`;
}

function getHatchPath(width, height) {
    return Array.from({length: Math.ceil((width + height) / HATCH_SPACING)}, (_, index) => `M${index * HATCH_SPACING} 0l${-height} ${height}`).join('');
}

const PlateShape = memo(function PlateShape({width, height, corners, state}) {
    const {fills, colors, hasOutlines} = useTheme();
    const clipId = `plate${useId()}`;
    const outlinePath = getOutlinePath(width, height, corners);
    return (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Path d={outlinePath} fill={fills[state].fill} stroke={hasOutlines ? colors.text : undefined} strokeWidth={hasOutlines ? 1.5 : 0} />
            {state === 'destroyed' && (
                <>
                    <Defs>
                        <ClipPath id={clipId}>
                            <Path d={outlinePath} />
                        </ClipPath>
                    </Defs>
                    <Path d={getHatchPath(width, height)} stroke={fills.destroyed.text} strokeOpacity={0.18} strokeWidth={2.5} clipPath={`url(#${clipId})`} />
                </>
            )}
        </Svg>
    );
}, isEqual);

/** A chamfered box that shows "left/max", between an optional `topLabel` and `bottomLabel`. */
export const PointsBox = memo(function PointsBox({box, width, height, corners, topLabel, bottomLabel, labelScale, numberScale}) {
    const color = useTheme().fills[box.state].text;
    // On Android, a smaller line height in nested text would apply to the whole line and clip the large digits.
    const lineHeight = getFontStyle('title', numberScale).fontSize * 1.1;
    const renderLabel = (label) =>
        label && (
            <Text variant="tag" color={color} scale={labelScale} numberOfLines={1}>
                {label}
            </Text>
        );
    return (
        <View testID={`${box.layer}-${box.state}`} style={[styles.box, {width, height}]}>
            <PlateShape width={width} height={height} corners={corners} state={box.state} />
            {renderLabel(topLabel)}
            <Text variant="title" color={color} scale={numberScale} numberOfLines={1} style={{lineHeight, maxHeight: lineHeight}}>
                {box.left}
                <Text variant="title" color={color} scale={Math.max(0.5 * labelScale, 0.6 * numberScale)} style={{lineHeight}}>{`/${box.max}`}</Text>
            </Text>
            {renderLabel(bottomLabel)}
        </View>
    );
}, isEqual);

const styles = StyleSheet.create({
    box: {alignItems: 'center', justifyContent: 'center'},
});
