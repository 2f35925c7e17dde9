import { RiskBadge } from '@/components/risk/RiskBadge';
import { SelectableRow } from '@/components/selection/SelectableRow';
import type { SelectionStore } from '@/stores/selectionStore';
import type { CatalogApp } from '@/types/app';
import type { AppSortKey } from '@/types/settings';

import { useAppRowContent } from './useAppRowContent';

interface AppListRowProps {
  app: CatalogApp;
  sortKey: AppSortKey;
  selection: SelectionStore;
  onOpen(packageName: string): void;
}

export function AppListRow({ app, sortKey, selection, onOpen }: AppListRowProps) {
  const content = useAppRowContent(app, sortKey);
  return (
    <SelectableRow
      {...content}
      testID={`app-row-${app.packageName}`}
      selection={selection}
      selectionKey={app.packageName}
      badge={<RiskBadge risk={app.risk} />}
      onPress={() => onOpen(app.packageName)}
    />
  );
}
