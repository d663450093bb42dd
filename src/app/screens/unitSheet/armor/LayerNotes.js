import {ListCard, Row, Text, Touchable} from 'app/components';
import {Dialog} from 'app/dialogs';
import {useDialog, useSheetValue} from 'app/providers';
import {getLayerNotes} from 'core/rules/armorTypes';
import {getLocationPhrase} from 'core/rules/names';

function selectNotes(sheet, rules) {
    return getLayerNotes(sheet, rules).map(({locationCodes, ...note}) => ({
        ...note,
        scope: locationCodes.length === 0 ? '' : ` On: ${locationCodes.map((code) => getLocationPhrase(code, sheet.unit.configuration)).join(', ')}.`,
    }));
}

function LayerNotesDialog({notes}) {
    return (
        <Dialog title="Armor and structure">
            <ListCard>
                {notes.map(({name, effect, detail, scope}) => (
                    <Row key={name} title={name} subtitle={`${effect}. ${detail}${scope}`} accessible />
                ))}
            </ListCard>
        </Dialog>
    );
}

/** Names the unit's special armor or structure with its effect; a tap explains them all. */
export function LayerNotes({isCompact = false, style}) {
    const {showDialog} = useDialog();
    const notes = useSheetValue(selectNotes);
    if (notes.length === 0) {
        return null;
    }
    const [{name, effect}] = notes;
    const title = notes.length > 1 ? `${name} +${notes.length - 1}` : name;
    return (
        <Touchable testID="layer-notes" label={`${title}, ${effect}`} onPress={() => showDialog(<LayerNotesDialog notes={notes} />)} style={style}>
            <Text variant="tag" color="accent" scale={isCompact ? 1 : undefined} numberOfLines={1}>
                {title}
            </Text>
            <Text variant="caption" color="secondary" scale={isCompact ? 0.88 : undefined} numberOfLines={2}>
                {effect}
            </Text>
        </Touchable>
    );
}
