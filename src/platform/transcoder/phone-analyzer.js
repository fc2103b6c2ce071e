// The `transcoder` service's `measureLevels` and `createThumbnail` on a phone.

import { BLOCK_SAMPLE_COUNT } from '#core/foundation/audio/level-format.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { assertValidPath } from '#core/foundation/services/media-store.js'
import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'

// The samples in one native `measureLevels` call (2 minutes). A longer call would delay cancellation, and a shorter one
// would open the file more often.
const CALL_SAMPLE_COUNT = 4800 * BLOCK_SAMPLE_COUNT

async function readSource (path, readFile) {
  assertValidPath(path)
  try {
    return await readFile()
  } catch (error) {
    if (error.code === 'transcoder/damaged-source') throw createDamagedSourceError(path, error)
    if (error.code?.startsWith('transcoder/')) throw error
    throw new AppError('transcoder/failed', error.message, { cause: error })
  }
}

export const createPhoneAnalyzer = ({ analyzerModule, crypto }) => ({
  measureLevels: ({ path, sampleCount, signal }) => readSource(path, async () => {
    const chunks = []
    for (let startSample = 0; startSample < sampleCount; startSample += CALL_SAMPLE_COUNT) {
      if (signal?.aborted) throw new AppError('transcoder/cancelled', `measureLevels of path ${path} was aborted`)
      const callSampleCount = Math.min(CALL_SAMPLE_COUNT, sampleCount - startSample)
      chunks.push(crypto.decodeBase64(await analyzerModule.measureLevels(path, startSample, callSampleCount)))
    }
    return concatBytes(...chunks)
  }),

  createThumbnail: ({ path, atUs, longEdgePx, isExact }) =>
    readSource(path, () => analyzerModule.createThumbnail(path, atUs, longEdgePx, isExact))
})
