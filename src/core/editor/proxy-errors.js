// Names the camera whose proxy could not be decoded, so that the user can edit around it.

import { AppError } from '#core/common/app-error.js'

/** Returns `editor/damaged-proxy` if `error` concerns a proxy of `take`, or else `error` itself. */
export function attributeProxyError (error, take) {
  const clip = error.code === 'transcoder/damaged-source' && take.clips.find(({ proxyPath }) => proxyPath === error.params.path)
  return clip ? new AppError('editor/damaged-proxy', error.message, { params: { slot: clip.slot }, cause: error }) : error
}
