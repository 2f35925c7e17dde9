import { useTranslation } from 'react-i18next';

import { getHeldSpecialAccess } from '@/domain/permissions/specialAccess';
import type { CatalogApp } from '@/types/app';
import type { SpecialAccessKind } from '@/types/permission';

import { Badge } from '../Badge';
import { SPECIAL_ACCESS_ICONS } from './specialAccessIcons';

/** Names the first kind that `app` holds and counts the rest. Renders nothing without one. */
export function SpecialAccessBadge({ app }: { app: CatalogApp }) {
  const [firstKind, ...otherKinds] = getHeldSpecialAccess(app);
  if (!firstKind) return null;
  return <SpecialAccessKindBadge kind={firstKind} remainingCount={otherKinds.length} />;
}

interface SpecialAccessKindBadgeProps {
  kind: SpecialAccessKind;
  remainingCount?: number;
}

export function SpecialAccessKindBadge({ kind, remainingCount = 0 }: SpecialAccessKindBadgeProps) {
  const { t } = useTranslation();
  const name = t(`specialAccess.name.${kind}`);
  const label =
    remainingCount > 0 ? t('specialAccess.badgeWithMore', { name, remainingCount }) : name;
  return <Badge label={label} tone="primary" icon={SPECIAL_ACCESS_ICONS[kind]} />;
}
