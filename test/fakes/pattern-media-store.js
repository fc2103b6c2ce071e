// As much of `mediaStore` as a transfer needs, for files of any size. It keeps only their lengths: every file is one
// pattern, repeated. The pattern's length is prime, so an offset that was cut to 32 bits reads different bytes.

import assert from 'node:assert/strict'

import { createSeededRandom } from './seeded-random.js'

const PATTERN_BYTES = 4099
const MAX_RANGE_BYTES = 8 * 1024 * 1024
const repeatedPattern = Buffer.alloc(PATTERN_BYTES + MAX_RANGE_BYTES, createSeededRandom(1).getBytes(PATTERN_BYTES))

const getRange = (offset, length) => repeatedPattern.subarray(offset % PATTERN_BYTES).subarray(0, length)

export function createPatternMediaStore (initialSizesByPath = {}) {
  const sizesByPath = new Map(Object.entries(initialSizesByPath))

  return {
    sizesByPath,
    getSizeBytes: async (path) => sizesByPath.get(path) ?? null,
    readRange: async (path, offset, length) =>
      new Uint8Array(getRange(offset, Math.min(length, sizesByPath.get(path) - offset))),
    async append (path, bytes) {
      const offset = sizesByPath.get(path) ?? 0
      assert.ok(getRange(offset, bytes.length).equals(bytes), 'appended bytes do not continue the pattern')
      sizesByPath.set(path, offset + bytes.length)
    },
    async remove (path) { sizesByPath.delete(path) },
    async flush () {}
  }
}
