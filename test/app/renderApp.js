/** Renders the whole app on test services, and drives it as a player would. */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {App} from 'app/App';
import {createPickedFile} from 'test/fixtures/files';
import {createRecord} from 'test/fixtures/sheets';
import {createTestStore} from 'test/fixtures/stores';
import {createInMemoryRepository} from 'test/storage/inMemoryRepository';

export const PHONE_WINDOW = {width: 390, height: 844, scale: 2, fontScale: 1};
const TIMER_ROUND_COUNT = 12;

beforeEach(() => jest.useFakeTimers());

/** Lets pending promises and short timers run, as those of an import. */
export async function flushTasks() {
    for (let round = 0; round < TIMER_ROUND_COUNT; round++) {
        await act(() => jest.advanceTimersByTimeAsync(5));
    }
}

function createArchiveStorage() {
    const archives = new Map();
    return {
        archives,
        loadBytes: async (id) => archives.get(id),
        saveBytes: async (id, bytes) => archives.set(id, bytes),
        removeBytes: async (id) => archives.delete(id),
    };
}

/** Starts the app and returns its services, with the `repository` that they open. */
export async function renderApp({repository = createInMemoryRepository(), window = PHONE_WINDOW, ...overrides} = {}) {
    const services = {
        repository,
        openRepository: () => repository,
        pickFiles: jest.fn(async () => []),
        saveFile: jest.fn(async () => true),
        archiveStorage: createArchiveStorage(),
        setKeepAwake: jest.fn(),
        ...overrides,
    };
    Dimensions.set({window});
    render(<App services={services} />);
    await flushTasks();
    return services;
}

/** Starts the app with a unit for each of `texts`, on the list. */
export function renderList(texts, {repository = createInMemoryRepository(), ...options} = {}) {
    createTestStore(repository).addUnits(texts.map(createRecord));
    return renderApp({repository, ...options});
}

/** Like renderList, and opens the first unit. */
export async function renderSheet(texts, options) {
    const services = await renderList(texts, options);
    fireEvent.press(screen.getAllByTestId('unit-card')[0]);
    await flushTasks();
    return services;
}

/** Unmounts the app without warning, and starts it again on the same storage. */
export function restartApp(services) {
    screen.unmount();
    return renderApp(services);
}

export function pressById(...testIds) {
    testIds.forEach((testId) => fireEvent.press(screen.getAllByTestId(testId)[0]));
}

export function pressByLabel(...labels) {
    labels.forEach((label) => fireEvent.press(screen.getAllByLabelText(label).at(-1)));
}

export function longPressById(testId) {
    fireEvent(screen.getAllByTestId(testId)[0], 'longPress');
}

/** Makes the picker return `contentsByName` once, and presses the control labelled `triggerLabel`. */
export async function pickFiles(services, contentsByName, triggerLabel = 'Import') {
    services.pickFiles.mockResolvedValueOnce(Object.entries(contentsByName).map(([name, content]) => createPickedFile(name, content)));
    pressByLabel(triggerLabel);
    await flushTasks();
}

export function expectText(testId, expectedText) {
    expect(screen.getAllByTestId(testId)[0]).toHaveTextContent(expectedText, {exact: typeof expectedText === 'string'});
}
