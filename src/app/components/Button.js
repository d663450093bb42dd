import {StyleSheet} from 'react-native';
import {RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

function getColors(variant, {colors, fills}) {
    return {
        primary: {fill: colors.accent, text: colors.onAccent},
        secondary: {fill: colors.raised, text: colors.text},
        danger: fills.destroyed,
        plain: {fill: 'transparent', text: colors.accent},
    }[variant];
}

/** `variant` is 'primary', 'secondary', 'danger' or 'plain'. `label` defaults to `title`. */
export function Button({title, label = title, icon, variant = 'secondary', isDisabled, isCompact, style, ...props}) {
    const {fill, text} = getColors(variant, useTheme());
    return (
        <Touchable label={label} isDisabled={isDisabled} style={[styles.button, {backgroundColor: fill}, isDisabled && styles.disabled, style]} {...props}>
            {icon && <Icon name={icon} color={text} size={20} />}
            {title && (
                <Text variant="label" color={text} align="center" isCompact={isCompact} numberOfLines={isCompact ? 1 : 3} style={styles.title}>
                    {title}
                </Text>
            )}
        </Touchable>
    );
}

export function IconButton({icon, color, size, isDisabled, style, ...props}) {
    return (
        <Touchable isDisabled={isDisabled} style={[styles.iconButton, isDisabled && styles.disabled, style]} {...props}>
            <Icon name={icon} color={color} size={size} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 12,
        paddingVertical: 6,
        borderRadius: RADIUS.control,
    },
    title: {flexShrink: 1},
    iconButton: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
    disabled: {opacity: 0.4},
});
