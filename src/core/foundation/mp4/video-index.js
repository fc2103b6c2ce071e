// What the index boxes (`moov` and `moof`) say about the video track. A malformed box throws a RangeError.

import {
  findBoxes, getBoxView, hasWideFields, listSampleEntries, readFieldAfterDates, readHandlerType, readTrackTimescale
} from './boxes.js'
import { parseSampleDefaults } from './track-runs.js'

/** The fields of a video sample entry that precede its child boxes. */
export const VISUAL_SAMPLE_ENTRY_BYTES = 78

export const isVideoTrack = (trakBody) => readHandlerType(trakBody) === 'vide'

/** Returns the video track of a `moov`. `durationTicks` and `frameCount` cover only the samples that it lists. */
export function parseVideoTrack (moovBody) {
  const trak = findBoxes(moovBody, 'trak').find(isVideoTrack)
  if (!trak) throw new RangeError('moov has no video track')
  const tkhd = getBoxView(trak, 'tkhd')
  const stts = getBoxView(trak, 'mdia/minf/stbl/stts')
  const [sampleEntry] = listSampleEntries(trak)
  if (!sampleEntry) throw new RangeError('stsd has no sample entry')
  return {
    trackId: readFieldAfterDates(tkhd),
    timescale: readTrackTimescale(trak),
    sampleEntry,
    ...sumDurationTable(stts),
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

function sumDurationTable (stts) {
  const totals = { durationTicks: 0, frameCount: 0 }
  for (let index = 0; index < stts.getUint32(4); index++) {
    const frameCount = stts.getUint32(8 + 8 * index)
    totals.frameCount += frameCount
    totals.durationTicks += frameCount * stts.getUint32(12 + 8 * index)
  }
  return totals
}

/** Returns `video`, which is `{ startTicks, durationTicks, frameCount }`, extended by one of its track's runs. */
export function addVideoRun (video, run) {
  const startTicks = video.frameCount === 0 ? run.startTicks ?? 0 : video.startTicks
  const elapsedTicks = run.startTicks === null ? video.durationTicks : run.startTicks - startTicks
  const frameCount = video.frameCount + run.samples.length
  return { startTicks, durationTicks: elapsedTicks + run.durationTicks, frameCount }
}
