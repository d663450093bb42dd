/** Walk, run and jump after damage. effectiveMovement.js adds heat and equipment. */
import {getComponentsByKind, getDestroyedLegActuators, getLostLegCodes, isComponentDisabled, isHip} from './condition';
import {adjustTotal, createTerm, sumTerms} from './terms';

// Indexed by the number of lost legs.
const BIPED_WALK_LIMITS = [Infinity, 1, 0, 0];

const WALK_STEPS = {
    legPenalty: {label: 'Lost legs', apply: (walk, damage) => walk - damage.legPenalty},
    legLimit: {label: 'Lost legs', apply: (walk, damage) => Math.min(walk, damage.walkLimit)},
    actuators: {label: 'Leg actuators', apply: (walk, damage) => walk - damage.actuatorCount},
    hips: {label: 'Hips', apply: (walk, damage, rules) => rules.applyHips(walk, damage.hipCount, damage.isQuad)},
};

export function getLegDamage(sheet, rules) {
    const isQuad = sheet.unit.configuration === 'quad';
    const lostLegCount = getLostLegCodes(sheet).length;
    const actuators = getDestroyedLegActuators(sheet, rules.doesHipMaskWalkPenalties);
    const hipCount = actuators.filter(isHip).length;
    return {
        isQuad,
        lostLegCount,
        hipCount,
        actuatorCount: actuators.length - hipCount,
        legPenalty: isQuad ? rules.quadLegPenalties[lostLegCount] : 0,
        walkLimit: (isQuad ? rules.quadWalkLimits : BIPED_WALK_LIMITS)[lostLegCount],
    };
}

function getWalk(sheet, damage, rules) {
    const minimumWalk = Math.min(rules.minimumWalk, damage.walkLimit, sheet.unit.walkBase);
    return rules.walkSteps
        .map((stepName) => WALK_STEPS[stepName])
        .reduce(
            (walk, step) => adjustTotal(walk, step.label, Math.max(minimumWalk, step.apply(walk.value, damage, rules))),
            sumTerms(createTerm('Base walk', sheet.unit.walkBase)),
        );
}

export function canRun(damage, rules) {
    return rules.canRunAtWalkLimit || damage.walkLimit === Infinity;
}

export function getRunValue(walk, multiplier = 1.5) {
    return Math.ceil(walk * multiplier);
}

export function getRun(walk, damage, rules) {
    const run = adjustTotal(sumTerms(createTerm('Walk', walk)), 'Half again, rounded up', getRunValue(walk));
    return canRun(damage, rules) ? run : adjustTotal(run, 'Lost legs prevent running', walk);
}

function getJump(sheet) {
    const {jumpBase} = sheet.unit;
    const lostJetCount = getComponentsByKind(sheet, 'jumpjet').filter((jumpJet) => isComponentDisabled(sheet, jumpJet)).length;
    return adjustTotal(sumTerms(createTerm('Base jump', jumpBase)), 'Jump jets destroyed', Math.max(0, jumpBase - lostJetCount));
}

/** @returns {{walk: Calculation, run: Calculation, jump: Calculation}} */
export function getMovement(sheet, rules) {
    const damage = getLegDamage(sheet, rules);
    const walk = getWalk(sheet, damage, rules);
    return {walk, run: getRun(walk.value, damage, rules), jump: getJump(sheet)};
}
