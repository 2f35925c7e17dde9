import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { usePalette } from '@/providers/useAppTheme';

/** Pull-to-refresh for a scroll view. `onRefresh` must not reject. */
export function useRefreshControl(onRefresh?: () => Promise<void>) {
  const palette = usePalette();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  );
}
