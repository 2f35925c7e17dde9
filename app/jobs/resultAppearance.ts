import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { IconComponent } from '@/components/IconDisc';
import type { Tone } from '@/config/theme';
import type { JobItem } from '@/types/job';

interface ResultAppearance {
  icon: IconComponent;
  tone: Tone;
  /** The summary lists lower values first. */
  sortIndex: number;
}

const FAILED: ResultAppearance = { icon: CircleAlert, tone: 'error', sortIndex: 0 };
const NOT_INSTALLABLE: ResultAppearance = { icon: TriangleAlert, tone: 'warning', sortIndex: 1 };
const SKIPPED: ResultAppearance = { icon: CircleMinus, tone: 'info', sortIndex: 2 };
const SUCCEEDED: ResultAppearance = { icon: CircleCheck, tone: 'success', sortIndex: 3 };

export function getResultAppearance({ result }: JobItem): ResultAppearance {
  if (result?.status === 'FAILED') return FAILED;
  if (result?.status !== 'SUCCEEDED') return SKIPPED;
  return result.isBaseOnly || result.incompatibility ? NOT_INSTALLABLE : SUCCEEDED;
}

export function sortProblemsFirst(items: JobItem[]): JobItem[] {
  return [...items].sort(
    (left, right) => getResultAppearance(left).sortIndex - getResultAppearance(right).sortIndex,
  );
}

/** The appearance of the item with the most serious result. */
export function getWorstAppearance(items: JobItem[]): ResultAppearance {
  return items
    .map(getResultAppearance)
    .reduce((worst, next) => (next.sortIndex < worst.sortIndex ? next : worst), SUCCEEDED);
}
