import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { PressableCard } from '@/components/Card';
import { CardList } from '@/components/list/CardList';
import { Sheet } from '@/components/overlay/Sheet';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import licenses from '@/config/licenses.json';
import { SPACING } from '@/config/theme';

type Library = (typeof licenses.packages)[number];

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openLibrary, setOpenLibrary] = useState<Library | null>(null);
  return (
    <Screen>
      <ScreenHeader title={t('licenses.title')} />
      <CardList
        items={licenses.packages}
        getKey={({ name, version }) => `${name}@${version}`}
        renderItem={(library) => (
          <LibraryRow library={library} onPress={() => setOpenLibrary(library)} />
        )}
        header={
          <AppText variant="caption" color="secondary">
            {t('licenses.introduction')}
          </AppText>
        }
      />
      {openLibrary && (
        <Sheet
          title={openLibrary.name}
          dismissLabel={t('common.close')}
          onDismiss={() => setOpenLibrary(null)}
        >
          <AppText selectable>
            {[openLibrary.copyright, licenses.texts[openLibrary.textIndex]]
              .filter(Boolean)
              .join('\n\n')}
          </AppText>
        </Sheet>
      )}
    </Screen>
  );
}

function LibraryRow({ library, onPress }: { library: Library; onPress(): void }) {
  return (
    <PressableCard onPress={onPress} style={styles.card} contentStyle={styles.row}>
      <View style={styles.text}>
        <AppText variant="rowTitle">{library.name}</AppText>
        <AppText variant="caption" color="secondary">
          {library.version}
        </AppText>
      </View>
      <Badge label={library.license} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: 10,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
