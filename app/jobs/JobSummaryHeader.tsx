import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { SPACING } from '@/config/theme';
import type { BatchJob } from '@/types/job';

import { getWorstAppearance } from './resultAppearance';

export function JobSummaryHeader({ job, title }: { job: BatchJob; title: string }) {
  const { t } = useTranslation();
  const { icon, tone } = getWorstAppearance(job.items);

  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={styles.header}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t(job.state === 'CANCELLED' ? 'job.ended.CANCELLED' : 'job.ended.FINISHED', {
            completed: job.completedCount,
            total: job.items.length,
          })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
