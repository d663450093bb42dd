import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, ListCard, Option, Row, ScrollContent, Section, Stepper, Text} from 'app/components';
import {NameDialog} from 'app/dialogs';
import {useCommands, useDialog, useSheetValue} from 'app/providers';
import {formatSigned} from 'app/text/format';
import {capitalizeText} from 'core/rules/names';
import {getFallDamage, getPhysicalAttacks} from 'core/rules/physicalAttacks';
import {getPilotingTarget} from 'core/rules/piloting';
import {changeSkill, renamePilot, toggleMarker} from 'core/sheet';
import {MAX_SKILL} from 'core/sheet/schema';
import {ArithmeticDialog} from '../ArithmeticDialog';
import {PilotHits} from './PilotHits';

const SKILLS = ['gunnery', 'piloting'];
const MARKER_TITLES = {isProne: 'Prone', isShutDown: 'Shut down', isUnconscious: 'Unconscious'};

function PilotCard() {
    const {showDialog} = useDialog();
    const {performAction} = useCommands();
    const pilot = useSheetValue(({pilot: {name, gunnery, piloting}}) => ({name, gunnery, piloting}));
    const editName = () =>
        showDialog(<NameDialog title="Pilot name" placeholder="Add a name" initialName={pilot.name} onSave={(name) => performAction(renamePilot, {name})} />);
    return (
        <ListCard>
            <Row
                testID="pilot-name"
                title={pilot.name || 'Add a name'}
                titleColor={pilot.name ? 'text' : 'secondary'}
                label={`Pilot name, ${pilot.name || 'none'}`}
                onPress={editName}>
                <Icon name="edit" color="secondary" size={20} />
            </Row>
            {SKILLS.map((skill) => (
                <Row key={skill} title={capitalizeText(skill)} style={styles.skill}>
                    <Stepper
                        testID={`pilot-${skill}`}
                        label={skill}
                        value={pilot[skill]}
                        minimum={0}
                        maximum={MAX_SKILL}
                        onStep={(difference) => performAction(changeSkill, {skill, difference})}
                    />
                </Row>
            ))}
        </ListCard>
    );
}

function Markers() {
    const {performAction} = useCommands();
    const markers = useSheetValue(({unit: {isProne, isShutDown}, pilot: {isUnconscious}}) => ({isProne, isShutDown, isUnconscious}));
    return (
        <View style={styles.markers}>
            {Object.entries(MARKER_TITLES).map(([marker, title]) => (
                <Option
                    key={marker}
                    role="checkbox"
                    title={title}
                    isSelected={markers[marker]}
                    onSelect={() => performAction(toggleMarker, {marker})}
                    style={styles.marker}
                />
            ))}
        </View>
    );
}

/** A number whose arithmetic is a tap away. `calculation` is null for an attack that is impossible. */
function NumberRow({title, subtitle, totalTitle, calculation, suffix = '', note}) {
    const {showDialog} = useDialog();
    if (calculation === null) {
        return <Row title={title} titleColor="secondary" subtitle="Not possible" accessible />;
    }
    const valueText = `${calculation.value}${suffix}`;
    const showArithmetic = () => showDialog(<ArithmeticDialog title={title} totalTitle={totalTitle} calculation={calculation} suffix={suffix} note={note} />);
    return (
        <Row title={title} subtitle={subtitle} label={`${title}, ${valueText}`} onPress={showArithmetic}>
            <Text variant="heading">{valueText}</Text>
        </Row>
    );
}

function PilotingRolls() {
    const {target, standingModifier} = useSheetValue((sheet, rules) => ({target: getPilotingTarget(sheet, rules), standingModifier: rules.standingModifier}));
    const [skillTerm, ...modifiers] = target.terms;
    const subtitle = [`Piloting ${skillTerm.value}`, ...modifiers.map(({label, value}) => `${label.toLowerCase()} ${formatSigned(value)}`)].join(', ');
    const note = `Add the event: kicked or pushed +0, charge or death from above +2, standing up ${formatSigned(standingModifier)}.`;
    return (
        <ListCard>
            <NumberRow title="Piloting roll" subtitle={subtitle} totalTitle="Roll 2D6" calculation={target} suffix="+" note={note} />
        </ListCard>
    );
}

function PhysicalDamage() {
    const {attacks, fallDamage} = useSheetValue((sheet, rules) => ({attacks: getPhysicalAttacks(sheet, rules), fallDamage: getFallDamage(sheet.unit)}));
    return (
        <ListCard>
            {attacks.map(({name, damage}) => (
                <NumberRow key={name} title={name} totalTitle="Damage" calculation={damage} />
            ))}
            <NumberRow
                title="Fall"
                subtitle="And as much again for each level fallen"
                totalTitle="Damage"
                calculation={fallDamage}
                note="Apply it in groups of 5."
            />
        </ListCard>
    );
}

export const PilotTab = memo(function PilotTab() {
    return (
        <ScrollContent>
            <Section title="Pilot">
                <PilotCard />
            </Section>
            <PilotHits />
            <Section title="Markers">
                <Markers />
            </Section>
            <Section title="Piloting">
                <PilotingRolls />
            </Section>
            <Section title="Physical damage">
                <PhysicalDamage />
            </Section>
        </ScrollContent>
    );
});

const styles = StyleSheet.create({
    skill: {paddingVertical: 5},
    markers: {flexDirection: 'row', flexWrap: 'wrap', gap: 4},
    marker: {flexBasis: 'auto', paddingHorizontal: 12},
});
