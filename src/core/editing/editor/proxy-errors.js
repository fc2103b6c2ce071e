// Names the camera whose proxy could not be decoded, so that the user can replace it.

import { AppError } from '#core/foundation/common/app-error.js'
import { listProxyPaths } from '#core/library/takes/take.js'

export const findProxyClip = ({ clips }, path) => clips.find((clip) => listProxyPaths([clip]).includes(path))

/** Returns `editor/damaged-proxy` if `error` concerns a proxy of `take`, or else `error` itself. */
export function attributeProxyError (error, take) {
  if (error.code !== 'transcoder/damaged-source') return error
  const clip = findProxyClip(take, error.params.path)
  if (!clip) return error
  const params = { slot: clip.slot, path: clip.proxyPath }
  return new AppError('editor/damaged-proxy', error.message, { params, cause: error })
}
