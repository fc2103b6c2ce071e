// The video track of an export. It has one sample description, the encoder's, so a source is copied only if its
// parameter sets equal the encoder's byte for byte: any other frame would decode as garbage.

import { AppError } from '#core/foundation/common/app-error.js'
import { readParameterSets } from '#core/foundation/mp4/parameter-sets.js'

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
  const indexesByPath = await indexMatchingSources({ mediaStore, paths, parameterSets })
  return { segments: planVideoSegments(video, indexesByPath), track }
}

function createCopiedSpan ({ outputStartFrame, frameCount, index, startIndex }, frameTicks) {
  const getOutputTicks = (sampleIndex) => Math.round((outputStartFrame + sampleIndex - startIndex) * frameTicks)
  return { index, startIndex, endIndex: startIndex + frameCount, getOutputTicks }
}

/** The samples keep their own times, so a frame that the encoder drops does not move the later ones. */
function createEncodedSpan ({ outputStartFrame, frameCount }, index, frameTicks) {
  const { path, startTicks, syncFlags } = index
  const endIndex = syncFlags.length
  if (!syncFlags[0] || index.isReordered || endIndex > frameCount) {
    throw new AppError('transcoder/failed', `path ${path} is not frameCount ${frameCount} in order from a key frame`)
  }
  const getOutputTicks = (sampleIndex) => Math.round(sampleIndex === endIndex
    ? (outputStartFrame + frameCount) * frameTicks
    : outputStartFrame * frameTicks + startTicks[sampleIndex] - startTicks[0])
  return { index, startIndex: 0, endIndex, getOutputTicks }
}

/**
 * Resolves to a Track with its `spans` and `encodedFrameCount`. `segments` and `track` are from `planVideoTrack`.
 * It calls `onProgress(encodedFrameCount, totalFrameCount)`.
 */
export async function encodeVideoTrack ({ video, segments, track, encodePart, onProgress }) {
  const totalFrameCount = segments.reduce((count, { items, frameCount }) => items ? count + frameCount : count, 0)
  const getFrameTicks = () => track.timescale * video.frameRate.denominator / video.frameRate.numerator
  const spans = []
  let encodedFrameCount = 0
  onProgress(0, totalFrameCount)

  for (const segment of segments) {
    const { frameCount, items } = segment
    if (!items) {
      spans.push(createCopiedSpan(segment, getFrameTicks()))
      continue
    }
    const reportProgress = (fraction) => onProgress(encodedFrameCount + fraction * frameCount, totalFrameCount)
    const part = await encodePart({ video: { ...video, frameCount, items } }, reportProgress)
    track ??= part.track
    if (readParameterSets(part.track.moovBody) !== readParameterSets(track.moovBody)) {
      // This encoder's parameter sets vary between jobs, so only a single job gives one sample description.
      const wholeSegment = { outputStartFrame: 0, frameCount: video.frameCount, items: video.items }
      return encodeVideoTrack({ video, segments: [wholeSegment], track: null, encodePart, onProgress })
    }
    spans.push(createEncodedSpan(segment, part.index, getFrameTicks()))
    encodedFrameCount += frameCount
  }
  return { ...track, spans, encodedFrameCount }
}
