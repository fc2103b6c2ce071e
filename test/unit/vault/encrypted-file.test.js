import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { concatBytes } from '#core/foundation/common/bytes.js'
import {
  CHUNK_BYTES, computeEncryptedBytes, computePlaintextBytes, openEncryptedFile, writeEncryptedFile
} from '#core/library/vault/encrypted-file.js'
import { createNobleCrypto } from '#dev/stand-ins/noble-crypto.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'

const HEADER_BYTES = 124
const STORED_CHUNK_BYTES = CHUNK_BYTES + 16

const crypto = createSeededCrypto('vault')
const privateKey = crypto.getRandomBytes(32)
const publicKey = crypto.derivePublicKey(privateKey)
const createPlaintext = (sizeBytes) => Buffer.alloc(sizeBytes, crypto.getRandomBytes(251))

async function encryptBytes (plaintext) {
  const mediaStore = createMemoryMediaStore()
  await mediaStore.put('source', plaintext)
  const paths = { sourcePath: 'source', outputPath: 'output' }
  await writeEncryptedFile({ mediaStore, crypto, publicKey, sizeBytes: plaintext.length, ...paths })
  return mediaStore.get('output')
}

async function openBytes (bytes, overrides) {
  const mediaStore = createMemoryMediaStore()
  await mediaStore.put('file', bytes)
  return openEncryptedFile({ mediaStore, crypto, path: 'file', getPrivateKey: async () => privateKey, ...overrides })
}

const decryptBytes = async (...args) => (await openBytes(...args)).readRange(0, Infinity)
const assertDamaged = (...args) => assert.rejects(decryptBytes(...args), { code: 'vault/damaged' })

test('files around the chunk size decrypt, also with an independent cipher', async () => {
  for (const sizeBytes of [1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1]) {
    const plaintext = createPlaintext(sizeBytes)
    const bytes = await encryptBytes(plaintext)
    assert.deepEqual([bytes.length, computePlaintextBytes(bytes.length)], [computeEncryptedBytes(sizeBytes), sizeBytes])
    assert.ok(plaintext.equals(await decryptBytes(bytes, { crypto: createNobleCrypto() })), `sizeBytes ${sizeBytes}`)
  }
  assert.equal(computePlaintextBytes(computeEncryptedBytes(2 ** 40 + 5)), 2 ** 40 + 5)
})

test('any range reads as it does in the plaintext', async () => {
  const plaintext = createPlaintext(2.5 * CHUNK_BYTES)
  const file = await openBytes(await encryptBytes(plaintext))
  const position = fc.tuple(fc.nat(6), fc.integer({ min: -2, max: 2 }))
    .map(([halfCount, delta]) => Math.max(0, halfCount * CHUNK_BYTES / 2 + delta))
  await fc.assert(fc.asyncProperty(position, position, async (offset, length) =>
    plaintext.subarray(offset, offset + length).equals(await file.readRange(offset, length))), { seed: 1, numRuns: 60 })
})

test('equal plaintext gives different ciphertext, within a file and between files', async () => {
  const files = await Promise.all([1, 2].map(() => encryptBytes(Buffer.alloc(2 * CHUNK_BYTES))))
  const samples = files.flatMap((bytes) => [0, STORED_CHUNK_BYTES].map((offset) =>
    bytes.subarray(HEADER_BYTES + offset).subarray(0, 16).join()))
  assert.equal(new Set(samples).size, 4)
})

test('a change to any byte, any truncation and another private key are detected', async () => {
  const bytes = await encryptBytes(createPlaintext(20))
  for (let index = 0; index < bytes.length; index++) {
    await assertDamaged(bytes.with(index, bytes[index] ^ 0x80))
    await assertDamaged(bytes.subarray(0, index))
  }
  await assertDamaged(bytes, { getPrivateKey: async () => crypto.getRandomBytes(32) })
})

test('reordered, repeated, dropped, added and foreign chunks are detected', async () => {
  const plaintext = createPlaintext(2 * CHUNK_BYTES)
  const splitFile = (bytes) => [[0, HEADER_BYTES], [HEADER_BYTES, -STORED_CHUNK_BYTES], [-STORED_CHUNK_BYTES]]
    .map((range) => bytes.subarray(...range))
  const [header, first, second] = splitFile(await encryptBytes(plaintext))
  const [, , foreignSecond] = splitFile(await encryptBytes(plaintext))
  const shortenedHeader = Buffer.from(header)
  shortenedHeader.writeBigUInt64BE(BigInt(CHUNK_BYTES), 4)

  assert.ok(plaintext.equals(await decryptBytes(concatBytes(header, first, second))))
  for (const chunks of [[second, first], [first, first], [first], [first, second, second], [first, foreignSecond]]) {
    await assertDamaged(concatBytes(header, ...chunks))
  }
  await assertDamaged(concatBytes(shortenedHeader, first))
})
