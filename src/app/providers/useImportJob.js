import {useMemo, useRef, useState} from 'react';
import {importFiles} from 'core/import/importFiles';
import {getTimestamp} from './ServicesProvider';
import {useStore} from './StoreProvider';
import {waitForRender} from './waitForRender';

/** Runs one import at a time. `job` is `{fileCount, doneCount, results}`, where `results` is null until the import has ended. */
export function useImportJob() {
    const store = useStore();
    const [job, setJob] = useState(null);
    const cancellationRef = useRef({isCancelled: false});

    const commands = useMemo(() => {
        async function startImport(files) {
            const cancellation = {isCancelled: false};
            cancellationRef.current = cancellation;
            const publishJob = (doneCount, results) => cancellationRef.current === cancellation && setJob({fileCount: files.length, doneCount, results});
            const onProgress = (doneCount) => {
                publishJob(doneCount, null);
                return waitForRender();
            };
            const results = await importFiles(files, {store, getTimestamp, onProgress, isCancelled: () => cancellation.isCancelled});
            publishJob(results.length, results);
        }

        function cancelImport() {
            cancellationRef.current.isCancelled = true;
        }

        return {startImport, cancelImport};
    }, [store]);

    return [job, commands];
}
