import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const COPYRIGHT_LINE_PATTERN = /^(Copyright |©)/;
const TITLE_PATTERN = /^\(?(The )?(MIT|ISC) License( \(MIT\))?\)?$/i;
const RULE_PATTERN = /^[-=]+$/;

interface PackageManifest {
  name: string;
  version: string;
  license: string;
  author?: string | { name: string };
}

export interface PackageLicense {
  name: string;
  version: string;
  license: string;
  copyright: string;
  /** Null when the package is published without a licence file. */
  text: string | null;
}

/** Separates the copyright lines from the terms, and unwraps the terms so that copies are equal. */
export function parseLicenseFile(content: string): { copyright: string; text: string } {
  const lines = content.split(/\r?\n/).map((line) => line.trim());
  const paragraphs = lines
    .filter((line) => !COPYRIGHT_LINE_PATTERN.test(line))
    .filter((line) => !TITLE_PATTERN.test(line) && !RULE_PATTERN.test(line))
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: lines.filter((line) => COPYRIGHT_LINE_PATTERN.test(line)).join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

export function readPackageLicense(directory: string): PackageLicense {
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const { name, version, license, author }: PackageManifest = JSON.parse(readText('package.json'));
  const fileName = readdirSync(directory).find((entry) => LICENSE_FILE_PATTERN.test(entry));
  if (fileName) return { name, version, license, ...parseLicenseFile(readText(fileName)) };

  const authorName = typeof author === 'object' ? author.name : author;
  const copyright = authorName ? `Copyright (c) ${authorName}` : '';
  return { name, version, license, copyright, text: null };
}

/** A package without a licence file takes the shortest text with the same licence identifier. */
function findStandardText({ name, license }: PackageLicense, packages: PackageLicense[]): string {
  const [text] = packages
    .flatMap((other) => (other.license === license && other.text ? [other.text] : []))
    .sort((left, right) => left.length - right.length);
  if (!text) throw new Error(`${name} has no licence file, and no other package uses ${license}.`);
  return text;
}

/** Stores each distinct text once. A package refers to its text by index. */
export function buildLicenseCatalog(packageLicenses: PackageLicense[]) {
  const texts: string[] = [];
  const packages = packageLicenses.map((packageLicense) => {
    const { text: ownText, ...fields } = packageLicense;
    const text = ownText ?? findStandardText(packageLicense, packageLicenses);
    if (!texts.includes(text)) texts.push(text);
    return { ...fields, textIndex: texts.indexOf(text) };
  });
  return { packages, texts };
}
