import {Arithmetic, Text} from 'app/components';
import {Dialog} from 'app/dialogs';

/** Explains one number. */
export function ArithmeticDialog({title, totalTitle, calculation, suffix, note}) {
    return (
        <Dialog title={title}>
            <Arithmetic title={totalTitle} calculation={calculation} suffix={suffix} />
            {note && <Text color="secondary">{note}</Text>}
        </Dialog>
    );
}
