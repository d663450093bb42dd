import {useMemo} from 'react';
import {KeypadDialog, MenuDialog} from 'app/dialogs';
import {useCommands, useDialog, useStore, useToast} from 'app/providers';
import {isLocationLost} from 'core/rules/condition';
import {getExplosionFigures} from 'core/rules/explosives';
import {isTorso} from 'core/rules/locations';
import {getLocationName, getLocationPhrase} from 'core/rules/names';
import {applyExplosion, blowOffLocation, toggleSlot} from 'core/sheet';

const CASE_NOTES = {none: 'It goes straight to structure.', case: 'CASE stops it here.', caseII: 'CASE II vents most of it.'};

/** Returns the stable handlers `{onToggleSlot, onShowMenu}`. */
export function useCriticalHandlers() {
    const store = useStore();
    const {showDialog} = useDialog();
    const {showToast} = useToast();
    const {performAction, performAndReport} = useCommands();

    return useMemo(() => {
        function askForExplosion(code, {damage = null, damagePerShot = null} = {}) {
            const {sheet} = store.getState();
            const amountNote = damagePerShot === null ? 'Enter the whole damage.' : `Enter shots left × ${damagePerShot}.`;
            showDialog(
                <KeypadDialog
                    title={`Explosion in ${getLocationPhrase(code, sheet.unit.configuration)}`}
                    subtitle={`${amountNote} ${CASE_NOTES[sheet.locations[code].caseType]}`}
                    suggestedValue={damage}
                    confirmTitle="Apply explosion"
                    onConfirm={(amount) => performAndReport(applyExplosion, {code, amount})}
                />,
            );
        }

        function onToggleSlot(slotId) {
            const {isSaved, canExplode} = performAction(toggleSlot, {slotId});
            if (isSaved && canExplode) {
                const {sheet, rules} = store.getState();
                const {componentId, locationCode} = sheet.slots[slotId];
                const component = sheet.components[componentId];
                showToast(`${component.name} hit`, {
                    title: 'Explode',
                    onPress: () => askForExplosion(locationCode, getExplosionFigures(sheet, component, rules)),
                });
            }
        }

        function onShowMenu(code) {
            const {sheet} = store.getState();
            const canBlowOff = !isTorso(code) && !isLocationLost(sheet, code);
            const items = [
                canBlowOff && {
                    icon: 'close',
                    title: 'Blown off',
                    subtitle: 'The location is lost, and nothing transfers.',
                    onPress: () => performAndReport(blowOffLocation, {code}),
                },
                {icon: 'explosion', title: 'Explosion', subtitle: 'Damage that goes straight to structure.', onPress: () => askForExplosion(code)},
            ];
            showDialog(<MenuDialog title={getLocationName(code, sheet.unit.configuration)} items={items} />);
        }

        return {onToggleSlot, onShowMenu};
    }, [store, showDialog, showToast, performAction, performAndReport]);
}
