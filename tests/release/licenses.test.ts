import licenses from '@/config/licenses.json';
import lockfile from '@/package-lock.json';
import packageManifest from '@/package.json';
import { findPackages } from '@/scripts/bundleRules';
import {
  buildLicenseCatalog,
  parseLicenseFile,
  type PackageLicense,
} from '@/scripts/licenseCatalog';

function createPackageLicense(overrides: Partial<PackageLicense>): PackageLicense {
  return {
    name: 'a',
    version: '1.0.0',
    license: 'MIT',
    copyright: '',
    text: 'Terms',
    ...overrides,
  };
}

describe('config/licenses.json (update it with npm run generate:licenses)', () => {
  it('lists every dependency in package.json', () => {
    const listedNames = licenses.packages.map(({ name }) => name);
    const dependencyNames = Object.keys(packageManifest.dependencies);
    expect(dependencyNames.filter((name) => !listedNames.includes(name))).toEqual([]);
  });

  it('lists only versions that are in the lockfile', () => {
    const lockedIds = Object.entries(lockfile.packages).flatMap(([directory, { version }]) =>
      findPackages([directory]).map(({ name }) => `${name}@${version}`),
    );
    const listedIds = licenses.packages.map(({ name, version }) => `${name}@${version}`);
    expect(listedIds.filter((id) => !lockedIds.includes(id))).toEqual([]);
  });
});

describe('parseLicenseFile', () => {
  it('separates the copyright lines from the terms', () => {
    const content = 'MIT License\n\nCopyright (c) 2020 A\nCopyright 2021 B\n\nTerms.\n';
    expect(parseLicenseFile(content)).toEqual({
      copyright: 'Copyright (c) 2020 A\nCopyright 2021 B',
      text: 'Terms.',
    });
  });

  it('unwraps lines and keeps paragraphs', () => {
    const content = 'The above\r\ncopyright notice stays.\r\n\r\nTHE\r\nCOPYRIGHT HOLDERS.';
    expect(parseLicenseFile(content).text).toBe(
      'The above copyright notice stays.\n\nTHE COPYRIGHT HOLDERS.',
    );
  });
});

describe('buildLicenseCatalog', () => {
  it('stores each distinct text once', () => {
    const catalog = buildLicenseCatalog(
      ['First', 'Second', 'First'].map((text) => createPackageLicense({ text })),
    );
    expect(catalog.texts).toEqual(['First', 'Second']);
    expect(catalog.packages.map(({ textIndex }) => textIndex)).toEqual([0, 1, 0]);
  });

  it('gives a package without a licence file the text of the same licence', () => {
    const catalog = buildLicenseCatalog([
      createPackageLicense({ license: 'ISC', text: 'ISC' }),
      createPackageLicense({ text: null }),
      createPackageLicense({ text: 'MIT terms' }),
    ]);
    expect(catalog.packages.map(({ textIndex }) => textIndex)).toEqual([0, 1, 1]);
  });

  it('throws when no text exists for a licence', () => {
    expect(() => buildLicenseCatalog([createPackageLicense({ name: 'b', text: null })])).toThrow(
      'b has no licence file',
    );
  });
});
