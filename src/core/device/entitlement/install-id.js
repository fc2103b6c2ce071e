// The secret that identifies this installation to the loan functions. It is created on the first loan.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { createUuid } from '#core/foundation/common/uuid.js'

const STORAGE_KEY = 'installId'

/** Returns `loadInstallId()`. An id is never used before it is stored, and never replaced after a failed read. */
export function createInstallIdLoader ({ crypto, encryptedStore }) {
  const queue = createSerialQueue()

  return () => queue.enqueueTask(async () => {
    const storedId = await encryptedStore.getItem(STORAGE_KEY)
    if (storedId) return storedId
    const installId = createUuid(crypto)
    await encryptedStore.setItem(STORAGE_KEY, installId)
    return installId
  })
}
