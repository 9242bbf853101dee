const FILE_SCHEME = 'file://';

export const convertPathToUri = (path: string): string =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** A bare path, which view-shot returns on iOS, passes through unchanged. */
export const convertUriToPath = (uri: string): string =>
  uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
