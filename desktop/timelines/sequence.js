// The one model from which every timeline is written: one take, or a project's takes end to end. A writer makes no
// editing decision. All frames are whole frames at the takes' rate.

import { roundToEven } from '#core/foundation/common/numbers.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'

import { buildTakeTracks } from './take-tracks.js'

/** +12 dB, the highest level that xmeml's Audio Levels filter declares. */
export const MAX_GAIN = 3.98109

/**
 * @typedef {import('./track-items.js').Item} Item
 *
 * @typedef {object} Sequence
 * @property {string} name
 * @property {number} fps
 * @property {number} startTC
 * @property {number} frameCount
 * @property {number} width
 * @property {number} height
 * @property {number} masterGain Multiplies every gain. It is below 1 only to keep the highest within MAX_GAIN.
 * @property {import('./track-items.js').MediaFile[]} files
 * @property {object[]} takes The results of `buildTakeTracks`, each with its `startFrame` in the sequence.
 * @property {{ slot: number, videoItems: Item[], audioItems: Item[] }[]} cameras
 * @property {Item[]} cutItems The video of the edit.
 * @property {{ frame: number, name: string }[]} markers
 */

/** 16:9 or 9:16, at the resolution of the largest file. */
function computeFrameSize (files, orientation) {
  const longEdge = Math.max(...files.flatMap(({ media }) => [media.width, media.height]))
  const shortEdge = roundToEven(longEdge / VIDEO_ASPECT_RATIO)
  return orientation === 'portrait' ? { width: shortEdge, height: longEdge } : { width: longEdge, height: shortEdge }
}

/** Each of `importedTakes` is an argument of `buildTakeTracks`. @returns {Sequence} */
export function joinTakes ({ name, startTC, importedTakes }) {
  const [{ edit: { fps, orientation } }] = importedTakes
  let frameCount = 0
  const takes = importedTakes.map(buildTakeTracks).map((take) => {
    frameCount += take.frameCount
    return { ...take, startFrame: frameCount - take.frameCount }
  })
  const joinItems = (selectItems) => takes.flatMap((take) =>
    selectItems(take).map((item) => ({ ...item, startFrame: take.startFrame + item.startFrame })))
  const joinCameraItems = (slot, key) =>
    joinItems(({ cameras }) => cameras.find((camera) => camera.slot === slot)?.[key] ?? [])
  const slots = SLOTS.filter((slot) => takes.some(({ cameras }) => cameras.some((camera) => camera.slot === slot)))
  const files = takes.flatMap((take) => take.files)
  const highestGain = takes.flatMap(({ cuts }) => cuts)
    .reduce((highest, { gainsBySlot }) => Math.max(highest, ...Object.values(gainsBySlot)), MAX_GAIN)

  return {
    name,
    fps,
    startTC,
    frameCount,
    ...computeFrameSize(files, orientation),
    masterGain: MAX_GAIN / highestGain,
    files,
    takes,
    cameras: slots.map((slot) =>
      ({ slot, videoItems: joinCameraItems(slot, 'videoItems'), audioItems: joinCameraItems(slot, 'audioItems') })),
    cutItems: joinItems(({ cutItems }) => cutItems),
    markers: takes
      .flatMap((take) =>
        take.markers.map(({ outputFrame, label }) => ({ frame: take.startFrame + outputFrame, label })))
      .map(({ frame, label }, index) => ({ frame, name: label || `Marker ${index + 1}` }))
  }
}

/** @returns {Sequence} */
export const buildSequence = (take) => joinTakes({ name: take.name, startTC: take.edit.startTC, importedTakes: [take] })
