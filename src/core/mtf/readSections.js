import {CODES_BY_LOCATION_NAME, normalizeKey} from './locationNames';

// `Cargo:SIZE:1.0` is an equipment label, not a field.
const SIZE_VALUE = /^size\s*:/i;

// The keys that can follow a positional header. Another line with a colon, directly below `Version:` or the chassis, is a name.
const HEADER_KEYS = new Set(['generator', 'chassis', 'model', 'clanname', 'mul id', 'config', 'techbase', 'era', 'source', 'rules level', 'role', 'mass']);

function createKeyedLine(text, lineNumber) {
    const colonIndex = text.indexOf(':');
    return {text, key: normalizeKey(text.slice(0, colonIndex)), value: text.slice(colonIndex + 1).trim(), lineNumber};
}

/** Returns whether `line` is a `key:value` field, as opposed to an equipment label or free text. */
export function isField(line) {
    return line.key !== null && !SIZE_VALUE.test(line.value);
}

/** Returns the name under which the section that `line` opens is stored, or undefined if it opens none. */
function getSectionName({key, value}) {
    if (value === '' && CODES_BY_LOCATION_NAME.has(key)) {
        return CODES_BY_LOCATION_NAME.get(key);
    }
    return key === 'version' || key === 'weapons' ? key : undefined;
}

/** In a positional header, `#2` is a model, not a comment. */
function isNumberedModel(text, section) {
    return section.header?.key === 'version' && /^#\d/.test(text);
}

/** Returns the chassis and model fields of a positional header. */
function readPositionalNames({header, lines}) {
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

function addField(fields, field) {
    if (field.value !== '' && !fields.has(field.key)) {
        fields.set(field.key, field);
    }
}

/**
 * Sorts the lines of a file, without blanks and comments. A line is `{text, key, value, lineNumber}`; without a colon, `key` is null and there is no `value`.
 * - `fields`: the first line with a value for each key, positional names included.
 * - `slotlessFields`: every `nocrit` line.
 * - `sections`: the first `{header, lines}` for 'version', 'weapons' and each location code. A section runs to the next header.
 * - `lastSection`: the section in which the file ends.
 */
export function readSections(text) {
    const fields = new Map();
    const slotlessFields = [];
    const sections = new Map();
    let section = {header: null, lines: []};

    const rawLines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
    for (let index = 0; index < rawLines.length; index++) {
        const lineText = rawLines[index].trim();
        if (lineText === '' || (lineText[0] === '#' && !isNumberedModel(lineText, section))) {
            continue;
        }
        if (!lineText.includes(':')) {
            section.lines.push({text: lineText, key: null, lineNumber: index + 1});
            continue;
        }
        const line = createKeyedLine(lineText, index + 1);
        const sectionName = getSectionName(line);
        if (sectionName !== undefined) {
            section = {header: line, lines: []};
            sections.set(sectionName, sections.get(sectionName) ?? section);
            continue;
        }
        section.lines.push(line);
        if (line.key === 'nocrit') {
            slotlessFields.push(line);
        } else {
            addField(fields, line);
        }
    }

    if (sections.has('version')) {
        readPositionalNames(sections.get('version')).forEach((field) => addField(fields, field));
    }
    return {fields, slotlessFields, sections, lastSection: section};
}
