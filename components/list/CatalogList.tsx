import type { ComponentProps } from 'react';

import { useAppStore } from '@/providers/StoresProvider';

import { AppText } from '../AppText';
import { CardList } from './CardList';
import { CatalogBoundary } from './CatalogBoundary';
import { VisibilityBanner } from '../VisibilityBanner';

type CatalogListProps<Item> = Omit<ComponentProps<typeof CardList<Item>>, 'onRefresh'> & {
  /** Shown above the rows, and hidden when there are none. */
  caption?: string;
};

/** A list derived from the app catalog, with its loading, error and limited-visibility states. */
export function CatalogList<Item>({ header, caption, ...listProps }: CatalogListProps<Item>) {
  const refreshApps = useAppStore((state) => state.refreshApps);
  return (
    <CatalogBoundary>
      <CardList
        {...listProps}
        onRefresh={refreshApps}
        header={
          <>
            <VisibilityBanner />
            {header}
            {caption && listProps.items.length > 0 && (
              <AppText variant="caption" color="secondary">
                {caption}
              </AppText>
            )}
          </>
        }
      />
    </CatalogBoundary>
  );
}
