import {NitroSQLite, open} from 'react-native-nitro-sqlite';

const DATABASE_NAME = 'ironsheet.db';

/** The native connection survives a JavaScript reload and would make `open` fail. */
function closeStaleConnection() {
    try {
        NitroSQLite.native.close(DATABASE_NAME);
    } catch {
        // `close` throws when there is no connection, which is the usual case.
    }
}

/** Returns the SqlDriver of the phone. */
export function openNitroDriver() {
    closeStaleConnection();
    const connection = open({name: DATABASE_NAME});
    return {
        query: (sql, parameters) => connection.execute(sql, parameters).rows._array,
        // Unlike `transaction`, `executeBatch` is synchronous and also rolls back when COMMIT fails.
        executeBatch: (statements) => {
            // An empty `params` could be read as a list of zero parameter sets, which would skip the statement.
            connection.executeBatch(statements.map(({sql, parameters}) => (parameters.length === 0 ? {query: sql} : {query: sql, params: parameters})));
        },
        close: () => connection.close(),
    };
}
