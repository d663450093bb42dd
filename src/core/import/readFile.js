import {utf8toString} from '@exodus/bytes/utf8.js';
import {ImportError} from './ImportError';

export const MEGABYTE = 1024 * 1024;

export function checkSize(byteCount, maxByteCount) {
    if (byteCount > maxByteCount) {
        throw new ImportError('TOO_LARGE', {maxMegabytes: maxByteCount / MEGABYTE});
    }
}

/** Returns the bytes of the PickedFile `file`. Its size is checked before its content is read. */
export async function readFileWithinLimit(file, maxByteCount) {
    try {
        const byteCount = await file.getSize();
        checkSize(byteCount, maxByteCount);
        // Android's picker cannot copy an empty file.
        const bytes = byteCount === 0 ? new Uint8Array() : await file.readBytes();
        checkSize(bytes.length, maxByteCount);
        return bytes;
    } catch (error) {
        throw error instanceof ImportError ? error : new ImportError('UNREADABLE', {cause: error.message});
    }
}

/** Decodes strict UTF-8 and drops a byte-order mark. Throws an ImportError with `errorCode` for any other encoding. */
export function decodeText(bytes, errorCode) {
    try {
        return utf8toString(bytes).replace(/^\uFEFF/, '');
    } catch {
        throw new ImportError(errorCode);
    }
}
