import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useStore } from 'zustand';

import { useFormatters } from '@/providers/LanguageProvider';
import { useStores } from '@/providers/StoresProvider';
import { useIsMotionReduced } from '@/providers/useAppTheme';
import type { Notice } from '@/types/notice';

import { NoticeCard, type NoticeType } from './NoticeCard';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 10_000;

interface NoticeText {
  type: NoticeType;
  message: string;
  description?: string;
}

export function NoticeHost() {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const isMotionReduced = useIsMotionReduced();
  const { noticeStore } = useStores();
  const notice = useStore(noticeStore, (state) => state.pendingNotice);

  useEffect(() => {
    if (!notice) return;
    noticeStore.setState({ pendingNotice: null });
    const { type, message, description } = getNoticeText(notice, t, formatSize);
    const duration = type === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    showMessage({ type, message, description, duration });
    AccessibilityInfo.announceForAccessibility([message, description].join(' '));
  }, [formatSize, notice, noticeStore, t]);

  return <FlashMessage position="top" animated={!isMotionReduced} MessageComponent={NoticeCard} />;
}

function getNoticeText(
  notice: Notice,
  t: TFunction,
  formatSize: (sizeBytes: number) => string,
): NoticeText {
  switch (notice.kind) {
    case 'ERROR': {
      const cause = t(`errors.${notice.errorCode}`);
      return notice.label
        ? { type: 'danger', message: notice.label, description: cause }
        : { type: 'danger', message: cause };
    }
    case 'INSUFFICIENT_SPACE':
      return {
        type: 'danger',
        message: t('notices.insufficientSpace'),
        description: t('notices.insufficientSpaceDetail', {
          required: formatSize(notice.requiredBytes),
          free: formatSize(notice.freeBytes),
          missing: formatSize(notice.requiredBytes - notice.freeBytes),
        }),
      };
    case 'BACKUPS_SAVED':
      return { type: 'success', message: t('notices.backupsSaved', { count: notice.count }) };
    case 'BACKUPS_SKIPPED':
      return { type: 'info', message: t('notices.backupsSkipped', { count: notice.count }) };
    case 'BACKUPS_CURRENT':
      return { type: 'success', message: t('notices.backupsCurrent') };
    case 'JOB_IN_PROGRESS':
      return { type: 'info', message: t('notices.jobInProgress') };
    case 'STATE_WRITE_FAILED':
      return {
        type: 'danger',
        message: t('notices.stateWriteFailed'),
        description: t('notices.stateWriteFailedDetail'),
      };
  }
}
