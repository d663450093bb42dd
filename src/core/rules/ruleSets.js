/** Every difference between the rule sets. Other modules read these fields and never test a rule set's id. */

const TOTAL_WARFARE = {
    id: 'totalWarfare',
    name: 'Total Warfare',

    // The order in which leg damage changes walk; see WALK_STEPS in movement.js.
    walkSteps: ['legPenalty', 'legLimit', 'hips', 'actuators'],
    applyHips: (walk, hipCount, isQuad) => (hipCount > 1 && !isQuad ? 0 : Math.ceil(walk / 2 ** hipCount)),
    doesHipMaskWalkPenalties: true,
    minimumWalk: 0,
    // Indexed by the number of lost legs.
    quadLegPenalties: [0, 1, 0, 0, 0],
    quadWalkLimits: [Infinity, Infinity, 1, 0, 0],
    canRunAtWalkLimit: false,
    boosterTargets: ['3+', '5+', '7+', '11+', 'automatic failure'],

    doesHipMaskPilotingModifiers: true,
    legActuatorModifiers: {hip: 2, upperLeg: 1, lowerLeg: 1, foot: 1},
    freeQuadHipCount: 0,
    lostLegModifier: 5,
    quadLostLegModifiers: [0, 0, 5, 0, 0],
    // Indexed by the number of gyro hits; the last hit destroys the gyro.
    gyroModifiers: {standard: [0, 3, 3], heavyDuty: [0, 1, 3, 3]},
    firstGyroHitWithRoll: {standard: 1, heavyDuty: 2},
    doesLostLegForceRunRoll: false,
    isOneRollPerLeg: false,
    standingModifier: 0,
    standingHeat: 1,

    lowerArmModifier: 1,
    apolloModifier: -1,
    weaponOverridesByRole: {},
    shieldPunchBonuses: {},

    isOneConsciousnessRoll: false,
    lifeSupportThresholds: {standard: [15, 25], torsoMounted: [1, 15, 25]},

    explosionPilotHits: 2,
    explosionCaps: {none: Infinity, case: Infinity, caseII: 1},
    // Armor lost to the part of an explosion that exceeds its cap.
    getVentedDamage: ({excess, face, isTorso}) => (isTorso ? excess : Math.min(excess, Math.ceil(face.armorMax / 2))),
    getWeaponExplosionDamage: (equipment) => equipment.explosionDamage,
    caseIICriticalModifier: 0,
    hardenedCriticalModifier: -2,
    halvingNote: 'rounded down, at least 1',

    frontPunchLocations: ['LA', 'LT', 'CT', 'RT', 'RA', 'HD'],
    fallSides: ['Front', 'Right', 'Right', 'Rear', 'Left', 'Left'],
    fallFacings: ['Same', '1 right', '2 right', 'Opposite', '2 left', '1 left'],
};

const CORE_2026 = {
    id: 'core2026',
    name: 'Core 2026',

    walkSteps: ['legPenalty', 'legLimit', 'hips', 'actuators'],
    applyHips: (walk, hipCount, isQuad) => walk - (isQuad ? Math.max(0, hipCount - 1) : hipCount),
    doesHipMaskWalkPenalties: false,
    minimumWalk: 1,
    quadLegPenalties: [0, 1, 2, 0, 0],
    quadWalkLimits: [Infinity, Infinity, Infinity, 1, 0],
    canRunAtWalkLimit: true,
    boosterTargets: ['3+', '5+', '7+', '10+', '11+'],

    doesHipMaskPilotingModifiers: false,
    legActuatorModifiers: {hip: 1, upperLeg: 1, lowerLeg: 1, foot: 0},
    freeQuadHipCount: 1,
    lostLegModifier: 4,
    quadLostLegModifiers: [0, 1, 2, 4, 0],
    gyroModifiers: {standard: [0, 2, 2], heavyDuty: [0, 1, 2, 3, 2]},
    firstGyroHitWithRoll: {standard: 1, heavyDuty: Infinity},
    doesLostLegForceRunRoll: true,
    isOneRollPerLeg: true,
    standingModifier: -1,
    standingHeat: 0,

    lowerArmModifier: 0,
    apolloModifier: 0,
    weaponOverridesByRole: {mrm: {toHitModifier: 0}, bombastLaser: {damage: 16}},
    shieldPunchBonuses: {smallShield: 1, mediumShield: 2, largeShield: 3},

    isOneConsciousnessRoll: true,
    lifeSupportThresholds: {standard: [10, 20], torsoMounted: [1, 15]},

    explosionPilotHits: 1,
    explosionCaps: {none: 20, case: 10, caseII: 1},
    getVentedDamage: ({excess, face, hasCase}) => (hasCase ? Math.min(excess, 10) : face.armorLeft),
    getWeaponExplosionDamage: (equipment, slotCount) => slotCount * 2,
    caseIICriticalModifier: -1,
    hardenedCriticalModifier: 0,
    halvingNote: 'rounded up',

    frontPunchLocations: ['RA', 'RT', 'CT', 'LT', 'LA', 'HD'],
    fallSides: ['Rear', 'Front', 'Front', 'Front', 'Front', 'Front'],
    fallFacings: ['Same', 'Same', 'Same', 'Same', 'Same', 'Same'],
};

/** Ironsheet's own movement formula, and Total Warfare for everything else. */
const STANDARD = {
    ...TOTAL_WARFARE,
    id: 'standard',
    name: 'Standard',

    walkSteps: ['legPenalty', 'actuators', 'hips', 'legLimit'],
    applyHips: (walk, hipCount) => Math.floor(walk / 2 ** hipCount),
    doesHipMaskWalkPenalties: false,
    quadLegPenalties: CORE_2026.quadLegPenalties,
    quadWalkLimits: CORE_2026.quadWalkLimits,
    canRunAtWalkLimit: true,
};

export const RULE_SETS = {standard: STANDARD, totalWarfare: TOTAL_WARFARE, core2026: CORE_2026};
