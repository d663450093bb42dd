import {StyleSheet, View} from 'react-native';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A line of a list: an icon, a title over a subtitle, then `children`. It is a button when it has `onPress`. */
export function Row({icon, iconColor = 'secondary', title, titleColor, subtitle, label, children, style, ...props}) {
    const content = (
        <>
            {icon && <Icon name={icon} color={iconColor} />}
            <View style={styles.text}>
                <Text variant="label" color={titleColor} numberOfLines={3}>
                    {title}
                </Text>
                {subtitle ? (
                    <Text variant="caption" color="secondary">
                        {subtitle}
                    </Text>
                ) : null}
            </View>
            {children}
        </>
    );
    return props.onPress ? (
        <Touchable label={label ?? [title, subtitle].filter(Boolean).join(', ')} style={[styles.row, style]} {...props}>
            {content}
        </Touchable>
    ) : (
        <View style={[styles.row, style]} {...props}>
            {content}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 12, paddingVertical: 8},
    text: {flex: 1},
});
