// Builds the stored levels of a long take without generating its audio. It runs in Node and in the browser.

import { BLOCK_BYTES, BLOCK_MS, encodeLevel } from '#core/foundation/audio/level-format.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { buildBox } from '#core/foundation/mp4/box-writer.js'
import { LEVELS_BOX_TYPE } from '#core/foundation/mp4/levels-box.js'

/** `getLoudnessDb` and `getPeakDb` receive the clip time of a block's start, in milliseconds. */
export function buildLevelBytes ({ durationMs, getLoudnessDb, getPeakDb }) {
  const bytes = new Uint8Array(Math.ceil(durationMs / BLOCK_MS) * BLOCK_BYTES)
  for (let offset = 0, clipMs = 0; offset < bytes.length; offset += BLOCK_BYTES, clipMs += BLOCK_MS) {
    const loudnessDb = getLoudnessDb(clipMs)
    bytes[offset] = encodeLevel(loudnessDb)
    bytes[offset + 1] = encodeLevel(getPeakDb?.(clipMs) ?? loudnessDb + 8)
  }
  return bytes
}

/** A file from which only the levels can be read. */
export const buildLevelsOnlyProxy = (bytes) => concatBytes(buildBox('moov'), buildBox(LEVELS_BOX_TYPE, bytes))
