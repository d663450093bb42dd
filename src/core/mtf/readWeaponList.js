import {createInvalidValueError, readText} from './fieldValues';
import {findLocationCode} from './locationNames';
import {isField} from './readSections';
import {parseSlotLabel} from './slotLabel';

const LISTED_ITEM_RANGE = {minimum: 0, maximum: 100};

// `2 ISMediumLaser, Left Arm (R), Ammo:24`. The name can contain a comma: `Rifle (Cannon, Heavy)`.
const LIST_LINE = /^(?:(\d+)\s+)?(.+),([^,(]+)(\(\s*r\s*\))?$/i;
const AMMO_SUFFIX = /,\s*ammo\s*:.*/i;

/** Returns `{count, item}`, or null when `field` names no equipment in one of `frontCodes`. */
function parseListLine(field, frontCodes) {
    const match = LIST_LINE.exec(readText(field).replace(AMMO_SUFFIX, ''));
    if (match === null) {
        return null;
    }
    const label = parseSlotLabel(match[2]);
    const item = {label, locationCode: findLocationCode(match[3]), isRearMounted: label.isRearMounted || match[4] !== undefined};
    return frontCodes.includes(item.locationCode) && !label.isEmpty ? {count: Number(match[1] ?? 1), item} : null;
}

/** Returns `{label, locationCode, isRearMounted}` for each listed item, repeated by its count. The list ends at the first field. */
export function readWeaponList(lines, frontCodes) {
    const listedItems = [];
    for (const line of lines) {
        if (isField(line) && !line.key.includes(',')) {
            break;
        }
        const field = {key: 'weapons', value: line.text, lineNumber: line.lineNumber};
        const {count, item} = parseListLine(field, frontCodes) ?? {count: 0};
        if (listedItems.length + count > LISTED_ITEM_RANGE.maximum) {
            throw createInvalidValueError(field, LISTED_ITEM_RANGE);
        }
        for (let index = 0; index < count; index++) {
            listedItems.push(item);
        }
    }
    return listedItems;
}
