import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconComponent } from '@/components/IconDisc';
import { MIN_TOUCH_SIZE, SPACING } from '@/config/theme';
import { usePalette } from '@/providers/useAppTheme';
import type { GrantState } from '@/types/permission';

import { GrantBadge } from './GrantBadge';

const ICON_SIZE = 20;
const MIN_TITLE_WIDTH = 90;

interface GrantRowProps {
  icon: IconComponent;
  title: string;
  state: GrantState;
  trailing?: ReactNode;
  /** Lines below the title. */
  details: string[];
}

/** A permission or special access of one app, with its state. */
export function GrantRow({ icon: Icon, title, state, trailing, details }: GrantRowProps) {
  const palette = usePalette();
  const minTitleWidth = MIN_TITLE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <Icon size={ICON_SIZE} color={palette.secondaryText} />
        <View style={styles.titleAndBadge}>
          <AppText variant="label" style={[styles.title, { flexBasis: minTitleWidth }]}>
            {title}
          </AppText>
          <GrantBadge state={state} />
        </View>
        {trailing}
      </View>
      {details.map((detail, index) => (
        <AppText key={index} variant="caption" color="secondary" style={styles.detail}>
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleAndBadge: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  detail: { marginLeft: ICON_SIZE + SPACING.md },
});
