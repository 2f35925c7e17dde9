import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ANDROID_RELEASES } from '@/config/androidReleases';
import { APP_STORE_NAMES } from '@/config/appStores';
import { SPACING } from '@/config/theme';
import { isPlaceholderDate } from '@/domain/apps/appFacts';
import { useFormatters } from '@/providers/LanguageProvider';
import { useAppStore } from '@/providers/StoresProvider';
import type { InstalledApp } from '@/types/app';

const MIN_FACT_WIDTH = 110;

export function AppFactsCard({ app }: { app: InstalledApp }) {
  const { t } = useTranslation();
  const { formatMegabytes, formatDate } = useFormatters();
  const installerName = useInstallerName(app);
  const release = ANDROID_RELEASES[app.targetSdkVersion];
  const describeDate = (isoDate: string) =>
    isPlaceholderDate(isoDate) ? t('apps.preinstalled') : formatDate(isoDate);
  return (
    <Card style={styles.card}>
      <Fact label={t('details.version')} value={`${app.versionName} (${app.versionCode})`} />
      <Fact
        label={t('details.size')}
        value={formatMegabytes(app.sizeBytes)}
        note={t('backups.apkCount', { count: app.splitApkCount + 1 })}
      />
      <Fact label={t('details.installed')} value={describeDate(app.installedAt)} />
      <Fact label={t('details.updated')} value={describeDate(app.updatedAt)} />
      <Fact label={t('details.source')} value={installerName} />
      <Fact
        label={t('details.target')}
        value={
          release
            ? t('details.targetAndroid', { release })
            : t('details.targetApi', { level: app.targetSdkVersion })
        }
      />
    </Card>
  );
}

function useInstallerName({ installerPackageName, isSystem }: InstalledApp): string {
  const { t } = useTranslation();
  const appsByPackageName = useAppStore((state) => state.catalog.appsByPackageName);
  if (installerPackageName === null)
    return t(isSystem ? 'details.sourceSystem' : 'details.sourceUnknown');
  return (
    appsByPackageName.get(installerPackageName)?.label ??
    APP_STORE_NAMES.get(installerPackageName) ??
    installerPackageName
  );
}

function Fact({ label, value, note }: { label: string; value: string; note?: string }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={[styles.fact, { minWidth: MIN_FACT_WIDTH * fontScale }]}>
      <AppText variant="caption" color="secondary">
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <AppText variant="label" style={styles.value}>
          {value}
        </AppText>
        {note && <AppText color="secondary">{note}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  fact: { flexGrow: 1, flexBasis: '45%' },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  value: { flexShrink: 1 },
});
