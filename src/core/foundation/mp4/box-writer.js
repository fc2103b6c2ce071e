// Encodes ISO base media boxes.

import { concatBytes, createDataView, encodeUtf8 } from '#core/foundation/common/bytes.js'

import { listBoxes } from './boxes.js'

const LARGE_SIZE_MARKER = 1
/** The first field of a full box with version 1 and no flags. */
export const VERSION_1 = 0x01000000

export const splitUint64 = (value) => [Math.floor(value / 2 ** 32), value % 2 ** 32]

export function encodeUint32s (values) {
  const bytes = new Uint8Array(4 * values.length)
  const view = createDataView(bytes)
  for (let index = 0; index < values.length; index++) view.setUint32(4 * index, values[index])
  return bytes
}

export function buildBox (type, ...parts) {
  const box = concatBytes(new Uint8Array(4), encodeUtf8(type), ...parts)
  createDataView(box).setUint32(0, box.length)
  return box
}

/** The header of a box with a 64-bit size. `sizeBytes` includes the header. */
export const buildLargeBoxHeader = (type, sizeBytes) =>
  concatBytes(encodeUint32s([LARGE_SIZE_MARKER]), encodeUtf8(type), encodeUint32s(splitUint64(sizeBytes)))

/** Copies a container box. A child whose type is a key of `replacers` becomes the bytes that its function returns. */
export const rebuildBox = (type, body, replacers) => buildBox(
  type,
  ...listBoxes(body).map((child) => replacers[child.type]?.(child.body) ?? buildBox(child.type, child.body))
)

/** The replacer with which `rebuildBox` leaves a child out. */
export const omitBox = () => new Uint8Array(0)
