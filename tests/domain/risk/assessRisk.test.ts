import * as fc from 'fast-check';

import { buildAppCatalog } from '@/domain/apps/appCatalog';
import { getPermissionInfo, PERMISSIONS } from '@/domain/permissions/permissionTable';
import { assessRisk } from '@/domain/risk/assessRisk';
import { createAssessedApp, qualifyPermissions } from '@/tests/support/riskBuilders';
import { RISK_LEVELS } from '@/types/permission';
import { sumBy } from '@/utils/sumBy';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 200 };

function assessPermissions(permissionNames: string[]) {
  return assessRisk('org.example.app', permissionNames);
}

describe('assessRisk', () => {
  it.each([
    { score: 0, level: 'NONE', names: ['INTERNET', 'VIBRATE', 'POST_NOTIFICATIONS'] },
    { score: 1, level: 'LOW', names: ['NFC'] },
    { score: 3, level: 'LOW', names: ['READ_CONTACTS'] },
    { score: 4, level: 'MEDIUM', names: ['CAMERA', 'RECORD_AUDIO'] },
    { score: 8, level: 'MEDIUM', names: ['READ_CONTACTS', 'CALL_PHONE', 'CAMERA'] },
    { score: 9, level: 'HIGH', names: ['READ_CONTACTS', 'CALL_PHONE', 'CAMERA', 'NFC'] },
  ])('rates a score of $score as $level', ({ score, level, names }) => {
    expect(assessPermissions(qualifyPermissions(...names))).toMatchObject({ score, level });
  });

  it.each([
    ['READ_SMS', 'SMS'],
    ['READ_CALL_LOG', 'CALL_LOG'],
  ])('raises %s alone to MEDIUM and names the area', (name, area) => {
    expect(assessPermissions(qualifyPermissions(name))).toMatchObject({
      score: 3,
      level: 'MEDIUM',
      levelRaisedBy: area,
    });
  });

  it('names no raising area when the score alone reaches MEDIUM', () => {
    expect(assessPermissions(qualifyPermissions('READ_SMS', 'NFC')).levelRaisedBy).toBeNull();
  });

  it('lists areas by descending points and omits areas without points', () => {
    const names = ['INTERNET', 'READ_CONTACTS', 'READ_CALENDAR', 'WRITE_CALENDAR'];

    expect(assessPermissions(qualifyPermissions(...names)).areaScores).toEqual([
      { area: 'CALENDAR', points: 4 },
      { area: 'CONTACTS', points: 3 },
    ]);
  });

  it('lists top permissions by descending weight', () => {
    const risk = assessPermissions(qualifyPermissions('NFC', 'INTERNET', 'READ_SMS', 'CAMERA'));

    expect(risk.topPermissions).toEqual(qualifyPermissions('READ_SMS', 'CAMERA', 'NFC'));
  });

  it('counts a permission that is requested three times once', () => {
    expect(assessPermissions(qualifyPermissions('CAMERA', 'CAMERA', 'CAMERA')).score).toBe(2);
  });

  it("ignores a vendor's permission whose name ends like a scored one", () => {
    const names = ['com.google.android.gms.permission.ACTIVITY_RECOGNITION', 'com.vendor.READ_SMS'];

    expect(assessPermissions(names)).toMatchObject({ score: 0, level: 'NONE' });
  });
});

describe('risk properties', () => {
  const permissionName = fc.oneof(
    fc.constantFrom(...PERMISSIONS.map(({ name }) => name)),
    fc.string(),
  );
  const permissionNames = fc.array(permissionName, { maxLength: 30, size: 'max' });

  it('scores the sum of the weights of the distinct permissions', () => {
    const property = fc.property(permissionNames, (names) => {
      const weightSum = sumBy([...new Set(names)], (name) => getPermissionInfo(name)?.weight ?? 0);
      expect(assessPermissions(names).score).toBe(weightSum);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives the same result for any order and any duplicates', () => {
    const namesWithPermutation = permissionNames.chain((names) =>
      fc.tuple(
        fc.constant(names),
        fc.shuffledSubarray([...names, ...names], { minLength: names.length * 2 }),
      ),
    );
    const property = fc.property(namesWithPermutation, ([names, permutation]) => {
      expect(assessPermissions(permutation)).toEqual(assessPermissions(names));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never lowers the level when a permission is added', () => {
    const getRank = (names: string[]) => RISK_LEVELS.indexOf(assessPermissions(names).level);
    const property = fc.property(permissionNames, permissionName, (names, addedName) => {
      expect(getRank([...names, addedName])).toBeGreaterThanOrEqual(getRank(names));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('puts each app in exactly one level or among the unknown apps', () => {
    const appFields = fc.record({
      requestedPermissions: permissionNames,
      hasUnreadablePermissions: fc.boolean(),
    });
    const property = fc.property(fc.array(appFields), (fieldsList) => {
      const apps = fieldsList.map((fields, index) =>
        createAssessedApp({ ...fields, packageName: `org.example.app${index}` }),
      );
      const catalog = buildAppCatalog(apps, new Intl.Collator('en'));
      const ratedCount = sumBy(RISK_LEVELS, (level) => catalog.appsByRiskLevel[level].length);
      expect(ratedCount + catalog.unknownRiskApps.length).toBe(apps.length);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
