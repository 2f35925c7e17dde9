import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MODULE_DIRECTORY = 'modules/package-gateway';
const KOTLIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main/java/app/sparekeep/packagegateway`;

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

/** Concatenates the shipped Kotlin files under `subdirectory`. */
export function readKotlinSource(subdirectory = ''): string {
  const directory = path.join(KOTLIN_DIRECTORY, subdirectory);
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.kt'))
    .map((fileName) => readProjectFile(path.join(directory, fileName)))
    .join('\n');
}

/** The capture groups of each match. */
export function findMatches(source: string, pattern: RegExp): string[][] {
  return [...source.matchAll(pattern)].map((match) => match.slice(1));
}
