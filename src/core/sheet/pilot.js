/** Transitions for the pilot, the markers and the names. */
import {getDueRolls} from 'core/rules/dueRolls';
import {capitalizeText, formatCount} from 'core/rules/names';
import {MAX_PILOT_HITS} from 'core/rules/status';
import {clampValue} from 'core/rules/terms';
import {applyConsequences} from './consequences';
import {removeRolls} from './rollReminders';
import {deleteRows, updatePilot, updateUnit} from './rows';
import {MAX_NAME_LENGTH, MAX_SKILL} from './schema';

const MARKERS = {
    isProne: {row: 'unit', update: updateUnit, setDescription: 'Went prone', clearDescription: 'Stood up'},
    isShutDown: {row: 'unit', update: updateUnit, setDescription: 'Shut down', clearDescription: 'Restarted'},
    isUnconscious: {row: 'pilot', update: updatePilot, setDescription: 'Pilot unconscious', clearDescription: 'Pilot awake'},
};

export function changeSkill(sheet, {skill, difference}) {
    const value = clampValue(sheet.pilot[skill] + difference, 0, MAX_SKILL);
    return {sheet: updatePilot(sheet, {[skill]: value}), description: `${capitalizeText(skill)} ${value}`};
}

export function setPilotHits(sheet, {hits: requestedHits}, {rules}) {
    const hits = clampValue(requestedHits, 0, MAX_PILOT_HITS);
    return {sheet: applyConsequences(sheet, updatePilot(sheet, {hits}), rules), description: `Pilot at ${formatCount(hits, 'hit')}`};
}

/** Clears box `boxNumber` and those above it. It never raises the hits. */
export function clearPilotHits(sheet, {boxNumber}, context) {
    return setPilotHits(sheet, {hits: Math.min(sheet.pilot.hits, boxNumber - 1)}, context);
}

/** Marks the hits of the reminder `rollId` and dismisses it. */
export function acceptPilotHits(sheet, {rollId}, context) {
    const hits = sheet.pilot.hits + (sheet.dueRolls[rollId]?.value ?? 0);
    return setPilotHits(removeRolls(sheet, [rollId]), {hits}, context);
}

export function toggleMarker(sheet, {marker}, {rules}) {
    const {row, update, setDescription, clearDescription} = MARKERS[marker];
    const isSet = !sheet[row][marker];
    const nextSheet = applyConsequences(sheet, update(sheet, {[marker]: isSet}), rules);
    // A marker settles some rolls, as going prone does a piloting roll. They must not come back when it is toggled again.
    const dueIds = getDueRolls(nextSheet, rules).map((roll) => roll.id);
    return {sheet: deleteRows(nextSheet, 'dueRolls', (roll) => !dueIds.includes(roll.id)), description: isSet ? setDescription : clearDescription};
}

function normalizeName(name) {
    return name.replaceAll('\0', '').trim().slice(0, MAX_NAME_LENGTH);
}

export function renamePilot(sheet, {name}) {
    return {sheet: updatePilot(sheet, {name: normalizeName(name)}), description: 'Pilot renamed'};
}

export function renameUnit(sheet, {nickname}) {
    return {sheet: updateUnit(sheet, {nickname: normalizeName(nickname)}), description: 'Nickname changed'};
}
