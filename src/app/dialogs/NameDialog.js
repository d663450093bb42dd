import {useState} from 'react';
import {Button, TextField} from 'app/components';
import {useDialog} from 'app/providers';
import {useLayout} from 'app/theme';
import {MAX_NAME_LENGTH} from 'core/sheet/schema';
import {Dialog, FOOTER_BUTTON_STYLE} from './Dialog';

/** `onSave(name)` returns the result of performAction. Only Cancel discards the text: dismissing saves it, and a failed save keeps the dialog open. */
export function NameDialog({title, subtitle, placeholder, initialName, onSave}) {
    const {closeDialog} = useDialog();
    const {isShort} = useLayout();
    const [name, setName] = useState(initialName);

    function saveName() {
        if (!onSave(name).isFailed) {
            closeDialog();
        }
    }

    // In landscape the keyboard leaves room for the field alone, and its Done key saves.
    const footer = !isShort && (
        <>
            <Button title="Cancel" onPress={closeDialog} style={FOOTER_BUTTON_STYLE} />
            <Button title="Save" variant="primary" onPress={saveName} style={FOOTER_BUTTON_STYLE} />
        </>
    );
    return (
        <Dialog title={title} subtitle={subtitle} footer={footer} onDismiss={saveName}>
            <TextField
                testID="name-field"
                label={title}
                placeholder={placeholder}
                value={name}
                onChangeText={setName}
                onSubmitEditing={saveName}
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="words"
                returnKeyType="done"
                autoFocus
            />
        </Dialog>
    );
}
