import { findMatches, MODULE_DIRECTORY, readKotlinSource, readProjectFile } from './moduleSources';

const OWN_PACKAGE = 'app.sparekeep.packagegateway';
const ARTIFACTS_BY_PACKAGE: Record<string, string> = {
  'androidx.core': 'androidx.core:core',
  'kotlinx.coroutines': 'org.jetbrains.kotlinx:kotlinx-coroutines-core',
};

const source = readKotlinSource();
const manifest = readProjectFile(`${MODULE_DIRECTORY}/android/src/main/AndroidManifest.xml`);

function isDeclared(qualifiedName: string): boolean {
  const segments = qualifiedName.slice(OWN_PACKAGE.length + 1).split('.');
  const name = segments.pop();
  const pattern = `^(\\w+ )*(class|typealias|fun|val) (<.+?> )?(\\w+\\.)?${name}\\b`;
  return new RegExp(pattern, 'm').test(readKotlinSource(segments.join('/')));
}

describe('the Kotlin sources', () => {
  it('have a Gradle dependency for each AndroidX and kotlinx import', () => {
    const gradle = readProjectFile(`${MODULE_DIRECTORY}/android/build.gradle`);
    const packageNames = findMatches(source, /^import ((?:androidx|kotlinx)\.\w+)/gm).flat();
    const requiredArtifacts = packageNames.map((name) => ARTIFACTS_BY_PACKAGE[name] ?? name);
    const artifacts = findMatches(gradle, /^\s*implementation '([^:]+:[^:]+):/gm).flat();
    expect(new Set(artifacts)).toEqual(new Set(requiredArtifacts));
  });

  it('declare each of their own names that an import, the manifest or autolinking uses', () => {
    const config = readProjectFile(`${MODULE_DIRECTORY}/expo-module.config.json`);
    const names = findMatches(
      source + manifest + config,
      /(?:import |")(app\.sparekeep\.packagegateway\.[\w.]+)/g,
    ).flat();
    expect(names).toContain(`${OWN_PACKAGE}.PackageGatewayModule`);
    expect(names.filter((name) => !isDeclared(name))).toEqual([]);
  });

  it('use the FileProvider authority and directory that the resources declare', () => {
    const authority = /authorities="\$\{applicationId\}(\.\w+)"/.exec(manifest)?.[1];
    const directoryName = /BACKUP_DIRECTORY_NAME = "(\w+)"/.exec(source)?.[1];
    expect(source).toContain(`"\${context.packageName}${authority}"`);
    expect(
      readProjectFile(`${MODULE_DIRECTORY}/android/src/main/res/xml/backup_provider_paths.xml`),
    ).toContain(`path="${directoryName}/"`);
  });

  it('use no JDK API that Android 7 lacks', () => {
    expect(source).not.toMatch(
      /java\.nio\.file|java\.time|kotlin\.io\.path|Base64|HexFormat|\.(toPath|transferTo|readAllBytes|readNBytes|removeFirst|removeLast)\(/,
    );
  });
});
