import {getTechnology} from 'core/equipment';

/**
 * Chooses between the Inner Sphere and the Clan version of a label that names neither, such as `ER PPC`.
 * `slotCount` is the number of the unit's slots with that label; 0 fits both versions.
 * Returns `{entry, isAmbiguous}`. The choice is ambiguous when only the chassis of a mixed unit decides it.
 */
export function chooseEntry(candidates, techBase, slotCount) {
    const fittingEntries = candidates.filter((entry) => slotCount % entry.slotCount === 0);
    if (fittingEntries.length === 1) {
        return {entry: fittingEntries[0], isAmbiguous: false};
    }
    const bareNameOwner = candidates.find((entry) => entry.ownsBareName);
    if (techBase.isMixed && bareNameOwner) {
        return {entry: bareNameOwner, isAmbiguous: false};
    }
    return {entry: candidates.find((entry) => getTechnology(entry) === techBase.technology), isAmbiguous: techBase.isMixed};
}
