import { writeFileSync } from 'node:fs';
import path from 'node:path';

import packageManifest from '@/package.json';

import { findPackages } from './bundleRules';
import { exportAndroidBundle, listAutolinkedLibraries, PROJECT_ROOT } from './expoCommands';
import { buildLicenseCatalog, readPackageLicense } from './licenseCatalog';

// The dependency tree also holds Expo's build tools, so the list comes from what is shipped.
const shippedPaths = [
  ...Object.keys(packageManifest.dependencies).map((name) => `node_modules/${name}`),
  ...exportAndroidBundle().sourcePaths,
  ...listAutolinkedLibraries().map(({ androidDirectory }) =>
    path.relative(PROJECT_ROOT, androidDirectory).replaceAll(path.sep, '/'),
  ),
];

const packageLicenses = findPackages(shippedPaths)
  .map(({ directory }) => readPackageLicense(path.join(PROJECT_ROOT, directory)))
  .sort((left, right) => left.name.localeCompare(right.name, 'en'));

writeFileSync(
  path.join(PROJECT_ROOT, 'config/licenses.json'),
  `${JSON.stringify(buildLicenseCatalog(packageLicenses), null, 2)}\n`,
);
