import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RowContent } from '@/components/list/RowContent';
import { SPACING } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';
import type { JobItem, JobKind } from '@/types/job';

import { getResultText } from './jobText';
import { getResultAppearance } from './resultAppearance';

interface JobItemRowProps {
  kind: JobKind;
  item: JobItem;
  /** Replaces the text of the result. */
  statusText?: string;
  /** Replaces the icon of the result. False shows none. */
  indicator?: ReactNode;
}

export function JobItemRow({ kind, item, statusText, indicator }: JobItemRowProps) {
  const { t } = useTranslation();
  const { result } = item;
  const resultText = result ? getResultText(kind, result, t) : t('job.queued');
  const { isBaseOnly, incompatibility } = result?.status === 'SUCCEEDED' ? result : {};
  const details = [statusText ?? resultText];
  if (incompatibility) details.push(t(`errors.${incompatibility}`));
  return (
    <View accessible testID={`job-item-${item.id}`} style={styles.row}>
      <RowContent
        iconSource={item.iconSource}
        title={item.label}
        details={details}
        tags={
          (isBaseOnly || incompatibility) && (
            <Badge
              tone="warning"
              label={t(incompatibility ? 'backups.state.INCOMPATIBLE' : 'backups.baseOnly')}
            />
          )
        }
        trailing={indicator ?? <ResultIcon item={item} />}
      />
    </View>
  );
}

function ResultIcon({ item }: { item: JobItem }) {
  const palette = usePalette();
  if (!item.result) return <CircleDashed size={24} color={palette.secondaryText} />;
  const { icon: Icon, tone } = getResultAppearance(item);
  return <Icon size={24} color={palette.tones[tone].foreground} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});
