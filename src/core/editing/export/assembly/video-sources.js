// Checks the sources of an export, and finds the frames that can be copied into it.

import { probeMp4File } from '#core/foundation/mp4/fragment-scan.js'
import { readParameterSets } from '#core/foundation/mp4/parameter-sets.js'
import { openSampleReader } from '#core/foundation/mp4/sample-reader.js'
import { readTrack } from '#core/foundation/mp4/track-reader.js'
import { parseVideoTrack } from '#core/foundation/mp4/video-index.js'
import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'

import { createRunFinder } from './copyable-runs.js'

const readSource = (path, readFile) => readFile().catch((error) => { throw createDamagedSourceError(path, error) })

export const hasSameSize = (left, right) => left.width === right.width && left.height === right.height

/** The transcoder's `probeMedia`. */
export const probeSource = ({ mediaStore, path }) => readSource(path, async () => {
  const source = await probeMp4File({ mediaStore, path })
  if (!source) throw new Error('the file is missing or has no playable video')
  return source
})

/** Resolves to `{ track, width, height, parameterSets }` for each source of `video`. */
export async function readVideoSources ({ mediaStore, video: { items } }) {
  const sources = []
  for (const path of new Set(items.map((item) => item.path))) {
    sources.push(await readSource(path, async () => {
      const track = await readTrack({ mediaStore, path, handlerType: 'vide' })
      const { width, height } = parseVideoTrack(track.moovBody)
      return { track, width, height, parameterSets: readParameterSets(track.moovBody) }
    }))
  }
  return sources
}

/**
 * Resolves to the CopyableRuns of a source, whose samples it adds to `index`. There are none without an `index`, or with
 * B-frames. It rejects unless the source has all the frames of its items.
 */
async function scanSource ({ mediaStore, video: { items: allItems, frameRate }, track, index }) {
  const { path, timescale } = track
  const items = allItems.filter((item) => item.path === path)
  const { copyableRuns, addSample } = createRunFinder({ items, timescale, frameRate })
  const endFrame = items.reduce((frame, item) => Math.max(frame, item.sourceStartFrame + item.frameCount), 0)
  const readBlock = await readSource(path, () => openSampleReader(mediaStore, track))
  let isCopyable = Boolean(index)
  for (let frameCount = 0; frameCount <= endFrame;) {
    const samples = await readSource(path, readBlock)
    if (samples.length === 0) {
      if (frameCount === endFrame) break
      throw createDamagedSourceError(path, new Error(`the video track ends early, at frameCount ${frameCount}`))
    }
    const endTicks = samples.reduce((ticks, sample) => Math.max(ticks, sample.endTicks), 0)
    frameCount = Math.max(frameCount, Math.ceil(endTicks * frameRate.numerator / (timescale * frameRate.denominator)))
    isCopyable &&= !samples.some(({ isReordered }) => isReordered)
    if (isCopyable) await index.appendSamples(samples.filter(addSample))
  }
  return isCopyable ? copyableRuns : []
}

/**
 * Resolves to a Map from each source's path to `{ index, copyableRuns }`. Only a source with `parameterSets` has runs.
 * `createIndex(path)` returns an empty SampleIndex.
 */
export async function scanVideoSources ({ mediaStore, video, sources, parameterSets, createIndex }) {
  const sourcesByPath = new Map()
  for (const { track, ...source } of sources) {
    const index = hasSameSize(source, video) && source.parameterSets === parameterSets ? createIndex(track.path) : null
    sourcesByPath.set(track.path, { index, copyableRuns: await scanSource({ mediaStore, video, track, index }) })
  }
  return sourcesByPath
}
