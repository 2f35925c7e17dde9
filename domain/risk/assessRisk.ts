import { getAreaPermissions } from '@/domain/permissions/permissionTable';
import {
  PERMISSION_AREAS,
  type AreaScore,
  type PermissionArea,
  type RiskAssessment,
  type RiskLevel,
} from '@/types/permission';

export const MINIMUM_SCORES = { LOW: 1, MEDIUM: 4, HIGH: 9 } as const;

const LEVEL_RAISING_AREAS = ['SMS', 'CALL_LOG'] as const;

interface ScoredPermission {
  name: string;
  area: PermissionArea;
  weight: number;
  /** Position in the order of descending weight, in which an area's permissions are adjacent. */
  rank: number;
}

const scoredPermissionsByName = new Map<string, ScoredPermission>(
  PERMISSION_AREAS.flatMap((area) =>
    getAreaPermissions(area).map(({ name, weight }) => ({ name, area, weight })),
  )
    .sort((first, second) => second.weight - first.weight)
    .map((permission, rank) => [permission.name, { ...permission, rank }]),
);

/** Indexing by rank removes duplicates and sorts in one pass. */
function findScoredPermissions(permissionNames: string[]): ScoredPermission[] {
  const permissionsByRank = new Array<ScoredPermission>(scoredPermissionsByName.size);
  for (const name of permissionNames) {
    const permission = scoredPermissionsByName.get(name);
    if (permission) permissionsByRank[permission.rank] = permission;
  }
  return permissionsByRank.filter(Boolean);
}

function getLevelForScore(score: number): RiskLevel {
  if (score >= MINIMUM_SCORES.HIGH) return 'HIGH';
  if (score >= MINIMUM_SCORES.MEDIUM) return 'MEDIUM';
  if (score >= MINIMUM_SCORES.LOW) return 'LOW';
  return 'NONE';
}

export function assessRisk(packageName: string, requestedPermissions: string[]): RiskAssessment {
  const requestedAreas: PermissionArea[] = [];
  const areaScores: AreaScore[] = [];
  const topPermissions: string[] = [];
  let areaScore: AreaScore | undefined;
  let score = 0;

  for (const { name, area, weight } of findScoredPermissions(requestedPermissions)) {
    if (areaScore?.area !== area) {
      areaScore = { area, points: 0 };
      requestedAreas.push(area);
      if (weight > 0) areaScores.push(areaScore);
    }
    if (weight > 0) topPermissions.push(name);
    areaScore.points += weight;
    score += weight;
  }
  areaScores.sort((first, second) => second.points - first.points);

  const scoreLevel = getLevelForScore(score);
  const raisingArea = LEVEL_RAISING_AREAS.find((area) => requestedAreas.includes(area));
  const levelRaisedBy = scoreLevel === 'LOW' && raisingArea ? raisingArea : null;
  const level = levelRaisedBy ? 'MEDIUM' : scoreLevel;
  return { packageName, score, level, topPermissions, requestedAreas, areaScores, levelRaisedBy };
}
