import {countWholePoints} from './armorTypes';
import {memoizeByTable} from './memoizeByTable';
import {sumValues} from './terms';

export const PHASE_DAMAGE_THRESHOLD = 20;

/** Returns `{locationId, layer, total, amountsByPhase}` for each damaged layer. A location that is blown off has taken no damage. */
const sumEventsByLayer = memoizeByTable((damageEvents) => {
    const sums = {armor: {}, structure: {}};
    Object.values(damageEvents).forEach(({locationId, layer, amount, phase, cause}) => {
        if (cause !== 'blownOff') {
            const sum = (sums[layer][locationId] ??= {locationId, layer, total: 0, amountsByPhase: {}});
            sum.total += amount;
            sum.amountsByPhase[phase] = (sum.amountsByPhase[phase] ?? 0) + amount;
        }
    });
    return [...Object.values(sums.armor), ...Object.values(sums.structure)];
});

/** Returns the damage taken in the unit's current phase. It is derived from the damage events, so taking a hit back corrects it. */
export function getPhaseDamage(sheet) {
    return sumValues(sumEventsByLayer(sheet.damageEvents), ({locationId, layer, total, amountsByPhase}) => {
        const {armorType, structureType} = sheet.locations[locationId];
        const layerType = layer === 'armor' ? armorType : structureType;
        const earlierDamage = total - (amountsByPhase[sheet.unit.phase] ?? 0);
        return countWholePoints(total, layerType) - countWholePoints(earlierDamage, layerType);
    });
}
