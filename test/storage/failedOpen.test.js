import {readFileSync, writeFileSync} from 'node:fs';
import {MIGRATIONS} from 'infra/database/migrations';
import {openSqlRepository} from 'infra/database/openRepository';
import {createSampleStore} from 'test/fixtures/stores';
import {openSqliteDriver, openSqliteRepository} from './sqliteDriver';
import {setUpTemporaryDirectory} from './temporaryDirectory';

const createFilePath = setUpTemporaryDirectory();

function createDatabaseFile(editDatabase = () => {}) {
    const filePath = createFilePath();
    const {driver, repository} = openSqliteRepository(filePath);
    createSampleStore(['brawler'], repository);
    editDatabase(driver);
    repository.close();
    return filePath;
}

function expectRefusal(filePath, code, migrations) {
    const expectedBytes = readFileSync(filePath);
    expect(() => openSqlRepository(() => openSqliteDriver(filePath), migrations)).toThrow(expect.objectContaining({name: 'RepositoryOpenError', code}));
    expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
}

test('refuses a file with a damaged header and leaves it untouched', () => {
    const filePath = createDatabaseFile();
    writeFileSync(filePath, readFileSync(filePath).fill(0xab, 0, 64));
    expectRefusal(filePath, 'CORRUPT');
});

test('refuses a file with a damaged schema page and leaves it untouched', () => {
    const filePath = createDatabaseFile();
    writeFileSync(filePath, readFileSync(filePath).fill(0xab, 100, 4096));
    expectRefusal(filePath, 'CORRUPT');
});

test('refuses a database of a newer version and leaves it untouched', () => {
    expectRefusal(
        createDatabaseFile((driver) => driver.query(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)),
        'NEWER_VERSION',
    );
});

test('rolls back every pending migration when one fails', () => {
    expectRefusal(createDatabaseFile(), 'MIGRATION_FAILED', [...MIGRATIONS, ['DELETE FROM Slot'], ['SELECT missingColumn FROM Unit']]);
});

test('applies only the pending migrations', () => {
    const driver = openSqliteDriver(createDatabaseFile());
    openSqlRepository(() => driver, [...MIGRATIONS, ['ALTER TABLE Unit ADD COLUMN note TEXT']]);
    expect(driver.query('SELECT chassis, note, (SELECT user_version FROM pragma_user_version) AS version FROM Unit')).toEqual([
        {chassis: 'Sample Brawler', note: null, version: MIGRATIONS.length + 1},
    ]);
    driver.close();
});

test('reports a connection that cannot open', () => {
    expect(() => openSqlRepository(() => openSqliteDriver(`${createFilePath()}/missing/file.db`))).toThrow(expect.objectContaining({code: 'OPEN_FAILED'}));
});
