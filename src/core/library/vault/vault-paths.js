// Where the encrypted forms of a file are stored. Each is beside its plaintext, so that both are on one volume.

import { TAKES_DIRECTORY } from '#core/library/takes/take.js'

export const getEncryptedPath = (path) => `${path}.vault`
export const getPartialPath = (path) => `${path}.vault.part`
export const getStreamPath = (path) => `${path}.stream.vault`

/** The inverse of the functions above. Any other path is returned unchanged. */
export const getItemPath = (storedPath) => storedPath.replace(/(\.stream)?\.vault(\.part)?$/, '')

/** Only such a path can have a stream file. */
export const isTakeProxyPath = (path) => path.startsWith(`${TAKES_DIRECTORY}/`) && path.endsWith('.mp4')

export const listStoredPaths = (path) =>
  [path, getPartialPath(path), getEncryptedPath(path), ...isTakeProxyPath(path) ? [getStreamPath(path)] : []]
