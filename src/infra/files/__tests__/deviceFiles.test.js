import {keepLocalCopy, pick, saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {fs} from 'react-native-blob-util';
import {pickFiles} from 'infra/files/pickFiles';
import {saveFile} from 'infra/files/saveFile';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock('@react-native-documents/picker', () => ({
    errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
    types: {allFiles: '*/*'},
    pick: jest.fn(),
    keepLocalCopy: jest.fn(),
    saveDocuments: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
    fs: {dirs: {CacheDir: '/My Cache'}, readFile: jest.fn(), writeFile: jest.fn(), stat: jest.fn(), unlink: jest.fn()},
}));

const CANCELLATION = {code: 'OPERATION_CANCELED'};

async function pickOneFile(response) {
    pick.mockResolvedValue([{uri: 'content://documents/1', name: 'a.mtf', size: 3, ...response}]);
    return (await pickFiles({allowMultiple: true}))[0];
}

beforeEach(() => {
    jest.resetAllMocks();
    Platform.OS = 'android';
    keepLocalCopy.mockResolvedValue([{status: 'success', localUri: 'file:///My%20Cache/1234/picked'}]);
    fs.readFile.mockResolvedValue('AP+A');
});

describe('pickFiles', () => {
    test('resolves to no files when the user cancels', async () => {
        pick.mockRejectedValue(CANCELLATION);
        expect(await pickFiles({allowMultiple: true})).toEqual([]);
    });

    test('reads the bytes from the decoded path of a copy', async () => {
        const bytes = await (await pickOneFile()).readBytes();
        expect([[...bytes], fs.readFile.mock.calls]).toEqual([[0, 255, 128], [['/My Cache/1234/picked', 'base64']]]);
    });

    test('gives a reported size without copying', async () => {
        expect([await (await pickOneFile()).getSize(), keepLocalCopy.mock.calls]).toEqual([3, []]);
    });

    test('measures the copy when the size is not reported', async () => {
        fs.stat.mockResolvedValue({size: '42'});
        expect(await (await pickOneFile({size: null})).getSize()).toBe(42);
    });

    test('rejects a read when the copy fails', async () => {
        keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'offline'}]);
        await expect((await pickOneFile()).readBytes()).rejects.toThrow('offline');
    });

    test('deletes the directory of the copy on release', async () => {
        const file = await pickOneFile();
        await file.readBytes();
        await file.release();
        expect(fs.unlink.mock.calls).toEqual([['/My Cache/1234']]);
    });

    test.each([
        ['ios', [['/inbox/a.mtf']]],
        ['android', []],
    ])('on %s, releasing an unread file deletes %j', async (platform, expectedCalls) => {
        Platform.OS = platform;
        await (await pickOneFile({uri: 'file:///inbox/a.mtf'})).release();
        expect(fs.unlink.mock.calls).toEqual(expectedCalls);
    });
});

describe('saveFile', () => {
    const FILE = {name: 'backup.json', text: '{}'};

    test('exports the encoded URI of a temporary file', async () => {
        saveDocuments.mockResolvedValue([{error: null}]);
        expect([await saveFile(FILE), saveDocuments.mock.calls[0][0].sourceUris]).toEqual([true, ['file:///My%20Cache/backup.json']]);
    });

    test('resolves to false and deletes the temporary file when the user cancels', async () => {
        saveDocuments.mockRejectedValue(CANCELLATION);
        expect([await saveFile(FILE), fs.unlink.mock.calls]).toEqual([false, [['/My Cache/backup.json']]]);
    });

    test('rejects when the result has an error', async () => {
        saveDocuments.mockResolvedValue([{error: 'no space'}]);
        await expect(saveFile(FILE)).rejects.toThrow('no space');
    });
});
