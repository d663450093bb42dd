import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Card, IconButton, ListCard, Row, ScrollContent, Section, Text} from 'app/components';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {formatSigned, joinDetails} from 'app/text/format';
import {useLayout, useTheme} from 'app/theme';
import {formatCount} from 'core/rules/names';
import {getWeaponHeat} from 'core/rules/turnHeat';
import {getDeclaredShots} from 'core/rules/weapons';
import {clearDeclarations, getRepeatableWeapons, repeatLastFire, withdrawShot} from 'core/sheet';
import {AmmoRow} from './AmmoRow';
import {selectBins, selectWeapons} from './selectWeapons';
import {selectTarget, TargetDialog} from './TargetDialog';
import {TurnPanel} from './TurnPanel';
import {WeaponColumnTitles, WeaponRow} from './WeaponRow';

function describeTarget({targetDistance, movementBand, isTargetJumping, targetModifier}) {
    return joinDetails(
        formatCount(targetDistance, 'hex', 'hexes'),
        movementBand.minimum > 0 && movementBand.label,
        isTargetJumping && 'jump',
        targetModifier !== 0 && formatSigned(targetModifier),
    );
}

function FireShortcuts() {
    const {showDialog} = useDialog();
    const {performAction} = useCommands();
    const target = useSheetValue(selectTarget);
    const canRepeat = useSheetValue((sheet) => getRepeatableWeapons(sheet).length > 0);
    const targetTitle = target.targetDistance === null ? 'Set target' : describeTarget(target);
    return (
        <View style={styles.wrappingRow}>
            <Button testID="target-button" icon="target" title={targetTitle} onPress={() => showDialog(<TargetDialog />)} style={styles.shortcut} />
            <Button
                testID="repeat-fire-button"
                icon="repeat"
                title="Repeat last fire"
                isDisabled={!canRepeat}
                onPress={() => performAction(repeatLastFire)}
                style={styles.shortcut}
            />
        </View>
    );
}

function DeclarationTotal() {
    const {performAction} = useCommands();
    const {shotCount, heat} = useSheetValue((sheet) => ({shotCount: getDeclaredShots(sheet).length, heat: getWeaponHeat(sheet)}));
    return (
        <View style={styles.wrappingRow}>
            <Text variant="label" style={styles.total}>
                {`${shotCount} declared`}
                <Text color="secondary">{` · ${heat.value} heat${heat.isComplete ? '' : ', incomplete'}`}</Text>
            </Text>
            <Button title="Clear declarations" isDisabled={shotCount === 0} onPress={() => performAction(clearDeclarations)} />
        </View>
    );
}

function PendingShots({weapons}) {
    const {performAction} = useCommands();
    return (
        <ListCard>
            {weapons.map(({id, name}) => (
                <Row
                    key={id}
                    testID="pending-shot"
                    title={`${name} still fires`}
                    subtitle="It was declared first, so End turn counts it."
                    style={styles.pendingShot}>
                    <IconButton
                        icon="close"
                        color="secondary"
                        label={`Remove the shot of ${name}`}
                        onPress={() => performAction(withdrawShot, {weaponId: id})}
                    />
                </Row>
            ))}
        </ListCard>
    );
}

function Weapons() {
    const weapons = useSheetValue(selectWeapons);
    if (weapons.length === 0) {
        return (
            <Card>
                <Row icon="info" title="No weapons" subtitle="Punch and kick damage is on the Pilot tab." accessible />
            </Card>
        );
    }
    const pendingWeapons = weapons.filter((weapon) => weapon.isShotPending);
    return (
        <View style={styles.weapons}>
            <FireShortcuts />
            <WeaponColumnTitles hasTarget={weapons[0].toHit !== null} />
            <ListCard>
                {weapons.map((weapon) => (
                    <WeaponRow key={weapon.id} weapon={weapon} />
                ))}
            </ListCard>
            {pendingWeapons.length > 0 && <PendingShots weapons={pendingWeapons} />}
            <DeclarationTotal />
        </View>
    );
}

function Ammunition() {
    const bins = useSheetValue(selectBins);
    return (
        bins.length > 0 && (
            <Section title="Ammunition">
                <ListCard>
                    {bins.map((bin) => (
                        <AmmoRow key={bin.id} bin={bin} />
                    ))}
                </ListCard>
            </Section>
        )
    );
}

export const WeaponsTab = memo(function WeaponsTab() {
    const {isShort} = useLayout();
    const {isLargeText} = useTheme();
    // With little room, a fixed panel would leave none for the list.
    const isPanelFixed = !isShort && !isLargeText;
    return (
        <>
            <ScrollContent contentContainerStyle={styles.content}>
                <Weapons />
                <Ammunition />
                {!isPanelFixed && <TurnPanel />}
            </ScrollContent>
            {isPanelFixed && <TurnPanel style={styles.fixedPanel} />}
        </>
    );
});

const styles = StyleSheet.create({
    content: {paddingTop: 8, gap: 12},
    weapons: {gap: 8},
    wrappingRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
    shortcut: {flexGrow: 1, flexShrink: 1},
    total: {flexGrow: 1},
    pendingShot: {paddingRight: 0, gap: 0},
    fixedPanel: {paddingHorizontal: 12, paddingVertical: 8},
});
