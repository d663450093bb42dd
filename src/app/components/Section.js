import {StyleSheet, View} from 'react-native';
import {Text} from './Text';

export function SectionLabel({children, ...props}) {
    return (
        <Text variant="section" color="secondary" role="heading" {...props}>
            {children}
        </Text>
    );
}

export function Section({title, note, children}) {
    return (
        <View style={styles.section}>
            <SectionLabel>{title}</SectionLabel>
            {children}
            {note ? (
                <Text variant="caption" color="secondary">
                    {note}
                </Text>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    section: {gap: 8},
});
