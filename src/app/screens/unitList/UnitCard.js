import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, IconButton, Silhouette, Text, Touchable} from 'app/components';
import {joinDetails} from 'app/text/format';
import {describeDamage} from 'app/text/summaries';
import {useTheme} from 'app/theme';
import {SwipeToDelete} from './SwipeToDelete';

export const UnitCard = memo(function UnitCard({summary, onOpen, onShowMenu, onDelete}) {
    const {name, nickname, designName, pilotName, tons, movement, heat, status} = summary;
    const {isLargeText} = useTheme();
    const statusText = status.isDestroyed ? 'Destroyed' : 'Operational';
    const details = joinDetails(`${tons} tons`, ...(status.isDestroyed ? [status.cause] : [movement, heat > 0 && `heat ${heat}`]));
    return (
        <View style={styles.item}>
            <SwipeToDelete testID={`swipe-${name}`} onDelete={() => onDelete(summary)}>
                <Card style={styles.card}>
                    <Touchable
                        testID="unit-card"
                        label={[name, details, statusText, describeDamage(summary)].join(', ')}
                        extraActions={[{name: 'delete', label: 'Delete', onPerform: () => onDelete(summary)}]}
                        onPress={() => onOpen(summary)}
                        style={styles.body}>
                        <Silhouette configuration={summary.configuration} locationStates={summary.locationStates} height={60} />
                        <View style={styles.text}>
                            <Text variant="heading" numberOfLines={isLargeText ? 4 : 2}>
                                {name}
                            </Text>
                            {nickname !== '' && (
                                <Text variant="caption" color="secondary" numberOfLines={2}>
                                    {designName}
                                </Text>
                            )}
                            <Text variant="caption" color="secondary">
                                {details}
                            </Text>
                            <View style={styles.statusRow}>
                                <Badge state={status.isDestroyed ? 'destroyed' : 'intact'}>{statusText}</Badge>
                                <Text variant="caption" color="secondary" numberOfLines={1} style={styles.text}>
                                    {pilotName}
                                </Text>
                            </View>
                        </View>
                    </Touchable>
                    <IconButton
                        testID="unit-menu-button"
                        icon="more"
                        color="secondary"
                        label={`Menu for ${name}`}
                        onPress={() => onShowMenu(summary)}
                        style={styles.menu}
                    />
                </Card>
            </SwipeToDelete>
        </View>
    );
});

const styles = StyleSheet.create({
    item: {paddingHorizontal: 12, paddingBottom: 10},
    card: {flexDirection: 'row'},
    body: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, paddingLeft: 14, paddingVertical: 12},
    text: {flex: 1},
    statusRow: {flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 6},
    menu: {height: 'auto', width: 48},
});
