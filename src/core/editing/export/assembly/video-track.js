// The video track of an export. It has one sample description, the encoder's, so a source is copied only if its
// parameter sets equal the encoder's byte for byte: any other frame would decode as garbage.

import { AppError } from '#core/foundation/common/app-error.js'
import { readParameterSets } from '#core/foundation/mp4/parameter-sets.js'

import { buildBatchPlan, hasRequestedKeyFrames, listBatches } from './video-batches.js'
import { planVideoSegments } from './video-segments.js'
import { hasSameSize, readVideoSources, scanVideoSources } from './video-sources.js'

/** Resolves to `{ segments, track }`. `track` is the encoder's, or null if no source has the output's size. */
export async function planVideoTrack ({ mediaStore, video, encodePart, createWriter }) {
  const sources = await readVideoSources({ mediaStore, video })
  const path = sources.find((source) => hasSameSize(source, video))?.track.path
  const item = video.items.find((item) => item.path === path)
  // An encoder reveals its parameter sets only by encoding a frame.
  const items = [{ ...item, outputStartFrame: 0, sourceStartFrame: 0, frameCount: 1 }]
  const track = item ? (await encodePart({ video: { ...video, frameCount: 1, items } })).track : null
  const parameterSets = track && readParameterSets(track.moovBody)
  const sourcesByPath = await scanVideoSources({ mediaStore, video, sources, parameterSets, createWriter })
  return { segments: planVideoSegments(video, sourcesByPath), track }
}

function createCopiedSpan ({ outputStartFrame, frameCount, index, startIndex }, frameTicks) {
  return {
    index,
    startIndex,
    endIndex: startIndex + frameCount,
    startTicks: Math.round(outputStartFrame * frameTicks),
    getEndTicks: (_, sampleIndex) => Math.round((outputStartFrame + sampleIndex + 1 - startIndex) * frameTicks)
  }
}

/** The samples keep their own times, so a frame that the encoder drops does not move the later ones. */
function createEncodedSpan ({ outputStartFrame, frameCount }, { index, getSample }, startIndex, frameTicks) {
  const endIndex = Math.min(startIndex + frameCount, index.sampleCount)
  const shiftTicks = outputStartFrame * frameTicks - getSample(startIndex).startTicks
  const getEndTicks = ({ endTicks }, sampleIndex) =>
    Math.round(sampleIndex + 1 === endIndex ? (outputStartFrame + frameCount) * frameTicks : endTicks + shiftTicks)
  return { index, startIndex, endIndex, startTicks: Math.round(outputStartFrame * frameTicks), getEndTicks }
}

/** Encodes `plan`. The result also has `getSample`, for the samples up to the last one that must be a key frame. */
async function encodeBatch (plan, encodePart, onProgress) {
  const part = await encodePart({ video: plan }, onProgress)
  const endIndex = Math.min(part.index.sampleCount, (plan.keyFrameIndexes.at(-1) ?? 0) + 1)
  return { ...part, getSample: await part.index.loadSamples(0, endIndex) }
}

function assertDecodable ({ index: { path, sampleCount }, getSample, isReordered }, { frameCount }) {
  if (sampleCount === 0 || sampleCount > frameCount || isReordered || !getSample(0).isSync) {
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
    const part = await encodeBatch(plan, encodePart, reportProgress)
    track ??= part.track
    if (readParameterSets(part.track.moovBody) !== readParameterSets(track.moovBody)) {
      // This encoder's parameter sets vary between jobs, so only a single job gives one sample description.
      const wholeSegment = { outputStartFrame: 0, frameCount: video.frameCount, items: video.items }
      return encodeVideoTrack({ video, segments: [wholeSegment], track: null, encodePart, onProgress })
    }
    assertDecodable(part, plan)
    if (!hasRequestedKeyFrames(part, plan)) {
      // Every encoder starts a job with a key frame, so each remaining segment gets a job of its own.
      batches = batches.flat().map((segment) => [segment])
      continue
    }
    const startIndexes = [0, ...plan.keyFrameIndexes]
    batches.shift().forEach((segment, segmentIndex) =>
      spansBySegment.set(segment, createEncodedSpan(segment, part, startIndexes[segmentIndex], getFrameTicks())))
    encodedFrameCount += plan.frameCount
  }
  const spans = segments.map((segment) => spansBySegment.get(segment) ?? createCopiedSpan(segment, getFrameTicks()))
  return { ...track, spans, encodedFrameCount }
}
