import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/config/theme';

// FlashList cannot take its height from its rows, so it is used only when they fill the sheet.
const MAX_UNVIRTUALIZED_ROW_COUNT = 12;

interface SheetListProps<Item> {
  items: Item[];
  getKey(item: Item): string;
  /** Rows are recycled, so they keep no state of their own. */
  renderItem(item: Item): ReactElement;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** The content of a Sheet with `isScrollable={false}`. */
export function SheetList<Item>({ items, getKey, renderItem, header }: SheetListProps<Item>) {
  const { height } = useWindowDimensions();

  if (items.length <= MAX_UNVIRTUALIZED_ROW_COUNT) {
    return (
      <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
        {header}
        {items.map((item) => (
          <View key={getKey(item)}>{renderItem(item)}</View>
        ))}
      </ScrollView>
    );
  }
  return (
    <View style={[styles.viewport, { height }]}>
      <FlashList
        persistentScrollbar
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flexShrink: 1 },
  content: { paddingHorizontal: SPACING.xl },
});
