import {createLabelKey} from 'core/equipment';
import {getInwardCode} from 'core/rules/locations';

// Outer locations come first, so that a split weapon starts in its outer location and continues inward.
const GROUPING_ORDER = ['CL', 'LL', 'RL', 'LA', 'RA', 'LT', 'RT', 'CT', 'HD'];
const MIN_SPLIT_SLOT_COUNT = 8;

/** Returns how many slots one item takes. Infinity means all the slots in its reach. */
function getCapacity({entry, label}) {
    if (entry.grouping === 'count') {
        return entry.slotCount;
    }
    return entry.grouping === 'size' && label.size ? Math.ceil(label.size) : Infinity;
}

function canContinue(item, slot) {
    if (item.tag !== slot.label.tag) {
        return false;
    }
    if (item.tag !== null || slot.entry.grouping === 'unit') {
        return true;
    }
    if (item.lastCode === slot.locationCode) {
        return item.size === slot.label.size;
    }
    return slot.entry.kind === 'weapon' && item.capacity >= MIN_SPLIT_SLOT_COUNT && getInwardCode(item.lastCode) === slot.locationCode;
}

function createItem({entry, label}, kind, capacity) {
    return {
        entry,
        kind,
        name: entry?.name ?? label.name,
        size: label.size,
        tag: label.tag,
        isRearMounted: false,
        capacity,
        slotCount: 0,
        lastCode: null,
        componentId: null,
    };
}

function addSlot(item, slot) {
    slot.item = item;
    item.slotCount += 1;
    item.lastCode = slot.locationCode;
    item.isRearMounted ||= slot.label.isRearMounted;
}

/** Nothing in a file marks where an item ends, so a slot joins the first incomplete item that can reach it. */
function findOpenItem(items, slot) {
    return items.find((item) => item.slotCount < item.capacity && canContinue(item, slot));
}

function groupKnownSlot(slot, itemsByEntry) {
    const capacity = getCapacity(slot);
    if (capacity === 1) {
        addSlot(createItem(slot, slot.entry.kind, capacity), slot);
        return;
    }
    const items = itemsByEntry.get(slot.entry) ?? [];
    let item = findOpenItem(items, slot);
    if (item === undefined) {
        item = createItem(slot, slot.entry.kind, capacity);
        items.push(item);
        itemsByEntry.set(slot.entry, items);
    }
    addSlot(item, slot);
}

/** A location's slots with one unknown label are one item, or as many weapons as the weapons list names there. Ammunition is one bin a slot. */
function groupUnknownSlots(slots, listedItems) {
    for (const slot of slots) {
        if (slot.item !== null) {
            continue;
        }
        const key = createLabelKey(slot.label.name);
        const isSameItem = ({label, locationCode}) => locationCode === slot.locationCode && createLabelKey(label.name) === key;
        const equalSlots = slots.filter(isSameItem);
        const listedCount = listedItems.filter(isSameItem).length;
        const isAmmo = /ammo/i.test(slot.label.name);
        const kind = (isAmmo && 'ammo') || (listedCount > 0 ? 'weapon' : 'other');
        const itemCount = isAmmo ? equalSlots.length : Math.max(listedCount, 1);
        const items = Array.from({length: itemCount}, () => createItem(slot, kind, Infinity));
        equalSlots.forEach((equalSlot, index) => addSlot(items[Math.floor((index * itemCount) / equalSlots.length)], equalSlot));
    }
}

/** Sets `item` on every slot that can be hit. The slots of one piece of equipment share one item. `slotsByCode` holds each location's slots. */
export function groupSlots(slotsByCode, listedItems) {
    const itemsByEntry = new Map();
    const unknownSlots = [];
    for (const code of GROUPING_ORDER) {
        for (const slot of slotsByCode.get(code) ?? []) {
            if (slot.entry === null && !slot.label.isEmpty) {
                unknownSlots.push(slot);
            } else if (slot.entry !== null && !slot.entry.isRollAgain) {
                groupKnownSlot(slot, itemsByEntry);
            }
        }
    }
    groupUnknownSlots(unknownSlots, listedItems);
}
