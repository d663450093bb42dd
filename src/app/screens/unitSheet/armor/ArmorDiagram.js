import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionLabel, Text, Touchable} from 'app/components';
import {useSheetValue} from 'app/providers';
import {isRear} from 'core/rules/locations';
import {clampValue} from 'core/rules/terms';
import {DIAGRAM_HEIGHT, DIAGRAM_LAYOUTS, DIAGRAM_WIDTH, LABEL_HEIGHT, NOTES_AREA, REAR_LABEL} from './diagramLayouts';
import {LayerNotes} from './LayerNotes';
import {PointsBox} from './PointsBox';
import {useFace} from './useFace';

const MIN_VERTICAL_SCALE = 0.92;
const MAX_STRETCH = 1.6;
const STRUCTURE_HEIGHT = 38;
const HEAD_STRUCTURE_HEIGHT = 22;
const BOX_GAP = 2;
const LABEL_SCALE = 0.92;

/** Fits the diagram into `width` and, down to a readable size, into `height`, stretching it only a little. */
function getScale(width, height) {
    const y = clampValue(height / DIAGRAM_HEIGHT, MIN_VERTICAL_SCALE, Math.max(MIN_VERTICAL_SCALE, (MAX_STRETCH * width) / DIAGRAM_WIDTH));
    const x = Math.min(width / DIAGRAM_WIDTH, y * 1.1);
    return {x, y, text: Math.min(x, y)};
}

function getFrame({x, y, width, height}, scale) {
    return {position: 'absolute', left: x * scale.x, top: y * scale.y, width: width * scale.x, height: height * scale.y};
}

function getBoxProps(plate, scale) {
    return {width: plate.width * scale.x, labelScale: LABEL_SCALE * scale.text, corners: plate.corners.map((corner) => corner * scale.text)};
}

/** Three digits, as on hardened armor, need a smaller size. */
function getArmorNumberScale({max}, scale) {
    return (max > 99 ? 0.86 : 1) * scale.text;
}

function RearPlate({code, plate, scale, handlers}) {
    const {boxes, conditionWord, touchableProps} = useFace(code, handlers);
    return (
        <Touchable {...touchableProps} style={getFrame(plate, scale)}>
            <PointsBox
                {...getBoxProps(plate, scale)}
                box={boxes[0]}
                height={plate.height * scale.y}
                topLabel={plate.name}
                bottomLabel={conditionWord}
                numberScale={0.72 * scale.text}
            />
        </Touchable>
    );
}

/** The head is too small for the names of its layers, and has its condition beside it. */
function FrontPlate({code, plate, scale, handlers}) {
    const {boxes, conditionWord, conditionColor, touchableProps} = useFace(code, handlers);
    const [armorBox, structureBox] = boxes;
    const isHead = code === 'HD';
    const {corners, ...boxProps} = getBoxProps(plate, scale);
    const structureHeight = (isHead ? HEAD_STRUCTURE_HEIGHT : STRUCTURE_HEIGHT) * scale.y;
    const labelStyle = {lineHeight: LABEL_HEIGHT * scale.y};
    const frame = getFrame({...plate, y: plate.y - LABEL_HEIGHT, height: plate.height + LABEL_HEIGHT * (isHead ? 1 : 2)}, scale);
    const headWordStyle = {position: 'absolute', left: frame.width + 6, top: frame.height * 0.42, width: frame.width * 1.2};
    return (
        <Touchable {...touchableProps} style={frame}>
            <Text variant="tag" align="center" scale={scale.text} style={labelStyle}>
                {plate.name}
            </Text>
            <View style={styles.boxes}>
                <PointsBox
                    {...boxProps}
                    box={armorBox}
                    height={plate.height * scale.y - structureHeight - BOX_GAP}
                    corners={[corners[0], corners[1], 0, 0]}
                    topLabel={isHead ? null : armorBox.name}
                    numberScale={isHead ? 0.8 * scale.text : getArmorNumberScale(armorBox, scale)}
                />
                <PointsBox
                    {...boxProps}
                    box={structureBox}
                    height={structureHeight}
                    corners={[0, 0, corners[2], corners[3]]}
                    topLabel={isHead ? null : structureBox.name}
                    numberScale={0.66 * scale.text}
                />
            </View>
            <Text variant="tag" color={conditionColor} align={isHead ? 'left' : 'center'} scale={scale.text} style={[labelStyle, isHead && headWordStyle]}>
                {conditionWord}
            </Text>
        </Touchable>
    );
}

const Plate = memo(function Plate(props) {
    return isRear(props.code) ? <RearPlate {...props} /> : <FrontPlate {...props} />;
}, isEqual);

/** `handlers` is `{onHit, onTakeBack}`; each takes the code of a face. */
export const ArmorDiagram = memo(function ArmorDiagram({width, height, handlers}) {
    const configuration = useSheetValue(({unit}) => unit.configuration);
    const scale = getScale(width, height);
    return (
        <View style={{width: DIAGRAM_WIDTH * scale.x, height: DIAGRAM_HEIGHT * scale.y}}>
            <LayerNotes isCompact style={getFrame(NOTES_AREA, scale)} />
            <View style={[getFrame(REAR_LABEL, scale), styles.rearLabel]}>
                <SectionLabel scale={scale.text}>Rear</SectionLabel>
            </View>
            {Object.entries(DIAGRAM_LAYOUTS[configuration]).map(([code, plate]) => (
                <Plate key={code} code={code} plate={plate} scale={scale} handlers={handlers} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({
    boxes: {gap: BOX_GAP},
    rearLabel: {alignItems: 'center', justifyContent: 'center'},
});
