// On a camera: sends preview frames to its own host, for as long as that host keeps asking.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'

import { MAX_PREVIEW_BYTES, PREVIEW_LEASE_MS } from './preview-message-types.js'

/** Returns the function that stops it. */
export function startPreviewSender ({ store, clock, hub, clockSync, createEncoder }) {
  const encoder = createEncoder(sendFrame)
  const lease = createDisposer()
  let hostDeviceId = null

  function sendFrame ({ jpegBytes, capturedAtUs, colour }) {
    // The host counts a dropped frame as congestion, and requests a smaller format.
    if (!clockSync.getStatus().isSynced || jpegBytes.length > MAX_PREVIEW_BYTES) return
    const body = { capturedAtUs: clockSync.convertToHostUs(capturedAtUs), colour }
    hub.sendMessage(hostDeviceId, 'preview/frame', body, jpegBytes)
  }

  function setFormat (format) {
    lease.dispose()
    encoder.setFormat(format)
    if (format) lease.add(clock.scheduleTimeout(() => setFormat(null), PREVIEW_LEASE_MS))
  }

  const unsubscribe = hub.onMessage('preview/request', ({ peer: { deviceId }, body: { format } }) => {
    const state = store.getState()
    if (selectRole(state) !== 'camera' || selectHost(state)?.deviceId !== deviceId) return
    hostDeviceId = deviceId
    setFormat(format)
  })

  return () => {
    unsubscribe()
    setFormat(null)
  }
}
