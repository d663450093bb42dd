import {getTechnology} from 'core/equipment';

/**
 * Chooses between the Inner Sphere and the Clan version of a label that names neither, such as `ER PPC`.
 * `fitsSlots(entry)` tells whether that version explains the slots that the label takes.
 * Returns `{entry, isAmbiguous}`. The choice is ambiguous when only the chassis of a mixed unit decides it.
 */
export function chooseEntry(candidates, techBase, fitsSlots = () => true) {
    const chassisEntry = candidates.find((entry) => getTechnology(entry) === techBase.technology);
    const fittingEntries = candidates.filter((entry) => (techBase.isMixed || entry === chassisEntry || entry.ownsBareName) && fitsSlots(entry));
    if (fittingEntries.length === 1) {
        return {entry: fittingEntries[0], isAmbiguous: false};
    }
    const bareNameOwner = candidates.find((entry) => entry.ownsBareName);
    if (techBase.isMixed && bareNameOwner) {
        return {entry: bareNameOwner, isAmbiguous: false};
    }
    return {entry: chassisEntry, isAmbiguous: techBase.isMixed};
}

const hasTwoVersions = (slot) => slot.label.candidates.length > 1;

/** Returns a test of whether a version of the item `name` fills its `unresolvedSlots`: as often as the weapons list has it, or else without remainder. */
function createFitTest(name, unresolvedSlots, slots, listedItems) {
    const listedCount = listedItems.filter(({label}) => label.candidates[0]?.name === name).length;
    const resolvedSlots = slots.filter((slot) => slot.entry?.name === name && !hasTwoVersions(slot));
    const resolvedCount = Math.round(resolvedSlots.reduce((sum, {entry}) => sum + 1 / entry.slotCount, 0));
    const itemCount = listedCount - resolvedCount;
    return (entry) => (itemCount > 0 ? unresolvedSlots.length === itemCount * entry.slotCount : unresolvedSlots.length % entry.slotCount === 0);
}

/** Sets `entry` on the slots whose label has two versions, and returns the names for which the choice is ambiguous. */
export function resolveVersions(slots, listedItems, techBase) {
    const allUnresolvedSlots = slots.filter(hasTwoVersions);
    const ambiguousLabels = [];
    new Set(allUnresolvedSlots.map(({entry}) => entry.name)).forEach((name) => {
        const unresolvedSlots = allUnresolvedSlots.filter(({entry}) => entry.name === name);
        const fitsSlots = createFitTest(name, unresolvedSlots, slots, listedItems);
        const {entry, isAmbiguous} = chooseEntry(unresolvedSlots[0].label.candidates, techBase, fitsSlots);
        unresolvedSlots.forEach((slot) => {
            slot.entry = entry;
        });
        if (isAmbiguous) {
            ambiguousLabels.push(name);
        }
    });
    return ambiguousLabels;
}
