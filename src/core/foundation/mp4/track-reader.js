// Reads what a file's `moov` says about one track, except the tables, whose size grows with its length. A malformed
// file throws a RangeError.

import { concatBytes } from '#core/foundation/common/bytes.js'

import { buildBox } from './box-writer.js'
import { findBoxes, findTopLevelBox, openBoxReader, readHandlerType, readTrackTimescale } from './boxes.js'

// The boxes that contain a track's tables.
const CONTAINER_TYPES = ['trak', 'mdia', 'minf', 'stbl']
// The size of the zeroed body that replaces a table. It covers any table's header, whose entry count is then 0.
const EMPTY_TABLE_BYTES = 12

/**
 * @typedef {object} Track
 * @property {string} path
 * @property {Uint8Array} moovBody With every table empty.
 * @property {Uint8Array} trak The body of the track's box in `moovBody`.
 * @property {number} timescale
 * @property {{ type: string, bodyOffset: number, endOffset: number }[]} tableBoxes Where its tables are in the file.
 */

/** Resolves to the body of `parent` with empty tables. It adds the table boxes of each `trak` to `tableBoxLists`. */
async function readBodyWithoutTables (reader, parent, tableBoxLists) {
  const children = []
  if (parent.type === 'trak') tableBoxLists.push([])
  for (let offset = parent.bodyOffset, box; offset < parent.endOffset; offset = box.endOffset) {
    box = await reader.readBox(offset)
    if (!box) break
    let body = new Uint8Array(EMPTY_TABLE_BYTES)
    if (CONTAINER_TYPES.includes(box.type)) body = await readBodyWithoutTables(reader, box, tableBoxLists)
    else if (parent.type === 'stbl' && box.type !== 'stsd') tableBoxLists.at(-1)?.push(box)
    else body = await reader.readBody(box)
    children.push(buildBox(box.type, body))
  }
  return concatBytes(...children)
}

/** `handlerType` is `vide` or `soun`. @returns {Promise<Track>} */
export async function readTrack ({ mediaStore, path, handlerType }) {
  const reader = await openBoxReader({ mediaStore, path })
  const moov = await findTopLevelBox(reader, ['moov'])
  if (!moov) throw new RangeError(`path ${path} has no moov`)
  const tableBoxLists = []
  const moovBody = await readBodyWithoutTables(reader, moov, tableBoxLists)
  const traks = findBoxes(moovBody, 'trak')
  const trakIndex = traks.findIndex((body) => readHandlerType(body) === handlerType)
  if (trakIndex < 0) throw new RangeError(`path ${path} has no track of handlerType ${handlerType}`)
  const trak = traks[trakIndex]
  return { path, moovBody, trak, timescale: readTrackTimescale(trak), tableBoxes: tableBoxLists[trakIndex] }
}
