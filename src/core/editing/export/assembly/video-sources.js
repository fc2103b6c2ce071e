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
 * Resolves to `{ index, copyableRuns }`, or to null without an index `writer` or with B-frames. It rejects unless the
 * source has all the frames of its items.
 */
async function scanSource ({ mediaStore, video: { items: allItems, frameRate }, track, writer }) {
  const { path, timescale } = track
  const items = allItems.filter((item) => item.path === path)
  const endFrame = items.reduce((frame, item) => Math.max(frame, item.sourceStartFrame + item.frameCount), 0)
  const runFinder = createRunFinder({ items, timescale, frameRate })
  let isCopyable = Boolean(writer)
  let endTicks = 0
  const getFrameCount = () => Math.ceil(endTicks * frameRate.numerator / (timescale * frameRate.denominator))

  const readSamples = await readSource(path, () => openSampleReader(mediaStore, track, (sample) => {
    endTicks = Math.max(endTicks, sample.endTicks)
    isCopyable &&= !sample.isReordered
    if (isCopyable && runFinder.addSample(sample)) writer.addSample(sample)
  }))
  while (getFrameCount() <= endFrame && await readSource(path, readSamples)) await writer?.writeBlocks()
  if (getFrameCount() < endFrame) {
    throw createDamagedSourceError(path, new Error(`the video track ends early, at frameCount ${getFrameCount()}`))
  }
  return isCopyable ? { index: await writer.finishIndex(), copyableRuns: runFinder.copyableRuns } : null
}

/**
 * Resolves to a Map from each source's path to the result of `scanSource`. Only a source with `parameterSets` can be
 * copied. `createWriter(path)` returns the writer of a new SampleIndex.
 */
export async function scanVideoSources ({ mediaStore, video, sources, parameterSets, createWriter }) {
  const sourcesByPath = new Map()
  for (const source of sources) {
    const { track } = source
    const isMatching = hasSameSize(source, video) && source.parameterSets === parameterSets
    const writer = isMatching ? createWriter(track.path) : null
    sourcesByPath.set(track.path, await scanSource({ mediaStore, video, track, writer }))
  }
  return sourcesByPath
}
