/**
 * Storage. Every method is synchronous. Every write is one transaction, and throws after rolling it back.
 *
 * @typedef {object} Repository
 * @property {() => object[]} loadSummarySheets Every unit by `sortOrder`, as a partial sheet: its unit, pilot and locations, and at
 *     least the components and slots that change its status or movement.
 * @property {(unitId: string) => ?object} loadSheet
 * @property {(unitId: string) => string} loadSourceText
 * @property {(unitId: string, page: {beforeId?: number, limit: number}) => Action[]} loadActions Newest first.
 * @property {() => Object<string, string>} loadSettings
 * @property {(records: {sheet: object, sourceText: string}[]) => void} insertUnits
 * @property {(update: SheetUpdate, action: Action) => void} saveAction Applies the update and inserts the action.
 * @property {(update: SheetUpdate, actionId: number) => void} revertAction Applies the update and deletes the action.
 * @property {(updates: SheetUpdate[]) => void} resetUnits Applies each update and deletes all actions of its unit.
 * @property {(positions: {unitId: string, sortOrder: number}[]) => void} saveSortOrders
 * @property {(unitId: string) => void} deleteUnit
 * @property {(values: Object<string, string>) => void} saveSettings
 * @property {() => void} close
 *
 * @typedef {{unitId: string, changes: RowChange[]}} SheetUpdate
 * @typedef {{id: number, turn: number, description: string, undoChanges: RowChange[], createdAt: string}} Action Ids ascend within a unit.
 */

/** Thrown when a repository cannot open. `code` is 'OPEN_FAILED', 'CORRUPT', 'MIGRATION_FAILED' or 'NEWER_VERSION'. */
export class RepositoryOpenError extends Error {
    constructor(code, message) {
        super(message);
        this.name = 'RepositoryOpenError';
        this.code = code;
    }
}
