// Where a vault item's encrypted copy is stored: beside its plaintext, so that both are on one volume.

export const getEncryptedPath = (path) => `${path}.vault`
export const getPartialPath = (path) => `${path}.vault.part`

/** The inverse of both functions above. Any other path is returned unchanged. */
export const getItemPath = (storedPath) => storedPath.replace(/\.vault(\.part)?$/, '')
