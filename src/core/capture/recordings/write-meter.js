// Measures how fast a clip's file grows. It reads file sizes, because free space also changes for other reasons.

import { estimateRecordingBytesPerSecond, getRateKey } from '#core/capture/camera/data-rates.js'
import { deviceStatusSlice } from '#core/device/device-status/device-status-slice.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

const SAMPLE_INTERVAL_MS = 2000
// The length of the measuring window: 5 minutes at SAMPLE_INTERVAL_MS.
const MAX_SAMPLE_COUNT = 150
// A file grows by one fragment each second, so a shorter window is less accurate than the nominal rate.
const MIN_WINDOW_SECONDS = 20
// A dark or still scene compresses far below the nominal rate, and says nothing about the rest of the take.
const MIN_NOMINAL_RATE_FRACTION = 0.25

/** Publishes `measuredRate` and `liveProxyBytes` in `state.deviceStatus`. Returns the function that stops it. */
export function startWriteMeter ({ store, clock, mediaStore, settings, path, proxyPath }) {
  const updateStatus = (changes) => store.dispatch(deviceStatusSlice.actions.updateStatus(changes))
  const minBytesPerSecond = MIN_NOMINAL_RATE_FRACTION * estimateRecordingBytesPerSecond(settings)
  const samples = []
  let isStopped = false

  async function addSample () {
    const [sizeBytes, proxyBytes] =
      await Promise.all([mediaStore.getSizeBytes(path), proxyPath && mediaStore.getSizeBytes(proxyPath)])
    if (isStopped) return
    const atUs = clock.getMonotonicUs()
    if (samples.push({ atUs, sizeBytes }) > MAX_SAMPLE_COUNT) samples.shift()
    const windowSeconds = (atUs - samples[0].atUs) / 1e6
    const writtenBytes = sizeBytes - samples[0].sizeBytes
    const bytesPerSecond = Math.round(Math.max(minBytesPerSecond, writtenBytes / windowSeconds))
    const isMeasured = windowSeconds >= MIN_WINDOW_SECONDS && writtenBytes > 0
    updateStatus({
      liveProxyBytes: proxyBytes ?? 0,
      ...isMeasured && { measuredRate: { rateKey: getRateKey(settings), bytesPerSecond } }
    })
  }

  // A failed read only skips its sample. The camera reports any fault that affects the recording.
  const cancelInterval = scheduleInterval(clock, () => addSample().catch(() => {}), SAMPLE_INTERVAL_MS)
  return () => {
    isStopped = true
    cancelInterval()
    updateStatus({ liveProxyBytes: 0 })
  }
}
