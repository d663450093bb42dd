// Quads are written with either set of limb names.
export const CODES_BY_LOCATION_NAME = new Map([
    ['head', 'HD'],
    ['center torso', 'CT'],
    ['left torso', 'LT'],
    ['right torso', 'RT'],
    ['left arm', 'LA'],
    ['right arm', 'RA'],
    ['left leg', 'LL'],
    ['right leg', 'RL'],
    ['center leg', 'CL'],
    ['front left leg', 'LA'],
    ['front right leg', 'RA'],
    ['rear left leg', 'LL'],
    ['rear right leg', 'RL'],
]);

/** The abbreviations that keys such as `FLL armor` use for each location. */
export const ABBREVIATIONS_BY_CODE = {
    HD: ['hd'],
    CT: ['ct'],
    LT: ['lt'],
    RT: ['rt'],
    LA: ['la', 'fll'],
    RA: ['ra', 'frl'],
    LL: ['ll', 'rll'],
    RL: ['rl', 'rrl'],
    CL: ['cl'],
    CTR: ['rtc'],
    LTR: ['rtl'],
    RTR: ['rtr'],
};

const IRREGULAR_SPACE = /[\t\u00a0]| {2}/;

/** Lower-cases a key or a location name and collapses its white space. */
export function normalizeKey(text) {
    const key = text.trim().toLowerCase();
    return IRREGULAR_SPACE.test(key) ? key.replace(/\s+/g, ' ') : key;
}

/** Returns the code for a location's name or abbreviation, or null. */
export function findLocationCode(text) {
    const key = normalizeKey(text);
    return CODES_BY_LOCATION_NAME.get(key) ?? Object.keys(ABBREVIATIONS_BY_CODE).find((code) => ABBREVIATIONS_BY_CODE[code].includes(key)) ?? null;
}
