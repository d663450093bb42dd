import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADIUS} from 'app/theme';

export function Card({isPadded = false, style, ...props}) {
    const styles = useStyles();
    return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

export function Divider() {
    return <View style={useStyles().divider} />;
}

/** A card with a line between its children. */
export function ListCard({children, ...props}) {
    return (
        <Card {...props}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}

const useStyles = createStyleHook(({colors}) => ({
    card: {backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden'},
    padded: {padding: 12, gap: 12},
    divider: {height: 1, backgroundColor: colors.border},
}));
