// One phone's cameras, microphone, codecs and audio outputs, and the native fakes through which an app process uses
// them.

import { createEmitter } from '#core/foundation/common/emitter.js'
import { ANDROID_MODELS } from '#test/fakes/vision-camera/android-models.js'
import { CAMERA_LIST_FACTORIES } from '#test/fakes/vision-camera/phone-cameras.js'
import { installCameraFactory } from '#test/fakes/vision-camera/scripted-camera-factory.js'
import { installCaptureModule } from '#test/fakes/vision-camera/scripted-capture-module.js'
import { installFrameObjects } from '#test/fakes/vision-camera/scripted-frames.js'
import { installVideoStreamModule } from '#test/fakes/vision-camera/scripted-video-stream.js'

import { createAudioSession } from './audio-session.js'
import { renderRoomAudio } from './room-audio.js'
import { installAnalyzerModule } from './scripted-analyzer.js'
import { installAudioApi } from './scripted-audio-api.js'
import { installAudioOutputsModule } from './scripted-audio-outputs.js'
import { installSpeechModule } from './scripted-speech.js'
import { installTranscoderModule } from './scripted-transcoder.js'
import { installVideoView } from './scripted-video.js'

const INSTALL_FUNCTIONS = [
  installCameraFactory, installFrameObjects, installCaptureModule, installTranscoderModule, installAnalyzerModule,
  installAudioApi, installAudioOutputsModule, installSpeechModule, installVideoView, installVideoStreamModule
]

/** What `setControls` changes. */
const createDefaultControls = ({ platform, isLandscape = true }) => ({
  isLandscape,
  /** By default, the one of vision-camera's two in which the back sensor is upright. */
  landscapeOrientation: platform === 'ios' ? 'left' : 'right',
  isPointingDown: false,
  /** The system's rotation lock, which holds the interface in portrait. */
  isRotationLocked: false,
  isCameraInUse: false,
  hasCameraFault: false,
  /** Android: the HEVC encoder fails and does not start again. */
  hasEncoderFault: false,
  /** Android: OpenGL reports an `error`, or is `stalled` and gives the encoder no frame. */
  openGlFault: null,
  /** The number of coming frames that the recorder does not receive. */
  pendingDropCount: 0,
  sensorClockOffsetUs: 0,
  /** Each rejects one `configure`. */
  configureErrors: [],
  /** A phone call. */
  isMicrophoneInUse: false,
  hasUsbMicrophone: false,
  hasBluetoothMicrophone: false,
  audioOutputs: { hasHeadphones: false, secondOutputs: [] },
  isSpeechSupported: true,
  /** The results of the coming `transcribeAudio` calls. */
  transcripts: []
})

const createProcessState = () => ({
  session: null,
  pipelineKind: 'direct',
  /** Android: `{ usesOpenGl }` while the camera has an encoder. */
  videoStream: null,
  recording: null,
  runningVideoJobCount: 0,
  isMicrophoneRunning: false,
  areSamplesEnabled: false,
  areSecondOutputsEnabled: false,
  areSystemSoundsMuted: false,
  openResources: new Set(),
  openOutputs: new Map(),
  previewViews: new Set(),
  players: new Set(),
  playedBuffers: [],
  speechCalls: []
})

/**
 * @param {object} device `platform`, `number`, `clock`, `permissions` and `resolveMediaPath`. On Android, `model` is a
 *   key of ANDROID_MODELS.
 * @param {(phone: object) => object} options.createEncoders `createFfmpegEncoders` or `createFillerEncoders`.
 */
export function createMediaHardware (device, { createEncoders, maxVideoHeight = Infinity }) {
  const { platform, number, clock, permissions, model = 'flagship' } = device
  const androidHardware = ANDROID_MODELS[model]
  const controlChange = createEmitter()
  const activityDestruction = createEmitter()
  let temporaryFileCount = 0

  const phone = {
    ...createDefaultControls(device),
    platform,
    permissions,
    androidHardware,
    cameras: structuredClone(CAMERA_LIST_FACTORIES[platform](androidHardware)).map((camera) =>
      ({ ...camera, videoModes: camera.videoModes.filter(({ height }) => height <= maxVideoHeight) })),
    // No two sensors are in phase.
    sensorPhaseUs: clock.convertTrueToLocalUs(number * 7000),
    temporaryFiles: new Map(),

    setControls (values) {
      Object.assign(phone, values)
      controlChange.emit(values)
    },
    subscribeControl: (name, listener) => controlChange.subscribe((values) => { if (name in values) listener() }),
    /**
     * Android destroys the activity, and the process keeps running. `isFinishing` is false unless the user closed it.
     */
    destroyActivity: ({ isFinishing = true } = {}) => activityDestruction.emit({ isFinishing }),
    subscribeActivityDestruction: activityDestruction.subscribe,
    isStreaming: () => Boolean(phone.session?.isRunning) && !phone.isCameraInUse,

    captureAudio: ({ capturedAtUs, ...range }) => phone.isMicrophoneRunning && !phone.isMicrophoneSilenced()
      ? renderRoomAudio({ cameraNumber: number, startTrueUs: clock.convertLocalToTrueUs(capturedAtUs), ...range })
      : new Int16Array(range.sampleCount),

    addPreviewView (view) {
      phone.previewViews.add(view)
      return { unmount: () => phone.previewViews.delete(view) }
    },

    writeTemporaryFile (photo) {
      const filePath = `/temporary/${temporaryFileCount++}.${photo.format}`
      phone.temporaryFiles.set(filePath, photo)
      return filePath
    },

    install (host) {
      Object.assign(phone, createProcessState(), { audioSession: createAudioSession({ host, phone }) })
      phone.isMicrophoneSilenced = () =>
        phone.isMicrophoneInUse || (platform === 'android' && !host.activity.hasAccess('microphone'))
      // Native timers end with their process.
      const scheduleTimeout = (callback, delayMs) =>
        clock.scheduleTimeout(() => host.isRunning() && callback(), delayMs)
      for (const installFake of INSTALL_FUNCTIONS) installFake({ host, phone, clock: { ...clock, scheduleTimeout } })
      host.onExit(phone.subscribeControl('hasUsbMicrophone', () => phone.emitCaptureEvent('captureMicrophonesChanged')))
    }
  }
  phone.encoders = createEncoders(phone)
  return phone
}
