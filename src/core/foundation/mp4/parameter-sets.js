// What an H.264 decoder is configured with (ISO/IEC 14496-15, 5.3.3). A malformed box throws a RangeError.

import { createDataView, encodeHex } from '#core/foundation/common/bytes.js'

import { getBox } from './boxes.js'
import { parseVideoTrack, VISUAL_SAMPLE_ENTRY_BYTES } from './video-index.js'

const LENGTH_SIZE_OFFSET = 4
// Of the counts of sequence and of picture parameter sets.
const COUNT_MASKS = [0x1f, 0xff]

/**
 * Returns, as hex, the size of the NAL length fields and every sequence and picture parameter set of the video track.
 * Tracks with equal results can share a sample description. Null for any sample entry but `avc1`.
 */
export function readParameterSets (moovBody) {
  const { type, body } = parseVideoTrack(moovBody).sampleEntry
  if (type !== 'avc1') return null
  const avcC = getBox(body.subarray(VISUAL_SAMPLE_ENTRY_BYTES), 'avcC')
  const view = createDataView(avcC)
  let offset = LENGTH_SIZE_OFFSET + 1
  for (const mask of COUNT_MASKS) {
    for (let count = view.getUint8(offset++) & mask; count > 0; count--) offset += 2 + view.getUint16(offset)
  }
  return encodeHex(avcC.subarray(LENGTH_SIZE_OFFSET, offset))
}
