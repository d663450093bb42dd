/** Immutable updates of a sheet's rows. A row whose values do not change keeps its identity. */

function mergeRow(row, values) {
    return Object.keys(values).every((field) => row[field] === values[field]) ? row : {...row, ...values};
}

export function indexRows(rows) {
    return Object.fromEntries(rows.map((row) => [row.id, row]));
}

export function updateUnit(sheet, values) {
    return {...sheet, unit: mergeRow(sheet.unit, values)};
}

export function updatePilot(sheet, values) {
    return {...sheet, pilot: mergeRow(sheet.pilot, values)};
}

export function putRow(sheet, tableName, row) {
    return sheet[tableName][row.id] === row ? sheet : {...sheet, [tableName]: {...sheet[tableName], [row.id]: row}};
}

export function updateRow(sheet, tableName, id, values) {
    return putRow(sheet, tableName, mergeRow(sheet[tableName][id], values));
}

/** Updates every row of the table with the values that `getValues` returns for it. */
export function updateRows(sheet, tableName, getValues) {
    return Object.values(sheet[tableName]).reduce((nextSheet, row) => updateRow(nextSheet, tableName, row.id, getValues(row)), sheet);
}

export function deleteRows(sheet, tableName, isDeleted) {
    const rows = Object.values(sheet[tableName]);
    return rows.some(isDeleted) ? {...sheet, [tableName]: indexRows(rows.filter((row) => !isDeleted(row)))} : sheet;
}

/** Returns one more than the highest value of `field` in `rows`. */
export function getNextNumber(rows, field) {
    return rows.reduce((highest, row) => Math.max(highest, row[field]), 0) + 1;
}
