import {name as componentName} from '../../app.json';
import {version} from '../../package.json';
import {findCaptures, readProjectFile} from './projectFiles';

test('the package version has three numbers below 1000, as the Android versionCode formula requires', () => {
    expect(version).toMatch(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/);
});

test('both iOS build configurations have the package version', () => {
    const iosVersions = findCaptures(readProjectFile('ios/Ironsheet.xcodeproj/project.pbxproj'), /MARKETING_VERSION = (.+);/g);

    expect(iosVersions).toEqual([version, version]);
});

test.each([
    ['android/app/src/main/java/com/ironsheet/MainActivity.kt', /getMainComponentName\(\): String = "(.+)"/g],
    ['ios/Ironsheet/AppDelegate.swift', /withModuleName: "(.+)"/g],
])('%s starts the component named in app.json', (file, pattern) => {
    expect(findCaptures(readProjectFile(file), pattern)).toEqual([componentName]);
});
