/** What the Weapons tab shows of each weapon and bin. */
import {joinDetails} from 'app/text/format';
import {getEquipment} from 'core/equipment';
import {getComponentLocations, getComponentsByKind, isComponentDisabled} from 'core/rules/condition';
import {capitalizeText, formatCount, getLocationName} from 'core/rules/names';
import {getRangeIndex, getToHit, getValueAtRange} from 'core/rules/toHit';
import {getCompatibleBins, getPendingAmmoUses, getWeaponBin, getWeaponProfile} from 'core/rules/weapons';

const NO_FIGURE = '–';

function formatDamage(profile, targetDistance) {
    if (profile.damagePerMissile !== null) {
        return `${profile.damagePerMissile}×${profile.clusterSize}`;
    }
    const rangeIndex = targetDistance === null || profile.ranges === null ? -1 : getRangeIndex(profile, targetDistance);
    return rangeIndex === -1 ? [profile.damage ?? NO_FIGURE].flat().join('/') : String(getValueAtRange(profile.damage, rangeIndex) ?? NO_FIGURE);
}

function getFigures(profile, targetDistance) {
    if (profile === null || profile.heat === null) {
        return null;
    }
    return {heat: String(profile.heat), damage: formatDamage(profile, targetDistance), ranges: profile.ranges?.join('/') ?? NO_FIGURE};
}

export function describeFigures(figures) {
    return figures === null ? 'No statistics' : `Heat ${figures.heat} · damage ${figures.damage} · range ${figures.ranges}`;
}

function describeLocations(sheet, weapon) {
    return getComponentLocations(sheet, weapon)
        .map((code) => getLocationName(code, sheet.unit.configuration))
        .join(' + ');
}

function describeAmmo(sheet, weapon) {
    const bins = getCompatibleBins(sheet, weapon);
    const bin = getWeaponBin(sheet, weapon);
    if (bin === null) {
        return bins.length > 0 && 'no ammo';
    }
    return bins.some(({catalogId}) => catalogId !== bin.catalogId) && bin.name.replace(/ Ammo\b/, '');
}

function getUnavailableReason(sheet, weapon) {
    const {condition} = sheet.weaponStates[weapon.id];
    if (isComponentDisabled(sheet, weapon)) {
        return 'Destroyed';
    }
    return condition === 'ready' ? null : capitalizeText(condition);
}

export function selectWeapon(sheet, weapon, rules) {
    const {targetDistance} = sheet.unit;
    const {declared, isShotPending, isMissed, shotCount} = sheet.weaponStates[weapon.id];
    const profile = getWeaponProfile(sheet, weapon, rules);
    return {
        id: weapon.id,
        name: weapon.name,
        details: joinDetails(
            describeLocations(sheet, weapon),
            weapon.isRearMounted && 'rear',
            profile?.minRange > 0 && `min\u00A0${profile.minRange}`,
            describeAmmo(sheet, weapon),
        ),
        figures: getFigures(profile, targetDistance),
        toHit: targetDistance === null ? null : getToHit(sheet, weapon, rules),
        unavailableReason: getUnavailableReason(sheet, weapon),
        isDeclared: declared,
        isShotPending,
        isMissed,
        isStreak: profile?.role === 'streak',
        shotCount,
        maxShotCount: profile?.maxShotCount ?? 1,
    };
}

/** Forward weapons come first, from the longest range down, so that those which reach a target stand together. */
function compareWeapons(first, second) {
    const getLongRange = (weapon) => getEquipment(weapon.catalogId)?.ranges?.at(-1) ?? 0;
    return first.isRearMounted - second.isRearMounted || getLongRange(second) - getLongRange(first) || first.name.localeCompare(second.name);
}

export function selectWeapons(sheet, rules) {
    return getComponentsByKind(sheet, 'weapon')
        .sort(compareWeapons)
        .map((weapon) => selectWeapon(sheet, weapon, rules));
}

export function selectBin(sheet, bin) {
    const shotsPerBin = getEquipment(bin.catalogId)?.shotsPerBin;
    return {
        ...sheet.ammoStates[bin.id],
        name: bin.name,
        details: joinDetails(getLocationName(bin.locationCode, sheet.unit.configuration), shotsPerBin && `holds ${formatCount(shotsPerBin, 'shot')}`),
        isDestroyed: isComponentDisabled(sheet, bin),
    };
}

export function selectBins(sheet) {
    const pendingUses = getPendingAmmoUses(sheet);
    return getComponentsByKind(sheet, 'ammo').map((bin) => ({...selectBin(sheet, bin), pendingUseCount: pendingUses[bin.id] ?? 0}));
}
