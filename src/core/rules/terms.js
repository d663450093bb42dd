/**
 * A derived number carries its arithmetic, so that the sheet can explain it.
 *
 * @typedef {{label: string, value: number}} Term
 * @typedef {{value: number, terms: Term[]}} Calculation
 */

export function createTerm(label, value) {
    return {label, value};
}

export function sumValues(items, getValue) {
    return items.reduce((total, item) => total + getValue(item), 0);
}

/** Adds `modifiers` to `baseTerm`, leaving out those whose value is 0. */
export function sumTerms(baseTerm, modifiers = []) {
    const terms = [baseTerm, ...modifiers.filter((term) => term.value !== 0)];
    return {value: sumValues(terms, (term) => term.value), terms};
}

/** Returns `calculation` with the total `value`, recording the difference as a term named `label`. */
export function adjustTotal(calculation, label, value) {
    return value === calculation.value ? calculation : {value, terms: [...calculation.terms, createTerm(label, value - calculation.value)]};
}

export function clampValue(value, minimum, maximum) {
    return Math.min(maximum, Math.max(minimum, value));
}
