import fs from 'node:fs';
import {resolveProjectPath} from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

test('the iOS icon has no alpha channel, which App Store Connect would reject', () => {
    const bytes = fs.readFileSync(resolveProjectPath('ios/Ironsheet/Images.xcassets/AppIcon.appiconset/AppIcon.png'));

    expect(bytes[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});
