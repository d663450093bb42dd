import {assertTextLength, MAX_TEXT_LENGTH} from './fieldValues';
import {CODES_BY_LOCATION_NAME, normalizeKey} from './locationNames';
import {parseSlotLabel} from './slotLabel';

const MAX_BLOCK_LENGTH = 12;
const SIZE_VALUE = /^size\s*:/i;

// The keys that can follow a positional header. Another line with a colon, directly below `Version:` or the chassis, is a name.
const HEADER_KEYS = new Set(['generator', 'chassis', 'model', 'clanname', 'mul id', 'config', 'techbase', 'era', 'source', 'rules level', 'role', 'mass']);

/** Returns `{text, key, value, lineNumber}` for each line that is neither blank nor a comment. `key` is null without a colon. */
function readLines(text) {
    const lines = [];
    const rawLines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
    rawLines.forEach((rawLine, index) => {
        const line = rawLine.trim();
        if (line === '' || line[0] === '#') {
            return;
        }
        const colonIndex = line.indexOf(':');
        if (colonIndex === -1) {
            lines.push({text: line, key: null, value: line, lineNumber: index + 1});
        } else {
            lines.push({text: line, key: normalizeKey(line.slice(0, colonIndex)), value: line.slice(colonIndex + 1).trim(), lineNumber: index + 1});
        }
    });
    return lines;
}

function isBlockHeader(line) {
    return line.value === '' && CODES_BY_LOCATION_NAME.has(line.key);
}

function isSectionHeader(line) {
    return line.key === 'version' || line.key === 'weapons' || isBlockHeader(line);
}

/** Returns the chassis and model fields of a positional header. `lines` follow the line `header`. */
function readPositionalNames(header, lines) {
    const nameFields = [];
    let previousLine = header;
    for (const line of lines) {
        const isAdjacent = line.lineNumber === previousLine.lineNumber + 1;
        if (nameFields.length < 2 && (line.key === null || (isAdjacent && !HEADER_KEYS.has(line.key)))) {
            nameFields.push({key: nameFields.length === 0 ? 'chassis' : 'model', value: line.text, lineNumber: line.lineNumber});
        } else if (line.key !== 'generator') {
            break;
        }
        previousLine = line;
    }
    return nameFields;
}

/** Returns the lines of a weapons list, which ends at the first field. Old lists end their lines with `, Ammo:24`. */
function readWeaponLines(lines) {
    const endIndex = lines.findIndex(({key, value}) => key !== null && !key.includes(',') && !SIZE_VALUE.test(value));
    return lines.slice(0, endIndex === -1 ? lines.length : endIndex).map(({text, lineNumber}) => ({key: 'weapons', value: text, lineNumber}));
}

function isKnownLabel(text) {
    if (text.length > MAX_TEXT_LENGTH) {
        return false;
    }
    const label = parseSlotLabel(text);
    return label.isEmpty || label.candidates.length > 0;
}

/** Returns the slot labels of a block. Below a field, only a known label continues the block: other text continues the field. */
function readBlockLabels(header, lines) {
    const labels = [];
    let isBelowField = false;
    for (let index = 0; index < lines.length && labels.length < MAX_BLOCK_LENGTH; index++) {
        const {text, key, value, lineNumber} = lines[index];
        if (key !== null && !SIZE_VALUE.test(value)) {
            isBelowField = true;
        } else if (!isBelowField || isKnownLabel(text)) {
            assertTextLength(text, header.key, lineNumber);
            labels.push(parseSlotLabel(text));
            isBelowField = false;
        }
    }
    return labels;
}

function addField(fields, field) {
    if (field.value !== '' && !fields.has(field.key)) {
        fields.set(field.key, field);
    }
}

/** Returns `{header, lines}` for each section. A section runs from its header line to the next header. */
function splitSections(lines) {
    const sections = [];
    let section = {lines: []};
    lines.forEach((line) => {
        if (line.key !== null && isSectionHeader(line)) {
            section = {header: line, lines: []};
            sections.push(section);
        } else {
            section.lines.push(line);
        }
    });
    return sections;
}

/**
 * Sorts the lines of a file into:
 * - `fields`: the first non-empty `{key, value, lineNumber}` of each key, positional names included;
 * - `slotlessFields`: every `nocrit` field;
 * - `weaponLines`: the lines of the first weapons list;
 * - `blocks`: `{key, labels, endsFile}` of each location's first slot block, by location code.
 */
export function readSections(text) {
    const lines = readLines(text);
    const keyedLines = lines.filter((line) => line.key !== null);
    const fields = new Map();
    keyedLines.forEach((line) => addField(fields, line));

    const sections = splitSections(lines);
    const blocks = new Map();
    for (const {header, lines: sectionLines} of sections) {
        const code = CODES_BY_LOCATION_NAME.get(header.key);
        if (header.key === 'version') {
            readPositionalNames(header, sectionLines).forEach((field) => addField(fields, field));
        } else if (code !== undefined && !blocks.has(code)) {
            const labels = readBlockLabels(header, sectionLines);
            blocks.set(code, {key: header.key, labels, endsFile: header === sections.at(-1).header && labels.length === sectionLines.length});
        }
    }
    return {
        fields,
        slotlessFields: keyedLines.filter((line) => line.key === 'nocrit'),
        weaponLines: readWeaponLines(sections.find(({header}) => header.key === 'weapons')?.lines ?? []),
        blocks,
    };
}
