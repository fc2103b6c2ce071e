// After a power loss a file can keep its length while its last bytes read as zeros. The box in which the zeros start
// has a valid header, so only its content shows the damage.

import { createDataView } from '#core/foundation/common/bytes.js'
import { sumValues } from '#core/foundation/common/numbers.js'

import { BOX_HEADER_BYTES, listBoxes } from './boxes.js'

const MIN_ZERO_RUN_BYTES = 4
// The child that each container's writers put last among those that a reader needs.
const REQUIRED_CHILD_PATTERNS = {
  moov: /trak/, trak: /mdia/, mdia: /minf/, minf: /stbl/, stbl: /stco|co64/, mvex: /trex/, moof: /traf/, traf: /trun/
}

export const isAllZero = (bytes) => bytes.every((byte) => byte === 0)

function isStructureComplete ({ type, body }) {
  const view = createDataView(body)
  if (type === 'trex') return view.getUint32(8) > 0
  if (type === 'stco' || type === 'co64') return body.length === 8 || view.getUint32(body.length - 4) > 0
  if (!Object.hasOwn(REQUIRED_CHILD_PATTERNS, type)) return true
  const children = listBoxes(body)
  return sumValues(children, (child) => BOX_HEADER_BYTES + child.body.length) === body.length &&
    children.some((child) => REQUIRED_CHILD_PATTERNS[type].test(child.type)) &&
    children.every(isStructureComplete)
}

function doRunsFillBox (runs, { bodyOffset, endOffset }) {
  const runEndOffsets = new Set([bodyOffset, ...runs.map((run) => run.endOffset)])
  return [endOffset, ...runs.map((run) => run.dataOffset)].every((offset) => runEndOffsets.has(offset))
}

/**
 * @param {object} options
 * @param {object} options.box The last top-level box that has a valid header.
 * @param {{ body: Uint8Array, runs?: object[] } | null} options.index The content of `box`, if it is an index.
 * @param {object | null} options.samplesBox The latest `mdat`.
 */
export async function isBoxZeroed ({ reader, box, index, samplesBox, track }) {
  const bytes = await reader.readBytes(box.endOffset - MIN_ZERO_RUN_BYTES, MIN_ZERO_RUN_BYTES + BOX_HEADER_BYTES)
  if (!isAllZero(bytes.subarray(MIN_ZERO_RUN_BYTES - 1))) return false
  if (index) {
    const hasValidRuns = box.type === 'moov' || (samplesBox !== null && doRunsFillBox(index.runs, samplesBox))
    return !hasValidRuns || !isStructureComplete({ type: box.type, body: index.body })
  }
  // H.264, HEVC and AAC samples end with a stop bit. ProRes is padded with zeros, and PCM silence is zeros.
  const isZeroRun = bytes.length > MIN_ZERO_RUN_BYTES || isAllZero(bytes)
  return isZeroRun && box.type === 'mdat' && !track?.sampleEntry.type.startsWith('ap')
}
