import {applyDamage, renameUnit, setHeat, toggleSlot} from 'core/sheet';
import {updateUnit} from 'core/sheet/rows';
import {readSample, SAMPLE_NAMES} from 'test/fixtures/samples';
import {createRecord} from 'test/fixtures/sheets';
import {createSampleStore, createTestStore, dumpRepository} from 'test/fixtures/stores';
import {createInMemoryRepository} from './inMemoryRepository';
import {openSqliteRepository} from './sqliteDriver';

describe.each([
    ['the in-memory fake', createInMemoryRepository],
    ['the SQL repository', () => openSqliteRepository().repository],
])('%s', (name, createRepository) => {
    let repository;
    beforeEach(() => {
        repository = createRepository();
    });
    afterEach(() => repository.close());

    const createOpenStore = (sampleNames = ['brawler']) => createSampleStore(sampleNames, repository);

    test.each(SAMPLE_NAMES)('returns the inserted record of the sample %s', (sampleName) => {
        const record = createRecord(readSample(sampleName));
        repository.insertUnits([record]);
        expect({sheet: repository.loadSheet('unit'), sourceText: repository.loadSourceText('unit')}).toEqual(record);
    });

    test('returns null for an unknown unit id', () => {
        expect(repository.loadSheet('unknown')).toBeNull();
    });

    test('inserts no unit when one record fails', () => {
        const record = createRecord(readSample('brawler'));
        expect(() => repository.insertUnits([record, record])).toThrow();
        expect(repository.loadSummarySheets()).toEqual([]);
    });

    test('lists units by sortOrder', () => {
        const {sheet, sourceText} = createRecord(readSample('skiff'));
        repository.insertUnits([2, 1].map((sortOrder, index) => ({sheet: updateUnit(sheet, {id: `unit-${index}`, sortOrder}), sourceText})));
        expect(repository.loadSummarySheets().map(({unit}) => unit.id)).toEqual(['unit-1', 'unit-0']);
    });

    test('stores the changes of an action', () => {
        const store = createOpenStore();
        store.performTransition(applyDamage, {code: 'LA', amount: 30});
        expect(repository.loadSheet('unit-1')).toEqual(store.getState().sheet);
    });

    test('restores the sheet and deletes the action on revertAction', () => {
        const store = createOpenStore();
        const expectedContent = dumpRepository(repository);
        store.performTransition(applyDamage, {code: 'LA', amount: 30});
        store.undoLastAction();
        expect(dumpRepository(repository)).toEqual(expectedContent);
    });

    test('pages actions from newest to oldest', () => {
        const store = createOpenStore();
        [1, 2, 3, 4, 5].forEach((heat) => store.performTransition(setHeat, {heat}));
        expect(repository.loadActions('unit-1', {beforeId: 5, limit: 2}).map(({id}) => id)).toEqual([4, 3]);
    });

    test('clears damage and actions on resetUnits', () => {
        const store = createOpenStore();
        const expectedContent = dumpRepository(repository);
        store.performTransition(applyDamage, {code: 'LA', amount: 30});
        store.resetUnits(['unit-1']);
        expect(dumpRepository(repository)).toEqual(expectedContent);
    });

    test('deletes only the given unit', () => {
        createOpenStore(['brawler', 'skiff']).deleteUnit('unit-1');
        expect(repository.loadSummarySheets().map(({unit}) => unit.id)).toEqual(['unit-2']);
    });

    test('merges settings', () => {
        repository.saveSettings({theme: 'dark', lastTab: 'heat'});
        repository.saveSettings({theme: 'light'});
        expect(repository.loadSettings()).toEqual({theme: 'light', lastTab: 'heat'});
    });

    test('accepts an empty list of sort orders', () => {
        expect(() => repository.saveSortOrders([])).not.toThrow();
    });

    test.each([
        ['an engine lost with its side torso', 'warden', applyDamage, {code: 'LT', amount: 36}],
        ['jump jets lost with their torso', 'brawler', applyDamage, {code: 'LT', amount: 28}],
        ['a cockpit hit', 'brawler', toggleSlot, {slotId: 'HD-2'}],
        ['a hip hit', 'mule', toggleSlot, {slotId: 'LA-0'}],
    ])('returns a summary sheet that reflects %s', (description, sampleName, transition, parameters) => {
        const store = createOpenStore([sampleName]);
        store.performTransition(transition, parameters);
        expect(createTestStore(repository).getState().summaries).toEqual(store.getState().summaries);
    });

    test.each([`"double" and 'single'`, "'); DROP TABLE Unit; --", '🤖👩‍🚀', 'مقاتل ברזל', 'x'.repeat(1000), '007'])(
        'keeps the nickname %# as text',
        (nickname) => {
            createOpenStore().performTransition(renameUnit, {nickname});
            expect(repository.loadSheet('unit-1').unit.nickname).toBe(nickname);
        },
    );
});
