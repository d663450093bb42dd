const fs = require('node:fs');
const path = require('node:path');
const {dependencies} = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const LICENSE_FILE_PATTERN = /^licen[cs]e(\.md|\.txt)?$/i;
const COPYRIGHT_LINE_PATTERN = /^Copyright (\(c\)|\(C\)|©|\d{4}).*$/gm;

/** Returns the text of `file` with LF line endings and no indentation. */
function readText(file) {
    const lines = fs.readFileSync(file, 'utf8').trim().split('\n');
    return lines.map((line) => line.trim()).join('\n');
}

/** Joins the lines of each paragraph of `text`, so that the screen wraps it to its own width. */
function unwrapParagraphs(text) {
    const paragraphs = text.split(/\n{2,}/);
    return paragraphs.map((paragraph) => paragraph.replaceAll('\n', ' ')).join('\n\n');
}

/** For a package that publishes no license file: its declared author, followed by the standard terms of its declared license. */
function composeLicenseText({author, license}) {
    const authorName = author.replace(/ [<(].*/, '');
    return `Copyright (c) ${authorName}\n\n${readText(path.join(__dirname, 'licenses', `${license}.txt`))}`;
}

function createEntry(name, license, text) {
    const copyrightLines = text.match(COPYRIGHT_LINE_PATTERN);
    if (!copyrightLines) {
        throw new Error(`The license text of ${name} has no copyright line.`);
    }
    return {name, license, copyright: copyrightLines.join('\n'), text: unwrapParagraphs(text)};
}

function createPackageEntry(name) {
    const packageDirectory = path.join(ROOT_DIRECTORY, 'node_modules', name);
    const manifest = require(path.join(packageDirectory, 'package.json'));
    const licenseFileName = fs.readdirSync(packageDirectory).find((fileName) => LICENSE_FILE_PATTERN.test(fileName));
    const text = licenseFileName ? readText(path.join(packageDirectory, licenseFileName)) : composeLicenseText(manifest);

    return createEntry(name, manifest.license, text);
}

/** Returns `{name, license, copyright, text}` for the bundled fonts and each runtime dependency in package.json. */
function collectLicenses() {
    const fontEntry = createEntry('Barlow fonts', 'OFL-1.1', readText(path.join(ROOT_DIRECTORY, 'assets/fonts/OFL.txt')));
    return [fontEntry, ...Object.keys(dependencies).map(createPackageEntry)];
}

module.exports = {collectLicenses};
