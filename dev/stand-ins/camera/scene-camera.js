// The `camera` service on a simulated sensor. The phone's controls simulate its hardware and operating system.

import { AppError } from '#core/foundation/common/app-error.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import {
  assertPhotoSupported, BUILT_IN_MICROPHONE, findLens, findVideoFormat, FIXED_KEYS, resolveCameraSettings
} from '#core/foundation/services/camera-settings.js'

import { createCameraOutputs } from './camera-outputs.jsx'
import {
  BLUETOOTH_DELAY_US, BLUETOOTH_MICROPHONE, buildCapabilities, computePhotoSize, USB_MICROPHONE
} from './camera-profiles.js'
import { createProgressReader } from './encoder-faults.js'
import { startFileRecording } from './file-recording.js'
import { createSensorClient } from './sensor-client.js'
import { orientSize } from './sensor/frame-renderer.js'
import { createVideoFileClient } from './video-file/video-file-client.js'
import { createWebcam } from './webcam.js'

const PERMISSION_ERROR_CODES = { camera: 'camera/permission-denied', microphone: 'camera/microphone-denied' }

export function createSceneCamera ({ phone, clock, timing, mediaStore, system }) {
  const { controls } = phone
  const events = createEmitter()
  const { getSensor, addOutput, updateState, waitForSensor } = createSensorClient({ phone, clock, timing })
  const webcam = createWebcam({ phone, getSensor })
  const videoFileClient = createVideoFileClient({ phone, getSensor })
  let settings = null
  let requestedMicId = null
  let interruptionReason = null
  let isMicrophoneInterrupted = false
  let recording = null
  let slot = 0

  const getCapabilities = () => buildCapabilities(controls.getValues(['cameraProfile', 'hasLiveProxy']))
  const getLens = () => findLens(getCapabilities(), settings.lensId)
  const listMicrophones = () => [
    BUILT_IN_MICROPHONE,
    ...controls.getValue('hasUsbMicrophone') ? [USB_MICROPHONE] : [],
    ...controls.getValue('hasBluetoothMicrophone') ? [BLUETOOTH_MICROPHONE] : []
  ]
  const getMicrophone = () => listMicrophones().find(({ id }) => id === requestedMicId) ?? BUILT_IN_MICROPHONE
  const isNextRecordingLandscape = () =>
    settings && settings.orientation !== 'auto'
      ? settings.orientation === 'landscape'
      : controls.getValue('isLandscape')
  const isLandscape = () => recording?.isLandscape ?? isNextRecordingLandscape()

  function findInterruptionReason () {
    if (system.isSuspended()) return 'background'
    return controls.getValue('isCameraInUse') ? 'inUse' : null
  }

  function updateMicrophoneInterruption () {
    const isInterrupted = Boolean(settings && controls.getValue('isMicrophoneInUse'))
    if (isInterrupted === isMicrophoneInterrupted) return
    isMicrophoneInterrupted = isInterrupted
    updateState({ isMicrophoneInterrupted })
    if (settings) events.emit({ type: 'microphoneInterruptionChanged', isInterrupted })
  }

  function updateSensor () {
    updateMicrophoneInterruption()
    const previousReason = interruptionReason
    interruptionReason = settings && findInterruptionReason()
    const isRunning = Boolean(settings) && !interruptionReason
    updateState({
      isRunning,
      slot,
      encoderFault: controls.getValue('encoderFault'),
      audioDelayUs: getMicrophone() === BLUETOOTH_MICROPHONE ? BLUETOOTH_DELAY_US : 0,
      isLandscape: isNextRecordingLandscape(),
      isSideways: isNextRecordingLandscape() !== controls.getValue('isLandscape'),
      ...(settings && { settings })
    })
    webcam.setEnabled(isRunning && controls.getValue('usesWebcam'))
    videoFileClient.selectFile(settings && controls.getValue('videoFile'))
    if (!settings || Boolean(interruptionReason) === Boolean(previousReason)) return
    if (!interruptionReason) return events.emit({ type: 'interruptionEnded' })
    recording?.interruptRecording()
    events.emit({ type: 'interruptionBegan', reason: interruptionReason })
  }

  function handleMicrophoneChange () {
    if (!settings) return
    updateSensor()
    events.emit({ type: 'microphoneChanged', microphone: getMicrophone(), microphones: listMicrophones() })
  }

  function assertOpen () {
    if (!settings) throw new AppError('camera/not-open', 'open has not been called')
  }

  function assertRunning () {
    assertOpen()
    if (interruptionReason) throw new AppError('camera/unavailable', `the camera is interrupted: ${interruptionReason}`)
  }

  function applySettings (requested) {
    const capabilities = getCapabilities()
    const applied = resolveCameraSettings({ settings: requested, capabilities, microphones: listMicrophones() })
    const changedKey = recording && FIXED_KEYS.find((key) => applied[key] !== settings?.[key])
    if (changedKey) throw new AppError('camera/busy', `${changedKey} cannot change during a recording`)
    settings = applied
    requestedMicId = requested.micId
    updateSensor()
    return applied
  }

  controls.onValuesChange(['isLandscape', 'isCameraInUse', 'usesWebcam', 'videoFile', 'encoderFault'], updateSensor)
  system.onSuspensionChange(updateSensor)
  controls.onChange('isMicrophoneInUse', updateMicrophoneInterruption)
  controls.onValuesChange(['hasUsbMicrophone', 'hasBluetoothMicrophone'], handleMicrophoneChange)

  return {
    ...createCameraOutputs({ addOutput, maxLiveFps: controls.getValue('maxLiveFps') }),
    onEvent: events.subscribe,
    getCapabilities: async () => getCapabilities(),
    listMicrophones: async () => listMicrophones(),
    getOrientation: () => isLandscape() ? 'landscape' : 'portrait',
    getPreviewTransform: () => ({ rotationDegrees: 0, isMirrored: false }),
    getRecordingProgress: () => recording?.getProgress?.() ?? null,
    stopLiveProxy: async () => recording?.stopLiveProxy(),
    async requestPermissions () {
      const deniedPermission = controls.getValue('deniedPermission')
      return { camera: deniedPermission !== 'camera', microphone: deniedPermission !== 'microphone' }
    },
    async open (requested) {
      const deniedPermission = controls.getValue('deniedPermission')
      if (deniedPermission) {
        throw new AppError(PERMISSION_ERROR_CODES[deniedPermission], `${deniedPermission} access is denied`)
      }
      const applied = applySettings(requested)
      await waitForSensor()
      return applied
    },
    async configure (requested) {
      assertOpen()
      return applySettings(requested)
    },
    async setSensorPreview (photoSettings) {
      assertOpen()
      updateState({ isSensorPreview: photoSettings !== null })
    },
    async readMetering () {
      assertRunning()
      return getSensor().readMetering()
    },
    async close () {
      await recording?.interruptRecording()
      settings = null
      updateState({ isSensorPreview: false })
      updateSensor()
    },
    async startRecording ({ path, proxyPath, proxyFps, startAtUs }) {
      assertRunning()
      if (recording) throw new AppError('camera/busy', `path ${path} cannot start during another recording`)
      const options = {
        path,
        proxyFps,
        fps: settings.fps,
        proxyPath: findVideoFormat(getLens(), settings).supportsLiveProxy ? proxyPath : null,
        startAtUs: Math.max(startAtUs, clock.getMonotonicUs()) + timing.startDelayUs,
        isLandscape: isLandscape()
      }
      const onFinish = () => { recording = null }
      recording = startFileRecording({ sensor: getSensor(), mediaStore, options, emitEvent: events.emit, onFinish })
      const startedRecording = recording
      const start = await recording.startPromise
      const getEncoderFault = () => controls.getValue('encoderFault')
      startedRecording.getProgress = createProgressReader({ clock, ...start, getEncoderFault })
      return start
    },
    async stopRecording ({ stopAtUs }) {
      if (!recording) throw new AppError('camera/not-recording', 'no recording is active')
      return recording.requestStop(stopAtUs)
    },
    async capturePhoto ({ path, settings: photoSettings }) {
      assertRunning()
      const { zoom } = settings
      assertPhotoSupported({ lens: getLens(), settings: photoSettings, zoom, isRecording: Boolean(recording) })
      const size = orientSize(computePhotoSize(photoSettings, { isRecording: Boolean(recording) }), isLandscape())
      await mediaStore.put(path, await getSensor().renderPhoto(size))
      return size
    },

    /** Simulator control: the slot that each frame's strip carries. */
    setSlot (nextSlot) {
      slot = nextSlot ?? 0
      updateSensor()
    }
  }
}
