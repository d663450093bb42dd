/** Maps the rows of a sheet to SQL. Table and column names come from this module alone; every value is bound. */
import {ROW_SCHEMAS} from 'core/sheet/schema';

// Keeps a statement far below SQLite's limit of 32,766 parameters.
const MAX_ROWS_PER_INSERT = 100;

/** Parents come before the tables that refer to them. */
const SQL_TABLE_NAMES = {
    unit: 'Unit',
    pilot: 'Pilot',
    locations: 'Location',
    components: 'Component',
    slots: 'Slot',
    weaponStates: 'WeaponState',
    ammoStates: 'AmmoState',
    damageEvents: 'DamageEvent',
    dueRolls: 'DueRoll',
};

function describeTable(table) {
    const {entries} = ROW_SCHEMAS[table];
    const fields = Object.keys(entries);
    const name = SQL_TABLE_NAMES[table];
    const unitColumn = table === 'unit' ? 'id' : 'unitId';
    const columns = table === 'unit' ? fields : [unitColumn, ...fields];
    return {
        name,
        fields,
        unitColumn,
        booleanFields: fields.filter((field) => entries[field].type === 'boolean'),
        insertPrefix: `INSERT INTO ${name} (${columns.map((column) => `"${column}"`).join(', ')}) VALUES `,
        rowPlaceholders: `(${columns.map(() => '?').join(', ')})`,
    };
}

export const SHEET_TABLES = Object.fromEntries(Object.keys(SQL_TABLE_NAMES).map((table) => [table, describeTable(table)]));

function toSqlValue(value) {
    return typeof value === 'boolean' ? Number(value) : value;
}

export function toSheetRow(table, sqlRow) {
    const {unitId, ...row} = sqlRow;
    for (const field of SHEET_TABLES[table].booleanFields) {
        row[field] = row[field] === 1;
    }
    return row;
}

function createInsertStatement(unitId, table, rows) {
    const {fields, insertPrefix, rowPlaceholders} = SHEET_TABLES[table];
    const keyValues = table === 'unit' ? [] : [unitId];
    return {
        sql: insertPrefix + rows.map(() => rowPlaceholders).join(', '),
        parameters: rows.flatMap((row) => keyValues.concat(fields.map((field) => toSqlValue(row[field])))),
    };
}

export function createInsertStatements(unitId, table, rows) {
    return Array.from({length: Math.ceil(rows.length / MAX_ROWS_PER_INSERT)}, (_, index) =>
        createInsertStatement(unitId, table, rows.slice(index * MAX_ROWS_PER_INSERT, (index + 1) * MAX_ROWS_PER_INSERT)),
    );
}

/** Returns the statement that stores one RowChange. */
export function createChangeStatement(unitId, {table, id, previous, next}) {
    if (previous === null) {
        return createInsertStatement(unitId, table, [next]);
    }
    const {name, fields, unitColumn} = SHEET_TABLES[table];
    const [condition, keyValues] = id === null ? [`${unitColumn} = ?`, [unitId]] : ['unitId = ? AND id = ?', [unitId, id]];
    if (next === null) {
        return {sql: `DELETE FROM ${name} WHERE ${condition}`, parameters: keyValues};
    }
    const changedFields = fields.filter((field) => field in next);
    return {
        sql: `UPDATE ${name} SET ${changedFields.map((field) => `"${field}" = ?`).join(', ')} WHERE ${condition}`,
        parameters: [...changedFields.map((field) => toSqlValue(next[field])), ...keyValues],
    };
}
