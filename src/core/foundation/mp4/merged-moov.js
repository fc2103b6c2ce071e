// Builds one `moov` from tracks of different files, each with a new sample table.

import { concatBytes, createDataView } from '#core/foundation/common/bytes.js'

import { buildBox, encodeUint32s, omitBox, rebuildBox } from './box-writer.js'
import { getBox, hasWideFields } from './boxes.js'
import { buildIndexedMoov } from './indexed-moov.js'

const replaceField = (type, body, offset, value) =>
  buildBox(type, body.subarray(0, offset), encodeUint32s([value]), body.subarray(offset + 4))

const renumberTrack = (trak, trackId) => rebuildBox('trak', trak, {
  tkhd: (body) => replaceField('tkhd', body, hasWideFields(createDataView(body)) ? 20 : 12, trackId),
  edts: omitBox
})

/** Returns the box's parts. Each of `tracks` is a Track (track-reader.js) with its new `table`. */
export function buildMergedMoov (tracks) {
  const mvhd = getBox(tracks[0].moovBody, 'mvhd')
  return buildIndexedMoov({
    moovBody: concatBytes(
      // The last field is the next track id.
      replaceField('mvhd', mvhd, mvhd.length - 4, tracks.length + 1),
      ...tracks.flatMap(({ trak }, index) => renumberTrack(trak, index + 1))
    ),
    tablesByTrackId: new Map(tracks.map(({ table }, index) => [index + 1, table]))
  })
}
