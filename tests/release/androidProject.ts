import { cpSync, existsSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { listAutolinkedLibraries, PROJECT_ROOT, runExpoCommand } from '@/scripts/expoCommands';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];
const COMPONENT_TAGS = ['activity', 'activity-alias', 'provider', 'receiver', 'service'];

/** An element as xml2js parses it: attributes in `$`, and children by tag name. */
export type XmlElement = { $?: Record<string, string> } & Record<string, unknown>;

export function runPrebuild(projectDirectory: string): void {
  runExpoCommand('cli', ['prebuild', '--platform', 'android', '--no-install'], projectDirectory);
}

/** Returns a temporary copy of the project that has a generated `android` directory. */
export function createPrebuiltProject(): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'sparekeep-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runPrebuild(projectDirectory);
  return projectDirectory;
}

export async function readXmlRoot(filePath: string): Promise<XmlElement> {
  const [root] = Object.values(await XML.readXMLAsync({ path: filePath }));
  return root as XmlElement;
}

export function getChildren(parents: XmlElement[], ...tags: string[]): XmlElement[] {
  return parents.flatMap((parent) => tags.flatMap((tag) => (parent[tag] ?? []) as XmlElement[]));
}

export function getName(element: XmlElement): string | undefined {
  return element.$?.['android:name'];
}

/** Returns the source manifests that Gradle merges for `buildType`, highest priority first. */
export function readSourceManifests(appDirectory: string, buildType: 'debug' | 'release') {
  const libraryDirectories = listAutolinkedLibraries().map((library) => library.androidDirectory);
  const manifestPaths = [appDirectory, ...libraryDirectories].flatMap((directory) =>
    [buildType, 'main'].map((name) => path.join(directory, 'src', name, 'AndroidManifest.xml')),
  );
  return Promise.all(manifestPaths.filter((filePath) => existsSync(filePath)).map(readXmlRoot));
}

/** Keeps the declaration with the highest priority per name, unless that is a removal marker. */
function mergeByName(elements: XmlElement[]): XmlElement[] {
  return elements
    .filter((element) => elements.find((other) => getName(other) === getName(element)) === element)
    .filter((element) => element.$?.['tools:node'] !== 'remove');
}

export function getMergedPermissions(manifests: XmlElement[]): XmlElement[] {
  return mergeByName(getChildren(manifests, 'uses-permission', 'uses-permission-sdk-23'));
}

export function getMergedComponents(manifests: XmlElement[]): XmlElement[] {
  return mergeByName(getChildren(getChildren(manifests, 'application'), ...COMPONENT_TAGS));
}
