// The samples that a `moof` lists (ISO/IEC 14496-12, 8.8). A malformed box throws a RangeError.

import { createDataView } from '#core/foundation/common/bytes.js'

import { findBoxes, getBoxView, hasWideFields, readUint64 } from './boxes.js'

const TFHD_FLAGS = { baseOffset: 0x1, description: 0x2, duration: 0x8, size: 0x10, flags: 0x20, isBaseMoof: 0x20000 }
const TRUN_FLAGS = { dataOffset: 0x1, firstFlags: 0x4, duration: 0x100, size: 0x200, flags: 0x400, timeOffset: 0x800 }
const NON_SYNC_SAMPLE_FLAG = 0x10000
// The maximum sample count of a `trun` box. It bounds the parsing time for a corrupt count.
const MAX_RUN_SAMPLE_COUNT = 100_000

/**
 * @typedef {object} TrackRun Consecutive samples of one track.
 * @property {number} trackId
 * @property {number} dataOffset In the file, like `endOffset`.
 * @property {number} endOffset
 * @property {number | null} startTicks The decode time from `tfdt`. Null if the run just follows the previous one.
 * @property {number} durationTicks
 * @property {{ durationTicks: number, offsetTicks: number, sizeBytes: number, isSync: boolean }[]} samples
 *   `offsetTicks` is the composition offset.
 */

/** Returns the `trex` defaults by track id. */
export function parseSampleDefaults (moovBody) {
  const views = findBoxes(moovBody, 'mvex').flatMap((mvex) => findBoxes(mvex, 'trex')).map(createDataView)
  return new Map(views.map((trex) =>
    [trex.getUint32(4), { duration: trex.getUint32(12), size: trex.getUint32(16), flags: trex.getUint32(20) }]))
}

/** @returns {TrackRun[]} */
export function listTrackRuns ({ moofBody, moofOffset, defaultsByTrackId }) {
  const runs = []
  for (const traf of findBoxes(moofBody, 'traf')) {
    const tfhd = getBoxView(traf, 'tfhd')
    const trackId = tfhd.getUint32(4)
    const baseOffset = readBaseOffset(tfhd, moofOffset) ?? runs.at(-1)?.endOffset ?? moofOffset
    const defaults = readFragmentDefaults(tfhd, defaultsByTrackId.get(trackId))
    findBoxes(traf, 'trun').map(createDataView).forEach((trun, index) => {
      const implicitOffset = index === 0 ? baseOffset : runs.at(-1).endOffset
      const dataOffset = trun.getUint32(0) & TRUN_FLAGS.dataOffset ? baseOffset + trun.getInt32(8) : implicitOffset
      const startTicks = index === 0 ? readStartTicks(traf) : null
      runs.push(parseRun({ trun, trackId, dataOffset, startTicks, defaults }))
    })
  }
  return runs
}

/** Returns `readField(flag, fallback)`, which consumes the next 32-bit field only if the box has `flag`. */
function createFieldReader (view, offset) {
  const boxFlags = view.getUint32(0)
  return (flag, fallback) => boxFlags & flag ? view.getUint32((offset += 4) - 4) : fallback
}

function readStartTicks (traf) {
  const [tfdt] = findBoxes(traf, 'tfdt').map(createDataView)
  if (!tfdt) return null
  return hasWideFields(tfdt) ? readUint64(tfdt, 4) : tfdt.getUint32(4)
}

function readBaseOffset (tfhd, moofOffset) {
  if (tfhd.getUint32(0) & TFHD_FLAGS.baseOffset) return readUint64(tfhd, 8)
  return tfhd.getUint32(0) & TFHD_FLAGS.isBaseMoof ? moofOffset : null
}

function readFragmentDefaults (tfhd, { duration = 0, size = 0, flags = 0 } = {}) {
  const readField = createFieldReader(tfhd, tfhd.getUint32(0) & TFHD_FLAGS.baseOffset ? 16 : 8)
  readField(TFHD_FLAGS.description)
  return {
    duration: readField(TFHD_FLAGS.duration, duration),
    size: readField(TFHD_FLAGS.size, size),
    flags: readField(TFHD_FLAGS.flags, flags)
  }
}

function parseRun ({ trun, trackId, dataOffset, startTicks, defaults }) {
  const sampleCount = trun.getUint32(4)
  if (sampleCount > MAX_RUN_SAMPLE_COUNT) throw new RangeError(`trun has sampleCount ${sampleCount}`)
  const readField = createFieldReader(trun, 8)
  readField(TRUN_FLAGS.dataOffset)
  const firstFlags = readField(TRUN_FLAGS.firstFlags, defaults.flags)
  const run = { trackId, dataOffset, endOffset: dataOffset, startTicks, durationTicks: 0, samples: [] }
  for (let index = 0; index < sampleCount; index++) {
    const durationTicks = readField(TRUN_FLAGS.duration, defaults.duration)
    const sizeBytes = readField(TRUN_FLAGS.size, defaults.size)
    const flags = readField(TRUN_FLAGS.flags, index === 0 ? firstFlags : defaults.flags)
    const offsetTicks = readField(TRUN_FLAGS.timeOffset, 0) | 0
    run.samples.push({ durationTicks, offsetTicks, sizeBytes, isSync: !(flags & NON_SYNC_SAMPLE_FLAG) })
    run.durationTicks += durationTicks
    run.endOffset += sizeBytes
  }
  return run
}
