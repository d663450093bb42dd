import {memo, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Divider, List, Message, Row, SearchField, SectionLabel, Stepper} from 'app/components';
import {getChosenFiles} from 'core/import/archive';
import {formatCount} from 'core/rules/names';
import {clampValue, sumValues} from 'core/rules/terms';
import {searchItems} from 'core/search';

const MAX_COPY_COUNT = 20;

const EntryRow = memo(function EntryRow({entry, copyCount, onStep}) {
    const stepCount = (difference) => onStep(entry.id, difference);
    return (
        <Row testID="archive-entry" title={entry.title} titleColor={copyCount > 0 ? 'accent' : 'text'} subtitle={entry.directory}>
            {copyCount > 0 ? (
                <Stepper label={entry.title} value={copyCount} minimum={0} maximum={MAX_COPY_COUNT} onStep={stepCount} />
            ) : (
                <Button icon="plus" label={`Add ${entry.title}`} onPress={() => stepCount(1)} />
            )}
        </Row>
    );
});

/** Searches the unit files of `archive` and calls `onImport(files)` with the chosen ones. */
export function ArchiveBrowser({archive, onImport}) {
    const [query, setQuery] = useState('');
    const [copyCounts, setCopyCounts] = useState({});
    const [isReviewing, setIsReviewing] = useState(false);
    const deferredQuery = useDeferredValue(query);
    const matches = useMemo(() => searchItems(archive.entries, deferredQuery), [archive, deferredQuery]);
    const entries = isReviewing ? archive.entries.filter(({id}) => copyCounts[id] > 0) : matches;
    const chosenCount = sumValues(Object.values(copyCounts), (count) => count);

    // New results start at the top.
    const listRef = useRef(null);
    useEffect(() => {
        listRef.current?.scrollToTop();
    }, [deferredQuery, isReviewing]);

    const stepCount = useCallback((id, difference) => {
        setCopyCounts((counts) => ({...counts, [id]: clampValue((counts[id] ?? 0) + difference, 0, MAX_COPY_COUNT)}));
    }, []);

    /** Clearing the choice disables the button, so that a double tap imports once. */
    function importChosenFiles() {
        onImport(getChosenFiles(archive, copyCounts));
        setCopyCounts({});
        setIsReviewing(false);
    }

    function changeQuery(text) {
        setQuery(text);
        setIsReviewing(false);
    }

    return (
        <>
            <View style={styles.search}>
                <SearchField testID="archive-search" label="Search by name or model" value={query} onChangeText={changeQuery} />
            </View>
            <View style={styles.counts}>
                <SectionLabel isCompact style={styles.countText}>
                    {isReviewing ? 'Your choice' : formatCount(matches.length, 'unit file')}
                </SectionLabel>
                <Button
                    title={isReviewing ? 'Show all' : 'Show chosen'}
                    variant="plain"
                    isCompact
                    isDisabled={!isReviewing && chosenCount === 0}
                    onPress={() => setIsReviewing(!isReviewing)}
                />
            </View>
            {entries.length === 0 ? (
                <Message icon="search" title={isReviewing ? 'Nothing chosen' : 'No match'} text="Search for a chassis or a model, then tap + to add it." />
            ) : (
                <List
                    ref={listRef}
                    data={entries}
                    extraData={copyCounts}
                    keyExtractor={({id}) => String(id)}
                    renderItem={({item}) => <EntryRow entry={item} copyCount={copyCounts[item.id] ?? 0} onStep={stepCount} />}
                    ItemSeparatorComponent={Divider}
                />
            )}
            <Button
                testID="archive-import-button"
                title={chosenCount === 0 ? 'Choose units to import' : `Import ${formatCount(chosenCount, 'unit')}`}
                variant="primary"
                isDisabled={chosenCount === 0}
                onPress={importChosenFiles}
                style={styles.importButton}
            />
        </>
    );
}

const styles = StyleSheet.create({
    search: {paddingHorizontal: 12, paddingTop: 12},
    counts: {flexDirection: 'row', alignItems: 'center', paddingLeft: 12},
    countText: {flex: 1},
    importButton: {margin: 12, minHeight: 48},
});
