import {Button, Text} from 'app/components';
import {useDialog} from 'app/providers';
import {Dialog, FOOTER_BUTTON_STYLE} from './Dialog';

/** Asks before something that Undo cannot reverse. */
export function ConfirmDialog({title, text, confirmTitle, onConfirm}) {
    const {closeDialog} = useDialog();

    function confirmAction() {
        closeDialog();
        onConfirm();
    }

    const footer = (
        <>
            <Button title="Cancel" onPress={closeDialog} style={FOOTER_BUTTON_STYLE} />
            <Button testID="confirm-button" title={confirmTitle} variant="danger" onPress={confirmAction} style={FOOTER_BUTTON_STYLE} />
        </>
    );
    return (
        <Dialog title={title} footer={footer}>
            <Text color="secondary">{text}</Text>
        </Dialog>
    );
}
