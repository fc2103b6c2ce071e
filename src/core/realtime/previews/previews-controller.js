// Live previews of the shoot's cameras. A camera is asked for frames only while a view is showing them, and the frames
// bypass the store.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'

import { createPreviewEncoder } from './preview-encoder.js'
import { startPreviewSender } from './preview-sender.js'
import { createPreviewStream } from './preview-stream.js'
import { createProxyBacklogMonitor } from './proxy-backlog.js'

const REQUEST_INTERVAL_MS = 1000

export function createPreviewsController ({
  store, cameraService, clock, hub, clockSync, session, subscribeSignalFrames
}) {
  const disposer = createDisposer()
  const adaptation = createDisposer()
  const streamsByDeviceId = new Map()
  const subscribers = new Set()

  const createEncoder = (onFrame) => createPreviewEncoder({ store, cameraService, subscribeSignalFrames, onFrame })

  function createStream (deviceId) {
    const stream = createPreviewStream({
      clock,
      listDevices: () =>
        selectCameras(store.getState()).filter((camera) => camera.isLocal || camera.deviceId === deviceId),
      sendRequest: deviceId === selectLocalDeviceId(store.getState())
        ? createEncoder(({ jpegBytes, colour }) => stream.addFrame({ jpegBytes, colour, ageMs: 0 })).setFormat
        : (format) => hub.sendMessage(deviceId, 'preview/request', { format })
    })
    streamsByDeviceId.set(deviceId, stream)
    disposer.add(stream.dispose)
    return stream
  }

  function handleFrame ({ peer, body: { capturedAtUs, colour = 'SDR' }, payload }) {
    const ageMs = Math.max(0, session.convertToSessionUs(clock.getMonotonicUs()) - capturedAtUs) / 1000
    streamsByDeviceId.get(peer.deviceId)?.addFrame({ jpegBytes: payload, colour, ageMs })
  }

  function startAdaptation () {
    const backlog = createProxyBacklogMonitor()
    adaptation.add(
      hub.onMessage('file/chunk', backlog.addFileChunk),
      hub.onMessage('preview/frame', ({ payload }) => backlog.addPreviewBytes(payload.length)),
      scheduleInterval(clock, () => {
        const interval = { durationMs: REQUEST_INTERVAL_MS, shouldYield: backlog.completeInterval() }
        streamsByDeviceId.forEach((stream) => stream.completeInterval(interval))
      }, REQUEST_INTERVAL_MS)
    )
  }

  return {
    /**
     * `size` is `small`, `medium` or `large`. `onFrame` receives `{ jpegBytes, colour, ageMs }`, the age counted from
     * capture, and starts with the live frame if there is one. `onLiveChange` says whether there is; it starts false.
     */
    subscribeFrames ({ deviceId, size = 'small', onFrame, onLiveChange }) {
      const subscriber = { size, onFrame, onLiveChange }
      if (subscribers.add(subscriber).size === 1) startAdaptation()
      const unsubscribe = (streamsByDeviceId.get(deviceId) ?? createStream(deviceId)).subscribe(subscriber)
      return () => {
        unsubscribe()
        if (subscribers.delete(subscriber) && subscribers.size === 0) adaptation.dispose()
      }
    },

    /** The newest frame if it is under a second old, and otherwise null. */
    getLiveFrame: (deviceId) => streamsByDeviceId.get(deviceId)?.getLiveFrame() ?? null,

    initialize () {
      disposer.add(
        adaptation.dispose,
        startPreviewSender({ store, clock, hub, clockSync, createEncoder }),
        hub.onMessage('preview/frame', handleFrame)
      )
    },
    dispose: disposer.dispose
  }
}
