import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowDownZA from 'lucide-react-native/icons/arrow-down-z-a';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { LinkCard } from '@/components/LinkCard';
import { AppTypePills } from '@/components/list/AppTypePills';
import { CatalogList } from '@/components/list/CatalogList';
import { RISK_APPEARANCE, type RiskRating } from '@/components/risk/riskAppearance';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getPackageName } from '@/domain/apps/appFacts';
import { useAppStore, useSettingsStore, useStores } from '@/providers/StoresProvider';
import { RISK_LEVELS } from '@/types/permission';
import type { AppTypeFilter } from '@/types/settings';

import { RiskAppRow } from './RiskAppRow';
import { RiskTabs } from './RiskTabs';
import { ScoreMethodButton } from './ScoreMethodButton';
import { useAppsByRating } from './useAppsByRating';

export function RiskAppsScreen() {
  const { t } = useTranslation();
  const { settingsStore } = useStores();
  const sortOrder = useSettingsStore((settings) => settings.sortOrder);
  const typeFilter = useSettingsStore((settings) => settings.lastListFilter);
  const isReady = useAppStore((state) => state.status === 'READY');
  const appsByRating = useAppsByRating(typeFilter);
  const [selectedRating, setSelectedRating] = useState<RiskRating | null>(null);

  const highestLevel = RISK_LEVELS.filter((level) => appsByRating[level].length > 0).at(-1);
  const rating = selectedRating ?? highestLevel ?? 'HIGH';
  const isAscending = sortOrder === 'ASC';
  const apps = isAscending ? appsByRating[rating] : [...appsByRating[rating]].reverse();
  const unknownCount = appsByRating.UNKNOWN.length;

  function changeTypeFilter(lastListFilter: AppTypeFilter) {
    setSelectedRating(rating);
    settingsStore.setState({ lastListFilter });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('risk.title')}
        trailing={
          <>
            <ScoreMethodButton />
            <IconButton
              icon={isAscending ? ArrowDownAZ : ArrowDownZA}
              accessibilityLabel={t(`risk.sort.${sortOrder}`)}
              testID="risk-sort"
              onPress={() => settingsStore.setState({ sortOrder: isAscending ? 'DESC' : 'ASC' })}
            />
          </>
        }
      >
        <RiskTabs
          appsByLevel={isReady ? appsByRating : null}
          selectedRating={rating}
          onSelect={setSelectedRating}
        />
        <AppTypePills value={typeFilter} onChange={changeTypeFilter} />
      </ScreenHeader>
      <CatalogList
        items={apps}
        getKey={getPackageName}
        renderItem={(app) => <RiskAppRow app={app} />}
        scrollResetKey={`${rating} ${typeFilter} ${sortOrder}`}
        caption={t(`risk.intro.${rating}`)}
        header={
          unknownCount > 0 &&
          rating !== 'UNKNOWN' && (
            <LinkCard
              {...RISK_APPEARANCE.UNKNOWN}
              title={t('risk.unknownApps', { count: unknownCount })}
              onPress={() => setSelectedRating('UNKNOWN')}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={RISK_APPEARANCE[rating].icon}
            title={t(`risk.empty.${rating}`)}
            message={t('risk.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
