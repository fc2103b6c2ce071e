// The transcoder module's `appendRanges`, after ByteRange.swift and ByteRange.kt.

import assert from 'node:assert/strict'
import { closeSync, existsSync, openSync, readSync, writeSync } from 'node:fs'

import { AppError } from '#core/foundation/common/app-error.js'

// Native code holds one whole range in memory, so a longer one is a fault, and `readSync` throws.
const rangeBuffer = Buffer.alloc(8 * 2 ** 20)

export function appendFileRanges (resolveMediaPath, outputPath, ranges) {
  assert.ok(existsSync(resolveMediaPath(outputPath)), `outputPath ${outputPath} does not exist`)
  const outputDescriptor = openSync(resolveMediaPath(outputPath), 'a')
  const descriptorsByPath = new Map()
  try {
    for (const { path, offset, sizeBytes } of ranges) {
      if (!descriptorsByPath.has(path)) descriptorsByPath.set(path, openSync(resolveMediaPath(path)))
      if (readSync(descriptorsByPath.get(path), rangeBuffer, 0, sizeBytes, offset) < sizeBytes) {
        throw new AppError('transcoder/damaged-source', `path ${path}: offset ${offset} lacks sizeBytes ${sizeBytes}`)
      }
      writeSync(outputDescriptor, rangeBuffer, 0, sizeBytes)
    }
  } finally {
    for (const descriptor of [outputDescriptor, ...descriptorsByPath.values()]) closeSync(descriptor)
  }
}
