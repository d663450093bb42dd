import fs from 'node:fs';
import {readProjectFile, resolveProjectPath} from './projectFiles';

const fontFileNames = fs.readdirSync(resolveProjectPath('assets/fonts')).filter((fileName) => fileName.endsWith('.ttf'));

describe.each(fontFileNames)('%s', (fileName) => {
    test('has an identical copy in the Android assets', () => {
        const sourceBytes = fs.readFileSync(resolveProjectPath('assets/fonts', fileName));
        const linkedBytes = fs.readFileSync(resolveProjectPath('android/app/src/main/assets/fonts', fileName));

        expect(linkedBytes.equals(sourceBytes)).toBe(true);
    });

    test('is a resource of the iOS target', () => {
        expect(readProjectFile('ios/Ironsheet.xcodeproj/project.pbxproj')).toContain(`/* ${fileName} in Resources */,`);
    });

    test('is listed in UIAppFonts', () => {
        const [fontList] = readProjectFile('ios/Ironsheet/Info.plist').match(/<key>UIAppFonts<\/key>.*?<\/array>/s);

        expect(fontList).toContain(`<string>${fileName}</string>`);
    });
});
