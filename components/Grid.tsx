import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { useContentInsets } from './useContentInsets';

interface GridProps {
  /** At a font scale of 1. Larger text gets wider cells and so fewer columns. */
  minCellWidth: number;
  /** Allowed column counts, in descending order. The first that fits is used. */
  columnCounts: number[];
  gap?: number;
  children: ReactNode;
}

/** Equal cells across the content width. A child fills its cell with `flex: 1`. */
export function Grid({ minCellWidth, columnCounts, gap = SPACING.md, children }: GridProps) {
  const { fontScale } = useWindowDimensions();
  const { contentWidth } = useContentInsets();
  const maxColumnCount = (contentWidth + gap) / (minCellWidth * fontScale + gap);
  const columnCount = columnCounts.find((count) => count <= maxColumnCount) ?? 1;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            { width: `${Math.floor(1e4 / columnCount) / 100}%`, padding: gap / 2 },
          ]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexDirection: 'row' },
});
