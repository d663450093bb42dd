export {DialogProvider, useDialog} from './DialogProvider';
export {ImportProvider, useImportCommands, useImportState} from './ImportProvider';
export {getTimestamp, ServicesProvider, useServices} from './ServicesProvider';
export {StoreProvider, useSheetValue, useStore, useStoreValue} from './StoreProvider';
export {ToastProvider, useToast} from './ToastProvider';
export {REJECTION_MESSAGES, useCommands} from './useCommands';
export {useFilePicker} from './useFilePicker';
export {waitForRender} from './waitForRender';
