import {StyleSheet, View} from 'react-native';
import {Card, Icon, ListCard, Logo, Row, Screen, ScrollContent, Section, Text} from 'app/components';
import {NoticeDialog} from 'app/dialogs';
import {useDialog} from 'app/providers';
import {version} from '../../../../package.json';
import licenses from './licenses.json';

export function AboutScreen({onBack}) {
    const {showDialog} = useDialog();
    return (
        <Screen title="About" onBack={onBack}>
            <ScrollContent>
                <View style={styles.identity}>
                    <Logo height={80} />
                    <Text variant="title">Ironsheet</Text>
                    <Text color="secondary">{`Version ${version}`}</Text>
                </View>
                <Card isPadded>
                    <Text>Ironsheet is free, open-source software under the Apache License 2.0. It works offline and collects nothing.</Text>
                    <Text color="secondary">
                        It is an unofficial fan project, not affiliated with or endorsed by the owners of BattleTech. BattleTech, BattleMech and MechWarrior are
                        trademarks of their owners. The app ships no unit designs. Equipment figures and rules follow the MegaMek project.
                    </Text>
                </Card>
                <Section title="Licenses">
                    <ListCard>
                        {licenses.map(({name, license, copyright, text}) => (
                            <Row
                                key={name}
                                title={name}
                                subtitle={license}
                                onPress={() => showDialog(<NoticeDialog title={name} subtitle={copyright} text={text} />)}>
                                <Icon name="forward" color="secondary" size={18} />
                            </Row>
                        ))}
                    </ListCard>
                </Section>
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    identity: {alignItems: 'center', gap: 4, paddingTop: 16},
});
