import {Fragment} from 'react';
import {Card, CheckboxRow, Icon, ListCard, Options, RadioRow, Row, Screen, ScrollContent, Section, Text} from 'app/components';
import {useCommands, useStoreValue} from 'app/providers';
import {RULE_SETS} from 'core/rules/ruleSets';
import {BackupSection} from './BackupSection';

const APPEARANCE_SETTINGS = [
    {
        key: 'theme',
        title: 'Theme',
        options: [
            {value: 'system', title: 'System'},
            {value: 'light', title: 'Light'},
            {value: 'dark', title: 'Dark'},
        ],
    },
    {
        key: 'palette',
        title: 'Palette',
        options: [
            {value: 'standard', title: 'Standard'},
            {value: 'highContrast', title: 'High contrast'},
        ],
    },
    {key: 'textScale', title: 'Text size', options: [1, 1.15, 1.3, 1.6, 2].map((scale) => ({value: String(scale), title: `${Math.round(scale * 100)}%`}))},
];

const RULE_SET_NOTES = {
    standard: 'Simple leg damage: actuators first, then each hip halves, rounding down. Total Warfare for the rest.',
    totalWarfare: 'Total Warfare throughout, including its leg damage.',
    core2026: 'The 2026 core rulebook: milder leg and gyro damage, and capped explosions.',
};

export function SettingsScreen({onBack, onShowAbout}) {
    const settings = useStoreValue((state) => state.settings);
    const {runCommand} = useCommands();
    const saveSetting = (key, value) => runCommand((store) => store.updateSettings({[key]: value}));
    const isKeptAwake = settings.keepAwake === 'on';

    return (
        <Screen title="Settings" onBack={onBack}>
            <ScrollContent>
                <Section title="Appearance">
                    <Card isPadded>
                        {APPEARANCE_SETTINGS.map(({key, title, options}) => (
                            <Fragment key={key}>
                                <Text variant="label">{title}</Text>
                                <Options label={title} options={options} value={settings[key]} onSelect={(value) => saveSetting(key, value)} />
                            </Fragment>
                        ))}
                    </Card>
                    <Card>
                        <CheckboxRow
                            title="Keep the screen on"
                            subtitle="While a record sheet is open."
                            isChecked={isKeptAwake}
                            onPress={() => saveSetting('keepAwake', isKeptAwake ? 'off' : 'on')}
                        />
                    </Card>
                </Section>
                <Section title="Rule set">
                    <ListCard role="radiogroup" aria-label="Rule set">
                        {Object.values(RULE_SETS).map(({id, name}) => (
                            <RadioRow
                                key={id}
                                title={name}
                                subtitle={RULE_SET_NOTES[id]}
                                isChecked={settings.ruleSet === id}
                                onPress={() => saveSetting('ruleSet', id)}
                            />
                        ))}
                    </ListCard>
                </Section>
                <BackupSection />
                <Card>
                    <Row icon="info" title="About Ironsheet" onPress={onShowAbout}>
                        <Icon name="forward" color="secondary" size={18} />
                    </Row>
                </Card>
            </ScrollContent>
        </Screen>
    );
}
