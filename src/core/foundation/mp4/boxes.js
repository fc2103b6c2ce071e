// ISO base media boxes. A file of any size is walked with small ranged reads that skip its media data.

import { createDataView } from '#core/foundation/common/bytes.js'

export const BOX_HEADER_BYTES = 8
export const LARGE_HEADER_BYTES = 16
// The minimum size of a read. It covers a one-second `moof` and the headers after it, so a fragment costs one read.
const READ_AHEAD_BYTES = 8192

export const readUint64 = (view, offset) => view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4)

/** Returns null for a cut or zeroed header, and for size 0, which marks a box that was still being written. */
function parseHeader (bytes) {
  if (bytes.length < BOX_HEADER_BYTES || bytes[BOX_HEADER_BYTES - 1] === 0) return null
  const view = createDataView(bytes)
  const isLarge = view.getUint32(0) === 1
  const headerBytes = isLarge ? LARGE_HEADER_BYTES : BOX_HEADER_BYTES
  if (bytes.length < headerBytes) return null
  const sizeBytes = isLarge ? readUint64(view, BOX_HEADER_BYTES) : view.getUint32(0)
  return sizeBytes < headerBytes ? null : { type: readFourCc(bytes, 4), headerBytes, sizeBytes }
}

const readFourCc = (bytes, offset) => String.fromCharCode(...bytes.subarray(offset, offset + 4))

/** Returns `{ type, body }` for each direct child of `parentBody`. */
export function listBoxes (parentBody) {
  const boxes = []
  let remainder = parentBody
  for (let header = parseHeader(remainder); header; header = parseHeader(remainder)) {
    boxes.push({ type: header.type, body: remainder.subarray(header.headerBytes, header.sizeBytes) })
    remainder = remainder.subarray(header.sizeBytes)
  }
  return boxes
}

/** Returns the bodies of the boxes of `type` that are direct children of `parentBody`. */
export const findBoxes = (parentBody, type) =>
  listBoxes(parentBody).flatMap((box) => box.type === type ? [box.body] : [])

/** Returns the body of the first box at `typePath`, for example `mdia/hdlr`. Throws a RangeError if it is absent. */
export function getBox (parentBody, typePath) {
  return typePath.split('/').reduce((body, type) => {
    const [childBody] = findBoxes(body, type)
    if (!childBody) throw new RangeError(`box ${type} of typePath ${typePath} is missing`)
    return childBody
  }, parentBody)
}

export const getBoxView = (parentBody, typePath) => createDataView(getBox(parentBody, typePath))

/** For example `vide`, `soun` or `tmcd`. */
export const readHandlerType = (trakBody) => readFourCc(getBox(trakBody, 'mdia/hdlr'), 8)

/** Returns `{ type, body }` for each sample description of a track. */
export const listSampleEntries = (trakBody) => listBoxes(getBox(trakBody, 'mdia/minf/stbl/stsd').subarray(8))

/** Version 1 of `mvhd`, `tkhd` and `mdhd` widens two dates and the duration to 64 bits. */
export const hasWideFields = (view) => view.getUint8(0) === 1

/** The track id of a `tkhd`, or the timescale of an `mvhd` or `mdhd`. */
export const readFieldAfterDates = (view) => view.getUint32(hasWideFields(view) ? 20 : 12)

export const readTrackTimescale = (trakBody) => readFieldAfterDates(getBoxView(trakBody, 'mdia/mdhd'))

export function createBoxReader ({ mediaStore, path, sizeBytes }) {
  let cache = { offset: 0, bytes: new Uint8Array(0) }

  async function readBytes (offset, length) {
    if (offset < cache.offset || offset + length > cache.offset + cache.bytes.length) {
      cache = { offset, bytes: await mediaStore.readRange(path, offset, Math.max(length, READ_AHEAD_BYTES)) }
    }
    return cache.bytes.subarray(offset - cache.offset, offset - cache.offset + length)
  }

  return {
    sizeBytes,
    readBytes,

    /** Returns the box at `offset`, or null unless all of it is in the file. */
    async readBox (offset) {
      const header = offset < sizeBytes ? parseHeader(await readBytes(offset, LARGE_HEADER_BYTES)) : null
      if (!header || offset + header.sizeBytes > sizeBytes) return null
      const bodyOffset = offset + header.headerBytes
      return { type: header.type, offset, bodyOffset, endOffset: offset + header.sizeBytes }
    },
    readBody: ({ bodyOffset, endOffset }) => readBytes(bodyOffset, endOffset - bodyOffset)
  }
}

/** Resolves to a reader of the file at its current size. An absent file has no boxes. */
export const openBoxReader = async ({ mediaStore, path }) =>
  createBoxReader({ mediaStore, path, sizeBytes: await mediaStore.getSizeBytes(path) ?? 0 })

/** Resolves to the first whole top-level box from `startOffset` that has one of `types`, or to null. */
export async function findTopLevelBox (reader, types, startOffset = 0) {
  let box = await reader.readBox(startOffset)
  while (box && !types.includes(box.type)) box = await reader.readBox(box.endOffset)
  return box
}
