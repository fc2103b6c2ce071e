// Live previews of the other cameras. A camera is asked for frames only while a view is showing them, and the frames
// bypass the store.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'

import { createPreviewFormatSelector } from './preview-format.js'
import { startPreviewSender } from './preview-sender.js'

const REQUEST_INTERVAL_MS = 1000
const MAX_LIVE_AGE_MS = 1000

export function createPreviewsController ({ store, cameraService, clock, hub, clockSync, session }) {
  const disposer = createDisposer()
  const frameHandlers = new Map()

  /**
   * One subscriber for each camera. `onFrame` receives `{ jpegBytes, ageMs }`, the age counted from capture.
   * `onLiveChange` says whether the newest frame is under a second old; it starts false.
   */
  function subscribeFrames ({ deviceId, isEnlarged, onFrame, onLiveChange }) {
    const formatSelector = createPreviewFormatSelector()
    const expiry = createDisposer()
    let isLive = false

    function setLiveDuration (durationMs) {
      expiry.dispose()
      if (durationMs > 0) expiry.add(clock.scheduleTimeout(() => setLiveDuration(0), durationMs))
      if (isLive === (durationMs > 0)) return
      isLive = !isLive
      onLiveChange(isLive)
    }

    function requestFrames () {
      const devices = selectCameras(store.getState()).filter((camera) => camera.isLocal || camera.deviceId === deviceId)
      hub.sendMessage(deviceId, 'preview/request', { format: formatSelector.selectFormat({ isEnlarged, devices }) })
    }

    frameHandlers.set(deviceId, ({ body, payload }) => {
      const ageMs = Math.max(0, session.convertToSessionUs(clock.getMonotonicUs()) - body.capturedAtUs) / 1000
      formatSelector.addFrame(ageMs)
      onFrame({ jpegBytes: payload, ageMs })
      setLiveDuration(MAX_LIVE_AGE_MS - ageMs)
    })
    const cancelRequests = scheduleInterval(clock, () => {
      formatSelector.completeInterval(REQUEST_INTERVAL_MS)
      requestFrames()
    }, REQUEST_INTERVAL_MS)
    requestFrames()

    return () => {
      cancelRequests()
      setLiveDuration(0)
      frameHandlers.delete(deviceId)
      hub.sendMessage(deviceId, 'preview/request', { format: null })
    }
  }

  return {
    subscribeFrames,
    initialize () {
      disposer.add(
        startPreviewSender({ store, cameraService, clock, hub, clockSync }),
        hub.onMessage('preview/frame', (message) => frameHandlers.get(message.peer.deviceId)?.(message))
      )
    },
    dispose: disposer.dispose
  }
}
