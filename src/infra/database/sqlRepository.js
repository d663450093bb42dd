import {indexRows} from 'core/sheet/rows';
import {ROW_TABLES, SINGLE_ROWS} from 'core/sheet/schema';
import {createChangeStatement, createInsertStatements, SHEET_TABLES, toSheetRow} from './sheetTables';

// Status and movement depend on marked components, and on the engine and jump jets of a unit that has lost a location.
const SUMMARY_COMPONENT_CONDITION = `Component.destroyed = 1
    OR (Component.kind IN ('engine', 'jumpjet') AND Component.unitId IN (SELECT unitId FROM Location WHERE destroyed = 1))`;

const SUMMARY_QUERIES = {
    locations: 'SELECT * FROM Location',
    components: `SELECT * FROM Component WHERE ${SUMMARY_COMPONENT_CONDITION}`,
    slots: `SELECT Slot.* FROM Component CROSS JOIN Slot ON Slot.unitId = Component.unitId AND Slot.componentId = Component.id WHERE ${SUMMARY_COMPONENT_CONDITION}`,
};

function createUpdateStatements({unitId, changes}) {
    return changes.map((change) => createChangeStatement(unitId, change));
}

function createUnitStatements({sheet, sourceText}) {
    const unitId = sheet.unit.id;
    const getRows = (table) => (SINGLE_ROWS.includes(table) ? [sheet[table]] : Object.values(sheet[table]));
    return [
        ...Object.keys(SHEET_TABLES).flatMap((table) => createInsertStatements(unitId, table, getRows(table))),
        {sql: 'INSERT INTO UnitSource (unitId, sourceText) VALUES (?, ?)', parameters: [unitId, sourceText]},
    ];
}

/** Implements the Repository of core/ports/repository.js on an SqlDriver whose schema is up to date. */
export function createSqlRepository(driver) {
    function write(statements) {
        if (statements.length > 0) {
            driver.executeBatch(statements);
        }
    }

    function loadRows(table, unitId) {
        const {name, unitColumn} = SHEET_TABLES[table];
        return driver.query(`SELECT * FROM ${name} WHERE ${unitColumn} = ?`, [unitId]).map((sqlRow) => toSheetRow(table, sqlRow));
    }

    function loadSheet(unitId) {
        const [unit] = loadRows('unit', unitId);
        if (unit === undefined) {
            return null;
        }
        const tables = ROW_TABLES.map((table) => [table, indexRows(loadRows(table, unitId))]);
        return {unit, pilot: loadRows('pilot', unitId)[0], ...Object.fromEntries(tables)};
    }

    function loadSummarySheets() {
        const sheetsById = new Map();
        for (const sqlRow of driver.query('SELECT * FROM Unit ORDER BY sortOrder')) {
            sheetsById.set(sqlRow.id, {unit: toSheetRow('unit', sqlRow), locations: {}, components: {}, slots: {}});
        }
        for (const sqlRow of driver.query('SELECT * FROM Pilot')) {
            sheetsById.get(sqlRow.unitId).pilot = toSheetRow('pilot', sqlRow);
        }
        for (const [table, sql] of Object.entries(SUMMARY_QUERIES)) {
            for (const sqlRow of driver.query(sql)) {
                sheetsById.get(sqlRow.unitId)[table][sqlRow.id] = toSheetRow(table, sqlRow);
            }
        }
        return [...sheetsById.values()];
    }

    function loadActions(unitId, {beforeId = Number.MAX_SAFE_INTEGER, limit}) {
        const sql = 'SELECT id, turn, description, undoChanges, createdAt FROM Action WHERE unitId = ? AND id < ? ORDER BY id DESC LIMIT ?';
        return driver.query(sql, [unitId, beforeId, limit]).map((sqlRow) => ({...sqlRow, undoChanges: JSON.parse(sqlRow.undoChanges)}));
    }

    function saveAction(update, {id, turn, description, undoChanges, createdAt}) {
        const sql = 'INSERT INTO Action (unitId, id, turn, description, undoChanges, createdAt) VALUES (?, ?, ?, ?, ?, ?)';
        write([...createUpdateStatements(update), {sql, parameters: [update.unitId, id, turn, description, JSON.stringify(undoChanges), createdAt]}]);
    }

    return {
        loadSummarySheets,
        loadSheet,
        loadSourceText: (unitId) => driver.query('SELECT sourceText FROM UnitSource WHERE unitId = ?', [unitId])[0].sourceText,
        loadActions,
        loadSettings: () => Object.fromEntries(driver.query('SELECT key, value FROM Setting').map(({key, value}) => [key, value])),
        insertUnits: (records) => write(records.flatMap(createUnitStatements)),
        saveAction,
        revertAction: (update, actionId) =>
            write([...createUpdateStatements(update), {sql: 'DELETE FROM Action WHERE unitId = ? AND id = ?', parameters: [update.unitId, actionId]}]),
        resetUnits: (updates) =>
            write(updates.flatMap((update) => [...createUpdateStatements(update), {sql: 'DELETE FROM Action WHERE unitId = ?', parameters: [update.unitId]}])),
        saveSortOrders: (positions) =>
            write(positions.map(({unitId, sortOrder}) => ({sql: 'UPDATE Unit SET sortOrder = ? WHERE id = ?', parameters: [sortOrder, unitId]}))),
        deleteUnit: (unitId) => write([{sql: 'DELETE FROM Unit WHERE id = ?', parameters: [unitId]}]),
        saveSettings: (values) =>
            write(Object.entries(values).map((parameters) => ({sql: 'INSERT OR REPLACE INTO Setting (key, value) VALUES (?, ?)', parameters}))),
        close: () => driver.close(),
    };
}
