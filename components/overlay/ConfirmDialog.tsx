import { useTranslation } from 'react-i18next';

import { AlertDialog, type AlertDialogProps } from './AlertDialog';

export interface ConfirmDialogProps extends Omit<AlertDialogProps, 'buttons'> {
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm(): void;
}

/** An AlertDialog with Cancel and one other button. */
export function ConfirmDialog({
  confirmLabel,
  isDestructive = false,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <AlertDialog
      {...dialogProps}
      buttons={[
        { label: t('common.cancel'), variant: 'secondary', onPress: dialogProps.onDismiss },
        { label: confirmLabel, variant: isDestructive ? 'danger' : 'primary', onPress: onConfirm },
      ]}
    />
  );
}
