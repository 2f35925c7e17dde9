import { useTranslation } from 'react-i18next';

import { assessRisk } from '@/domain/risk/assessRisk';
import { useFormatters } from '@/providers/LanguageProvider';
import type { PermissionChange } from '@/types/permission';

/** Describes `change` in one or two sentences. */
export function useChangeText(
  { packageName, label, detail }: PermissionChange,
  form: 'withLabel' | 'withoutLabel',
): string {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const describeItems = (items: string[]) =>
    t(`changes.${form}.${detail.kind}`, { label, items: formatList(items) });

  if (detail.kind === 'HIGH_RISK_APP_INSTALLED') return describeItems([]);
  if (detail.kind === 'SPECIAL_ACCESS_GAINED') {
    return describeItems(detail.gainedKinds.map((kind) => t(`specialAccess.name.${kind}`)));
  }

  const sentence = describeItems(
    assessRisk(packageName, detail.addedPermissions).areaScores.map(({ area }) => {
      const areaName = t(`areas.inSentence.${area}`);
      if (detail.addedAreas.includes(area)) return areaName;
      return t('changes.extendedArea', { area: areaName });
    }),
  );
  if (detail.level === detail.previousLevel) return sentence;
  const levelChange = t('changes.levelChange', {
    previousLevel: t(`risk.badge.${detail.previousLevel}`),
    level: t(`risk.badge.${detail.level}`),
  });
  return `${sentence} ${levelChange}`;
}
