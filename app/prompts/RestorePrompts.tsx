import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { RISK_APPEARANCE } from '@/components/risk/riskAppearance';
import { RiskCard } from '@/components/risk/RiskCard';
import { useFormatters } from '@/providers/LanguageProvider';

import { getConfirmHandlers, type PromptProps } from './promptProps';

export function ImportedAppRiskPrompt({ prompt }: PromptProps<'IMPORTED_APP_RISK'>) {
  const { t } = useTranslation();
  const { label, risk } = prompt.details;
  return (
    <ConfirmDialog
      icon={ShieldAlert}
      tone="warning"
      title={t('prompt.importedRisk.title', { label })}
      message={t('prompt.importedRisk.message')}
      confirmLabel={t('common.continue')}
      {...getConfirmHandlers(prompt)}
    >
      <RiskCard risk={risk} />
    </ConfirmDialog>
  );
}

export function ImportedBatchRiskPrompt({ prompt }: PromptProps<'IMPORTED_BATCH_RISK'>) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { appCount, highRiskLabels } = prompt.details;
  return (
    <ConfirmDialog
      icon={ShieldAlert}
      tone="warning"
      title={t('prompt.importedRisk.batchTitle', { appCount })}
      message={t('prompt.importedRisk.batchMessage')}
      confirmLabel={t('common.continue')}
      {...getConfirmHandlers(prompt)}
    >
      {highRiskLabels.length > 0 ? (
        <Callout
          {...RISK_APPEARANCE.HIGH}
          title={t('risk.level.HIGH')}
          message={formatList(highRiskLabels)}
        />
      ) : (
        <Callout icon={CircleCheck} tone="info" message={t('risk.summary.noHigh')} />
      )}
    </ConfirmDialog>
  );
}

export function RestoreWarningsPrompt({ prompt }: PromptProps<'RESTORE_WARNINGS'>) {
  const { t } = useTranslation();
  const { label, warnings } = prompt.details;
  return (
    <ConfirmDialog
      icon={TriangleAlert}
      tone="warning"
      title={t('prompt.restoreWarnings.title')}
      message={t('prompt.restoreWarnings.message', { label })}
      confirmLabel={t('prompt.restoreWarnings.confirm')}
      {...getConfirmHandlers(prompt)}
    >
      {warnings.map((warning) => (
        <Callout
          key={warning}
          icon={CircleAlert}
          tone="warning"
          title={t(`prompt.restoreWarnings.cause.${warning}`)}
          message={t(`errors.${warning}`)}
        />
      ))}
    </ConfirmDialog>
  );
}

export function OverwriteWarningPrompt({ prompt }: PromptProps<'OVERWRITE_WARNING'>) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={TriangleAlert}
      tone="warning"
      title={t('prompt.overwrite.title', prompt.details)}
      message={t('prompt.overwrite.message')}
      confirmLabel={t('job.actions.reinstall')}
      {...getConfirmHandlers(prompt)}
    />
  );
}

export function RollbackConfirmationPrompt({ prompt }: PromptProps<'ROLLBACK_CONFIRMATION'>) {
  const { t } = useTranslation();
  const { label, backupVersionName, installedVersionName } = prompt.details;
  return (
    <ConfirmDialog
      icon={History}
      tone="error"
      title={t('prompt.rollback.title', { label })}
      message={t('prompt.rollback.message', { backupVersionName })}
      confirmLabel={t('prompt.rollback.confirm')}
      isDestructive
      {...getConfirmHandlers(prompt)}
    >
      <Callout
        icon={CircleCheck}
        tone="success"
        message={t('prompt.rollback.savedNote', { installedVersionName })}
      />
    </ConfirmDialog>
  );
}

export function SystemAppRollbackPrompt({ prompt }: PromptProps<'SYSTEM_APP_ROLLBACK'>) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      icon={Settings}
      tone="info"
      title={t('prompt.systemAppRollback.title', prompt.details)}
      message={t('prompt.systemAppRollback.message')}
      confirmLabel={t('common.openSettings')}
      {...getConfirmHandlers(prompt)}
    />
  );
}
