import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '@/providers/StoresProvider';

import { ErrorState } from '../EmptyState';
import { ScrollContent } from '../Screen';
import { SkeletonRows } from './SkeletonRows';

/** Shows `children` once the installed apps are loaded, and the loading or error state before. */
export function CatalogBoundary({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const status = useAppStore((state) => state.status);
  const errorCode = useAppStore((state) => state.errorCode);
  const refreshApps = useAppStore((state) => state.refreshApps);

  if (status === 'LOADING') return <SkeletonRows />;
  if (status === 'FAILED') {
    return (
      <ScrollContent>
        <ErrorState title={t('apps.loadFailed')} errorCode={errorCode} onRetry={refreshApps} />
      </ScrollContent>
    );
  }
  return children;
}
