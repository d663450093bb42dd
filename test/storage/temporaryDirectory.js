import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

/** Gives the test file a directory that is deleted after it. Returns a function that makes a new file path inside. */
export function setUpTemporaryDirectory() {
    let directory;
    let fileCount = 0;
    beforeAll(() => {
        directory = mkdtempSync(path.join(tmpdir(), 'ironsheet-'));
    });
    afterAll(() => rmSync(directory, {recursive: true}));
    return () => path.join(directory, `${++fileCount}.db`);
}
