// Keeps one connection to a device: find it, connect, authenticate, and start again with backoff after any failure.
// Once `signal` aborts, no further attempt starts and no callback runs.

import { rejectOnAbort } from '#core/foundation/common/abort.js'
import { runWithRetry } from '#core/foundation/common/retry.js'
import { computeBackoffMs } from '#core/foundation/common/timers.js'
import { openSetupChannel } from '#core/link/handshake/setup-channel.js'

import { discoverDevices } from './discover-devices.js'

const RETRY_BACKOFF = { minMs: 250, maxMs: 5000 }
// A connection that closes within this time counts as a failure, once TOLERATED_SHORT_COUNT in a row have done so.
const SHORT_CONNECTION_US = 2_000_000
const TOLERATED_SHORT_COUNT = 3
// The interval between connections to a device with no common protocol version, which let it show the mismatch too.
const MISMATCH_INTERVAL_US = 60_000_000

/** Resolves to the value that `subscribe` reports, or to undefined once `signal` aborts. Then it unsubscribes. */
async function waitForEvent (signal, subscribe) {
  let unsubscribe
  const event = new Promise((resolve) => { unsubscribe = subscribe(resolve) })
  try {
    return await rejectOnAbort(event, signal)
  } catch (error) {
    if (!signal.aborted) throw error
  } finally {
    unsubscribe?.()
  }
}

/**
 * @param {object} options
 * @param {object} [options.connection] An open connection. The first attempt starts when it closes.
 * @param {(channel: object) => Promise<object>} options.authenticateChannel Resolves to the secure connection.
 * @param {(error: Error) => void} options.onError An attempt failed. Abort `signal` to stop retrying.
 */
export async function runReconnectLoop ({
  link, clock, protocol, deviceId, connection, signal, authenticateChannel, onError
}) {
  let nextMismatchContactUs = -Infinity

  const findAddress = () => waitForEvent(signal, (resolve) => discoverDevices({
    link,
    protocol,
    onError,
    onDevice ({ deviceId: foundDeviceId, address, versionMismatch }) {
      const nowUs = clock.getMonotonicUs()
      if (foundDeviceId !== deviceId || (versionMismatch && nowUs < nextMismatchContactUs)) return
      if (versionMismatch) nextMismatchContactUs = nowUs + MISMATCH_INTERVAL_US
      resolve(address)
    }
  }).stop)

  const connectDevice = (initialDelayMs) => runWithRetry({
    clock,
    signal,
    backoff: RETRY_BACKOFF,
    initialDelayMs,
    runAttempt: async () =>
      authenticateChannel(await openSetupChannel({ link, clock, address: await findAddress(), signal })),
    onFailure: onError
  })

  if (connection) await waitForEvent(signal, connection.onClose)
  let openConnection = await connectDevice()
  let shortCount = 0
  while (!signal.aborted) {
    const openedAtUs = clock.getMonotonicUs()
    await waitForEvent(signal, openConnection.onClose)
    shortCount = clock.getMonotonicUs() - openedAtUs < SHORT_CONNECTION_US ? shortCount + 1 : 0
    const delayMs = computeBackoffMs(Math.max(0, shortCount - TOLERATED_SHORT_COUNT), RETRY_BACKOFF)
    openConnection = await connectDevice(delayMs)
  }
}
