// Names the camera whose proxy could not be decoded, so that the user can edit around it.

import { AppError } from '#core/common/app-error.js'

/** Returns `editor/damaged-proxy` if `error` concerns a proxy of `take`, or else `error` itself. */
export function attributeProxyError (error, take) {
  if (error.code !== 'transcoder/damaged-source') return error
  const clip = take.clips.find(({ proxyPath }) => proxyPath === error.params.path)
  if (!clip) return error
  return new AppError('editor/damaged-proxy', error.message, { params: { slot: clip.slot }, cause: error })
}
