import {memo} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADIUS, TOUCH_TARGET} from 'app/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** One of a set of choices. Pressing it calls `onSelect(value)`. */
export const Option = memo(function Option({value, title, label = title, variant = 'label', role = 'radio', isSelected, isDisabled, onSelect, style, testID}) {
    const styles = useStyles();
    return (
        <Touchable
            testID={testID}
            role={role}
            label={label}
            isChecked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onSelect(value)}
            style={[styles.option, isSelected && styles.selected, isDisabled && styles.disabled, style]}>
            <Text variant={variant} color={isSelected ? 'onAccent' : 'text'} isCompact numberOfLines={1}>
                {title}
            </Text>
        </Touchable>
    );
});

/** Choices of equal width in rows of `columnCount`. `options` are the props of each Option. */
export function Options({label, options, value, onSelect, columnCount = options.length, variant}) {
    const styles = useStyles();
    const rows = Array.from({length: Math.ceil(options.length / columnCount)}, (_, index) => options.slice(index * columnCount, (index + 1) * columnCount));
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {rows.map((row) => (
                <View key={row[0].value} style={styles.row}>
                    {row.map((option) => (
                        <Option key={option.value} variant={variant} isSelected={option.value === value} onSelect={onSelect} {...option} />
                    ))}
                    {Array.from({length: columnCount - row.length}, (_, index) => (
                        <View key={`filler-${index}`} style={styles.filler} />
                    ))}
                </View>
            ))}
        </View>
    );
}

/** Returns the options 1 to `count`, for `Options`. */
export function createNumberOptions(count, getLabel) {
    return Array.from({length: count}, (_, index) => ({value: index + 1, title: String(index + 1), label: getLabel(index + 1)}));
}

const useStyles = createStyleHook(({colors}) => ({
    group: {gap: 4},
    row: {flexDirection: 'row', gap: 4},
    filler: {flex: 1},
    option: {flex: 1, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control, backgroundColor: colors.raised},
    selected: {backgroundColor: colors.accent},
    disabled: {opacity: 0.4},
}));
