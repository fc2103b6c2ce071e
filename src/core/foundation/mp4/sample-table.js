// Collects one track's runs into the tables of an `stbl`. Each run becomes a chunk.

import { buildBox, encodeUint32s, splitUint64 } from './box-writer.js'

const buildTableBox = (type, entries) =>
  buildBox(type, encodeUint32s([0, entries.length]), encodeUint32s(entries.flat()))

export function createSampleTable () {
  const durationEntries = []
  const chunkEntries = []
  const chunkOffsets = []
  const syncSampleNumbers = []
  // Encoded run by run, so that finishing a long file does not block the JavaScript thread.
  const encodedSizes = []
  const totals = { sampleCount: 0, durationTicks: 0 }
  let durationEntry = null

  return {
    totals,

    /** @param {import('./track-runs.js').TrackRun} run */
    addRun ({ dataOffset, durationTicks, samples }) {
      if (samples.length === 0) return
      chunkOffsets.push(splitUint64(dataOffset))
      if (chunkEntries.at(-1)?.[1] !== samples.length) chunkEntries.push([chunkOffsets.length, samples.length, 1])
      encodedSizes.push(encodeUint32s(samples.map(({ sizeBytes }) => sizeBytes)))
      totals.durationTicks += durationTicks
      for (const sample of samples) {
        if (durationEntry?.[1] !== sample.durationTicks) durationEntries.push(durationEntry = [0, sample.durationTicks])
        durationEntry[0]++
        totals.sampleCount++
        if (sample.isSync) syncSampleNumbers.push(totals.sampleCount)
      }
    },

    buildSyncSampleBox: () => buildTableBox('stss', syncSampleNumbers),
    buildBoxes: () => [
      buildTableBox('stts', durationEntries),
      buildTableBox('stsc', chunkEntries),
      buildBox('stsz', encodeUint32s([0, 0, totals.sampleCount]), ...encodedSizes),
      buildTableBox('co64', chunkOffsets)
    ]
  }
}
