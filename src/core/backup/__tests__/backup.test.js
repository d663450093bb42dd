import fc from 'fast-check';
import {createBackupText, parseBackupText, readBackupFile} from 'core/backup/backup';
import {MEGABYTE} from 'core/import/readFile';
import {applyDamage} from 'core/sheet';
import {updateUnit} from 'core/sheet/rows';
import {createPickedFile} from 'test/fixtures/files';
import {ALL_ACTIONS, createStepsArbitrary, performStep} from 'test/fixtures/randomSteps';
import {SAMPLE_NAMES} from 'test/fixtures/samples';
import {TIMESTAMP} from 'test/fixtures/sheets';
import {createSampleStore, createTestStore} from 'test/fixtures/stores';
import {openSqliteRepository} from 'test/storage/sqliteDriver';

const loadRecords = (store) => store.getState().summaries.map(({id}) => store.loadRecord(id));
const exportStore = (store) => createBackupText(loadRecords(store), TIMESTAMP);
const errorWithCode = (code) => expect.objectContaining({name: 'ImportError', code});

function createBackup() {
    const store = createSampleStore(['brawler']);
    store.performTransition(applyDamage, {code: 'LA', amount: 15});
    return JSON.parse(exportStore(store));
}

test('a backup restored into an empty database gives equal sheets apart from ids', () => {
    // The order is compared through the list itself; deletions leave gaps in sortOrder that a restore closes.
    const getComparableRecords = (store) => loadRecords(store).map((record) => ({...record, sheet: updateUnit(record.sheet, {id: null, sortOrder: null})}));
    const property = fc.property(createStepsArbitrary(ALL_ACTIONS), (steps) => {
        const store = createSampleStore(SAMPLE_NAMES);
        steps.forEach((step) => performStep(store, step));
        const restoredStore = createTestStore(openSqliteRepository().repository);
        restoredStore.addUnits(parseBackupText(exportStore(store)));
        expect(getComparableRecords(restoredStore)).toEqual(getComparableRecords(store));
    });
    fc.assert(property, {seed: 5, numRuns: 30});
});

test('a restore adds copies and overwrites nothing', () => {
    const store = createSampleStore(['skiff']);
    store.addUnits(parseBackupText(exportStore(store)));
    expect(store.getState().summaries).toMatchObject([
        {id: 'unit-1', name: 'Sample Skiff SK-2'},
        {id: 'unit-2', name: 'Sample Skiff SK-2 (2)'},
    ]);
});

test.each([
    ['NOT_A_BACKUP', 'chassis:Sample'],
    ['NOT_A_BACKUP', 'null'],
    ['DAMAGED_BACKUP', JSON.stringify(createBackup()).slice(0, -100)],
    ['NEWER_BACKUP', JSON.stringify({...createBackup(), version: 2})],
])('parseBackupText throws %s (%#)', (code, text) => {
    expect(() => parseBackupText(text)).toThrow(errorWithCode(code));
});

test.each([
    ['heat out of range', (sheet) => (sheet.unit.heat = 31)],
    ['a missing location', (sheet) => delete sheet.locations.RL],
    ['a missing slot', (sheet) => delete sheet.slots['HD-3']],
    ['a slot of an unknown component', (sheet) => (sheet.slots['HD-3'].componentId = 'constructor')],
    ['a weapon without a state', (sheet) => (sheet.weaponStates = {})],
    ['damage without events', (sheet) => (sheet.damageEvents = {})],
    ['armor above its maximum', (sheet) => (sheet.locations.CT.armorLeft += 1)],
    ['a critical check without a location', (sheet) => (sheet.dueRolls['critical-LA-1'].locationCode = null)],
])('parseBackupText refuses a sheet with %s', (description, damageSheet) => {
    const backup = createBackup();
    damageSheet(backup.units[0].sheet);
    expect(() => parseBackupText(JSON.stringify(backup))).toThrow(errorWithCode('DAMAGED_BACKUP'));
});

test('readBackupFile refuses an oversized file without reading it', async () => {
    const file = createPickedFile('backup.json', '', {getSize: async () => 65 * MEGABYTE});
    await expect(readBackupFile(file)).rejects.toEqual(errorWithCode('TOO_LARGE'));
    expect(file.readBytes).not.toHaveBeenCalled();
});

test('readBackupFile accepts a file that an editor has reformatted', async () => {
    const text = `\uFEFF${JSON.stringify(createBackup(), null, 2).replaceAll('\n', '\r\n')}`;
    expect(await readBackupFile(createPickedFile('backup.json', text))).toEqual(createBackup().units);
});
