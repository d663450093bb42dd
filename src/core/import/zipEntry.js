import CRC32 from 'crc-32';
import {Inflate} from 'fflate';
import {ImportError} from './ImportError';
import {checkSize} from './readFile';
import {getCompressedBytes} from './zipDirectory';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands at most 1,032-fold, so one input chunk overshoots the limit by about 1 MB at most.
const INPUT_CHUNK_LENGTH = 1024;

/** Inflates in chunks and stops at `maxByteCount`, because the size in an entry's header may be false. */
function inflateWithinLimit(compressedBytes, maxByteCount) {
    const chunks = [];
    let byteCount = 0;
    const inflater = new Inflate((chunk) => {
        byteCount += chunk.length;
        checkSize(byteCount, maxByteCount);
        chunks.push({chunk, offset: byteCount - chunk.length});
    });
    for (let offset = 0; offset < compressedBytes.length; offset += INPUT_CHUNK_LENGTH) {
        inflater.push(compressedBytes.subarray(offset, offset + INPUT_CHUNK_LENGTH), offset + INPUT_CHUNK_LENGTH >= compressedBytes.length);
    }
    const bytes = new Uint8Array(byteCount);
    chunks.forEach(({chunk, offset}) => bytes.set(chunk, offset));
    return bytes;
}

function decompressEntry(archiveBytes, entry, maxByteCount) {
    try {
        const compressedBytes = getCompressedBytes(archiveBytes, entry);
        return entry.method === STORED_METHOD ? compressedBytes : inflateWithinLimit(compressedBytes, maxByteCount);
    } catch (error) {
        throw error instanceof ImportError ? error : new ImportError('DAMAGED_ENTRY', {cause: error.message});
    }
}

/** Returns the content of `entry`, verified against its CRC-32. */
export function readZipEntry(archiveBytes, entry, maxByteCount) {
    if (entry.isEncrypted) {
        throw new ImportError('ENCRYPTED_ARCHIVE');
    }
    if (entry.method !== STORED_METHOD && entry.method !== DEFLATE_METHOD) {
        throw new ImportError('UNSUPPORTED_COMPRESSION', {method: entry.method});
    }
    const bytes = decompressEntry(archiveBytes, entry, maxByteCount);
    checkSize(bytes.length, maxByteCount);
    // crc-32 returns a signed value.
    // eslint-disable-next-line no-bitwise
    if (CRC32.buf(bytes) >>> 0 !== entry.crc) {
        throw new ImportError('DAMAGED_ENTRY', {cause: `CRC-32 differs from ${entry.crc}`});
    }
    return bytes;
}
