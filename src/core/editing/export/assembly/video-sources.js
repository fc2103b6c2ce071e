// Finds the sources of an export whose frames can be copied into it.

import { probeMp4File } from '#core/foundation/mp4/fragment-scan.js'
import { readParameterSets } from '#core/foundation/mp4/parameter-sets.js'
import { readSampleIndex, readTrack } from '#core/foundation/mp4/track-reader.js'
import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'

const readSource = (path, readFile) => readFile().catch((error) => { throw createDamagedSourceError(path, error) })

export const hasSameSize = (left, right) => left.width === right.width && left.height === right.height

/** The first frame at whose midpoint a sample that starts at `ticks` has started. */
export const convertTicksToFrame = (ticks, timescale, { numerator, denominator }) =>
  Math.ceil(ticks * numerator / (timescale * denominator) - 0.5)

/** The transcoder's `probeMedia`. */
export const probeSource = ({ mediaStore, path }) => readSource(path, async () => {
  const source = await probeMp4File({ mediaStore, path })
  if (!source) throw new Error('the file is missing or has no playable video')
  return source
})

/** Resolves to `{ path, width, height }` for each source. Rejects unless each has all the frames of its items. */
export async function probeVideoSources ({ mediaStore, video: { items, frameRate: { numerator, denominator } } }) {
  const sources = []
  for (const path of new Set(items.map((item) => item.path))) {
    const { durationUs, width, height } = await probeSource({ mediaStore, path })
    const frameCount = Math.ceil(durationUs * numerator / (denominator * 1e6))
    if (items.some((item) => item.path === path && item.sourceStartFrame + item.frameCount > frameCount)) {
      throw createDamagedSourceError(path, new Error(`the video track ends early, at frameCount ${frameCount}`))
    }
    sources.push({ path, width, height })
  }
  return sources
}

/** The result has 1 for each frame of the source at `path` that one of `items` shows. */
function buildFrameMask (items, path) {
  const ranges = items.filter((item) => item.path === path)
    .map(({ sourceStartFrame, frameCount }) => [sourceStartFrame, sourceStartFrame + frameCount])
  const frameMask = new Uint8Array(ranges.reduce((length, [, endFrame]) => Math.max(length, endFrame), 0))
  for (const range of ranges) frameMask.fill(1, ...range)
  return frameMask
}

/**
 * Resolves to a Map from path to SampleIndex, for those of `paths` that have `parameterSets` and no B-frames. An index
 * covers only the frames that `video` shows, so their total size does not depend on the sources' number or length.
 */
export async function indexMatchingSources ({ mediaStore, video, paths, parameterSets }) {
  const indexesByPath = new Map()
  for (const path of paths) {
    await readSource(path, async () => {
      const track = await readTrack({ mediaStore, path, handlerType: 'vide' })
      if (readParameterSets(track.moovBody) !== parameterSets) return
      const frameMask = buildFrameMask(video.items, path)
      const isShown = (ticks) => frameMask[convertTicksToFrame(ticks, track.timescale, video.frameRate)] === 1
      const index = await readSampleIndex(mediaStore, track, isShown)
      if (!index.isReordered) indexesByPath.set(path, index)
    })
  }
  return indexesByPath
}
