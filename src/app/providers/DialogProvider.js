import {createContext, useContext, useMemo, useRef, useState} from 'react';
import {Modal} from 'react-native';
import {Toast} from 'app/components';
import {useReducedMotion} from 'app/theme';
import {useCurrentToast} from './ToastProvider';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

const DialogContext = createContext(null);

function CurrentToast() {
    return <Toast toast={useCurrentToast()} />;
}

/**
 * Shows one dialog at a time in one Modal, because iOS cannot present a modal while another is leaving. The toast is drawn here
 * too, since a Modal would cover it.
 */
export function DialogProvider({children}) {
    const [dialog, setDialog] = useState(null);
    const isMotionReduced = useReducedMotion();
    // What Android's Back does. The Dialog on show sets it.
    const dismissRef = useRef(null);
    const commands = useMemo(() => ({showDialog: setDialog, closeDialog: () => setDialog(null), dismissRef}), []);

    return (
        <DialogContext value={commands}>
            {children}
            {dialog === null ? (
                <CurrentToast />
            ) : (
                <Modal
                    transparent
                    animationType={isMotionReduced ? 'none' : 'fade'}
                    supportedOrientations={ORIENTATIONS}
                    onRequestClose={() => dismissRef.current()}>
                    {dialog}
                    <CurrentToast />
                </Modal>
            )}
        </DialogContext>
    );
}

/** `showDialog(element)` shows a component that renders a Dialog, in place of the current one. */
export function useDialog() {
    return useContext(DialogContext);
}
