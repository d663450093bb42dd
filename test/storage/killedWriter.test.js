import {transformFileSync} from '@babel/core';
import fc from 'fast-check';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {copyFileSync, cpSync, mkdirSync, readdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {ALL_ACTIONS, performStep, sampleSteps} from 'test/fixtures/randomSteps';
import {createSampleStore, dumpRepository} from 'test/fixtures/stores';
import {createInMemoryRepository} from './inMemoryRepository';
import {openSqliteRepository} from './sqliteDriver';
import {setUpTemporaryDirectory} from './temporaryDirectory';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/crashWriter');
const SAMPLE_NAMES = ['warden', 'brawler'];
const KILL_COUNT = 200;
const PARALLEL_WRITER_COUNT = 4;
const STEP_COUNT = 400;
const LAST_KILL_STEP = 100;
const SEED = 61;
const TIMEOUT_MS = 300000;

const createFilePath = setUpTemporaryDirectory();

/** Compiles the writer ahead, since starting Babel in each process would take minutes. Returns its path. */
function compileWriter() {
    for (const directory of ['src/core', 'src/infra/database', 'test/fixtures', 'test/storage']) {
        const filePaths = readdirSync(path.join(PROJECT_DIRECTORY, directory), {recursive: true}).filter((name) => /(?<!\.test)\.js$/.test(name));
        for (const filePath of filePaths) {
            const outputPath = path.join(OUTPUT_DIRECTORY, directory, filePath);
            mkdirSync(path.dirname(outputPath), {recursive: true});
            writeFileSync(outputPath, transformFileSync(path.join(PROJECT_DIRECTORY, directory, filePath)).code);
        }
    }
    cpSync(path.join(PROJECT_DIRECTORY, 'dev/samples'), path.join(OUTPUT_DIRECTORY, 'dev/samples'), {recursive: true});
    return path.join(OUTPUT_DIRECTORY, 'test/storage/crashWriter.js');
}

/** Returns the content of the repository before the first step and after each. */
function getExpectedContents(steps) {
    const repository = createInMemoryRepository();
    const store = createSampleStore(SAMPLE_NAMES, repository);
    const initialContent = dumpRepository(repository);
    const laterContents = steps.map((step) => {
        performStep(store, step);
        return dumpRepository(repository);
    });
    return [initialContent, ...laterContents];
}

/** Kills the writer once it has acknowledged `killStep` steps; it runs on until the signal lands. Returns the steps acknowledged. */
async function killWriter(writerArguments, killStep) {
    const writer = spawn(process.execPath, writerArguments, {stdio: ['pipe', 'pipe', 'inherit']});
    let acknowledgedCount = 0;
    writer.stdout.on('data', (bytes) => {
        acknowledgedCount += bytes.length;
        if (acknowledgedCount >= killStep) {
            writer.kill('SIGKILL');
        }
    });
    const [, signal] = await once(writer, 'close');
    expect(signal).toBe('SIGKILL');
    return acknowledgedCount;
}

test(
    'a killed writer leaves an intact database with every acknowledged action and no partial one',
    async () => {
        const steps = sampleSteps(ALL_ACTIONS, STEP_COUNT, SEED);
        const expectedContents = getExpectedContents(steps);
        const [writerPath, templatePath, stepsPath] = [compileWriter(), createFilePath(), createFilePath()];
        writeFileSync(stepsPath, JSON.stringify(steps));
        const template = openSqliteRepository(templatePath).repository;
        createSampleStore(SAMPLE_NAMES, template);
        template.close();
        const killSteps = fc.sample(fc.integer({min: 1, max: LAST_KILL_STEP}), {numRuns: KILL_COUNT, seed: SEED, unbiased: true});

        async function runRounds() {
            while (killSteps.length > 0) {
                const databasePath = createFilePath();
                copyFileSync(templatePath, databasePath);
                const acknowledgedCount = await killWriter([writerPath, databasePath, stepsPath], killSteps.pop());
                const {driver, repository} = openSqliteRepository(databasePath);
                const content = dumpRepository(repository);
                expect(driver.query('PRAGMA integrity_check')).toEqual([{integrity_check: 'ok'}]);
                // The step in progress may have committed without being acknowledged.
                expect(expectedContents.slice(acknowledgedCount, acknowledgedCount + 2)).toContainEqual(content);
                repository.close();
            }
        }

        await Promise.all(Array.from({length: PARALLEL_WRITER_COUNT}, runRounds));
    },
    TIMEOUT_MS,
);
