import {useMemo, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {MAX_ARCHIVE_BYTES, openArchive} from 'core/import/archive';
import {readFileWithinLimit} from 'core/import/readFile';
import {useServices} from './ServicesProvider';
import {useStore} from './StoreProvider';
import {useToast} from './ToastProvider';
import {waitForRender} from './waitForRender';

/** `archiveView` is null while an archive loads, then `{name, archive}` or `{name, failure}`. */
export function useArchiveView() {
    const store = useStore();
    const {archiveStorage} = useServices();
    const {showToast} = useToast();
    const [archiveView, setArchiveView] = useState(null);
    // Identifies the latest request, so that a slow archive cannot replace one that was opened after it.
    const requestRef = useRef(null);

    const commands = useMemo(() => {
        /** Resolves to the bytes of a valid archive, else to null. */
        async function showArchive(name, loadBytes) {
            const request = {};
            const publishView = (view) => requestRef.current === request && setArchiveView(view);
            requestRef.current = request;
            setArchiveView(null);
            await waitForRender();
            try {
                const bytes = await loadBytes();
                publishView({name, archive: openArchive(bytes)});
                return bytes;
            } catch (failure) {
                publishView({name, failure});
                return null;
            }
        }

        /** Switches the setting to `archiveId` before it deletes the previous archive, so that a failure keeps that one. */
        async function replaceSavedArchive(archiveId, archiveName) {
            const previousId = store.getState().settings.archiveId;
            store.updateSettings({archiveId, archiveName});
            if (previousId !== '') {
                await archiveStorage.removeBytes(previousId);
            }
        }

        async function keepArchive(name, bytes) {
            const archiveId = createUuid();
            try {
                await archiveStorage.saveBytes(archiveId, bytes);
                await replaceSavedArchive(archiveId, name);
            } catch {
                showToast('Could not save the archive for next time');
                await archiveStorage.removeBytes(archiveId);
            }
        }

        async function openPickedArchive(file) {
            const bytes = await showArchive(file.name, () => readFileWithinLimit(file, MAX_ARCHIVE_BYTES));
            await file.release();
            if (bytes !== null) {
                await keepArchive(file.name, bytes);
            }
        }

        function closeArchive() {
            requestRef.current = null;
            setArchiveView(null);
        }

        function openSavedArchive() {
            const {archiveId, archiveName} = store.getState().settings;
            return showArchive(archiveName, () => archiveStorage.loadBytes(archiveId));
        }

        return {
            openPickedArchive,
            openSavedArchive,
            closeArchive,
            removeSavedArchive: () => replaceSavedArchive('', '').catch(() => showToast('Could not save')),
        };
    }, [store, archiveStorage, showToast]);

    return [archiveView, commands];
}
