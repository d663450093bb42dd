import {hasStructureRow} from 'core/rules/structure';
import {createInvalidValueError, createUnknownValueError, matchType, readInteger, readText} from './fieldValues';
import {MtfParseError} from './MtfParseError';

const TONS_RANGE = {minimum: 20, maximum: 100};
const MOVEMENT_RANGE = {minimum: 0, maximum: 30};
const HEAT_SINK_RANGE = {minimum: 0, maximum: 100};
const DEFAULT_HEAT_SINKS = {heatSinkCount: 10, heatSinkType: 'single'};

const CONFIGURATIONS = [
    {type: 'quad', pattern: /quad/i},
    {type: 'tripod', pattern: /tripod/i},
    {type: 'biped', pattern: /biped|^lam\b/i},
];
const HEAT_SINK_TYPES = [
    {type: 'double', pattern: /double|laser/i},
    {type: 'single', pattern: /single|compact|^$/i},
];
const ENGINE_TYPES = [
    {type: 'xxl', pattern: /xxl/i},
    {type: 'xl', pattern: /xl|extra.?light/i},
    {type: 'light', pattern: /light/i},
    {type: 'compact', pattern: /compact/i},
    {type: 'ice', pattern: /i\.?c\.?e|combustion/i},
    {type: 'fuelCell', pattern: /fuel/i},
    {type: 'fission', pattern: /fission/i},
];
const GYRO_TYPES = [
    {type: 'xl', pattern: /xl|extra.?light/i},
    {type: 'compact', pattern: /compact/i},
    {type: 'heavyDuty', pattern: /duty/i},
    {type: 'none', pattern: /none/i},
];
const COCKPIT_TYPES = [
    {type: 'small', pattern: /small/i},
    {type: 'torsoMounted', pattern: /torso/i},
    {type: 'interface', pattern: /interface/i},
];
const MYOMER_TYPES = [
    {type: 'industrialTripleStrength', pattern: /industrial/i},
    {type: 'tripleStrength', pattern: /triple|tsm/i},
];

function getRequiredField(fields, key) {
    const field = fields.get(key);
    if (readText(field) === '') {
        throw new MtfParseError('MISSING_FIELD', {field: key});
    }
    return field;
}

function readTons(field) {
    if (!/^\d{1,9}$/.test(field.value)) {
        throw createInvalidValueError(field, TONS_RANGE);
    }
    const tons = Number(field.value);
    if (tons < TONS_RANGE.minimum || !hasStructureRow(tons)) {
        throw new MtfParseError('INVALID_TONS', {tons});
    }
    return tons;
}

/** Like `matchType`, for a type that has no safe default. */
function readRequiredType(field, text, typePatterns) {
    const type = matchType(text, typePatterns, null);
    if (type === null) {
        throw createUnknownValueError(field);
    }
    return type;
}

function readConfiguration(fields, sections) {
    const field = fields.get('config');
    if (field !== undefined) {
        return readRequiredType(field, readText(field), CONFIGURATIONS);
    }
    if (sections.has('CL') || fields.has('cl armor')) {
        return 'tripod';
    }
    return sections.get('LA')?.header.key === 'front left leg' || fields.has('fll armor') ? 'quad' : 'biped';
}

function readHeatSinks(field) {
    if (field === undefined) {
        return DEFAULT_HEAT_SINKS;
    }
    const [, digits, typeName] = /^([^a-z\s]*)\s*(.*)/i.exec(readText(field));
    return {heatSinkCount: readInteger(field, HEAT_SINK_RANGE, digits), heatSinkType: readRequiredType(field, typeName, HEAT_SINK_TYPES)};
}

/** Returns the chassis's technology base ('is' or 'clan'), whether it mounts equipment of both, and the name shown for that. */
export function readTechBase(fields) {
    const text = readText(fields.get('techbase') ?? fields.get('tech base')).toLowerCase();
    const isClan = text.includes('clan');
    const isMixed = text.includes('mixed');
    const pureName = isClan ? 'Clan' : 'Inner Sphere';
    const mixedName = isClan ? 'Mixed (Clan Chassis)' : 'Mixed (IS Chassis)';
    return {technology: isClan ? 'clan' : 'is', isMixed, name: isMixed ? mixedName : pureName};
}

/** Reads the fields that describe the whole unit. */
export function readHeader(fields, sections) {
    const chassisField = getRequiredField(fields, 'chassis');
    const massField = getRequiredField(fields, 'mass');
    const walkField = getRequiredField(fields, 'walk mp');
    const tons = readTons(massField);
    const {heatSinkCount, heatSinkType} = readHeatSinks(fields.get('heat sinks'));
    return {
        chassis: readText(chassisField),
        model: readText(fields.get('model')),
        clanName: readText(fields.get('clanname')),
        tons,
        engineType: matchType(readText(fields.get('engine')), ENGINE_TYPES, 'fusion'),
        gyroType: matchType(readText(fields.get('gyro')), GYRO_TYPES, 'standard'),
        cockpitType: matchType(readText(fields.get('cockpit')), COCKPIT_TYPES, 'standard'),
        myomerType: matchType(readText(fields.get('myomer')), MYOMER_TYPES, 'standard'),
        configuration: readConfiguration(fields, sections),
        walkBase: readInteger(walkField, MOVEMENT_RANGE),
        jumpBase: fields.has('jump mp') ? readInteger(fields.get('jump mp'), MOVEMENT_RANGE) : 0,
        heatSinkCount,
        heatSinkType,
    };
}
