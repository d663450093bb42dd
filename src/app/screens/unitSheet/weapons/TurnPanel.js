import dayjs from 'dayjs';
import {memo, useCallback} from 'react';
import {View} from 'react-native';
import {Icon, Options, Text, Touchable} from 'app/components';
import {useCommands, useDialog, useSheetValue, useStore} from 'app/providers';
import {joinDetails} from 'app/text/format';
import {createStyleHook, RADIUS} from 'app/theme';
import {getEffectiveMovement} from 'core/rules/effectiveMovement';
import {describeHeatEffects} from 'core/rules/heatScale';
import {getProjectedHeat, MOVEMENT_MODES} from 'core/rules/turnHeat';
import {endTurn, setMovement} from 'core/sheet';
import {JumpDialog, TurnHeatDialog} from './TurnDialogs';

const DOUBLE_TAP_INTERVAL_MS = 700;

function MovementOptions() {
    const store = useStore();
    const {showDialog} = useDialog();
    const {performAction} = useCommands();
    const {movementMode, jumpDistance, canJump} = useSheetValue((sheet, rules) => ({
        movementMode: sheet.unit.movementMode,
        jumpDistance: sheet.unit.jumpDistance,
        // Jets may be lost after the jump and before the player records it.
        canJump: sheet.unit.jumpBase > 0 || getEffectiveMovement(sheet, rules).jump.value > 0,
    }));

    const selectMode = useCallback(
        (mode) => {
            const isJumpSelected = mode === 'jump' && store.getState().sheet.unit.movementMode === 'jump';
            return isJumpSelected ? showDialog(<JumpDialog />) : performAction(setMovement, {movementMode: mode});
        },
        [store, showDialog, performAction],
    );

    const options = Object.entries(MOVEMENT_MODES).map(([mode, {label}]) => ({
        value: mode,
        testID: `movement-mode-${mode}`,
        title: label,
        isDisabled: mode === 'jump' && !canJump,
        ...(mode === 'jump' && movementMode === 'jump' && {title: `Jump ${jumpDistance}…`, label: `Jumped ${jumpDistance} hexes, change`}),
    }));
    return <Options label="Movement" options={options} value={movementMode} onSelect={selectMode} />;
}

function selectProjection(sheet) {
    const {value, generatedHeat, dissipation, isComplete} = getProjectedHeat(sheet);
    const {heat, turn} = sheet.unit;
    const relation = heat + generatedHeat - dissipation === value ? '=' : 'gives';
    return {
        title: joinDetails(`End turn ${turn}`, `heat ${heat} + ${generatedHeat} − ${dissipation} ${relation} ${value}`),
        effects: joinDetails(!isComplete && 'Heat incomplete', ...describeHeatEffects(value, {isAbbreviated: true})),
    };
}

function isRepeatedTap({sheet, lastAction}) {
    const hasJustEndedTurn = lastAction !== null && lastAction.turn < sheet.unit.turn;
    return hasJustEndedTurn && Math.abs(dayjs().diff(lastAction.createdAt)) < DOUBLE_TAP_INTERVAL_MS;
}

function EndTurnButton() {
    const styles = useStyles();
    const store = useStore();
    const {performAndReport} = useCommands();
    const {title, effects} = useSheetValue(selectProjection);

    function endTurnOnce() {
        if (!isRepeatedTap(store.getState())) {
            performAndReport(endTurn);
        }
    }

    return (
        <Touchable testID="end-turn-button" label={joinDetails(title, effects)} onPress={endTurnOnce} style={styles.endTurn}>
            <Text variant="label" color="onAccent" align="center">
                {title}
            </Text>
            {effects !== '' && (
                <Text variant="tag" color="onAccent" align="center" numberOfLines={3}>
                    {effects}
                </Text>
            )}
        </Touchable>
    );
}

export const TurnPanel = memo(function TurnPanel({style}) {
    const styles = useStyles();
    const {showDialog} = useDialog();
    return (
        <View style={[styles.panel, style]}>
            <MovementOptions />
            <View style={styles.buttons}>
                <EndTurnButton />
                <Touchable
                    testID="turn-heat-button"
                    label="Heat this turn, and other heat"
                    onPress={() => showDialog(<TurnHeatDialog />)}
                    style={styles.heatButton}>
                    <Icon name="plus" size={18} />
                    <Text variant="tag" isCompact>
                        Heat
                    </Text>
                </Touchable>
            </View>
        </View>
    );
});

const useStyles = createStyleHook(({colors}) => ({
    panel: {gap: 6},
    buttons: {flexDirection: 'row', gap: 4},
    endTurn: {
        flex: 1,
        minHeight: 50,
        justifyContent: 'center',
        paddingHorizontal: 8,
        paddingVertical: 4,
        borderRadius: RADIUS.control,
        backgroundColor: colors.accent,
    },
    heatButton: {width: 52, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control, backgroundColor: colors.raised},
}));
