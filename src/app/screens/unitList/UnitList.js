import {useCallback, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, List, Message, SearchField, SectionLabel} from 'app/components';
import {ConfirmDialog} from 'app/dialogs';
import {useCommands, useDialog, useStore, useToast} from 'app/providers';
import {joinDetails} from 'app/text/format';
import {formatCount} from 'core/rules/names';
import {sumValues} from 'core/rules/terms';
import {normalizeSearchText, searchItems} from 'core/search';
import {UnitCard} from './UnitCard';
import {UnitMenu} from './UnitMenu';

const MIN_SEARCHABLE_COUNT = 9;

function filterSummaries(summaries, query) {
    const items = summaries.map((summary) => ({summary, searchText: normalizeSearchText(`${summary.name} ${summary.designName} ${summary.pilotName}`)}));
    return searchItems(items, query).map(({summary}) => summary);
}

export function UnitList({summaries, onShowSheet}) {
    const store = useStore();
    const {runCommand} = useCommands();
    const {showDialog} = useDialog();
    const {showToast} = useToast();
    const [query, setQuery] = useState('');
    const shownSummaries = useMemo(() => (query === '' ? summaries : filterSummaries(summaries, query)), [summaries, query]);

    const openUnit = useCallback(
        ({id}) => {
            runCommand(() => store.openUnit(id));
            if (store.getState().sheet?.unit.id === id) {
                onShowSheet();
            } else {
                showToast('Could not open this unit');
            }
        },
        [runCommand, store, onShowSheet, showToast],
    );

    const confirmDelete = useCallback(
        ({id, name}) => {
            const text = 'This removes the unit with its damage and history. You can import its file again.';
            showDialog(<ConfirmDialog title={`Delete ${name}?`} text={text} confirmTitle="Delete" onConfirm={() => runCommand(() => store.deleteUnit(id))} />);
        },
        [showDialog, runCommand, store],
    );

    const showMenu = useCallback((summary) => showDialog(<UnitMenu summary={summary} onDelete={confirmDelete} />), [showDialog, confirmDelete]);

    const renderCard = useCallback(
        ({item}) => <UnitCard summary={item} onOpen={openUnit} onShowMenu={showMenu} onDelete={confirmDelete} />,
        [openUnit, showMenu, confirmDelete],
    );

    function confirmNewGame() {
        const resetAll = () => runCommand(() => store.resetUnits(summaries.map(({id}) => id))) && showToast('Ready for a new game');
        const text = 'This clears damage, heat, ammunition counts, pilot hits and history on every unit. Names and skills stay.';
        showDialog(
            <ConfirmDialog title="Start a new game?" text={text} confirmTitle={`Reset ${formatCount(summaries.length, 'unit')}`} onConfirm={resetAll} />,
        );
    }

    return (
        <>
            {(summaries.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
                <View style={styles.search}>
                    <SearchField testID="unit-search" label="Search units" value={query} onChangeText={setQuery} />
                </View>
            )}
            <View style={styles.totals}>
                <SectionLabel isCompact style={styles.totalsText}>
                    {joinDetails(formatCount(shownSummaries.length, 'unit'), `${sumValues(shownSummaries, ({tons}) => tons)} tons`)}
                </SectionLabel>
                <Button title="New game" variant="plain" isCompact onPress={confirmNewGame} />
            </View>
            {shownSummaries.length === 0 ? (
                <Message icon="search" title="No match" text="Try another name, model or pilot." />
            ) : (
                <List data={shownSummaries} keyExtractor={({id}) => id} renderItem={renderCard} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    search: {paddingHorizontal: 12, paddingTop: 12},
    totals: {flexDirection: 'row', alignItems: 'center', paddingLeft: 12},
    totalsText: {flex: 1},
});
