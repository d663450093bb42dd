import {applyChanges} from 'core/sheet/changes';
import {updateUnit} from 'core/sheet/rows';

/** A fake of the Repository of core/ports/repository.js. repositoryContract.test.js holds it to the behavior of the SQL one. */
export function createInMemoryRepository() {
    let units = new Map();
    let settings = {};

    /** Edits a copy, so that a write that throws changes nothing. */
    function write(editUnits) {
        const nextUnits = new Map(units);
        editUnits(nextUnits);
        units = nextUnits;
    }

    function updateRecord(nextUnits, {unitId, changes}, editActions) {
        const record = nextUnits.get(unitId);
        nextUnits.set(unitId, {...record, sheet: applyChanges(record.sheet, changes), actions: editActions(record.actions)});
    }

    function insertRecord(nextUnits, {sheet, sourceText}) {
        if (nextUnits.has(sheet.unit.id)) {
            throw new Error(`unit id ${sheet.unit.id} already exists`);
        }
        nextUnits.set(sheet.unit.id, {sheet, sourceText, actions: []});
    }

    return {
        loadSummarySheets: () => [...units.values()].map(({sheet}) => sheet).sort((first, second) => first.unit.sortOrder - second.unit.sortOrder),
        loadSheet: (unitId) => units.get(unitId)?.sheet ?? null,
        loadSourceText: (unitId) => units.get(unitId).sourceText,
        loadActions: (unitId, {beforeId = Infinity, limit}) => (units.get(unitId)?.actions ?? []).filter(({id}) => id < beforeId).slice(0, limit),
        loadSettings: () => settings,
        insertUnits: (records) => write((nextUnits) => records.forEach((record) => insertRecord(nextUnits, record))),
        saveAction: (update, action) => write((nextUnits) => updateRecord(nextUnits, update, (actions) => [action, ...actions])),
        revertAction: (update, actionId) => write((nextUnits) => updateRecord(nextUnits, update, (actions) => actions.filter(({id}) => id !== actionId))),
        resetUnits: (updates) => write((nextUnits) => updates.forEach((update) => updateRecord(nextUnits, update, () => []))),
        saveSortOrders: (positions) =>
            write((nextUnits) =>
                positions.forEach(({unitId, sortOrder}) =>
                    nextUnits.set(unitId, {...units.get(unitId), sheet: updateUnit(units.get(unitId).sheet, {sortOrder})}),
                ),
            ),
        deleteUnit: (unitId) => write((nextUnits) => nextUnits.delete(unitId)),
        saveSettings: (values) => {
            settings = {...settings, ...values};
        },
        close: () => {},
    };
}
