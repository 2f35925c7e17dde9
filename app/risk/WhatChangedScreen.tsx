import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { CatalogList } from '@/components/list/CatalogList';
import { ListRow } from '@/components/list/ListRow';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { getAppIconSource } from '@/domain/apps/appFacts';
import { useFormatters } from '@/providers/LanguageProvider';
import { useAppStore, usePermissionChangeStore } from '@/providers/StoresProvider';
import type { PermissionChange } from '@/types/permission';

import { useChangeText } from './useChangeText';

export function WhatChangedScreen() {
  const { t } = useTranslation();
  const { changes, unseenCount, markChangesSeen, clearChanges } = usePermissionChangeStore(
    (state) => state,
  );
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);

  // The "New" badges stay until the user leaves this screen.
  useEffect(() => markChangesSeen, [markChangesSeen]);

  function confirmClear() {
    setIsConfirmingClear(false);
    clearChanges();
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('changes.title')}
        trailing={
          changes.length > 0 && (
            <IconButton
              icon={Trash2}
              accessibilityLabel={t('changes.clear')}
              onPress={() => setIsConfirmingClear(true)}
            />
          )
        }
      />
      <CatalogList
        items={changes.map((change, index) => ({ change, index }))}
        getKey={({ index }) => String(index)}
        renderItem={({ change, index }) => (
          <ChangeRow change={change} isUnseen={index < unseenCount} />
        )}
        caption={t('changes.intro')}
        emptyState={
          <EmptyState
            icon={History}
            title={t('changes.emptyTitle')}
            message={t('changes.emptyMessage')}
          />
        }
      />
      {isConfirmingClear && (
        <ConfirmDialog
          icon={Trash2}
          tone="error"
          title={t('changes.clearTitle')}
          message={t('changes.clearMessage')}
          confirmLabel={t('changes.clearConfirm')}
          isDestructive
          onConfirm={confirmClear}
          onDismiss={() => setIsConfirmingClear(false)}
        />
      )}
    </Screen>
  );
}

function ChangeRow({ change, isUnseen }: { change: PermissionChange; isUnseen: boolean }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { packageName } = change;
  const app = useAppStore((state) => state.catalog.appsByPackageName.get(packageName));
  const text = useChangeText(change, 'withoutLabel');
  return (
    <ListRow
      iconSource={app ? getAppIconSource(app) : null}
      title={change.label}
      details={[text, formatDate(change.detectedAt)]}
      badge={isUnseen && <Badge label={t('changes.new')} tone="info" />}
      testID={`change-row-${packageName}`}
      onPress={() => navigation.navigate('AppDetails', { packageName })}
    />
  );
}
