import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import {findCaptures, readProjectFile, resolveProjectPath, ROOT_DIRECTORY} from './projectFiles';

const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;
const REMOVED_PERMISSION_PATTERN = /<uses-permission android:name="([^"]+)" tools:node="remove"/g;

/** Returns the manifests of React Native and of every library that autolinking adds to the Android project. */
function listDependencyManifests() {
    const output = execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {cwd: ROOT_DIRECTORY, encoding: 'utf8'});
    const libraryDirectories = Object.values(JSON.parse(output).dependencies).flatMap(({platforms}) => platforms.android?.sourceDir ?? []);

    return ['node_modules/react-native/ReactAndroid', ...libraryDirectories].flatMap((directory) =>
        fs
            .readdirSync(resolveProjectPath(directory, 'src/main'))
            .filter((fileName) => fileName.startsWith('AndroidManifest'))
            .map((fileName) => resolveProjectPath(directory, 'src/main', fileName)),
    );
}

function readPermissions(manifestFile) {
    return findCaptures(readProjectFile(manifestFile), PERMISSION_PATTERN);
}

test('the release manifest removes exactly the permissions that dependencies declare', () => {
    const declaredPermissions = listDependencyManifests().flatMap(readPermissions);
    const removedPermissions = findCaptures(readProjectFile('android/app/src/release/AndroidManifest.xml'), REMOVED_PERMISSION_PATTERN);

    expect(new Set(removedPermissions)).toEqual(new Set(declaredPermissions));
});

test('the main manifest declares no permission', () => {
    expect(readPermissions('android/app/src/main/AndroidManifest.xml')).toEqual([]);
});

test('the debug manifest declares only INTERNET', () => {
    expect(readPermissions('android/app/src/debug/AndroidManifest.xml')).toEqual(['android.permission.INTERNET']);
});
