// Keeps one connection to a device: find it, connect, authenticate, and start again with backoff after any failure.
// Once `signal` aborts, no further attempt starts and no callback runs.

import { discoverDevices } from '#core/device/devices/discover-devices.js'
import { computeBackoffMs } from '#core/foundation/common/timers.js'
import { openSetupChannel } from '#core/link/handshake/open-channel.js'

const RETRY_BACKOFF = { minMs: 250, maxMs: 5000 }

/** Resolves to the value that `subscribe` reports, or to undefined once `signal` aborts. Then it unsubscribes. */
async function waitForEvent (signal, subscribe) {
  if (signal.aborted) return
  let unsubscribe, handleAbort
  try {
    return await new Promise((resolve) => {
      handleAbort = () => resolve()
      signal.addEventListener('abort', handleAbort)
      unsubscribe = subscribe(resolve)
    })
  } finally {
    signal.removeEventListener('abort', handleAbort)
    unsubscribe?.()
  }
}

/**
 * @param {object} options
 * @param {object} [options.connection] An open connection. The first attempt starts when it closes.
 * @param {(channel: object) => Promise<object>} options.authenticateChannel Resolves to the secure connection.
 * @param {(error: Error) => void} options.onError An attempt failed. Abort `signal` to give up.
 */
export async function runReconnectLoop ({ link, clock, deviceId, connection, signal, authenticateChannel, onError }) {
  let attemptIndex = 0

  const findAddress = () => waitForEvent(signal, (resolve) => {
    const onDevice = (device) => { if (device.deviceId === deviceId) resolve(device.address) }
    return discoverDevices({ link, onDevice, onError }).stop
  })

  if (connection) await waitForEvent(signal, connection.onClose)

  while (!signal.aborted) {
    try {
      const channel = await openSetupChannel({ link, clock, address: await findAddress(), signal })
      const { onClose } = await authenticateChannel(channel)
      attemptIndex = 0
      await waitForEvent(signal, onClose)
    } catch (error) {
      if (!signal.aborted) onError(error)
    }
    const backoffMs = computeBackoffMs(attemptIndex++, RETRY_BACKOFF)
    await waitForEvent(signal, (resolve) => clock.scheduleTimeout(resolve, backoffMs))
  }
}
