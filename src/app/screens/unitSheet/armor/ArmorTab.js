import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'app/theme';
import {useMeasuredSize} from '../useMeasuredSize';
import {ArmorDiagram} from './ArmorDiagram';
import {ArmorList} from './ArmorList';
import {DamagePicker} from './DamagePicker';
import {useDamageHandlers} from './useDamageHandlers';

const SIDE_MARGIN = 12;
const TOP_MARGIN = 4;

export function ArmorTab({amount, onSelectAmount}) {
    const {isLargeText} = useTheme();
    const [size, onLayout] = useMeasuredSize('armor');
    const handlers = useDamageHandlers(amount);
    const width = size.width - 2 * SIDE_MARGIN;
    return (
        <View style={styles.tab}>
            <ScrollView onLayout={onLayout} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
                {isLargeText ? (
                    <ArmorList width={width} handlers={handlers} />
                ) : (
                    <ArmorDiagram width={width} height={size.height - TOP_MARGIN - 1} handlers={handlers} />
                )}
            </ScrollView>
            <DamagePicker amount={amount} onSelect={onSelectAmount} />
        </View>
    );
}

const styles = StyleSheet.create({
    tab: {flex: 1},
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: TOP_MARGIN},
});
