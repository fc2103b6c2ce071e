// The TallycutVideoStream module and its viewfinder, after the Kotlin in android/…/tallycut/stream/.

import assert from 'node:assert/strict'

import { scheduleInterval } from '#core/foundation/common/timers.js'
import { VIDEO_STREAM_MODULE, VIEWFINDER_VIEW_NAME } from '#platform/camera/video-stream-module.js'

import { FRAME_LATENCY_US } from './scripted-frames.js'

// A 64-bit address, which does not fit in a Number.
export const GPU_BUFFER_POINTER = 0xb400007a1c2d3e10n

export function installVideoStreamModule ({ host, phone, clock }) {
  if (phone.platform !== 'android') return
  const frameTasks = []
  let deviceRotationDegrees = 0
  let nextFrameId = 0

  // The reader is fed by OpenGL or by the preview stream.
  phone.hasReaderFrames = () =>
    phone.isStreaming() && Boolean(phone.session.outputs.preview ?? phone.videoStream?.usesOpenGl)

  function reportState (failedStage) {
    if (failedStage) phone.videoStream = null
    emitEvent('videoStreamState', { failedStage, message: failedStage && 'a scripted failure' })
  }

  /** Called by the session when CameraX requests the video surface. */
  phone.startVideoStream = () => {
    const usesOpenGl = phone.pipelineKind === 'opengl'
    const { colour, maxFps, hasProxyCapacity } = phone.session.config.mode
    // Media3's GlUtil gives the distributor 8-bit surfaces.
    assert.ok(!usesOpenGl || (colour === 'SDR' && maxFps <= 60), `OpenGL cannot distribute ${colour} at ${maxFps} fps`)
    phone.videoStream = { usesOpenGl }
    // MediaCodec fails with ERROR_INSUFFICIENT_RESOURCE when the hardware has no capacity left. Whether the system then
    // reclaims another codec of the same app depends on the device (the reference of MediaFormat.KEY_IMPORTANCE).
    const isOverCapacity = phone.runningVideoJobCount > 0 && !hasProxyCapacity
    reportState(((phone.hasEncoderFault || isOverCapacity) && 'encoder') ||
      (usesOpenGl && phone.openGlFault === 'error' && 'opengl') || null)
  }

  function describeFrame (maxEdgePx = Infinity) {
    // As a back sensor that is mounted at 90°.
    const rotationDegrees = (450 - deviceRotationDegrees) % 360
    const height = phone.session.outputs.preview ? Math.min(1080, phone.androidHardware.screenHeight) : 1080
    // The aspect ratio strategies of VideoModes.createPreview.
    const aspectRatio = phone.pipelineKind === 'sensor' ? 4 / 3 : 16 / 9
    const longSide = Math.min(height * aspectRatio, maxEdgePx)
    const size = { width: longSide, height: Math.round(longSide / aspectRatio) }
    const uprightSize = rotationDegrees % 180 === 0 ? size : { width: size.height, height: size.width }
    return { rotationDegrees, size, uprightSize }
  }

  const processNextFrame = (task) => new Promise((resolve) => frameTasks.push(() => resolve(task())))

  const { emitEvent } = host.registerAppModule(VIDEO_STREAM_MODULE, {
    setPipeline (kind) { phone.pipelineKind = kind },
    setDeviceRotation (rotationDegrees) { deviceRotationDegrees = rotationDegrees },
    releaseFrame (frameId) { assert.ok(phone.openResources.delete(`frame ${frameId}`)) },
    saveFrame: () =>
      processNextFrame(() => phone.writeTemporaryFile({ format: 'jpg', ...describeFrame().uprightSize })),

    acquireFrame: () => processNextFrame(() => {
      const { size, rotationDegrees } = describeFrame()
      phone.openResources.add(`frame ${nextFrameId}`)
      return { ...size, rotationDegrees, frameId: nextFrameId++, pointer: String(GPU_BUFFER_POINTER) }
    }),

    encodeFrame: (maxEdgePx, quality) => processNextFrame(async () => {
      // computeFrameTimeUs gives local time for either of a sensor's clocks.
      const capturedAtUs = clock.getMonotonicUs() - FRAME_LATENCY_US
      const { uprightSize } = describeFrame(maxEdgePx)
      const jpegBytes = await phone.encoders.encodeJpeg({ ...uprightSize, quality })
      return { ...uprightSize, capturedAtUs, jpegBase64: Buffer.from(jpegBytes).toString('base64') }
    })
  })

  scheduleInterval(clock, () => {
    if (phone.hasReaderFrames()) for (const runTask of frameTasks.splice(0)) runTask()
  }, 1000 / 30)
  host.onExit(phone.subscribeControl('openGlFault', () => {
    if (phone.openGlFault === 'error' && phone.videoStream?.usesOpenGl) reportState('opengl')
  }))
  // An encoder's error invalidates the surface request, and CameraX sends another.
  host.onExit(phone.subscribeControl('hasEncoderFault', () => {
    if (phone.hasEncoderFault && phone.videoStream) phone.startVideoStream()
  }))
  host.registerView(VIEWFINDER_VIEW_NAME, phone.addPreviewView, {})
}
