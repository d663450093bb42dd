import initSqlJs from 'sql.js';

const WASM_URL = '/node_modules/sql.js/dist/sql-wasm-browser.wasm';

/** Resolves to a function that opens an SqlDriver on `bytes`. `onCommit(exportBytes)` is called after each transaction. */
export async function loadSqlJsDriver(bytes, onCommit) {
    const sqlJs = await initSqlJs({locateFile: () => WASM_URL});
    return () => {
        const database = new sqlJs.Database(bytes);

        function query(sql, parameters) {
            const statement = database.prepare(sql, parameters);
            const rows = [];
            try {
                while (statement.step()) {
                    rows.push(statement.getAsObject());
                }
            } finally {
                statement.free();
            }
            return rows;
        }

        function exportBytes() {
            const exportedBytes = database.export();
            // `export` reopens the connection, which resets its pragmas.
            query('PRAGMA foreign_keys = ON');
            return exportedBytes;
        }

        function executeBatch(statements) {
            query('BEGIN');
            try {
                statements.forEach(({sql, parameters}) => query(sql, parameters));
                query('COMMIT');
            } catch (error) {
                query('ROLLBACK');
                throw error;
            }
            onCommit(exportBytes);
        }

        return {query, executeBatch, close: () => database.close()};
    };
}
