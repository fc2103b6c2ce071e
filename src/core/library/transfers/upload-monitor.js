// On a camera: publishes how much its host still lacks, at most twice a second.

import { isSameJson } from '#core/foundation/common/json.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectHost } from '#core/peers/membership/membership-slice.js'

import { selectProxyBytes, selectUnsentClips } from './outgoing-clips.js'
import { computePendingFraction, PUBLISH_INTERVAL_MS, smoothRate } from './transfer-rate.js'
import { selectUpload, transfersSlice } from './transfers-slice.js'

// The number of publishing intervals without a confirmed byte after which the rate counts as 0.
const MAX_IDLE_INTERVAL_COUNT = 6

export function createUploadMonitor ({ store, clock }) {
  /** The offset that the host last requested, which is the length that it has stored. */
  const sentBytesByProxyId = new Map()
  /** Includes the recordings that were released while others waited, so that the percentage does not start again. */
  const totalBytesById = new Map()
  let [intervalBytes, bytesPerSecond, idleIntervalCount] = [0, 0, 0]

  // The host asks for a remainder only once it has the partial proxy, which it may have got in an earlier launch.
  function getSentBytes ({ partialProxy, proxy }) {
    if (sentBytesByProxyId.has(proxy?.id)) return (partialProxy?.sizeBytes ?? 0) + sentBytesByProxyId.get(proxy.id)
    return sentBytesByProxyId.get(partialProxy?.id) ?? 0
  }

  function measureUpload (state) {
    const recordings = selectUnsentClips(state, selectHost(state)?.deviceId)
    if (recordings.length === 0) {
      totalBytesById.clear()
      return null
    }
    for (const recording of recordings) {
      totalBytesById.set(recording.id, (recording.partialProxy?.sizeBytes ?? 0) + selectProxyBytes(state, recording))
    }
    const totalBytes = sumValues([...totalBytesById.values()], (byteCount) => byteCount)
    const remainingBytes =
      sumValues(recordings, (recording) => Math.max(0, totalBytesById.get(recording.id) - getSentBytes(recording)))
    return {
      fraction: computePendingFraction(totalBytes - remainingBytes, totalBytes),
      secondsLeft: bytesPerSecond > 0 ? Math.ceil(remainingBytes / bytesPerSecond) : null
    }
  }

  function publishUpload () {
    idleIntervalCount = intervalBytes > 0 ? 0 : idleIntervalCount + 1
    bytesPerSecond = idleIntervalCount < MAX_IDLE_INTERVAL_COUNT ? smoothRate(bytesPerSecond, intervalBytes) : 0
    intervalBytes = 0
    const upload = measureUpload(store.getState())
    if (!isSameJson(upload, selectUpload(store.getState()))) store.dispatch(transfersSlice.actions.setUpload(upload))
  }

  return {
    setSentBytes (proxyId, sentBytes) {
      intervalBytes += Math.max(0, sentBytes - (sentBytesByProxyId.get(proxyId) ?? sentBytes))
      sentBytesByProxyId.set(proxyId, sentBytes)
    },
    dispose: scheduleInterval(clock, publishUpload, PUBLISH_INTERVAL_MS)
  }
}
