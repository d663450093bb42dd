import fc from 'fast-check';
import {applyDamage} from 'core/sheet';
import {ALL_ACTIONS, createStepsArbitrary, performStep} from 'test/fixtures/randomSteps';
import {createSampleStore, createTestStore, dumpRepository} from 'test/fixtures/stores';
import {createInMemoryRepository} from './inMemoryRepository';
import {openSqliteRepository} from './sqliteDriver';
import {setUpTemporaryDirectory} from './temporaryDirectory';

const createFilePath = setUpTemporaryDirectory();

test.each([
    ['journal_mode', 'wal'],
    ['synchronous', 2],
    ['foreign_keys', 1],
])('opens with PRAGMA %s = %s', (pragma, expectedValue) => {
    const {driver} = openSqliteRepository(createFilePath());
    expect(driver.query(`PRAGMA ${pragma}`)).toEqual([{[pragma]: expectedValue}]);
    driver.close();
});

test('deleting a unit leaves no row of it in any table', () => {
    const {driver, repository} = openSqliteRepository();
    const store = createSampleStore(['brawler'], repository);
    store.performTransition(applyDamage, {code: 'LA', amount: 40});
    store.deleteUnit('unit-1');
    const tables = driver.query("SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'Setting'");
    expect(tables.flatMap(({name}) => driver.query(`SELECT * FROM ${name}`))).toEqual([]);
});

test('a one-point tap is one transaction', () => {
    const statements = [];
    const store = createSampleStore(['brawler'], openSqliteRepository(':memory:', (sql) => statements.push(sql)).repository);
    statements.length = 0;
    store.performTransition(applyDamage, {code: 'LA', amount: 1});
    expect(statements.map((sql) => sql.split(' ')[0])).toEqual(['BEGIN', 'UPDATE', 'INSERT', 'INSERT', 'COMMIT']);
});

test('random play with restarts gives the same state from SQLite as from the fake', () => {
    const sessionsArbitrary = fc.array(createStepsArbitrary(ALL_ACTIONS, 30), {minLength: 2, maxLength: 4});
    fc.assert(
        fc.property(sessionsArbitrary, (sessions) => {
            const filePath = createFilePath();
            const fakeRepository = createInMemoryRepository();
            const sampleNames = ['warden', 'mule', 'trivet', 'anvil'];
            const fakeStore = createSampleStore(sampleNames, fakeRepository);
            let {repository} = openSqliteRepository(filePath);
            let store = createSampleStore(sampleNames, repository);
            for (const steps of sessions) {
                steps.forEach((step) => [store, fakeStore].forEach((eachStore) => performStep(eachStore, step)));
                repository.close();
                ({repository} = openSqliteRepository(filePath));
                store = createTestStore(repository);
                expect(store.getState()).toEqual(fakeStore.getState());
            }
            expect(dumpRepository(repository)).toEqual(dumpRepository(fakeRepository));
            repository.close();
        }),
        {seed: 20270110, numRuns: 25},
    );
});
