// The audio of a render plan. Each item reaches half a fade past its cut, so neighbours crossfade linearly: a cut does
// not click. Only a mix can exceed full scale, so only a mix is limited until loudness/ raises the gains.

import { getProxyFile, getSourcePosition } from '#core/editing/editor/clip-placement.js'
import { OUTPUT_CHANNEL_COUNT, OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'
import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

// The length of an item's fade-in and fade-out: 10 ms, which is shorter than a frame at every take rate.
const FADE_SAMPLE_COUNT = 480
// An item is aligned at its middle, and is short enough for clock skew to move its ends by no more than this.
const MAX_DRIFT_SECONDS = 0.002
// The amplitude above which a mix is limited: about -3 dBFS.
const MIX_LIMITER_THRESHOLD = 0.7

export const getSamplesPerFrame = ({ numerator, denominator }) => OUTPUT_SAMPLE_RATE_HZ * denominator / numerator

/** `runs` are the `audioRuns` of `listClipRuns`. */
export function buildAudioPlan ({ runs, fps, frameCount, isMix, normalizedParts = [] }) {
  const samplesPerFrame = getSamplesPerFrame(getFrameRate(fps))
  const sampleCount = Math.round(frameCount * samplesPerFrame)

  return {
    sampleRate: OUTPUT_SAMPLE_RATE_HZ,
    channelCount: OUTPUT_CHANNEL_COUNT,
    sampleCount,
    bitsPerSecond: 192_000,
    fadeSampleCount: FADE_SAMPLE_COUNT,
    limiterThreshold: isMix ? MIX_LIMITER_THRESHOLD : 1,
    ...normalizedParts.length > 0 && {
      normalizedParts: normalizedParts.map(({ startFrame, endFrame, ...part }) => ({
        ...part,
        startSample: Math.round(startFrame * samplesPerFrame),
        endSample: Math.round(endFrame * samplesPerFrame)
      }))
    },
    tracks: buildTracks({ runs, fps, samplesPerFrame, sampleCount })
  }
}

/** The constants of the proxy file that `placement` uses from `takeFrame`, which hold until `fileEndFrame`. */
function describeSource ({ placement, takeFrame, fps, samplesPerFrame }) {
  const { clip, timeScale, sourceFrameCount } = placement
  const file = getProxyFile(placement, takeFrame)
  return {
    placement,
    path: file.path,
    fileEndFrame: Math.min(file.endFrame, placement.endFrame),
    fileStartSample: Math.round(file.sourceStartFrame * samplesPerFrame),
    maxFrameCount: Math.min(sourceFrameCount, Math.ceil(2 * MAX_DRIFT_SECONDS * fps / Math.abs(timeScale - 1))),
    sourceSampleCount: Math.floor(sourceFrameCount * samplesPerFrame),
    delaySampleCount: (clip.audioDelayMs ?? 0) * OUTPUT_SAMPLE_RATE_HZ / 1000
  }
}

// Each item goes on the first track that has ended. This runs after every edit, so the loop makes few calls.
function buildTracks ({ runs, fps, samplesPerFrame, sampleCount: outputSampleCount }) {
  const { round } = Math
  const marginSampleCount = FADE_SAMPLE_COUNT / 2
  const minSampleCount = 2 * FADE_SAMPLE_COUNT
  const tracks = []
  const trackEndSamples = []
  const sourcesBySlot = []

  for (let runIndex = 0; runIndex < runs.length; runIndex++) {
    const { placement, gain, startFrame: runStartFrame, endFrame: runEndFrame, outputStartFrame } = runs[runIndex]
    const { slot } = placement.clip
    const outputOffsetFrames = outputStartFrame - runStartFrame

    for (let startFrame = runStartFrame, endFrame; startFrame < runEndFrame; startFrame = endFrame) {
      let source = sourcesBySlot[slot]
      if (source?.placement !== placement || startFrame >= source.fileEndFrame) {
        source = sourcesBySlot[slot] = describeSource({ placement, takeFrame: startFrame, fps, samplesPerFrame })
      }
      endFrame = startFrame + source.maxFrameCount
      if (endFrame > runEndFrame) endFrame = runEndFrame
      if (endFrame > source.fileEndFrame) endFrame = source.fileEndFrame

      const middleFrame = (startFrame + endFrame) / 2
      // The output position of the source's first sample.
      const originFrame = middleFrame + outputOffsetFrames - getSourcePosition(placement, middleFrame)
      const originSample = round(originFrame * samplesPerFrame - source.delaySampleCount)
      const sourceEndSample = originSample + source.sourceSampleCount
      let startSample = round((startFrame + outputOffsetFrames) * samplesPerFrame) - marginSampleCount
      let endSample = round((endFrame + outputOffsetFrames) * samplesPerFrame) + marginSampleCount
      if (startSample < originSample) startSample = originSample
      if (startSample <= 0) startSample = 0
      if (endSample > sourceEndSample) endSample = sourceEndSample
      if (endSample > outputSampleCount) endSample = outputSampleCount
      if (endSample - startSample < minSampleCount) continue

      let trackIndex = 0
      while (trackEndSamples[trackIndex] > startSample) trackIndex++
      trackEndSamples[trackIndex] = endSample
      const track = tracks[trackIndex] ??= []
      track.push({
        path: source.path,
        outputStartSample: startSample,
        sourceStartSample: startSample - originSample - source.fileStartSample,
        sampleCount: endSample - startSample,
        gain
      })
    }
  }
  return tracks
}
