import {createContext, useContext, useMemo} from 'react';
import {useArchiveView} from './useArchiveView';
import {useImportJob} from './useImportJob';

const ImportCommandsContext = createContext(null);
const ImportStateContext = createContext(null);

/** Holds picked files and archives, which are too large and not plain enough to be navigation parameters. */
export function ImportProvider({children}) {
    const [job, jobCommands] = useImportJob();
    const [archiveView, archiveCommands] = useArchiveView();
    const commands = useMemo(() => ({...jobCommands, ...archiveCommands}), [jobCommands, archiveCommands]);
    const state = useMemo(() => ({job, archiveView}), [job, archiveView]);
    return (
        <ImportCommandsContext value={commands}>
            <ImportStateContext value={state}>{children}</ImportStateContext>
        </ImportCommandsContext>
    );
}

export function useImportCommands() {
    return useContext(ImportCommandsContext);
}

export function useImportState() {
    return useContext(ImportStateContext);
}
