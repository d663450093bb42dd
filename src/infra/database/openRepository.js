/**
 * The connection that the SQL repository runs on. Each `sql` is a single statement; parameters are strings, numbers or null.
 *
 * @typedef {object} SqlDriver
 * @property {(sql: string, parameters?: Array) => object[]} query Runs outside a transaction and returns the rows.
 * @property {(statements: {sql: string, parameters: Array}[]) => void} executeBatch Runs a non-empty list as one transaction.
 * @property {() => void} close
 */
import {RepositoryOpenError} from 'core/ports/repository';
import {MIGRATIONS} from './migrations';
import {createSqlRepository} from './sqlRepository';

function runStep(errorCode, step) {
    try {
        return step();
    } catch (error) {
        throw new RepositoryOpenError(errorCode, error.message);
    }
}

function readVersion(driver) {
    // Reading the schema is what makes SQLite notice a damaged file.
    driver.query('SELECT count(*) FROM sqlite_schema');
    return driver.query('PRAGMA user_version')[0].user_version;
}

function prepareDatabase(driver, migrations) {
    const version = runStep('CORRUPT', () => readVersion(driver));
    if (version > migrations.length) {
        throw new RepositoryOpenError('NEWER_VERSION', `user_version ${version} is above the supported ${migrations.length}`);
    }
    if (version < migrations.length) {
        const statements = [...migrations.slice(version).flat(), `PRAGMA user_version = ${migrations.length}`];
        runStep('MIGRATION_FAILED', () => driver.executeBatch(statements.map((sql) => ({sql, parameters: []}))));
    }
    // Last, because switching to WAL writes to the file, and a file that fails a check must stay untouched.
    runStep('OPEN_FAILED', () => ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'].forEach((setting) => driver.query(`PRAGMA ${setting}`)));
}

/** Opens a connection, brings its schema up to date and returns the repository. Throws RepositoryOpenError, leaving the file as it was. */
export function openSqlRepository(openDriver, migrations = MIGRATIONS) {
    const driver = runStep('OPEN_FAILED', openDriver);
    try {
        prepareDatabase(driver, migrations);
    } catch (error) {
        driver.close();
        throw error;
    }
    return createSqlRepository(driver);
}
