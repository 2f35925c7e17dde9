/** Every permission of a release build, in the groups and order that About Permissions shows. */
export const OWN_PERMISSION_GROUPS = [
  {
    id: 'APP_LIST',
    permissionNames: [
      'android.permission.QUERY_ALL_PACKAGES',
      'com.android.permission.GET_INSTALLED_APPS',
    ],
  },
  {
    id: 'STORAGE',
    permissionNames: [
      'android.permission.MANAGE_EXTERNAL_STORAGE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  { id: 'INSTALL', permissionNames: ['android.permission.REQUEST_INSTALL_PACKAGES'] },
  { id: 'UNINSTALL', permissionNames: ['android.permission.REQUEST_DELETE_PACKAGES'] },
  { id: 'USAGE', permissionNames: ['android.permission.PACKAGE_USAGE_STATS'] },
] as const;

export type OwnPermissionGroup = (typeof OWN_PERMISSION_GROUPS)[number];
