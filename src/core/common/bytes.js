// Conversions for small byte arrays. Media goes through the `crypto` service, never per-byte JavaScript.

const textEncoder = new TextEncoder()
const textDecoder = new TextDecoder()

export const encodeUtf8 = (text) => textEncoder.encode(text)
export const decodeUtf8 = (bytes) => textDecoder.decode(bytes)

export const encodeHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')

export function decodeHex (hex) {
  if (!/^([0-9a-f]{2})*$/.test(hex)) throw new TypeError(`hex of length ${hex.length} is not lower-case byte pairs`)
  return Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16))
}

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
