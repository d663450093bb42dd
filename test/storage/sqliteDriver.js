import Database from 'better-sqlite3';
import {openSqlRepository} from 'infra/database/openRepository';

/**
 * An SqlDriver on better-sqlite3 that follows nitro-sqlite: foreign keys start off, every statement is prepared anew, and a batch
 * rolls back on any error. `onStatement(sql)` runs before each statement, BEGIN and COMMIT included, and may throw to fail it.
 */
export function openSqliteDriver(filePath = ':memory:', onStatement = () => {}) {
    const database = new Database(filePath);
    database.pragma('foreign_keys = OFF');

    function query(sql, parameters = []) {
        onStatement(sql, parameters);
        const statement = database.prepare(sql);
        if (statement.reader) {
            return statement.all(parameters);
        }
        statement.run(parameters);
        return [];
    }

    function executeBatch(statements) {
        try {
            query('BEGIN EXCLUSIVE');
            statements.forEach(({sql, parameters}) => query(sql, parameters));
            query('COMMIT');
        } catch (error) {
            if (database.inTransaction) {
                database.exec('ROLLBACK');
            }
            throw error;
        }
    }

    return {query, executeBatch, close: () => database.close()};
}

/** Returns the SQL repository, and the driver under it. */
export function openSqliteRepository(filePath, onStatement) {
    const driver = openSqliteDriver(filePath, onStatement);
    return {driver, repository: openSqlRepository(() => driver)};
}
