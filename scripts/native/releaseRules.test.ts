import { findBundleViolations, findLinkViolations } from './releaseRules';

const VALID_BUNDLE = {
  platform: 'ios',
  sourcePaths: ['index.js', 'content/allChapters.ts', 'node_modules/library/dev/index.js'],
  bytecodeBytes: 4_999_999,
};

describe('findBundleViolations', () => {
  test('accepts a valid bundle', () => {
    expect(findBundleViolations(VALID_BUNDLE)).toEqual([]);
  });

  test.each([
    'dev/main.tsx',
    'test/support/clock.ts',
    'node_modules/sql.js/dist/sql-wasm.js',
    'node_modules/library/node_modules/react-native-web/dist/index.js',
  ])('rejects a bundle that contains %s', sourcePath => {
    const bundle = { ...VALID_BUNDLE, sourcePaths: [...VALID_BUNDLE.sourcePaths, sourcePath] };
    expect(findBundleViolations(bundle)).toEqual([`ios: bundle contains ${sourcePath}`]);
  });

  test('rejects a bundle without the chapters', () => {
    expect(findBundleViolations({ ...VALID_BUNDLE, sourcePaths: ['index.js'] })).toEqual([
      'ios: bundle lacks content/allChapters.ts',
    ]);
  });

  test('rejects bytecode of exactly 5 MB', () => {
    expect(findBundleViolations({ ...VALID_BUNDLE, bytecodeBytes: 5_000_000 })).toEqual([
      'ios: bytecode is 5000000 bytes, expected under 5000000',
    ]);
  });
});

describe('findLinkViolations', () => {
  test('reports the platform on which a package is not linked', () => {
    const config = { dependencies: { library: { platforms: { android: {}, ios: null } } } };
    expect(findLinkViolations(['library'], config)).toEqual(['ios: library is not autolinked']);
  });

  test('reports both platforms for a package that autolinking omits', () => {
    expect(findLinkViolations(['library'], { dependencies: {} })).toHaveLength(2);
  });
});
