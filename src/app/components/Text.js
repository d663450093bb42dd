import {Text as NativeText, StyleSheet} from 'react-native';
import {COMPACT_TEXT_SCALE, TEXT_VARIANTS, useTheme} from 'app/theme';

// Text is the most frequent element, and the renderer handles a style that it has seen before faster than a new object.
const textStyles = new Map();

export function getFontStyle(variant, scale) {
    const font = TEXT_VARIANTS[variant];
    const scaleSize = (size) => Math.round(size * scale * 4) / 4;
    return {...font, fontSize: scaleSize(font.fontSize), lineHeight: scaleSize(font.lineHeight)};
}

function getTextStyle(variant, scale, color, textAlign, isStruck) {
    const key = `${variant} ${scale} ${color} ${textAlign} ${isStruck}`;
    if (!textStyles.has(key)) {
        const text = {...getFontStyle(variant, scale), color, textAlign, textDecorationLine: isStruck ? 'line-through' : undefined};
        textStyles.set(key, StyleSheet.create({text}).text);
    }
    return textStyles.get(key);
}

/**
 * `color` is the name of a theme color, or a color value. The theme's text scale already includes the system's; `isCompact` limits it
 * for text inside a control of fixed size, and `scale` replaces it.
 */
export function Text({variant = 'body', color = 'text', align, isCompact = false, isStruck = false, scale, style, ...props}) {
    const {colors, textScale} = useTheme();
    const themeScale = isCompact ? Math.min(textScale, COMPACT_TEXT_SCALE) : textScale;
    return (
        <NativeText allowFontScaling={false} style={[getTextStyle(variant, scale ?? themeScale, colors[color] ?? color, align, isStruck), style]} {...props} />
    );
}
