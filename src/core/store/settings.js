import {RULE_SETS} from 'core/rules/ruleSets';

export const SHEET_TABS = ['armor', 'weapons', 'criticals', 'heat', 'pilot'];

/** Settings are stored as strings. */
export const DEFAULT_SETTINGS = {
    theme: 'system',
    palette: 'standard',
    textScale: '1',
    ruleSet: 'standard',
    keepAwake: 'on',
    lastUnitId: '',
    lastTab: 'armor',
    archiveId: '',
    archiveName: '',
};

export function getRules(settings) {
    return RULE_SETS[settings.ruleSet];
}
