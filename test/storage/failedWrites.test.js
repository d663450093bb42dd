import {applyDamage, endTurn, toggleSlot} from 'core/sheet';
import {readSample} from 'test/fixtures/samples';
import {createRecord} from 'test/fixtures/sheets';
import {createSampleStore, createTestStore, dumpRepository} from 'test/fixtures/stores';
import {openSqliteRepository} from './sqliteDriver';

const WRITES = {
    hit: (store) => store.performTransition(applyDamage, {code: 'RA', amount: 30}),
    critical: (store) => store.performTransition(toggleSlot, {slotId: 'LL-0'}),
    endTurn: (store) => store.performTransition(endTurn),
    undo: (store) => store.undoLastAction(),
    import: (store) => store.addUnits([createRecord(readSample('skiff'))]),
    duplicate: (store) => store.duplicateUnit('unit-1'),
    delete: (store) => store.deleteUnit('unit-1'),
    reset: (store) => store.resetUnits(['unit-1', 'unit-2']),
    move: (store) => store.moveUnit('unit-2', 0),
    setting: (store) => store.updateSettings({ruleSet: 'core2026'}),
};

function createPlayedStore(onStatement) {
    const {driver, repository} = openSqliteRepository(':memory:', onStatement);
    const store = createSampleStore(['brawler', 'skiff'], repository);
    store.performTransition(applyDamage, {code: 'LL', amount: 20});
    return {driver, repository, store};
}

describe.each(Object.entries(WRITES))('%s', (name, performWrite) => {
    let statementsUntilFailure = Infinity;
    const failOnCountdown = () => {
        if (statementsUntilFailure-- === 0) {
            throw new Error('injected failure');
        }
    };

    test('changes neither the store nor the database when any one statement fails, and then succeeds', () => {
        const {repository, store} = createPlayedStore(failOnCountdown);
        const expectedState = store.getState();
        const expectedContent = JSON.stringify(dumpRepository(repository));
        let failureCount = 0;
        for (let isFailing = true; isFailing;) {
            statementsUntilFailure = failureCount;
            try {
                performWrite(store);
                isFailing = false;
            } catch (error) {
                failureCount += 1;
                expect(error.message).toBe('injected failure');
                expect(store.getState()).toBe(expectedState);
                expect(JSON.stringify(dumpRepository(repository))).toBe(expectedContent);
            }
        }
        statementsUntilFailure = Infinity;
        // At least BEGIN, one statement and COMMIT.
        expect(failureCount).toBeGreaterThanOrEqual(3);
        expect(createTestStore(repository).getState()).toEqual(store.getState());
    });
});

test('a full database refuses a write whole, and takes it once there is room', () => {
    const {driver, repository, store} = createPlayedStore();
    driver.query('PRAGMA max_page_count = 1');
    expect(() => Array.from({length: 50}, () => WRITES.import(store))).toThrow('database or disk is full');
    expect(createTestStore(repository).getState()).toEqual(store.getState());

    driver.query('PRAGMA max_page_count = 100000');
    const unitCount = store.getState().summaries.length;
    WRITES.import(store);
    expect(repository.loadSummarySheets()).toHaveLength(unitCount + 1);
});
