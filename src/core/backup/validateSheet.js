/** The checks of a sheet from outside the app: the shape of its rows, and that they agree with each other. */
import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import {getComponentSlots} from 'core/rules/condition';
import {getSlotCount, getStructureCode, isRear, LOCATION_CODES, REAR_CODES} from 'core/rules/locations';
import {CONSCIOUSNESS_TARGETS} from 'core/rules/piloting';
import {sumValues} from 'core/rules/terms';
import {getSlotId} from 'core/sheet';
import {ROW_SCHEMAS, ROW_TABLES} from 'core/sheet/schema';

function hasKeys(table, expectedKeys) {
    return isEqual(Object.keys(table).sort(), [...expectedKeys].sort());
}

function getStructureCodes({configuration}) {
    return LOCATION_CODES.filter((code) => code !== 'CL' || configuration === 'tripod');
}

function hasConsistentIds(sheet) {
    return ROW_TABLES.every((table) => Object.entries(sheet[table]).every(([key, row]) => key === row.id));
}

function hasAllLocations({unit, locations}) {
    const isConsistent = ({id, code, structureMax, structureLeft, destroyed}) =>
        id === code && isRear(code) === (structureMax === 0) && destroyed === (!isRear(code) && structureLeft === 0);
    return hasKeys(locations, [...getStructureCodes(unit), ...REAR_CODES]) && Object.values(locations).every(isConsistent);
}

function hasAllSlots({unit, slots, components}) {
    const slotIds = getStructureCodes(unit).flatMap((code) =>
        Array.from({length: getSlotCount(code, unit.configuration)}, (_, index) => getSlotId(code, index)),
    );
    const isConsistent = (slot) =>
        slot.id === getSlotId(slot.locationCode, slot.index) && (slot.componentId === null ? !slot.destroyed : Object.hasOwn(components, slot.componentId));
    return hasKeys(slots, slotIds) && Object.values(slots).every(isConsistent);
}

function hasConsistentComponents(sheet) {
    const components = Object.values(sheet.components);
    const getIds = (kind) => components.filter((component) => component.kind === kind).map(({id}) => id);
    const isConsistent = (component) =>
        component.locationCode in sheet.locations && component.destroyed === getComponentSlots(sheet, component).some((slot) => slot.destroyed);
    return (
        components.every(isConsistent) &&
        hasKeys(sheet.weaponStates, getIds('weapon')) &&
        hasKeys(sheet.ammoStates, getIds('ammo')) &&
        Object.values(sheet.weaponStates).every(({ammoBinId}) => ammoBinId === null || Object.hasOwn(sheet.ammoStates, ammoBinId))
    );
}

/** The events must account for exactly the missing points, or a long press would restore too many or too few. */
function hasMatchingDamageEvents({locations, damageEvents}) {
    const events = Object.values(damageEvents);
    const sumDamage = (layer, isMatch) => sumValues(events, (event) => (event.layer === layer && isMatch(event.locationId) ? event.amount : 0));
    const isAccountedFor = ({code, armorMax, armorLeft, structureMax, structureLeft}) =>
        armorMax - armorLeft === sumDamage('armor', (faceCode) => faceCode === code) &&
        structureMax - structureLeft === sumDamage('structure', (faceCode) => getStructureCode(faceCode) === code);
    return events.every((event) => event.locationId in locations) && Object.values(locations).every(isAccountedFor);
}

function hasValidRolls({locations, dueRolls}) {
    return Object.values(dueRolls).every(({kind, locationCode, value}) => {
        const isPilotRoll = kind === 'consciousness' || kind === 'recovery';
        return (kind !== 'critical' || locationCode in locations) && (!isPilotRoll || value - 1 in CONSCIOUSNESS_TARGETS);
    });
}

export const SHEET_SCHEMA = v.pipe(
    v.object({...ROW_SCHEMAS, ...Object.fromEntries(ROW_TABLES.map((table) => [table, v.record(v.string(), ROW_SCHEMAS[table])]))}),
    v.check(hasConsistentIds, 'A row is stored under a key other than its id'),
    v.check(hasAllLocations, 'The locations do not match the configuration'),
    v.check(hasAllSlots, 'The slots do not match the configuration or the components'),
    v.check(hasConsistentComponents, 'The components do not match their slots or states'),
    v.check(hasMatchingDamageEvents, 'The damage events do not match the armor and structure left'),
    v.check(hasValidRolls, 'A due roll has an invalid locationCode or value'),
);
