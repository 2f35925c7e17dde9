import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SPACING } from '@/config/theme';

/** Captions above a list, spread over its width. */
export function CaptionRow({ captions }: { captions: string[] }) {
  return (
    <View style={styles.row}>
      {captions.map((caption, index) => (
        <AppText key={index} variant="caption" color="secondary">
          {caption}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
