import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/config/theme';
import { getBatchCount } from '@/domain/jobs/batches';
import { useFormatters } from '@/providers/LanguageProvider';
import { useJobStore } from '@/providers/StoresProvider';
import { createStyleHook } from '@/providers/useAppTheme';
import type { BatchJob, JobItem } from '@/types/job';
import { sumBy } from '@/utils/sumBy';

const BAR_HEIGHT = 10;

interface ByteRange {
  /** The running item. */
  itemId: string | undefined;
  /** The size of the items before the running one. */
  offsetBytes: number;
  totalBytes: number;
}

export function JobProgressHeader({ job, title }: { job: BatchJob; title: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { items, completedCount } = job;
  const getSize = (item: JobItem) => item.sizeBytes;
  const offsetBytes = sumBy(items.slice(0, completedCount), getSize);
  const totalBytes = sumBy(items, getSize);
  const range = { itemId: items[completedCount]?.id, offsetBytes, totalBytes };
  // A plain uninstall moves no bytes, and an imported file can have no known size.
  const hasByteProgress = job.kind !== 'UNINSTALL' && totalBytes > 0;
  const batchCount = getBatchCount(items.length);
  const announcement = t('job.announcement', { title, label: items[completedCount]?.label });

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  // Paper's Modal is a live region, so the parts that change with every chunk are aria-hidden.
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" style={styles.title}>
          {title}
        </AppText>
        {hasByteProgress && <ByteCount {...range} />}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={items.length}
        aria-valuenow={completedCount}
      >
        <View aria-hidden style={styles.barFrame}>
          {hasByteProgress ? (
            <ByteProgressBar {...range} />
          ) : (
            <ProgressBar progress={completedCount / items.length} style={styles.bar} />
          )}
        </View>
      </View>
      {batchCount > 1 && (
        <AppText variant="caption" color="secondary">
          {t('job.batch', { position: getBatchCount(completedCount + 1), total: batchCount })}
        </AppText>
      )}
    </View>
  );
}

/**
 * Never decreases within an item, although each step counts its bytes from 0. The maximum does not
 * outlast the item, because the backups of an archive replace it and count from its offset again.
 */
function useCompletedBytes({ itemId, offsetBytes }: ByteRange): number {
  const reportedBytes = useJobStore((state) => state.progress?.completedBytes ?? 0);
  const [maximum, setMaximum] = useState({ itemId, bytes: reportedBytes });
  if (itemId !== maximum.itemId || reportedBytes > maximum.bytes) {
    setMaximum({ itemId, bytes: reportedBytes });
  }
  return offsetBytes + maximum.bytes;
}

function ByteCount(range: ByteRange) {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const styles = useStyles();
  const completedBytes = useCompletedBytes(range);
  return (
    <AppText aria-hidden variant="caption" color="secondary" style={styles.byteCount}>
      {t('job.bytes', {
        completed: formatSize(completedBytes),
        total: formatSize(range.totalBytes),
      })}
    </AppText>
  );
}

function ByteProgressBar(range: ByteRange) {
  const styles = useStyles();
  return <ProgressBar progress={useCompletedBytes(range) / range.totalBytes} style={styles.bar} />;
}

const useStyles = createStyleHook((palette) => ({
  header: { gap: SPACING.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
  byteCount: { fontVariant: ['tabular-nums'] },
  barFrame: { height: BAR_HEIGHT },
  bar: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: palette.muted },
}));
