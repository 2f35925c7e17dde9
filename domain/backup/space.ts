import { FREE_SPACE_FACTOR } from '@/config/limits';

export function getRequiredSpaceBytes(totalBytes: number): number {
  return Math.round(totalBytes * FREE_SPACE_FACTOR);
}
