import {getLayerCapacity} from 'core/rules/armorTypes';
import {indexRows, updatePilot, updateRows, updateUnit} from './rows';

/** The values that End turn clears. */
export const NO_TARGET = {targetDistance: null, targetHexesMoved: 0, isTargetJumping: false, targetModifier: 0};
export const NO_MOVEMENT = {movementMode: 'stationary', jumpDistance: 0};
export const NO_DECLARATION = {declared: false, isShotPending: false, isMissed: false};

const INITIAL_UNIT_STATE = {heat: 0, turn: 1, phase: 1, extraHeat: 0, isProne: false, isShutDown: false, ...NO_MOVEMENT, ...NO_TARGET};
const INITIAL_PILOT_STATE = {hits: 0, isUnconscious: false};
const INITIAL_WEAPON_STATE = {...NO_DECLARATION, wasFiredLastTurn: false, condition: 'ready', shotCount: 1, ammoBinId: null};
const INITIAL_AMMO_STATE = {timesUsed: 0, isEmpty: false};

export function getSlotId(locationCode, index) {
    return `${locationCode}-${index}`;
}

function getUndamagedValues({armorMax, structureMax}) {
    return {armorLeft: armorMax, structureLeft: structureMax, destroyed: false};
}

function createLocation({code, armorMax, structureMax, armorType, structureType, caseType}) {
    const capacities = {armorMax: getLayerCapacity(armorMax, armorType), structureMax: getLayerCapacity(structureMax, structureType)};
    return {id: code, code, armorType, structureType, caseType, ...capacities, ...getUndamagedValues(capacities)};
}

function createComponent({id, catalogId, kind, name, locationCode, actuatorType, isRearMounted, size}, sortOrder) {
    return {id, catalogId, kind, name, locationCode, actuatorType, isRearMounted, size: size === null ? null : Math.ceil(size), sortOrder, destroyed: false};
}

function createSlot({locationCode, index, label, componentId}) {
    return {id: getSlotId(locationCode, index), locationCode, index, label, componentId, destroyed: false};
}

/** Returns an undamaged sheet for `definition`, a result of parseMtf. */
export function createSheet(definition, {id, sourceFileName, timestamp}) {
    const {locations, slots, components, warnings, ...design} = definition;
    const createStates = (kind, state) =>
        indexRows(components.filter((component) => component.kind === kind).map((component) => ({id: component.id, ...state})));
    return {
        unit: {...design, ...INITIAL_UNIT_STATE, id, nickname: '', copyNumber: 1, sortOrder: 0, sourceFileName, importedAt: timestamp, updatedAt: timestamp},
        pilot: {name: '', gunnery: 4, piloting: 5, ...INITIAL_PILOT_STATE},
        locations: indexRows(locations.map(createLocation)),
        components: indexRows(components.map(createComponent)),
        slots: indexRows(slots.map(createSlot)),
        weaponStates: createStates('weapon', INITIAL_WEAPON_STATE),
        ammoStates: createStates('ammo', INITIAL_AMMO_STATE),
        damageEvents: {},
        dueRolls: {},
    };
}

/** Returns `sheet` ready for a new game. Names and skills stay. */
export function resetSheet(sheet) {
    let nextSheet = updatePilot(updateUnit(sheet, INITIAL_UNIT_STATE), INITIAL_PILOT_STATE);
    nextSheet = updateRows(nextSheet, 'locations', getUndamagedValues);
    nextSheet = updateRows(nextSheet, 'components', () => ({destroyed: false}));
    nextSheet = updateRows(nextSheet, 'slots', () => ({destroyed: false}));
    nextSheet = updateRows(nextSheet, 'weaponStates', () => INITIAL_WEAPON_STATE);
    nextSheet = updateRows(nextSheet, 'ammoStates', () => INITIAL_AMMO_STATE);
    return {...nextSheet, damageEvents: {}, dueRolls: {}};
}
