import { OWN_PACKAGE_NAME } from './fakeApp';

const SHARED_STORAGE_DIRECTORY = '/storage/emulated/0';
export const BACKUP_DIRECTORY = `${SHARED_STORAGE_DIRECTORY}/Sparekeep`;
export const CACHE_DIRECTORY = `/data/user/0/${OWN_PACKAGE_NAME}/cache`;

export function isSharedPath(path: string): boolean {
  return path.startsWith(`${SHARED_STORAGE_DIRECTORY}/`);
}

export function isWithinDirectory(path: string, directory: string): boolean {
  return `${path}/`.startsWith(`${directory}/`);
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}
