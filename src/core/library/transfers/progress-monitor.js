// On a host: measures the files that are arriving, on a timer. So the store changes at most twice a second whatever
// the link's rate, and progress is also right after a restart and for the host's own transcode.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

import { getClipPaths, selectPendingClips } from './incoming-clips.js'
import { selectTransport, transfersSlice } from './transfers-slice.js'

const POLL_INTERVAL_MS = 500
const RATE_SMOOTHING = 0.25

export function createProgressMonitor ({ store, clock, crypto, logger, mediaStore }) {
  const localDeviceId = selectLocalDeviceId(store.getState())
  const getProgress = () => store.getState().transfers.progress

  async function measureClip ({ take, clip }) {
    const previous = getProgress()[clip.proxyId]
    if (previous && !selectTransport(store.getState(), clip.deviceId)) return { ...previous, bytesPerSecond: 0 }
    const { fragmentedPath } = getClipPaths({ crypto, localDeviceId, take, clip })
    const receivedBytes = await mediaStore.getSizeBytes(fragmentedPath) ?? 0
    if (!previous || clip.isProxyVerified) return { receivedBytes, bytesPerSecond: 0 }
    const currentRate = Math.max(0, receivedBytes - previous.receivedBytes) * 1000 / POLL_INTERVAL_MS
    const weight = previous.bytesPerSecond === 0 ? 1 : RATE_SMOOTHING
    return { receivedBytes, bytesPerSecond: Math.floor(currentRate * weight + previous.bytesPerSecond * (1 - weight)) }
  }

  async function measureProgress () {
    const pendingClips = selectPendingClips(store.getState()).filter(({ take }) => take.isStopped)
    const entries = await Promise.all(pendingClips.map(async (entry) => [entry.clip.proxyId, await measureClip(entry)]))
    const progress = Object.fromEntries(entries)
    if (!isSameJson(progress, getProgress())) {
      store.dispatch(transfersSlice.actions.setProgress(progress))
    }
  }

  const logFailure = (error) => logger.warn('transfer progress is unavailable', error)
  return { dispose: scheduleInterval(clock, () => measureProgress().catch(logFailure), POLL_INTERVAL_MS) }
}
