/** Armor and structure that do not take damage point for point. */

const DAMAGE_PER_POINT = {hardened: 2, reinforced: 2, composite: 0.5};

const LAYER_NAMES = {hardened: 'Hardened', reinforced: 'Reinforced', composite: 'Composite'};

const WHILE_ARMORED = 'It applies only while the struck face has armor left.';
const describeHalving = (rules) => `Halve the damage before you enter it, ${rules.halvingNote}. ${WHILE_ARMORED}`;

const TYPE_NOTES = {
    hardened: {name: 'Hardened armor', effect: 'Each point absorbs 2', getDetail: () => 'The boxes show double the printed points, so enter damage as usual.'},
    reinforced: {
        name: 'Reinforced structure',
        effect: 'Each point absorbs 2',
        getDetail: () => 'The boxes show double the printed points, so enter damage as usual.',
    },
    composite: {
        name: 'Composite structure',
        effect: 'Takes double damage',
        getDetail: () => 'The boxes show half the printed points, rounded up, so enter damage as usual.',
    },
    ferroLamellor: {
        name: 'Ferro-lamellor armor',
        effect: 'Each hit deals four fifths',
        getDetail: () => `Round down before you enter the damage. ${WHILE_ARMORED}`,
    },
    reactive: {name: 'Reactive armor', effect: 'Halves missile and area damage', getDetail: describeHalving},
    reflective: {name: 'Reflective armor', effect: 'Halves energy; doubles physical, fall and area', getDetail: describeHalving},
    ballisticReinforced: {name: 'Ballistic-reinforced', effect: 'Halves ballistic and missile damage', getDetail: describeHalving},
    impactResistant: {name: 'Impact-resistant', effect: 'Physical attacks deal two thirds', getDetail: () => `Round down, to at least 1. ${WHILE_ARMORED}`},
    antiPenetrativeAblation: {name: 'Ablation armor', effect: 'Resists armor-piercing attacks', getDetail: () => WHILE_ARMORED},
    heatDissipating: {name: 'Heat-dissipating', effect: 'Resists heat from enemy weapons', getDetail: () => WHILE_ARMORED},
    stealth: {name: 'Stealth armor', effect: 'Adds 10 heat a turn while on', getDetail: () => 'Enter it as other heat before you end the turn.'},
};

/** Returns the damage that `pointCount` points of the armor or structure `layerType` absorb. */
export function getLayerCapacity(pointCount, layerType) {
    return Math.ceil(pointCount * (DAMAGE_PER_POINT[layerType] ?? 1));
}

/** Returns the printed points that `damage` removes whole. Only these count toward the damage of a phase. */
export function countWholePoints(damage, layerType) {
    return Math.floor(damage / Math.max(1, DAMAGE_PER_POINT[layerType] ?? 1));
}

/** Returns the name of a layer whose box differs from its printed points, else null. */
export function getLayerName(layerType) {
    return LAYER_NAMES[layerType] ?? null;
}

/** Returns `{name, effect, detail, locationCodes}` for each special type on the sheet. `locationCodes` is empty when the type covers the whole unit. */
export function getLayerNotes(sheet, rules) {
    const locations = Object.values(sheet.locations).filter((location) => location.structureMax > 0);
    return Object.entries(TYPE_NOTES).flatMap(([layerType, {name, effect, getDetail}]) => {
        const codes = locations.filter((location) => location.armorType === layerType || location.structureType === layerType).map(({code}) => code);
        return codes.length === 0 ? [] : [{name, effect, detail: getDetail(rules), locationCodes: codes.length === locations.length ? [] : codes}];
    });
}
