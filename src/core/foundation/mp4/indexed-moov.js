// Builds an ordinary `moov` from the empty one of a fragmented file and its tracks' sample tables. Every track starts
// at time 0, and samples are shown in stored order: the app's writers make no B-frames.

import { concatBytes, createDataView, encodeUtf8 } from '#core/foundation/common/bytes.js'

import { buildBox, encodeUint32s, rebuildBox, splitUint64 } from './box-writer.js'
import { findBoxes, getBox, getBoxView, hasWideFields, readFieldAfterDates, readTrackTimescale } from './boxes.js'
import { isVideoTrack } from './video-index.js'

const VERSION_1 = 0x01000000
const NORMAL_RATE = 0x00010000
const ROLL = encodeUtf8('roll')
const ROLL_DISTANCE_MINUS_ONE = Uint8Array.of(0xff, 0xff)

const omitBox = () => new Uint8Array(0)

/** `tablesByTrackId` has no entry for a track without samples, which is left out. */
export function buildIndexedMoov ({ moovBody, tablesByTrackId }) {
  const movieTimescale = readFieldAfterDates(getBoxView(moovBody, 'mvhd'))
  const findTable = (trak) => tablesByTrackId.get(readFieldAfterDates(getBoxView(trak, 'tkhd')))
  const countMovieTicks = (trak) =>
    Math.ceil(findTable(trak).totals.durationTicks * movieTimescale / readTrackTimescale(trak))
  const movieTicks = Math.max(...findBoxes(moovBody, 'trak').filter(findTable).map(countMovieTicks))

  return rebuildBox('moov', moovBody, {
    mvhd: (body) => buildHeader('mvhd', body, movieTicks),
    trak: (trak) => findTable(trak) ? buildTrack(trak, findTable(trak), countMovieTicks(trak)) : omitBox(),
    mvex: omitBox
  })
}

function buildTrack (trak, table, movieTicks) {
  const editList = buildBox('elst', encodeUint32s([VERSION_1, 1, ...splitUint64(movieTicks), 0, 0, NORMAL_RATE]))
  const mediaBoxes = isVideoTrack(trak) ? [table.buildSyncSampleBox()] : buildRollGroup(table.totals.sampleCount)
  const stbl = (body) => buildBox('stbl', buildBox('stsd', getBox(body, 'stsd')), ...table.buildBoxes(), ...mediaBoxes)

  return rebuildBox('trak', trak, {
    tkhd: (body) => concatBytes(buildHeader('tkhd', body, movieTicks), buildBox('edts', editList)),
    edts: omitBox,
    mdia: (mdia) => rebuildBox('mdia', mdia, {
      mdhd: (body) => buildHeader('mdhd', body, table.totals.durationTicks),
      minf: (minf) => rebuildBox('minf', minf, { stbl })
    })
  })
}

// Without this group and an edit list, Apple's readers assume 2112 samples of AAC priming and play the sound early.
const buildRollGroup = (sampleCount) => [
  buildBox('sgpd', encodeUint32s([VERSION_1]), ROLL, encodeUint32s([2, 1]), ROLL_DISTANCE_MINUS_ONE),
  buildBox('sbgp', encodeUint32s([0]), ROLL, encodeUint32s([1, sampleCount, 1]))
]

/** Sets the duration of an `mvhd`, `tkhd` or `mdhd`, as version 1: 32 bits of ticks last only ten hours. */
function buildHeader (type, body, durationTicks) {
  const view = createDataView(body)
  const fieldBytes = hasWideFields(view) ? 8 : 4
  const dates = [1, 2].flatMap((position) => [0, view.getUint32(position * fieldBytes)])
  const datesEnd = 4 + 2 * fieldBytes
  const durationOffset = datesEnd + (type === 'tkhd' ? 8 : 4)
  return buildBox(
    type,
    encodeUint32s([VERSION_1 | view.getUint32(0), ...dates]),
    body.subarray(datesEnd, durationOffset),
    encodeUint32s(splitUint64(durationTicks)),
    body.subarray(durationOffset + fieldBytes)
  )
}
