import {isLocationLost} from 'core/rules/condition';
import {getInwardCode, getRearCode, isTorso} from 'core/rules/locations';
import {applyConsequences} from './consequences';
import {describeSteps} from './damage';
import {addCriticalCheck, createHit, damageLayer} from './hits';
import {addRoll} from './rollReminders';

/** Blows out armor of the location `code`, the rear of a torso, with the `excess` of a capped explosion. */
function ventExplosion(sheet, hit, {code, excess}, rules) {
    const faceCode = getRearCode(code) ?? code;
    const hasCase = sheet.locations[code].caseType !== 'none';
    const amount = rules.getVentedDamage({excess, face: sheet.locations[faceCode], isTorso: isTorso(code), hasCase});
    return damageLayer(sheet, hit, faceCode, 'armor', amount).sheet;
}

/** Applies `amount` straight to the structure of the location `code` and onward, until it is spent or CASE contains it. */
export function applyExplosion(sheet, {code: originCode, amount}, {rules, timestamp}) {
    const hit = createHit(sheet, 'explosion', timestamp);
    const steps = [];
    let nextSheet = sheet;
    let amountLeft = amount;
    let excess = 0;
    let isContained = false;
    for (let code = originCode; code !== null && amountLeft > 0 && !isContained; code = getInwardCode(code)) {
        const {caseType} = sheet.locations[code];
        const cappedAmount = Math.min(amountLeft, rules.explosionCaps[caseType]);
        const result = damageLayer(nextSheet, hit, code, 'structure', isLocationLost(nextSheet, code) ? 0 : cappedAmount);
        excess += amountLeft - cappedAmount;
        amountLeft = cappedAmount - result.absorbed;
        isContained = caseType !== 'none';
        nextSheet = result.sheet;
        if (result.absorbed > 0) {
            steps.push({faceCode: code, absorbed: result.absorbed});
            const modifier = caseType === 'caseII' ? rules.caseIICriticalModifier : 0;
            nextSheet = addCriticalCheck(nextSheet, {hitId: hit.hitId, groupId: hit.hitId, code, modifier});
        }
        if (excess > 0 && !isLocationLost(nextSheet, code)) {
            nextSheet = ventExplosion(nextSheet, hit, {code, excess}, rules);
        }
    }
    const pilotHits = {kind: 'pilotHits', reason: 'Explosion', value: rules.explosionPilotHits, locationCode: originCode};
    nextSheet = addRoll(nextSheet, {...pilotHits, id: `explosion-${hit.hitId}`, hitId: steps.length > 0 ? hit.hitId : null});
    const phrases = [describeSteps(nextSheet, steps), isContained && amountLeft + excess > 0 ? 'CASE vents the rest' : ''];
    return {
        sheet: applyConsequences(sheet, nextSheet, rules),
        description: `Explosion of ${amount}: ${phrases.filter(Boolean).join(', ') || 'nothing left to damage'}`,
    };
}
