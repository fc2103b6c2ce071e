// The vault's file format. Writing needs only the public key. The header authenticates the length and each chunk's
// nonce is its index, so a changed, moved, missing or added byte is detected. One chunk is in memory.
//
//   Offset  Bytes  Content
//   0       4      `TCV1`
//   4       8      Plaintext length, big-endian
//   12      32     The vault's public key
//   44      32     An ephemeral public key
//   76      48     The random file key, encrypted, and its tag
//   124            Chunks of CHUNK_BYTES, each with a 16-byte tag. The last may be shorter.
//
// The cipher is ChaCha20-Poly1305. With P as the first 76 bytes, the file key is encrypted under HMAC-SHA256(key =
// KEY_LABEL + P, data = the X25519 shared secret), with a zero nonce and P as associated data.

import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes, createDataView, encodeUtf8 } from '#core/foundation/common/bytes.js'
import { KEY_BYTES, NONCE_BYTES, TAG_BYTES } from '#core/foundation/services/crypto.js'
import { readExactRange } from '#core/foundation/services/media-store.js'

export const CHUNK_BYTES = 512 * 1024

const MAGIC = encodeUtf8('TCV1')
const KEY_LABEL = encodeUtf8('tallycut vault file key')
const NO_BYTES = new Uint8Array(0)

const SIZE_OFFSET = MAGIC.length
const PUBLIC_KEY_OFFSET = SIZE_OFFSET + 8
const EPHEMERAL_KEY_OFFSET = PUBLIC_KEY_OFFSET + KEY_BYTES
const FILE_KEY_OFFSET = EPHEMERAL_KEY_OFFSET + KEY_BYTES
const HEADER_BYTES = FILE_KEY_OFFSET + KEY_BYTES + TAG_BYTES
const STORED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES

export const computeEncryptedBytes = (sizeBytes) =>
  HEADER_BYTES + sizeBytes + Math.ceil(sizeBytes / CHUNK_BYTES) * TAG_BYTES

/** At least 1: no empty file is encrypted, and a reader must open a truncated one to learn of the damage. */
export function computePlaintextBytes (encryptedBytes) {
  const bodyBytes = encryptedBytes - HEADER_BYTES
  return Math.max(1, bodyBytes - Math.ceil(bodyBytes / STORED_CHUNK_BYTES) * TAG_BYTES)
}

/** Big-endian, in the last 8 of `byteCount` bytes. */
function encodeInteger (value, byteCount) {
  const bytes = new Uint8Array(byteCount)
  createDataView(bytes).setBigUint64(byteCount - 8, BigInt(value))
  return bytes
}

export const getChunkParameters = (key, chunkIndex) =>
  ({ key, nonce: encodeInteger(chunkIndex, NONCE_BYTES), associatedData: NO_BYTES })

// The ephemeral key makes the wrapping key unique to one file, so its nonce can be constant.
function getWrappingParameters ({ crypto, keys, preamble }) {
  const key = crypto.computeHmac({ key: concatBytes(KEY_LABEL, preamble), data: crypto.deriveSharedSecret(keys) })
  return { key, nonce: new Uint8Array(NONCE_BYTES), associatedData: preamble }
}

function buildHeader ({ crypto, publicKey, fileKey, sizeBytes }) {
  const privateKey = crypto.getRandomBytes(KEY_BYTES)
  const preamble = concatBytes(MAGIC, encodeInteger(sizeBytes, 8), publicKey, crypto.derivePublicKey(privateKey))
  const parameters = getWrappingParameters({ crypto, keys: { privateKey, publicKey }, preamble })
  return concatBytes(preamble, crypto.encrypt({ ...parameters, plaintext: fileKey }))
}

export function assertNotAborted (signal, path) {
  if (signal?.aborted) throw new AppError('vault/cancelled', `the job on path ${path} was aborted`)
}

/**
 * Encrypts the first `sizeBytes` of `sourcePath` into the new file `outputPath`, and resolves to its new file key.
 * `source` has the `readRange` that reads `sourcePath`. `throttleChunk()` is awaited between chunks.
 */
export async function writeEncryptedFile ({
  mediaStore, crypto, publicKey, source = mediaStore, sourcePath, sizeBytes, outputPath, signal, throttleChunk
}) {
  const fileKey = crypto.getRandomBytes(KEY_BYTES)
  // Reused, because an allocation for each chunk is the largest cost after the cipher.
  const buffer = new Uint8Array(STORED_CHUNK_BYTES)
  await mediaStore.append(outputPath, buildHeader({ crypto, publicKey, fileKey, sizeBytes }))
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    if (offset > 0) await throttleChunk?.()
    assertNotAborted(signal, sourcePath)
    const plaintext = await readExactRange(source, sourcePath, offset, Math.min(CHUNK_BYTES, sizeBytes - offset))
    const output = buffer.subarray(0, plaintext.length + TAG_BYTES)
    const ciphertext = crypto.encrypt({ ...getChunkParameters(fileKey, offset / CHUNK_BYTES), plaintext, output })
    await mediaStore.append(outputPath, ciphertext)
  }
  return fileKey
}

/**
 * Both this function and its result's `readRange` reject with `vault/damaged`.
 *
 * @param {(publicKey: Uint8Array) => Promise<Uint8Array>} options.getPrivateKey Not called if `knownFileKey` is given.
 * @returns {Promise<{ sizeBytes: number, fileKey: Uint8Array,
 *   readRange: (offset: number, length: number) => Promise<Uint8Array> }>}
 */
export async function openEncryptedFile ({ mediaStore, crypto, path, getPrivateKey, knownFileKey }) {
  const createDamageError = (reason, cause) => new AppError('vault/damaged', `path ${path}: ${reason}`, { cause })
  function decryptPart (partName, ciphertext, getParameters) {
    try {
      return crypto.decrypt({ ...getParameters(), ciphertext })
    } catch (error) {
      throw createDamageError(`${partName} is not authentic`, error)
    }
  }

  const header = await mediaStore.readRange(path, 0, HEADER_BYTES)
  if (header.length < HEADER_BYTES || MAGIC.some((byte, index) => header[index] !== byte)) {
    throw createDamageError('the header is incomplete or has another format')
  }
  const sizeBytes = Number(createDataView(header).getBigUint64(SIZE_OFFSET))
  if (await mediaStore.getSizeBytes(path) !== computeEncryptedBytes(sizeBytes)) {
    throw createDamageError(`the length does not match sizeBytes ${sizeBytes}`)
  }

  async function unwrapFileKey () {
    const keys = {
      privateKey: await getPrivateKey(header.slice(PUBLIC_KEY_OFFSET, EPHEMERAL_KEY_OFFSET)),
      publicKey: header.slice(EPHEMERAL_KEY_OFFSET, FILE_KEY_OFFSET)
    }
    return decryptPart('the header', header.slice(FILE_KEY_OFFSET), () =>
      getWrappingParameters({ crypto, keys, preamble: header.slice(0, FILE_KEY_OFFSET) }))
  }
  const fileKey = knownFileKey ?? await unwrapFileKey()
  let lastChunk = null

  async function readChunk (index) {
    if (lastChunk?.index === index) return lastChunk.bytes
    const ciphertext = await mediaStore.readRange(path, HEADER_BYTES + index * STORED_CHUNK_BYTES, STORED_CHUNK_BYTES)
    lastChunk = { index, bytes: decryptPart(`chunk ${index}`, ciphertext, () => getChunkParameters(fileKey, index)) }
    return lastChunk.bytes
  }

  async function readRange (offset, length) {
    const end = Math.min(offset + length, sizeBytes)
    const parts = []
    for (let position = offset; position < end; position += parts.at(-1).length) {
      const start = position % CHUNK_BYTES
      parts.push((await readChunk(Math.floor(position / CHUNK_BYTES))).subarray(start, start + end - position))
    }
    return concatBytes(...parts)
  }

  return { sizeBytes, fileKey, readRange }
}

/** Appends the plaintext to the new file `path`. `openFile()` resolves to a result of `openEncryptedFile`. */
export async function writeDecryptedFile ({ mediaStore, openFile, path, signal }) {
  const { sizeBytes } = await openFile()
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    assertNotAborted(signal, path)
    await mediaStore.append(path, await (await openFile()).readRange(offset, CHUNK_BYTES))
  }
}
