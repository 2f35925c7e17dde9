import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { useIsAboutPermissionsOpen } from '@/app/navigation/useIsAboutPermissionsOpen';
import type { ButtonProps } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { canRetryJob } from '@/domain/jobs/canRetryJob';
import { summarizeJob } from '@/domain/jobs/summarizeJob';
import { useJobStore, useStores } from '@/providers/StoresProvider';
import type { BatchJob } from '@/types/job';

import { JobProgressHeader } from './JobProgressHeader';
import { JobSummaryHeader } from './JobSummaryHeader';
import { JobSummaryItems } from './JobSummaryItems';
import { getJobTitle } from './jobText';
import { RunningJobItems } from './RunningJobItems';

/** The progress of the running job, and then its summary. */
export function JobSheet() {
  const job = useJobStore((state) => state.job);
  const isHidden = useIsAboutPermissionsOpen();
  // The key keeps a new job out of a sheet that is already sliding away.
  return job && !isHidden ? <JobSheetContent key={job.id} job={job} /> : null;
}

function JobSheetContent({ job }: { job: BatchJob }) {
  const { t } = useTranslation();
  const { jobActions } = useStores();
  const title = getJobTitle(job, t);

  // Both branches return a Sheet, so it stays mounted when the job ends.
  if (job.state === 'RUNNING') {
    const cancelButton: ButtonProps = {
      label: t('common.cancel'),
      variant: 'secondary',
      onPress: jobActions.cancelJob,
    };
    return (
      <Sheet
        testID="job-sheet"
        title={title}
        header={<JobProgressHeader job={job} title={title} />}
        buttons={job.isCancelRequested ? [] : [cancelButton]}
      >
        <RunningJobItems job={job} />
      </Sheet>
    );
  }

  const { reinstallStems } = summarizeJob(job);
  const reinstallButton: ButtonProps = {
    label: t('job.actions.reinstallAll'),
    variant: 'secondary',
    onPress: () => jobActions.restoreBackups(reinstallStems),
  };
  const retryButton: ButtonProps = {
    label: t('job.actions.retryFailed'),
    icon: RotateCw,
    // After a failed rollback, reinstalling the saved version is the primary action.
    variant: job.kind === 'ROLLBACK' ? 'secondary' : 'primary',
    onPress: jobActions.retryFailedItems,
  };
  return (
    <Sheet
      testID="job-sheet"
      title={title}
      header={<JobSummaryHeader job={job} title={title} />}
      isScrollable={false}
      buttons={[
        ...(canRetryJob(job) ? [retryButton] : []),
        ...(reinstallStems.length > 1 ? [reinstallButton] : []),
      ]}
      dismissLabel={t('common.done')}
      onDismiss={jobActions.dismissJob}
    >
      <JobSummaryItems job={job} />
    </Sheet>
  );
}
