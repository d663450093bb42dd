import {LOCATION_CODES} from 'core/rules/locations';
import {createListedComponents, createSlottedComponents} from './createComponents';
import {cleanText} from './fieldValues';
import {groupSlots} from './groupSlots';
import {MtfParseError} from './MtfParseError';
import {readCaseTypes} from './readCaseTypes';
import {readHeader, readTechBase} from './readHeader';
import {readLocations} from './readLocations';
import {readSections} from './readSections';
import {readSlots} from './readSlots';
import {readWeaponList} from './readWeaponList';
import {resolveVersions} from './resolveVersions';

const MECH_KEYS = ['chassis', 'mass', 'walk mp', 'config', 'heat sinks'];
const BLK_UNIT_TYPE = /<UnitType>\s*([\w ]{0,40})/i;

const JUMP_BOOSTER_ID = 'mechanical-jump-boosters';
// Older files add the movement of this equipment to `jump mp`.
const JUMP_EQUIPMENT_IDS = new Set(['partial-wing', JUMP_BOOSTER_ID, 'umu']);

function assertMechFile(text, fields) {
    if (fields.has('mass') && fields.has('walk mp')) {
        return;
    }
    if (cleanText(text) === '') {
        throw new MtfParseError('EMPTY_FILE');
    }
    // A .blk file can have `CHASSIS:` lines among its manufacturers.
    const blkMatch = BLK_UNIT_TYPE.exec(text);
    if (blkMatch || !MECH_KEYS.some((key) => fields.has(key))) {
        throw new MtfParseError('NOT_A_MECH', {unitType: blkMatch?.[1].trim() || null});
    }
}

/** Returns `jumpBase` and `components`, with the jump distance of jets and of boosters kept apart. */
function separateJumpMovement(components, printedJump) {
    if (!components.some(({catalogId}) => JUMP_EQUIPMENT_IDS.has(catalogId))) {
        return {jumpBase: printedJump, components};
    }
    return {
        jumpBase: components.filter(({kind}) => kind === 'jumpjet').length,
        components: components.map((component) => (component.catalogId === JUMP_BOOSTER_ID ? {...component, size: component.size ?? printedJump} : component)),
    };
}

function createWarning(code, valueName, items) {
    return items.length > 0 ? {code, values: {[valueName]: [...new Set(items)]}} : null;
}

/** Returns the unit definition that `text` describes, or throws an `MtfParseError`. docs/equipment.md describes both. */
export function parseMtf(text) {
    const file = readSections(text);
    const {fields, sections} = file;
    assertMechFile(text, fields);

    const header = readHeader(fields, sections);
    const techBase = readTechBase(fields);
    const frontCodes = LOCATION_CODES.filter((code) => code !== 'CL' || header.configuration === 'tripod');

    const {slotsByCode, missingBlockCodes} = readSlots(file, frontCodes, header.configuration);
    const slots = [].concat(...slotsByCode.values());
    const listedItems = readWeaponList(sections.get('weapons')?.lines ?? [], frontCodes);
    const ambiguousLabels = resolveVersions(slots, listedItems, techBase);
    groupSlots(slotsByCode, listedItems);
    const slotted = createSlottedComponents(slots);
    const listed = createListedComponents(listedItems, slotted.components, missingBlockCodes, techBase);
    const {jumpBase, components} = separateJumpMovement(slotted.components.concat(listed.components), header.jumpBase);
    const unknownLabels = components.filter(({catalogId}) => catalogId === null).map(({name}) => name);

    const {locations, missingArmorCodes} = readLocations(fields, header, frontCodes, readCaseTypes(file, slots, techBase));

    return {
        ...header,
        techBase: techBase.name,
        myomerType: slots.find(({entry}) => entry?.myomerType)?.entry.myomerType ?? header.myomerType,
        jumpBase,
        locations,
        slots: slotted.slots,
        components,
        warnings: [
            createWarning('UNKNOWN_EQUIPMENT', 'labels', unknownLabels),
            createWarning('AMBIGUOUS_EQUIPMENT', 'labels', ambiguousLabels.concat(listed.ambiguousLabels)),
            createWarning('MISSING_ARMOR', 'locationCodes', missingArmorCodes),
            createWarning('MISSING_SLOT_BLOCKS', 'locationCodes', missingBlockCodes),
        ].filter(Boolean),
    };
}
