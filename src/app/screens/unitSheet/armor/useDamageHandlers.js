import {useLayoutEffect, useMemo, useRef} from 'react';
import {REJECTION_MESSAGES, useCommands, useStore, useToast} from 'app/providers';
import {applyDamage, getTransferFace, redirectHitToRear, sendDamageInward, undoDamage} from 'core/sheet';

/** Returns `{onHit, onTakeBack}`. The object is stable, so that choosing another amount renders no plate. */
export function useDamageHandlers(currentAmount) {
    const store = useStore();
    const {performAction, performAndReport} = useCommands();
    const {showToast} = useToast();
    const amountRef = useRef(currentAmount);
    useLayoutEffect(() => {
        amountRef.current = currentAmount;
    });

    return useMemo(() => {
        function reportHit({description, hitId, canRedirectToRear}, hit) {
            const redirectAction = {title: 'From rear', onPress: () => performAndReport(redirectHitToRear, {...hit, hitId})};
            showToast(description, canRedirectToRear ? redirectAction : undefined);
        }

        function sendInward(hit) {
            const result = performAction(sendDamageInward, hit);
            if (result.isSaved) {
                reportHit(result, hit);
            }
        }

        function onHit(code) {
            const hit = {code, amount: amountRef.current};
            const result = performAction(applyDamage, hit);
            if (result.rejection && getTransferFace(store.getState().sheet, code) !== null) {
                showToast(REJECTION_MESSAGES[result.rejection], {title: `Send ${hit.amount} inward`, onPress: () => sendInward(hit)});
            } else if (result.isSaved && (hit.amount > 1 || result.isLocationDestroyed)) {
                reportHit(result, hit);
            }
        }

        return {onHit, onTakeBack: (code) => performAndReport(undoDamage, {code})};
    }, [store, performAction, performAndReport, showToast]);
}
