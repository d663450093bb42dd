// Renders assets/icon.svg into the app icons and launch logos of both native projects. Requires `chromium` on PATH.
const fs = require('node:fs');
const path = require('node:path');
const {launchChromium} = require('./chromium');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/Ironsheet/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

// Android masks the full canvas itself. The other icons show only its central 72 units.
const FULL_VIEW_BOX = '0 0 108 108';
const CROPPED_VIEW_BOX = '18 18 72 72';

const HIDE_BACKGROUND = '#background {display: none}';
const HIDE_MECH = '#mech {display: none}';
const MONOCHROME = '#mech {filter: brightness(0)}';
const GRAYSCALE_ON_BLACK = 'svg {background: #000; --intact: #d6d6d6; --intact-shade: #a8a8a8; --damaged: #fff; --damaged-shade: #e4e4e4}';
const ROUNDED_SQUARE_MASK = 'svg {clip-path: inset(4% round 18%)}';
const CIRCLE_MASK = 'svg {clip-path: circle(48%)}';

const PLAY_STORE_ICON = {file: 'assets/play-store-icon.png', size: 512, viewBox: CROPPED_VIEW_BOX, styles: []};

function listAndroidImages([density, scale]) {
    const mipmaps = `${ANDROID_RESOURCES}/mipmap-${density}`;
    const adaptiveLayer = {size: 108 * scale, viewBox: FULL_VIEW_BOX};
    const legacyIcon = {size: 48 * scale, viewBox: CROPPED_VIEW_BOX};

    return [
        {...adaptiveLayer, file: `${mipmaps}/ic_launcher_background.png`, styles: [HIDE_MECH]},
        {...adaptiveLayer, file: `${mipmaps}/ic_launcher_foreground.png`, styles: [HIDE_BACKGROUND]},
        {...adaptiveLayer, file: `${mipmaps}/ic_launcher_monochrome.png`, styles: [HIDE_BACKGROUND, MONOCHROME]},
        {...legacyIcon, file: `${mipmaps}/ic_launcher.png`, styles: [ROUNDED_SQUARE_MASK]},
        {...legacyIcon, file: `${mipmaps}/ic_launcher_round.png`, styles: [CIRCLE_MASK]},
        {file: `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`, size: 288 * scale, viewBox: FULL_VIEW_BOX, styles: [HIDE_BACKGROUND]},
    ];
}

function listIosImages() {
    const appIcons = `${IOS_CATALOG}/AppIcon.appiconset`;
    const appIcon = {size: 1024, viewBox: CROPPED_VIEW_BOX};
    const launchLogo = {viewBox: CROPPED_VIEW_BOX, styles: [HIDE_BACKGROUND]};

    return [
        {...appIcon, file: `${appIcons}/AppIcon.png`, styles: []},
        {...appIcon, file: `${appIcons}/AppIconDark.png`, styles: [HIDE_BACKGROUND]},
        {...appIcon, file: `${appIcons}/AppIconTinted.png`, styles: [HIDE_BACKGROUND, GRAYSCALE_ON_BLACK]},
        ...IOS_SCALES.map((scale) => ({...launchLogo, file: `${IOS_CATALOG}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`, size: 192 * scale})),
    ];
}

async function renderImage(page, svg, {file, size, viewBox, styles}) {
    await page.setViewportSize({width: size, height: size});
    await page.setContent(`<style>body {margin: 0} svg {display: block} ${styles.join(' ')}</style>${svg}`);
    await page.locator('svg').evaluate((element, value) => element.setAttribute('viewBox', value), viewBox);
    await page.screenshot({path: path.join(ROOT_DIRECTORY, file), omitBackground: true});
}

async function renderIcons() {
    const svg = fs.readFileSync(path.join(ROOT_DIRECTORY, 'assets/icon.svg'), 'utf8');
    const images = [...Object.entries(ANDROID_SCALES).flatMap(listAndroidImages), ...listIosImages(), PLAY_STORE_ICON];
    const browser = await launchChromium();

    try {
        const page = await browser.newPage();
        for (const image of images) {
            await renderImage(page, svg, image);
        }
    } finally {
        await browser.close();
    }
    console.log(`Rendered ${images.length} images.`);
}

renderIcons();
