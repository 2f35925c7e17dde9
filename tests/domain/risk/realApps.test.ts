import realApps from '@/dev/scenarios/real-apps.json';
import { assessRisk } from '@/domain/risk/assessRisk';

describe('risk of real apps', () => {
  it('covers 35 apps', () => {
    expect(realApps).toHaveLength(35);
  });

  it.each(realApps)('rates $label as expected', (app) => {
    const { score, level } = assessRisk(app.packageName, app.requestedPermissions);

    expect({ score, level }).toEqual(app.expectedRisk);
  });
});
