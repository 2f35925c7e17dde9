/** Holds every temporary file of share, import and export, and is deleted at each launch. */
export function getTemporaryDirectory(cacheDirectory: string): string {
  return `${cacheDirectory}/archives`;
}

/** Each share has its own directory, because a receiving app can still read an earlier file. */
export function getSharePath(cacheDirectory: string, shareId: string, fileName: string): string {
  return `${getTemporaryDirectory(cacheDirectory)}/${shareId}/${fileName}`;
}

/** The copy of the picked document that is being imported, whatever its format. */
export function getImportPath(cacheDirectory: string): string {
  return `${getTemporaryDirectory(cacheDirectory)}/import.apk`;
}
