import {act, fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {expectText, flushTasks, PHONE_WINDOW, pressById, pressByLabel, renderSheet, restartApp} from 'test/app/renderApp';
import {createSampleText} from 'test/fixtures/sheets';

const BRAWLER = createSampleText('brawler');
const WARDEN = createSampleText('warden');
const selectUnit = (index) => fireEvent.press(screen.getAllByTestId('unit-chip')[index]);

/** The steps are hidden from screen readers, which adjust the scale as a whole. */
function selectHeat(heat) {
    pressById('tab-heat');
    fireEvent.press(screen.getByTestId(`heat-step-${heat}`, {includeHiddenElements: true}));
}

describe('damage per tap', () => {
    test('stays across tabs', async () => {
        await renderSheet([BRAWLER]);
        pressById('damage-amount-10', 'tab-criticals', 'tab-armor');
        expect(screen.getByTestId('damage-amount-10')).toBeChecked();
    });

    test('returns to 1 on a change of unit', async () => {
        await renderSheet([BRAWLER, WARDEN]);
        pressById('damage-amount-10');
        [1, 0].forEach(selectUnit);
        expect(screen.getByTestId('damage-amount-1')).toBeChecked();
    });

    test('returns to 1 at End turn', async () => {
        await renderSheet([BRAWLER]);
        pressById('damage-amount-10', 'tab-weapons', 'end-turn-button', 'tab-armor');
        expect(screen.getByTestId('damage-amount-1')).toBeChecked();
    });

    test('takes any amount from the keypad', async () => {
        await renderSheet([BRAWLER]);
        pressById('damage-amount-other', 'keypad-1', 'keypad-7', 'keypad-confirm', 'location-CT');
        expectText('location-CT', /3\/20/);
    });
});

describe('toast actions', () => {
    test('From rear moves an overflow to rear armor', async () => {
        await renderSheet([BRAWLER]);
        pressById('damage-amount-12', 'location-LA', 'location-LA');
        pressByLabel('From rear');
        expectText('toast', 'Left arm destroyed, 3 to left torso rear');
    });

    test('a hit on a destroyed location can be sent inward', async () => {
        await renderSheet([BRAWLER]);
        pressById('damage-amount-7', ...Array(4).fill('location-LA'));
        pressByLabel('Send 7 inward');
        expectText('location-LT', /8\/15/);
    });

    test('an offer does not outlive a change of unit', async () => {
        await renderSheet([BRAWLER, WARDEN]);
        pressById('damage-amount-12', 'location-LA', 'location-LA');
        selectUnit(1);
        expect(screen.queryByTestId('toast-action')).toBeNull();
    });

    test('marking ammunition offers an explosion', async () => {
        await renderSheet([BRAWLER]);
        pressById('tab-criticals', 'slot-RT-2', 'toast-action', 'keypad-9', 'keypad-confirm');
        expectText('toast', 'Explosion of 9: 9 to right torso');
    });
});

describe('End turn', () => {
    test('shows the projected heat and its effects', async () => {
        await renderSheet([BRAWLER]);
        selectHeat(12);
        pressById('tab-weapons', 'movement-mode-run', 'weapon-checkbox');
        expectText('end-turn-button', 'End turn 1 · heat 12 + 6 − 10 = 8−1 move · +1 fire');
    });

    test('runs once for a double tap', async () => {
        await renderSheet([BRAWLER]);
        pressById('tab-weapons', 'end-turn-button', 'end-turn-button');
        expectText('end-turn-button', /^End turn 2/);
    });

    test('runs again after a pause', async () => {
        await renderSheet([BRAWLER]);
        pressById('tab-weapons', 'end-turn-button');
        act(() => jest.advanceTimersByTime(1000));
        pressById('end-turn-button');
        expectText('end-turn-button', /^End turn 3/);
    });

    test('marks the chip of a unit that waits for the others', async () => {
        await renderSheet([BRAWLER, WARDEN]);
        pressById('tab-weapons', 'end-turn-button');
        expect(screen.getByLabelText(/turn ended$/)).toHaveTextContent(/SB-1/);
    });
});

test('a due critical check opens its location', async () => {
    await renderSheet([BRAWLER]);
    pressById('damage-amount-15', 'location-RA', 'due-roll');
    expect(screen.getByTestId('criticals-location-RA')).toBeChecked();
});

test('weapons are listed from the longest range down, and rear ones last', async () => {
    await renderSheet([WARDEN]);
    pressById('tab-weapons');
    const names = screen.getAllByTestId('weapon-checkbox').map((checkbox) => checkbox.props.accessibilityLabel.split(',')[0]);
    expect(names).toEqual(['Gauss Rifle', 'Ultra AC/5', 'ER Medium Laser', 'Streak SRM 2', 'Medium Laser']);
});

test('a target gives each weapon its to-hit number', async () => {
    await renderSheet([BRAWLER]);
    pressById('tab-weapons', 'target-button');
    pressByLabel('Distance 6 hexes', 'Moved 5–6 hexes', 'Done');
    expectText('weapon-details', '7+');
});

test('the header shows heat-adjusted movement beside the unchanged value', async () => {
    await renderSheet([BRAWLER]);
    selectHeat(10);
    expect(screen.getByLabelText('Walk 5, now 3')).toBeVisible();
});

test('Undo says what it reversed', async () => {
    await renderSheet([BRAWLER]);
    pressById('damage-amount-5', 'location-CT', 'undo-button');
    expectText('toast', 'Undone: 5 to center torso');
});

test('the history lists actions by turn, newest first', async () => {
    await renderSheet([BRAWLER]);
    pressById('location-CT', 'tab-weapons', 'end-turn-button', 'movement-mode-run', 'sheet-menu-button');
    pressByLabel('History');
    await flushTasks();
    const expectedTexts = [/^Turn 2Ran/, /^Turn 1Turn 1 ended/, /^1 to center torso/];
    expect(screen.getAllByTestId('history-row')).toHaveLength(expectedTexts.length);
    screen.getAllByTestId('history-row').forEach((row, index) => expect(row).toHaveTextContent(expectedTexts[index]));
});

test('Back leads from a restored sheet to the list', async () => {
    await restartApp(await renderSheet([BRAWLER]));
    pressById('back-button');
    expect(screen.getByTestId('unit-card')).toBeVisible();
});

test("Android's Back closes a dialog and stays on the sheet", async () => {
    await renderSheet([BRAWLER]);
    pressById('tables-button');
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    expect([screen.queryByTestId('dialog'), screen.queryAllByTestId('location-CT').length]).toEqual([null, 1]);
});

test('a wide window shows armor beside the other tabs', async () => {
    await renderSheet([BRAWLER], {window: {...PHONE_WINDOW, width: 720}});
    expect(['location-CT', 'end-turn-button', 'tab-armor'].map((testId) => screen.queryAllByTestId(testId).length)).toEqual([1, 1, 0]);
});

test('the screen stays on only while a sheet is open', async () => {
    const {setKeepAwake} = await renderSheet([BRAWLER]);
    pressById('back-button');
    expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
