import { useNavigation } from '@react-navigation/native';

import { getAppIconSource } from '@/domain/apps/appFacts';
import type { InstalledApp } from '@/types/app';

import { ListRow } from './ListRow';
import type { RowContentProps } from './RowContent';

interface AppLinkRowProps extends Omit<RowContentProps, 'iconSource' | 'title'> {
  app: InstalledApp;
}

/** A row that opens App Details. */
export function AppLinkRow({ app, ...content }: AppLinkRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...content}
      iconSource={getAppIconSource(app)}
      title={app.label}
      testID={`app-row-${app.packageName}`}
      onPress={() => navigation.navigate('AppDetails', { packageName: app.packageName })}
    />
  );
}
