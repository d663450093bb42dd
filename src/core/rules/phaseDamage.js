import {countWholePoints} from './armorTypes';
import {sumValues} from './terms';

export const PHASE_DAMAGE_THRESHOLD = 20;

function getLayerPhaseDamage(sheet, layerEvents) {
    const [{locationId, layer}] = layerEvents;
    const location = sheet.locations[locationId];
    const layerType = layer === 'armor' ? location.armorType : location.structureType;
    const totalDamage = sumValues(layerEvents, (event) => event.amount);
    const earlierDamage = sumValues(layerEvents, (event) => (event.phase === sheet.unit.phase ? 0 : event.amount));
    return countWholePoints(totalDamage, layerType) - countWholePoints(earlierDamage, layerType);
}

/** Returns the damage taken in the unit's current phase. It is derived from the damage events, so taking a hit back corrects it. */
export function getPhaseDamage(sheet) {
    const eventsByLayer = {};
    for (const event of Object.values(sheet.damageEvents)) {
        if (event.cause !== 'blownOff') {
            (eventsByLayer[`${event.locationId} ${event.layer}`] ??= []).push(event);
        }
    }
    return sumValues(Object.values(eventsByLayer), (layerEvents) => getLayerPhaseDamage(sheet, layerEvents));
}
