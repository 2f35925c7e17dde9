import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/config/theme';

import { useContentInsets } from '../useContentInsets';
import { useRefreshControl } from '../useRefreshControl';

// FlashList otherwise follows the first visible row when the order changes.
const NO_POSITION_MAINTENANCE = { disabled: true };

// Each batch of the first render costs a layout pass. FlashList's default of 2 rows needs five.
const FIRST_RENDER_OPTIONS = { initialDrawBatchSize: 5 };
const DRAW_DISTANCE = 250;

interface CardListProps<Item> {
  items: readonly Item[];
  getKey(item: NoInfer<Item>): string;
  /** Rows are recycled: they keep no state of their own and supply their bottom margin. */
  renderItem(item: NoInfer<Item>): ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** The list scrolls to its top when this changes. Build it from the query, filter and sort. */
  scrollResetKey?: string;
  onRefresh?(): Promise<void>;
}

export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  emptyState,
  scrollResetKey,
  onRefresh,
}: CardListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const refreshControl = useRefreshControl(onRefresh);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={<View style={header ? styles.header : styles.spacer}>{header}</View>}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      overrideProps={FIRST_RENDER_OPTIONS}
      drawDistance={DRAW_DISTANCE}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  spacer: { height: SPACING.md },
});
