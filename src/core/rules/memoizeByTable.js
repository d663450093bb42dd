/** Sheets are immutable, so a value derived from one of their tables is valid for as long as that table is referenced. */
export function memoizeByTable(deriveValue) {
    const cache = new WeakMap();
    return (table) => {
        if (!cache.has(table)) {
            cache.set(table, deriveValue(table));
        }
        return cache.get(table);
    };
}
