// Gives the camera priority over exports and proxy transcodes. An Android phone may lack the hardware capacity for the
// camera's encoder while a render job holds a decoder and an encoder.

import { AppError } from '#core/foundation/common/app-error.js'

const createInterruptionError = (jobId, cause) =>
  new AppError('transcoder/interrupted', `jobId ${jobId} cannot run while the camera starts its encoder`, { cause })

/** The result's `transcoderModule` is used in place of the argument. */
export function shareCodecs (transcoderModule) {
  const jobPromisesById = new Map()
  let isReserved = false

  async function renderFile (jobId, jobJson) {
    if (isReserved) throw createInterruptionError(jobId)
    jobPromisesById.set(jobId, transcoderModule.renderFile(jobId, jobJson))
    try {
      await jobPromisesById.get(jobId)
    } catch (error) {
      throw isReserved ? createInterruptionError(jobId, error) : error
    } finally {
      jobPromisesById.delete(jobId)
    }
  }

  return {
    transcoderModule: { ...transcoderModule, renderFile },

    /**
     * Interrupts every render job, and runs `task` once their codecs are released. New jobs are refused until `task`
     * settles. Calls must not overlap.
     */
    async reserveCodecs (task) {
      isReserved = true
      try {
        const cancellations = [...jobPromisesById.keys()].map((jobId) => transcoderModule.cancelJob(jobId))
        await Promise.allSettled([...cancellations, ...jobPromisesById.values()])
        return await task()
      } finally {
        isReserved = false
      }
    }
  }
}
