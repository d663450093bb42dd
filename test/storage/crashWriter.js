/** The process that killedWriter.test.js kills. It performs the steps of a JSON file, and prints one byte after each has returned. */
import {readFileSync, writeSync} from 'node:fs';
import {performStep} from 'test/fixtures/randomSteps';
import {createTestStore} from 'test/fixtures/stores';
import {openSqliteRepository} from './sqliteDriver';

const STANDARD_OUTPUT = 1;

const [databasePath, stepsPath] = process.argv.slice(2);
const store = createTestStore(openSqliteRepository(databasePath).repository);
for (const step of JSON.parse(readFileSync(stepsPath, 'utf8'))) {
    performStep(store, step);
    writeSync(STANDARD_OUTPUT, '.');
}
// Stays alive until it is killed.
process.stdin.resume();
