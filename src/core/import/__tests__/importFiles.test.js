import {importFiles} from 'core/import/importFiles';
import {MEGABYTE} from 'core/import/readFile';
import {createPickedFile} from 'test/fixtures/files';
import {readSample} from 'test/fixtures/samples';
import {TIMESTAMP} from 'test/fixtures/sheets';
import {createTestStore} from 'test/fixtures/stores';
import {createInMemoryRepository} from 'test/storage/inMemoryRepository';

const SKIFF = readSample('skiff');

function runImport(files, options) {
    return importFiles(files, {store: createTestStore(), getTimestamp: () => TIMESTAMP, onProgress: async () => {}, isCancelled: () => false, ...options});
}

test.each([
    ['EMPTY_FILE', 'a.mtf', ''],
    ['NOT_UTF8', 'a.mtf', Buffer.from('chassis:Bär', 'latin1')],
    ['NOT_UTF8', 'a.MTF', Buffer.from(`\uFEFF${SKIFF}`, 'utf16le')],
    ['NOT_A_MECH', 'photo.png', Buffer.from([0x89, 0x50, 0x4e, 0x47])],
    ['NOT_A_MECH', 'tank.blk', '<UnitType>\nTank\n</UnitType>'],
    ['INVALID_TONS', 'a.mtf', `mass:150\n${SKIFF}`],
    ['TOO_LARGE', 'a.mtf', SKIFF.padEnd(MEGABYTE + 1)],
    ['ARCHIVE_IN_SELECTION', 'units.zip', 'PK'],
])('fails with %s for %s', async (code, name, content) => {
    expect((await runImport([createPickedFile(name, content)]))[0].failure.code).toBe(code);
});

test.each([
    ['exactly 1 MB', SKIFF.padEnd(MEGABYTE)],
    ['a byte-order mark', `\uFEFF${SKIFF}`],
])('accepts a file with %s', async (description, content) => {
    expect((await runImport([createPickedFile('a.mtf', content)]))[0].unitName).toBe('Sample Skiff SK-2');
});

test('does not read the content of an oversized file', async () => {
    const file = createPickedFile('a.mtf', SKIFF, {getSize: async () => 2 * MEGABYTE});
    await runImport([file]);
    expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses content that is larger than its reported size', async () => {
    const file = createPickedFile('a.mtf', SKIFF.padEnd(MEGABYTE + 1), {getSize: async () => 10});
    expect((await runImport([file]))[0].failure.code).toBe('TOO_LARGE');
});

test('imports the other files after one that cannot be read', async () => {
    const unreadableFile = createPickedFile('a.mtf', SKIFF, {readBytes: () => Promise.reject(Object.assign(new Error('denied'), {code: 'EACCES'}))});
    expect(await runImport([unreadableFile, createPickedFile('b.mtf', SKIFF)])).toMatchObject([
        {failure: {code: 'UNREADABLE'}},
        {unitName: 'Sample Skiff SK-2'},
    ]);
});

test('reports a failed write as SAVE_FAILED', async () => {
    const store = createTestStore({...createInMemoryRepository(), insertUnits: () => JSON.parse('{')});
    expect((await runImport([createPickedFile('a.mtf', SKIFF)], {store}))[0].failure.code).toBe('SAVE_FAILED');
});

describe('a cancelled import', () => {
    const files = ['a', 'b', 'c'].map((name) => createPickedFile(`${name}.mtf`, SKIFF));
    const store = createTestStore();
    beforeAll(() => runImport(files, {store, isCancelled: () => store.getState().summaries.length === 1}));

    test('keeps the units imported so far', () => {
        expect(store.getState().summaries).toHaveLength(1);
    });

    test('releases every file once', () => {
        expect(files.map((file) => file.release.mock.calls.length)).toEqual([1, 1, 1]);
    });
});
