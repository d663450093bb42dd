import {memo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Option, SectionLabel, Text, Touchable} from 'app/components';
import {KeypadDialog} from 'app/dialogs';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {TOUCH_TARGET, useLayout} from 'app/theme';
import {getPhaseDamage, PHASE_DAMAGE_THRESHOLD} from 'core/rules/phaseDamage';
import {startPhase} from 'core/sheet';

const FIRST_ROW_AMOUNTS = [1, 2, 3, 4, 5, 6, 7];
const SECOND_ROW_AMOUNTS = [8, 10, 12, 15, 20];
const KEY_GAP = 4;

function PhaseTally() {
    const {performAction} = useCommands();
    const phaseDamage = useSheetValue(getPhaseDamage);
    if (phaseDamage === 0) {
        return null;
    }
    return (
        <Touchable
            testID="new-phase-button"
            label={`${phaseDamage} damage this phase. New phase`}
            onPress={() => performAction(startPhase)}
            style={styles.tally}>
            <Text variant="caption" color={phaseDamage >= PHASE_DAMAGE_THRESHOLD ? 'damaged' : 'secondary'} scale={1}>{`${phaseDamage} this phase`}</Text>
            <Text variant="label" color="accent" scale={0.95}>
                New phase
            </Text>
        </Touchable>
    );
}

/** Sets the damage of one tap. A phone in landscape gets one scrolling row. */
export const DamagePicker = memo(function DamagePicker({amount, onSelect}) {
    const {showDialog} = useDialog();
    const {isShort} = useLayout();
    const isPreset = [...FIRST_ROW_AMOUNTS, ...SECOND_ROW_AMOUNTS].includes(amount);
    const showKeypad = () => showDialog(<KeypadDialog title="Damage per tap" confirmTitle="Set damage" onConfirm={onSelect} />);

    const renderPreset = (preset) => (
        <Option
            key={preset}
            testID={`damage-amount-${preset}`}
            value={preset}
            title={String(preset)}
            label={`${preset} damage per tap`}
            variant="heading"
            isSelected={preset === amount}
            onSelect={onSelect}
            style={styles.key}
        />
    );
    const otherKey = (
        <Option
            testID="damage-amount-other"
            title={isPreset ? 'Other' : String(amount)}
            label={isPreset ? 'Other damage per tap' : `${amount} damage per tap, change`}
            variant={isPreset ? 'label' : 'heading'}
            isSelected={!isPreset}
            onSelect={showKeypad}
            style={styles.otherKey}
        />
    );

    if (isShort) {
        return (
            <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.strip} contentContainerStyle={[styles.row, styles.stripContent]}>
                {[...FIRST_ROW_AMOUNTS, ...SECOND_ROW_AMOUNTS].map(renderPreset)}
                {otherKey}
                <PhaseTally />
            </ScrollView>
        );
    }
    return (
        <View style={styles.picker}>
            <View style={styles.titleRow}>
                <SectionLabel scale={1}>Damage per tap</SectionLabel>
                <PhaseTally />
            </View>
            <View role="radiogroup" aria-label="Damage per tap" style={styles.keys}>
                <View style={styles.row}>{FIRST_ROW_AMOUNTS.map(renderPreset)}</View>
                <View style={styles.row}>
                    {SECOND_ROW_AMOUNTS.map(renderPreset)}
                    {otherKey}
                </View>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    picker: {paddingHorizontal: 12, paddingBottom: 8},
    titleRow: {height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
    tally: {height: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 8},
    keys: {gap: KEY_GAP},
    row: {flexDirection: 'row', gap: KEY_GAP},
    key: {minWidth: TOUCH_TARGET},
    otherKey: {flexGrow: 2, flexBasis: KEY_GAP, minWidth: 2 * TOUCH_TARGET},
    strip: {flexGrow: 0, flexShrink: 0},
    stripContent: {paddingHorizontal: 12, paddingVertical: 2},
});
