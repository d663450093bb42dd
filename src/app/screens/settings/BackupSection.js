import dayjs from 'dayjs';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {ListCard, Row, Section} from 'app/components';
import {NoticeDialog} from 'app/dialogs';
import {getTimestamp, useDialog, useFilePicker, useServices, useStore, useStoreValue, useToast, waitForRender} from 'app/providers';
import {describeFailure} from 'app/text/importReasons';
import {useTheme} from 'app/theme';
import {createBackupText, readBackupFile} from 'core/backup/backup';
import {formatCount} from 'core/rules/names';

export function BackupSection() {
    const store = useStore();
    const {colors} = useTheme();
    const {saveFile} = useServices();
    const pickFiles = useFilePicker();
    const {showDialog} = useDialog();
    const {showToast} = useToast();
    const unitCount = useStoreValue(({summaries}) => summaries.length);
    const [runningJob, setRunningJob] = useState(null);

    async function exportBackup() {
        const records = store.getState().summaries.map(({id}) => store.loadRecord(id));
        const text = createBackupText(records, getTimestamp());
        if (await saveFile({name: `ironsheet-${dayjs().format('YYYY-MM-DD')}.json`, text})) {
            showToast(`${formatCount(records.length, 'unit')} exported`);
        }
    }

    async function restoreBackup() {
        const [file] = await pickFiles({allowMultiple: false});
        if (file) {
            showToast(`${formatCount(store.addUnits(await readBackupFile(file)).length, 'unit')} restored`);
        }
    }

    async function runJob(name, performJob, failureTitle) {
        setRunningJob(name);
        await waitForRender();
        try {
            await performJob();
        } catch (error) {
            showDialog(<NoticeDialog title={failureTitle} text={`${describeFailure(error, 'SAVE_FAILED')} Your units are unchanged.`} />);
        }
        setRunningJob(null);
    }

    const isBusy = runningJob !== null;
    const renderSpinner = (name) => runningJob === name && <ActivityIndicator color={colors.accent} />;
    return (
        <Section title="Backup">
            <ListCard>
                <Row
                    icon="export"
                    title="Export backup"
                    titleColor={unitCount === 0 ? 'secondary' : 'text'}
                    subtitle={unitCount === 0 ? 'There are no units to export.' : `Saves ${formatCount(unitCount, 'unit')} with all damage to one file.`}
                    isDisabled={isBusy || unitCount === 0}
                    onPress={() => runJob('export', exportBackup, 'Could not export')}>
                    {renderSpinner('export')}
                </Row>
                <Row
                    icon="import"
                    title="Restore backup"
                    subtitle="Adds its units to yours. Nothing is overwritten."
                    isDisabled={isBusy}
                    onPress={() => runJob('restore', restoreBackup, 'Could not restore')}>
                    {renderSpinner('restore')}
                </Row>
            </ListCard>
        </Section>
    );
}
