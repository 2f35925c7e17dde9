import Info from 'lucide-react-native/icons/info';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { AppLinkRow } from '@/components/list/AppLinkRow';
import { CatalogList } from '@/components/list/CatalogList';
import { SpecialAccessKindBadge } from '@/components/risk/SpecialAccessBadge';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { useReviewCandidates } from './useReviewCandidates';

export function WorthALookScreen() {
  const { t } = useTranslation();
  const candidates = useReviewCandidates();
  return (
    <Screen>
      <ScreenHeader title={t('worthALook.title')} />
      <CatalogList
        items={candidates}
        getKey={({ app }) => app.packageName}
        renderItem={({ app, heldKinds, reasons }) => (
          <AppLinkRow
            app={app}
            packageName={app.packageName}
            details={reasons.map((reason) => t(`worthALook.reason.${reason}`))}
            tags={heldKinds.map((kind) => (
              <SpecialAccessKindBadge key={kind} kind={kind} />
            ))}
          />
        )}
        caption={t('worthALook.intro')}
        footer={
          candidates.length > 0 ? (
            <Callout icon={Info} tone="info" message={t('worthALook.safetyNote')} />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon={ScanEye}
            title={t('worthALook.emptyTitle')}
            message={t('worthALook.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
