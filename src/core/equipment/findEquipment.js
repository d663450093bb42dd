import {CATALOG} from './catalog';

// Solaris Skunk Werks repeats the prefix in some labels (`CLISLRM20 Ammo`); the last one counts.
const LABEL_PREFIXES = [
    {text: '', technology: null},
    {text: 'is', technology: 'is'},
    {text: 'cl', technology: 'clan'},
    {text: 'clan', technology: 'clan'},
    {text: 'isis', technology: 'is'},
    {text: 'clis', technology: 'is'},
    {text: 'clcl', technology: 'clan'},
];
const TECHNOLOGY_TAG = /[([]\s*(clan|is)\s*[)\]]/i;

// Built on first use, because only an import needs it.
let entriesByKey = null;

/** Returns 'is' or 'clan' for an entry of one technology base, and null for an entry of both. */
export function getTechnology(entry) {
    return /^(is|clan)-/.exec(entry.id)?.[1] ?? null;
}

/** Reduces a label to its letters and digits, with `ammo` last: `Ammo AC/20` and `AC20 Ammo` both give `ac20ammo`. */
export function createLabelKey(label) {
    const key = label.toLowerCase().replace(/[\s\-_/\\.,'’()[\]]/g, '');
    return key.includes('ammo') ? `${key.replace('ammo', '')}ammo` : key;
}

function indexCatalog() {
    const index = new Map();
    for (const entry of CATALOG) {
        for (const key of new Set([entry.name, ...entry.aliases].map(createLabelKey))) {
            index.set(key, [...(index.get(key) ?? []), entry]);
        }
    }
    return index;
}

/** Returns the entries that `label` can mean: none, one, or both versions of an item when `label` names no technology base. */
export function findEquipment(label) {
    entriesByKey ??= indexCatalog();
    const taggedTechnology = TECHNOLOGY_TAG.exec(label)?.[1].toLowerCase();
    const key = createLabelKey(label.replace(TECHNOLOGY_TAG, ''));
    for (const prefix of LABEL_PREFIXES) {
        const entries = key.startsWith(prefix.text) && entriesByKey.get(key.slice(prefix.text.length));
        if (entries) {
            const technology = prefix.technology ?? taggedTechnology;
            return technology ? entries.filter((entry) => [technology, null].includes(getTechnology(entry))) : entries;
        }
    }
    return [];
}
