import {chooseEntry} from './resolveVersions';
import {EMPTY_LABEL} from './slotLabel';

function createComponent(id, locationCode, {entry, kind, name, isRearMounted, size}) {
    return {id, catalogId: entry?.id ?? null, kind, name, locationCode, actuatorType: entry?.actuatorType ?? null, isRearMounted, size};
}

/**
 * Returns the `slots` and `components` of the definition for `groupedSlots`.
 * A component takes its id and location from its first slot. Slots run from the head outward, so a split weapon gets its innermost location.
 */
export function createSlottedComponents(groupedSlots) {
    const components = [];
    const slots = groupedSlots.map(({locationCode, index, entry, item}) => {
        if (item === null) {
            return {locationCode, index, label: entry?.name ?? EMPTY_LABEL, componentId: null};
        }
        if (item.componentId === null) {
            item.componentId = `${locationCode}-${index}`;
            components.push(createComponent(item.componentId, locationCode, item));
        }
        return {locationCode, index, label: item.name, componentId: item.componentId};
    });
    return {slots, components};
}

/**
 * Returns the `components` of the listed weapons that have no slots, and the `ambiguousLabels` among them.
 * Where a location has a slot block, real lists misname and misplace its weapons. There a listed weapon counts only if
 * the catalog knows it, no slot of the unit has it, and the list is longer than the slots can explain.
 */
export function createListedComponents(listedItems, slottedComponents, missingBlockCodes, techBase) {
    const slottedNames = slottedComponents.filter(({kind}) => kind === 'weapon').map(({name}) => name);
    const listedWeapons = listedItems.filter(({label}) => label.candidates[0]?.kind === 'weapon');
    const hasSurplus = listedWeapons.length > slottedNames.length;
    const slotlessWeapons = listedItems.filter(({label, locationCode}) => {
        const [entry] = label.candidates;
        if (entry === undefined) {
            return missingBlockCodes.includes(locationCode);
        }
        return entry.kind === 'weapon' && (missingBlockCodes.includes(locationCode) || (hasSurplus && !slottedNames.includes(entry.name)));
    });

    const ambiguousLabels = [];
    const components = slotlessWeapons.map(({label, locationCode, isRearMounted}, index) => {
        const {entry, isAmbiguous} = label.candidates.length > 1 ? chooseEntry(label.candidates, techBase) : {entry: label.candidates[0]};
        if (isAmbiguous) {
            ambiguousLabels.push(entry.name);
        }
        return createComponent(`list-${index}`, locationCode, {entry, kind: 'weapon', name: entry?.name ?? label.name, isRearMounted, size: null});
    });
    return {components, ambiguousLabels};
}
