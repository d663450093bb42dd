import {getComponentSlots} from 'core/rules/condition';
import {isExplosive} from 'core/rules/explosives';
import {getLocationPhrase} from 'core/rules/names';
import {applyConsequences} from './consequences';
import {updateRow} from './rows';

/** Marks or unmarks one slot. `canExplode` is true when this is the first hit on an explosive component. */
export function toggleSlot(sheet, {slotId}, {rules}) {
    const slot = sheet.slots[slotId];
    if (slot.componentId === null) {
        return {rejection: 'SLOT_NOT_HITTABLE'};
    }
    const component = sheet.components[slot.componentId];
    const isHit = !slot.destroyed;
    const markedSheet = updateRow(sheet, 'slots', slotId, {destroyed: isHit});
    const destroyed = getComponentSlots(markedSheet, component).some((componentSlot) => componentSlot.destroyed);
    return {
        sheet: applyConsequences(sheet, updateRow(markedSheet, 'components', component.id, {destroyed}), rules),
        description: `${component.name} ${isHit ? 'hit' : 'restored'}, ${getLocationPhrase(slot.locationCode, sheet.unit.configuration)}`,
        canExplode: isHit && !component.destroyed && isExplosive(sheet, component),
    };
}
