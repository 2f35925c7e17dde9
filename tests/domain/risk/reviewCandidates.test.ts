import { findReviewCandidates } from '@/domain/risk/reviewCandidates';
import { createAssessedApp } from '@/tests/support/riskBuilders';
import type { InstalledApp } from '@/types/app';
import type { SpecialAccessStates } from '@/types/permission';

const OWN_PACKAGE_NAME = 'app.sparekeep';

function findReasons(
  overrides: Partial<InstalledApp>,
  specialAccess: SpecialAccessStates = { ACCESSIBILITY: 'GRANTED' },
) {
  const apps = [createAssessedApp(overrides, specialAccess)];
  return findReviewCandidates(apps, OWN_PACKAGE_NAME).flatMap(({ reasons }) => reasons);
}

describe('findReviewCandidates', () => {
  it('lists an app with special access and no launcher icon', () => {
    expect(findReasons({ launchable: false })).toEqual(['NO_LAUNCHER_ICON']);
  });

  it.each([null, OWN_PACKAGE_NAME, 'com.google.android.packageinstaller'])(
    'treats the installer %s as not a store',
    (installerPackageName) => {
      expect(findReasons({ installerPackageName })).toEqual(['NOT_FROM_STORE']);
    },
  );

  it.each(['com.android.vending', 'org.fdroid.fdroid', 'com.sec.android.app.samsungapps'])(
    'omits a launchable app from the store %s',
    (installerPackageName) => {
      expect(findReasons({ installerPackageName })).toEqual([]);
    },
  );

  it.each(['DENIED', 'UNKNOWN'] as const)('omits an app whose special access is %s', (state) => {
    expect(findReasons({ launchable: false }, { OVERLAY: state })).toEqual([]);
  });

  it('omits a disabled app', () => {
    expect(findReasons({ launchable: false, isEnabled: false })).toEqual([]);
  });

  it('omits this app', () => {
    expect(findReasons({ packageName: OWN_PACKAGE_NAME, installerPackageName: null })).toEqual([]);
  });

  it('puts an app with both reasons first', () => {
    const apps = [
      createAssessedApp({ label: 'One', launchable: false }, { USAGE: 'GRANTED' }),
      createAssessedApp(
        { label: 'Both', launchable: false, installerPackageName: null },
        { USAGE: 'GRANTED' },
      ),
    ];

    const labels = findReviewCandidates(apps, OWN_PACKAGE_NAME).map(({ app }) => app.label);

    expect(labels).toEqual(['Both', 'One']);
  });
});
