import {StyleSheet, View} from 'react-native';
import {RADIUS, useTheme} from 'app/theme';
import {Text} from './Text';

/** `state` is 'intact', 'damaged' or 'destroyed'. */
export function Badge({state, children, style, ...props}) {
    const {fill, text} = useTheme().fills[state];
    return (
        <View style={[styles.badge, {backgroundColor: fill}, style]} {...props}>
            <Text variant="tag" color={text} isCompact numberOfLines={1}>
                {children}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {borderRadius: RADIUS.small, paddingHorizontal: 8, paddingVertical: 3},
});
