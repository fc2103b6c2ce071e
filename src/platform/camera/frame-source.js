// Hands iOS's frames to JavaScript on demand. The frame output is a stream apart from the recorder's, and a frame that
// nobody is waiting for is dropped on the camera's thread, so neither a queue nor busy JavaScript delays a recording.

import { VIDEO_SIZES } from './lenses.js'

export function createFrameSource ({ visionCamera, frameThreads, worklets, clock }) {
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
      // The 8-bit `yuv` would convert Log.
      pixelFormat: 'native',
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

  // A timestamp is in seconds on the clock of touch events, which pauses in sleep.
  const readCaptureTimeUs = (frame) => clock.convertEventTimestampToUs(Math.round(frame.timestamp * 1e6) / 1000)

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
