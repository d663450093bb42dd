import {getComponentsByKind} from 'core/rules/condition';
import {canWeaponFire} from 'core/rules/weapons';
import {updateConditionRolls} from './rollReminders';
import {updateRow} from './rows';

/** Turns the declaration of each weapon that can no longer fire into a pending shot. */
function withdrawDeclarations(sheet) {
    return getComponentsByKind(sheet, 'weapon')
        .filter((weapon) => sheet.weaponStates[weapon.id].declared && !canWeaponFire(sheet, weapon))
        .reduce((nextSheet, weapon) => updateRow(nextSheet, 'weaponStates', weapon.id, {declared: false, isShotPending: true}), sheet);
}

/** Returns `nextSheet` with what follows from its differences to `previousSheet`: withdrawn declarations and due rolls. */
export function applyConsequences(previousSheet, nextSheet, rules) {
    return updateConditionRolls(previousSheet, withdrawDeclarations(nextSheet), rules);
}
