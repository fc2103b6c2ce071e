// Reads the first sample of a QuickTime timecode (`tmcd`) track, which mediabunny does not expose.

import { createDataView } from '#core/foundation/common/bytes.js'
import {
  createBoxReader, findBoxes, findTopLevelBox, getBox, getBoxView, readHandlerType, readUint64
} from '#core/foundation/mp4/boxes.js'

// Offsets in the body of an `stsd` box whose first entry is a timecode sample description.
const FLAGS_OFFSET = 28
const NOMINAL_FPS_OFFSET = 40
const DROP_FRAME_FLAG = 1
const FIRST_ENTRY_OFFSET = 8

function readFirstChunkOffset (sampleTable) {
  const [wideOffsets] = findBoxes(sampleTable, 'co64')
  return wideOffsets
    ? readUint64(createDataView(wideOffsets), FIRST_ENTRY_OFFSET)
    : getBoxView(sampleTable, 'stco').getUint32(FIRST_ENTRY_OFFSET)
}

/** Resolves to `{ frame, nominalFps, isDropFrame }`, or to null if the file has no timecode track. */
export async function readStartTimecode ({ fileStore, path }) {
  const reader = createBoxReader({ mediaStore: fileStore, path, sizeBytes: await fileStore.getSizeBytes(path) })
  const box = await findTopLevelBox(reader, ['moov'])
  const track = box && findBoxes(await reader.readBody(box), 'trak').find((body) => readHandlerType(body) === 'tmcd')
  if (!track) return null

  const sampleTable = getBox(track, 'mdia/minf/stbl')
  const description = getBoxView(sampleTable, 'stsd')
  return {
    frame: createDataView(await fileStore.readRange(path, readFirstChunkOffset(sampleTable), 4)).getUint32(0),
    nominalFps: description.getUint8(NOMINAL_FPS_OFFSET),
    isDropFrame: Boolean(description.getUint32(FLAGS_OFFSET) & DROP_FRAME_FLAG)
  }
}
