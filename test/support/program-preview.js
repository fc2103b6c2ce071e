// The Lead's On air view with three cameras: one large preview and two tiles. It runs on virtual time and in real time.

import { computePercentile, sumValues } from '#core/foundation/common/numbers.js'
import { waitForDelay } from '#core/foundation/common/timers.js'

import { startPreviewSource } from './preview-source.js'

const WARM_UP_MS = 3000
const POLL_INTERVAL_MS = 250

/**
 * With `proxyBytesPerSecond` a take is rolling, and each camera writes its live proxy at that rate. Resolves to the
 * large preview's `fps` and `ageP95Ms`, and `maxProxyLagMs`: the most video that a camera had and the host lacked.
 */
export async function measureProgramPreview (rig, { durationMs, proxyBytesPerSecond, hasPreviews = true }) {
  const { time } = rig
  const advanceClock = time.advanceClock ?? ((delayMs) => waitForDelay(time, delayMs))
  const { host, cameras } = await rig.setUpShoot({ cameras: Array(3).fill({ cameraOptions: { proxyBytesPerSecond } }) })
  const receivedBytesByDeviceId = {}
  const agesMs = []

  host.runtime.hub.onMessage('file/chunk', ({ peer, body, payload }) => {
    receivedBytesByDeviceId[peer.deviceId] = body.offset + payload.length
  })
  if (hasPreviews) {
    const { subscribeFrames } = host.controllers.previews
    for (const { id, services } of cameras) {
      startPreviewSource(services)
      subscribeFrames({ deviceId: id, onFrame () {} })
    }
    subscribeFrames({ deviceId: cameras[0].id, size: 'large', onFrame: ({ ageMs }) => agesMs.push(ageMs) })
  }
  if (proxyBytesPerSecond) host.controllers.session.startTake()
  await advanceClock(WARM_UP_MS)

  agesMs.length = 0
  const startUs = time.getTrueUs()
  let maxLagBytes = 0
  while (time.getTrueUs() - startUs < durationMs * 1000) {
    await advanceClock(POLL_INTERVAL_MS)
    for (const { id, services } of cameras) {
      const writtenBytes = sumValues(await services.mediaStore.list('proxies'), ({ sizeBytes }) => sizeBytes)
      maxLagBytes = Math.max(maxLagBytes, writtenBytes - (receivedBytesByDeviceId[id] ?? 0))
    }
  }

  return {
    fps: agesMs.length * 1e6 / (time.getTrueUs() - startUs),
    ageP95Ms: computePercentile(agesMs, 0.95),
    maxProxyLagMs: proxyBytesPerSecond ? 1000 * maxLagBytes / proxyBytesPerSecond : 0
  }
}
