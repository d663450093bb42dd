import {Arithmetic, ListCard, Row, Section, Text} from 'app/components';
import {Dialog} from 'app/dialogs';
import {useSheetValue} from 'app/providers';
import {getEffectiveMovement} from 'core/rules/effectiveMovement';

export function MovementDialog() {
    const {walk, run, jump, boostedRuns, boosterTargets, ruleSetName} = useSheetValue((sheet, rules) => ({
        ...getEffectiveMovement(sheet, rules),
        boosterTargets: rules.boosterTargets,
        ruleSetName: rules.name,
    }));
    return (
        <Dialog title="Movement" subtitle={`${ruleSetName} rules`}>
            <Arithmetic title="Walk now" calculation={walk} />
            <Arithmetic title="Run now" calculation={run} />
            {boostedRuns.length > 0 && (
                <Section title="Boosted run" note={`Roll for each use. Turns in a row: ${boosterTargets.join(', ')}.`}>
                    <ListCard>
                        {boostedRuns.map(({label, value}) => (
                            <Row key={label} title={label} accessible>
                                <Text variant="title">{value}</Text>
                            </Row>
                        ))}
                    </ListCard>
                </Section>
            )}
            {jump.terms[0].value > 0 && <Arithmetic title="Jump now" calculation={jump} />}
        </Dialog>
    );
}
