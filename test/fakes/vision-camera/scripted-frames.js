// vision-camera's frame output and converter, nitro-image's images, and the worklet calls that connect them.

import assert from 'node:assert/strict'

import { scheduleInterval } from '#core/foundation/common/timers.js'

export const FRAME_LATENCY_US = 60_000

export function createScriptedFrames (phone) {
  /** `phone.openResources` shows a leak, and a second disposal throws. */
  function trackResource (resource, methodName = 'dispose') {
    phone.openResources.add(resource)
    return Object.assign(resource, { [methodName]: () => assert.ok(phone.openResources.delete(resource)) })
  }

  const createImage = (width, height) => trackResource({
    width,
    height,
    resizeAsync: async (newWidth, newHeight) => createImage(newWidth, newHeight),
    saveToTemporaryFileAsync: async (format) => phone.writeTemporaryFile({ format, width, height }),
    // `quality` is 0 to 100.
    async toEncodedImageDataAsync (format, quality) {
      assert.equal(format, 'jpg')
      return { buffer: Uint8Array.of(0xff, 0xd8, quality).buffer, width, height, imageFormat: format }
    }
  })

  function createFrame (output) {
    const timestampUs = phone.clock.getMonotonicUs() - FRAME_LATENCY_US + phone.sensorClockOffsetUs
    return trackResource({
      ...output.options.targetResolution,
      // Seconds in HybridFrame.swift, nanoseconds in HybridFrame.kt.
      timestamp: phone.platform === 'ios' ? timestampUs / 1e6 : timestampUs * 1e3,
      orientation: output.outputOrientation === 'up' ? 'left' : 'up',
      getNativeBuffer: () => trackResource({ pointer: 0x1000n }, 'release')
    })
  }

  function setOnFrameCallback (output, onFrame) {
    scheduleInterval(phone.clock, () => {
      if (phone.isStreaming() && phone.session.outputs.frame === output) onFrame(createFrame(output))
    }, 1000 / 30)
  }

  return {
    frameThreads: { createRuntimeForThread: () => ({ setOnFrameCallback }) },
    worklets: {
      scheduleOnRN: (callback, argument) => phone.clock.scheduleTimeout(() => callback(argument), phone.javaScriptDelayMs),
      createSynchronizable: (value) => ({ getBlocking: () => value, setBlocking (newValue) { value = newValue } })
    },
    HybridFrameConverter: {
      async convertFrameToImageAsync (frame) {
        assert.ok(phone.openResources.has(frame), 'The given `Frame` has already been disposed!')
        return frame.orientation === 'up' ? createImage(frame.width, frame.height) : createImage(frame.height, frame.width)
      }
    }
  }
}
