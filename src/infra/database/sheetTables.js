/** Maps the rows of a sheet to SQL. Table and column names come from this module alone; every value is bound. */
import {ROW_SCHEMAS} from 'core/sheet/schema';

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
        insertSql: `INSERT INTO ${name} (${columns.map((column) => `"${column}"`).join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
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

export function createInsertStatement(unitId, table, row) {
    const {fields, insertSql} = SHEET_TABLES[table];
    const values = fields.map((field) => toSqlValue(row[field]));
    return {sql: insertSql, parameters: table === 'unit' ? values : [unitId, ...values]};
}

/** Returns the statement that stores one RowChange. */
export function createChangeStatement(unitId, {table, id, previous, next}) {
    if (previous === null) {
        return createInsertStatement(unitId, table, next);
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
