// The bytes of every proxy that an encoder wrote, and the footage that each one shows.

import { createHash } from 'node:crypto'

import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'

const PROXY_PATH_PATTERN = /^proxies\/.*\.mp4$/

export function createTrueProxies ({ footages }) {
  const hashesByPath = new Map()
  /** One for each fragment, because a live proxy that stopped early is used up to one of them. */
  const digests = new Set()
  const footagesByRemainderStartUs = new Map()

  return {
    isEncodedProxy: (bytes) => digests.has(createHash('sha256').update(bytes).digest('hex')),

    /** `firstFrameUs` is the true time of a file's first frame. */
    identifyFootage: (firstFrameUs) =>
      footages.find(({ startUs }) => startUs === firstFrameUs) ?? footagesByRemainderStartUs.get(firstFrameUs),

    handleLaunch (phone) {
      const { transcoder } = phone.services
      const { createProxy } = transcoder
      transcoder.createProxy = (options) => {
        const { sourcePath, startFrame = 0, fps } = options
        const footage = footages.find((other) => other.phone === phone && other.path === sourcePath)
        footagesByRemainderStartUs.set(footage.startUs + convertFrameToUs(startFrame, fps), footage)
        return createProxy(options)
      }
    },

    recordFileChange (phone, path) {
      const chunks = PROXY_PATH_PATTERN.test(path) && phone.files.get(path)
      if (!chunks?.length) return
      if (!hashesByPath.has(path)) hashesByPath.set(path, createHash('sha256'))
      digests.add(hashesByPath.get(path).update(chunks.at(-1).bytes).copy().digest('hex'))
    }
  }
}
