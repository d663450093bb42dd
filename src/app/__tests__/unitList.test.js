import {act, fireEvent, screen} from '@testing-library/react-native';
import {strToU8, zipSync} from 'fflate';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {expectText, flushTasks, pickFiles, pressById, pressByLabel, renderApp, renderList, renderSheet, restartApp} from 'test/app/renderApp';
import {createSampleText} from 'test/fixtures/sheets';

const BRAWLER = createSampleText('brawler');
const SKIFF = createSampleText('skiff');
const ARCHIVE = zipSync({'light/Skiff SK-2.mtf': strToU8(SKIFF), 'Brawler SB-1.mtf': strToU8(BRAWLER)});

const getCardNames = () => screen.queryAllByTestId('unit-card').map((card) => card.props.accessibilityLabel.split(',')[0]);

function swipeCard(name, translationX) {
    const events = [{state: State.BEGAN}, {state: State.ACTIVE, translationX}, {state: State.END, translationX}];
    act(() => fireGestureHandler(getByGestureTestId(`swipe-${name}`), events));
}

describe('cards', () => {
    test('a swipe deletes a unit after confirmation', async () => {
        await renderList([BRAWLER, SKIFF]);
        swipeCard('Sample Brawler SB-1', -120);
        pressById('confirm-button');
        expect(getCardNames()).toEqual(['Sample Skiff SK-2']);
    });

    test('a short swipe asks nothing', async () => {
        await renderList([BRAWLER]);
        swipeCard('Sample Brawler SB-1', -30);
        expect(screen.queryByTestId('dialog')).toBeNull();
    });

    test('a destroyed unit shows its cause', async () => {
        await renderSheet([BRAWLER]);
        pressById('damage-amount-12', 'location-HD', 'back-button');
        expectText('unit-card', /head lost.*Destroyed/);
    });

    test.each([
        ['Reset damage', ['Menu for Sample Brawler SB-1', 'Reset damage']],
        ['New game', ['New game']],
    ])('%s makes a destroyed unit operational', async (name, labels) => {
        await renderSheet([BRAWLER]);
        pressById('damage-amount-12', 'location-HD', 'back-button');
        pressByLabel(...labels);
        pressById('confirm-button');
        expectText('unit-card', /Operational/);
    });

    test('dismissing the nickname dialog keeps the typed text', async () => {
        await renderList([BRAWLER]);
        pressByLabel('Menu for Sample Brawler SB-1', 'Nickname');
        fireEvent.changeText(screen.getByTestId('name-field'), 'Lead');
        pressById('dialog-close');
        expect(getCardNames()).toEqual(['Lead']);
    });

    test('a unit can move down', async () => {
        const services = await renderList([BRAWLER, SKIFF]);
        pressByLabel('Menu for Sample Brawler SB-1', 'Move down');
        // FlashList moves its cells by position, so only a new list has them in order in the tree.
        await restartApp(services);
        expect(getCardNames()).toEqual(['Sample Skiff SK-2', 'Sample Brawler SB-1']);
    });

    test('a long list can be searched', async () => {
        await renderList([...Array(8).fill(BRAWLER), SKIFF]);
        fireEvent.changeText(screen.getByTestId('unit-search'), 'sk2');
        expect(getCardNames()).toEqual(['Sample Skiff SK-2']);
    });
});

describe('import', () => {
    test('a cancelled picker changes nothing', async () => {
        await pickFiles(await renderApp(), {});
        expect(screen.getByText('No units loaded')).toBeVisible();
    });

    test('the summary shows a note beside its unit', async () => {
        await pickFiles(await renderApp(), {'a.mtf': SKIFF.replace('-Empty-', 'Arc Thrower')});
        expectText('import-result', /Sample Skiff SK-2.*Imported without statistics: Arc Thrower\./s);
    });

    test('Cancel stops a large selection and says how many files are left', async () => {
        await pickFiles(await renderApp(), Object.fromEntries(Array.from({length: 200}, (_, index) => [`${index}.mtf`, SKIFF])));
        pressById('import-cancel-button');
        await flushTasks();
        expect(screen.getByText(/^Cancelled with \d+ files left$/)).toBeVisible();
    });
});

describe('archives', () => {
    test('chosen entries are imported as often as they are counted', async () => {
        await pickFiles(await renderApp(), {'units.zip': ARCHIVE});
        pressByLabel('Add Skiff SK-2', 'Increase Skiff SK-2', 'Import 2 units');
        await flushTasks();
        pressById('import-done-button');
        expect(getCardNames()).toEqual(['Sample Skiff SK-2', 'Sample Skiff SK-2 (2)']);
    });

    test('a double tap imports the choice once', async () => {
        const services = await renderApp();
        await pickFiles(services, {'units.zip': ARCHIVE});
        pressByLabel('Add Skiff SK-2');
        const importButton = screen.getByTestId('archive-import-button');
        fireEvent.press(importButton);
        fireEvent.press(importButton);
        await flushTasks();
        expect(services.repository.loadSummarySheets()).toHaveLength(1);
    });

    test('the last archive opens after a restart without the picker', async () => {
        const services = await renderApp();
        await pickFiles(services, {'units.zip': ARCHIVE});
        await restartApp(services);
        pressById('archive-button');
        await flushTasks();
        expect(screen.getAllByTestId('archive-entry')).toHaveLength(2);
    });

    test.each([
        ['a valid archive replaces', ARCHIVE, 'next.zip'],
        ['a damaged archive does not replace', 'text', 'units.zip'],
    ])('%s the saved one', async (description, content, expectedName) => {
        const services = await renderApp();
        await pickFiles(services, {'units.zip': ARCHIVE});
        await pickFiles(services, {'next.zip': content}, 'Replace archive');
        const {archiveId, archiveName} = services.repository.loadSettings();
        expect([archiveName, [...services.archiveStorage.archives.keys()]]).toEqual([expectedName, [archiveId]]);
    });

    test('the saved archive can be removed', async () => {
        const services = await renderApp();
        await pickFiles(services, {'units.zip': ARCHIVE});
        pressByLabel('Archive menu', /^Remove from this device/);
        await flushTasks();
        expect([screen.queryByTestId('archive-button'), services.archiveStorage.archives.size]).toEqual([null, 0]);
    });
});

describe('settings', () => {
    test('an exported backup restores on another device', async () => {
        const {saveFile} = await renderSheet([BRAWLER]);
        pressById('damage-amount-12', 'location-HD', 'back-button', 'settings-button');
        pressByLabel(/^Export backup/);
        await flushTasks();
        const services = await restartApp();
        pressById('settings-button');
        await pickFiles(services, {'backup.json': saveFile.mock.calls[0][0].text}, /^Restore backup/);
        pressByLabel('Back');
        expectText('unit-card', /Sample Brawler SB-1.*head lost/);
    });

    test('a refused backup shows its reason', async () => {
        const services = await renderApp();
        pressById('settings-button');
        await pickFiles(services, {'a.mtf': BRAWLER}, /^Restore backup/);
        expectText('dialog', /This is not an Ironsheet backup/);
    });

    test('the rule set changes the movement of a damaged unit', async () => {
        await renderSheet([BRAWLER]);
        pressById('tab-criticals', 'criticals-location-LL');
        await flushTasks();
        pressById('slot-LL-0', 'back-button', 'settings-button');
        pressByLabel(/^Total Warfare/, 'Back');
        expectText('unit-card', /3\/5\/5/);
    });
});
