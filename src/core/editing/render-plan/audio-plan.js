// The audio of a render plan. Each item reaches half a fade past its cut, so neighbours crossfade linearly: a cut does
// not click. Only a mix can exceed full scale, so only a mix is limited until loudness/ raises the gains.

import { getProxyFile, getSourcePosition } from '#core/editing/editor/clip-placement.js'
import { OUTPUT_CHANNEL_COUNT, OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

// 10 ms, which is shorter than a frame at every take rate.
const FADE_SAMPLE_COUNT = 480
// An item is aligned at its middle, and is short enough for clock skew to move its ends by no more than this.
const MAX_DRIFT_SECONDS = 0.002
// About -3 dBFS.
const MIX_LIMITER_THRESHOLD = 0.7

export const getSamplesPerFrame = ({ numerator, denominator }) => OUTPUT_SAMPLE_RATE_HZ * denominator / numerator

/** `runs` are the `audioRuns` of `listClipRuns`. */
export function buildAudioPlan ({ runs, fps, frameCount, isMix, normalizedParts = [] }) {
  const samplesPerFrame = getSamplesPerFrame(getFrameRate(fps))
  const sampleCount = Math.round(frameCount * samplesPerFrame)
  const items = []

  for (const run of runs) {
    const maxFrameCount = Math.ceil(2 * MAX_DRIFT_SECONDS * fps / Math.abs(run.placement.timeScale - 1))
    for (let startFrame = run.startFrame; startFrame < run.endFrame;) {
      const fileEndFrame = getProxyFile(run.placement, startFrame).endFrame
      const endFrame = Math.min(startFrame + maxFrameCount, fileEndFrame, run.endFrame)
      const item = createItem(run, startFrame, endFrame, samplesPerFrame, sampleCount)
      if (item.sampleCount >= 2 * FADE_SAMPLE_COUNT) items.push(item)
      startFrame = endFrame
    }
  }

  return {
    sampleRate: OUTPUT_SAMPLE_RATE_HZ,
    channelCount: OUTPUT_CHANNEL_COUNT,
    sampleCount,
    bitsPerSecond: 192_000,
    fadeSampleCount: FADE_SAMPLE_COUNT,
    limiterThreshold: isMix ? MIX_LIMITER_THRESHOLD : 1,
    ...normalizedParts.length > 0 && {
      normalizedParts: normalizedParts.map(({ startFrame, endFrame, ...part }) => ({
        ...part, startSample: Math.round(startFrame * samplesPerFrame), endSample: Math.round(endFrame * samplesPerFrame)
      }))
    },
    tracks: assignTracks(items)
  }
}

function createItem (run, startFrame, endFrame, samplesPerFrame, outputSampleCount) {
  const { placement, gain } = run
  const file = getProxyFile(placement, startFrame)
  const outputOffsetFrames = run.outputStartFrame - run.startFrame
  const middleFrame = (startFrame + endFrame) / 2
  // The output position of the source's first sample.
  const originFrame = middleFrame + outputOffsetFrames - getSourcePosition(placement, middleFrame)
  const delaySampleCount = (placement.clip.audioDelayMs ?? 0) * OUTPUT_SAMPLE_RATE_HZ / 1000
  const originSample = Math.round(originFrame * samplesPerFrame - delaySampleCount)
  const outputStartSample = Math.max(
    Math.round((startFrame + outputOffsetFrames) * samplesPerFrame) - FADE_SAMPLE_COUNT / 2,
    originSample,
    0
  )
  const outputEndSample = Math.min(
    Math.round((endFrame + outputOffsetFrames) * samplesPerFrame) + FADE_SAMPLE_COUNT / 2,
    originSample + Math.floor(placement.sourceFrameCount * samplesPerFrame),
    outputSampleCount
  )

  return {
    path: file.path,
    outputStartSample,
    sourceStartSample: outputStartSample - originSample - Math.round(file.sourceStartFrame * samplesPerFrame),
    sampleCount: outputEndSample - outputStartSample,
    gain
  }
}

function assignTracks (items) {
  const tracks = []
  const endSamples = []
  for (const item of items.sort((left, right) => left.outputStartSample - right.outputStartSample)) {
    let index = 0
    while (endSamples[index] > item.outputStartSample) index++
    if (index === tracks.length) tracks.push([])
    tracks[index].push(item)
    endSamples[index] = item.outputStartSample + item.sampleCount
  }
  return tracks
}
