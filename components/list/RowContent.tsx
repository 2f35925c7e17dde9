import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/config/theme';
import type { IconSource } from '@/types/app';

import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';

const MIN_TEXT_WIDTH = 140;

export interface RowContentProps {
  iconSource: IconSource | null;
  title: string;
  /** One line, shortened when it does not fit. */
  packageName?: string;
  /** Secondary lines that wrap. */
  details?: string[];
  /** Badges below the text. */
  tags?: ReactNode;
  /** Beside the text, or below it when the row is narrow or the text is large. */
  badge?: ReactNode;
  /** Always at the end of the row. */
  trailing?: ReactNode;
}

/** An app's icon, name and details, for list cards and for rows of a sheet. */
export function RowContent({
  iconSource,
  title,
  packageName,
  details = [],
  tags,
  badge,
  trailing,
}: RowContentProps) {
  const minTextWidth = MIN_TEXT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <AppIcon source={iconSource} />
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: minTextWidth }]}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {packageName && (
            <AppText variant="caption" color="secondary" numberOfLines={1} ellipsizeMode="middle">
              {packageName}
            </AppText>
          )}
          {details.map((detail, index) => (
            <AppText key={index} variant="caption" color="secondary">
              {detail}
            </AppText>
          ))}
          {tags && <View style={styles.tags}>{tags}</View>}
        </View>
        {badge}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: 2 },
});
