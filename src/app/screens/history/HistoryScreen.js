import dayjs from 'dayjs';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Divider, List, Message, Row, Screen, SectionLabel, Text} from 'app/components';
import {useCommands, useStore, useStoreValue} from 'app/providers';

const PAGE_SIZE = 100;

function ActionRow({action, isFirstOfTurn}) {
    return (
        <View testID="history-row">
            {isFirstOfTurn && <SectionLabel style={styles.turn}>{`Turn ${action.turn}`}</SectionLabel>}
            <Row title={action.description} accessible>
                <Text variant="caption" color="secondary">
                    {dayjs(action.createdAt).format('HH:mm')}
                </Text>
            </Row>
            <Divider />
        </View>
    );
}

/** The open unit's actions, newest first, read a page at a time. */
export function HistoryScreen({onBack}) {
    const store = useStore();
    const {undoAction} = useCommands();
    const lastActionId = useStoreValue(({lastAction}) => lastAction?.id ?? 0);
    const [loadedActions, setLoadedActions] = useState(() => store.loadHistory({limit: PAGE_SIZE}));
    // While this screen is open, only Undo changes the history.
    const actions = useMemo(() => loadedActions.filter(({id}) => id <= lastActionId), [loadedActions, lastActionId]);

    function loadNextPage() {
        const page = store.loadHistory({beforeId: loadedActions.at(-1).id, limit: PAGE_SIZE});
        if (page.length > 0) {
            setLoadedActions([...loadedActions, ...page]);
        }
    }

    const footer = lastActionId > 0 && <Button icon="undo" title="Undo last action" onPress={undoAction} style={styles.undo} />;
    return (
        <Screen title="History" onBack={onBack} footer={footer}>
            {lastActionId === 0 ? (
                <Message icon="history" title="Nothing yet" text="Everything that you mark on this unit appears here, turn by turn." />
            ) : (
                <List
                    data={actions}
                    keyExtractor={({id}) => String(id)}
                    renderItem={({item, index}) => <ActionRow action={item} isFirstOfTurn={item.turn !== actions[index - 1]?.turn} />}
                    onEndReached={loadNextPage}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    turn: {paddingHorizontal: 12, paddingTop: 20, paddingBottom: 4},
    undo: {minHeight: 48},
});
