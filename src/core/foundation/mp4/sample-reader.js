// Reads where and when each sample of one track is, from an indexed or a fragmented MP4, a block at a time and without
// reading a sample. A malformed file throws a RangeError.

import { findTopLevelBox, getBoxView, openBoxReader, readFieldAfterDates } from './boxes.js'
import { readEditShiftTicks } from './edit-list.js'
import { openTables } from './table-reader.js'
import { createTableSampleReader } from './table-samples.js'
import { listTrackRuns, parseSampleDefaults } from './track-runs.js'

/**
 * @typedef {object} Sample One object is reused for all, because a long file has too many for an object each.
 * @property {number} offset
 * @property {number} sizeBytes
 * @property {boolean} isSync
 * @property {number} startTicks Its presentation time.
 * @property {number} endTicks The last sample of a fragment lasts until the next fragment starts.
 * @property {boolean} isReordered Whether its composition offset differs from the first sample's, as with B-frames.
 */

/**
 * Each call to the result passes the next Samples to `onSample`, in decode order, and resolves to false after the last.
 * A sample whose bytes are past the end of the file is left out.
 *
 * @param {import('./track-reader.js').Track} track
 */
export async function openSampleReader (mediaStore, { path, moovBody, trak, tableBoxes }, onSample) {
  const reader = await openBoxReader({ mediaStore, path })
  const readTableSamples = createTableSampleReader(await openTables(reader, tableBoxes), addSample)
  const shiftTicks = readEditShiftTicks(trak, readFieldAfterDates(getBoxView(moovBody, 'mvhd')))
  const trackId = readFieldAfterDates(getBoxView(trak, 'tkhd'))
  const defaultsByTrackId = parseSampleDefaults(moovBody)
  // It is reported when the next one is read, because a gap before a fragment changes its `endTicks`.
  const sample = { offset: 0, sizeBytes: 0, isSync: false, startTicks: 0, endTicks: 0, isReordered: false }
  let isSamplePending = false
  let fragmentOffset = 0
  let decodeTicks = 0
  let firstOffsetTicks = null

  function reportSample () {
    if (isSamplePending) onSample(sample)
    isSamplePending = false
  }

  function addSample ({ durationTicks, offsetTicks, sizeBytes, isSync }, offset) {
    reportSample()
    firstOffsetTicks ??= offsetTicks
    sample.offset = offset
    sample.sizeBytes = sizeBytes
    sample.isSync = isSync
    sample.startTicks = decodeTicks + offsetTicks + shiftTicks
    sample.endTicks = sample.startTicks + durationTicks
    sample.isReordered = offsetTicks !== firstOffsetTicks
    isSamplePending = offset + sizeBytes <= reader.sizeBytes
    decodeTicks += durationTicks
  }

  function addRun ({ dataOffset, startTicks, samples }) {
    const gapTicks = (startTicks ?? decodeTicks) - decodeTicks
    sample.endTicks += gapTicks
    decodeTicks += gapTicks
    for (const runSample of samples) {
      addSample(runSample, dataOffset)
      dataOffset += runSample.sizeBytes
    }
  }

  async function readFragmentSamples () {
    const moof = await findTopLevelBox(reader, ['moof'], fragmentOffset)
    if (!moof) return false
    fragmentOffset = moof.endOffset
    const runs = listTrackRuns({ moofBody: await reader.readBody(moof), moofOffset: moof.offset, defaultsByTrackId })
    runs.filter((run) => run.trackId === trackId).forEach(addRun)
    return true
  }

  return async function readSamples () {
    const hasMore = (fragmentOffset === 0 && await readTableSamples()) || await readFragmentSamples()
    if (!hasMore) reportSample()
    return hasMore
  }
}
