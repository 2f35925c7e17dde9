import type { AndroidBundle } from './expoCommands';

const MAX_BYTECODE_BYTES = 3_500_000;
const TOOLING_PATH_PATTERN = /^(benchmarks|dev|e2e|scripts|tests)\//;
const PACKAGE_PATH_PATTERN = /^(?:.*\/)?node_modules\/((?:@[^/]+\/)?[^/]+)/;

export interface PackageLocation {
  name: string;
  directory: string;
}

/** Returns the innermost npm package that contains each path, without duplicates. */
export function findPackages(filePaths: string[]): PackageLocation[] {
  const packagesByDirectory = new Map<string, PackageLocation>();
  for (const filePath of filePaths) {
    const [directory, name] = PACKAGE_PATH_PATTERN.exec(filePath) ?? [];
    if (directory && name) packagesByDirectory.set(directory, { name, directory });
  }
  return [...packagesByDirectory.values()];
}

/** Returns one message per reason why `bundle` must not ship. */
export function findBundleViolations(bundle: AndroidBundle, licensedNames: string[]): string[] {
  const { bytecodeBytes, sourcePaths } = bundle;
  const violations = [
    ...sourcePaths
      .filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath))
      .map((sourcePath) => `${sourcePath} is development tooling and must not be bundled.`),
    ...findPackages(sourcePaths)
      .filter(({ name }) => !licensedNames.includes(name))
      .map(({ name }) => `${name} is not in config/licenses.json. Run npm run generate:licenses.`),
  ];
  // Without this check, a change in the source map's path format would disable the rules above.
  if (!sourcePaths.includes('index.ts')) violations.push('The source map does not list index.ts.');
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    violations.push(`The bytecode has ${bytecodeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}.`);
  }
  return violations;
}
