import {getStructureCode, isRear, REAR_CODES} from 'core/rules/locations';
import {getStructurePoints, hasStructureRow} from 'core/rules/structure';
import {createInvalidValueError, matchType, readInteger, readText} from './fieldValues';
import {ABBREVIATIONS_BY_CODE} from './locationNames';

const ARMOR_RANGE = {minimum: 0, maximum: 200};
const LOCATION_TONS_RANGE = {minimum: 10, maximum: 100};

const ARMOR_TYPES = [
    {type: 'hardened', pattern: /hardened/i},
    {type: 'ferroLamellor', pattern: /lamellor/i},
    {type: 'reactive', pattern: /reactive/i},
    {type: 'reflective', pattern: /reflective/i},
    {type: 'ballisticReinforced', pattern: /ballistic/i},
    {type: 'impactResistant', pattern: /impact/i},
    {type: 'antiPenetrativeAblation', pattern: /ablat/i},
    {type: 'heatDissipating', pattern: /dissipating/i},
    {type: 'stealth', pattern: /stealth/i},
];
const STRUCTURE_TYPES = [
    // Endo-composite takes damage as standard structure does.
    {type: 'standard', pattern: /endo/i},
    {type: 'reinforced', pattern: /reinforced/i},
    {type: 'composite', pattern: /composite/i},
    {type: 'industrial', pattern: /industrial/i},
];

function findLocationField(fields, code, layer) {
    const abbreviations = ABBREVIATIONS_BY_CODE[code];
    return fields.get(`${abbreviations[0]} ${layer}`) ?? (abbreviations[1] && fields.get(`${abbreviations[1]} ${layer}`));
}

/** Reads a number that can follow a type, as in the patchwork value `IS Reactive(Inner Sphere):26`. */
function readTypedInteger(field, range, typePatterns, unitType) {
    const colonIndex = field.value.lastIndexOf(':');
    if (colonIndex === -1) {
        return {type: unitType, integer: readInteger(field, range)};
    }
    return {type: matchType(readText(field), typePatterns, 'standard'), integer: readInteger(field, range, field.value.slice(colonIndex + 1).trim())};
}

/** A FrankenMek gives each location its own tonnage: `RL structure:IS Endo Steel:90`. */
function readStructure(field, unitTons, unitType) {
    if (field === undefined) {
        return {type: unitType, tons: unitTons};
    }
    const {type, integer: tons} = readTypedInteger(field, LOCATION_TONS_RANGE, STRUCTURE_TYPES, unitType);
    if (!hasStructureRow(tons)) {
        throw createInvalidValueError(field, LOCATION_TONS_RANGE);
    }
    return {type, tons};
}

/** Returns the `locations` of `frontCodes` and the rear faces, and the `missingArmorCodes` of those without an armor line. */
export function readLocations(fields, {tons, configuration}, frontCodes, caseTypesByCode) {
    const unitArmorType = matchType(readText(fields.get('armor')), ARMOR_TYPES, 'standard');
    const unitStructureType = matchType(readText(fields.get('structure')), STRUCTURE_TYPES, 'standard');
    const locations = [];
    const missingArmorCodes = [];

    frontCodes.concat(REAR_CODES).forEach((code) => {
        const armorField = findLocationField(fields, code, 'armor');
        const armor = armorField ? readTypedInteger(armorField, ARMOR_RANGE, ARMOR_TYPES, unitArmorType) : {type: unitArmorType, integer: 0};
        if (!armorField) {
            missingArmorCodes.push(code);
        }
        if (isRear(code)) {
            const {armorType, structureType, caseType} = locations[frontCodes.indexOf(getStructureCode(code))];
            locations.push({code, armorMax: armor.integer, structureMax: 0, armorType, structureType, caseType});
        } else {
            const structure = readStructure(findLocationField(fields, code, 'structure'), tons, unitStructureType);
            locations.push({
                code,
                armorMax: armor.integer,
                structureMax: getStructurePoints(structure.tons, code, configuration),
                armorType: armor.type,
                structureType: structure.type,
                caseType: caseTypesByCode.get(code) ?? 'none',
            });
        }
    });
    return {locations, missingArmorCodes};
}
