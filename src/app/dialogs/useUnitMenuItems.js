import {useCommands, useDialog, useToast} from 'app/providers';
import {renameUnit} from 'core/sheet';
import {ConfirmDialog} from './ConfirmDialog';
import {NameDialog} from './NameDialog';

/** The menu items that a unit's card and its sheet share. Returns a function of the unit's summary. */
export function useUnitMenuItems() {
    const {showDialog} = useDialog();
    const {showToast} = useToast();
    const {runCommand, performAction} = useCommands();

    function editNickname({id, nickname, designName}) {
        const saveNickname = (name) => performAction(renameUnit, {nickname: name}, id);
        showDialog(<NameDialog title="Nickname" subtitle={designName} placeholder="Add a nickname" initialName={nickname} onSave={saveNickname} />);
    }

    function confirmReset({id, name}) {
        const resetUnit = () => runCommand((store) => store.resetUnits([id])) && showToast('Ready for a new game');
        const text = 'This clears its damage, heat, ammunition counts, pilot hits and history. Names and skills stay.';
        showDialog(<ConfirmDialog title={`Reset ${name}?`} text={text} confirmTitle="Reset" onConfirm={resetUnit} />);
    }

    return (summary) => ({
        nicknameItem: {icon: 'edit', title: 'Nickname', onPress: () => editNickname(summary)},
        resetItem: {icon: 'reset', title: 'Reset damage', onPress: () => confirmReset(summary)},
    });
}
