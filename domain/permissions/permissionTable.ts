import * as v from 'valibot';

import permissionEntries from '@/config/permissions.json';
import { PERMISSION_AREAS, type PermissionArea, type PermissionInfo } from '@/types/permission';

const permissionSchema = v.object({
  name: v.string(),
  area: v.nullable(v.picklist(PERMISSION_AREAS)),
  weight: v.number(),
  dangerous: v.boolean(),
  title: v.string(),
  description: v.string(),
});

export const PERMISSIONS: PermissionInfo[] = v.parse(v.array(permissionSchema), permissionEntries);

const permissionsByName = new Map(PERMISSIONS.map((permission) => [permission.name, permission]));

/** Matches the full name, because vendors define permissions that end like Android's. */
export function getPermissionInfo(permissionName: string): PermissionInfo | undefined {
  return permissionsByName.get(permissionName);
}

export function getAreaPermissions(area: PermissionArea): PermissionInfo[] {
  return PERMISSIONS.filter((permission) => permission.area === area);
}

/** All permissions of an area share one weight. */
export function getAreaWeight(area: PermissionArea): number {
  return PERMISSIONS.find((permission) => permission.area === area)?.weight ?? 0;
}
