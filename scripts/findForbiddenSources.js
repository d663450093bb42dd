const FORBIDDEN_PATTERNS = [
    /^(dev|test|benchmarks)\//,
    /(^|\/)__tests__\//,
    /\.mtf$/i,
    /(^|\/)node_modules\/(react-native-web|react-dom|sql\.js|idb-keyval)\//,
];

/** Returns the `sourcePaths` (relative to the project root, with forward slashes) that a release bundle must not contain. */
function findForbiddenSources(sourcePaths) {
    return sourcePaths.filter((sourcePath) => FORBIDDEN_PATTERNS.some((pattern) => pattern.test(sourcePath)));
}

module.exports = {findForbiddenSources};
