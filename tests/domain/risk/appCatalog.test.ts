import { buildAppCatalog } from '@/domain/apps/appCatalog';
import { createAssessedApp, qualifyPermissions } from '@/tests/support/riskBuilders';

const collator = new Intl.Collator('en');

describe('buildAppCatalog', () => {
  it('sorts by label in locale order, then by package name', () => {
    const apps = [
      createAssessedApp({ label: 'Zeta', packageName: 'org.a' }),
      createAssessedApp({ label: 'Notes', packageName: 'org.c' }),
      createAssessedApp({ label: 'Notes', packageName: 'org.b' }),
      createAssessedApp({ label: 'école', packageName: 'org.d' }),
    ];

    const packageNames = buildAppCatalog(apps, collator).apps.map((app) => app.packageName);

    expect(packageNames).toEqual(['org.d', 'org.b', 'org.c', 'org.a']);
  });

  it('indexes an app once per area, including areas without points', () => {
    const app = createAssessedApp({
      requestedPermissions: qualifyPermissions('READ_SMS', 'SEND_SMS', 'INTERNET'),
    });

    const { appsByArea } = buildAppCatalog([app], collator);

    expect(appsByArea).toMatchObject({ SMS: [app], INTERNET: [app], CAMERA: [] });
  });

  it('lists an app with unreadable permissions as unknown and not under NONE', () => {
    const app = createAssessedApp({ hasUnreadablePermissions: true });

    expect(buildAppCatalog([app], collator)).toMatchObject({
      unknownRiskApps: [app],
      appsByRiskLevel: { NONE: [] },
    });
  });
});
