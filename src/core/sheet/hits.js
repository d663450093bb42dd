/** The damage events of one hit, and the reminders that belong to it. */
import {getStructureCode} from 'core/rules/locations';
import {getLocationName} from 'core/rules/names';
import {addRoll} from './rollReminders';
import {deleteRows, getNextNumber, putRow, updateRow} from './rows';

const REINFORCED_CRITICAL_MODIFIER = -1;

/** Returns the fields that all events of a new hit share. */
export function createHit(sheet, cause, timestamp) {
    return {hitId: getNextNumber(Object.values(sheet.damageEvents), 'hitId'), cause, phase: sheet.unit.phase, createdAt: timestamp};
}

function getPointsLeft(sheet, faceCode, layer) {
    return layer === 'armor' ? sheet.locations[faceCode].armorLeft : sheet.locations[getStructureCode(faceCode)].structureLeft;
}

function addPoints(sheet, faceCode, layer, pointCount) {
    const pointsLeft = getPointsLeft(sheet, faceCode, layer) + pointCount;
    return layer === 'armor'
        ? updateRow(sheet, 'locations', faceCode, {armorLeft: pointsLeft})
        : updateRow(sheet, 'locations', getStructureCode(faceCode), {structureLeft: pointsLeft, destroyed: pointsLeft === 0});
}

/** Removes up to `amount` points from one layer and records the event. Returns the sheet and the points removed. */
export function damageLayer(sheet, hit, faceCode, layer, amount) {
    const absorbed = Math.min(amount, getPointsLeft(sheet, faceCode, layer));
    if (absorbed === 0) {
        return {sheet, absorbed};
    }
    const event = {...hit, id: `${hit.hitId}-${faceCode}-${layer}`, locationId: faceCode, layer, amount: absorbed};
    return {sheet: putRow(addPoints(sheet, faceCode, layer, -absorbed), 'damageEvents', event), absorbed};
}

/** Gives back the points of `events`, which belong to one hit, and removes the reminders that they caused. */
export function revertEvents(sheet, events) {
    const isCausedByEvent = (roll) => events.some((event) => event.hitId === roll.hitId && getStructureCode(event.locationId) === roll.locationCode);
    const restoredSheet = events.reduce((nextSheet, event) => addPoints(nextSheet, event.locationId, event.layer, event.amount), sheet);
    return deleteRows(deleteRows(restoredSheet, 'dueRolls', isCausedByEvent), 'damageEvents', (event) => events.includes(event));
}

/** Adds the reminder of a critical check. Hits with the same `groupId` share one reminder for each location. */
export function addCriticalCheck(sheet, {hitId, groupId, code, modifier}) {
    const structureModifier = sheet.locations[code].structureType === 'reinforced' ? REINFORCED_CRITICAL_MODIFIER : 0;
    const reason = getLocationName(code, sheet.unit.configuration);
    return addRoll(sheet, {id: `critical-${code}-${groupId}`, kind: 'critical', reason, value: modifier + structureModifier, locationCode: code, hitId});
}
