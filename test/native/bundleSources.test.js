import {findForbiddenSources} from '../../scripts/findForbiddenSources';

test.each([
    'dev/index.js',
    'test/fixtures/units.js',
    'benchmarks/run.js',
    'src/core/mtf/__tests__/fixtures.js',
    'assets/Unit.MTF',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/react-dom/index.js',
    'node_modules/sql.js/dist/sql-wasm.js',
    'node_modules/parent/node_modules/idb-keyval/dist/index.js',
])('a release bundle must not contain %s', (sourcePath) => {
    expect(findForbiddenSources([sourcePath])).toEqual([sourcePath]);
});

test.each(['index.js', 'src/core/mtf/index.js', 'node_modules/react-native/index.js', 'node_modules/library/dev/warnings.js'])(
    'a release bundle may contain %s',
    (sourcePath) => {
        expect(findForbiddenSources([sourcePath])).toEqual([]);
    },
);
