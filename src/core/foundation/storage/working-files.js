// Proxies and other files that can be made again.

import { AppError } from '#core/foundation/common/app-error.js'

/** Never rejects: a file that stays behind only takes space. */
export const removeWorkingFile = ({ logger, mediaStore }, path) =>
  mediaStore.remove(path).catch((error) => logger.warn(`path ${path} was not removed`, error))

export async function assertFreeBytes (mediaStore, requiredBytes) {
  const freeBytes = await mediaStore.freeBytes()
  if (freeBytes < requiredBytes) throw new AppError('storage/full', `freeBytes ${freeBytes} is below ${requiredBytes}`)
}
