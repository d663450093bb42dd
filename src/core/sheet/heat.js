import {MAX_HEAT} from 'core/rules/heatScale';
import {getDissipation} from 'core/rules/heatSinks';
import {clampValue} from 'core/rules/terms';
import {updateUnit} from './rows';

export function setHeat(sheet, {heat: requestedHeat}) {
    const heat = clampValue(requestedHeat, 0, MAX_HEAT);
    return {sheet: updateUnit(sheet, {heat}), description: `Heat ${sheet.unit.heat} to ${heat}`};
}

export function changeHeat(sheet, {difference}) {
    return setHeat(sheet, {heat: sheet.unit.heat + difference});
}

export function dissipateHeat(sheet) {
    return changeHeat(sheet, {difference: -getDissipation(sheet).value});
}
