// The `camera` service on virtual time, with a start delay and scripted faults. Cancelling the clock's timers stops
// it as a kill does. `readFakeMedia` gives the true capture time of any file's first frame.

import { AppError } from '#core/foundation/common/app-error.js'
import { encodeUtf8 } from '#core/foundation/common/bytes.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import {
  assertPhotoSupported, BUILT_IN_MICROPHONE, findLens, findVideoFormat, FIXED_KEYS, RESOLUTIONS, resolveCameraSettings
} from '#core/foundation/services/camera-settings.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

import { createFakeMeter, DEFAULT_LIGHT } from './fake-camera-meter.js'
import { startFakeRecording } from './fake-camera-recording.js'
import { FAKE_PROXY_BYTES_PER_SECOND } from './fake-transcoder.js'

const STREAM_NAMES = ['PreviewFrames', 'MonitorFrames', 'AudioLevel', 'AudioSamples']

/** Any other option replaces that property of the lens. */
export const createFakeCapabilities = ({
  supportsLiveProxy = true, fpsValues = CAMERA_FPS_VALUES, resolutions = RESOLUTIONS, colours = ['SDR'], ...lensFields
} = {}) => ({
  lenses: [{
    id: 'wide',
    kind: 'wide',
    videoFormats: resolutions.flatMap((resolution) => colours.flatMap((colour) =>
      fpsValues.map((fps) => ({ resolution, fps, colour, codec: 'HEVC', supportsLiveProxy })))),
    photoFormats: ['HEIF', 'JPEG'].map((format) => ({ format, mp: 12, isAvailableWhileRecording: true })),
    manualExposure: { minIso: 50, maxIso: 3200, minShutterUs: 125, maxShutterUs: 1e6 },
    supportsManualWhiteBalance: true,
    supportsManualFocus: true,
    supportsLock: true,
    supportsMeteringPoint: true,
    maxZoom: 8,
    exposureBias: { min: -3, max: 3, step: 1 / 3 },
    ...lensFields
  }]
})

/** `onProxyComplete(proxyPath)` is awaited, so a test can read the whole file. */
export function createFakeCamera ({
  clock, mediaStore, startDelayMs = 0, supportsLiveProxy, capabilities = createFakeCapabilities({ supportsLiveProxy }),
  proxyBytesPerSecond = FAKE_PROXY_BYTES_PER_SECOND, onProxyComplete, permissions = { camera: true, microphone: true }
}) {
  const events = createEmitter()
  const subscribers = Object.fromEntries(STREAM_NAMES.map((name) => [name, new Set()]))
  /** Tests may assign to every property but `settings`, which is null while the camera is closed. */
  const state = {
    settings: null,
    startDelayMs,
    /** How the device is held. */
    orientation: 'landscape',
    /** What the automatic controls find. */
    light: DEFAULT_LIGHT,
    permissions,
    /** Null, `dropping` or `stalled`. */
    encoderFault: null,
    isSensorPreview: false,
    startError: null
  }
  const meter = createFakeMeter({ clock, state })
  let microphones = [BUILT_IN_MICROPHONE]
  let requestedMicId = null
  let isInterrupted = false
  let recording = null
  let recordingPath = null

  const isRecording = () => Boolean(recording?.isActive())
  const getLens = () => findLens(capabilities, state.settings.lensId)
  const getOrientation = () =>
    state.settings && state.settings.orientation !== 'auto' ? state.settings.orientation : state.orientation

  function assertAvailable ({ needsOpen }) {
    if (needsOpen && !state.settings) throw new AppError('camera/not-open', 'the camera is closed')
    if (isInterrupted) throw new AppError('camera/unavailable', 'the camera is interrupted')
  }

  async function applySettings (settings) {
    const nextSettings = resolveCameraSettings({ settings, capabilities, microphones })
    if (isRecording() && FIXED_KEYS.some((key) => nextSettings[key] !== state.settings[key])) {
      throw new AppError('camera/busy', 'the format cannot change during a recording')
    }
    requestedMicId = settings.micId
    meter.applySettings(nextSettings)
    state.settings = nextSettings
    return nextSettings
  }

  function getFormat () {
    const edges = state.settings.resolution === '4K' ? [3840, 2160] : [1920, 1080]
    const [width, height] = getOrientation() === 'landscape' ? edges : edges.reverse()
    return { width, height, fps: state.settings.fps }
  }

  function subscribeToStream (name, args) {
    const subscriber = { listener: args.pop(), options: args.pop() }
    subscribers[name].add(subscriber)
    return () => { subscribers[name].delete(subscriber) }
  }

  return {
    ...Object.fromEntries(STREAM_NAMES.map((name) => [`subscribe${name}`, (...args) => subscribeToStream(name, args)])),
    requestPermissions: async () => state.permissions,
    getCapabilities: async () => capabilities,
    listMicrophones: async () => microphones,
    getOrientation,
    configure: applySettings,
    onEvent: events.subscribe,
    getRecordingProgress: () => recording?.getProgress() ?? null,
    stopLiveProxy: async () => recording?.stopLiveProxy(),

    async open (settings) {
      assertAvailable({ needsOpen: false })
      return applySettings(settings)
    },

    async setSensorPreview (settings) {
      if (!state.settings) throw new AppError('camera/not-open', 'the camera is closed')
      state.isSensorPreview = false
      if (settings) assertPhotoSupported({ lens: getLens(), settings, isRecording: false })
      state.isSensorPreview = settings !== null
    },

    async readMetering () {
      assertAvailable({ needsOpen: true })
      return meter.readMetering()
    },

    async close () {
      recording?.abortRecording('interrupted')
      state.settings = null
      state.isSensorPreview = false
    },

    async startRecording ({ path, proxyPath, proxyFps, startAtUs }) {
      assertAvailable({ needsOpen: true })
      if (isRecording()) throw new AppError('camera/busy', 'a recording is active')
      if (state.startError) throw state.startError
      recordingPath = path
      recording = startFakeRecording({
        clock,
        mediaStore,
        path,
        proxyPath: findVideoFormat(getLens(), state.settings).supportsLiveProxy ? proxyPath : null,
        proxyFps,
        proxyBytesPerSecond,
        onProxyComplete,
        format: getFormat(),
        firstFrameUs: Math.max(startAtUs, clock.getMonotonicUs()) + Math.round(state.startDelayMs * 1000),
        getEncoderFault: () => state.encoderFault,
        emitEvent: events.emit
      })
      return recording.started
    },

    async stopRecording ({ stopAtUs }) {
      if (!isRecording()) throw new AppError('camera/not-recording', 'no recording is active')
      return recording.stopRecording(stopAtUs)
    },

    async capturePhoto ({ path, settings }) {
      assertAvailable({ needsOpen: true })
      assertPhotoSupported({ lens: getLens(), settings, zoom: state.settings.zoom, isRecording: isRecording() })
      await mediaStore.put(path, encodeUtf8(JSON.stringify({ path, settings })))
      return { width: 4032, height: 3024 }
    },

    // Test controls.
    state,
    /** For each of STREAM_NAMES, a Set of `{ options, listener }`. */
    subscribers,
    isRecording,
    getRecordingPath: () => isRecording() ? recordingPath : null,
    isEncodingFrames: () => Boolean(recording?.isEncodingFrames()),
    hasLiveProxy: () => isRecording() && recording.hasLiveProxy(),
    failRecording: () => recording?.abortRecording('failed'),
    dropFrames: (frameCount) => recording?.dropFrames(frameCount),
    failLiveProxy: () => recording?.failLiveProxy(),

    setMicrophoneInterrupted: (value) => events.emit({ type: 'microphoneInterruptionChanged', isInterrupted: value }),

    beginInterruption (reason = 'inUse') {
      isInterrupted = true
      if (state.settings) events.emit({ type: 'interruptionBegan', reason })
      recording?.abortRecording('interrupted')
    },

    endInterruption () {
      isInterrupted = false
      if (state.settings) events.emit({ type: 'interruptionEnded' })
    },

    setExternalMicrophones (externalMicrophones) {
      microphones = [BUILT_IN_MICROPHONE, ...externalMicrophones]
      const microphone = microphones.find(({ id }) => id === requestedMicId) ?? BUILT_IN_MICROPHONE
      if (state.settings) events.emit({ type: 'microphoneChanged', microphone, microphones })
    }
  }
}
