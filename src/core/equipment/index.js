export {getEquipment, isAmmoCompatible} from './catalog';
export {createLabelKey, findEquipment, getTechnology} from './findEquipment';
