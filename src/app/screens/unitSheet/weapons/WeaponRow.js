import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge, CheckMark, Icon, SectionLabel, Text, Touchable} from 'app/components';
import {useCommands, useDialog} from 'app/providers';
import {createStyleHook, RADIUS, TOUCH_TARGET, useTheme} from 'app/theme';
import {formatCount} from 'core/rules/names';
import {setShotCount, toggleDeclaration, toggleMissedLock} from 'core/sheet';
import {describeFigures} from './selectWeapons';
import {WeaponDialog} from './WeaponDialog';

const MAX_ROLL = 12;

function Figures({figures, hasRanges}) {
    if (figures === null) {
        return (
            <Text variant="caption" color="secondary">
                No statistics
            </Text>
        );
    }
    return (
        <>
            <Text variant="number" align="center" scale={1} style={columnStyles.heat}>
                {figures.heat}
            </Text>
            <Text variant="number" align="center" scale={figures.damage.length > 5 ? 0.76 : 1} style={columnStyles.damage}>
                {figures.damage}
            </Text>
            {hasRanges && (
                <Text variant="caption" color="secondary" align="center" scale={1} style={columnStyles.ranges}>
                    {figures.ranges}
                </Text>
            )}
        </>
    );
}

/** Once a rapid-fire weapon or a Streak is declared, this takes the place of its ranges, so that the row keeps its height. */
function ShotControl({weapon: {id: weaponId, name, isStreak, isMissed, shotCount, maxShotCount}}) {
    const styles = useStyles();
    const {performAction} = useCommands();
    const props = isStreak
        ? {role: 'checkbox', isChecked: isMissed, label: `${name} missed`, onPress: () => performAction(toggleMissedLock, {weaponId})}
        : {
              label: `${name}, ${formatCount(shotCount, 'shot')}, change`,
              onPress: () => performAction(setShotCount, {weaponId, shotCount: (shotCount % maxShotCount) + 1}),
          };
    const isActive = isStreak ? isMissed : shotCount > 1;
    const streakTitle = isMissed ? 'Missed' : 'Miss?';
    return (
        <Touchable testID="shot-control" {...props} style={[columnStyles.ranges, styles.control]}>
            <View style={[styles.pill, isActive && styles.activePill]}>
                <Text variant="tag" color={isActive ? 'onAccent' : 'accent'} scale={1}>
                    {isStreak ? streakTitle : formatCount(shotCount, 'shot')}
                </Text>
            </View>
        </Touchable>
    );
}

function DetailsButton({weapon: {id, name, toHit, unavailableReason}}) {
    const styles = useStyles();
    const {showDialog} = useDialog();
    const hasToHit = toHit !== null && unavailableReason === null;
    const isRollable = hasToHit && !toHit.unavailableReason && toHit.value <= MAX_ROLL;
    const label = hasToHit ? `${name}, ${toHit.unavailableReason ?? `hits on ${toHit.value}`}, details` : `${name}, details`;
    return (
        <Touchable
            testID="weapon-details"
            label={label}
            onPress={() => showDialog(<WeaponDialog weaponId={id} />)}
            style={[columnStyles.details, styles.control]}>
            {hasToHit ? (
                <Text variant="heading" color={isRollable ? 'accent' : 'secondary'} scale={1}>
                    {toHit.unavailableReason ? '–' : `${toHit.value}+`}
                </Text>
            ) : (
                <Icon name="more" color="secondary" size={20} />
            )}
        </Touchable>
    );
}

export const WeaponRow = memo(function WeaponRow({weapon}) {
    const styles = useStyles();
    const {isLargeText} = useTheme();
    const {performAction} = useCommands();
    const {id, name, details, figures, unavailableReason, isDeclared} = weapon;
    const isUnavailable = unavailableReason !== null;
    const hasShotControl = isDeclared && (weapon.isStreak || weapon.maxShotCount > 1);
    const badge = isUnavailable && <Badge state={unavailableReason === 'Destroyed' ? 'destroyed' : 'damaged'}>{unavailableReason}</Badge>;
    return (
        <View style={styles.row}>
            <Touchable
                testID="weapon-checkbox"
                role="checkbox"
                label={[name, details, unavailableReason ?? describeFigures(figures)].join(', ')}
                isChecked={isDeclared}
                isDisabled={isUnavailable}
                onPress={() => performAction(toggleDeclaration, {weaponId: id})}
                style={styles.checkbox}>
                <CheckMark isChecked={isDeclared} isDisabled={isUnavailable} />
                <View style={styles.names}>
                    <Text variant="label" color={isUnavailable ? 'secondary' : 'text'} isStruck={unavailableReason === 'Destroyed'} numberOfLines={3}>
                        {name}
                    </Text>
                    <Text variant="caption" color="secondary">
                        {details}
                    </Text>
                    {isLargeText && (badge || <Text variant="caption">{describeFigures(figures)}</Text>)}
                </View>
                {!isLargeText && (badge || <Figures figures={figures} hasRanges={!hasShotControl} />)}
            </Touchable>
            {hasShotControl && <ShotControl weapon={weapon} />}
            <DetailsButton weapon={weapon} />
        </View>
    );
}, isEqual);

export function WeaponColumnTitles({hasTarget}) {
    const styles = useStyles();
    const {isLargeText} = useTheme();
    const columns = {heat: 'Heat', damage: 'Dmg', ranges: 'Range', details: hasTarget ? 'Hit' : ''};
    return (
        <View style={styles.titles}>
            <SectionLabel style={styles.firstTitle}>Weapons</SectionLabel>
            {!isLargeText &&
                Object.entries(columns).map(([column, title]) => (
                    <SectionLabel key={column} aria-hidden align="center" scale={0.92} style={columnStyles[column]}>
                        {title}
                    </SectionLabel>
                ))}
        </View>
    );
}

const columnStyles = StyleSheet.create({
    heat: {width: 34},
    damage: {width: 48},
    ranges: {width: 58},
    details: {width: TOUCH_TARGET},
});

const useStyles = createStyleHook(({colors}) => ({
    row: {flexDirection: 'row'},
    checkbox: {flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingVertical: 6},
    names: {flex: 1, alignItems: 'flex-start', marginLeft: 10},
    control: {alignItems: 'center', justifyContent: 'center'},
    pill: {width: 54, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill, borderWidth: 1, borderColor: colors.accent},
    activePill: {backgroundColor: colors.accent},
    titles: {flexDirection: 'row', alignItems: 'center', paddingRight: 1},
    firstTitle: {flex: 1},
}));
