import {useMemo} from 'react';
import {useStore} from './StoreProvider';
import {useToast} from './ToastProvider';

export const REJECTION_MESSAGES = {
    LOCATION_DESTROYED: 'Location destroyed',
    ALREADY_AT_MAXIMUM: 'Already at maximum',
    DAMAGED_FROM_ELSEWHERE: 'Nothing to take back here: the damage came from another side',
    HIT_SUPERSEDED: 'That hit has changed since',
    SLOT_NOT_HITTABLE: 'Roll again',
    WEAPON_UNAVAILABLE: 'This weapon cannot fire',
};

/** The one way in which screens change the store, so that every failure is reported alike. */
export function useCommands() {
    const store = useStore();
    const {showToast, hideToast} = useToast();

    return useMemo(() => {
        /** Returns `{value}` with the result of `command(store)`, or null after reporting that it threw. */
        function runCommand(command) {
            // An earlier toast may offer an action that this command outdates.
            hideToast();
            try {
                return {value: command(store)};
            } catch (error) {
                console.warn(error);
                showToast('Could not save');
                return null;
            }
        }

        /** Runs a transition of core/sheet on the open unit, or on `unitId`. Returns its result, or `{isFailed: true}`. */
        function performAction(transition, parameters, unitId) {
            const result = runCommand(() => store.performTransition(transition, parameters, unitId))?.value ?? {isFailed: true};
            if (result.rejection) {
                showToast(REJECTION_MESSAGES[result.rejection]);
            }
            return result;
        }

        /** Like performAction, and says in a toast what happened. */
        function performAndReport(transition, parameters) {
            const result = performAction(transition, parameters);
            if (result.isSaved) {
                showToast(result.description);
            }
            return result;
        }

        function undoAction() {
            const action = runCommand(store.undoLastAction)?.value;
            if (action) {
                showToast(`Undone: ${action.description}`);
            }
        }

        return {runCommand, performAction, performAndReport, undoAction};
    }, [store, showToast, hideToast]);
}
