// Hands camera frames to JavaScript on demand. The frame output is a stream apart from the recorder's, and a frame that
// nobody is waiting for is dropped on the camera's thread, so neither a queue nor busy JavaScript delays a recording.

import { VIDEO_SIZES } from './lenses.js'

const TIMESTAMP_UNITS_US = { ios: 1e6, android: 1e-3 }
const MAX_FRAME_AGE_US = 1e6

export function createFrameSource ({ visionCamera, frameThreads, worklets, platform, clock }) {
  const { createSynchronizable, scheduleOnRN } = worklets
  const isFrameRequested = createSynchronizable(false)
  const consumers = []
  let heldFrameCount = 0
  let frameOutput = null

  const updateRequest = () => isFrameRequested.setBlocking(consumers.length > 0 && heldFrameCount === 0)

  const handleFrame = async (frame) => {
    heldFrameCount++
    await Promise.all(consumers.splice(0).map((consumeFrame) => consumeFrame(frame)))
    frame.dispose()
    heldFrameCount--
    updateRequest()
  }

  function createOutput () {
    const output = visionCamera.VisionCamera.createFrameOutput({
      targetResolution: VIDEO_SIZES['1080p'],
      // Android's native format cannot be read by the CPU, and the 8-bit `yuv` would convert Log on iOS.
      pixelFormat: platform === 'ios' ? 'native' : 'yuv',
      enablePreviewSizedOutputBuffers: true,
      enablePhysicalBufferRotation: false,
      enableCameraMatrixDelivery: false,
      allowDeferredStart: true,
      dropFramesWhileBusy: true
    })
    const runtime = frameThreads.createRuntimeForThread(output.thread)
    runtime.setOnFrameCallback(output, (frame) => {
      'worklet'
      if (!isFrameRequested.getBlocking()) return frame.dispose()
      isFrameRequested.setBlocking(false)
      scheduleOnRN(handleFrame, frame)
    })
    // The worklet runtime ends when it is garbage-collected.
    return { output, runtime }
  }

  /** Settles as `processFrame(frame)` does for the next frame, which stays valid until then. */
  function processNextFrame (processFrame) {
    return new Promise((resolve, reject) => {
      consumers.push((frame) => Promise.resolve().then(() => processFrame(frame)).then(resolve, reject))
      updateRequest()
    })
  }

  // iOS stamps frames on the clock of touch events, which pauses in sleep.
  // An Android sensor that reports no timestamp source counts uptime, which is not local time.
  function readCaptureTimeUs (frame) {
    const nowUs = clock.getMonotonicUs()
    const frameUs = Math.round(frame.timestamp * TIMESTAMP_UNITS_US[platform])
    const timestampUs = platform === 'ios' ? clock.convertEventTimestampToUs(frameUs / 1000) : frameUs
    return Math.abs(nowUs - timestampUs) <= MAX_FRAME_AGE_US ? timestampUs : nowUs
  }

  return {
    processNextFrame,
    getOutput: () => (frameOutput ??= createOutput()).output,
    /** Resolves with an upright copy of the next frame. The caller disposes `image`. */
    captureImage: () => processNextFrame(async (frame) => ({
      capturedAtUs: readCaptureTimeUs(frame),
      image: await visionCamera.HybridFrameConverter.convertFrameToImageAsync(frame)
    }))
  }
}
