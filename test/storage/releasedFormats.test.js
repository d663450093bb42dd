/** The files in released/ were written by the version in their name, and hold the same two units. Never regenerate them; add new ones. */
import {copyFileSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parseBackupText} from 'core/backup/backup';
import {resetSheet} from 'core/sheet';
import {createTestStore} from 'test/fixtures/stores';
import {openSqliteRepository} from './sqliteDriver';
import {setUpTemporaryDirectory} from './temporaryDirectory';

const BACKUP_TEXT = readFileSync(path.join(__dirname, 'released/backup-1.json'), 'utf8');
const EXPECTED_RECORDS = JSON.parse(BACKUP_TEXT).units;

const createFilePath = setUpTemporaryDirectory();
const loadRecords = (store) => store.getState().summaries.map(({id}) => store.loadRecord(id));

describe('a version 1 database', () => {
    let repository;
    let store;

    beforeEach(() => {
        const filePath = createFilePath();
        copyFileSync(path.join(__dirname, 'released/database-1.db'), filePath);
        ({repository} = openSqliteRepository(filePath));
        store = createTestStore(repository);
    });
    afterEach(() => repository.close());

    test('opens with every row of its units', () => {
        expect(loadRecords(store)).toMatchObject(EXPECTED_RECORDS);
    });

    test('opens with its settings and its open unit', () => {
        expect(store.getState()).toMatchObject({settings: {theme: 'dark', ruleSet: 'totalWarfare'}, sheet: {unit: {nickname: 'Bär "Lead" 🤖'}}});
    });

    test('has a history that undoes to an undamaged sheet', () => {
        const undoneActions = Array.from({length: 14}, store.undoLastAction);
        const {sheet, lastAction} = store.getState();
        expect([undoneActions.at(-1).description, lastAction, sheet]).toEqual(['Nickname changed', null, resetSheet(sheet)]);
    });
});

test('a version 1 backup restores with every row of its units', () => {
    const store = createTestStore(openSqliteRepository().repository);
    store.addUnits(parseBackupText(BACKUP_TEXT));
    expect(loadRecords(store)).toMatchObject(EXPECTED_RECORDS);
});
