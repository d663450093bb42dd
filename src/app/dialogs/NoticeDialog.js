import {Button, Text} from 'app/components';
import {useDialog} from 'app/providers';
import {Dialog, FOOTER_BUTTON_STYLE} from './Dialog';

export function NoticeDialog({title, subtitle, text}) {
    const {closeDialog} = useDialog();
    return (
        <Dialog title={title} subtitle={subtitle} footer={<Button title="OK" variant="primary" onPress={closeDialog} style={FOOTER_BUTTON_STYLE} />}>
            <Text color="secondary">{text}</Text>
        </Dialog>
    );
}
