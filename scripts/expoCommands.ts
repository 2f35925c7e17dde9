import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export interface AndroidBundle {
  bytecodeBytes: number;
  /** The source file of each module, relative to the project root. */
  sourcePaths: string[];
}

export interface AutolinkedLibrary {
  name: string;
  androidDirectory: string;
}

interface ExpoModulesOutput {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfigOutput {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

/** Runs one of the `expo` package's executables offline and returns its standard output. */
export function runExpoCommand(
  executable: 'cli' | 'autolinking',
  args: string[],
  projectRoot = PROJECT_ROOT,
): string {
  const executablePath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', executable);
  return execFileSync(process.execPath, [executablePath, ...args], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function exportAndroidBundle(): AndroidBundle {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sparekeep-export-'));
  try {
    const options = ['--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
    runExpoCommand('cli', ['export', ...options]);

    const bundleDirectory = path.join(outputDirectory, '_expo/static/js/android');
    const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
    if (!bundleName) throw new Error(`expo export wrote no .hbc file to ${bundleDirectory}.`);

    const bundlePath = path.join(bundleDirectory, bundleName);
    const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    return {
      bytecodeBytes: statSync(bundlePath).size,
      sourcePaths: sourceMap.sources.map((source) => source.replace(/^\//, '')),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Lists the Android projects that Gradle links into the app, React Native's own included. */
export function listAutolinkedLibraries(): AutolinkedLibrary[] {
  const runAutolinking = (command: string) =>
    JSON.parse(runExpoCommand('autolinking', [command, '--platform', 'android', '--json']));
  const { modules }: ExpoModulesOutput = runAutolinking('resolve');
  const { reactNativePath, dependencies }: ReactNativeConfigOutput =
    runAutolinking('react-native-config');

  return [
    { name: 'react-native', androidDirectory: path.join(reactNativePath, 'ReactAndroid') },
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({ name: packageName, androidDirectory: sourceDir })),
    ),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      androidDirectory: platforms.android.sourceDir,
    })),
  ];
}
