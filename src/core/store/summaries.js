/** What the unit list and the switcher show of each unit. */
import {isRear} from 'core/rules/locations';
import {getMovement} from 'core/rules/movement';
import {getCopySuffix, getDesignName, getUnitName} from 'core/rules/names';
import {getLocationState, getUnitStatus} from 'core/rules/status';

/** `sheet` is a whole sheet, or a partial one from the repository's `loadSummarySheets`. */
export function summarizeSheet(sheet, rules) {
    const {unit, pilot} = sheet;
    const {walk, run, jump} = getMovement(sheet, rules);
    const locationCodes = Object.keys(sheet.locations).filter((code) => !isRear(code));
    return {
        id: unit.id,
        name: getUnitName(unit),
        designName: getDesignName(unit),
        nickname: unit.nickname,
        chassis: unit.chassis,
        model: unit.model,
        copyNumber: unit.copyNumber,
        copySuffix: getCopySuffix(unit),
        pilotName: pilot.name,
        configuration: unit.configuration,
        tons: unit.tons,
        heat: unit.heat,
        turn: unit.turn,
        sortOrder: unit.sortOrder,
        movement: `${walk.value}/${run.value}/${jump.value}`,
        status: getUnitStatus(sheet),
        locationStates: Object.fromEntries(locationCodes.map((code) => [code, getLocationState(sheet, code)])),
    };
}

/** Returns the turn of the units that have ended the turn which others are still playing, or null when no unit is waiting. */
export function getWaitingTurn(summaries) {
    const turns = summaries.filter(({status}) => !status.isDestroyed).map(({turn}) => turn);
    const latestTurn = turns.reduce((latest, turn) => Math.max(latest, turn), 0);
    return turns.includes(latestTurn - 1) ? latestTurn : null;
}
