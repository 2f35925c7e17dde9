import CircleStop from 'lucide-react-native/icons/circle-stop';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Callout } from '@/components/Callout';
import { SPACING } from '@/config/theme';
import { useJobStore } from '@/providers/StoresProvider';
import { useIsMotionReduced, usePalette } from '@/providers/useAppTheme';
import type { BatchJob, JobStep } from '@/types/job';

import { JobItemRow } from './JobItemRow';

const VISIBLE_ITEM_COUNT = 3;

/** The running item between its neighbours. The row count is the same for every item. */
export function RunningJobItems({ job }: { job: BatchJob }) {
  const { t } = useTranslation();
  const step = useJobStore((state) => state.progress?.step ?? 'PREPARING');
  const { kind, items, completedCount, isCancelRequested } = job;
  const startIndex = Math.max(0, Math.min(completedCount - 1, items.length - VISIBLE_ITEM_COUNT));
  const runningRowProps = {
    statusText: t(`job.step.${step}`),
    indicator: <StepIndicator step={step} />,
  };

  return (
    <>
      {items.slice(startIndex, startIndex + VISIBLE_ITEM_COUNT).map((item) => (
        <JobItemRow
          key={item.id}
          kind={kind}
          item={item}
          {...(item === items[completedCount] && runningRowProps)}
        />
      ))}
      <View style={styles.hint}>
        {isCancelRequested && (
          <Callout icon={CircleStop} tone="neutral" message={t('job.stopping')} />
        )}
        {!isCancelRequested && isWaitingStep(step) && (
          <Callout icon={Hourglass} tone="info" message={t(`job.waitingHint.${step}`)} />
        )}
      </View>
    </>
  );
}

function isWaitingStep(step: JobStep) {
  return step === 'WAITING_FOR_INSTALLER' || step === 'WAITING_FOR_UNINSTALLER';
}

function StepIndicator({ step }: { step: JobStep }) {
  const { primary } = usePalette();
  const isStatic = useIsMotionReduced() || isWaitingStep(step);
  return isStatic ? (
    <Hourglass size={24} color={primary} />
  ) : (
    <ActivityIndicator aria-hidden size={24} color={primary} />
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: SPACING.xs },
});
