import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * An access prompt links to About Permissions while its job waits for the answer. The prompt and
 * the job sheet would cover that screen, so both are hidden until the user goes back.
 */
export function useIsAboutPermissionsOpen(): boolean {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(
    () =>
      navigation.addListener('state', () => {
        setIsOpen(navigation.getState()?.routes.at(-1)?.name === 'AboutPermissions');
      }),
    [navigation],
  );

  return isOpen;
}
