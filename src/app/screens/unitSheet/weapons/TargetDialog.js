import {Button, CheckboxRow, createNumberOptions, ListCard, Options, Row, Section, Stepper} from 'app/components';
import {Dialog, FOOTER_BUTTON_STYLE} from 'app/dialogs';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {formatSigned} from 'app/text/format';
import {getComponentsByKind} from 'core/rules/condition';
import {formatCount} from 'core/rules/names';
import {getTargetMovementModifier, TARGET_MOVEMENT_BANDS} from 'core/rules/toHit';
import {getWeaponProfile} from 'core/rules/weapons';
import {clearTarget, updateTarget} from 'core/sheet';
import {MAX_TARGET_MODIFIER} from 'core/sheet/schema';

const COLUMN_COUNT = 7;
const MOVEMENT_OPTIONS = TARGET_MOVEMENT_BANDS.map(({minimum, label}) => ({value: minimum, title: label, label: `Moved ${label} hexes`}));

export function selectTarget({unit: {targetDistance, targetHexesMoved, isTargetJumping, targetModifier}}) {
    return {targetDistance, isTargetJumping, targetModifier, movementBand: TARGET_MOVEMENT_BANDS[getTargetMovementModifier(targetHexesMoved)]};
}

/** Distances are offered in whole rows, as far as the unit's weapons reach. */
function selectDistanceCount(sheet, rules) {
    const longRanges = getComponentsByKind(sheet, 'weapon').map((weapon) => getWeaponProfile(sheet, weapon, rules)?.ranges?.at(-1) ?? 0);
    return Math.ceil(Math.max(1, ...longRanges) / COLUMN_COUNT) * COLUMN_COUNT;
}

export function TargetDialog() {
    const {closeDialog} = useDialog();
    const {performAction} = useCommands();
    const {targetDistance, movementBand, isTargetJumping, targetModifier} = useSheetValue(selectTarget);
    const distanceCount = useSheetValue(selectDistanceCount);
    const changeTarget = (values) => performAction(updateTarget, values);

    function removeTarget() {
        closeDialog();
        performAction(clearTarget);
    }

    const footer = (
        <>
            <Button title="No target" onPress={removeTarget} style={FOOTER_BUTTON_STYLE} />
            <Button title="Done" variant="primary" onPress={closeDialog} style={FOOTER_BUTTON_STYLE} />
        </>
    );
    return (
        <Dialog title="Target" subtitle="Pick a distance to see each weapon’s to-hit number." footer={footer}>
            <Section title="Distance in hexes">
                <Options
                    label="Distance"
                    variant="number"
                    columnCount={COLUMN_COUNT}
                    options={createNumberOptions(distanceCount, (distance) => `Distance ${formatCount(distance, 'hex', 'hexes')}`)}
                    value={targetDistance}
                    onSelect={(distance) => changeTarget({targetDistance: distance})}
                />
            </Section>
            <Section title="Hexes it moved">
                <Options
                    label="Hexes moved"
                    variant="tag"
                    options={MOVEMENT_OPTIONS}
                    value={movementBand.minimum}
                    onSelect={(hexes) => changeTarget({targetHexesMoved: hexes})}
                />
            </Section>
            <ListCard>
                <CheckboxRow title="It jumped" isChecked={isTargetJumping} onPress={() => changeTarget({isTargetJumping: !isTargetJumping})} />
                <Row title="Other modifier" subtitle="Woods, cover, immobile −4">
                    <Stepper
                        label="other modifier"
                        value={targetModifier}
                        text={formatSigned(targetModifier)}
                        minimum={-MAX_TARGET_MODIFIER}
                        maximum={MAX_TARGET_MODIFIER}
                        onStep={(difference) => changeTarget({targetModifier: targetModifier + difference})}
                    />
                </Row>
            </ListCard>
        </Dialog>
    );
}
