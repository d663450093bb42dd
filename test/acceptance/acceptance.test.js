import {fireEvent, screen, within} from '@testing-library/react-native';
import {expectText, flushTasks, longPressById, pickFiles, pressById, renderApp, renderSheet, restartApp} from 'test/app/renderApp';
import {createSampleText} from 'test/fixtures/sheets';
import {openSqliteRepository} from 'test/storage/sqliteDriver';
import {setUpTemporaryDirectory} from 'test/storage/temporaryDirectory';

// Walk 5, ten single heat sinks, and a left arm with 1 armor and 8 structure.
const UNIT = createSampleText('brawler', 'mass:50', 'LA armor:1');
const createFilePath = setUpTemporaryDirectory();

const getLocation = (code) => within(screen.getByTestId(`location-${code}`));
const getLocationLabel = (code) => screen.getByTestId(`location-${code}`).props.accessibilityLabel;

async function markLegSlot(slotIndex) {
    await renderSheet([UNIT]);
    pressById('tab-criticals', 'criticals-location-LL');
    await flushTasks();
    pressById(`slot-LL-${slotIndex}`);
}

test('1. a fresh install shows the empty state and an Import button', async () => {
    await renderApp();
    expect(screen.getByText('No units loaded')).toBeVisible();
    expect(screen.getByRole('button', {name: 'Import'})).toBeEnabled();
});

test('2. two imported files appear as cards with their names and tons', async () => {
    await pickFiles(await renderApp(), {'a.mtf': UNIT, 'b.mtf': createSampleText('anvil')});
    pressById('import-done-button');
    const [firstCard, secondCard] = screen.getAllByTestId('unit-card');
    expect(firstCard).toHaveTextContent(/Sample Brawler SB-1.*50 tons/);
    expect(secondCard).toHaveTextContent(/Sample Anvil AN-9.*100 tons/);
});

test('3. damage beyond armor transfers to structure, which turns orange', async () => {
    await renderSheet([UNIT]);
    pressById('location-LA', 'location-LA');
    expect(getLocation('LA').getByTestId('armor-destroyed')).toHaveTextContent(/0\/1$/);
    expect(getLocation('LA').getByTestId('structure-damaged')).toHaveTextContent(/7\/8$/);
});

test('4. a tap on a destroyed location shows a toast and changes nothing', async () => {
    await renderSheet([UNIT]);
    pressById(...Array(10).fill('location-LA'));
    expect(screen.getByText('Location destroyed')).toBeVisible();
    expect(['LA', 'LT'].map(getLocationLabel)).toEqual([
        'Left Arm, armor 0 of 1, structure 0 of 8, destroyed',
        'Left Torso, armor 15 of 15, structure 12 of 12, intact',
    ]);
});

test('5. a long press on an undamaged location shows a toast and changes nothing', async () => {
    await renderSheet([UNIT]);
    longPressById('location-CT');
    expectText('toast', 'Already at maximum');
    expect(getLocationLabel('CT')).toBe('Center Torso, armor 20 of 20, structure 16 of 16, intact');
});

test('6. a destroyed foot actuator gives Walk 4, Run 6', async () => {
    await markLegSlot(3);
    expectText('header-walk', '4');
    expectText('header-run', '6');
});

test('7. a destroyed hip gives Walk 2, Run 3', async () => {
    await markLegSlot(0);
    expectText('header-walk', '2');
    expectText('header-run', '3');
});

test('8. a destroyed weapon is unchecked and cannot be checked', async () => {
    const getCheckbox = () => screen.getByRole('checkbox', {name: /^Medium Laser, Center Torso/});
    await renderSheet([UNIT]);
    pressById('tab-weapons');
    fireEvent.press(getCheckbox());
    expect(getCheckbox()).toBeChecked();
    pressById('tab-criticals', 'slot-CT-11', 'tab-weapons');
    fireEvent.press(getCheckbox());
    expect(getCheckbox()).not.toBeChecked();
    expect(getCheckbox()).toBeDisabled();
    expect(getCheckbox()).toHaveTextContent(/Destroyed/);
});

test('9. a destroyed heat sink shows 9/10', async () => {
    await renderSheet([UNIT]);
    pressById('tab-criticals', 'slot-LT-0', 'tab-heat');
    expectText('heat-sinks', '9/10');
});

test('10. three taps and a long press on ammunition show used ×2', async () => {
    await renderSheet([UNIT]);
    pressById('tab-weapons', 'ammo-row', 'ammo-row', 'ammo-row');
    longPressById('ammo-row');
    expectText('ammo-row', /used ×2$/);
});

test('11. after a forced quit the same unit opens with its values and orange pilot boxes', async () => {
    const filePath = createFilePath();
    const services = await renderSheet([createSampleText('skiff'), UNIT], {repository: openSqliteRepository(filePath).repository});
    fireEvent.press(screen.getAllByTestId('unit-chip')[1]);
    pressById('location-CT', 'location-CT', 'tab-pilot', 'pilot-hit-3');
    const {repository} = openSqliteRepository(filePath);
    await restartApp({repository});
    expectText('header-name', 'Sample Brawler SB-1');
    expectText('pilot-hits-damaged', /^3 of 6/);
    pressById('tab-armor');
    expect(getLocation('CT').getByText('18/20')).toBeVisible();
    [services.repository, repository].forEach((openRepository) => openRepository.close());
});

test('12. a file without mass is listed with its reason and adds no unit', async () => {
    await pickFiles(await renderApp(), {'bad.mtf': 'chassis:Sample Brawler\nwalk mp:5\n'});
    expectText('import-result', /bad\.mtf.*The mass line is missing\./);
    pressById('import-done-button');
    expect(screen.getByText('No units loaded')).toBeVisible();
});
