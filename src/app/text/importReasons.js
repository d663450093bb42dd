/** The sentences for the codes of MtfParseError, ImportError and the parser's warnings. */
import {getLocationPhrase} from 'core/rules/names';

const MAX_QUOTED_LENGTH = 40;
const MAX_LISTED_COUNT = 6;
const FIELD_NAMES = {chassis: 'chassis', mass: 'mass', 'walk mp': 'walk MP'};

function shortenText(value) {
    const text = String(value);
    return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text;
}

function listItems(items) {
    const listed = items.slice(0, MAX_LISTED_COUNT).map(shortenText).join(', ');
    return items.length > MAX_LISTED_COUNT ? `${listed} and ${items.length - MAX_LISTED_COUNT} more` : listed;
}

function listLocations(codes, configuration) {
    return listItems(codes.map((code) => getLocationPhrase(code, configuration)));
}

const FAILURE_SENTENCES = {
    EMPTY_FILE: () => 'The file is empty.',
    NOT_A_MECH: ({unitType}) => `This is ${unitType ? `a ${shortenText(unitType)} file, ` : ''}not a mech file. Ironsheet reads mechs in the .mtf format.`,
    MISSING_FIELD: ({field}) => `The ${FIELD_NAMES[field]} line is missing.`,
    INVALID_VALUE: ({lineNumber, key, value, minimum, maximum}) =>
        `Line ${lineNumber}: ${shortenText(key)} is “${shortenText(value)}”, but must be a whole number from ${minimum} to ${maximum}.`,
    UNKNOWN_VALUE: ({lineNumber, key, value}) => `Line ${lineNumber}: Ironsheet does not know the ${shortenText(key)} “${shortenText(value)}”.`,
    VALUE_TOO_LONG: ({lineNumber, maximum}) => `Line ${lineNumber} is longer than ${maximum} characters.`,
    INVALID_TONS: ({tons}) => `The unit weighs ${tons} tons. Ironsheet takes 20 to 100 tons, in steps of 5.`,
    TRUNCATED_FILE: () => 'The file ends partway through its critical slots. Download or export it again.',
    TOO_LARGE: ({maxMegabytes}) => `The file is over ${maxMegabytes} MB.`,
    NOT_UTF8: () => 'The file is not UTF-8 text. Open it in a text editor, choose Save As, and set the encoding to UTF-8.',
    UNREADABLE: () => 'The file could not be read. If it is in cloud storage, download it to this device first.',
    SAVE_FAILED: () => 'Could not save. Check that the device has free space.',
    ARCHIVE_IN_SELECTION: () => 'This is a zip archive. Pick it on its own to search the units inside.',
    DAMAGED_ARCHIVE: () => 'The archive is damaged or is not a zip. Download it again.',
    DAMAGED_ENTRY: () => 'This file is damaged inside the archive. Download the archive again.',
    ENCRYPTED_ARCHIVE: () => 'The archive has a password. Zip the files again without one.',
    UNSUPPORTED_COMPRESSION: () => 'The archive uses an unusual compression. Zip the files again with standard settings.',
    TOO_MANY_ENTRIES: ({entryCount, maxEntryCount}) =>
        `The archive has ${entryCount.toLocaleString('en-US')} entries. The limit is ${maxEntryCount.toLocaleString('en-US')}.`,
    NO_UNIT_FILES: () => 'The archive has no .mtf files. If it holds another zip, such as unit_files.zip, unpack it and pick that one.',
    NOT_A_BACKUP: () => 'This is not an Ironsheet backup.',
    DAMAGED_BACKUP: () => 'The backup is damaged. Export it again from the device that it came from.',
    NEWER_BACKUP: () => 'The backup comes from a newer Ironsheet. Update the app, then try again.',
};

const WARNING_SENTENCES = {
    UNKNOWN_EQUIPMENT: ({labels}) => `Imported without statistics: ${listItems(labels)}.`,
    AMBIGUOUS_EQUIPMENT: ({labels}) => `Could be Clan or Inner Sphere, so taken to match the chassis: ${listItems(labels)}.`,
    MISSING_ARMOR: ({locationCodes}, configuration) => `No armor line, so 0 armor: ${listLocations(locationCodes, configuration)}.`,
    MISSING_SLOT_BLOCKS: ({locationCodes}, configuration) => `No critical slots listed: ${listLocations(locationCodes, configuration)}.`,
};

/** `fallbackCode` stands for any error that has no code of ours. */
export function describeFailure({code, values}, fallbackCode = 'UNREADABLE') {
    return (FAILURE_SENTENCES[code] ?? FAILURE_SENTENCES[fallbackCode])(values);
}

export function describeWarning({code, values}, configuration) {
    return WARNING_SENTENCES[code](values, configuration);
}
