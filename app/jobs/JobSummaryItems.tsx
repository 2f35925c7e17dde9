import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { SheetList } from '@/components/overlay/SheetList';
import { SPACING } from '@/config/theme';
import { isDamagedWithoutApp } from '@/domain/backup/entries';
import type { BatchJob, JobItem, JobKind } from '@/types/job';

import { JobItemRow } from './JobItemRow';
import { sortProblemsFirst } from './resultAppearance';
import { useFailedBackup, useItemAction } from './useItemAction';

const APP_ICON_SIZE = 44;
const MIN_INLINE_ITEM_WIDTH = 200;

export function JobSummaryItems({ job }: { job: BatchJob }) {
  return (
    <SheetList
      items={sortProblemsFirst(job.items)}
      getKey={(item) => item.id}
      renderItem={(item) => <SummaryRow kind={job.kind} item={item} />}
    />
  );
}

function SummaryRow({ kind, item }: { kind: JobKind; item: JobItem }) {
  const { t } = useTranslation();
  const action = useItemAction(item);
  const backup = useFailedBackup(item);
  const { fontScale } = useWindowDimensions();
  const { result } = item;

  if (!action && backup && isDamagedWithoutApp(backup)) {
    return <JobItemRow kind={kind} item={item} statusText={t('backups.damagedWithoutApp')} />;
  }
  if (!action) return <JobItemRow kind={kind} item={item} />;
  if (result?.status === 'SUCCEEDED') {
    return (
      <View style={styles.inlineRow}>
        <View style={[styles.inlineItem, { flexBasis: MIN_INLINE_ITEM_WIDTH * fontScale }]}>
          <JobItemRow kind={kind} item={item} indicator={false} />
        </View>
        <Button {...action} variant="text" style={styles.inlineAction} />
      </View>
    );
  }
  const isAppUninstalled = kind === 'ROLLBACK' && result?.stem !== undefined;
  return (
    <>
      <JobItemRow kind={kind} item={item} />
      {isAppUninstalled ? (
        <Callout icon={Info} tone="info" message={t('job.rollbackFailed')}>
          <Button {...action} />
        </Callout>
      ) : (
        <Button {...action} variant="text" style={styles.action} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
  },
  inlineItem: { flexGrow: 1, flexShrink: 1 },
  inlineAction: { marginRight: -SPACING.md },
  action: { alignSelf: 'flex-start', marginLeft: APP_ICON_SIZE, marginTop: -SPACING.sm },
});
