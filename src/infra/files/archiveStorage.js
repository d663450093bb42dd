import ReactNativeBlobUtil from 'react-native-blob-util';
import {discardPath, readFileBytes, writeFileBytes} from './fileBytes';

function getArchivePath(archiveId) {
    return `${ReactNativeBlobUtil.fs.dirs.DocumentDir}/archive-${archiveId}.zip`;
}

/** Implements the ArchiveStorage of core/ports/services.js. */
export const archiveStorage = {
    loadBytes: (archiveId) => readFileBytes(getArchivePath(archiveId)),
    saveBytes: (archiveId, bytes) => writeFileBytes(getArchivePath(archiveId), bytes),
    removeBytes: (archiveId) => discardPath(getArchivePath(archiveId)),
};
