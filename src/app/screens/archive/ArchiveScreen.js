import {useEffect} from 'react';
import {ActivityIndicator} from 'react-native';
import {Button, IconButton, Message, Screen} from 'app/components';
import {MenuDialog} from 'app/dialogs';
import {useDialog, useImportCommands, useImportState, useStoreValue} from 'app/providers';
import {describeFailure} from 'app/text/importReasons';
import {useTheme} from 'app/theme';
import {ArchiveBrowser} from './ArchiveBrowser';

function ArchiveContent({archiveView, onImport, onPickAnother}) {
    const {colors} = useTheme();
    if (archiveView === null) {
        return (
            <Message picture={<ActivityIndicator size="large" color={colors.accent} />} title="Opening the archive" text="A large one takes a few seconds." />
        );
    }
    if (archiveView.failure) {
        return (
            <Message icon="warning" iconColor="damaged" title="Could not open the archive" text={describeFailure(archiveView.failure)}>
                <Button title="Pick another file" variant="primary" onPress={onPickAnother} />
            </Message>
        );
    }
    return <ArchiveBrowser archive={archiveView.archive} onImport={onImport} />;
}

export function ArchiveScreen({onBack, onImport, onPickAnother}) {
    const {archiveView} = useImportState();
    const {closeArchive, removeSavedArchive} = useImportCommands();
    const {showDialog} = useDialog();
    const savedName = useStoreValue(({settings}) => settings.archiveName);

    // Frees the archive's bytes.
    useEffect(() => closeArchive, [closeArchive]);

    function removeArchive() {
        removeSavedArchive();
        onBack();
    }

    function showMenu() {
        const removeItem = {icon: 'trash', title: 'Remove from this device', subtitle: 'Imported units stay.', isDanger: true, onPress: removeArchive};
        showDialog(<MenuDialog title="Saved archive" subtitle={savedName} items={[removeItem]} />);
    }

    // The picker opens from the screen, not from the menu: iOS cannot present it while a modal is leaving.
    const actions = (
        <>
            <Button title="Replace" label="Replace archive" variant="plain" isCompact onPress={onPickAnother} />
            {savedName !== '' && <IconButton icon="more" label="Archive menu" onPress={showMenu} />}
        </>
    );
    return (
        <Screen title={archiveView?.name ?? 'Archive'} onBack={onBack} actions={actions}>
            <ArchiveContent archiveView={archiveView} onImport={onImport} onPickAnother={onPickAnother} />
        </Screen>
    );
}
