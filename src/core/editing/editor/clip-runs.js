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
 * @property {{ takeId: string, startFrame: number, endFrame: number, gain: number }[]} normalizedParts The output
 *   frames of each take whose sound is evened out.
 */

/** @returns {ClipRuns} */
export function listClipRuns (timeline, audioSettings) {
  const { takeId, clips, soundMode, isLoudnessNormalized } = audioSettings
  const { fps, frameCount } = timeline
  const videoRuns = listVideoRuns(timeline)
  const isShownClipAlwaysHeard = soundMode === 'follow' && clips.every(({ audioGaps }) => !audioGaps?.length)
  return {
    fps,
    frameCount,
    isMix: soundMode === 'mix',
    normalizedParts:
      isLoudnessNormalized ? [{ takeId, startFrame: 0, endFrame: frameCount, gain: getVolume(audioSettings) }] : [],
    videoRuns,
    audioRuns: isShownClipAlwaysHeard ? videoRuns : listAudioRuns(timeline, audioSettings)
  }
}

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

// These loops run for every span after every edit. Without a JIT, an iterator or a call costs more than their bodies.

function listVideoRuns ({ spans }) {
  const runs = []
  let run = null
  for (let index = 0; index < spans.length; index++) {
    const { video: placement, startFrame, endFrame, outputStartFrame } = spans[index]
    if (run?.placement === placement && run.endFrame === startFrame) run.endFrame = endFrame
    else runs.push(run = { placement, startFrame, endFrame, outputStartFrame, gain: 1 })
  }
  return runs
}

/** The last span that continues the one at `index` with no frame removed and the same cameras audible. */
function findLastAdjacentIndex (spans, index) {
  let { audiblePlacements, endFrame } = spans[index]
  for (let next = spans[index + 1]; next?.startFrame === endFrame; next = spans[++index + 1]) {
    if (next.audiblePlacements !== audiblePlacements) break
    endFrame = next.endFrame
  }
  return index
}

function listAudioRuns ({ spans }, audioSettings) {
  const isFollowing = audioSettings.soundMode === 'follow'
  const runs = []
  const lastRunsBySlot = []
  // The sources change only with the cameras that have audio, and with the shown one if they follow it.
  let cachedPlacements = null
  let sourcesByShownSlot = []
  for (let index = 0; index < spans.length; index++) {
    const { audiblePlacements, video, startFrame, outputStartFrame } = spans[index]
    if (audiblePlacements !== cachedPlacements) sourcesByShownSlot = []
    cachedPlacements = audiblePlacements
    const shownSlot = isFollowing ? video.clip.slot : 0
    const sources = sourcesByShownSlot[shownSlot] ??= listAudioSources(audioSettings, spans[index])
    if (!isFollowing) index = findLastAdjacentIndex(spans, index)
    const { endFrame } = spans[index]
    for (let sourceIndex = 0; sourceIndex < sources.length; sourceIndex++) {
      const { placement, gain } = sources[sourceIndex]
      const { slot } = placement.clip
      const run = lastRunsBySlot[slot]
      if (run?.endFrame === startFrame && run.placement === placement && run.gain === gain) run.endFrame = endFrame
      else runs.push(lastRunsBySlot[slot] = { placement, startFrame, endFrame, outputStartFrame, gain })
    }
  }
  return runs
}
