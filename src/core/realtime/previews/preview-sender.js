// On a camera: sends preview frames to its own host, for as long as that host keeps asking.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'

import { MAX_PREVIEW_BYTES, PREVIEW_LEASE_MS } from './preview-message-types.js'

/** Returns the function that stops it. */
export function startPreviewSender ({ store, cameraService, clock, hub, clockSync }) {
  const stream = createDisposer()
  const lease = createDisposer()
  let streamKey = null

  function sendFrame (deviceId, { jpegBytes, capturedAtUs }) {
    // The Lead takes missing frames for congestion, and asks for smaller ones.
    if (!clockSync.getStatus().isSynced || jpegBytes.length > MAX_PREVIEW_BYTES) return
    hub.sendMessage(deviceId, 'preview/frame', { capturedAtUs: clockSync.convertToHostUs(capturedAtUs) }, jpegBytes)
  }

  function stopStream () {
    lease.dispose()
    stream.dispose()
    streamKey = null
  }

  const unsubscribe = hub.onMessage('preview/request', ({ peer: { deviceId }, body: { format } }) => {
    const state = store.getState()
    if (selectRole(state) !== 'camera' || selectHost(state)?.deviceId !== deviceId) return
    if (!format) return stopStream()

    const requestKey = JSON.stringify([deviceId, format])
    if (requestKey !== streamKey) {
      stopStream()
      streamKey = requestKey
      stream.add(cameraService.subscribePreviewFrames(format, (frame) => sendFrame(deviceId, frame)))
    }
    lease.dispose()
    lease.add(clock.scheduleTimeout(stopStream, PREVIEW_LEASE_MS))
  })

  return () => {
    unsubscribe()
    stopStream()
  }
}
