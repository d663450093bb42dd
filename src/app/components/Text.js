import {Text as NativeText} from 'react-native';
import {COMPACT_TEXT_SCALE, TEXT_VARIANTS, useTheme} from 'app/theme';

export function getFontStyle(variant, scale) {
    const font = TEXT_VARIANTS[variant];
    return {...font, fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale};
}

/**
 * `color` is the name of a theme color, or a color value. The theme's text scale already includes the system's; `isCompact` limits it
 * for text inside a control of fixed size, and `scale` replaces it.
 */
export function Text({variant = 'body', color = 'text', align, isCompact = false, isStruck = false, scale, style, ...props}) {
    const {colors, textScale} = useTheme();
    const textStyle = {
        ...getFontStyle(variant, scale ?? (isCompact ? Math.min(textScale, COMPACT_TEXT_SCALE) : textScale)),
        color: colors[color] ?? color,
        textAlign: align,
        textDecorationLine: isStruck ? 'line-through' : undefined,
    };
    return <NativeText allowFontScaling={false} style={[textStyle, style]} {...props} />;
}
