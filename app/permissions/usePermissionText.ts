import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatPermissionName,
  getBundledPermissionText,
  isPlatformPermission,
  type PermissionText,
} from '@/domain/permissions/permissionText';
import { useLanguage } from '@/providers/LanguageProvider';
import { useStores } from '@/providers/StoresProvider';
import type { DevicePermissionText } from '@/types/gateway';

/** The bundled text, else the device's, else a generic one. Neither field is ever blank. */
export function usePermissionText(permissionName: string): PermissionText {
  const { t } = useTranslation();
  const bundledText = getBundledPermissionText(permissionName, useLanguage());
  const deviceText = useDevicePermissionText(bundledText ? null : permissionName);
  if (bundledText) return bundledText;

  return {
    title: deviceText?.label ?? formatPermissionName(permissionName),
    description:
      deviceText?.description ??
      t(
        isPlatformPermission(permissionName) ? 'permissions.undescribed' : 'permissions.appDefined',
      ),
  };
}

function useDevicePermissionText(permissionName: string | null): DevicePermissionText | null {
  const { packageGateway } = useStores().services;
  // A recycled row changes its permission, so the result is stored with its name.
  const [result, setResult] = useState<{ name: string; text: DevicePermissionText }>();

  useEffect(() => {
    if (permissionName === null) return undefined;
    let isCurrent = true;
    void packageGateway
      .getPermissionDescription(permissionName)
      .catch(() => null)
      .then((text) => {
        if (isCurrent && text) setResult({ name: permissionName, text });
      });
    return () => {
      isCurrent = false;
    };
  }, [packageGateway, permissionName]);

  return result?.name === permissionName ? result.text : null;
}
