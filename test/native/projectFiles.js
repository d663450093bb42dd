import fs from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

export function resolveProjectPath(...segments) {
    return path.resolve(ROOT_DIRECTORY, ...segments);
}

export function readProjectFile(...segments) {
    return fs.readFileSync(resolveProjectPath(...segments), 'utf8');
}

/** Returns the first capture group of every match of the global `pattern` in `text`. */
export function findCaptures(text, pattern) {
    return [...text.matchAll(pattern)].map((match) => match[1]);
}
