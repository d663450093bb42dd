/**
 * The difference between two sheets, which is both what the repository writes and what Undo reverses.
 *
 * @typedef {object} RowChange
 * @property {string} table A key of ROW_SCHEMAS.
 * @property {?string} id The row's id; null for the unit and the pilot.
 * @property {?object} previous The changed fields before; the whole row for a deletion; null for an insertion.
 * @property {?object} next The changed fields after; the whole row for an insertion; null for a deletion.
 */
import {deleteRows, putRow} from './rows';
import {ROW_TABLES, SINGLE_ROWS} from './schema';

function diffRows(table, id, previousRow, nextRow) {
    if (previousRow === nextRow) {
        return [];
    }
    if (!previousRow || !nextRow) {
        return [{table, id, previous: previousRow ?? null, next: nextRow ?? null}];
    }
    const fields = Object.keys(nextRow).filter((field) => previousRow[field] !== nextRow[field]);
    const pickFields = (row) => Object.fromEntries(fields.map((field) => [field, row[field]]));
    return fields.length === 0 ? [] : [{table, id, previous: pickFields(previousRow), next: pickFields(nextRow)}];
}

function diffTables(table, previousRows, nextRows) {
    if (previousRows === nextRows) {
        return [];
    }
    const updatedOrDeletedIds = Object.keys(previousRows).filter((id) => previousRows[id] !== nextRows[id]);
    const insertedIds = Object.keys(nextRows).filter((id) => previousRows[id] === undefined);
    // Sorted, so that the result does not depend on the order in which the rows were loaded.
    const changedIds = [...updatedOrDeletedIds, ...insertedIds].sort();
    return changedIds.flatMap((id) => diffRows(table, id, previousRows[id], nextRows[id]));
}

/** @returns {RowChange[]} */
export function diffSheets(previousSheet, nextSheet) {
    return [
        ...SINGLE_ROWS.flatMap((table) => diffRows(table, null, previousSheet[table], nextSheet[table])),
        ...ROW_TABLES.flatMap((table) => diffTables(table, previousSheet[table], nextSheet[table])),
    ];
}

export function invertChanges(changes) {
    return changes.map((change) => ({...change, previous: change.next, next: change.previous}));
}

function applyChange(sheet, {table, id, next}) {
    if (id === null) {
        return {...sheet, [table]: {...sheet[table], ...next}};
    }
    return next === null ? deleteRows(sheet, table, (row) => row.id === id) : putRow(sheet, table, {...sheet[table][id], ...next});
}

export function applyChanges(sheet, changes) {
    return changes.reduce(applyChange, sheet);
}
