import {memo, useCallback, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button, Card, SectionLabel, Text, Touchable} from 'app/components';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {useLayout} from 'app/theme';
import {describeHeatEffects, getHeatState, MAX_HEAT} from 'core/rules/heatScale';
import {getDissipation, getHeatSinks} from 'core/rules/heatSinks';
import {capitalizeText} from 'core/rules/names';
import {getBoxState} from 'core/rules/status';
import {changeHeat, dissipateHeat, setHeat} from 'core/sheet';
import {ArithmeticDialog} from '../ArithmeticDialog';
import {useMeasuredSize} from '../useMeasuredSize';
import {HeatScale} from './HeatScale';

const SCALE_PADDING = 6;

const selectHeat = ({unit}) => unit.heat;

function HeatCard() {
    const heat = useSheetValue(selectHeat);
    const effects = describeHeatEffects(heat);
    const state = getHeatState(heat);
    return (
        <Card accessible style={styles.card}>
            <SectionLabel isCompact>Heat</SectionLabel>
            <Text variant="hero" color={state === 'intact' ? 'text' : state} scale={1}>
                {heat}
            </Text>
            <Text variant="tag" color={state} align="center" isCompact>
                {effects.join('\n') || 'No effects'}
            </Text>
        </Card>
    );
}

function HeatSinksCard() {
    const {showDialog} = useDialog();
    const {current, max, type, dissipation} = useSheetValue((sheet) => ({
        ...getHeatSinks(sheet),
        type: sheet.unit.heatSinkType,
        dissipation: getDissipation(sheet),
    }));
    const showDissipation = () => showDialog(<ArithmeticDialog title="Cooling" totalTitle="Each turn" calculation={dissipation} />);
    return (
        <Card>
            <Touchable label={`Heat sinks ${current} of ${max}, ${type}, cools ${dissipation.value}`} onPress={showDissipation} style={styles.card}>
                <SectionLabel isCompact>Heat sinks</SectionLabel>
                <Text testID="heat-sinks" variant="title" color={current === max ? 'text' : getBoxState(current, max)} isCompact>{`${current}/${max}`}</Text>
                <Text variant="caption" color="secondary" align="center" isCompact>{`${capitalizeText(type)} · cools ${dissipation.value}`}</Text>
            </Touchable>
        </Card>
    );
}

function ScaleCard() {
    const {performAction} = useCommands();
    const heat = useSheetValue(selectHeat);
    const [size, onLayout] = useMeasuredSize('heat');
    const scrollRef = useRef(null);
    const selectStep = useCallback((value) => performAction(setHeat, {heat: value}), [performAction]);
    // A scale that has to scroll starts at the end that holds the current heat.
    const showCurrentHeat = () => heat < MAX_HEAT / 2 && scrollRef.current?.scrollToEnd({animated: false});
    return (
        <Card style={styles.scale}>
            <ScrollView
                ref={scrollRef}
                onLayout={onLayout}
                onContentSizeChange={showCurrentHeat}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.scaleContent}>
                <HeatScale heat={heat} height={size.height - 2 * SCALE_PADDING - 1} onSelect={selectStep} />
            </ScrollView>
        </Card>
    );
}

function HeatButtons() {
    const {performAction} = useCommands();
    const {isCold, isAtMaximum} = useSheetValue(({unit}) => ({isCold: unit.heat === 0, isAtMaximum: unit.heat === MAX_HEAT}));
    const stepHeat = (difference) => performAction(changeHeat, {difference});
    return (
        <>
            <View style={styles.steps}>
                <Button testID="heat-decrease" icon="minus" label="Decrease heat" isDisabled={isCold} onPress={() => stepHeat(-1)} style={styles.step} />
                <Button testID="heat-increase" icon="plus" label="Increase heat" isDisabled={isAtMaximum} onPress={() => stepHeat(1)} style={styles.step} />
            </View>
            <Button title="Cool down" variant="primary" isCompact isDisabled={isCold} onPress={() => performAction(dissipateHeat)} style={styles.coolDown} />
        </>
    );
}

export const HeatTab = memo(function HeatTab() {
    const {isShort} = useLayout();
    return (
        <View style={styles.tab}>
            <ScaleCard />
            <View style={styles.controls}>
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.cards}>
                    <HeatSinksCard />
                    {!isShort && <HeatCard />}
                </ScrollView>
                <HeatButtons />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    tab: {flex: 1, flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingVertical: 8},
    scale: {flex: 1.75},
    scaleContent: {padding: SCALE_PADDING},
    controls: {flex: 1, gap: 6},
    cards: {gap: 6},
    card: {alignItems: 'center', paddingHorizontal: 4, paddingVertical: 8},
    steps: {flexDirection: 'row', gap: 6},
    step: {flex: 1, minHeight: 52},
    coolDown: {minHeight: 50, paddingHorizontal: 4},
});
