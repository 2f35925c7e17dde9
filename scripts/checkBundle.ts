import licenses from '@/config/licenses.json';

import { findBundleViolations } from './bundleRules';
import { exportAndroidBundle } from './expoCommands';

const bundle = exportAndroidBundle();
console.log(`Android bundle: ${bundle.bytecodeBytes} bytes, ${bundle.sourcePaths.length} modules.`);

const licensedNames = licenses.packages.map(({ name }) => name);
for (const violation of findBundleViolations(bundle, licensedNames)) {
  console.error(violation);
  process.exitCode = 1;
}
