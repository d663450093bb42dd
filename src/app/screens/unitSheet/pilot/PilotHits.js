import {StyleSheet, View} from 'react-native';
import {Badge, Card, Section, Text, Touchable} from 'app/components';
import {useCommands, useSheetValue} from 'app/providers';
import {RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {CONSCIOUSNESS_TARGETS} from 'core/rules/piloting';
import {getPilotState, MAX_PILOT_HITS} from 'core/rules/status';
import {clearPilotHits, setPilotHits} from 'core/sheet';

const BOX_NUMBERS = Array.from({length: MAX_PILOT_HITS}, (_, index) => index + 1);
const STATE_WORDS = {intact: 'Unhurt', damaged: 'Wounded', destroyed: 'Dead'};

function describeHits(hits) {
    if (hits === 0) {
        return 'Tap a box to mark hits. Hold it to clear.';
    }
    return hits === MAX_PILOT_HITS ? 'The pilot is dead.' : `Roll ${CONSCIOUSNESS_TARGETS[hits - 1]}+ to stay conscious.`;
}

export function PilotHits() {
    const {fills, colors} = useTheme();
    const {performAction} = useCommands();
    const hits = useSheetValue(({pilot}) => pilot.hits);
    const state = getPilotState({hits});
    const markedStyle = {backgroundColor: fills[state].fill, borderColor: fills[state].fill};

    return (
        <Section title="Hits taken">
            <Card isPadded testID={`pilot-hits-${state}`}>
                <View style={styles.titleRow}>
                    <Text variant="heading">{`${hits} of ${MAX_PILOT_HITS}`}</Text>
                    <Badge state={state}>{STATE_WORDS[state]}</Badge>
                </View>
                <View style={styles.boxes}>
                    {BOX_NUMBERS.map((boxNumber) => (
                        <Touchable
                            key={boxNumber}
                            testID={`pilot-hit-${boxNumber}`}
                            role="checkbox"
                            label={`Pilot hit ${boxNumber}`}
                            isChecked={boxNumber <= hits}
                            onPress={() => performAction(setPilotHits, {hits: boxNumber})}
                            onLongPress={() => performAction(clearPilotHits, {boxNumber})}
                            longPressLabel="Clear this hit"
                            style={styles.target}>
                            <View style={[styles.box, boxNumber <= hits ? markedStyle : {borderColor: colors[state]}]}>
                                <Text variant="heading" color={boxNumber <= hits ? fills[state].text : 'text'} isCompact>
                                    {boxNumber}
                                </Text>
                            </View>
                            <Text variant="caption" color="secondary" align="center" isCompact>
                                {boxNumber === MAX_PILOT_HITS ? 'Dead' : `${CONSCIOUSNESS_TARGETS[boxNumber - 1]}+`}
                            </Text>
                        </Touchable>
                    ))}
                </View>
                <Text color="secondary">{describeHits(hits)}</Text>
            </Card>
        </Section>
    );
}

const styles = StyleSheet.create({
    titleRow: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
    boxes: {flexDirection: 'row', gap: 5},
    target: {flex: 1, gap: 2},
    box: {height: TOUCH_TARGET + 6, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control, borderWidth: 2},
});
