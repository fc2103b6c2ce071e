// Turns a fragmented MP4 into an ordinary one without moving a sample: a full `moov` is appended, and the header of the
// empty `moov` becomes that of one `mdat` around all the fragments. The file plays before, between and after the steps.

import { concatBytes } from '#core/foundation/common/bytes.js'

import { buildBox, buildLargeBoxHeader } from './box-writer.js'
import { createBoxReader, findTopLevelBox } from './boxes.js'
import { buildIndexedMoov } from './indexed-moov.js'
import { LEVELS_BOX_TYPE } from './levels-box.js'
import { createSampleTable } from './sample-table.js'
import { listTrackRuns } from './track-runs.js'
import { parseVideoTrack } from './video-index.js'

/** True once both steps have been applied to a file that had `sizeBytes`, which hides its empty `moov`. */
export async function isMp4Indexed (file) {
  const box = await findTopLevelBox(createBoxReader(file), ['moov', 'mdat'])
  return box?.type === 'mdat' && box.endOffset === file.sizeBytes
}

/** Calls must not overlap. They reject with a RangeError for a malformed file, or with the errors of `mediaStore`. */
export function createMp4Indexer ({ mediaStore, path }) {
  const tablesByTrackId = new Map()
  const levelChunks = []
  let movie = null
  let scannedOffset = 0
  let samplesEndOffset = 0

  function addMovie (box, moovBody) {
    const { trackId, durationTicks, defaultsByTrackId } = parseVideoTrack(moovBody)
    if (durationTicks > 0) throw new RangeError(`the moov at offset ${box.offset} already lists samples`)
    movie = { offset: box.offset, moovBody, videoTrackId: trackId, defaultsByTrackId }
  }

  function addFragment (box, moofBody) {
    for (const run of listTrackRuns({ moofBody, moofOffset: box.offset, defaultsByTrackId: movie.defaultsByTrackId })) {
      if (!tablesByTrackId.has(run.trackId)) tablesByTrackId.set(run.trackId, createSampleTable())
      tablesByTrackId.get(run.trackId).addRun(run)
      samplesEndOffset = Math.max(samplesEndOffset, run.endOffset)
    }
  }

  /** Reads the whole boxes that a growing file has gained, and resolves with its size. */
  async function scanFile () {
    const sizeBytes = await mediaStore.getSizeBytes(path) ?? 0
    const reader = createBoxReader({ mediaStore, path, sizeBytes })
    for (let box = await reader.readBox(scannedOffset); box; box = await reader.readBox(scannedOffset)) {
      if (box.type === 'moov') addMovie(box, await reader.readBody(box))
      if (box.type === 'moof' && movie) addFragment(box, await reader.readBody(box))
      // A copy, because the body is a view of a much larger read.
      if (box.type === LEVELS_BOX_TYPE) levelChunks.push(new Uint8Array(await reader.readBody(box)))
      scannedOffset = box.endOffset
    }
    return sizeBytes
  }

  /** For a finished file of `sizeBytes`: `moovBytes` is appended, and then `headerBytes` written at `headerOffset`. */
  async function buildIndex () {
    const sizeBytes = await scanFile()
    if (!tablesByTrackId.has(movie?.videoTrackId)) throw new RangeError('the file has no video fragment')
    if (scannedOffset < sizeBytes || samplesEndOffset > sizeBytes) {
      throw new RangeError(`the file is cut after offset ${scannedOffset} of sizeBytes ${sizeBytes}`)
    }
    const levelsBoxes = levelChunks.length > 0 ? [buildBox(LEVELS_BOX_TYPE, ...levelChunks)] : []
    return {
      sizeBytes,
      moovBytes: concatBytes(...buildIndexedMoov({ moovBody: movie.moovBody, tablesByTrackId }), ...levelsBoxes),
      headerOffset: movie.offset,
      headerBytes: buildLargeBoxHeader('mdat', sizeBytes - movie.offset)
    }
  }

  return { scanFile, buildIndex }
}
