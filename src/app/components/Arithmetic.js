import {View} from 'react-native';
import {formatSigned} from 'app/text/format';
import {createStyleHook} from 'app/theme';
import {Card, Divider} from './Card';
import {Text} from './Text';

/** Shows the terms of a Calculation above its total. `suffix` is "+" for a target number. */
export function Arithmetic({title, calculation, suffix = ''}) {
    const styles = useStyles();
    return (
        <Card style={styles.card}>
            {calculation.terms.map((term, index) => (
                <View key={index} accessible style={styles.line}>
                    <Text color="secondary" style={styles.name}>
                        {term.label}
                    </Text>
                    <Text variant="number">{index === 0 ? term.value : formatSigned(term.value)}</Text>
                </View>
            ))}
            <Divider />
            <View accessible style={styles.line}>
                <Text variant="label" style={styles.name}>
                    {title}
                </Text>
                <Text variant="title">{`${calculation.value}${suffix}`}</Text>
            </View>
        </Card>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    card: {paddingHorizontal: 12, paddingVertical: 8, gap: 6, backgroundColor: colors.background},
    line: {flexDirection: 'row', alignItems: 'center', gap: 12},
    name: {flex: 1},
}));
