/** What the Criticals tab shows of one location. */
import {getComponentSlots, isComponentDisabled, isLocationLost} from 'core/rules/condition';
import {getSlotCount} from 'core/rules/locations';
import {getLocationName} from 'core/rules/names';
import {getBoxState, getSystems} from 'core/rules/status';
import {getSlotId, isBlownOff} from 'core/sheet';

const EMPTY_LABEL = '-Empty-';

/** `state` is 'unhittable', 'working', 'hit' (this slot is marked) or 'disabled' (its item is destroyed by something else). */
function selectSlot(sheet, slot, systems) {
    const {id, index, label, componentId} = slot;
    if (componentId === null) {
        return {id, index, state: 'unhittable', name: 'Roll again', note: label === EMPTY_LABEL ? '' : label};
    }
    const component = sheet.components[componentId];
    const name = component.isRearMounted ? `${component.name} (R)` : component.name;
    const isLost = isLocationLost(sheet, slot.locationCode);
    const system = systems.find(({components}) => components.includes(component));
    const isDestroyed = system ? system.hitCount === system.hitLimit : isComponentDisabled(sheet, component);
    const systemNote = system?.hitCount > 0 ? `${system.hitCount} of ${system.hitLimit}` : '';
    if (slot.destroyed) {
        const isPartOfLargerItem = getComponentSlots(sheet, component).length > 1;
        return {id, index, state: 'hit', name, note: isPartOfLargerItem ? `Hit · ${systemNote || 'destroyed'}` : 'Destroyed'};
    }
    return isDestroyed || isLost
        ? {id, index, state: 'disabled', name, note: isLost ? 'Lost' : 'Destroyed'}
        : {id, index, state: 'working', name, note: systemNote};
}

function selectBadge(sheet, code) {
    const {structureLeft, structureMax} = sheet.locations[code];
    if (isLocationLost(sheet, code)) {
        return {state: 'destroyed', text: isBlownOff(sheet, code) ? 'Blown off' : 'Destroyed'};
    }
    return {state: getBoxState(structureLeft, structureMax), text: `Structure ${structureLeft}/${structureMax}`};
}

export function selectSection(sheet, code, rules) {
    const {configuration} = sheet.unit;
    const systems = Object.values(getSystems(sheet, rules));
    return {
        name: getLocationName(code, configuration),
        badge: selectBadge(sheet, code),
        slots: Array.from({length: getSlotCount(code, configuration)}, (_, index) => selectSlot(sheet, sheet.slots[getSlotId(code, index)], systems)),
    };
}
