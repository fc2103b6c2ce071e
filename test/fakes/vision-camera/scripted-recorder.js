// TallycutCapture's recorder, after Recording.swift and Recording.kt. `phone.encoders` writes its files.

import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { createRecordingTimeline } from '#test/fakes/native-logic/recording-timeline.js'
import { readKotlinSource, readSwiftSource } from '#test/support/native-sources.js'

import { FRAME_LATENCY_US } from './scripted-frames.js'
import { isOutputPortrait } from './scripted-outputs.js'

const FRAME_TIMEOUT_US = 3e6
const IGNORES_MICROPHONE_SESSION = readSwiftSource('Capture/Recorder.swift').includes('!Microphone.shared.ownsSession(')
const ANDROID_RECORDING_SOURCE = readKotlinSource('capture/Recording.kt')
const MUTES_NEW_CAMERA_DEVICE = readKotlinSource('capture/Metering.kt').includes('SystemSounds.updateCameraDevice(')

export function createScriptedRecorder ({ host, phone, clock, emitEvent }) {
  const isIos = phone.platform === 'ios'
  let active = null

  // Android's audio restriction leaves haptics on, and belongs to an open CameraDevice (the reference of
  // `setCameraAudioRestriction`). The module gets that device from the capture callback that `applyControls` installs.
  // For a camera that is still opening, that callback is taken to follow the first frame, because Camera2 does not
  // order a request's result and its buffers.
  function setSystemSoundsMuted (isMuted) {
    const hasDevice = phone.controls && (phone.session?.isRunning || MUTES_NEW_CAMERA_DEVICE)
    const isAppliedOnAndroid =
      ANDROID_RECORDING_SOURCE.includes(`SystemSounds.setMuted(${isMuted})`) && (!isMuted || hasDevice)
    if (isIos || isAppliedOnAndroid) phone.areSystemSoundsMuted = isMuted
  }

  function readVideoFormat ({ codec }) {
    const { outputs: { video } = {}, config } = phone.session ?? {}
    // On iOS only the persistent recorder's output has sample buffers.
    if (!video || (isIos && !video.options.enablePersistentRecorder)) {
      throw new AppError('camera/not-open', 'the video output is not connected')
    }
    if (!isIos && !phone.videoStream) throw new Error('the camera has no video encoder')
    const sides = Object.values(video.currentResolution)
    const [width, height] = isOutputPortrait(video) ? sides.reverse() : sides
    return { width, height, codec, fps: config.selectedFPS, colour: config.mode.colour }
  }

  function reportDrops (timeline) {
    const droppedFrameCount = timeline.takeDropReport()
    if (droppedFrameCount === null) return
    emitEvent('captureFramesDropped', { droppedFrameCount, reason: isIos ? 'FrameWasLate' : 'Unknown' })
  }

  async function writeFrames (recording, { startAtUs, frameDurationUs }, { width, height }) {
    const { timeline, writer } = recording
    const { session: { config }, videoStream } = phone
    let lastFrameUs = Infinity
    // The sensor runs freely, so its frames fall on a grid that no start time moves.
    let frameIndex = Math.ceil((clock.getMonotonicUs() - FRAME_LATENCY_US - phone.sensorPhaseUs) / frameDurationUs)

    for (; clock.getMonotonicUs() < recording.finishAtUs; frameIndex++) {
      const capturedAtUs = Math.round(phone.sensorPhaseUs + frameIndex * frameDurationUs)
      await waitForDelay(clock, (capturedAtUs + FRAME_LATENCY_US - clock.getMonotonicUs()) / 1000)
      if (phone.videoStream !== videoStream) throw new Error('the camera released the video surface')
      if (videoStream?.usesOpenGl && phone.openGlFault === 'stalled') continue
      if (!timeline.acceptsFrame(capturedAtUs)) continue
      if (capturedAtUs > lastFrameUs + FRAME_TIMEOUT_US) {
        throw new AppError('camera/recording-failed', `no frame followed capturedAtUs ${lastFrameUs}`)
      }
      // Android's encoder is suspended until `startAtUs`.
      if (!phone.isStreaming() || (!isIos && capturedAtUs + FRAME_LATENCY_US < startAtUs)) continue
      if (phone.session.config !== config) host.reportCrash(new Error('the session was configured during a recording'))
      if (phone.pendingDropCount > 0) {
        phone.pendingDropCount--
        continue
      }
      await writer.appendFrame(capturedAtUs)
      if (timeline.getFirstFrameUs() === null) {
        emitEvent('captureFirstFrame', { firstFrameUs: capturedAtUs, width, height })
      }
      timeline.addFrame(lastFrameUs = capturedAtUs)
      reportDrops(timeline)
      if (timeline.takeProgressReport() !== null) emitEvent('captureProgress', { lastFrameUs })
    }
  }

  function stopLiveProxy () {
    active?.writer.stopProxy()
    delete phone.recording?.proxy
  }

  function handleProxyError ({ message }) {
    stopLiveProxy()
    emitEvent('captureProxyFailed', { message })
  }

  function scheduleStop (stopAtUs) {
    if (active) active.finishAtUs = active.timeline.requestStop(stopAtUs)
  }

  // Recorder.swift subscribes to the session's notifications itself.
  phone.interruptRecorder = () => scheduleStop(clock.getMonotonicUs())
  // A call interrupts the microphone's own AVCaptureSession (Apple's Audio Session Programming Guide, "Responding to
  // Interruptions"), and a subscription without an object receives the notifications of every session.
  host.onExit(phone.subscribeControl('isMicrophoneInUse', () => {
    if (isIos && phone.isMicrophoneInUse && !IGNORES_MICROPHONE_SESSION) phone.interruptRecorder()
  }))
  host.onExit(() => active?.writer.abort())

  return {
    stopLiveProxy,
    scheduleStop,

    async recordVideo (options) {
      const format = readVideoFormat(options)
      const canWriteProxy = isIos || (phone.videoStream.usesOpenGl && phone.session.config.mode.hasProxyCapacity)
      if (options.proxy && !canWriteProxy) {
        emitEvent('captureProxyFailed', { message: 'the proxy encoder did not start' })
      }
      const proxy = canWriteProxy ? options.proxy : undefined
      const timeline = createRecordingTimeline(options)
      const writer =
        phone.encoders.createMovieWriter({ path: options.path, proxy, format, onProxyError: handleProxyError })
      phone.recording = { ...options, proxy }
      setSystemSoundsMuted(!isIos || !options.needsHaptics)
      active = { timeline, writer, finishAtUs: Infinity }
      try {
        await writeFrames(active, options, format).finally(writer.finish)
        const result = timeline.finish()
        return result && { ...result, isProxyComplete: Boolean(phone.recording.proxy) }
      } finally {
        timeline.finish()
        reportDrops(timeline)
        setSystemSoundsMuted(false)
        active = null
      }
    }
  }
}
