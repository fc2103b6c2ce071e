// Writes a video track whose tables have a chosen layout (ISO/IEC 14496-12, 8.6 and 8.7), without the app's table
// writer. Each sample starts with its index, and cannot be decoded.

import { closeSync, openSync, writeSync } from 'node:fs'

import { concatBytes } from '#core/foundation/common/bytes.js'
import {
  buildBox, buildLargeBoxHeader, encodeUint32s, omitBox, rebuildBox, splitUint64, VERSION_1
} from '#core/foundation/mp4/box-writer.js'
import { getBox } from '#core/foundation/mp4/boxes.js'

import { encodeRecording } from './recording-files.js'

const template = encodeRecording('-an -frames:v 1 -f mp4')

const buildTable = (type, entries, headerFields = [0]) =>
  buildBox(type, encodeUint32s([...headerFields, entries.length, ...entries.flat()]))

function listRunLengths (values) {
  const entries = []
  for (const value of values) {
    if (entries.at(-1)?.[1] === value) entries.at(-1)[0]++
    else entries.push([1, value])
  }
  return entries
}

function buildTables (samples, chunks) {
  const listValues = (key) => samples.map((sample) => sample[key])
  const sizes = listValues('sizeBytes')
  const timeOffsets = listValues('offsetTicks')
  const offsets = chunks.map(({ offset }) => offset)
  const syncNumbers = samples.flatMap(({ isSync }, index) => isSync ? index + 1 : [])
  const chunkEntries = chunks.flatMap(({ sampleCount }, index) =>
    sampleCount === chunks[index - 1]?.sampleCount ? [] : [[index + 1, sampleCount, 1]])
  return [
    buildTable('stts', listRunLengths(listValues('durationTicks'))),
    timeOffsets.some(Boolean) && buildTable('ctts', listRunLengths(timeOffsets), [VERSION_1]),
    syncNumbers.length < samples.length && buildTable('stss', syncNumbers),
    buildTable('stsc', chunkEntries),
    new Set(sizes).size > 1
      ? buildTable('stsz', sizes, [0, 0])
      : buildBox('stsz', encodeUint32s([0, sizes[0], sizes.length])),
    offsets.at(-1) < 2 ** 32 ? buildTable('stco', offsets) : buildTable('co64', offsets.map(splitUint64))
  ].filter(Boolean)
}

/**
 * Each of `samples` is `{ durationTicks, offsetTicks, sizeBytes, isSync }`. `getChunk(chunkIndex)` returns that chunk's
 * `sampleCount`, and the `gapBytes` before it, which take no disk space.
 */
export function writeTableFile (filePath, { samples, getChunk }) {
  const descriptor = openSync(filePath, 'w')
  const writeBytes = (bytes, offset) => offset + writeSync(descriptor, bytes, 0, bytes.length, offset)
  const mdatOffset = writeBytes(buildBox('ftyp', getBox(template, 'ftyp')), 0)
  const chunks = []
  let offset = mdatOffset + 16
  for (let startIndex = 0; startIndex < samples.length; startIndex += chunks.at(-1).sampleCount) {
    const { sampleCount, gapBytes = 0 } = getChunk(chunks.length)
    const buffers = samples.slice(startIndex, startIndex + sampleCount)
      .map(({ sizeBytes }, index) => Buffer.alloc(sizeBytes, encodeUint32s([startIndex + index])))
    chunks.push({ offset: offset + gapBytes, sampleCount: buffers.length })
    offset = writeBytes(Buffer.concat(buffers), offset + gapBytes)
  }
  writeBytes(buildLargeBoxHeader('mdat', offset - mdatOffset), mdatOffset)
  const stbl = (body) => buildBox('stbl', buildBox('stsd', getBox(body, 'stsd')), ...buildTables(samples, chunks))
  const mdia = (body) => rebuildBox('mdia', body, { minf: (minf) => rebuildBox('minf', minf, { stbl }) })
  const trak = (body) => rebuildBox('trak', body, { edts: omitBox, mdia })
  writeBytes(concatBytes(...rebuildBox('moov', getBox(template, 'moov'), { trak })), offset)
  closeSync(descriptor)
}
