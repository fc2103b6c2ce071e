// Builds an ordinary `moov` from the empty one of a fragmented file and its tracks' sample tables. Every sample keeps
// its time.

import { createDataView, encodeUtf8 } from '#core/foundation/common/bytes.js'

import { buildBox, encodeUint32s, listBoxParts, omitBox, rebuildBox, splitUint64, VERSION_1 } from './box-writer.js'
import { findBoxes, getBox, getBoxView, hasWideFields, readFieldAfterDates, readTrackTimescale } from './boxes.js'
import { buildEditBox } from './edit-list.js'
import { isVideoTrack } from './video-index.js'

const MAX_TIMESCALE = 2 ** 31 - 1
const ROLL = encodeUtf8('roll')
const ROLL_DISTANCE_MINUS_ONE = Uint8Array.of(0xff, 0xff)

const computeGcd = (left, right) => right === 0 ? left : computeGcd(right, left % right)

/** Edits are in movie ticks, so a common multiple of the tracks' timescales keeps them exact. */
const computeMovieTimescale = (traks) => traks.map(readTrackTimescale)
  .reduce((left, right) => Math.min(left * right / computeGcd(left, right), MAX_TIMESCALE))

/** Returns the box's parts. `tablesByTrackId` has no entry for a track without samples, which is left out. */
export function buildIndexedMoov ({ moovBody, tablesByTrackId }) {
  const sourceMovieTimescale = readFieldAfterDates(getBoxView(moovBody, 'mvhd'))
  const findTable = (trak) => tablesByTrackId.get(readFieldAfterDates(getBoxView(trak, 'tkhd')))
  const traks = findBoxes(moovBody, 'trak').filter(findTable)
  const movieTimescale = computeMovieTimescale(traks)
  const buildEdits = (trak) =>
    buildEditBox({ trak, totals: findTable(trak).totals, sourceMovieTimescale, movieTimescale })
  const movieTicks = Math.max(...traks.map((trak) => buildEdits(trak).movieTicks))

  return rebuildBox('moov', moovBody, {
    mvhd: (body) => buildHeader('mvhd', body, movieTicks, movieTimescale),
    trak: (trak) => findTable(trak) ? buildTrack(trak, findTable(trak), buildEdits(trak)) : omitBox(),
    mvex: omitBox
  })
}

function buildTrack (trak, table, { editBox, movieTicks }) {
  const mediaParts = isVideoTrack(trak) ? table.listSyncSampleParts() : buildRollGroup(table.totals.sampleCount)
  const stbl = (body) =>
    listBoxParts('stbl', [buildBox('stsd', getBox(body, 'stsd')), ...table.listTableParts(), ...mediaParts])

  return rebuildBox('trak', trak, {
    tkhd: (body) => [buildHeader('tkhd', body, movieTicks), editBox],
    edts: omitBox,
    mdia: (mdia) => rebuildBox('mdia', mdia, {
      mdhd: (body) => buildHeader('mdhd', body, table.totals.durationTicks),
      minf: (minf) => rebuildBox('minf', minf, { stbl })
    })
  })
}

// Without this group and an edit list, Apple's readers assume 2112 samples of AAC priming and play the audio early.
const buildRollGroup = (sampleCount) => [
  buildBox('sgpd', encodeUint32s([VERSION_1]), ROLL, encodeUint32s([2, 1]), ROLL_DISTANCE_MINUS_ONE),
  buildBox('sbgp', encodeUint32s([0]), ROLL, encodeUint32s([1, sampleCount, 1]))
]

/** Sets the duration of an `mvhd`, `tkhd` or `mdhd`, as version 1: 32 bits of ticks last only ten hours. */
function buildHeader (type, body, durationTicks, timescale) {
  const view = createDataView(body)
  const fieldBytes = hasWideFields(view) ? 8 : 4
  const dates = [1, 2].flatMap((position) => [0, view.getUint32(position * fieldBytes)])
  const datesEnd = 4 + 2 * fieldBytes
  const durationOffset = datesEnd + (type === 'tkhd' ? 8 : 4)
  return buildBox(
    type,
    encodeUint32s([VERSION_1 | view.getUint32(0), ...dates]),
    timescale ? encodeUint32s([timescale]) : body.subarray(datesEnd, durationOffset),
    encodeUint32s(splitUint64(durationTicks)),
    body.subarray(durationOffset + fieldBytes)
  )
}
