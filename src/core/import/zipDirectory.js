/**
 * Reads the central directory of a zip archive (PKWARE APPNOTE 4.3). fflate inflates the entries, but its own directory reader
 * exposes neither the CRC-32 nor the encryption flag.
 */
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {ImportError} from './ImportError';

const MAX_ENTRY_COUNT = 50000;

const END_RECORD = {signature: 0x06054b50, length: 22, entryCount: 10, directoryOffset: 16};
const ZIP64_LOCATOR = {signature: 0x07064b50, length: 20, recordOffset: 8};
const ZIP64_END_RECORD = {entryCount: 32, directoryOffset: 48};
const ENTRY_HEADER = {
    signature: 0x02014b50,
    length: 46,
    flags: 8,
    method: 10,
    crc: 16,
    compressedSize: 20,
    size: 24,
    nameLength: 28,
    extraLength: 30,
    commentLength: 32,
    localOffset: 42,
};
const LOCAL_HEADER = {length: 30, nameLength: 26, extraLength: 28};
const MAX_COMMENT_LENGTH = 0xffff;
const ENCRYPTED_FLAG = 1;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;

/** Reads past the end throw a RangeError. The upper half of a 64-bit field is 0 in an archive within the size limit, so it is not read. */
function createReader(bytes) {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
    return {read16: (offset) => view.getUint16(offset, true), read32: (offset) => view.getUint32(offset, true)};
}

function locateDirectory(bytes, {read16, read32}) {
    const lastOffset = bytes.length - END_RECORD.length;
    let offset = lastOffset;
    while (read32(offset) !== END_RECORD.signature) {
        offset -= 1;
        if (lastOffset - offset > MAX_COMMENT_LENGTH) {
            throw new RangeError('No end of central directory record');
        }
    }
    const locatorOffset = offset - ZIP64_LOCATOR.length;
    if (locatorOffset >= 0 && read32(locatorOffset) === ZIP64_LOCATOR.signature) {
        const recordOffset = read32(locatorOffset + ZIP64_LOCATOR.recordOffset);
        return {entryCount: read32(recordOffset + ZIP64_END_RECORD.entryCount), directoryOffset: read32(recordOffset + ZIP64_END_RECORD.directoryOffset)};
    }
    return {entryCount: read16(offset + END_RECORD.entryCount), directoryOffset: read32(offset + END_RECORD.directoryOffset)};
}

/** Replaces each placeholder in `values` with its value from the zip64 extra field, which lists them in the same order. */
function resolveZip64Values(values, extraOffset, {read16, read32}) {
    if (!values.includes(ZIP64_PLACEHOLDER)) {
        return values;
    }
    let fieldOffset = extraOffset;
    while (read16(fieldOffset) !== ZIP64_EXTRA_ID) {
        fieldOffset += 4 + read16(fieldOffset + 2);
    }
    let valueIndex = 0;
    return values.map((value) => (value === ZIP64_PLACEHOLDER ? read32(fieldOffset + 4 + 8 * valueIndex++) : value));
}

function readEntry(bytes, offset, reader) {
    const {read16, read32} = reader;
    if (read32(offset) !== ENTRY_HEADER.signature) {
        throw new RangeError(`No entry header at offset ${offset}`);
    }
    const nameOffset = offset + ENTRY_HEADER.length;
    const extraOffset = nameOffset + read16(offset + ENTRY_HEADER.nameLength);
    const values = [ENTRY_HEADER.size, ENTRY_HEADER.compressedSize, ENTRY_HEADER.localOffset].map((field) => read32(offset + field));
    const [size, compressedSize, localOffset] = resolveZip64Values(values, extraOffset, reader);
    return {
        path: utf8toStringLoose(bytes.subarray(nameOffset, extraOffset)),
        // eslint-disable-next-line no-bitwise
        isEncrypted: (read16(offset + ENTRY_HEADER.flags) & ENCRYPTED_FLAG) !== 0,
        method: read16(offset + ENTRY_HEADER.method),
        crc: read32(offset + ENTRY_HEADER.crc),
        size,
        compressedSize,
        localOffset,
        nextOffset: extraOffset + read16(offset + ENTRY_HEADER.extraLength) + read16(offset + ENTRY_HEADER.commentLength),
    };
}

/** Returns every entry of the archive without inflating any. */
export function readZipDirectory(bytes) {
    try {
        const reader = createReader(bytes);
        const {entryCount, directoryOffset} = locateDirectory(bytes, reader);
        if (entryCount > MAX_ENTRY_COUNT) {
            throw new ImportError('TOO_MANY_ENTRIES', {entryCount, maxEntryCount: MAX_ENTRY_COUNT});
        }
        const entries = [];
        while (entries.length < entryCount) {
            entries.push(readEntry(bytes, entries.at(-1)?.nextOffset ?? directoryOffset, reader));
        }
        return entries;
    } catch (error) {
        throw error instanceof ImportError ? error : new ImportError('DAMAGED_ARCHIVE', {cause: error.message});
    }
}

export function getCompressedBytes(bytes, {localOffset, compressedSize}) {
    const {read16} = createReader(bytes);
    const dataOffset = localOffset + LOCAL_HEADER.length + read16(localOffset + LOCAL_HEADER.nameLength) + read16(localOffset + LOCAL_HEADER.extraLength);
    return bytes.subarray(dataOffset, dataOffset + compressedSize);
}
