import { getKotlinContract } from './kotlinContract';
import { readKotlinSource } from './moduleSources';
import { getTypeScriptContract } from './typeScriptContract';

const kotlinSource = readKotlinSource();
const typeScriptLines = getTypeScriptContract();

function findMismatches(source: string): string[] {
  const kotlinLines = getKotlinContract(source);
  return [
    ...kotlinLines.filter((line) => !typeScriptLines.includes(line)).map((line) => `+ ${line}`),
    ...typeScriptLines.filter((line) => !kotlinLines.includes(line)).map((line) => `- ${line}`),
  ];
}

describe('the Kotlin module and its TypeScript declaration', () => {
  it('agree on names, parameters, record fields, events and error codes', () => {
    expect(findMismatches(kotlinSource)).toEqual([]);
  });

  it.each([
    {
      change: 'the module name',
      original: 'Name("PackageGateway")',
      replacement: 'Name("Gateway")',
      expected: ['+ module Gateway', '- module PackageGateway'],
    },
    {
      change: 'a function name',
      original: '"cancelInstall")',
      replacement: '"abortInstall")',
      expected: ['+ function abortInstall()', '- function cancelInstall()'],
    },
    {
      change: 'an argument count',
      original: 'path: String, text: String ->',
      replacement: 'path: String ->',
      expected: [
        '+ function writeTextFile(path: string)',
        '- function writeTextFile(path: string, text: string)',
      ],
    },
    {
      change: 'a field name',
      original: '@Field val sha256',
      replacement: '@Field val hash',
      expected: ['+ field FileDigest.hash: string', '- field FileDigest.sha256: string'],
    },
    {
      change: 'the nullability of a field',
      original: 'val status: Int',
      replacement: 'val status: Int?',
      expected: [
        '+ field InstallResult.status: number | null',
        '- field InstallResult.status: number',
      ],
    },
    {
      change: 'a missing @Field annotation',
      original: '@Field val launchable',
      replacement: 'val launchable',
      expected: ['- field PackageFacts.launchable: boolean'],
    },
    {
      change: 'an undeclared event',
      original: 'Events("onPackageChange", "onProgress")',
      replacement: 'Events("onPackageChange")',
      expected: ['- event onProgress'],
    },
    {
      change: 'an event payload key',
      original: 'mapOf("packageName" to',
      replacement: 'mapOf("name" to',
      expected: [
        '+ payload onPackageChange(name, action, isReplacing)',
        '- payload onPackageChange(packageName, action, isReplacing)',
      ],
    },
    {
      change: 'an error code',
      original: '    STORAGE_FULL,',
      replacement: '    DISK_FULL,',
      expected: ['+ error DISK_FULL', '- error STORAGE_FULL'],
    },
  ])('are reported to differ after a deliberate change: $change', (mutation) => {
    const source = kotlinSource.replace(mutation.original, mutation.replacement);
    expect(findMismatches(source)).toEqual(mutation.expected);
  });
});
