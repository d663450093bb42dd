/** Which locations and components of a sheet still work. */
import {getEquipment} from 'core/equipment';
import {getInwardCode, getLegCodes, getStructureCode} from './locations';
import {memoizeByTable} from './memoizeByTable';

const ARM_CODES = ['LA', 'RA'];

const sortComponents = memoizeByTable((components) => Object.values(components).sort((first, second) => first.sortOrder - second.sortOrder));

const groupSlotsByComponent = memoizeByTable((slots) => {
    const slotsByComponentId = new Map();
    for (const slot of Object.values(slots)) {
        slotsByComponentId.set(slot.componentId, [...(slotsByComponentId.get(slot.componentId) ?? []), slot]);
    }
    return slotsByComponentId;
});

export function getComponents(sheet) {
    return sortComponents(sheet.components);
}

export function getComponentsByKind(sheet, kind) {
    return getComponents(sheet).filter((component) => component.kind === kind);
}

export function getRole(component) {
    return getEquipment(component.catalogId)?.role ?? null;
}

export function getComponentsByRole(sheet, role) {
    return getComponents(sheet).filter((component) => getRole(component) === role);
}

export function getComponentSlots(sheet, component) {
    return groupSlotsByComponent(sheet.slots).get(component.id) ?? [];
}

/** Returns the codes of the locations that `component` occupies, its own first. */
export function getComponentLocations(sheet, component) {
    return [...new Set([component.locationCode, ...getComponentSlots(sheet, component).map((slot) => slot.locationCode)])];
}

/** A location is lost when it is destroyed, or when it is the arm (a quad's front leg) of a destroyed side torso. */
export function isLocationLost(sheet, code) {
    const structureCode = getStructureCode(code);
    return sheet.locations[structureCode].destroyed || (ARM_CODES.includes(structureCode) && sheet.locations[getInwardCode(structureCode)].destroyed);
}

export function getLostLegCodes(sheet) {
    return getLegCodes(sheet.unit.configuration).filter((code) => isLocationLost(sheet, code));
}

/** Counts the slots of `components` that are marked or lie in a lost location. */
export function countSlotHits(sheet, components) {
    return components.flatMap((component) => getComponentSlots(sheet, component)).filter((slot) => slot.destroyed || isLocationLost(sheet, slot.locationCode))
        .length;
}

export function isComponentDisabled(sheet, component) {
    return isLocationLost(sheet, component.locationCode) || countSlotHits(sheet, [component]) > 0;
}

export function getWorkingComponents(sheet, role) {
    return getComponentsByRole(sheet, role).filter((component) => !isComponentDisabled(sheet, component));
}

export function hasWorkingComponent(sheet, role, locationCode) {
    return getWorkingComponents(sheet, role).some((component) => component.locationCode === locationCode);
}

/** Returns the destroyed actuators of the legs that are still attached. With `doesHipMask`, a destroyed hip hides the rest of its leg. */
export function getDestroyedLegActuators(sheet, doesHipMask = false) {
    const actuators = getComponents(sheet).filter(
        (component) => component.actuatorType !== null && component.destroyed && !isLocationLost(sheet, component.locationCode),
    );
    const hipCodes = actuators.filter(isHip).map((hip) => hip.locationCode);
    return actuators.filter((actuator) => !doesHipMask || isHip(actuator) || !hipCodes.includes(actuator.locationCode));
}

export function isHip(component) {
    return component.actuatorType === 'hip';
}
