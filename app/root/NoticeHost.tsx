import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { RADIUS, SPACING, TYPOGRAPHY, type Tone } from '@/config/theme';
import { useStores } from '@/providers/StoresProvider';
import { useIsMotionReduced, usePalette } from '@/providers/useAppTheme';
import { useFormatters } from '@/providers/useFormatters';
import type { Notice } from '@/types/notice';

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 10_000;

interface NoticeText {
  tone: Tone;
  message: string;
  description?: string;
}

export function NoticeHost() {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const { noticeStore } = useStores();
  const notice = useStore(noticeStore, (state) => state.pendingNotice);

  useEffect(() => {
    if (!notice) return;
    noticeStore.setState({ pendingNotice: null });
    const { tone, message, description } = getNoticeText(notice, t, formatSize);
    const { foreground, background } = palette.tones[tone];
    showMessage({
      message,
      description,
      color: foreground,
      backgroundColor: background,
      style: [styles.notice, { borderColor: foreground }],
      duration: tone === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS,
    });
    AccessibilityInfo.announceForAccessibility([message, description].join(' '));
  }, [formatSize, notice, noticeStore, palette, t]);

  return (
    <FlashMessage
      testID="notice"
      position="top"
      floating
      animated={!isMotionReduced}
      statusBarHeight={top + SPACING.sm}
      titleStyle={TYPOGRAPHY.label}
      textStyle={TYPOGRAPHY.body}
    />
  );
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
        ? { tone: 'error', message: notice.label, description: cause }
        : { tone: 'error', message: cause };
    }
    case 'INSUFFICIENT_SPACE':
      return {
        tone: 'error',
        message: t('notices.insufficientSpace'),
        description: t('notices.insufficientSpaceDetail', {
          required: formatSize(notice.requiredBytes),
          free: formatSize(notice.freeBytes),
          missing: formatSize(notice.requiredBytes - notice.freeBytes),
        }),
      };
    case 'BACKUPS_SAVED':
      return { tone: 'success', message: t('notices.backupsSaved', { count: notice.count }) };
    case 'BACKUPS_SKIPPED':
      return { tone: 'info', message: t('notices.backupsSkipped', { count: notice.count }) };
    case 'BACKUPS_CURRENT':
      return { tone: 'success', message: t('notices.backupsCurrent') };
    case 'JOB_IN_PROGRESS':
      return { tone: 'info', message: t('notices.jobInProgress') };
    case 'STATE_WRITE_FAILED':
      return {
        tone: 'error',
        message: t('notices.stateWriteFailed'),
        description: t('notices.stateWriteFailedDetail'),
      };
  }
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, borderWidth: 1 },
});
