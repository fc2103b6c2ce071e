// The `camera` service on a phone: vision-camera runs the session, and the capture module records it. Calls that change
// the session run one at a time, in the order in which they were made.

import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import {
  assertPhotoSupported, findPhotoFormat, FIXED_KEYS, FORMAT_KEYS
} from '#core/foundation/services/camera-settings.js'

import { createAndroidPipeline } from './android-pipeline.js'
import { createCameraAccess } from './camera-access.js'
import { createCaptureSession } from './capture-session.js'
import { createFrameSubscriptions } from './frame-subscriptions.js'
import { createInterruptions } from './interruptions.js'
import { createIosPipeline } from './ios-pipeline.js'
import { createMicrophone } from './microphone.js'
import { classifyOrientation, createOrientationSource } from './orientation-source.js'
import { createPhotoCapture } from './photo-capture.js'
import { createRecorder } from './recorder.js'
import { createSessionOutputs } from './session-outputs.js'

/**
 * @param {object} dependencies The libraries `visionCamera`, `worklets` and `frameThreads` (the `provider` of
 *   react-native-vision-camera-worklets), `captureModule`, `permissionQueue`, `platform`, `getWindowSize`, and the
 *   services `clock`, `crypto`, `logger`, `mediaStore` and `system`. On Android also `streamModule`, `Viewfinder`
 *   and the `reserveCodecs` of `shareCodecs`.
 */
export function createPhoneCamera (dependencies) {
  const { visionCamera: { VisionCamera: cameraFactory }, captureModule, logger } = dependencies
  const events = createEmitter()
  const queue = createSerialQueue()
  const pipeline = dependencies.platform === 'ios'
    ? createIosPipeline(dependencies)
    : createAndroidPipeline({ ...dependencies, onFallback: rebindVideoOutput, onEncoderState: handleEncoderState })
  const context = { ...dependencies, cameraFactory, pipeline, emitEvent: events.emit }
  const access = createCameraAccess(context)
  const microphone = createMicrophone(context)
  const recorder = createRecorder({ ...context, onEnd: updateIdleOutputs })
  const interruptions = createInterruptions({
    ...context, onBegin: handleInterruptionBegin, onEnd: handleInterruptionEnd, onRestart: restartSession
  })
  const captureSession = createCaptureSession({ ...context, subscribeSession: interruptions.subscribeSession })
  const orientationSource = createOrientationSource({ ...context, onChange: updateIdleOutputs })
  const { previewOutput, ...outputs } = createSessionOutputs({
    ...context, captureSession, orientationSource, onRelock: () => runWhileOpen(() => outputs.applyControls(setup))
  })
  const photoCapture = createPhotoCapture({ ...context, outputs, assertRunning })
  let setup = null
  /** The argument of the last `setSensorPreview`. */
  let previewPhotoSettings = null

  const enqueueTask = (task) => queue.enqueueTask(task).catch((error) => {
    if (error instanceof AppError && error.code !== 'native/failed') throw error
    throw new AppError('camera/unavailable', `the camera session failed: ${error.message}`, { cause: error })
  })
  /** Starts `task` in queue order. Later tasks do not wait for its promise. */
  const startQueuedTask = async (task) => (await enqueueTask(() => ({ result: task() }))).result
  const runWhileOpen = (task) => enqueueTask(() => setup && task())
    .catch((error) => logger.warn('a camera update failed', error))

  const isPreviewMirrored = () => setup?.source.lens.kind === 'front'

  function assertOpen () {
    if (!setup) throw new AppError('camera/not-open', 'the camera is not open')
  }

  function assertRunning () {
    assertOpen()
    if (interruptions.isInterrupted()) throw new AppError('camera/unavailable', 'the camera session is interrupted')
  }

  function handleInterruptionBegin (reason) {
    recorder.interruptRecording()
    events.emit({ type: 'interruptionBegan', reason })
  }

  function handleInterruptionEnd () {
    // CameraX clears the zoom and the Camera2 options when its camera closes.
    runWhileOpen(() => outputs.restoreControls(setup))
    events.emit({ type: 'interruptionEnded' })
  }

  function restartSession () {
    runWhileOpen(async () => {
      if (!interruptions.isInterrupted()) return
      await recorder.interruptRecording()
      await captureSession.stop()
      await bindOutputs(setup)
    })
  }

  function rebindVideoOutput () {
    runWhileOpen(async () => {
      await recorder.interruptRecording()
      await bindOutputs(setup)
    })
  }

  function handleEncoderState (state) {
    if (setup) interruptions.setEncoderState(state)
  }

  function handleStartError (error) {
    if (error.code === 'camera/recording-failed') pipeline.handleStartFailure?.()
    throw error
  }

  /** Applies the stream and the orientation, neither of which may change during a recording. */
  async function applyIdleOutputs (nextSetup) {
    if (recorder.isActive()) return
    await outputs.selectStream(nextSetup, previewPhotoSettings)
    await outputs.applyOrientation(nextSetup)
  }

  function updateIdleOutputs () {
    runWhileOpen(() => applyIdleOutputs(setup))
  }

  async function updateOutputs (nextSetup) {
    await applyIdleOutputs(nextSetup)
    await outputs.applyControls(nextSetup)
  }

  /** The video is bound even for a sensor preview, because only that checks the format and the encoder. */
  async function bindOutputs (nextSetup) {
    await outputs.bindVideoOutput(nextSetup)
    // The new lens may lack the photo format. The caller then chooses another.
    const hasPhotoFormat = previewPhotoSettings && findPhotoFormat(nextSetup.source.lens, previewPhotoSettings)
    if (hasPhotoFormat) await outputs.selectStream(nextSetup, previewPhotoSettings)
    else previewPhotoSettings = null
  }

  async function setSensorPreview (photoSettings) {
    assertOpen()
    previewPhotoSettings = photoSettings
    try {
      await applyIdleOutputs(setup)
    } catch (error) {
      previewPhotoSettings = null
      await bindOutputs(setup)
      throw error
    }
  }

  async function startRecording (options) {
    const { result } = await enqueueTask(async () => {
      assertRunning()
      await outputs.selectStream(setup, null)
      return { result: recorder.startRecording(options, setup).catch(handleStartError) }
    })
    return result
  }

  async function applySettings (requestedSettings) {
    const nextSetup = await access.resolveSetup(requestedSettings, await microphone.listMicrophones())
    const isChanged = (key) => nextSetup.settings[key] !== setup?.settings[key]
    const changedKey = FIXED_KEYS.find(isChanged)
    if (changedKey && recorder.isActive()) throw new AppError('camera/busy', `${changedKey} is fixed while recording`)
    const applySetup = FORMAT_KEYS.some(isChanged) ? bindOutputs : updateOutputs
    try {
      await applySetup(nextSetup)
      await microphone.selectInput(requestedSettings.micId)
    } catch (error) {
      if (setup) await applySetup(setup)
      throw error
    }
    setup = nextSetup
    recorder.prepareRecording(setup)
    return setup.settings
  }

  async function openSession (settings) {
    access.assertPermissions()
    try {
      orientationSource.start()
      await microphone.start()
      return await applySettings(settings)
    } catch (error) {
      await closeSession()
      throw error
    }
  }

  async function closeSession () {
    await recorder.interruptRecording()
    setup = null
    previewPhotoSettings = null
    orientationSource.stop()
    interruptions.reset()
    pipeline.reset?.()
    await Promise.all([captureSession.stop(), microphone.stop()])
  }

  async function capturePhoto ({ path, settings }) {
    const { result } = await enqueueTask(async () => {
      assertRunning()
      const { source: { lens }, settings: { zoom } } = setup
      assertPhotoSupported({ lens, settings, zoom, isRecording: recorder.isActive() })
      if (recorder.isActive()) return { result: photoCapture.captureVideoFrame({ path, settings }) }
      return { result: await photoCapture.captureStill({ path, settings, setup }) }
    })
    return result
  }

  captureModule.addEventListener('captureMicrophonesChanged', () => runWhileOpen(microphone.refreshInput))

  return {
    ...createFrameSubscriptions({ ...context, isPreviewMirrored }),
    capturePhoto,
    startRecording,
    setSensorPreview: (photoSettings) => enqueueTask(() => setSensorPreview(photoSettings)),
    Preview: ({ style }) => pipeline.createViewfinder({ style, previewOutput }),
    getPreviewTransform: () =>
      ({ rotationDegrees: setup ? outputs.getPreviewRotationDegrees(setup) : 0, isMirrored: isPreviewMirrored() }),
    readMetering: () => startQueuedTask(() => {
      assertRunning()
      return outputs.readMetering(setup)
    }),
    requestPermissions: access.requestPermissions,
    getCapabilities: () => enqueueTask(access.getCapabilities),
    listMicrophones: microphone.listMicrophones,
    subscribeAudioLevel: microphone.subscribeAudioLevel,
    subscribeAudioSamples: microphone.subscribeAudioSamples,
    onEvent: events.subscribe,
    getRecordingProgress: recorder.getRecordingProgress,
    open: (settings) => enqueueTask(() => setup ? applySettings(settings) : openSession(settings)),
    close: () => enqueueTask(async () => { if (setup) await closeSession() }),
    configure: (settings) => enqueueTask(() => {
      assertOpen()
      return applySettings(settings)
    }),
    getOrientation () {
      // Roll fixes a take's shape, and can come before the camera has opened.
      if (!setup) {
        const { width, height } = dependencies.getWindowSize()
        return width > height ? 'landscape' : 'portrait'
      }
      const orientation = recorder.isActive() ? outputs.getVideoOrientation() : orientationSource.getOrientation(setup)
      return classifyOrientation(orientation, setup.source.camera)
    },
    stopRecording: (options) => startQueuedTask(() => recorder.stopRecording(options)),
    stopLiveProxy: () => runWhileOpen(captureModule.stopLiveProxy)
  }
}
