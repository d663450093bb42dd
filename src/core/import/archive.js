/** A zip archive as a searchable list of unit files. */
import {normalizeSearchText} from 'core/search';
import {ImportError} from './ImportError';
import {isUnitFileName, MAX_UNIT_FILE_BYTES} from './importFiles';
import {MEGABYTE} from './readFile';
import {readZipDirectory} from './zipDirectory';
import {readZipEntry} from './zipEntry';

export const MAX_ARCHIVE_BYTES = 64 * MEGABYTE;

const MACOS_METADATA_PATTERN = /(^|[/\\])(__MACOSX[/\\]|\._)/;

function createUnitEntry(zipEntry, id) {
    const segments = zipEntry.path.split(/[/\\]/);
    const fileName = segments.pop();
    const title = fileName.slice(0, fileName.toLowerCase().lastIndexOf('.mtf'));
    return {id, fileName, title, directory: segments.join('/'), searchText: normalizeSearchText(title), zipEntry};
}

function compareEntries(first, second) {
    return first.searchText < second.searchText ? -1 : Number(first.searchText > second.searchText);
}

/**
 * Returns `{entries, readEntry}`, with the archive's unit files in alphabetical order. Nothing is inflated.
 * The bytes stay inside `readEntry`, because React's development build walks every element of a prop.
 */
export function openArchive(bytes) {
    const zipEntries = readZipDirectory(bytes).filter(({path}) => isUnitFileName(path) && !MACOS_METADATA_PATTERN.test(path));
    if (zipEntries.length === 0) {
        throw new ImportError('NO_UNIT_FILES');
    }
    if (zipEntries.every((zipEntry) => zipEntry.isEncrypted)) {
        throw new ImportError('ENCRYPTED_ARCHIVE');
    }
    return {entries: zipEntries.map(createUnitEntry).sort(compareEntries), readEntry: (zipEntry) => readZipEntry(bytes, zipEntry, MAX_UNIT_FILE_BYTES)};
}

/** Returns a PickedFile for each copy in `copyCounts`, an object of counts by entry id. An entry is inflated when it is read. */
export function getChosenFiles({entries, readEntry}, copyCounts) {
    return entries.flatMap(({id, fileName, zipEntry}) =>
        Array.from({length: copyCounts[id] ?? 0}, () => ({
            name: fileName,
            getSize: async () => zipEntry.size,
            readBytes: async () => readEntry(zipEntry),
            release: async () => {},
        })),
    );
}
