export const MAX_HEAT = 30;
const AUTOMATIC_FAILURE = Infinity;

/** For each effect, its value by heat threshold, and its wording. Only the highest threshold reached applies. */
const HEAT_EFFECTS = {
    walkModifier: {values: {5: -1, 10: -2, 15: -3, 20: -4, 25: -5}, describe: (value) => `−${-value} movement`, abbreviate: (value) => `−${-value} move`},
    toHitModifier: {values: {8: 1, 13: 2, 17: 3, 24: 4}, describe: (value) => `+${value} to fire`, abbreviate: (value) => `+${value} fire`},
    shutdownTarget: {
        values: {14: 4, 18: 6, 22: 8, 26: 10, 30: AUTOMATIC_FAILURE},
        describe: (value) => (value === AUTOMATIC_FAILURE ? 'Shutdown' : `Shutdown, avoid on ${value}+`),
        abbreviate: (value) => (value === AUTOMATIC_FAILURE ? 'shutdown' : `shutdown ${value}+`),
    },
    explosionTarget: {values: {19: 4, 23: 6, 28: 8}, describe: (value) => `Ammo explosion, avoid on ${value}+`, abbreviate: (value) => `ammo ${value}+`},
};

function getEffectValue({values}, heat) {
    return values[Object.keys(values).findLast((threshold) => Number(threshold) <= heat)] ?? 0;
}

/** Returns the value of each effect at `heat`: 0 when it does not apply, and Infinity for a target that cannot be rolled. */
export function getHeatEffects(heat) {
    return Object.fromEntries(Object.entries(HEAT_EFFECTS).map(([name, effect]) => [name, getEffectValue(effect, heat)]));
}

export function describeHeatEffects(heat, {isAbbreviated = false} = {}) {
    return Object.values(HEAT_EFFECTS)
        .filter((effect) => getEffectValue(effect, heat) !== 0)
        .map((effect) => (isAbbreviated ? effect.abbreviate : effect.describe)(getEffectValue(effect, heat)));
}

/** Describes the effect that begins at exactly `heat`, or returns null. */
export function describeHeatThreshold(heat) {
    const effect = Object.values(HEAT_EFFECTS).find(({values}) => heat in values);
    return effect ? effect.describe(effect.values[heat]) : null;
}

/** @returns {'intact' | 'damaged' | 'destroyed'} The color state: no effects, penalties, or a risk of shutdown. */
export function getHeatState(heat) {
    const {walkModifier, shutdownTarget} = getHeatEffects(heat);
    if (shutdownTarget !== 0) {
        return 'destroyed';
    }
    return walkModifier === 0 ? 'intact' : 'damaged';
}
