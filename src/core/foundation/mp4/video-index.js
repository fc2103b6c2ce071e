// What the index boxes (`moov` and `moof`) say about the video track. A malformed box throws a RangeError.

import {
  findBoxes, getBoxView, hasWideFields, readFieldAfterDates, readHandlerType, readTrackTimescale
} from './boxes.js'
import { listTrackRuns, parseSampleDefaults } from './track-runs.js'

export const isVideoTrack = (trakBody) => readHandlerType(trakBody) === 'vide'

/** Returns the video track of a `moov`. `durationTicks` counts only the samples that the `moov` itself lists. */
export function parseVideoTrack (moovBody) {
  const trak = findBoxes(moovBody, 'trak').find(isVideoTrack)
  if (!trak) throw new RangeError('moov has no video track')
  const tkhd = getBoxView(trak, 'tkhd')
  return {
    trackId: readFieldAfterDates(tkhd),
    timescale: readTrackTimescale(trak),
    durationTicks: sumTableDurations(getBoxView(trak, 'mdia/minf/stbl/stts')),
    defaultsByTrackId: parseSampleDefaults(moovBody),
    ...readDisplaySize(tkhd)
  }
}

function readDisplaySize (tkhd) {
  const matrixOffset = hasWideFields(tkhd) ? 52 : 40
  const [width, height] = [tkhd.getUint16(matrixOffset + 36), tkhd.getUint16(matrixOffset + 40)]
  const isQuarterTurn = tkhd.getInt32(matrixOffset) === 0
  return isQuarterTurn ? { width: height, height: width } : { width, height }
}

function sumTableDurations (stts) {
  let durationTicks = 0
  for (let index = 0; index < stts.getUint32(4); index++) {
    durationTicks += stts.getUint32(8 + 8 * index) * stts.getUint32(12 + 8 * index)
  }
  return durationTicks
}

/** Returns the video duration that a `moof` adds, and whether its samples are stored before it. */
export function parseFragment ({ moofBody, moofOffset, track: { trackId, defaultsByTrackId } }) {
  const runs = listTrackRuns({ moofBody, moofOffset, defaultsByTrackId })
  return {
    durationTicks: runs.reduce((sum, run) => run.trackId === trackId ? sum + run.durationTicks : sum, 0),
    isAfterSamples: runs.some(({ dataOffset }) => dataOffset < moofOffset)
  }
}
