/** The Services of core/ports/services.js, for a browser. */
import {del, get, set} from 'idb-keyval';
import {openSqlRepository} from 'infra/database/openRepository';
import {loadSqlJsDriver} from './sqlJsDriver';

const DATABASE_KEY = 'database';

/** Returns a commit listener that copies the database to IndexedDB. Commits during one copy share the next. */
function createDatabaseWriter() {
    let isWriting = false;
    let isStale = false;
    return async (exportBytes) => {
        isStale = true;
        if (isWriting) {
            return;
        }
        isWriting = true;
        try {
            while (isStale) {
                isStale = false;
                await set(DATABASE_KEY, exportBytes());
            }
        } finally {
            isWriting = false;
        }
    };
}

function toPickedFile(file) {
    return {name: file.name, getSize: async () => file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()), release: async () => {}};
}

function pickFiles({allowMultiple}) {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), {type: 'file', multiple: allowMultiple});
        input.addEventListener('change', () => resolve([...input.files].map(toPickedFile)));
        input.addEventListener('cancel', () => resolve([]));
        input.click();
    });
}

async function saveFile({name, text}) {
    Object.assign(document.createElement('a'), {download: name, href: URL.createObjectURL(new Blob([text]))}).click();
    return true;
}

export const previewServices = {
    openRepository: async () => openSqlRepository(await loadSqlJsDriver(await get(DATABASE_KEY), createDatabaseWriter())),
    pickFiles,
    saveFile,
    archiveStorage: {loadBytes: get, saveBytes: set, removeBytes: del},
    setKeepAwake: () => {},
};
