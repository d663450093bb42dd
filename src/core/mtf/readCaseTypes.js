import {readText} from './fieldValues';
import {findLocationCode} from './locationNames';
import {parseSlotLabel} from './slotLabel';

const CLAN_CASE_ID = 'clan-case';

/** Reads `nocrit:CLCASE:RT`. */
function readSlotlessMount(field) {
    const [name, locationName = ''] = readText(field).split(':');
    return {entry: parseSlotLabel(name).candidates.at(-1), locationCode: findLocationCode(locationName)};
}

/**
 * Returns 'case' or 'caseII' by location code, for the locations that have either.
 * A Clan chassis, and any unit that mounts Clan CASE, has CASE wherever it has explosive equipment, unless the file opts out.
 */
export function readCaseTypes({fields, slotlessFields}, slots, techBase) {
    const caseMounts = slots.concat(slotlessFields.map(readSlotlessMount)).filter(({entry}) => entry?.caseType);
    const caseTypesByCode = new Map();
    if (techBase.technology === 'clan' || caseMounts.some(({entry}) => entry.id === CLAN_CASE_ID)) {
        slots.filter(({entry}) => entry?.isExplosive).forEach(({locationCode}) => caseTypesByCode.set(locationCode, 'case'));
        const optedOutNames = readText(fields.get('clancaseoptedoutlocs')).split(',');
        optedOutNames.forEach((name) => caseTypesByCode.delete(findLocationCode(name)));
    }
    caseMounts.forEach(({entry, locationCode}) => {
        if (caseTypesByCode.get(locationCode) !== 'caseII') {
            caseTypesByCode.set(locationCode, entry.caseType);
        }
    });
    return caseTypesByCode;
}
