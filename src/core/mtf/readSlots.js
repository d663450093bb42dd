import {getSlotCount} from 'core/rules/locations';
import {assertTextLength, MAX_TEXT_LENGTH} from './fieldValues';
import {MtfParseError} from './MtfParseError';
import {isField} from './readSections';
import {EMPTY_LABEL, parseSlotLabel} from './slotLabel';

function isKnownLabel(text) {
    if (text.length > MAX_TEXT_LENGTH) {
        return false;
    }
    const label = parseSlotLabel(text);
    return label.isEmpty || label.candidates.length > 0;
}

/** Returns up to `slotCount` labels of a slot block. Below a field, only a known label continues the block: other text continues the field. */
function readLabels({header, lines}, slotCount) {
    const labels = [];
    let isBelowField = false;
    for (let index = 0; index < lines.length && labels.length < slotCount; index++) {
        const line = lines[index];
        if (isField(line)) {
            isBelowField = true;
        } else if (!isBelowField || isKnownLabel(line.text)) {
            assertTextLength(line.text, header.key, line.lineNumber);
            labels.push(parseSlotLabel(line.text));
            isBelowField = false;
        }
    }
    return labels;
}

/** A short block at the end of the file is a cut, unless it has lines and the file also leaves out the empty slots of another block. */
function assertNotTruncated(shortCodes, {sections, lastSection}) {
    const locationCode = shortCodes.find((code) => sections.get(code) === lastSection);
    if (locationCode && !lastSection.lines.some(isField) && (shortCodes.length === 1 || lastSection.lines.length === 0)) {
        throw new MtfParseError('TRUNCATED_FILE', {locationCode});
    }
}

/**
 * Returns `slotsByCode`, with every real slot of `frontCodes` in that order, and the `missingBlockCodes` of the locations without a block.
 * A slot is `{locationCode, index, label, entry, item}`. `entry` is null for an empty slot and for unknown equipment.
 * `resolveVersions` corrects `entry` afterwards, and `groupSlots` sets `item`.
 */
export function readSlots(file, frontCodes, configuration) {
    const emptyLabel = parseSlotLabel(EMPTY_LABEL);
    const slotsByCode = new Map();
    const shortCodes = [];
    const missingBlockCodes = [];
    frontCodes.forEach((locationCode) => {
        const slotCount = getSlotCount(locationCode, configuration);
        const block = file.sections.get(locationCode);
        const labels = block ? readLabels(block, slotCount) : [];
        if (!block) {
            missingBlockCodes.push(locationCode);
        } else if (labels.length < slotCount) {
            shortCodes.push(locationCode);
        }
        const slots = [];
        for (let index = 0; index < slotCount; index++) {
            const label = labels[index] ?? emptyLabel;
            slots.push({locationCode, index, label, entry: label.candidates[0] ?? null, item: null});
        }
        slotsByCode.set(locationCode, slots);
    });
    assertNotTruncated(shortCodes, file);
    return {slotsByCode, missingBlockCodes};
}
