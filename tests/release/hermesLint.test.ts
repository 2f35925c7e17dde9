import { Linter } from 'eslint';

import hermesLintConfig from '@/scripts/hermesLintConfig';

function getErrors(code: string): Linter.LintMessage[] {
  return new Linter().verify(code, { rules: hermesLintConfig.rules });
}

describe('Hermes lint rules', () => {
  it.each([
    'apps.toSorted()',
    'selected.union(others)',
    'Object.groupBy(apps, getLevel)',
    'Promise.withResolvers()',
    'new Intl.ListFormat()',
    'Iterator.from(apps)',
    'appsByName.values().filter(isSystem)',
  ])('rejects %s', (code) => {
    expect(getErrors(code)).toEqual([
      expect.objectContaining({ message: expect.stringContaining('Hermes') }),
    ]);
  });

  it.each([
    'apps.slice().sort()',
    'new Intl.Collator()',
    'Object.values(apps).filter(isSystem)',
    'v.union(schemas)',
  ])('accepts %s', (code) => {
    expect(getErrors(code)).toEqual([]);
  });
});
