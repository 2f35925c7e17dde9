import { screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';

import type { FakeAppSpec } from '@/dev/device/fakeApp';
import { renderApp } from '@/tests/support/renderApp';
import { pressButton, pressTestId, pressText, typeQuery } from '@/tests/support/userActions';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const PACKAGE_NAME = 'org.torch';
const PERMISSION_NAME = 'android.permission.RECORD_AUDIO';

/** `languageCodes` is in the order of the device's language preferences. */
function setDeviceLanguages(...languageCodes: string[]) {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  jest.mocked(useLocales).mockReturnValue(locales as [Locale, ...Locale[]]);
}

async function openAppDetails(fields: Partial<FakeAppSpec>) {
  await renderApp({ apps: [{ packageName: PACKAGE_NAME, ...fields }] });
  await pressTestId('home-search');
  await typeQuery(PACKAGE_NAME);
  await pressTestId(`app-row-${PACKAGE_NAME}`);
}

async function openSettings() {
  await renderApp();
  await pressTestId('home-settings');
}

describe('language selection', () => {
  it.each([
    ['follows a Spanish device', ['es'], 'Ajustes'],
    ['follows a German device', ['de'], 'Einstellungen'],
    ['falls back to English for an unsupported language', ['fr'], 'Settings'],
    ['uses the first supported device language', ['fr', 'de', 'es'], 'Einstellungen'],
  ])('%s', async (_behavior, languageCodes, expectedTitle) => {
    setDeviceLanguages(...languageCodes);

    await openSettings();

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('overrides the device language with the choice in Settings', async () => {
    setDeviceLanguages('de');
    await openSettings();

    await pressButton(/^Sprache/);
    await pressText('Español');

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('returns to the device language when the choice is cleared', async () => {
    setDeviceLanguages('de');
    await openSettings();
    await pressButton(/^Sprache/);
    await pressText('English');

    await pressButton(/^Language/);
    await pressText('Same as phone');

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });
});

describe('localized content', () => {
  it.each([
    ['es', 1, '1 resultado'],
    ['es', 2, '2 resultados'],
    ['de', 2, '2 Treffer'],
  ])('uses the %s plural form for count %d', async (languageCode, appCount, expectedText) => {
    setDeviceLanguages(languageCode);
    const apps = Array.from({ length: appCount }, (_, index) => ({
      packageName: `${PACKAGE_NAME}${index}`,
    }));
    await renderApp({ apps });

    await pressTestId('home-search');
    await typeQuery(PACKAGE_NAME);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['es', '18 dic 2026'],
    ['de', '18. Dez. 2026'],
  ])('formats dates in %s', async (languageCode, expectedText) => {
    setDeviceLanguages(languageCode);

    await openAppDetails({ updatedAt: '2026-12-18T12:00:00.000Z' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['es', '1250,5 MB'],
    ['de', '1.250,5 MB'],
  ])('formats sizes in %s', async (languageCode, expectedText) => {
    setDeviceLanguages(languageCode);

    await openAppDetails({ sizeBytes: 1_250_500_000 });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['es', 'Puede escuchar y grabar con el micrófono.'],
    ['de', 'Kann über das Mikrofon mithören und aufnehmen.'],
  ])('describes permissions in %s', async (languageCode, expectedText) => {
    setDeviceLanguages(languageCode);

    await openAppDetails({ requestedPermissions: [PERMISSION_NAME] });
    await pressTestId(`permission-row-${PERMISSION_NAME}`);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
