import { screen } from '@testing-library/react-native';

import {
  getListedPackageNames,
  pressButton,
  pressTestId,
  withinTestId,
} from '@/tests/support/userActions';

import {
  createAppSpec,
  getListedAppNames,
  openAppDetails,
  openPermissionManager,
  openRiskApps,
} from './riskActions';

describe('risk and permission review', () => {
  it('acceptance check 1: an app that requests only INTERNET is under No Risk', async () => {
    await openRiskApps({
      apps: [createAppSpec('Reader', ['INTERNET']), createAppSpec('Scanner', ['CAMERA'])],
    });

    await pressTestId('risk-tab-NONE');

    expect(screen.getByRole('tab', { name: /No Risk/ })).toBeSelected();
    expect(getListedAppNames()).toEqual(['reader']);
  });

  it('acceptance check 2: App Details shows Medium for READ_SMS and names SMS as the reason', async () => {
    await openAppDetails(createAppSpec('Texter', ['READ_SMS']));

    const card = withinTestId('risk-card');
    expect(card.getByText('Medium risk')).toBeOnTheScreen();
    expect(card.getByText('Asks for SMS (+3). SMS raises the level to Medium.')).toBeOnTheScreen();
  });

  it('acceptance check 3: the sort toggle reverses a risk tab', async () => {
    await openRiskApps({
      apps: [createAppSpec('Zeta', ['CAMERA']), createAppSpec('Alpha', ['CAMERA'])],
    });
    await pressTestId('risk-tab-LOW');
    expect(getListedAppNames()).toEqual(['alpha', 'zeta']);

    await pressButton(/Sort Z to A/);

    expect(getListedAppNames()).toEqual(['zeta', 'alpha']);
  });

  it('acceptance check 4: Camera lists as many apps as its button counts', async () => {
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
