/** The backup file, described in docs/backup.md. A record is `{sheet, sourceText}`. */
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import * as v from 'valibot';
import {ImportError} from 'core/import/ImportError';
import {checkSize, decodeText, MEGABYTE, readFileWithinLimit} from 'core/import/readFile';
import {SHEET_SCHEMA} from './validateSheet';

const BACKUP_FORMAT = 'ironsheet-backup';
const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 64 * MEGABYTE;

const BACKUP_SCHEMA = v.object({version: v.literal(BACKUP_VERSION), units: v.array(v.object({sheet: SHEET_SCHEMA, sourceText: v.string()}))});

/** Returns the text of a backup of `records`. Throws an ImportError rather than write a file that is too large to restore. */
export function createBackupText(records, exportedAt) {
    const text = JSON.stringify({format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, units: records});
    checkSize(utf8fromStringLoose(text).length, MAX_BACKUP_BYTES);
    return text;
}

function parseJson(text) {
    try {
        return JSON.parse(text);
    } catch (error) {
        throw new ImportError(text.includes(BACKUP_FORMAT) ? 'DAMAGED_BACKUP' : 'NOT_A_BACKUP', {cause: error.message});
    }
}

/** Returns the records of the backup `text`, all of them valid, or throws an ImportError. */
export function parseBackupText(text) {
    const backup = parseJson(text);
    if (backup?.format !== BACKUP_FORMAT) {
        throw new ImportError('NOT_A_BACKUP');
    }
    if (backup.version > BACKUP_VERSION) {
        throw new ImportError('NEWER_BACKUP', {version: backup.version});
    }
    const result = v.safeParse(BACKUP_SCHEMA, backup, {abortEarly: true});
    if (!result.success) {
        throw new ImportError('DAMAGED_BACKUP', {cause: `${v.getDotPath(result.issues[0])}: ${result.issues[0].message}`});
    }
    return result.output.units;
}

/** Returns the records of the PickedFile `file`, and releases it. */
export async function readBackupFile(file) {
    try {
        return parseBackupText(decodeText(await readFileWithinLimit(file, MAX_BACKUP_BYTES), 'NOT_A_BACKUP'));
    } finally {
        await file.release();
    }
}
