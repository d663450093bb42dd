import {ListCard, Row} from 'app/components';
import {useDialog} from 'app/providers';
import {Dialog} from './Dialog';

/** `items` are `{icon, title, subtitle, isDanger, onPress}`; falsy ones are left out. Choosing one closes the menu. `children` go above them. */
export function MenuDialog({items, children, ...props}) {
    const {closeDialog} = useDialog();
    return (
        <Dialog {...props}>
            {children}
            <ListCard>
                {items.filter(Boolean).map(({isDanger, onPress, ...item}) => (
                    <Row
                        key={item.title}
                        {...item}
                        {...(isDanger && {iconColor: 'destroyed', titleColor: 'destroyed'})}
                        onPress={() => {
                            closeDialog();
                            onPress();
                        }}
                    />
                ))}
            </ListCard>
        </Dialog>
    );
}
