// The video track of an export. It has one sample description, the encoder's, so a source is copied only if its
// parameter sets equal the encoder's byte for byte: any other frame would decode as garbage.

import { AppError } from '#core/foundation/common/app-error.js'
import { readParameterSets } from '#core/foundation/mp4/parameter-sets.js'

import { buildBatchPlan, hasRequestedKeyFrames, listBatches } from './video-batches.js'
import { planVideoSegments } from './video-segments.js'
import { hasSameSize, indexMatchingSources, probeVideoSources } from './video-sources.js'

/** Resolves to `{ segments, track }`. `track` is the encoder's, or null if no source has the output's size. */
export async function planVideoTrack ({ mediaStore, video, encodePart }) {
  const sources = await probeVideoSources({ mediaStore, video })
  const paths = sources.filter((source) => hasSameSize(source, video)).map(({ path }) => path)
  const item = video.items.find(({ path }) => paths.includes(path))
  if (!item) return { segments: planVideoSegments(video, new Map()), track: null }

  // An encoder reveals its parameter sets only by encoding a frame.
  const items = [{ ...item, outputStartFrame: 0, sourceStartFrame: 0, frameCount: 1 }]
  const { track } = await encodePart({ video: { ...video, frameCount: 1, items } })
  const parameterSets = readParameterSets(track.moovBody)
  const indexesByPath = await indexMatchingSources({ mediaStore, video, paths, parameterSets })
  return { segments: planVideoSegments(video, indexesByPath), track }
}

function createCopiedSpan ({ outputStartFrame, frameCount, index, startIndex }, frameTicks) {
  const getOutputTicks = (sampleIndex) => Math.round((outputStartFrame + sampleIndex - startIndex) * frameTicks)
  return { index, startIndex, endIndex: startIndex + frameCount, getOutputTicks }
}

/** The samples keep their own times, so a frame that the encoder drops does not move the later ones. */
function createEncodedSpan ({ outputStartFrame, frameCount }, index, startIndex, frameTicks) {
  const { startTicks, syncFlags } = index
  const endIndex = Math.min(startIndex + frameCount, syncFlags.length)
  const getOutputTicks = (sampleIndex) => Math.round(sampleIndex === endIndex
    ? (outputStartFrame + frameCount) * frameTicks
    : outputStartFrame * frameTicks + startTicks[sampleIndex] - startTicks[startIndex])
  return { index, startIndex, endIndex, getOutputTicks }
}

function assertDecodable ({ path, syncFlags, isReordered }, { frameCount }) {
  if (!syncFlags[0] || isReordered || syncFlags.length > frameCount) {
    throw new AppError('transcoder/failed', `path ${path} is not frameCount ${frameCount} in order from a key frame`)
  }
}

/**
 * Resolves to a Track with its `spans` and `encodedFrameCount`. `segments` and `track` are from `planVideoTrack`.
 * It calls `onProgress(encodedFrameCount, totalFrameCount)`.
 */
export async function encodeVideoTrack ({ video, segments, track, encodePart, onProgress }) {
  const totalFrameCount = segments.reduce((count, { items, frameCount }) => items ? count + frameCount : count, 0)
  const getFrameTicks = () => track.timescale * video.frameRate.denominator / video.frameRate.numerator
  const spansBySegment = new Map()
  let batches = listBatches(segments, video.frameRate)
  let encodedFrameCount = 0
  onProgress(0, totalFrameCount)

  while (batches.length > 0) {
    const plan = buildBatchPlan(video, batches[0])
    const reportProgress = (fraction) => onProgress(encodedFrameCount + fraction * plan.frameCount, totalFrameCount)
    const part = await encodePart({ video: plan }, reportProgress)
    track ??= part.track
    if (readParameterSets(part.track.moovBody) !== readParameterSets(track.moovBody)) {
      // This encoder's parameter sets vary between jobs, so only a single job gives one sample description.
      const wholeSegment = { outputStartFrame: 0, frameCount: video.frameCount, items: video.items }
      return encodeVideoTrack({ video, segments: [wholeSegment], track: null, encodePart, onProgress })
    }
    assertDecodable(part.index, plan)
    if (!hasRequestedKeyFrames(part.index, plan)) {
      // Every encoder starts a job with a key frame, so each remaining segment gets a job of its own.
      batches = batches.flat().map((segment) => [segment])
      continue
    }
    const startIndexes = [0, ...plan.keyFrameIndexes]
    batches.shift().forEach((segment, segmentIndex) =>
      spansBySegment.set(segment, createEncodedSpan(segment, part.index, startIndexes[segmentIndex], getFrameTicks())))
    encodedFrameCount += plan.frameCount
  }
  const spans = segments.map((segment) => spansBySegment.get(segment) ?? createCopiedSpan(segment, getFrameTicks()))
  return { ...track, spans, encodedFrameCount }
}
