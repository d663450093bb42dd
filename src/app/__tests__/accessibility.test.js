import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {expectText, flushTasks, PHONE_WINDOW, pressById, pressByLabel, renderList, renderSheet} from 'test/app/renderApp';
import {createSampleText} from 'test/fixtures/sheets';

const UNITS = [createSampleText('warden'), createSampleText('brawler')];

const performAction = (testId, actionName) => fireEvent(screen.getAllByTestId(testId)[0], 'accessibilityAction', {nativeEvent: {actionName}});

/** Pressable gives its host view an `onClick`. */
function findPressables() {
    return screen.UNSAFE_root.findAll((element) => typeof element.type === 'string' && element.props.onClick !== undefined);
}

describe.each([1, 2])('at text scale %i', (fontScale) => {
    test.each([
        ['armor, a toast and a due roll', ['damage-amount-20', 'location-LA', 'location-LA']],
        ['the keypad', ['damage-amount-other']],
        ['weapons', ['tab-weapons', 'weapon-checkbox']],
        ['the target', ['tab-weapons', 'target-button']],
        ['the heat of the turn', ['tab-weapons', 'turn-heat-button']],
        ['weapon details', ['tab-weapons', 'weapon-details']],
        ['criticals', ['tab-criticals']],
        ['heat', ['tab-heat']],
        ['the pilot', ['tab-pilot', 'pilot-name']],
        ['the tables', ['tables-button']],
        ['the list and its menu', ['back-button', 'unit-menu-button']],
        ['settings', ['back-button', 'settings-button']],
    ])('every pressable of %s has a role and a label', async (description, testIds) => {
        await renderSheet(UNITS, {window: {...PHONE_WINDOW, fontScale}});
        pressById(...testIds);
        await flushTasks();
        const pressables = findPressables();
        const isDescribed = ({props}) => props.role && props.accessibilityLabel && !/undefined|null|false/.test(props.accessibilityLabel);
        expect(pressables.length).toBeGreaterThan(5);
        expect(pressables.filter((pressable) => !isDescribed(pressable)).map(({props}) => [props.testID, props.accessibilityLabel])).toEqual([]);
    });
});

test('a long press is available as an accessibility action', async () => {
    await renderSheet(UNITS);
    pressById('location-CT');
    performAction('location-CT', 'longpress');
    expectText('location-CT', /30\/30/);
});

test('the swipe is available as an accessibility action', async () => {
    await renderList(UNITS);
    performAction('unit-card', 'delete');
    expectText('dialog', /^Delete Sample Warden WD-4\?/);
});

test('the heat scale is adjustable', async () => {
    await renderSheet(UNITS);
    pressById('tab-heat');
    ['increment', 'increment', 'decrement'].forEach((actionName) => performAction('heat-scale', actionName));
    expectText('header-heat', '1');
});

test('a toast is announced', async () => {
    await renderSheet(UNITS);
    pressByLabel('5 damage per tap', /^Center Torso, armor/);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('5 to center torso');
});
