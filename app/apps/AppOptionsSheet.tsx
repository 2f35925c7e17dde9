import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { RowContent } from '@/components/list/RowContent';
import { ActionRows } from '@/components/overlay/ActionRows';
import { Sheet } from '@/components/overlay/Sheet';
import { RiskBadge } from '@/components/risk/RiskBadge';
import type { CatalogApp } from '@/types/app';

import { useAppActions } from './useAppActions';
import { useAppRowContent } from './useAppRowContent';

interface AppOptionsSheetProps {
  app: CatalogApp;
  onOpenDetails(): void;
  onDismiss(): void;
}

export function AppOptionsSheet({ app, onOpenDetails, onDismiss }: AppOptionsSheetProps) {
  const { t } = useTranslation();
  const content = useAppRowContent(app);
  const appActions = useAppActions(app, t('apps.actions.openSystemSettings'));
  const actions = [
    { icon: Info, label: t('apps.actions.details'), isAvailable: true, onPress: onOpenDetails },
    ...appActions,
  ];
  return (
    <Sheet
      title={app.label}
      header={<RowContent {...content} badge={<RiskBadge risk={app.risk} />} />}
      onDismiss={onDismiss}
    >
      <ActionRows actions={actions} onDismiss={onDismiss} />
    </Sheet>
  );
}
