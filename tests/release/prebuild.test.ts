import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { OWN_PERMISSION_GROUPS } from '@/config/ownPermissions';
import { createAppTheme } from '@/config/theme';
import packageManifest from '@/package.json';
import { listAutolinkedLibraries, PROJECT_ROOT } from '@/scripts/expoCommands';
import { LANGUAGES } from '@/types/settings';

import {
  createPrebuiltProject,
  getChildren,
  getMergedComponents,
  getMergedPermissions,
  getName,
  readSourceManifests,
  readXmlRoot,
  runPrebuild,
  type XmlElement,
} from './androidProject';

let projectDirectory: string;
let appDirectory: string;
let releaseManifests: XmlElement[];
let applicationAttributes: XmlElement['$'];

const readAppFile = (filePath: string) => readFileSync(path.join(appDirectory, filePath), 'utf8');
const readResource = (filePath: string) =>
  readXmlRoot(path.join(appDirectory, 'src/main/res', filePath));
const findMainActivity = (manifests: XmlElement[]) =>
  getMergedComponents(manifests).find((component) => getName(component) === '.MainActivity') ?? {};
const getIntentFilterChildren = (activity: XmlElement, tag: string) =>
  getChildren(getChildren([activity], 'intent-filter'), tag);

beforeAll(async () => {
  projectDirectory = createPrebuiltProject();
  appDirectory = path.join(projectDirectory, 'android/app');
  releaseManifests = await readSourceManifests(appDirectory, 'release');
  const mainManifest = await readXmlRoot(path.join(appDirectory, 'src/main/AndroidManifest.xml'));
  applicationAttributes = getChildren([mainManifest], 'application')[0]?.$;
}, 180_000);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('application', () => {
  it('has the ID app.sparekeep', () => {
    expect(readAppFile('build.gradle')).toContain("applicationId 'app.sparekeep'");
  });

  it('has the version in package.json', () => {
    expect(readAppFile('build.gradle')).toContain(`versionName "${packageManifest.version}"`);
  });

  it('autolinks the package gateway module', () => {
    expect(listAutolinkedLibraries().map((library) => library.androidDirectory)).toContain(
      path.join(PROJECT_ROOT, 'modules/package-gateway/android'),
    );
  });

  it('opts out of predictive back, so that Back reaches BackHandler', () => {
    expect(applicationAttributes?.['android:enableOnBackInvokedCallback']).toBe('false');
  });

  it('allows rotation', () => {
    expect(findMainActivity(releaseManifests).$?.['android:screenOrientation']).toBe('unspecified');
  });

  it('offers each language in the per-app language setting', async () => {
    const locales = getChildren([await readResource('xml/locales_config.xml')], 'locale');
    expect(applicationAttributes?.['android:localeConfig']).toBe('@xml/locales_config');
    expect(locales.map(getName)).toEqual(LANGUAGES);
  });

  it('has an adaptive icon with a monochrome layer', async () => {
    const icon = await readResource('mipmap-anydpi-v26/ic_launcher.xml');
    expect(getChildren([icon], 'background', 'foreground', 'monochrome')).toHaveLength(3);
  });

  it.each([
    ['values', false],
    ['values-night', true],
  ])('uses the theme background for the splash screen in %s', async (directory, isDark) => {
    const colors = getChildren([await readResource(`${directory}/colors.xml`)], 'color');
    expect(colors).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: createAppTheme(isDark, false).palette.background,
    });
  });
});

describe('permissions', () => {
  it('requests in release exactly the permissions that About Permissions explains', () => {
    const expectedNames = OWN_PERMISSION_GROUPS.flatMap((group) => [...group.permissionNames]);
    expect(getMergedPermissions(releaseManifests).map(getName).sort()).toEqual(
      expectedNames.sort(),
    );
  });

  it.each(['android.permission.INTERNET', 'android.permission.SYSTEM_ALERT_WINDOW'])(
    'requests %s in debug only',
    async (name) => {
      const debugManifests = await readSourceManifests(appDirectory, 'debug');
      expect(getMergedPermissions(debugManifests).map(getName)).toContain(name);
      expect(getMergedPermissions(releaseManifests).map(getName)).not.toContain(name);
    },
  );

  it.each(['READ', 'WRITE'])('limits %s_EXTERNAL_STORAGE to API 29 in every library', (mode) => {
    const permission = getMergedPermissions(releaseManifests).find(
      (element) => getName(element) === `android.permission.${mode}_EXTERNAL_STORAGE`,
    );
    expect(permission?.$).toMatchObject({
      'android:maxSdkVersion': '29',
      'tools:replace': 'android:maxSdkVersion',
    });
  });

  it('requests legacy storage for API 29', () => {
    expect(applicationAttributes?.['android:requestLegacyExternalStorage']).toBe('true');
  });
});

describe('privacy', () => {
  it('disables backup below API 31', () => {
    expect(applicationAttributes?.['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app storage from %s', async (tag) => {
    const rules = await readResource('xml/data_extraction_rules.xml');
    const exclusions = getChildren(getChildren([rules], tag), 'exclude');
    expect(applicationAttributes?.['android:dataExtractionRules']).toBe(
      '@xml/data_extraction_rules',
    );
    expect(exclusions.map((exclusion) => exclusion.$)).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  it('exports only the launcher activity in release', () => {
    const exportedComponents = getMergedComponents(releaseManifests).filter(
      (component) => component.$?.['android:exported'] !== 'false',
    );
    expect(exportedComponents.map(getName)).toEqual(['.MainActivity']);
  });
});

describe('launcher activity', () => {
  it('has only the launcher intent filter in release', () => {
    const categories = getIntentFilterChildren(findMainActivity(releaseManifests), 'category');
    expect(categories.map(getName)).toEqual(['android.intent.category.LAUNCHER']);
  });

  it('keeps the development URL scheme in debug', async () => {
    const activity = findMainActivity(await readSourceManifests(appDirectory, 'debug'));
    expect(getIntentFilterChildren(activity, 'data')).toEqual([
      { $: { 'android:scheme': 'exp+sparekeep' } },
    ]);
  });

  it('is replaced in release by a copy with every attribute', async () => {
    const debugActivity = findMainActivity(await readSourceManifests(appDirectory, 'debug'));
    expect(findMainActivity(releaseManifests).$).toEqual({
      ...debugActivity.$,
      'tools:node': 'replace',
    });
  });
});

describe('release signing', () => {
  const applyPattern = /^apply from: '(.*releaseSigning\.gradle)'$/gm;

  it('ends build.gradle with a signing script that exists', () => {
    const lastLine = readAppFile('build.gradle').trimEnd().split('\n').at(-1) ?? '';
    const [match] = lastLine.matchAll(applyPattern);
    expect(match?.[1] && existsSync(path.join(appDirectory, match[1]))).toBe(true);
  });

  it('applies the signing script once after a second prebuild', () => {
    runPrebuild(projectDirectory);
    expect(readAppFile('build.gradle').match(applyPattern)).toHaveLength(1);
  });
});
