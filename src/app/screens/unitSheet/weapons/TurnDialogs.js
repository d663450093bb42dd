import {Arithmetic, Card, createNumberOptions, Options, Row, Stepper, Text} from 'app/components';
import {Dialog} from 'app/dialogs';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {getEffectiveMovement} from 'core/rules/effectiveMovement';
import {describeHeatEffects} from 'core/rules/heatScale';
import {formatCount} from 'core/rules/names';
import {getProjectedHeat} from 'core/rules/turnHeat';
import {changeExtraHeat, setMovement} from 'core/sheet';
import {MAX_EXTRA_HEAT} from 'core/sheet/schema';

export function JumpDialog() {
    const {closeDialog} = useDialog();
    const {performAction} = useCommands();
    const {jumpDistance, maxDistance} = useSheetValue((sheet, rules) => ({
        jumpDistance: sheet.unit.jumpDistance,
        maxDistance: Math.max(sheet.unit.jumpDistance, getEffectiveMovement(sheet, rules).jump.value),
    }));

    function selectDistance(distance) {
        closeDialog();
        performAction(setMovement, {movementMode: 'jump', jumpDistance: distance});
    }

    const options = createNumberOptions(maxDistance, (distance) => `Jumped ${formatCount(distance, 'hex', 'hexes')}`);
    return (
        <Dialog title="Hexes jumped">
            <Options
                label="Hexes jumped"
                variant="heading"
                columnCount={Math.min(6, maxDistance)}
                options={options}
                value={jumpDistance}
                onSelect={selectDistance}
            />
        </Dialog>
    );
}

export function TurnHeatDialog() {
    const {performAction} = useCommands();
    const {projectedHeat, extraHeat, standingHeat} = useSheetValue((sheet, rules) => ({
        projectedHeat: getProjectedHeat(sheet),
        extraHeat: sheet.unit.extraHeat,
        standingHeat: rules.standingHeat,
    }));
    const effects = describeHeatEffects(projectedHeat.value);
    const notes = [...effects, !projectedHeat.isComplete && 'Incomplete: a declared weapon has no known heat. Enter it as other heat.'].filter(Boolean);
    // The stepper is last, so that it stays under the finger while the arithmetic above it grows.
    return (
        <Dialog title="Heat this turn">
            <Arithmetic title="Heat after this turn" calculation={projectedHeat} />
            <Text color={notes.length === 0 ? 'intact' : 'damaged'}>{notes.join('\n') || 'No effects'}</Text>
            <Card>
                <Row title="Other heat" subtitle={`Flamers, fire, stealth${standingHeat > 0 ? `, ${standingHeat} for standing up` : ''}`}>
                    <Stepper
                        label="other heat"
                        value={extraHeat}
                        minimum={0}
                        maximum={MAX_EXTRA_HEAT}
                        onStep={(difference) => performAction(changeExtraHeat, {difference})}
                    />
                </Row>
            </Card>
        </Dialog>
    );
}
