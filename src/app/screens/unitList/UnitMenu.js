import {StyleSheet, View} from 'react-native';
import {Button, Section} from 'app/components';
import {MenuDialog, useUnitMenuItems} from 'app/dialogs';
import {useCommands, useStoreValue, useToast} from 'app/providers';

/** The position buttons leave the menu open, so that a unit can move several places. */
export function UnitMenu({summary, onDelete}) {
    const {runCommand} = useCommands();
    const {showToast} = useToast();
    const {nicknameItem, resetItem} = useUnitMenuItems()(summary);
    const {index, unitCount} = useStoreValue(({summaries}) => ({index: summaries.findIndex(({id}) => id === summary.id), unitCount: summaries.length}));
    const moveUnit = (targetIndex) => runCommand((store) => store.moveUnit(summary.id, targetIndex));

    function duplicateUnit() {
        const result = runCommand((store) => store.duplicateUnit(summary.id));
        if (result) {
            showToast(`Added ${result.value.name}`);
        }
    }

    const items = [
        nicknameItem,
        {icon: 'copy', title: 'Duplicate', onPress: duplicateUnit},
        resetItem,
        {icon: 'trash', title: 'Delete', isDanger: true, onPress: () => onDelete(summary)},
    ];
    return (
        <MenuDialog title={summary.name} items={items}>
            {unitCount > 1 && (
                <Section title={`Position ${index + 1} of ${unitCount}`}>
                    <View style={styles.moves}>
                        <Button icon="top" title="Top" label="Move to top" isCompact isDisabled={index === 0} onPress={() => moveUnit(0)} style={styles.move} />
                        <Button
                            icon="up"
                            title="Up"
                            label="Move up"
                            isCompact
                            isDisabled={index === 0}
                            onPress={() => moveUnit(index - 1)}
                            style={styles.move}
                        />
                        <Button
                            icon="down"
                            title="Down"
                            label="Move down"
                            isCompact
                            isDisabled={index === unitCount - 1}
                            onPress={() => moveUnit(index + 1)}
                            style={styles.move}
                        />
                    </View>
                </Section>
            )}
        </MenuDialog>
    );
}

const styles = StyleSheet.create({
    moves: {flexDirection: 'row', gap: 8},
    move: {flex: 1},
});
