// Absolute, percent-encoded file URLs. The path's own form decides its platform, so both are tested everywhere.

const WINDOWS_PATH_PATTERN = /^([a-z]:\\|\\\\)/i

/** `\\?\C:\a` is `C:\a`, and `\\?\UNC\server\a` is `\\server\a`. */
const removeNamespace = (path) => path.replace(/^\\\\[?.]\\(UNC\\)?/i, (prefix, share) => share ? '\\\\' : '')

function parsePath (absolutePath) {
  const path = removeNamespace(absolutePath)
  const segments = path.split(WINDOWS_PATH_PATTERN.test(path) ? '\\' : '/').filter(Boolean).map(encodeURIComponent)
  const host = path.startsWith('\\\\') ? segments.shift() : ''
  return { host, pathname: `/${segments.join('/')}`, fileName: decodeURIComponent(segments.at(-1)) }
}

const DRIVE_PATTERN = /^(\/[a-z])%3A/i

export const getFileName = (path) => parsePath(path).fileName

/** `file:///C:/Takes/a.mp4`, as Final Cut Pro and Resolve write it. */
export function formatFileUrl (path) {
  const { host, pathname } = parsePath(path)
  return `file://${host}${pathname.replace(DRIVE_PATTERN, '$1:')}`
}

/** `file://localhost/C%3a/Takes/a.mp4`. */
export function formatPremiereUrl (path) {
  const { host, pathname } = parsePath(path)
  return `file://${host || 'localhost'}${pathname.replace(DRIVE_PATTERN, '$1%3a')}`
}
