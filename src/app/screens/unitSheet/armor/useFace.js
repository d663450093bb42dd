import {useSheetValue} from 'app/providers';
import {getLayerName} from 'core/rules/armorTypes';
import {isLocationLost} from 'core/rules/condition';
import {isRear} from 'core/rules/locations';
import {getLocationName} from 'core/rules/names';
import {getBoxState, getFaceCondition} from 'core/rules/status';
import {isBlownOff} from 'core/sheet';

const CONDITIONS = {
    intact: {word: 'Intact', color: 'intact'},
    damaged: {word: 'Damaged', color: 'damaged'},
    stripped: {word: 'No armor', color: 'damaged'},
    internal: {word: 'Internal', color: 'damaged'},
    destroyed: {word: 'Destroyed', color: 'destroyed'},
};

function selectFace(sheet, code) {
    const {armorLeft, armorMax, armorType, structureLeft, structureMax, structureType} = sheet.locations[code];
    const isLost = isLocationLost(sheet, code);
    const createBox = (layer, name, pointsLeft, max) => {
        // A lost location has nothing left, whatever its stored points; those return when the loss is taken back.
        const left = isLost ? 0 : pointsLeft;
        return {layer, name, left, max, state: getBoxState(left, max)};
    };
    const armorBox = createBox('armor', getLayerName(armorType) ?? 'Armor', armorLeft, armorMax);
    const {word, color} = CONDITIONS[getFaceCondition(sheet, code)];
    return {
        name: getLocationName(code, sheet.unit.configuration),
        boxes: isRear(code) ? [armorBox] : [armorBox, createBox('structure', getLayerName(structureType) ?? 'Structure', structureLeft, structureMax)],
        conditionWord: isBlownOff(sheet, code) ? 'Blown off' : word,
        conditionColor: color,
    };
}

/** Returns what the face `code` shows, and the props of the Touchable that damages it. */
export function useFace(code, {onHit, onTakeBack}) {
    const face = useSheetValue((sheet) => selectFace(sheet, code));
    const boxDescriptions = face.boxes.map(({name, left, max}) => `${name.toLowerCase()} ${left} of ${max}`);
    const touchableProps = {
        testID: `location-${code}`,
        label: [face.name, ...boxDescriptions, face.conditionWord.toLowerCase()].join(', '),
        onPress: () => onHit(code),
        onLongPress: () => onTakeBack(code),
        longPressLabel: 'Take back last hit',
    };
    return {...face, touchableProps};
}
