export const LOCATION_CODES = ['HD', 'CT', 'LT', 'RT', 'LA', 'RA', 'LL', 'RL', 'CL'];
export const REAR_CODES = ['CTR', 'LTR', 'RTR'];

const INWARD_CODES = {LA: 'LT', LL: 'LT', RA: 'RT', RL: 'RT', CL: 'CT', LT: 'CT', RT: 'CT'};
const REAR_CODES_BY_TORSO = {CT: 'CTR', LT: 'LTR', RT: 'RTR'};
const TORSO_CODES_BY_REAR = {CTR: 'CT', LTR: 'LT', RTR: 'RT'};
const LEG_CODES = {biped: ['LL', 'RL'], quad: ['LA', 'RA', 'LL', 'RL'], tripod: ['LL', 'RL', 'CL']};

/** Returns the location that damage to `code` transfers to, or null for the head and the center torso. */
export function getInwardCode(code) {
    return INWARD_CODES[code] ?? null;
}

/** Returns the rear face of the torso `code`, or null for any other location. */
export function getRearCode(code) {
    return REAR_CODES_BY_TORSO[code] ?? null;
}

/** Returns the location that holds the structure and slots behind the face `code`. */
export function getStructureCode(code) {
    return TORSO_CODES_BY_REAR[code] ?? code;
}

export function isRear(code) {
    return REAR_CODES.includes(code);
}

export function isTorso(code) {
    return getRearCode(getStructureCode(code)) !== null;
}

export function getLegCodes(configuration) {
    return LEG_CODES[configuration];
}

export function isLeg(code, configuration) {
    return LEG_CODES[configuration].includes(code);
}

export function getSlotCount(code, configuration) {
    return code === 'HD' || isLeg(code, configuration) ? 6 : 12;
}
