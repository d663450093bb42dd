import {Pressable, StyleSheet} from 'react-native';

/**
 * The one pressable of the app. `label` is what a screen reader says. A long press, named by `longPressLabel`, and each of
 * `extraActions` (`{name, label, onPerform}`) become accessibility actions.
 */
export function Touchable({
    label,
    role = 'button',
    isDisabled = false,
    isSelected,
    isChecked,
    onLongPress,
    longPressLabel,
    extraActions = [],
    style,
    ...props
}) {
    const actions = onLongPress ? [{name: 'longpress', label: longPressLabel, onPerform: onLongPress}, ...extraActions] : extraActions;
    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-selected={isSelected}
            aria-checked={isChecked}
            disabled={isDisabled}
            onLongPress={onLongPress}
            accessibilityActions={actions.map((action) => ({name: action.name, label: action.label}))}
            onAccessibilityAction={({nativeEvent}) => actions.find(({name}) => name === nativeEvent.actionName)?.onPerform()}
            style={({pressed}) => [styles.base, style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    base: {userSelect: 'none'},
    pressed: {opacity: 0.6},
});
