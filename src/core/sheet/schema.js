/**
 * The shape of a record sheet. The database takes its column lists from here, and a backup is validated against it.
 *
 * A sheet has one `unit` row, one `pilot` row, and a table of rows keyed by id for each name in ROW_TABLES. Row ids are unique
 * within their unit. Sheets are immutable: a change returns a new sheet that shares its unchanged rows.
 */
import * as v from 'valibot';
import {ROLL_KINDS} from 'core/rules/dueRolls';
import {MAX_HEAT} from 'core/rules/heatScale';
import {LOCATION_CODES, REAR_CODES} from 'core/rules/locations';
import {MAX_PILOT_HITS} from 'core/rules/status';
import {MOVEMENT_MODES} from 'core/rules/turnHeat';

export const MAX_SKILL = 8;
export const MAX_NAME_LENGTH = 1000;
export const MAX_EXTRA_HEAT = 99;
export const MAX_TARGET_MODIFIER = 20;

const createIntegerSchema = (minimum, maximum = Number.MAX_SAFE_INTEGER) => v.pipe(v.number(), v.integer(), v.minValue(minimum), v.maxValue(maximum));
const count = createIntegerSchema(0);
const ordinal = createIntegerSchema(1);
const flag = v.boolean();
// SQLite on the phone returns text only up to its first NUL.
const text = v.pipe(v.string(), v.excludes('\0'));
const rowId = v.pipe(text, v.nonEmpty());
const name = v.pipe(text, v.maxLength(MAX_NAME_LENGTH));
const locationCode = v.picklist(LOCATION_CODES);
const faceCode = v.picklist([...LOCATION_CODES, ...REAR_CODES]);

export const ROW_SCHEMAS = {
    unit: v.object({
        id: rowId,
        chassis: text,
        model: text,
        clanName: text,
        nickname: name,
        copyNumber: ordinal,
        tons: v.pipe(createIntegerSchema(20, 100), v.multipleOf(5)),
        techBase: text,
        configuration: v.picklist(['biped', 'quad', 'tripod']),
        engineType: text,
        gyroType: text,
        cockpitType: text,
        myomerType: text,
        walkBase: count,
        jumpBase: count,
        heatSinkCount: count,
        heatSinkType: v.picklist(['single', 'double']),
        heat: createIntegerSchema(0, MAX_HEAT),
        turn: ordinal,
        phase: ordinal,
        movementMode: v.picklist(Object.keys(MOVEMENT_MODES)),
        jumpDistance: count,
        extraHeat: createIntegerSchema(0, MAX_EXTRA_HEAT),
        isProne: flag,
        isShutDown: flag,
        targetDistance: v.nullable(ordinal),
        targetHexesMoved: count,
        isTargetJumping: flag,
        targetModifier: createIntegerSchema(-MAX_TARGET_MODIFIER, MAX_TARGET_MODIFIER),
        sourceFileName: text,
        importedAt: text,
        updatedAt: text,
        sortOrder: count,
    }),
    pilot: v.object({
        name,
        piloting: createIntegerSchema(0, MAX_SKILL),
        gunnery: createIntegerSchema(0, MAX_SKILL),
        hits: createIntegerSchema(0, MAX_PILOT_HITS),
        isUnconscious: flag,
    }),
    locations: v.object({
        id: faceCode,
        code: faceCode,
        armorMax: count,
        armorLeft: count,
        structureMax: count,
        structureLeft: count,
        armorType: text,
        structureType: text,
        caseType: v.picklist(['none', 'case', 'caseII']),
        destroyed: flag,
    }),
    components: v.object({
        id: rowId,
        catalogId: v.nullable(text),
        kind: v.picklist(['weapon', 'ammo', 'heatsink', 'actuator', 'jumpjet', 'engine', 'gyro', 'other']),
        name: text,
        locationCode,
        actuatorType: v.nullable(v.picklist(['hip', 'upperLeg', 'lowerLeg', 'foot'])),
        isRearMounted: flag,
        size: v.nullable(count),
        sortOrder: count,
        destroyed: flag,
    }),
    slots: v.object({id: rowId, locationCode, index: createIntegerSchema(0, 11), label: text, componentId: v.nullable(rowId), destroyed: flag}),
    // The id of a weapon state or an ammo state is that of its component.
    weaponStates: v.object({
        id: rowId,
        declared: flag,
        isShotPending: flag,
        isMissed: flag,
        wasFiredLastTurn: flag,
        condition: v.picklist(['ready', 'jammed', 'spent']),
        shotCount: ordinal,
        ammoBinId: v.nullable(rowId),
    }),
    ammoStates: v.object({id: rowId, timesUsed: count, isEmpty: flag}),
    // `locationId` is the face that was struck; structure behind a rear face belongs to its torso.
    damageEvents: v.object({
        id: rowId,
        hitId: ordinal,
        locationId: faceCode,
        layer: v.picklist(['armor', 'structure']),
        amount: ordinal,
        cause: v.picklist(['hit', 'explosion', 'blownOff']),
        phase: ordinal,
        createdAt: text,
    }),
    // `value` depends on `kind`: a dice modifier, a number of pilot hits, or the heat at the end of the turn.
    dueRolls: v.object({
        id: rowId,
        kind: v.picklist(ROLL_KINDS),
        reason: text,
        value: createIntegerSchema(-MAX_HEAT, MAX_HEAT),
        locationCode: v.nullable(locationCode),
        hitId: v.nullable(ordinal),
        sortOrder: count,
    }),
};

export const SINGLE_ROWS = ['unit', 'pilot'];
export const ROW_TABLES = Object.keys(ROW_SCHEMAS).filter((tableName) => !SINGLE_ROWS.includes(tableName));
