// One phone's cameras, microphone, codecs and audio outputs, and the native fakes through which an app process uses them.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { PHONE_CAMERAS } from '#test/fakes/vision-camera/phone-cameras.js'
import { installCameraFactory } from '#test/fakes/vision-camera/scripted-camera-factory.js'
import { installCaptureModule } from '#test/fakes/vision-camera/scripted-capture-module.js'
import { installFrameObjects } from '#test/fakes/vision-camera/scripted-frames.js'

import { createAudioSession } from './audio-session.js'
import { renderRoomAudio } from './room-audio.js'
import { installAudioApi } from './scripted-audio-api.js'
import { installAudioOutputsModule } from './scripted-audio-outputs.js'
import { installSpeechModule } from './scripted-speech.js'
import { installTranscoderModule } from './scripted-transcoder.js'
import { installVideoView } from './scripted-video.js'

const INSTALL_FUNCTIONS = [
  installCameraFactory, installFrameObjects, installCaptureModule, installTranscoderModule, installAudioApi,
  installAudioOutputsModule, installSpeechModule, installVideoView
]

/** What `setControls` changes. */
const createDefaultControls = ({ isLandscape = true }) => ({
  isLandscape,
  isPointingDown: false,
  /** The system's rotation lock, which holds the interface in portrait. */
  isRotationLocked: false,
  isCameraInUse: false,
  hasCameraFault: false,
  /** The number of coming frames that the recorder does not receive. */
  pendingDropCount: 0,
  sensorClockOffsetUs: 0,
  /** Each rejects one `configure`. */
  configureErrors: [],
  /** A phone call. */
  isMicrophoneInUse: false,
  hasUsbMicrophone: false,
  audioOutputs: { hasHeadphones: false, secondOutputs: [] },
  isSpeechSupported: true,
  /** The results of the coming `transcribeAudio` calls. */
  transcripts: []
})

const createProcessState = () => ({
  session: null,
  recording: null,
  isMicrophoneRunning: false,
  areSamplesEnabled: false,
  areSecondOutputsEnabled: false,
  openResources: new Set(),
  openOutputs: new Map(),
  previewViews: new Set(),
  players: new Set(),
  playedBuffers: [],
  speechCalls: []
})

/**
 * @param {object} device `platform`, `number`, `clock`, `permissions` and `resolveMediaPath`.
 * @param {(phone: object) => object} options.createEncoders `createFfmpegEncoders` or `createFillerEncoders`.
 */
export function createMediaHardware (device, { createEncoders, maxVideoHeight = Infinity }) {
  const { platform, number, clock, permissions } = device
  const controlChange = createEmitter()
  const activityDestruction = createEmitter()
  let temporaryFileCount = 0

  const phone = {
    ...createDefaultControls(device),
    platform,
    permissions,
    cameras: structuredClone(PHONE_CAMERAS[platform]).map((camera) =>
      ({ ...camera, videoModes: camera.videoModes.filter(({ height }) => height <= maxVideoHeight) })),
    // No two sensors are in phase.
    sensorPhaseUs: clock.convertTrueToLocalUs(number * 7000),
    temporaryFiles: new Map(),

    setControls (values) {
      Object.assign(phone, values)
      controlChange.emit(values)
    },
    subscribeControl: (name, listener) => controlChange.subscribe((values) => { if (name in values) listener() }),
    /** Android destroys the activity, and the process keeps running. */
    destroyActivity: activityDestruction.emit,
    subscribeActivityDestruction: activityDestruction.subscribe,
    isStreaming: () => Boolean(phone.session?.isRunning) && !phone.isCameraInUse,

    captureAudio: ({ capturedAtUs, ...range }) => phone.isMicrophoneRunning && !phone.isMicrophoneInUse
      ? renderRoomAudio({ cameraNumber: number, startTrueUs: clock.convertLocalToTrueUs(capturedAtUs), ...range })
      : new Int16Array(range.sampleCount),

    writeTemporaryFile (photo) {
      const filePath = `/temporary/${temporaryFileCount++}.${photo.format}`
      phone.temporaryFiles.set(filePath, photo)
      return filePath
    },

    install (host) {
      Object.assign(phone, createProcessState(), { audioSession: createAudioSession({ host, phone }) })
      // Native timers end with their process.
      const scheduleTimeout = (callback, delayMs) => clock.scheduleTimeout(() => host.isRunning() && callback(), delayMs)
      for (const installFake of INSTALL_FUNCTIONS) installFake({ host, phone, clock: { ...clock, scheduleTimeout } })
      host.onExit(phone.subscribeControl('hasUsbMicrophone', () => phone.emitCaptureEvent('captureMicrophonesChanged')))
    }
  }
  phone.encoders = createEncoders(phone)
  return phone
}
