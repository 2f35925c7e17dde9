export function getStem(backup: { stem: string }): string {
  return backup.stem;
}
