// Conversions for small byte arrays. Media goes through the `crypto` service, never per-byte JavaScript.

// Not every Hermes release has TextDecoder.
import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js'
import { fromHex, toHex } from '@exodus/bytes/hex.js'

const textEncoder = new TextEncoder()
const textDecoder = new TextDecoder()

export const encodeUtf8 = (text) => textEncoder.encode(text)
export const decodeUtf8 = (bytes) => textDecoder.decode(bytes)
export const encodeHex = (bytes) => toHex(bytes)
export const decodeHex = (hex) => fromHex(hex)

export function concatBytes (...arrays) {
  const result = new Uint8Array(arrays.reduce((byteCount, array) => byteCount + array.length, 0))
  let offset = 0
  for (const array of arrays) {
    result.set(array, offset)
    offset += array.length
  }
  return result
}

export const createDataView = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

/** Not constant-time. `right` may be absent. */
export const areBytesEqual = (left, right) =>
  left.length === right?.length && left.every((byte, index) => byte === right[index])
