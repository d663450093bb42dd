// Builds the release bundle of each platform into build/, compiles it to Hermes bytecode and checks its sources.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {findForbiddenSources} = require('./findForbiddenSources');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const HERMESC_BY_HOST = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

function resolvePackageFile(packageName, file) {
    return path.join(path.dirname(require.resolve(`${packageName}/package.json`)), file);
}

function runCommand(executable, commandArguments) {
    execFileSync(executable, commandArguments, {cwd: ROOT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit']});
}

/** Uses the options of React Native's Gradle and Xcode builds, which leave minification to Hermes. */
function buildBundle(platform) {
    const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
    const bundleFile = path.join(outputDirectory, 'index.bundle');
    const sourceMapFile = `${bundleFile}.map`;
    const bytecodeFile = `${bundleFile}.hbc`;

    fs.rmSync(outputDirectory, {recursive: true, force: true});
    fs.mkdirSync(outputDirectory, {recursive: true});
    runCommand(process.execPath, [
        resolvePackageFile('react-native', 'cli.js'),
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${bundleFile}`,
        `--sourcemap-output=${sourceMapFile}`,
        `--assets-dest=${outputDirectory}`,
    ]);
    const hermesc = resolvePackageFile('hermes-compiler', `hermesc/${HERMESC_BY_HOST[process.platform]}`);
    runCommand(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodeFile, bundleFile]);

    return {bundleFile, sourceMapFile, bytecodeFile};
}

function readSourcePaths(sourceMapFile) {
    const {sources} = JSON.parse(fs.readFileSync(sourceMapFile, 'utf8'));
    return sources.map((source) => path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

function formatFileSize(file) {
    return `${(fs.statSync(file).size / 1e6).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
    const {bundleFile, sourceMapFile, bytecodeFile} = buildBundle(platform);
    const sourcePaths = readSourcePaths(sourceMapFile);
    console.log(`${platform}: ${sourcePaths.length} modules, JavaScript ${formatFileSize(bundleFile)}, bytecode ${formatFileSize(bytecodeFile)}`);

    for (const sourcePath of findForbiddenSources(sourcePaths)) {
        console.error(`The ${platform} release bundle contains the forbidden source ${sourcePath}.`);
        process.exitCode = 1;
    }
}
