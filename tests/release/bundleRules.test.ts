import { findBundleViolations, findPackages } from '@/scripts/bundleRules';

function createBundle(sourcePaths: string[], bytecodeBytes = 3_500_000) {
  return { bytecodeBytes, sourcePaths: ['index.ts', ...sourcePaths] };
}

describe('findBundleViolations', () => {
  it('accepts a bundle at the size limit whose packages are all listed', () => {
    const bundle = createBundle(['app/App.tsx', 'node_modules/expo/src/dev/index.ts']);
    expect(findBundleViolations(bundle, ['expo'])).toEqual([]);
  });

  it('reports a module from dev/', () => {
    expect(findBundleViolations(createBundle(['dev/sample.ts']), [])).toEqual([
      expect.stringContaining('dev/sample.ts'),
    ]);
  });

  it('reports bytecode above 3.5 MB', () => {
    expect(findBundleViolations(createBundle([], 3_500_001), [])).toEqual([
      expect.stringContaining('3500001 bytes'),
    ]);
  });

  it('reports a bundled package without a licence entry', () => {
    expect(findBundleViolations(createBundle(['node_modules/color/index.js']), [])).toEqual([
      expect.stringContaining('color is not in config/licenses.json'),
    ]);
  });

  it('reports source paths that are not relative to the project root', () => {
    const bundle = { bytecodeBytes: 1, sourcePaths: ['project/index.ts', 'project/dev/sample.ts'] };
    expect(findBundleViolations(bundle, [])).toEqual([expect.stringContaining('index.ts')]);
  });
});

describe('findPackages', () => {
  it('returns the innermost package once', () => {
    const directory = 'node_modules/expo/node_modules/@expo/cli';
    expect(findPackages([`${directory}/a.js`, `${directory}/b.js`, 'app/App.tsx'])).toEqual([
      { name: '@expo/cli', directory },
    ]);
  });
});
