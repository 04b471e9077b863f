import type * as FileSystem from '@dr.pogodin/react-native-fs';

export type Files = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'TemporaryDirectoryPath'
  | 'exists'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readFile'
  | 'unlink'
  | 'writeFile'
>;

const FILE_SCHEME = 'file://';

export function uriOf(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The file library drops the scheme itself, but leaves the escapes in. */
export function pathOf(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

/** Removes a file or a whole folder. */
export async function removeIfPresent(
  files: Files,
  path: string,
): Promise<void> {
  if (await files.exists(path)) await files.unlink(path);
}

export function isTemporary(files: Files, path: string): boolean {
  // iOS spells the same folder both with and without /private.
  const plain = (spelling: string) =>
    spelling.replace(/^\/private(?=\/)|\/$/g, '');
  return [files.CachesDirectoryPath, files.TemporaryDirectoryPath].some(
    folder => plain(path).startsWith(`${plain(folder)}/`),
  );
}
