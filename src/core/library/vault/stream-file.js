// An encrypted file that can be appended to and read at any offset: a random salt, then a ChaCha20 stream under a key
// derived from that salt. It has no tags, because a download's SHA-256 checks its content.

import { concatBytes } from '#core/foundation/common/bytes.js'
import { KEY_BYTES } from '#core/foundation/services/crypto.js'
import { readExactRange } from '#core/foundation/services/media-store.js'

import { getChunkParameters } from './encrypted-file.js'

const SALT_BYTES = KEY_BYTES
const BLOCK_BYTES = 64 * 1024

/** Encrypts and decrypts, because the cipher is an XOR. `offset` is the position of `bytes` in the plaintext. */
function applyKeystream ({ crypto, key, offset, bytes }) {
  const parts = []
  for (let start = 0; start < bytes.length; start += parts.at(-1).length) {
    const paddingBytes = (offset + start) % BLOCK_BYTES
    const part = bytes.subarray(start, start + BLOCK_BYTES - paddingBytes)
    const plaintext = concatBytes(new Uint8Array(paddingBytes), part)
    const parameters = getChunkParameters(key, Math.floor((offset + start) / BLOCK_BYTES))
    parts.push(crypto.encrypt({ ...parameters, plaintext }).subarray(paddingBytes, plaintext.length))
  }
  return concatBytes(...parts)
}

/** The methods are those of `mediaStore`, on plaintext sizes and offsets. `append` needs `createFile` first. */
export function createStreamFiles ({ crypto, mediaStore, getMasterKey }) {
  const readKey = async (path) =>
    crypto.computeHmac({ key: await getMasterKey(), data: await readExactRange(mediaStore, path, 0, SALT_BYTES) })

  async function getSizeBytes (path) {
    const storedBytes = await mediaStore.getSizeBytes(path)
    return storedBytes >= SALT_BYTES ? storedBytes - SALT_BYTES : null
  }

  return {
    getSizeBytes,
    createFile: (path) => mediaStore.put(path, crypto.getRandomBytes(SALT_BYTES)),
    flush: (path) => mediaStore.flush(path),

    async append (path, bytes) {
      const [key, offset] = await Promise.all([readKey(path), getSizeBytes(path)])
      await mediaStore.append(path, applyKeystream({ crypto, key, offset, bytes }))
    },

    async readRange (path, offset, length) {
      const [key, bytes] = await Promise.all([readKey(path), mediaStore.readRange(path, SALT_BYTES + offset, length)])
      return applyKeystream({ crypto, key, offset, bytes })
    }
  }
}
