import { createI18n } from '@/locales/createI18n';

describe('plurals without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeAll(() => void Reflect.deleteProperty(Intl, 'PluralRules'));
  afterAll(() => void Object.assign(Intl, { PluralRules }));

  it.each([
    ['en', ['0 apps', '1 app', '2 apps']],
    ['es', ['0 apps', '1 app', '2 apps']],
    ['de', ['0 Apps', '1 App', '2 Apps']],
  ] as const)('selects the singular only for 1 in %s', (language, expectedTexts) => {
    const { t } = createI18n(language);
    expect([0, 1, 2].map((count) => t('common.appCount', { count }))).toEqual(expectedTexts);
  });
});
