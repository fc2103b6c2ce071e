// The transcoder module's `appendRanges`, after ByteRange.swift and ByteRange.kt.

import assert from 'node:assert/strict'
import { appendFileSync, closeSync, existsSync, openSync, readSync } from 'node:fs'

import { AppError } from '#core/foundation/common/app-error.js'

// Native code holds one whole range in memory, so a longer one is a fault, and `readSync` throws.
const rangeBuffer = Buffer.alloc(8 * 2 ** 20)

export function appendFileRanges (resolveMediaPath, outputPath, ranges) {
  assert.ok(existsSync(resolveMediaPath(outputPath)), `outputPath ${outputPath} does not exist`)
  for (const { path, offset, sizeBytes } of ranges) {
    const descriptor = openSync(resolveMediaPath(path))
    const byteCount = readSync(descriptor, rangeBuffer, 0, sizeBytes, offset)
    closeSync(descriptor)
    if (byteCount < sizeBytes) {
      throw new AppError('transcoder/damaged-source', `path ${path}: offset ${offset} lacks sizeBytes ${sizeBytes}`)
    }
    appendFileSync(resolveMediaPath(outputPath), rangeBuffer.subarray(0, sizeBytes))
  }
}
