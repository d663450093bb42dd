import {Arithmetic, createNumberOptions, ListCard, Options, RadioRow, Section, Text} from 'app/components';
import {Dialog} from 'app/dialogs';
import {useCommands, useSheetValue} from 'app/providers';
import {joinDetails} from 'app/text/format';
import {formatCount} from 'core/rules/names';
import {getCompatibleBins, getWeaponBin, getWeaponProfile} from 'core/rules/weapons';
import {selectAmmoBin, setShotCount, setWeaponCondition} from 'core/sheet';
import {describeFigures, selectBin, selectWeapon} from './selectWeapons';

const CONDITION_OPTIONS = [
    {value: 'ready', title: 'Ready'},
    {value: 'jammed', title: 'Jammed'},
    {value: 'spent', title: 'Spent'},
];

function selectDetails(sheet, weaponId, rules) {
    const component = sheet.components[weaponId];
    return {
        ...selectWeapon(sheet, component, rules),
        note: getWeaponProfile(sheet, component, rules)?.note,
        condition: sheet.weaponStates[weaponId].condition,
        bins: getCompatibleBins(sheet, component).map((bin) => selectBin(sheet, bin)),
        selectedBinId: getWeaponBin(sheet, component)?.id,
    };
}

export function WeaponDialog({weaponId}) {
    const {performAction} = useCommands();
    const {name, details, figures, note, toHit, condition, shotCount, maxShotCount, bins, selectedBinId} = useSheetValue((sheet, rules) =>
        selectDetails(sheet, weaponId, rules),
    );
    return (
        <Dialog title={name} subtitle={details}>
            <Text>{[describeFigures(figures), note, toHit?.unavailableReason].filter(Boolean).join('\n')}</Text>
            {toHit?.terms && <Arithmetic title="To hit" calculation={toHit} suffix="+" />}
            {maxShotCount > 1 && (
                <Section title="Shots">
                    <Options
                        label="Shots"
                        options={createNumberOptions(maxShotCount, (count) => formatCount(count, 'shot'))}
                        value={shotCount}
                        onSelect={(count) => performAction(setShotCount, {weaponId, shotCount: count})}
                    />
                </Section>
            )}
            {bins.length > 1 && (
                <Section title="Ammunition">
                    <ListCard role="radiogroup" aria-label="Ammunition">
                        {bins.map((bin) => (
                            <RadioRow
                                key={bin.id}
                                title={bin.name}
                                titleColor={bin.isDestroyed || bin.isEmpty ? 'secondary' : 'text'}
                                subtitle={joinDetails(bin.details, `used ×${bin.timesUsed}`, bin.isDestroyed && 'destroyed', bin.isEmpty && 'empty')}
                                isChecked={bin.id === selectedBinId}
                                isDisabled={bin.isDestroyed || bin.isEmpty}
                                onPress={() => performAction(selectAmmoBin, {weaponId, binId: bin.id})}
                            />
                        ))}
                    </ListCard>
                </Section>
            )}
            <Section title="Condition">
                <Options
                    label="Condition"
                    options={CONDITION_OPTIONS}
                    value={condition}
                    onSelect={(value) => performAction(setWeaponCondition, {weaponId, condition: value})}
                />
            </Section>
        </Dialog>
    );
}
