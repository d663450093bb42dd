import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 10000;

const ToastCommandsContext = createContext(null);
const CurrentToastContext = createContext(null);

export function ToastProvider({children}) {
    const [toast, setToast] = useState(null);

    useEffect(() => {
        if (toast === null) {
            return;
        }
        AccessibilityInfo.announceForAccessibility(toast.action ? `${toast.message}. ${toast.action.title} is offered at the top.` : toast.message);
        const timer = setTimeout(() => setToast(null), toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    const commands = useMemo(() => ({showToast: (message, action) => setToast({message, action}), hideToast: () => setToast(null)}), []);

    return (
        <ToastCommandsContext value={commands}>
            <CurrentToastContext value={toast}>{children}</CurrentToastContext>
        </ToastCommandsContext>
    );
}

/** `showToast(message, action)` replaces the current toast; `action` is an optional `{title, onPress}`. */
export function useToast() {
    return useContext(ToastCommandsContext);
}

export function useCurrentToast() {
    return useContext(CurrentToastContext);
}
