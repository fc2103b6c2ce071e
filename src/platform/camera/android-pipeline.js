// How frames reach the recorder, the viewfinder and JavaScript on Android. OpenGL distributes one stream where it can.
// After it fails, the camera uses the encoder's own surface until it is closed.
// CameraX's own recorder is not used, because its muxer updates the index each second only while that fits in 400 KB.

import { createElement } from 'react'

import { AppError } from '#core/foundation/common/app-error.js'
import { applyTimeout } from '#core/foundation/common/timers.js'

import { findVideoMode, getAndroidPipelineKind } from './lenses.js'
import { DEVICE_ROTATION_DEGREES } from './orientation-source.js'

// The maximum wait for `videoStreamState`, which does not follow while CameraX cannot open the camera.
const STREAM_STATE_TIMEOUT_MS = 3000

/**
 * Has the members of `createIosPipeline`, plus `setOrientation`, `reset` and `handleStartFailure`. `onFallback` asks
 * for the video output to be bound again.
 */
export function createAndroidPipeline ({
  streamModule, Viewfinder, clock, crypto, logger, system, reserveCodecs, onFallback, onEncoderState
}) {
  let isOpenGlUsable = true
  let kind = null
  let resolveStreamState = null

  function disableOpenGl () {
    isOpenGlUsable = false
    if (!resolveStreamState) onFallback()
  }

  streamModule.addEventListener('videoStreamState', (state) => {
    if (state.failedStage) logger.warn(`stage ${state.failedStage} of the video stream failed: ${state.message}`)
    if (state.failedStage === 'opengl') disableOpenGl()
    // `bindVideoStream` reports the failure that it is waiting for only if its second attempt fails too.
    else if (!state.failedStage || !resolveStreamState) onEncoderState({ hasFailed: Boolean(state.failedStage) })
    resolveStreamState?.(state)
    resolveStreamState = null
  })

  /** Resolves with the stream's state, whose `failedStage` is never `opengl`. */
  async function startVideoStream (setup, bindOutputs) {
    const { source: { camera }, settings } = setup
    kind = getAndroidPipelineKind(settings)
    if (kind === 'opengl' && !isOpenGlUsable) kind = 'direct'
    await streamModule.setPipeline(kind)

    const nextState = new Promise((resolve) => { resolveStreamState = resolve })
    const waitForState = () =>
      applyTimeout(nextState, { clock, timeoutMs: STREAM_STATE_TIMEOUT_MS, createError: Error }).catch(() => ({}))
    const hasPreview = kind !== 'opengl' && findVideoMode(camera, settings).hasPreviewStream
    const state = await bindOutputs({ hasPreview, frameOutputs: [] })
      .then(waitForState)
      .finally(() => { resolveStreamState = null })

    return state.failedStage === 'opengl' ? startVideoStream(setup, bindOutputs) : state
  }

  async function bindVideoStream (setup, bindOutputs) {
    const startStream = () => startVideoStream(setup, bindOutputs)
    let state = await startStream()
    // An export or a proxy transcode may hold the hardware that the encoder needs.
    if (state.failedStage) state = await reserveCodecs(startStream)
    if (state.failedStage) {
      onEncoderState({ hasFailed: true })
      throw new AppError('camera/unavailable', `the video encoder did not start: ${state.message}`)
    }
    logger.info('video pipeline', { kind })
  }

  // The camera also delivers frames while the screen is off. Monitoring waits, because its output would not be visible.
  const waitForForeground = () => new Promise((resolve) => {
    const unsubscribe = system.onForegroundChange(() => resolve(unsubscribe()))
  })

  return {
    bindVideoStream,
    createViewfinder: ({ style }) => createElement(Viewfinder, { style }),
    setOrientation: (orientation) => streamModule.setDeviceRotation(DEVICE_ROTATION_DEGREES.android[orientation]),
    reset () { isOpenGlUsable = true },
    /** A driver or an encoder can also accept OpenGL's frames and deliver none. */
    handleStartFailure () { if (kind === 'opengl') disableOpenGl() },

    captureFile: () => streamModule.saveFrame(),

    /** The preview stream feeds the frame reader, so there is no frame output. */
    async prepareSensorStream () {
      kind = 'sensor'
      await streamModule.setPipeline(kind)
      return []
    },

    async captureJpeg ({ maxEdgePx, quality }) {
      const { jpegBase64, ...frame } = await streamModule.encodeFrame(maxEdgePx, Math.round(quality * 100))
      return { ...frame, jpegBytes: crypto.decodeBase64(jpegBase64) }
    },

    async processNextBuffer (processBuffer) {
      if (!system.isInForeground()) await waitForForeground()
      const { frameId, pointer, ...geometry } = await streamModule.acquireFrame()
      await processBuffer({ ...geometry, nativeBuffer: BigInt(pointer) })
        .finally(() => streamModule.releaseFrame(frameId))
    }
  }
}
