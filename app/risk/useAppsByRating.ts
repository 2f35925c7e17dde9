import type { RiskRating } from '@/components/risk/riskAppearance';
import { filterByAppType } from '@/domain/apps/appFacts';
import { useAppStore } from '@/providers/StoresProvider';
import type { CatalogApp } from '@/types/app';
import type { AppTypeFilter } from '@/types/settings';

export function useAppsByRating(typeFilter: AppTypeFilter): Record<RiskRating, CatalogApp[]> {
  const { appsByRiskLevel, unknownRiskApps } = useAppStore((state) => state.catalog);
  return {
    NONE: filterByAppType(appsByRiskLevel.NONE, typeFilter),
    LOW: filterByAppType(appsByRiskLevel.LOW, typeFilter),
    MEDIUM: filterByAppType(appsByRiskLevel.MEDIUM, typeFilter),
    HIGH: filterByAppType(appsByRiskLevel.HIGH, typeFilter),
    UNKNOWN: filterByAppType(unknownRiskApps, typeFilter),
  };
}
