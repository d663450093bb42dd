import {Button, Message, Screen, Text} from 'app/components';

/** Fills the app when it cannot show anything else. `error.message` is shown for a bug report. */
export function FailureScreen({title, text, error, actionTitle, onAction}) {
    return (
        <Screen title="Ironsheet">
            <Message icon="warning" iconColor="damaged" title={title} text={text}>
                <Button title={actionTitle} variant="primary" onPress={onAction} />
                <Text variant="caption" color="secondary" align="center" numberOfLines={6} selectable>
                    {error.message}
                </Text>
            </Message>
        </Screen>
    );
}
