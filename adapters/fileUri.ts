/** Encodes each segment, because `%`, `#` and `?` are valid in file names. */
export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
