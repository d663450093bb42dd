import {countSlotHits, getComponentsByKind, getComponentsByRole, isLocationLost} from './condition';
import {getRearCode, isRear} from './locations';

export const MAX_PILOT_HITS = 6;
const MAX_ENGINE_HITS = 3;

/** @returns {'intact' | 'damaged' | 'destroyed'} The color state of a box. */
export function getBoxState(left, max) {
    if (left === 0) {
        return 'destroyed';
    }
    return left === max ? 'intact' : 'damaged';
}

export function getPilotState({hits}) {
    return getBoxState(MAX_PILOT_HITS - hits, MAX_PILOT_HITS);
}

/** @returns {'intact' | 'damaged' | 'stripped' | 'internal' | 'destroyed'} */
export function getFaceCondition(sheet, code) {
    const {armorLeft, armorMax, structureLeft, structureMax} = sheet.locations[code];
    if (isLocationLost(sheet, code)) {
        return 'destroyed';
    }
    if (!isRear(code) && structureLeft < structureMax) {
        return 'internal';
    }
    if (armorLeft === 0) {
        return 'stripped';
    }
    return armorLeft < armorMax ? 'damaged' : 'intact';
}

/** Returns one color state for the structure and both faces of the location `code`. */
export function getLocationState(sheet, code) {
    if (isLocationLost(sheet, code)) {
        return 'destroyed';
    }
    const faces = [sheet.locations[code], sheet.locations[getRearCode(code)]].filter(Boolean);
    return faces.some((face) => face.armorLeft < face.armorMax || face.structureLeft < face.structureMax) ? 'damaged' : 'intact';
}

export function countEngineHits(sheet) {
    return countSlotHits(sheet, getComponentsByKind(sheet, 'engine'));
}

export function getGyroClass({gyroType}) {
    return gyroType === 'heavyDuty' ? 'heavyDuty' : 'standard';
}

/** Returns `{name, components, hitCount, hitLimit}` for each system whose hits the game counts. */
export function getSystems(sheet, rules) {
    const createSystem = (name, components, hitLimit) => ({name, components, hitLimit, hitCount: Math.min(hitLimit, countSlotHits(sheet, components))});
    return {
        engine: createSystem('Engine', getComponentsByKind(sheet, 'engine'), MAX_ENGINE_HITS),
        gyro: createSystem('Gyro', getComponentsByKind(sheet, 'gyro'), rules.gyroModifiers[getGyroClass(sheet.unit)].length - 1),
        sensors: createSystem('Sensors', getComponentsByRole(sheet, 'sensors'), sheet.unit.cockpitType === 'torsoMounted' ? 3 : 2),
        lifeSupport: createSystem('Life support', getComponentsByRole(sheet, 'lifeSupport'), 1),
    };
}

function getDestructionCause(sheet) {
    if (sheet.locations.CT.destroyed) {
        return 'center torso lost';
    }
    if (sheet.locations.HD.destroyed) {
        return 'head lost';
    }
    if (sheet.pilot.hits === MAX_PILOT_HITS) {
        return 'pilot dead';
    }
    if (countEngineHits(sheet) >= MAX_ENGINE_HITS) {
        return 'engine destroyed';
    }
    return getComponentsByRole(sheet, 'cockpit').some((cockpit) => cockpit.destroyed) ? 'cockpit hit' : null;
}

export function getUnitStatus(sheet) {
    const cause = getDestructionCause(sheet);
    return {isDestroyed: cause !== null, cause};
}
