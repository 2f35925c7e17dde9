import { screen } from '@testing-library/react-native';

import { getListedPackageNames, pressButton, pressTestId } from '@/tests/support/userActions';

import {
  createAppSpec,
  getListedAppNames,
  openAppDetails,
  openPermissionManager,
  openRiskApps,
  withinTestId,
} from './riskActions';

describe('acceptance', () => {
  it('risk level from permissions: an app that requests only INTERNET is under No Risk', async () => {
    await openRiskApps({
      apps: [createAppSpec('Reader', ['INTERNET']), createAppSpec('Scanner', ['CAMERA'])],
    });

    await pressTestId('risk-tab-NONE');

    expect(screen.getByRole('tab', { name: /No Risk/ })).toBeSelected();
    expect(getListedAppNames()).toEqual(['reader']);
  });

  it('SMS forces MEDIUM: App Details shows the level and names SMS as the reason', async () => {
    await openAppDetails(createAppSpec('Texter', ['READ_SMS']));

    const card = withinTestId('risk-card');
    expect(card.getByText('Medium risk')).toBeOnTheScreen();
    expect(card.getByText('Asks for SMS (+3). SMS raises the level to Medium.')).toBeOnTheScreen();
  });

  it('sort toggle: the order of a risk tab flips', async () => {
    await openRiskApps({
      apps: [createAppSpec('Zeta', ['CAMERA']), createAppSpec('Alpha', ['CAMERA'])],
    });
    await pressTestId('risk-tab-LOW');
    expect(getListedAppNames()).toEqual(['alpha', 'zeta']);

    await pressButton(/Sort Z to A/);

    expect(getListedAppNames()).toEqual(['zeta', 'alpha']);
  });

  it('Permission Manager counts: Camera lists as many apps as its button counts', async () => {
    await openPermissionManager({
      apps: [
        createAppSpec('Scanner', ['CAMERA']),
        createAppSpec('Lens', ['CAMERA'], { isSystem: true }),
        createAppSpec('Caller', ['FOREGROUND_SERVICE_CAMERA', 'RECORD_AUDIO']),
      ],
    });
    expect(withinTestId('permission-area-CAMERA').getByText('2 apps')).toBeOnTheScreen();

    await pressTestId('permission-area-CAMERA');

    expect(getListedPackageNames()).toEqual(['org.example.lens', 'org.example.scanner']);
  });
});
