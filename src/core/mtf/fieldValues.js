import {MtfParseError} from './MtfParseError';

export const MAX_TEXT_LENGTH = 200;

const CONTROL_CHARACTER = /\p{Cc}/u;

/** Removes control characters. SQLite ends a string at the first NUL. */
export function cleanText(text) {
    return (CONTROL_CHARACTER.test(text) ? text.replaceAll('\t', ' ').split(CONTROL_CHARACTER).join('') : text).trim();
}

export function assertTextLength(text, key, lineNumber) {
    if (text.length > MAX_TEXT_LENGTH) {
        throw new MtfParseError('VALUE_TOO_LONG', {lineNumber, key, maximum: MAX_TEXT_LENGTH});
    }
}

/** Returns the cleaned value of `field`, or '' when `field` is undefined. */
export function readText(field) {
    if (field === undefined) {
        return '';
    }
    assertTextLength(field.value, field.key, field.lineNumber);
    return cleanText(field.value);
}

export function createInvalidValueError(field, {minimum, maximum}) {
    return new MtfParseError('INVALID_VALUE', {lineNumber: field.lineNumber, key: field.key, value: readText(field), minimum, maximum});
}

export function createUnknownValueError(field) {
    return new MtfParseError('UNKNOWN_VALUE', {lineNumber: field.lineNumber, key: field.key, value: readText(field)});
}

/** Reads `digits`, which is all or part of the value of `field`, as a whole number within `range`. */
export function readInteger(field, range, digits = field.value) {
    const integer = /^\d+$/.test(digits) ? Number(digits) : NaN;
    if (integer >= range.minimum && integer <= range.maximum) {
        return integer;
    }
    throw createInvalidValueError(field, range);
}

/** Returns the `type` of the first item of `typePatterns` whose `pattern` matches `text`, or `defaultType`. */
export function matchType(text, typePatterns, defaultType) {
    return typePatterns.find(({pattern}) => pattern.test(text))?.type ?? defaultType;
}
