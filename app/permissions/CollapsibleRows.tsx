import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/Button';

interface CollapsibleRowsProps {
  permissionNames: string[];
  collapsedCount: number;
  renderRow(permissionName: string): ReactNode;
}

/** Shows the first `collapsedCount` rows, and a button for the rest. */
export function CollapsibleRows({
  permissionNames,
  collapsedCount,
  renderRow,
}: CollapsibleRowsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const totalCount = permissionNames.length;
  const visibleNames = isExpanded ? permissionNames : permissionNames.slice(0, collapsedCount);
  return (
    <>
      {visibleNames.map((name, index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          {renderRow(name)}
        </Fragment>
      ))}
      {totalCount > collapsedCount && (
        <>
          <Divider />
          <Button
            variant="text"
            label={
              isExpanded ? t('permissions.showFewer') : t('permissions.showAll', { totalCount })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </>
  );
}
