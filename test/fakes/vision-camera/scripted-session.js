// vision-camera 5.2.3's session, after HybridCameraSession and ConstraintResolver in its Swift and Kotlin sources.

import assert from 'node:assert/strict'

import { createEmitter } from '#core/foundation/common/emitter.js'

const COLOURS = { srgb: 'SDR', 'hlg-bt2020': 'HLG', 'apple-log': 'Log', 'apple-log-2': 'Log2' }
const PIXEL_FORMATS = { '420v': 'yuv-420-8-bit-video', x420: 'yuv-420-10-bit-video', x422: 'yuv-422-10-bit-video' }
const LISTENER_NAMES = ['Started', 'Error', 'InterruptionStarted', 'InterruptionEnded']

/** Like the library, it never refuses: it picks the mode with the least penalty, and clamps the rest. */
export function resolveConstraints (camera, constraints) {
  const { resolutionBias, fps, pixelFormat, videoDynamicRange } = Object.assign({}, ...constraints)
  const clampFps = (mode) => Math.min(Math.max(fps, mode.minFps), mode.maxFps)
  const hasColour = (mode) => mode.colour === COLOURS[videoDynamicRange.colorSpace]
  const computePenalty = (mode) => (mode.height !== resolutionBias.options.targetResolution.height) +
    Math.abs(clampFps(mode) - fps) + (PIXEL_FORMATS[mode.pixelFormat] !== pixelFormat) + !hasColour(mode)
  const [mode] = camera.videoModes.toSorted((left, right) => computePenalty(left) - computePenalty(right))
  return {
    mode,
    selectedFPS: clampFps(mode),
    nativePixelFormat: PIXEL_FORMATS[mode.pixelFormat] ?? 'private',
    selectedVideoDynamicRange: hasColour(mode) ? videoDynamicRange : { ...videoDynamicRange, colorSpace: 'srgb' }
  }
}

export function createScriptedSession (phone) {
  const emitters = Object.fromEntries(LISTENER_NAMES.map((name) => [name, createEmitter()]))
  const session = {
    emitters,
    isRunning: false,
    outputs: {},
    config: null,

    async configure ([connection], options) {
      // Android unbinds the previous outputs before it tries the new ones.
      session.outputs = {}
      if (connection && phone.configureErrors.length > 0) throw phone.configureErrors.shift()
      session.outputs = Object.fromEntries((connection?.outputs ?? []).map(({ output }) => [output.kind, output]))
      session.config = session.outputs.video && resolveConstraints(connection.input, connection.constraints)
      session.options = options
      phone.controls = null
      if (phone.platform === 'android' && session.config?.selectedFPS > 60) {
        assert.deepEqual(Object.keys(session.outputs), ['preview', 'video'])
      }
    },
    async start () {
      if (session.isRunning) return
      if (phone.hasCameraFault) return emitters.Error.emit(new Error('Encountered a fatal Camera error!'))
      session.isRunning = true
      emitters.Started.emit()
    },
    async stop () {
      session.isRunning = false
      // CameraX clears the Camera2 options of a camera that closes.
      if (phone.platform === 'android') phone.controls = null
    },
    dispose () { phone.session = null }
  }
  for (const name of LISTENER_NAMES) {
    session[`addOn${name}Listener`] = (listener) => ({ remove: emitters[name].subscribe(listener) })
  }
  return session
}
