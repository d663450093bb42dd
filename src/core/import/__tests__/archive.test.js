import fc from 'fast-check';
import {strFromU8, strToU8, zipSync} from 'fflate';
import {getChosenFiles, openArchive} from 'core/import/archive';
import {MEGABYTE} from 'core/import/readFile';
import {searchItems} from 'core/search';
import {readSample} from 'test/fixtures/samples';

const SKIFF = readSample('skiff');
const DIRECTORY_SIGNATURE = Buffer.from([0x50, 0x4b, 0x01, 0x02]);

function createZip(paths, content = SKIFF, options = {}) {
    return Buffer.from(zipSync(Object.fromEntries(paths.map((path) => [path, strToU8(content)])), {mtime: '2030-01-01', ...options}));
}

/** Returns a zip of one entry whose directory header `editHeader(headerBytes)` has changed. */
function createEditedZip(editHeader, content) {
    const bytes = createZip(['a.mtf'], content);
    editHeader(bytes.subarray(bytes.lastIndexOf(DIRECTORY_SIGNATURE)));
    return bytes;
}

const readFirstEntry = async (bytes) => strFromU8(await getChosenFiles(openArchive(bytes), {0: 1})[0].readBytes());
const getTitles = (entries) => entries.map(({title}) => title);
const errorWithCode = (code) => expect.objectContaining({name: 'ImportError', code});

describe('openArchive', () => {
    test('lists nested unit files alphabetically, without macOS metadata or other files', () => {
        const bytes = createZip(['z/deep/Beta.MTF', 'a\\Gamma.mtf.txt', 'Älpha.mtf', '__MACOSX/z/Beta.MTF', 'z/._Beta.mtf', 'tank.blk']);
        expect(getTitles(openArchive(bytes).entries)).toEqual(['Älpha', 'Beta', 'Gamma']);
    });

    test('lists an entry whose data is damaged, since it inflates nothing', () => {
        expect(openArchive(createZip(['a.mtf']).fill(0xff, 40, 80)).entries).toHaveLength(1);
    });

    test.each([
        ['DAMAGED_ARCHIVE', Buffer.alloc(0)],
        ['DAMAGED_ARCHIVE', Buffer.from(SKIFF)],
        ['DAMAGED_ARCHIVE', createZip(['a.mtf']).subarray(0, -30)],
        ['NO_UNIT_FILES', createZip(['tank.blk'])],
        ['NO_UNIT_FILES', createZip([])],
        ['ENCRYPTED_ARCHIVE', createEditedZip((header) => header.writeUInt16LE(1, 8))],
    ])('throws %s (%#)', (code, bytes) => {
        expect(() => openArchive(bytes)).toThrow(errorWithCode(code));
    });

    test('refuses more than 50,000 entries from the count alone', () => {
        const bytes = createZip(['a.mtf']);
        bytes.writeUInt16LE(50001, bytes.length - 12);
        expect(() => openArchive(bytes)).toThrow(errorWithCode('TOO_MANY_ENTRIES'));
    });
});

describe('reading an entry', () => {
    test.each([0, 9])('returns the content at compression level %i', async (level) => {
        expect(await readFirstEntry(createZip(['a.mtf'], SKIFF, {level}))).toBe(SKIFF);
    });

    test('takes the size from a zip64 extra field', async () => {
        const sizeField = Buffer.alloc(8);
        sizeField.writeUInt32LE(SKIFF.length);
        const bytes = createZip(['a.mtf'], SKIFF, {extra: {0x7777: sizeField}});
        // fflate refuses to write the zip64 id itself.
        bytes.writeUInt16LE(1, bytes.lastIndexOf(Buffer.from([0x77, 0x77, 8, 0])));
        bytes.writeUInt32LE(0xffffffff, bytes.lastIndexOf(DIRECTORY_SIGNATURE) + 24);
        expect(await getChosenFiles(openArchive(bytes), {0: 1})[0].getSize()).toBe(SKIFF.length);
    });

    test('stops at 1 MB whatever size the header claims', async () => {
        const bytes = createEditedZip((header) => header.writeUInt32LE(100, 24), ' '.repeat(8 * MEGABYTE));
        await expect(readFirstEntry(bytes)).rejects.toEqual(errorWithCode('TOO_LARGE'));
    });

    test('refuses an unknown compression method', async () => {
        await expect(readFirstEntry(createEditedZip((header) => header.writeUInt16LE(14, 10)))).rejects.toEqual(errorWithCode('UNSUPPORTED_COMPRESSION'));
    });

    test('gives the original content or an ImportError when any byte is changed', async () => {
        const originalBytes = createZip(['a.mtf']);
        const property = fc.asyncProperty(fc.nat(originalBytes.length - 1), fc.integer({min: 1, max: 255}), async (offset, difference) => {
            const bytes = Buffer.from(originalBytes);
            bytes[offset] += difference;
            expect([SKIFF, 'ImportError']).toContain(await readFirstEntry(bytes).catch((error) => error.name));
        });
        await fc.assert(property, {seed: 3, numRuns: 500});
    });
});

test('getChosenFiles returns a file for each copy, named without its directory', () => {
    const archive = openArchive(createZip(['../../a.mtf', 'b.mtf', 'c.mtf']));
    expect(getChosenFiles(archive, {0: 2, 1: 0, 2: 1}).map(({name}) => name)).toEqual(['a.mtf', 'a.mtf', 'c.mtf']);
});

test.each([
    ['sk2', ['Skiff SK-2']],
    ['  1 BRAWLER ', ['Bräwler SB-1']],
    ['', ['Bräwler SB-1', 'Skiff SK-2']],
    ['.*', []],
])('searchItems finds for %j', (query, expectedTitles) => {
    expect(getTitles(searchItems(openArchive(createZip(['Skiff SK-2.mtf', 'Bräwler SB-1.mtf'])).entries, query))).toEqual(expectedTitles);
});
