import isEqual from 'fast-deep-equal';
import {resetSheet} from 'core/sheet';
import {applyChanges, diffSheets, invertChanges} from 'core/sheet/changes';
import {updateUnit} from 'core/sheet/rows';
import {DEFAULT_SETTINGS, getRules} from './settings';
import {summarizeSheet} from './summaries';
import {assignListIdentities, moveSummary} from './unitOrder';

const NO_OPEN_UNIT = {sheet: null, lastAction: null};

function replaceItem(items, index, item) {
    const nextItems = items.slice();
    nextItems[index] = item;
    return nextItems;
}

/**
 * Holds the committed state of the app: `{settings, rules, summaries, sheet, lastAction}`, where `sheet` is the open unit's or null.
 * Every command writes to `repository` first and publishes afterwards, so one that throws has changed nothing.
 */
export function createStore({repository, createId, getTimestamp}) {
    const listeners = new Set();
    let state = loadInitialState();

    function loadSummaries(rules) {
        return repository.loadSummarySheets().map((sheet) => summarizeSheet(sheet, rules));
    }

    function loadLastAction(unitId) {
        return repository.loadActions(unitId, {limit: 1})[0] ?? null;
    }

    function loadOpenUnit(unitId) {
        return {sheet: repository.loadSheet(unitId), lastAction: loadLastAction(unitId)};
    }

    function loadInitialState() {
        const settings = {...DEFAULT_SETTINGS, ...repository.loadSettings()};
        const rules = getRules(settings);
        return {settings, rules, summaries: loadSummaries(rules), ...restoreOpenUnit(settings.lastUnitId)};
    }

    /** One unreadable unit must not keep the app from starting. Opening it from the list reports the error. */
    function restoreOpenUnit(unitId) {
        try {
            return loadOpenUnit(unitId);
        } catch {
            return NO_OPEN_UNIT;
        }
    }

    function publish(values) {
        state = {...state, ...values};
        listeners.forEach((listener) => listener());
    }

    function isOpen(unitId) {
        return state.sheet?.unit.id === unitId;
    }

    function getSheet(unitId) {
        return isOpen(unitId) ? state.sheet : repository.loadSheet(unitId);
    }

    function publishSheet(sheet, lastAction) {
        const summary = summarizeSheet(sheet, state.rules);
        const index = state.summaries.findIndex(({id}) => id === summary.id);
        const summaries = isEqual(summary, state.summaries[index]) ? state.summaries : replaceItem(state.summaries, index, summary);
        publish(isOpen(summary.id) ? {summaries, sheet, lastAction} : {summaries});
    }

    /** Returns `nextSheet` with its new `updatedAt`, and the unit and changes that store it. */
    function prepareUpdate(previousSheet, nextSheet, updatedAt) {
        const sheet = updateUnit(nextSheet, {updatedAt});
        return {sheet, unitId: sheet.unit.id, changes: diffSheets(previousSheet, sheet)};
    }

    /** Runs a transition of core/sheet as one undoable action, and returns its result with `isSaved`. */
    function performTransition(transition, parameters, unitId = state.sheet.unit.id) {
        const previousSheet = getSheet(unitId);
        const timestamp = getTimestamp();
        const result = transition(previousSheet, parameters, {rules: state.rules, timestamp});
        const undoChanges = result.rejection ? [] : invertChanges(diffSheets(previousSheet, result.sheet));
        if (undoChanges.length === 0) {
            return {...result, isSaved: false};
        }
        const lastAction = isOpen(unitId) ? state.lastAction : loadLastAction(unitId);
        const action = {id: (lastAction?.id ?? 0) + 1, turn: previousSheet.unit.turn, description: result.description, undoChanges, createdAt: timestamp};
        const update = prepareUpdate(previousSheet, result.sheet, timestamp);
        repository.saveAction(update, action);
        publishSheet(update.sheet, action);
        return {...result, isSaved: true};
    }

    /** Reverses the open unit's last action and returns it, or returns null when there is none. */
    function undoLastAction() {
        const {sheet, lastAction} = state;
        if (lastAction === null) {
            return null;
        }
        const [previousAction = null] = repository.loadActions(sheet.unit.id, {beforeId: lastAction.id, limit: 1});
        const update = prepareUpdate(sheet, applyChanges(sheet, lastAction.undoChanges), getTimestamp());
        repository.revertAction(update, lastAction.id);
        publishSheet(update.sheet, previousAction);
        return lastAction;
    }

    function updateSettings(values) {
        const settings = {...state.settings, ...values};
        const rules = getRules(settings);
        const summaries = rules === state.rules ? state.summaries : loadSummaries(rules);
        repository.saveSettings(values);
        publish({settings, rules, summaries});
    }

    /** Publishes before it saves, because a device that cannot write must still show its sheets. */
    function saveNavigation(settingValues, stateValues) {
        publish({...stateValues, settings: {...state.settings, ...settingValues}});
        repository.saveSettings(settingValues);
    }

    /** Adds `{sheet, sourceText}` records in one transaction, under new ids, and returns their summaries. */
    function addUnits(records) {
        const sheets = assignListIdentities(
            records.map(({sheet}) => sheet),
            state.summaries,
            createId,
        );
        const newSummaries = sheets.map((sheet) => summarizeSheet(sheet, state.rules));
        repository.insertUnits(sheets.map((sheet, index) => ({sheet, sourceText: records[index].sourceText})));
        publish({summaries: [...state.summaries, ...newSummaries]});
        return newSummaries;
    }

    function loadRecord(unitId) {
        return {sheet: getSheet(unitId), sourceText: repository.loadSourceText(unitId)};
    }

    function deleteUnit(unitId) {
        repository.deleteUnit(unitId);
        publish({summaries: state.summaries.filter(({id}) => id !== unitId), ...(isOpen(unitId) && NO_OPEN_UNIT)});
    }

    function resetUnits(unitIds) {
        const timestamp = getTimestamp();
        const updates = unitIds.map(getSheet).map((sheet) => prepareUpdate(sheet, resetSheet(sheet), timestamp));
        repository.resetUnits(updates);
        const sheetsById = new Map(updates.map(({unitId, sheet}) => [unitId, sheet]));
        const openSheet = sheetsById.get(state.sheet?.unit.id);
        publish({
            summaries: state.summaries.map((summary) => (sheetsById.has(summary.id) ? summarizeSheet(sheetsById.get(summary.id), state.rules) : summary)),
            ...(openSheet && {sheet: openSheet, lastAction: null}),
        });
    }

    function moveUnit(unitId, targetIndex) {
        const summaries = moveSummary(state.summaries, unitId, targetIndex);
        const movedSummaries = summaries.filter((summary, index) => summary !== state.summaries[index]);
        repository.saveSortOrders(movedSummaries.map(({id, sortOrder}) => ({unitId: id, sortOrder})));
        const openSummary = movedSummaries.find(({id}) => isOpen(id));
        publish({summaries, ...(openSummary && {sheet: updateUnit(state.sheet, {sortOrder: openSummary.sortOrder})})});
    }

    return {
        getState: () => state,
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        performTransition,
        undoLastAction,
        loadHistory: (page) => repository.loadActions(state.sheet.unit.id, page),
        openUnit: (unitId) => saveNavigation({lastUnitId: unitId}, loadOpenUnit(unitId)),
        closeUnit: () => saveNavigation({lastUnitId: ''}, NO_OPEN_UNIT),
        selectTab: (lastTab) => saveNavigation({lastTab}),
        updateSettings,
        addUnits,
        loadRecord,
        duplicateUnit: (unitId) => addUnits([loadRecord(unitId)])[0],
        deleteUnit,
        resetUnits,
        moveUnit,
    };
}
