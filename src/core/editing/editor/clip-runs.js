// Joins a timeline's spans into runs: the longest ranges in which one clip is seen, or heard at one gain, unbroken.

import { listSoundSources } from './sound-sources.js'

/**
 * @typedef {object} ClipRun
 * @property {import('./clip-placement.js').Placement} placement
 * @property {number} startFrame A take frame, as `endFrame` is.
 * @property {number} endFrame
 * @property {number} outputStartFrame
 * @property {number} gain 1 for a picture.
 */

const createRun = ({ startFrame, endFrame, outputStartFrame }, placement, gain) =>
  ({ placement, startFrame, endFrame, outputStartFrame, gain })

/** @returns {{ pictureRuns: ClipRun[], soundRuns: ClipRun[] }} In order of their start. The runs of a mix overlap. */
export function listClipRuns (timeline, sound) {
  const pictureRuns = listPictureRuns(timeline)
  return { pictureRuns, soundRuns: sound.soundMode === 'follow' ? pictureRuns : listSoundRuns(timeline, sound) }
}

function listPictureRuns ({ spans }) {
  const runs = []
  let run = null
  for (const span of spans) {
    if (run?.placement === span.picture && run.endFrame === span.startFrame) run.endFrame = span.endFrame
    else runs.push(run = createRun(span, span.picture, 1))
  }
  return runs
}

function listSoundRuns (timeline, sound) {
  const runs = []
  let openRuns = []
  let previous = null
  for (const span of timeline.spans) {
    const isContiguous = previous?.endFrame === span.startFrame
    if (!isContiguous || previous.placements !== span.placements) {
      openRuns = listSoundSources(sound, span.placements).map(({ placement, gain }) => {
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
