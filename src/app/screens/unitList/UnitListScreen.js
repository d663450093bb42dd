import {StyleSheet, View} from 'react-native';
import {Button, IconButton, Message, Screen, Silhouette, useIsScreenCovered} from 'app/components';
import {useStoreValue} from 'app/providers';
import {UnitList} from './UnitList';

export function UnitListScreen({onShowSheet, onImport, onShowArchive, onShowSettings}) {
    // A tap on a sheet above this screen must render nothing here.
    const summaries = useStoreValue((state) => state.summaries, {isPaused: useIsScreenCovered()});
    const hasArchive = useStoreValue(({settings}) => settings.archiveId !== '');
    const isEmpty = summaries.length === 0;

    const importButtons = (
        <View style={styles.buttons}>
            {hasArchive && <Button testID="archive-button" icon="archive" title="From archive" onPress={onShowArchive} style={styles.button} />}
            <Button testID="import-button" title="Import" variant="primary" onPress={onImport} style={styles.button} />
        </View>
    );
    return (
        <Screen
            title="Ironsheet"
            actions={<IconButton testID="settings-button" icon="settings" label="Settings" onPress={onShowSettings} />}
            footer={!isEmpty && importButtons}>
            {isEmpty ? (
                <Message
                    picture={<Silhouette height={132} />}
                    title="No units loaded"
                    text="Import .mtf unit files from MegaMek or MegaMekLab, or a zip of them. Everything stays on this device.">
                    {importButtons}
                </Message>
            ) : (
                <UnitList summaries={summaries} onShowSheet={onShowSheet} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: 8},
    button: {flexGrow: 1, flexShrink: 1, minHeight: 48},
});
