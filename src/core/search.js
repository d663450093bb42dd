/** Drops case, accents, spaces and punctuation, so that "as7k" finds "AS7-K". */
export function normalizeSearchText(text) {
    return text
        .normalize('NFD')
        .toLowerCase()
        .replace(/[\u0300-\u036f\s'"().,_-]/g, '');
}

/** Returns the `items` whose `searchText` has every word of `query`. */
export function searchItems(items, query) {
    const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
    return words.reduce((matches, word) => matches.filter((item) => item.searchText.includes(word)), items);
}
