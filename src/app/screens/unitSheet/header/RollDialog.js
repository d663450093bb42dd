import {Arithmetic, Button, Text} from 'app/components';
import {Dialog, FOOTER_BUTTON_STYLE} from 'app/dialogs';
import {useCommands, useDialog} from 'app/providers';
import {acceptPilotHits, dismissRolls, toggleMarker} from 'core/sheet';

const FALL_OUTCOME = {text: 'On a failure the unit falls.', buttonTitle: 'Mark prone', marker: 'isProne'};

/** For each kind of roll, what it decides, and the button that records it. */
const OUTCOMES = {
    piloting: FALL_OUTCOME,
    damagePiloting: FALL_OUTCOME,
    shutdownPiloting: FALL_OUTCOME,
    fall: {...FALL_OUTCOME, text: 'The unit falls without a roll. The fall table is under Tables.'},
    pilotHits: {text: 'The pilot takes this without a roll.', buttonTitle: 'Mark on pilot'},
    consciousness: {text: 'On a failure the pilot is unconscious.', buttonTitle: 'Mark unconscious', marker: 'isUnconscious'},
    recovery: {text: 'From the turn after passing out, a success wakes the pilot.', buttonTitle: 'Mark awake', marker: 'isUnconscious'},
    shutdown: {text: 'Unless it is avoided, the unit shuts down.', buttonTitle: 'Mark shut down', marker: 'isShutDown'},
    restart: {text: 'The unit restarts on a success, or by itself below 14 heat.', buttonTitle: 'Mark restarted', marker: 'isShutDown'},
    ammoExplosion: {text: 'On a failure the most destructive bin explodes. Mark it on the Criticals tab.'},
};

export function formatRollTitle({title, target}) {
    return target === null ? title : `${title} ${target.value}+`;
}

export function RollDialog({roll}) {
    const {closeDialog} = useDialog();
    const {performAction, performAndReport} = useCommands();
    const {text, buttonTitle, marker} = OUTCOMES[roll.kind];

    function recordOutcome() {
        closeDialog();
        performAndReport(marker ? toggleMarker : acceptPilotHits, {marker, rollId: roll.id});
    }

    function dismissRoll() {
        closeDialog();
        performAction(dismissRolls, {rollIds: [roll.id]});
    }

    const footer = (
        <>
            <Button title="Dismiss" onPress={dismissRoll} style={FOOTER_BUTTON_STYLE} />
            {buttonTitle && <Button title={buttonTitle} variant="primary" onPress={recordOutcome} style={FOOTER_BUTTON_STYLE} />}
        </>
    );
    return (
        <Dialog title={formatRollTitle(roll)} subtitle={roll.reason} footer={footer}>
            {roll.target && <Arithmetic title="Roll 2D6" calculation={roll.target} suffix="+" />}
            <Text color="secondary">{text}</Text>
        </Dialog>
    );
}
