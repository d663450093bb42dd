import {getEquipment} from 'core/equipment';
import {countSlotHits, getComponentsByKind, getComponentsByRole, getComponentSlots, isComponentDisabled} from './condition';
import {createTerm, sumTerms, sumValues} from './terms';

const PARTIAL_WING_DISSIPATION = 3;

function getSinkCount(component) {
    return getEquipment(component.catalogId)?.sinkCount ?? 1;
}

export function getHeatSinks(sheet) {
    const lostSinks = getComponentsByKind(sheet, 'heatsink').filter((sink) => isComponentDisabled(sheet, sink));
    const max = sheet.unit.heatSinkCount;
    return {current: Math.max(0, max - sumValues(lostSinks, getSinkCount)), max};
}

/** Returns what working sinks dissipate beyond `dissipationPerSink`, as prototype doubles do on a unit with single sinks. */
function getPrototypeDissipation(sheet, dissipationPerSink) {
    const workingSinks = getComponentsByKind(sheet, 'heatsink').filter((sink) => !isComponentDisabled(sheet, sink));
    return sumValues(workingSinks, (sink) => Math.max(0, (getEquipment(sink.catalogId)?.dissipation ?? 0) - getSinkCount(sink) * dissipationPerSink));
}

function hasCoolingWing(sheet) {
    return getComponentsByRole(sheet, 'partialWing').some((wing) => countSlotHits(sheet, [wing]) < getComponentSlots(sheet, wing).length);
}

/** @returns {Calculation} */
export function getDissipation(sheet) {
    const {heatSinkType} = sheet.unit;
    const dissipationPerSink = heatSinkType === 'double' ? 2 : 1;
    const {current} = getHeatSinks(sheet);
    return sumTerms(createTerm(`${current} ${heatSinkType} heat sinks`, current * dissipationPerSink), [
        createTerm('Prototype double heat sinks', getPrototypeDissipation(sheet, dissipationPerSink)),
        createTerm('Partial wing', hasCoolingWing(sheet) ? PARTIAL_WING_DISSIPATION : 0),
    ]);
}
