import {useCallback, useRef} from 'react';
import {useServices} from './ServicesProvider';
import {useToast} from './ToastProvider';

/** Returns `pickFiles(options)`, which resolves to no files when the user cancels, the picker fails, or it is already open. */
export function useFilePicker() {
    const {pickFiles} = useServices();
    const {showToast} = useToast();
    const isOpenRef = useRef(false);

    return useCallback(
        async (options) => {
            if (isOpenRef.current) {
                return [];
            }
            isOpenRef.current = true;
            try {
                return await pickFiles(options);
            } catch (error) {
                console.warn(error);
                showToast('Could not open the file picker');
                return [];
            } finally {
                isOpenRef.current = false;
            }
        },
        [pickFiles, showToast],
    );
}
