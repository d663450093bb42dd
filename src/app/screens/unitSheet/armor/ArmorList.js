import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListCard, Text, Touchable} from 'app/components';
import {useSheetValue} from 'app/providers';
import {useTheme} from 'app/theme';
import {DIAGRAM_LAYOUTS} from './diagramLayouts';
import {LayerNotes} from './LayerNotes';
import {PointsBox} from './PointsBox';
import {useFace} from './useFace';

const ROW_PADDING = 12;
const BOX_GAP = 4;
const BOX_HEIGHT = 46;
const CORNERS = [10, 3, 10, 3];

function FaceRow({code, width, handlers}) {
    const {textScale} = useTheme();
    const {name, boxes, conditionWord, conditionColor, touchableProps} = useFace(code, handlers);
    const boxProps = {width: (width - 2 * ROW_PADDING - BOX_GAP) / 2 - 1, height: BOX_HEIGHT * textScale, labelScale: textScale, numberScale: 0.8 * textScale};
    return (
        <Touchable {...touchableProps} style={styles.row}>
            <View style={styles.titles}>
                <Text variant="label">{name}</Text>
                <Text variant="tag" color={conditionColor}>
                    {conditionWord}
                </Text>
            </View>
            <View style={styles.boxes}>
                {boxes.map((box) => (
                    <PointsBox key={box.layer} {...boxProps} box={box} corners={CORNERS} topLabel={box.name} />
                ))}
            </View>
        </Touchable>
    );
}

/** Takes the place of the diagram when text is too large for its plates. */
export const ArmorList = memo(function ArmorList({width, handlers}) {
    const configuration = useSheetValue(({unit}) => unit.configuration);
    return (
        <View style={[styles.list, {width}]}>
            <LayerNotes />
            <ListCard>
                {Object.keys(DIAGRAM_LAYOUTS[configuration]).map((code) => (
                    <FaceRow key={code} code={code} width={width} handlers={handlers} />
                ))}
            </ListCard>
        </View>
    );
});

const styles = StyleSheet.create({
    list: {gap: 8, paddingVertical: 4},
    row: {padding: ROW_PADDING, gap: 6},
    titles: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', columnGap: 8},
    boxes: {flexDirection: 'row', gap: BOX_GAP},
});
