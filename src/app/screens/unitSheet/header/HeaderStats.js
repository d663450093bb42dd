import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SectionLabel, Text, Touchable} from 'app/components';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {useTheme} from 'app/theme';
import {getEffectiveMovement} from 'core/rules/effectiveMovement';
import {getHeatState} from 'core/rules/heatScale';
import {getMovement, getRunValue} from 'core/rules/movement';
import {capitalizeText} from 'core/rules/names';
import {MovementDialog} from './MovementDialog';

const MAX_STAT_TEXT_SCALE = 1.1;
const MAX_NOTE_COUNT = 2;

function selectStats(sheet, rules) {
    const {tons, heat, walkBase, jumpBase} = sheet.unit;
    const movement = getMovement(sheet, rules);
    const effectiveMovement = getEffectiveMovement(sheet, rules);
    const createMovementStat = (name, baseValue, boostedRun) => {
        const {value} = movement[name];
        const effectiveValue = effectiveMovement[name].value;
        const notes = [
            effectiveValue !== value && `now ${effectiveValue}`,
            boostedRun?.value > effectiveValue && `boost ${boostedRun.value}`,
            value < baseValue && `of ${baseValue}`,
        ];
        return {name, value, color: value < baseValue ? 'damaged' : 'text', notes: notes.filter(Boolean).slice(0, MAX_NOTE_COUNT)};
    };
    const heatState = getHeatState(heat);
    return [
        {name: 'tons', value: tons, color: 'text', notes: []},
        createMovementStat('walk', walkBase),
        createMovementStat('run', getRunValue(walkBase), effectiveMovement.boostedRuns.at(-1)),
        createMovementStat('jump', jumpBase),
        {name: 'heat', value: heat, color: heatState === 'intact' ? 'text' : heatState, notes: []},
    ];
}

const Stat = memo(function Stat({name, value, color, notes}) {
    const {showDialog} = useDialog();
    const {runCommand} = useCommands();
    const scale = Math.min(useTheme().textScale, MAX_STAT_TEXT_SCALE);
    const label = [`${capitalizeText(name)} ${value}`, ...notes].join(', ');
    const content = (
        <>
            <SectionLabel role="none" scale={scale}>
                {name}
            </SectionLabel>
            <View style={styles.valueRow}>
                <Text testID={`header-${name}`} variant="title" color={color} scale={0.88 * scale}>
                    {value}
                </Text>
                {notes.length > 0 && (
                    <Text testID={`header-${name}-notes`} variant="tag" color="secondary" scale={notes.length > 1 ? 0.92 : scale}>
                        {notes.join('\n')}
                    </Text>
                )}
            </View>
        </>
    );
    if (name === 'tons') {
        return (
            <View accessible aria-label={label} style={styles.stat}>
                {content}
            </View>
        );
    }
    const isHeat = name === 'heat';
    const showDetails = () => (isHeat ? runCommand((store) => store.selectTab('heat')) : showDialog(<MovementDialog />));
    return (
        <Touchable label={label} onPress={showDetails} style={[styles.stat, !isHeat && styles.movementStat]}>
            {content}
        </Touchable>
    );
}, isEqual);

export function HeaderStats({style}) {
    const stats = useSheetValue(selectStats);
    return (
        <View style={[styles.stats, style]}>
            {stats.map((stat) => (
                <Stat key={stat.name} {...stat} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    stats: {flexDirection: 'row', height: 48, paddingHorizontal: 4},
    stat: {flex: 1, alignItems: 'center', justifyContent: 'center'},
    movementStat: {flex: 1.25},
    valueRow: {flexDirection: 'row', alignItems: 'center', gap: 4},
});
