import {fireEvent, screen} from '@testing-library/react-native';
import {RepositoryOpenError} from 'core/ports/repository';
import {expectText, flushTasks, pressById, pressByLabel, renderApp, renderSheet, restartApp} from 'test/app/renderApp';
import {createSampleText} from 'test/fixtures/sheets';
import {createInMemoryRepository} from 'test/storage/inMemoryRepository';
import {openSqliteRepository} from 'test/storage/sqliteDriver';

const BRAWLER = createSampleText('brawler');

beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(console, 'error').mockImplementation(() => {});
});

describe('a failed commit', () => {
    let isFailing;

    beforeEach(async () => {
        isFailing = false;
        const {repository} = openSqliteRepository(':memory:', (sql) => {
            if (isFailing && sql === 'COMMIT') {
                throw new Error('disk I/O error');
            }
        });
        await renderSheet([BRAWLER], {repository});
        pressById('location-CT');
        isFailing = true;
    });

    test.each([
        ['a hit', ['location-CT']],
        ['Undo', ['undo-button']],
        ['End turn', ['tab-weapons', 'end-turn-button']],
        ['a critical', ['tab-criticals', 'slot-HD-0']],
    ])('of %s shows Could not save', (description, testIds) => {
        pressById(...testIds);
        expectText('toast', 'Could not save');
    });

    test.each(['Duplicate', 'Delete', 'Reset damage'])('of %s shows Could not save and keeps the list', (label) => {
        pressById('back-button', 'unit-menu-button');
        pressByLabel(label);
        screen.queryAllByTestId('confirm-button').forEach((button) => fireEvent.press(button));
        expectText('toast', 'Could not save');
        expect(screen.getByTestId('unit-card').props.accessibilityLabel).toMatch(/1 location damaged$/);
    });

    test('keeps the previous values, and the next write works', () => {
        pressById('location-CT');
        expectText('location-CT', /19\/20/);
        isFailing = false;
        pressById('location-CT');
        expectText('location-CT', /18\/20/);
    });

    test('keeps a typed name in its dialog', () => {
        pressById('tab-pilot', 'pilot-name');
        fireEvent.changeText(screen.getByTestId('name-field'), 'Ace');
        pressByLabel('Save');
        expect(screen.getByTestId('name-field')).toHaveDisplayValue('Ace');
    });
});

test.each([
    ['CORRUPT', /damaged/],
    ['MIGRATION_FAILED', /could not be prepared/],
    ['NEWER_VERSION', /newer Ironsheet/],
    ['OPEN_FAILED', /could not be opened/],
])('a repository that fails with %s leads to the error screen with its cause', async (code, expectedText) => {
    await renderApp({openRepository: () => Promise.reject(new RepositoryOpenError(code, 'detail'))});
    expect(screen.getByText(expectedText)).toBeVisible();
});

test('Retry opens the repository again', async () => {
    await renderApp({openRepository: jest.fn(createInMemoryRepository).mockRejectedValueOnce(new RepositoryOpenError('OPEN_FAILED', 'locked'))});
    pressByLabel('Retry');
    await flushTasks();
    expect(screen.getByText('No units loaded')).toBeVisible();
});

test('a failure of the first read closes the repository', async () => {
    const repository = {...createInMemoryRepository(), loadSettings: () => JSON.parse('{'), close: jest.fn()};
    await renderApp({repository});
    expect(repository.close).toHaveBeenCalledTimes(1);
});

test('a unit that cannot render leads to the recovery screen, and from there to the list for good', async () => {
    const {repository: intactRepository} = await renderSheet([BRAWLER]);
    const repository = {
        ...intactRepository,
        loadSheet: (unitId) => intactRepository.loadSheet(unitId) && {...intactRepository.loadSheet(unitId), dueRolls: null},
    };
    await restartApp({repository});
    pressByLabel('Back to units');
    await flushTasks();
    expect(screen.getByTestId('unit-card')).toBeVisible();
    await restartApp({repository});
    expect(screen.getByTestId('unit-card')).toBeVisible();
});
