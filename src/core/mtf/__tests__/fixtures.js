import {parseMtf} from 'core/mtf';

/** Returns a 50-ton unit. `lines` come first, so their keys win. */
export function createText(...lines) {
    return [...lines.flat(), 'chassis:Test Frame', 'mass:50', 'walk mp:5'].join('\n');
}

export function parseLines(...lines) {
    return parseMtf(createText(...lines));
}

export function repeatLabel(label, count) {
    return Array(count).fill(label);
}

/** Returns the `code` and `values` of the MtfParseError that `text` causes, or null if it parses. */
export function getParseError(text) {
    try {
        parseMtf(text);
        return null;
    } catch (error) {
        if (error.name !== 'MtfParseError') {
            throw error;
        }
        return {code: error.code, values: error.values};
    }
}

/** Returns the slots of each component, such as `['LT:0 LT:1', 'LT:2']`. */
export function getSlotGroups({components, slots}) {
    return components.map(({id}) =>
        slots
            .filter(({componentId}) => componentId === id)
            .map(({locationCode, index}) => `${locationCode}:${index}`)
            .join(' '),
    );
}

export function getLocation({locations}, code) {
    return locations.find((location) => location.code === code);
}

export function getWarning({warnings}, code) {
    return warnings.find((warning) => warning.code === code)?.values ?? null;
}
