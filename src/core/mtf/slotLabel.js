import {findEquipment} from 'core/equipment';
import {cleanText} from './fieldValues';

export const EMPTY_LABEL = '-Empty-';

const MAX_CACHE_SIZE = 2000;

const REAR_MARKER = /\(\s*r\s*\)/i;
// (FL), (FR), (RL) and (RR) are the facings of a grenade launcher.
const MOUNT_MARKERS = /\(\s*(?:r|t|omnipod|armored|split|fl|fr|rl|rr)\s*\)/gi;
const SIZE_MARKER = /:\s*size\s*:\s*(\d{1,3}(?:\.\d+)?)(?!\d)|\((\d{1,3}(?:\.\d+)?) tons?\)/i;
const TAG_MARKER = /#(\d+)$/;
const EMPTY_PATTERN = /^[\s-]*(?:empty[\s-]*)?$/i;

// Unit files draw on the same few hundred labels, so an import of many files parses each label once.
const labelsByText = new Map();

function createLabel(text) {
    const sizeMatch = SIZE_MARKER.exec(text);
    const taggedName = cleanText(text.replace(SIZE_MARKER, '').replace(MOUNT_MARKERS, ''));
    const name = taggedName.replace(TAG_MARKER, '').trim();
    return {
        name,
        isEmpty: EMPTY_PATTERN.test(name),
        candidates: findEquipment(name),
        isRearMounted: REAR_MARKER.test(text),
        size: sizeMatch ? Number(sizeMatch[1] ?? sizeMatch[2]) : null,
        tag: TAG_MARKER.exec(taggedName)?.[1] ?? null,
    };
}

/** Splits a slot line into its equipment name, the catalog entries that the name can mean, and its markers. */
export function parseSlotLabel(text) {
    let label = labelsByText.get(text);
    if (label === undefined) {
        if (labelsByText.size === MAX_CACHE_SIZE) {
            labelsByText.clear();
        }
        label = createLabel(text);
        labelsByText.set(text, label);
    }
    return label;
}
