import { getAreaPermissions, getAreaWeight } from '@/domain/permissions/permissionTable';
import {
  PERMISSION_AREAS,
  type AreaScore,
  type PermissionArea,
  type RiskAssessment,
  type RiskLevel,
} from '@/types/permission';

export const MINIMUM_SCORES = { LOW: 1, MEDIUM: 4, HIGH: 9 } as const;

const LEVEL_RAISING_AREAS = ['SMS', 'CALL_LOG'] as const;

// Iterating in this fixed order makes the result independent of the order of the request.
const AREAS_BY_WEIGHT = PERMISSION_AREAS.map((area) => ({
  area,
  weight: getAreaWeight(area),
  permissionNames: getAreaPermissions(area).map(({ name }) => name),
})).sort((first, second) => second.weight - first.weight);

function getLevelForScore(score: number): RiskLevel {
  if (score >= MINIMUM_SCORES.HIGH) return 'HIGH';
  if (score >= MINIMUM_SCORES.MEDIUM) return 'MEDIUM';
  if (score >= MINIMUM_SCORES.LOW) return 'LOW';
  return 'NONE';
}

export function assessRisk(packageName: string, requestedPermissions: string[]): RiskAssessment {
  const requestedNames = new Set(requestedPermissions);
  const requestedAreas: PermissionArea[] = [];
  const areaScores: AreaScore[] = [];
  const topPermissions: string[] = [];
  let score = 0;

  for (const { area, weight, permissionNames } of AREAS_BY_WEIGHT) {
    let matchCount = 0;
    for (const name of permissionNames) {
      if (!requestedNames.has(name)) continue;
      matchCount += 1;
      if (weight > 0) topPermissions.push(name);
    }
    const points = weight * matchCount;
    if (matchCount > 0) requestedAreas.push(area);
    if (points > 0) areaScores.push({ area, points });
    score += points;
  }
  areaScores.sort((first, second) => second.points - first.points);

  const scoreLevel = getLevelForScore(score);
  const raisingArea = LEVEL_RAISING_AREAS.find((area) => requestedAreas.includes(area));
  const levelRaisedBy = scoreLevel === 'LOW' && raisingArea ? raisingArea : null;
  const level = levelRaisedBy ? 'MEDIUM' : scoreLevel;
  return { packageName, score, level, topPermissions, requestedAreas, areaScores, levelRaisedBy };
}
