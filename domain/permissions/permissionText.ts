import german from '@/locales/permissions/de.json';
import spanish from '@/locales/permissions/es.json';

import { getPermissionInfo } from './permissionTable';

export interface PermissionText {
  title: string;
  description: string;
}

const TRANSLATIONS: Record<string, Map<string, PermissionText>> = {
  de: new Map(Object.entries(german)),
  es: new Map(Object.entries(spanish)),
};

/** Undefined for a permission outside the table. The table itself holds the English text. */
export function getBundledPermissionText(
  permissionName: string,
  language: string,
): PermissionText | undefined {
  return TRANSLATIONS[language]?.get(permissionName) ?? getPermissionInfo(permissionName);
}

/** Converts `com.example.permission.READ_NOTES` to `Read notes`. */
export function formatPermissionName(permissionName: string): string {
  const lastSegment = permissionName.slice(permissionName.lastIndexOf('.') + 1);
  const words = lastSegment.replace(/_/g, ' ').trim();
  if (words === '') return permissionName;
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

export function isPlatformPermission(permissionName: string): boolean {
  return permissionName.startsWith('android.permission.');
}
