import {getStructureCode, isRear} from './locations';

const LOCATION_NAMES = {
    HD: 'Head',
    CT: 'Center Torso',
    LT: 'Left Torso',
    RT: 'Right Torso',
    LA: 'Left Arm',
    RA: 'Right Arm',
    LL: 'Left Leg',
    RL: 'Right Leg',
    CL: 'Center Leg',
};
const QUAD_LOCATION_NAMES = {...LOCATION_NAMES, LA: 'Front Left Leg', RA: 'Front Right Leg', LL: 'Rear Left Leg', RL: 'Rear Right Leg'};
const QUAD_ABBREVIATIONS = {LA: 'FLL', RA: 'FRL', LL: 'RLL', RL: 'RRL'};

/** Returns a title such as "Left Arm" or "Center Torso Rear". */
export function getLocationName(code, configuration) {
    const name = (configuration === 'quad' ? QUAD_LOCATION_NAMES : LOCATION_NAMES)[getStructureCode(code)];
    return isRear(code) ? `${name} Rear` : name;
}

/** Returns the name for use inside a sentence, such as "left arm". */
export function getLocationPhrase(code, configuration) {
    return getLocationName(code, configuration).toLowerCase();
}

export function getLocationAbbreviation(code, configuration) {
    return configuration === 'quad' ? (QUAD_ABBREVIATIONS[code] ?? code) : code;
}

/** Returns a name such as "Chassis (Clan Name) Model". */
export function getDesignName({chassis, clanName, model}) {
    return [chassis, clanName && `(${clanName})`, model].filter(Boolean).join(' ');
}

export function getCopySuffix({copyNumber}) {
    return copyNumber > 1 ? `(${copyNumber})` : '';
}

export function getUnitName(unit) {
    return [unit.nickname || getDesignName(unit), getCopySuffix(unit)].filter(Boolean).join(' ');
}

export function capitalizeText(text) {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "1 hit" or "2 hits". */
export function formatCount(count, singularNoun, pluralNoun = `${singularNoun}s`) {
    return `${count} ${count === 1 ? singularNoun : pluralNoun}`;
}
