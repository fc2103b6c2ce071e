// vision-camera's frames and frame converter, vision-camera-worklets' queue, and nitro-image's images.

import assert from 'node:assert/strict'

import { scheduleInterval } from '#core/foundation/common/timers.js'

export const FRAME_LATENCY_US = 60_000

/** `phone.openResources` shows a leak, and a second disposal throws. */
function registerResource (phone, resource, methodName = 'dispose') {
  phone.openResources.add(resource)
  return Object.assign(resource, { [methodName]: () => assert.ok(phone.openResources.delete(resource)) })
}

function createImage (context, width, height) {
  const { host, phone } = context
  return host.createHybridObject('Image', registerResource(phone, {
    width,
    height,
    resizeAsync: async (newWidth, newHeight) => createImage(context, newWidth, newHeight),
    saveToTemporaryFileAsync: async (format) => phone.writeTemporaryFile({ format, width, height }),
    // `quality` is 0 to 100.
    async toEncodedImageDataAsync (format, quality) {
      assert.equal(format, 'jpg')
      const { buffer } = new Uint8Array(await phone.encoders.encodeJpeg({ width, height, quality }))
      return { buffer, width, height, imageFormat: format }
    }
  }))
}

export function startFrameDelivery ({ host, phone, clock }, output, onFrame) {
  scheduleInterval(clock, () => {
    if (!phone.isStreaming() || phone.session.outputs.frame !== output) return
    const timestampUs = clock.getMonotonicUs() - FRAME_LATENCY_US + phone.sensorClockOffsetUs
    // A frame has the shape of the device's format, which a connected photo output selects.
    const { width, height } = phone.session.outputs.photo?.options.targetResolution ?? output.options.targetResolution
    onFrame(host.createHybridObject('Frame', registerResource(phone, {
      width: output.options.targetResolution.height * width / height,
      height: output.options.targetResolution.height,
      // Seconds, in HybridFrame.swift.
      timestamp: timestampUs / 1e6,
      orientation: output.outputOrientation === 'up' ? 'left' : 'up',
      getNativeBuffer: () => registerResource(phone, { pointer: 0x1000n }, 'release')
    })))
  }, 1000 / 30)
}

export function installFrameObjects (context) {
  const { host, phone } = context
  const throwUnused = () => assert.fail('thumb hashes are not implemented')
  const membersByName = {
    FrameConverter: {
      async convertFrameToImageAsync (frame) {
        assert.ok(phone.openResources.has(frame), 'The given `Frame` has already been disposed!')
        const sides = [frame.width, frame.height]
        return createImage(context, ...frame.orientation === 'up' ? sides : sides.reverse())
      }
    },
    WorkletQueueFactory: {
      wrapThreadInQueue: () => host.createHybridObject('WorkletQueue', {}),
      installDispatcher () {}
    },
    // nitro-image creates these three, and reads these members, when it is imported.
    ImageFactory: {},
    ImageLoaderFactory: {},
    ImageUtils: {
      supportsHeicLoading: true,
      supportsHeicWriting: phone.platform === 'ios',
      thumbHashToBase64String: throwUnused,
      thumbhashFromBase64String: throwUnused
    }
  }
  for (const [name, members] of Object.entries(membersByName)) {
    host.registerHybridObject(name, () => host.createHybridObject(name, { ...members }))
  }
}
