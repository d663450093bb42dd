import {createInvalidValueError, readText} from './fieldValues';
import {findLocationCode} from './locationNames';
import {parseSlotLabel} from './slotLabel';

const LISTED_ITEM_RANGE = {minimum: 0, maximum: 100};

// `2 ISMediumLaser, Left Arm (R), Ammo:24`. The name can contain a comma: `Rifle (Cannon, Heavy)`.
const LIST_LINE = /^(?:(\d+)\s+)?(.+),([^,(]+)(\(\s*r\s*\))?$/i;
const AMMO_SUFFIX = /,\s*ammo\s*:.*/i;

/** Returns `{label, locationCode, isRearMounted}` for each listed item, repeated by its count. Lines that name no location are ignored. */
export function readWeaponList(weaponLines, frontCodes) {
    const listedItems = [];
    for (const line of weaponLines) {
        const [, digits = '1', name, locationName = '', rearMarker] = LIST_LINE.exec(readText(line).replace(AMMO_SUFFIX, '')) ?? [];
        const locationCode = findLocationCode(locationName);
        if (frontCodes.includes(locationCode)) {
            const count = Number(digits);
            if (listedItems.length + count > LISTED_ITEM_RANGE.maximum) {
                throw createInvalidValueError(line, LISTED_ITEM_RANGE);
            }
            const label = parseSlotLabel(name);
            listedItems.push(...Array(count).fill({label, locationCode, isRearMounted: label.isRearMounted || rearMarker !== undefined}));
        }
    }
    return listedItems.filter(({label}) => !label.isEmpty);
}
