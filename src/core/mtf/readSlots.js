import {getSlotCount} from 'core/rules/locations';
import {chooseEntry} from './chooseEntry';
import {MtfParseError} from './MtfParseError';
import {EMPTY_LABEL, parseSlotLabel} from './slotLabel';

/** A short block at the end of the file is a cut, unless the file also leaves out the empty slots of another block. */
function assertNotTruncated(blocks, frontCodes, configuration) {
    const shortCodes = frontCodes.filter((code) => blocks.get(code)?.labels.length < getSlotCount(code, configuration));
    if (shortCodes.length === 1 && blocks.get(shortCodes[0]).endsFile) {
        throw new MtfParseError('TRUNCATED_FILE', {locationCode: shortCodes[0]});
    }
}

/** Sets `entry` on the slots whose label has two candidates, and returns the labels for which that was a guess. */
function resolveVersions(slots, techBase) {
    const unresolvedSlots = slots.filter((slot) => slot.label.candidates.length > 1);
    const ambiguousLabels = new Set();
    for (const slot of unresolvedSlots) {
        const {candidates} = slot.label;
        const slotCount = unresolvedSlots.filter(({label}) => label.candidates[0] === candidates[0]).length;
        const {entry, isAmbiguous} = chooseEntry(candidates, techBase, slotCount);
        slot.entry = entry;
        if (isAmbiguous) {
            ambiguousLabels.add(entry.name);
        }
    }
    return [...ambiguousLabels];
}

/**
 * Returns every real slot of `frontCodes`, in that order, as `{locationCode, index, label, entry, item}`, and the `ambiguousLabels`.
 * `entry` is null for an empty slot and for unknown equipment. `item` is null until `groupSlots` sets it.
 */
export function readSlots(blocks, frontCodes, configuration, techBase) {
    assertNotTruncated(blocks, frontCodes, configuration);
    const emptyLabel = parseSlotLabel(EMPTY_LABEL);
    const slots = [];
    frontCodes.forEach((locationCode) => {
        const labels = blocks.get(locationCode)?.labels ?? [];
        const slotCount = getSlotCount(locationCode, configuration);
        for (let index = 0; index < slotCount; index++) {
            const label = labels[index] ?? emptyLabel;
            slots.push({locationCode, index, label, entry: label.candidates[0] ?? null, item: null});
        }
    });
    return {slots, ambiguousLabels: resolveVersions(slots, techBase)};
}
