// Reads where and when each sample of one track is, from an indexed or a fragmented MP4, a block at a time and without
// reading a sample. A malformed file throws a RangeError.

import { findTopLevelBox, getBoxView, openBoxReader, readFieldAfterDates } from './boxes.js'
import { readEditShiftTicks } from './edit-list.js'
import { openTables } from './table-reader.js'
import { createTableRunReader } from './table-samples.js'
import { listTrackRuns, parseSampleDefaults } from './track-runs.js'

// The least number of samples in a block that is not the last.
const BLOCK_SAMPLE_COUNT = 127

/**
 * @typedef {object} Sample
 * @property {number} offset
 * @property {number} sizeBytes
 * @property {boolean} isSync
 * @property {number} startTicks Its presentation time.
 * @property {number} endTicks The last sample of a fragment lasts until the next fragment starts.
 * @property {boolean} isReordered Whether its composition offset differs from the first sample's, as with B-frames.
 */

/**
 * Each call to the result resolves to the next block of Samples, in decode order, and at the end to an empty one. A
 * sample whose bytes are past the end of the file is left out.
 *
 * @param {import('./track-reader.js').Track} track
 */
export async function openSampleReader (mediaStore, { path, moovBody, trak, tableBoxes }) {
  const reader = await openBoxReader({ mediaStore, path })
  const readTableRuns = createTableRunReader(await openTables(reader, tableBoxes))
  const shiftTicks = readEditShiftTicks(trak, readFieldAfterDates(getBoxView(moovBody, 'mvhd')))
  const trackId = readFieldAfterDates(getBoxView(trak, 'tkhd'))
  const defaultsByTrackId = parseSampleDefaults(moovBody)
  let pendingSamples = []
  let fragmentOffset = 0
  let decodeTicks = 0
  let firstOffsetTicks = null

  function addRun ({ dataOffset: offset, startTicks: runTicks, samples }) {
    const gapTicks = (runTicks ?? decodeTicks) - decodeTicks
    if (pendingSamples.length > 0) pendingSamples[pendingSamples.length - 1].endTicks += gapTicks
    decodeTicks += gapTicks
    for (const { durationTicks, offsetTicks, sizeBytes, isSync } of samples) {
      if (offset + sizeBytes > reader.sizeBytes) return
      firstOffsetTicks ??= offsetTicks
      const startTicks = decodeTicks + offsetTicks + shiftTicks
      const isReordered = offsetTicks !== firstOffsetTicks
      pendingSamples.push({ offset, sizeBytes, isSync, startTicks, endTicks: startTicks + durationTicks, isReordered })
      offset += sizeBytes
      decodeTicks += durationTicks
    }
  }

  /** Resolves to null after the last fragment. */
  async function readRuns () {
    const tableRuns = await readTableRuns()
    if (tableRuns.length > 0) return tableRuns
    const moof = await findTopLevelBox(reader, ['moof'], fragmentOffset)
    if (!moof) return null
    fragmentOffset = moof.endOffset
    return listTrackRuns({ moofBody: await reader.readBody(moof), moofOffset: moof.offset, defaultsByTrackId })
      .filter((run) => run.trackId === trackId)
  }

  return async function readBlock () {
    while (pendingSamples.length <= BLOCK_SAMPLE_COUNT) {
      const runs = await readRuns()
      if (!runs) return pendingSamples.splice(0)
      runs.forEach(addRun)
    }
    // The last sample stays pending, because the next run can change its `endTicks`.
    const block = pendingSamples
    pendingSamples = [block.pop()]
    return block
  }
}
