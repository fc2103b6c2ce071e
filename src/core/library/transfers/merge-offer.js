// On a host: applies a camera's offer to what is known of its clip.

import { findProxyFile } from '#core/library/takes/take.js'

import { isReceived } from './incoming-clips.js'

/** A download belongs to its proxy id, so it continues when a live proxy becomes the partial one. */
function describeDownload ({ knownClip, file: { proxyId, proxyBytesTotal }, isLocal, isFinished }) {
  if (isLocal) return { proxyBytesReceived: isFinished ? proxyBytesTotal : 0, isProxyVerified: isFinished }
  const { proxyBytesReceived = 0, isProxyVerified = false } = findProxyFile(knownClip, proxyId) ?? {}
  return { proxyBytesReceived, isProxyVerified }
}

const mergePartialProxy = ({ isEvicted, ...file }, options) =>
  ({ ...file, proxyPath: null, ...describeDownload({ ...options, file, isFinished: !isEvicted }) })

/** A clip that has fully arrived stays as it is. Any other follows its offer. */
export function mergeOffer ({ knownClip, offer, deviceId, isLocal }) {
  const { take, status, delayReason, partialProxy, ...fields } = offer
  if (knownClip && isReceived(knownClip)) return { ...fields, ...knownClip }
  const clip = { ...knownClip, ...fields, deviceId, proxyPath: null }
  const isRejected = clip.proxyId === clip.rejectedProxyId
  if (isRejected) Object.assign(clip, { proxyId: null, isProxyComplete: false })
  if (partialProxy && !isRejected) clip.partialProxy = mergePartialProxy(partialProxy, { knownClip, isLocal })
  else clip.partialProxy &&= null
  return { ...clip, ...describeDownload({ knownClip, file: clip, isLocal, isFinished: clip.isProxyComplete }) }
}
