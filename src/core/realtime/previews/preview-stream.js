// On a host: one camera's preview, shared by every view of it, in the format of the largest.

import { createDisposer } from '#core/foundation/common/disposer.js'

import { createPreviewFormatSelector } from './preview-format.js'

const MAX_LIVE_AGE_MS = 1000

export function createPreviewStream ({ clock, listDevices, sendRequest }) {
  const formatSelector = createPreviewFormatSelector()
  const expiry = createDisposer()
  const subscribers = new Set()
  let liveFrame = null

  function setLiveFrame (frame) {
    expiry.dispose()
    if (frame) expiry.add(clock.scheduleTimeout(() => setLiveFrame(null), MAX_LIVE_AGE_MS - frame.ageMs))
    const isChanged = Boolean(frame) !== Boolean(liveFrame)
    liveFrame = frame
    if (isChanged) subscribers.forEach(({ onLiveChange }) => onLiveChange?.(Boolean(frame)))
  }

  function requestFrames () {
    const sizes = [...subscribers].map(({ size }) => size)
    sendRequest(formatSelector.selectFormat({ sizes, devices: listDevices() }))
  }

  return {
    getLiveFrame: () => liveFrame,
    dispose: expiry.dispose,

    addFrame (frame) {
      formatSelector.addFrame(frame.ageMs)
      subscribers.forEach(({ onFrame }) => onFrame(frame))
      setLiveFrame(frame.ageMs < MAX_LIVE_AGE_MS ? frame : null)
    },

    completeInterval (interval) {
      formatSelector.completeInterval(interval)
      if (subscribers.size > 0) requestFrames()
    },

    subscribe (subscriber) {
      subscribers.add(subscriber)
      requestFrames()
      if (liveFrame) {
        subscriber.onFrame(liveFrame)
        subscriber.onLiveChange?.(true)
      }
      return () => {
        subscribers.delete(subscriber)
        if (liveFrame) subscriber.onLiveChange?.(false)
        requestFrames()
      }
    }
  }
}
