/**
 * A transition is a pure function `(sheet, parameters, {rules, timestamp})`. It returns `{sheet, description}`, where `description`
 * is the line for the history, or `{rejection}` with a code. The store saves and publishes the result.
 */
export {createSheet, getSlotId, resetSheet} from './createSheet';
export {toggleSlot} from './criticals';
export {applyDamage, blowOffLocation, getTransferFace, isBlownOff, redirectHitToRear, sendDamageInward, undoDamage} from './damage';
export {
    changeAmmoUses,
    clearDeclarations,
    getRepeatableWeapons,
    repeatLastFire,
    selectAmmoBin,
    setShotCount,
    setWeaponCondition,
    toggleBinEmpty,
    toggleDeclaration,
    toggleMissedLock,
    withdrawShot,
} from './declarations';
export {applyExplosion} from './explosion';
export {changeHeat, dissipateHeat, setHeat} from './heat';
export {acceptPilotHits, changeSkill, clearPilotHits, renamePilot, renameUnit, setPilotHits, toggleMarker} from './pilot';
export {changeExtraHeat, clearTarget, dismissRolls, endTurn, setMovement, startPhase, updateTarget} from './turn';
