// A sample table always starts at time 0, so an indexed track needs an edit list to start when its fragments did.

import { createDataView } from '#core/foundation/common/bytes.js'

import { buildBox, encodeUint32s, splitUint64, VERSION_1 } from './box-writer.js'
import { findBoxes, hasWideFields, readTrackTimescale, readUint64 } from './boxes.js'

const NORMAL_RATE = 0x00010000
const EMPTY_MEDIA_TIME = -1

/** The track ticks that a track's own edit list adds to each sample's time. */
export function readEditShiftTicks (trak, movieTimescale) {
  const [elst] = findBoxes(trak, 'edts').flatMap((edts) => findBoxes(edts, 'elst')).map(createDataView)
  if (!elst) return 0
  const fieldBytes = hasWideFields(elst) ? 8 : 4
  let shiftTicks = 0
  for (let index = 0; index < elst.getUint32(4); index++) {
    const offset = 8 + index * (2 * fieldBytes + 4)
    const mediaTime = elst.getInt32(offset + 2 * fieldBytes - 4)
    if (mediaTime !== EMPTY_MEDIA_TIME) return shiftTicks - mediaTime
    const movieTicks = fieldBytes === 8 ? readUint64(elst, offset) : elst.getUint32(offset)
    shiftTicks += Math.round(movieTicks * readTrackTimescale(trak) / movieTimescale)
  }
  return shiftTicks
}

/** Returns the `edts` box of a track, and its duration in ticks of `movieTimescale`. `totals` are its table's. */
export function buildEditBox ({ trak, totals, sourceMovieTimescale, movieTimescale }) {
  const convertToMovieTicks = (ticks) => Math.ceil(ticks * (movieTimescale / readTrackTimescale(trak)))
  const firstSampleTicks = totals.startTicks + totals.firstOffsetTicks + readEditShiftTicks(trak, sourceMovieTimescale)
  const skippedTicks = Math.max(0, -firstSampleTicks)
  const emptyMovieTicks = convertToMovieTicks(Math.max(0, firstSampleTicks))
  const mediaMovieTicks = convertToMovieTicks(totals.durationTicks - skippedTicks)
  const edits = [
    ...emptyMovieTicks > 0 ? [[emptyMovieTicks, EMPTY_MEDIA_TIME]] : [],
    [mediaMovieTicks, totals.firstOffsetTicks + skippedTicks]
  ]
  const fields = edits.flatMap((edit) => [...edit.flatMap(splitUint64), NORMAL_RATE])
  return {
    editBox: buildBox('edts', buildBox('elst', encodeUint32s([VERSION_1, edits.length, ...fields]))),
    movieTicks: emptyMovieTicks + mediaMovieTicks
  }
}
