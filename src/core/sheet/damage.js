/** Transitions for hits on the armor diagram. */
import {isLocationLost} from 'core/rules/condition';
import {getInwardCode, getRearCode, getStructureCode, isRear, isTorso} from 'core/rules/locations';
import {capitalizeText, getLocationPhrase} from 'core/rules/names';
import {sumValues} from 'core/rules/terms';
import {applyConsequences} from './consequences';
import {addCriticalCheck, createHit, damageLayer, revertEvents} from './hits';
import {addRoll} from './rollReminders';

/** Returns the next face inward of `faceCode` that is not lost, or null when there is none. */
export function getTransferFace(sheet, faceCode, isFromRear = isRear(faceCode)) {
    const inwardCode = getInwardCode(getStructureCode(faceCode));
    if (inwardCode === null) {
        return null;
    }
    const inwardFace = isFromRear ? getRearCode(inwardCode) : inwardCode;
    return isLocationLost(sheet, inwardFace) ? getTransferFace(sheet, inwardFace) : inwardFace;
}

function strikeFace(sheet, hit, {faceCode, amount, groupId}, rules) {
    const code = getStructureCode(faceCode);
    const armorResult = damageLayer(sheet, hit, faceCode, 'armor', amount);
    const structureResult = damageLayer(armorResult.sheet, hit, faceCode, 'structure', amount - armorResult.absorbed);
    let nextSheet = structureResult.sheet;
    if (code === 'HD' && sheet.unit.cockpitType !== 'torsoMounted') {
        nextSheet = addRoll(nextSheet, {id: `head-${groupId}`, kind: 'pilotHits', reason: 'Head hit', value: 1, locationCode: code, hitId: hit.hitId});
    }
    if (structureResult.absorbed > 0) {
        const modifier = armorResult.absorbed > 0 && sheet.locations[faceCode].armorType === 'hardened' ? rules.hardenedCriticalModifier : 0;
        nextSheet = addCriticalCheck(nextSheet, {hitId: hit.hitId, groupId, code, modifier});
    }
    return {sheet: nextSheet, absorbed: armorResult.absorbed + structureResult.absorbed};
}

/** Describes where a hit went, from its `{faceCode, absorbed}` steps: "Left arm destroyed, 6 to left torso". */
export function describeSteps(sheet, steps) {
    const {configuration} = sheet.unit;
    const phrases = steps.map(({faceCode, absorbed}) =>
        isLocationLost(sheet, faceCode)
            ? `${getLocationPhrase(getStructureCode(faceCode), configuration)} destroyed`
            : `${absorbed} to ${getLocationPhrase(faceCode, configuration)}`,
    );
    return phrases.join(', ');
}

/**
 * Runs `amount` through the armor and structure of the face `code`, then inward. `isFromRear` sends the overflow of a limb into rear armor.
 * The result also has `hitId`, `isLocationDestroyed` and `canRedirectToRear`.
 */
export function applyDamage(sheet, {code, amount, isFromRear = isRear(code)}, {rules, timestamp}) {
    if (isLocationLost(sheet, code)) {
        return {rejection: 'LOCATION_DESTROYED'};
    }
    const hit = createHit(sheet, 'hit', timestamp);
    // Players who tap point by point enter one hit as many, so single points share their reminders.
    const groupId = amount === 1 ? 'points' : hit.hitId;
    const steps = [];
    let nextSheet = sheet;
    let amountLeft = amount;
    for (let faceCode = code; faceCode !== null && amountLeft > 0; faceCode = getTransferFace(nextSheet, faceCode, isFromRear)) {
        const result = strikeFace(nextSheet, hit, {faceCode, amount: amountLeft, groupId}, rules);
        steps.push({faceCode, absorbed: result.absorbed});
        nextSheet = result.sheet;
        amountLeft -= result.absorbed;
    }
    return {
        sheet: applyConsequences(sheet, nextSheet, rules),
        description: capitalizeText(describeSteps(nextSheet, steps)),
        hitId: hit.hitId,
        isLocationDestroyed: isLocationLost(nextSheet, code),
        canRedirectToRear: steps.length > 1 && !isTorso(code) && !isFromRear,
    };
}

/** Applies a hit on the lost location `code` to the next location inward. */
export function sendDamageInward(sheet, {code, amount, isFromRear = isRear(code)}, context) {
    const faceCode = getTransferFace(sheet, code, isFromRear);
    if (faceCode === null) {
        return {rejection: 'LOCATION_DESTROYED'};
    }
    const result = applyDamage(sheet, {code: faceCode, amount}, context);
    return {...result, canRedirectToRear: !isTorso(code) && !isFromRear};
}

/** Takes back the newest hit, `hitId`, of `amount` on the limb `code`, and applies it again as a hit from the rear. */
export function redirectHitToRear(sheet, {hitId, code, amount}, context) {
    const allEvents = Object.values(sheet.damageEvents);
    const events = allEvents.filter((event) => event.hitId === hitId);
    if (events.length === 0 || allEvents.some((event) => event.hitId > hitId)) {
        return {rejection: 'HIT_SUPERSEDED'};
    }
    const revertedSheet = applyConsequences(sheet, revertEvents(sheet, events), context.rules);
    const applyHit = isLocationLost(revertedSheet, code) ? sendDamageInward : applyDamage;
    return applyHit(revertedSheet, {code, amount, isFromRear: true}, context);
}

/** Takes back the share of the face `code` in its newest hit. */
export function undoDamage(sheet, {code}, {rules}) {
    const allEvents = Object.values(sheet.damageEvents);
    const faceEvents = allEvents.filter((event) => event.locationId === code);
    if (faceEvents.length === 0) {
        const {armorLeft, structureLeft, armorMax, structureMax} = sheet.locations[code];
        const isAtMaximum = armorLeft === armorMax && structureLeft === structureMax && !isLocationLost(sheet, code);
        return {rejection: isAtMaximum ? 'ALREADY_AT_MAXIMUM' : 'DAMAGED_FROM_ELSEWHERE'};
    }
    const hitId = Math.max(...faceEvents.map((event) => event.hitId));
    const events = faceEvents.filter((event) => event.hitId === hitId);
    const remainder = sumValues(allEvents, (event) => (event.hitId === hitId && event.locationId !== code ? event.amount : 0));
    const description = `${sumValues(events, (event) => event.amount)} back to ${getLocationPhrase(code, sheet.unit.configuration)}`;
    return {
        sheet: applyConsequences(sheet, revertEvents(sheet, events), rules),
        description: remainder > 0 ? `${description}; ${remainder} of that hit stays elsewhere` : description,
    };
}

/** Removes the limb or head `code` without transferring anything. */
export function blowOffLocation(sheet, {code}, {rules, timestamp}) {
    if (isLocationLost(sheet, code)) {
        return {rejection: 'LOCATION_DESTROYED'};
    }
    const hit = createHit(sheet, 'blownOff', timestamp);
    const nextSheet = ['armor', 'structure'].reduce((current, layer) => damageLayer(current, hit, code, layer, Infinity).sheet, sheet);
    return {
        sheet: applyConsequences(sheet, nextSheet, rules),
        description: capitalizeText(`${getLocationPhrase(code, sheet.unit.configuration)} blown off`),
    };
}

export function isBlownOff(sheet, code) {
    return sheet.locations[code].destroyed && Object.values(sheet.damageEvents).some((event) => event.locationId === code && event.cause === 'blownOff');
}
