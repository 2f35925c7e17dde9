import Package from 'lucide-react-native/icons/package';
import { useEffect, useState } from 'react';
import { Image, View } from 'react-native';

import { useStores } from '@/providers/StoresProvider';
import { createStyleHook, usePalette } from '@/providers/useAppTheme';
import { getIconKey } from '@/stores/iconCache';
import type { IconSource } from '@/types/app';

interface AppIconProps {
  source: IconSource | null;
  size?: number;
}

export function AppIcon({ source, size = 44 }: AppIconProps) {
  const styles = useStyles();
  const palette = usePalette();
  const iconUri = useIconUri(source);
  const [undecodableUri, setUndecodableUri] = useState<string | null>(null);
  const frame = { width: size, height: size, borderRadius: Math.round(size * 0.27) };

  if (iconUri && iconUri !== undecodableUri) {
    return (
      <Image
        testID="app-icon"
        source={{ uri: iconUri }}
        fadeDuration={0}
        onError={() => setUndecodableUri(iconUri)}
        style={frame}
      />
    );
  }
  const isLoading = iconUri === undefined;
  return (
    <View
      testID={isLoading ? undefined : 'app-icon-placeholder'}
      style={[styles.placeholder, frame]}
    >
      {!isLoading && <Package size={size / 2} color={palette.secondaryText} />}
    </View>
  );
}

/** Undefined while the icon loads, and null when there is none. */
function useIconUri(source: IconSource | null): string | null | undefined {
  const { iconCache } = useStores();
  // A recycled row changes its source, so the result is stored with its key.
  const [loadedIcon, setLoadedIcon] = useState<{ key: string; iconUri: string | null } | null>(
    null,
  );
  const key = source && getIconKey(source);
  const cachedUri = key === null ? null : iconCache.getCachedIconUri(key);
  const iconUri = loadedIcon?.key === key ? loadedIcon.iconUri : cachedUri;

  useEffect(() => {
    if (!source || iconUri !== undefined) return undefined;
    let isCurrent = true;
    void iconCache.loadIconUri(source).then((loadedUri) => {
      if (isCurrent) setLoadedIcon({ key: getIconKey(source), iconUri: loadedUri });
    });
    return () => {
      isCurrent = false;
    };
  }, [iconCache, iconUri, source]);

  return iconUri;
}

const useStyles = createStyleHook((palette) => ({
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: palette.muted },
}));
