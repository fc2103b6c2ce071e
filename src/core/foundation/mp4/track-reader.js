// Reads where and when each sample of one track is, from an indexed or a fragmented MP4, without reading a sample.
// A malformed file throws a RangeError.

import {
  findBoxes, findTopLevelBox, getBox, getBoxView, openBoxReader, readFieldAfterDates, readHandlerType,
  readTrackTimescale
} from './boxes.js'
import { readEditShiftTicks } from './edit-list.js'
import { visitTableRuns } from './table-samples.js'
import { listTrackRuns, parseSampleDefaults } from './track-runs.js'

/**
 * @typedef {object} Track
 * @property {string} path
 * @property {Uint8Array} moovBody
 * @property {Uint8Array} trak The body of the track's box.
 * @property {number} timescale
 *
 * @typedef {object} SampleIndex One array for each field, in decode order, which is far smaller than an object each.
 * @property {string} path
 * @property {number} timescale
 * @property {Float64Array} offsets
 * @property {Uint32Array} sizes
 * @property {Uint8Array} syncFlags
 * @property {Float64Array} startTicks Presentation times. One more element holds the end of the last sample.
 * @property {boolean} isReordered Whether the presentation order differs from the decode order.
 */

/** `handlerType` is `vide` or `soun`. @returns {Promise<Track>} */
export async function readTrack ({ mediaStore, path, handlerType }) {
  const reader = await openBoxReader({ mediaStore, path })
  const moov = await findTopLevelBox(reader, ['moov'])
  const moovBody = moov && await reader.readBody(moov)
  const trak = moov && findBoxes(moovBody, 'trak').find((body) => readHandlerType(body) === handlerType)
  if (!trak) throw new RangeError(`path ${path} has no track of handlerType ${handlerType}`)
  return { path, moovBody, trak, timescale: readTrackTimescale(trak) }
}

const compactIndex = ({ offsets, sizes, syncFlags, startTicks, ...index }) => ({
  ...index,
  offsets: new Float64Array(offsets),
  sizes: new Uint32Array(sizes),
  syncFlags: new Uint8Array(syncFlags),
  startTicks: new Float64Array(startTicks)
})

/**
 * The result has each sample whose start passes `isIncluded(ticks)`, and the sample after it, which gives its end.
 *
 * @returns {Promise<SampleIndex>}
 */
export async function readSampleIndex (mediaStore, { path, moovBody, trak, timescale }, isIncluded = () => true) {
  const index = { path, timescale, offsets: [], sizes: [], syncFlags: [], startTicks: [], isReordered: false }
  const shiftTicks = readEditShiftTicks(trak, readFieldAfterDates(getBoxView(moovBody, 'mvhd')))
  let decodeTicks = 0
  let firstOffsetTicks = null
  let isPreviousIncluded = false

  function addRun ({ dataOffset, startTicks, samples }) {
    decodeTicks = startTicks ?? decodeTicks
    for (const { durationTicks, offsetTicks, sizeBytes, isSync } of samples) {
      firstOffsetTicks ??= offsetTicks
      if (offsetTicks !== firstOffsetTicks) index.isReordered = true
      const ticks = decodeTicks + offsetTicks + shiftTicks
      const isSampleIncluded = isIncluded(ticks)
      if (isSampleIncluded || isPreviousIncluded) {
        index.offsets.push(dataOffset)
        index.sizes.push(sizeBytes)
        index.syncFlags.push(isSync)
        index.startTicks.push(ticks)
      }
      isPreviousIncluded = isSampleIncluded
      dataOffset += sizeBytes
      decodeTicks += durationTicks
    }
  }

  visitTableRuns(getBox(trak, 'mdia/minf/stbl'), addRun)
  const reader = await openBoxReader({ mediaStore, path })
  const trackId = readFieldAfterDates(getBoxView(trak, 'tkhd'))
  const defaultsByTrackId = parseSampleDefaults(moovBody)
  const findFragment = (offset) => findTopLevelBox(reader, ['moof'], offset)
  for (let moof = await findFragment(0); moof; moof = await findFragment(moof.endOffset)) {
    const runs = listTrackRuns({ moofBody: await reader.readBody(moof), moofOffset: moof.offset, defaultsByTrackId })
    runs.filter((run) => run.trackId === trackId).forEach(addRun)
  }
  index.startTicks.push(decodeTicks + firstOffsetTicks + shiftTicks)
  return compactIndex(index)
}
