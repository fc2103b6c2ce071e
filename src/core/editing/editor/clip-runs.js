// Joins a timeline's spans into runs: the longest ranges in which one clip is seen, or heard at one gain, unbroken.

import { getVolume, listAudioSources } from './audio-sources.js'

/**
 * @typedef {object} ClipRun
 * @property {import('./clip-placement.js').Placement} placement
 * @property {number} startFrame A take frame, as `endFrame` is.
 * @property {number} endFrame
 * @property {number} outputStartFrame
 * @property {number} gain 1 for video.
 *
 * @typedef {object} ClipRuns
 * @property {number} fps
 * @property {number} frameCount Output frames.
 * @property {boolean} isMix
 * @property {ClipRun[]} videoRuns In order of their start, as `audioRuns` are.
 * @property {ClipRun[]} audioRuns Those of a mix overlap.
 * @property {{ takeId: string, startFrame: number, endFrame: number, gain: number }[]} normalizedParts The output frames
 *   of each take whose sound is evened out.
 */

const createRun = ({ startFrame, endFrame, outputStartFrame }, placement, gain) =>
  ({ placement, startFrame, endFrame, outputStartFrame, gain })

/** @returns {ClipRuns} */
export const listClipRuns = (timeline, audioSettings) => ({
  fps: timeline.fps,
  frameCount: timeline.frameCount,
  isMix: audioSettings.soundMode === 'mix',
  normalizedParts: audioSettings.isLoudnessNormalized
    ? [{ takeId: audioSettings.takeId, startFrame: 0, endFrame: timeline.frameCount, gain: getVolume(audioSettings) }]
    : [],
  videoRuns: listVideoRuns(timeline),
  audioRuns: listAudioRuns(timeline, audioSettings)
})

/** Lays the ClipRuns of several takes end to end. @returns {ClipRuns} */
export const joinClipRuns = (takeRuns) => takeRuns.reduce((joined, next) => {
  const shiftRun = (run) => ({ ...run, outputStartFrame: run.outputStartFrame + joined.frameCount })
  const shiftPart = (part) =>
    ({ ...part, startFrame: part.startFrame + joined.frameCount, endFrame: part.endFrame + joined.frameCount })
  return {
    ...joined,
    frameCount: joined.frameCount + next.frameCount,
    isMix: joined.isMix || next.isMix,
    normalizedParts: joined.normalizedParts.concat(next.normalizedParts.map(shiftPart)),
    videoRuns: joined.videoRuns.concat(next.videoRuns.map(shiftRun)),
    audioRuns: joined.audioRuns.concat(next.audioRuns.map(shiftRun))
  }
})

/**
 * Returns the part of `runs` in `range`, moved to output frame 0.
 *
 * @param {{ startFrame: number, endFrame: number } | null} range In output frames. Null keeps everything.
 * @returns {ClipRuns}
 */
export function sliceClipRuns (runs, range) {
  if (!range) return runs
  function sliceRun (run) {
    const offset = run.startFrame - run.outputStartFrame
    const startFrame = Math.max(run.startFrame, range.startFrame + offset)
    const endFrame = Math.min(run.endFrame, range.endFrame + offset)
    const outputStartFrame = startFrame - offset - range.startFrame
    return startFrame < endFrame ? { ...run, startFrame, endFrame, outputStartFrame } : []
  }
  const slicePart = (part) => ({
    ...part,
    startFrame: Math.max(part.startFrame, range.startFrame) - range.startFrame,
    endFrame: Math.min(part.endFrame, range.endFrame) - range.startFrame
  })
  return {
    ...runs,
    frameCount: Math.max(0, Math.min(range.endFrame, runs.frameCount) - range.startFrame),
    normalizedParts: runs.normalizedParts.map(slicePart).filter(({ startFrame, endFrame }) => startFrame < endFrame),
    videoRuns: runs.videoRuns.flatMap(sliceRun),
    audioRuns: runs.audioRuns.flatMap(sliceRun)
  }
}

function listVideoRuns ({ spans }) {
  const runs = []
  let run = null
  for (const span of spans) {
    if (run?.placement === span.video && run.endFrame === span.startFrame) run.endFrame = span.endFrame
    else runs.push(run = createRun(span, span.video, 1))
  }
  return runs
}

function listAudioRuns (timeline, audioSettings) {
  const runs = []
  let openRuns = []
  let previous = null
  for (const span of timeline.spans) {
    const isContiguous = previous?.endFrame === span.startFrame
    const hasSameSources = isContiguous && previous.placements === span.placements &&
      (audioSettings.soundMode !== 'follow' || previous.video === span.video)
    if (!hasSameSources) {
      openRuns = listAudioSources(audioSettings, span).map(({ placement, gain }) => {
        let run = isContiguous && openRuns.find((other) => other.placement === placement && other.gain === gain)
        if (!run) runs.push(run = createRun(span, placement, gain))
        return run
      })
    }
    for (const run of openRuns) run.endFrame = span.endFrame
    previous = span
  }
  return runs
}
