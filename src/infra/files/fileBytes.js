import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import ReactNativeBlobUtil from 'react-native-blob-util';

const {fs} = ReactNativeBlobUtil;

/** blob-util takes plain paths: it neither removes the scheme on iOS nor decodes percent escapes. */
export function convertUriToPath(fileUri) {
    return decodeURIComponent(fileUri.replace(/^file:\/\//, ''));
}

export async function readFileBytes(path) {
    return fromBase64(await fs.readFile(path, 'base64'));
}

export async function writeFileBytes(path, bytes) {
    await fs.writeFile(path, toBase64(bytes), 'base64');
}

/** Deletes a file or directory that is no longer needed. A failure only leaves it behind, so it is not reported. */
export async function discardPath(path) {
    await Promise.allSettled([fs.unlink(path)]);
}
