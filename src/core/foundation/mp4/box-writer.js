// Encodes ISO base media boxes.

import { concatBytes, createDataView, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { sumValues } from '#core/foundation/common/numbers.js'

import { BOX_HEADER_BYTES, listBoxes } from './boxes.js'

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

/** Returns a box as a list of byte arrays, which copies none of `parts`. */
export const listBoxParts = (type, parts) =>
  [encodeUint32s([BOX_HEADER_BYTES + sumValues(parts, ({ length }) => length)]), encodeUtf8(type), ...parts]

export const buildBox = (type, ...parts) => concatBytes(...listBoxParts(type, parts))

/** The header of a box with a 64-bit size. `sizeBytes` includes the header. */
export const buildLargeBoxHeader = (type, sizeBytes) =>
  concatBytes(encodeUint32s([LARGE_SIZE_MARKER]), encodeUtf8(type), encodeUint32s(splitUint64(sizeBytes)))

/**
 * Returns the parts of a container box. A child whose type is a key of `replacers` becomes the bytes or the parts that
 * its function returns.
 */
export const rebuildBox = (type, body, replacers) => listBoxParts(
  type, listBoxes(body).flatMap((child) => replacers[child.type]?.(child.body) ?? buildBox(child.type, child.body))
)

/** The replacer with which `rebuildBox` leaves a child out. */
export const omitBox = () => []
