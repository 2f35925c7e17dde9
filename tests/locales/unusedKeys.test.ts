import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import en from '@/locales/en.json';

import { flattenMessages, removePluralSuffix } from './messages';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = ['app', 'components', 'domain', 'providers', 'services', 'stores'];

// A dotted path in a string or template literal, such as 'home.search' or `errors.${code}`.
const KEY_LITERAL_PATTERN = /(?<=['"`])\w+(?:\.(?:\w+|\$\{[^}]+\}))+(?=['"`])/g;

function readSources(directory: string): string[] {
  const directoryPath = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directoryPath, fileName), 'utf8'));
}

/** A template substitution matches any one path segment, whichever values it can take. */
function createKeyPattern(keyLiteral: string): RegExp {
  const pattern = keyLiteral.replaceAll('.', '\\.').replace(/\$\{[^}]+\}/g, '\\w+');
  return new RegExp(`^${pattern}$`);
}

it('has no English key that the source does not reference', () => {
  const keyPatterns = SOURCE_DIRECTORIES.flatMap(readSources)
    .flatMap((source) => source.match(KEY_LITERAL_PATTERN) ?? [])
    .map(createKeyPattern);

  const unusedKeys = Object.keys(flattenMessages(en))
    .map(removePluralSuffix)
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
