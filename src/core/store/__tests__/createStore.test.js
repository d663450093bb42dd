import fc from 'fast-check';
import * as v from 'valibot';
import {SHEET_SCHEMA} from 'core/backup/validateSheet';
import {applyDamage, endTurn, renameUnit, resetSheet, setHeat, toggleSlot} from 'core/sheet';
import {getWaitingTurn} from 'core/store/summaries';
import {createStepsArbitrary, performStep, UNDOABLE_ACTIONS} from 'test/fixtures/randomSteps';
import {SAMPLE_NAMES} from 'test/fixtures/samples';
import {createSampleStore, createTestStore} from 'test/fixtures/stores';
import {createInMemoryRepository} from 'test/storage/inMemoryRepository';

const getNames = (store) => store.getState().summaries.map(({name}) => name);

/** Asserts `checkGame({store, firstSheet, steps})` for random games of each sample under each rule set. */
function assertForRandomGames(seed, checkGame) {
    const arbitraries = [fc.constantFrom(...SAMPLE_NAMES), fc.constantFrom('standard', 'totalWarfare', 'core2026'), createStepsArbitrary(UNDOABLE_ACTIONS)];
    const property = fc.property(...arbitraries, (sampleName, ruleSet, steps) => {
        const store = createSampleStore([sampleName]);
        store.updateSettings({ruleSet});
        checkGame({store, firstSheet: store.getState().sheet, steps});
    });
    fc.assert(property, {seed, numRuns: 100});
}

describe('random games', () => {
    test('undoing every accepted action restores the first sheet', () => {
        assertForRandomGames(1, ({store, firstSheet, steps}) => {
            steps.forEach((step) => performStep(store, step));
            const actionCount = store.loadHistory({limit: steps.length}).length;
            Array.from({length: actionCount}, store.undoLastAction);
            expect(store.getState()).toMatchObject({lastAction: null});
            expect(store.getState().sheet).toEqual(firstSheet);
        });
    });

    test('armor and structure stay within 0 and their maxima', () => {
        assertForRandomGames(2, ({store, steps}) => {
            for (const step of steps) {
                performStep(store, step);
                const isOutOfRange = ({armorLeft, armorMax, structureLeft, structureMax}) =>
                    armorLeft < 0 || armorLeft > armorMax || structureLeft < 0 || structureLeft > structureMax;
                expect(Object.values(store.getState().sheet.locations).filter(isOutOfRange)).toEqual([]);
            }
        });
    });

    test('the rows of a sheet stay consistent with each other', () => {
        assertForRandomGames(3, ({store, steps}) => {
            steps.forEach((step) => performStep(store, step));
            expect(v.safeParse(SHEET_SCHEMA, store.getState().sheet).issues).toBeUndefined();
        });
    });

    test('resetSheet restores everything but names and skills', () => {
        assertForRandomGames(4, ({store, firstSheet, steps}) => {
            steps.filter(({name}) => !['renamePilot', 'renameUnit', 'changeSkill'].includes(name)).forEach((step) => performStep(store, step));
            expect(resetSheet(store.getState().sheet)).toEqual(firstSheet);
        });
    });
});

describe('actions', () => {
    test('a transition that changes nothing records no action', () => {
        const store = createSampleStore(['brawler']);
        store.performTransition(setHeat, {heat: 0});
        expect(store.getState().lastAction).toBeNull();
    });

    test('Undo works after a restart', () => {
        const repository = createInMemoryRepository();
        createSampleStore(['brawler'], repository).performTransition(applyDamage, {code: 'CT', amount: 10});
        expect(createTestStore(repository).undoLastAction().description).toBe('10 to center torso');
    });

    test('each unit has its own history', () => {
        const store = createSampleStore(['brawler', 'skiff']);
        store.performTransition(setHeat, {heat: 5});
        store.openUnit('unit-2');
        expect(store.undoLastAction()).toBeNull();
    });

    test('an action on another unit leaves the open sheet alone', () => {
        const store = createSampleStore(['brawler', 'skiff']);
        const {sheet} = store.getState();
        store.performTransition(renameUnit, {nickname: 'Scout'}, 'unit-2');
        expect([store.getState().sheet, getNames(store)[1]]).toEqual([sheet, 'Scout']);
    });

    test('a tap that changes no summary keeps the identity of the list', () => {
        const store = createSampleStore(['brawler']);
        store.performTransition(applyDamage, {code: 'CT', amount: 1});
        const {summaries} = store.getState();
        store.performTransition(applyDamage, {code: 'CT', amount: 1});
        expect(store.getState().summaries).toBe(summaries);
    });
});

describe('the force', () => {
    test('copies get the lowest free suffix', () => {
        const store = createSampleStore(['skiff', 'skiff', 'skiff']);
        store.deleteUnit('unit-2');
        store.duplicateUnit('unit-3');
        expect(getNames(store)).toEqual(['Sample Skiff SK-2', 'Sample Skiff SK-2 (3)', 'Sample Skiff SK-2 (2)']);
    });

    test('a duplicate keeps damage events and has no history', () => {
        const store = createSampleStore(['brawler']);
        store.performTransition(applyDamage, {code: 'CT', amount: 10});
        const {damageEvents} = store.getState().sheet;
        store.openUnit(store.duplicateUnit('unit-1').id);
        expect(store.getState()).toMatchObject({sheet: {damageEvents}, lastAction: null});
    });

    test('a moved unit keeps its position after a restart', () => {
        const repository = createInMemoryRepository();
        createSampleStore(['brawler', 'skiff', 'mule'], repository).moveUnit('unit-3', 0);
        expect(getNames(createTestStore(repository))).toEqual(['Sample Mule ML-3', 'Sample Brawler SB-1', 'Sample Skiff SK-2']);
    });

    test('a change of rule set updates the summaries', () => {
        const store = createSampleStore(['brawler']);
        store.performTransition(toggleSlot, {slotId: 'LL-0'});
        store.updateSettings({ruleSet: 'core2026'});
        expect(store.getState().summaries[0].movement).toBe('4/6/5');
    });

    test('a unit waits until the others have ended the turn', () => {
        const store = createSampleStore(['brawler', 'skiff']);
        const waitingTurns = ['unit-1', 'unit-2'].map((unitId) => {
            store.performTransition(endTurn, {}, unitId);
            return getWaitingTurn(store.getState().summaries);
        });
        expect(waitingTurns).toEqual([2, null]);
    });
});

test('the store starts without an open unit when the last one cannot be read', () => {
    const repository = createInMemoryRepository();
    createSampleStore(['brawler'], repository);
    repository.loadActions = () => JSON.parse('{');
    expect(createTestStore(repository).getState().sheet).toBeNull();
});
