import { AppError } from '#core/foundation/common/app-error.js'
import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'

import { convertToTranscoderError, openMediaInput } from './media-io.js'

/** Runs `readVideo({ input, track })` on the file's video track, and gives every failure its `transcoder/*` code. */
export async function readSource ({ mediaStore, path, signal }, readVideo) {
  const input = openMediaInput({ mediaStore, path })
  let track = null
  try {
    track = await input.getPrimaryVideoTrack()
    if (!track) throw new Error('the file has no video track')
    return await readVideo({ input, track })
  } catch (error) {
    if (signal?.aborted) throw new AppError('transcoder/cancelled', `the job on path ${path} was aborted`)
    if (!track) throw createDamagedSourceError(path, error)
    throw convertToTranscoderError(error)
  } finally {
    input.dispose()
  }
}
