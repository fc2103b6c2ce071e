// What the index boxes (`moov` and `moof`) say about the video track. A malformed box throws a RangeError.

import { createDataView } from '#core/common/bytes.js'

import { findBoxes, getBox, readFourCc, readUint64 } from './boxes.js'

const TFHD_FLAGS = { baseDataOffset: 0x1, sampleDescriptionIndex: 0x2, defaultDuration: 0x8 }
const TRUN_FLAGS = { dataOffset: 0x1, firstSampleFlags: 0x4, sampleDuration: 0x100 }
const TRUN_SAMPLE_FIELD_FLAGS = [0x100, 0x200, 0x400, 0x800]

const getBoxView = (parentBody, typePath) => createDataView(getBox(parentBody, typePath))

/** Version 1 of `tkhd` and `mdhd` widens two dates and the duration to 64 bits. */
const hasWideFields = (view) => view.getUint8(0) === 1
const readFieldAfterDates = (view) => view.getUint32(hasWideFields(view) ? 20 : 12)

/** Returns the video track of a `moov`. `durationTicks` counts only the samples that the `moov` itself lists. */
export function parseVideoTrack (moovBody) {
  const trak = findBoxes(moovBody, 'trak').find((body) => readFourCc(getBox(body, 'mdia/hdlr'), 8) === 'vide')
  if (!trak) throw new RangeError('moov has no video track')
  const tkhd = getBoxView(trak, 'tkhd')
  const trackId = readFieldAfterDates(tkhd)
  const trex = findBoxes(moovBody, 'mvex').flatMap((mvex) => findBoxes(mvex, 'trex')).map(createDataView)
    .find((view) => view.getUint32(4) === trackId)
  return {
    trackId,
    timescale: readFieldAfterDates(getBoxView(trak, 'mdia/mdhd')),
    durationTicks: sumTableDurations(getBoxView(trak, 'mdia/minf/stbl/stts')),
    defaultSampleTicks: trex?.getUint32(12) ?? 0,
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
export function parseFragment ({ moofBody, moofOffset, track }) {
  const trackFragments = findBoxes(moofBody, 'traf').map((traf) => parseTrackFragment(traf, moofOffset))
  let durationTicks = 0
  for (const { trackId, truns, defaultSampleTicks = track.defaultSampleTicks } of trackFragments) {
    if (trackId !== track.trackId) continue
    for (const trun of truns) durationTicks += sumRunDurations(trun, defaultSampleTicks)
  }
  return { durationTicks, isAfterSamples: trackFragments.some(({ dataOffset }) => dataOffset < moofOffset) }
}

function parseTrackFragment (traf, moofOffset) {
  const tfhd = getBoxView(traf, 'tfhd')
  const flags = tfhd.getUint32(0)
  const hasBaseOffset = flags & TFHD_FLAGS.baseDataOffset
  const durationOffset = 8 + (hasBaseOffset ? 8 : 0) + (flags & TFHD_FLAGS.sampleDescriptionIndex ? 4 : 0)
  const truns = findBoxes(traf, 'trun').map(createDataView)
  const runOffset = truns[0]?.getUint32(0) & TRUN_FLAGS.dataOffset ? truns[0].getInt32(8) : 0
  return {
    truns,
    trackId: tfhd.getUint32(4),
    dataOffset: (hasBaseOffset ? readUint64(tfhd, 8) : moofOffset) + runOffset,
    defaultSampleTicks: flags & TFHD_FLAGS.defaultDuration ? tfhd.getUint32(durationOffset) : undefined
  }
}

function sumRunDurations (trun, defaultSampleTicks) {
  const flags = trun.getUint32(0)
  const sampleCount = trun.getUint32(4)
  if (!(flags & TRUN_FLAGS.sampleDuration)) return sampleCount * defaultSampleTicks
  const countFieldBytes = (fieldFlags) => 4 * fieldFlags.filter((flag) => flags & flag).length
  const tableOffset = 8 + countFieldBytes([TRUN_FLAGS.dataOffset, TRUN_FLAGS.firstSampleFlags])
  const strideBytes = countFieldBytes(TRUN_SAMPLE_FIELD_FLAGS)
  let durationTicks = 0
  for (let index = 0; index < sampleCount; index++) durationTicks += trun.getUint32(tableOffset + strideBytes * index)
  return durationTicks
}
