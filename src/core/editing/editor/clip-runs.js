// Joins a timeline's spans into runs: the longest ranges in which one clip is seen, or heard at one gain, unbroken.

import { listAudioSources } from './audio-sources.js'

/**
 * @typedef {object} ClipRun
 * @property {import('./clip-placement.js').Placement} placement
 * @property {number} startFrame A take frame, as `endFrame` is.
 * @property {number} endFrame
 * @property {number} outputStartFrame
 * @property {number} gain 1 for video.
 */

const createRun = ({ startFrame, endFrame, outputStartFrame }, placement, gain) =>
  ({ placement, startFrame, endFrame, outputStartFrame, gain })

/** @returns {{ videoRuns: ClipRun[], audioRuns: ClipRun[] }} In order of their start. The runs of a mix overlap. */
export const listClipRuns = (timeline, audioSettings) =>
  ({ videoRuns: listVideoRuns(timeline), audioRuns: listAudioRuns(timeline, audioSettings) })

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
