// The simulated image sensor and microphone. Frames and audio chunks have fixed timestamps on the phone's clock, and
// each is rendered for its own timestamp, so a busy machine delays a recording without changing it.

import { AUDIO_LEVEL_INTERVAL_MS } from '#core/foundation/services/camera.js'
import { convertFrameToUs, convertUsToFrame } from '#core/foundation/timecode/frame-rate.js'
import { renderSceneAudio, SCENE_SAMPLE_RATE_HZ } from '#dev/scene/scene-audio.js'
import { getPhoneAngle } from '#dev/scene/scene.js'
import { isFrameLost } from '#dev/stand-ins/camera/encoder-faults.js'
import { convertUsToSamples } from '#dev/stand-ins/sample-count.js'
import { convertLocalToSceneUs } from '#dev/stand-ins/skewed-clock.js'

import { AUDIO_CONVERTERS } from './audio-outputs.js'
import { createFrameOutput } from './frame-outputs.js'
import { createFrameRenderer } from './frame-renderer.js'
import { createSensorRecording } from './sensor-recording.js'
import { createVideoFileSource } from './video-file-source.js'
import { createWebcamReader } from './webcam-reader.js'

const CHUNK_US = AUDIO_LEVEL_INTERVAL_MS * 1000
const CHUNK_SAMPLE_COUNT = convertUsToSamples(CHUNK_US, SCENE_SAMPLE_RATE_HZ)
const MAX_MONITOR_FPS = 30
// The maximum lag of the sensor behind the clock. Beyond it, as after a system sleep, frames are dropped.
const MAX_BACKLOG_US = 20e6

export function createSensor ({ phoneNumber, timing }) {
  // Set by `updateState`: isRunning, settings, isLandscape, isSideways, isSensorPreview, isMicrophoneInterrupted, slot,
  // encoderFault, audioDelayUs and clockReading.
  const state = { isRunning: false, slot: 0 }
  const angle = getPhoneAngle(phoneNumber)
  const webcam = createWebcamReader()
  const videoFile = createVideoFileSource()
  const getSourceFrame = () => videoFile.getFrame() ?? webcam.getFrame()
  const renderer = createFrameRenderer({ state, angle, getSourceFrame })
  const frameOriginUs = timing.offsetUs + timing.framePhaseUs
  const outputs = new Map()
  let recording = null
  let isLoopActive = false
  let skipEndUs = 0

  // `Date.now()` is truncated at both readings; subtracting 1 ms keeps the result from running ahead of the phone.
  const getNowUs = () => state.clockReading.localUs + (Date.now() - state.clockReading.wallMs - 1) * 1000
  const getFrameIndex = (localUs) => convertUsToFrame(localUs - frameOriginUs, state.settings.fps)
  const getFrameUs = (frameIndex) => convertFrameToUs(frameIndex, state.settings.fps) + frameOriginUs
  const getFrameSceneUs = (frameIndex) => convertLocalToSceneUs(getFrameUs(frameIndex), timing)

  function renderFrame (frameIndex, destination) {
    const sceneUs = getFrameSceneUs(frameIndex)
    const isWholeSensor = state.isSensorPreview && !recording
    return renderer.renderFrame({ sceneUs, destination, isWholeSensor, isLandscape: (recording ?? state).isLandscape })
  }

  async function captureAudio (fromUs, toUs) {
    for (let startUs = fromUs - fromUs % CHUNK_US; startUs + CHUNK_US <= toUs; startUs += CHUNK_US) {
      const startSceneUs = convertLocalToSceneUs(startUs, timing) - (state.audioDelayUs ?? 0)
      const samples = webcam.readSamples(CHUNK_SAMPLE_COUNT) ??
        await videoFile.readSamples(startSceneUs, CHUNK_SAMPLE_COUNT) ??
        renderSceneAudio({ angle, startSceneUs, sampleCount: CHUNK_SAMPLE_COUNT })
      if (state.isMicrophoneInterrupted) samples.fill(0)
      const chunk = { samples, startUs, endUs: startUs + CHUNK_US }
      recording?.addAudio(chunk)
      for (const output of outputs.values()) output.deliverAudio?.(chunk)
    }
  }

  async function captureFrames (fromUs, toUs) {
    const [firstIndex, lastIndex] = [getFrameIndex(fromUs) + 1, getFrameIndex(toUs)]
    let recordedCanvas = null
    for (let frameIndex = firstIndex; frameIndex <= lastIndex; frameIndex++) {
      if (recording || frameIndex === lastIndex) await videoFile.seekFrame(getFrameSceneUs(frameIndex))
      recordedCanvas = await recording?.addFrame({
        frameIndex,
        capturedAtUs: getFrameUs(frameIndex),
        isLost: isFrameLost(state.encoderFault, frameIndex, state.settings.fps),
        renderFrame: () => renderFrame(frameIndex, 'file')
      })
    }
    if (firstIndex > lastIndex) return
    let image = state.settings.colour === 'SDR' ? recordedCanvas : null
    const getImage = () => (image ??= renderFrame(lastIndex, 'monitor'))
    for (const output of outputs.values()) output.deliverFrame?.(getImage, getFrameUs(lastIndex))
  }

  async function captureInterval (fromUs, toUs) {
    try {
      await captureAudio(fromUs, toUs)
      await captureFrames(fromUs, toUs)
      if (await recording?.flushFiles()) recording = null
    } catch (error) {
      if (!recording) throw error
      await recording.abortRecording(error)
      recording = null
    }
  }

  /**
   * Returns the next interval to capture. It omits skipped time and any backlog above MAX_BACKLOG_US, except around a
   * recording's first and last frame, so the recording's duration stays exact.
   */
  function chooseInterval (capturedUntilUs) {
    const nowUs = Math.max(getNowUs(), capturedUntilUs)
    const gapEndUs = Math.max(skipEndUs, nowUs - MAX_BACKLOG_US)
    if (gapEndUs <= capturedUntilUs) return { fromUs: capturedUntilUs, toUs: nowUs }
    const fromUs = Math.max(capturedUntilUs, Math.min(gapEndUs, recording?.getNextBoundaryUs() ?? Infinity) - CHUNK_US)
    return { fromUs, toUs: Math.min(nowUs, fromUs + 3 * CHUNK_US) }
  }

  async function runCaptureLoop () {
    isLoopActive = true
    let capturedUntilUs = getNowUs()
    const shouldCapture = () => state.isRunning || recording

    while (shouldCapture()) {
      const { fromUs, toUs } = chooseInterval(capturedUntilUs)
      await captureInterval(fromUs, toUs)
      capturedUntilUs = toUs
      const nextFrameUs = getFrameUs(getFrameIndex(toUs) + Math.ceil(state.settings.fps / MAX_MONITOR_FPS))
      await new Promise((resolve) => setTimeout(resolve, Math.ceil((nextFrameUs - getNowUs()) / 1000)))
    }
    isLoopActive = false
  }

  return {
    updateState (changes) {
      const previousReading = state.clockReading
      Object.assign(state, changes)
      if (state.clockReading.skippedMs !== previousReading?.skippedMs) skipEndUs = state.clockReading.localUs
      if (changes.settings) renderer.applySettings(convertLocalToSceneUs(getNowUs(), timing))
      if (state.isRunning && !isLoopActive) runCaptureLoop()
    },
    addOutput (id, options, listener) {
      const convertAudio = AUDIO_CONVERTERS[options.kind]
      const deliverAudio = (chunk) => listener(convertAudio(chunk))
      outputs.set(id, convertAudio ? { deliverAudio } : createFrameOutput(options, listener))
    },
    readMetering: renderer.readMetering,
    removeOutput: (id) => outputs.delete(id),
    setVideoFile: videoFile.setFile,
    setWebcamAudio: webcam.setAudioStream,
    setWebcamFrame: webcam.setFrame,
    renderPhoto: (size) =>
      renderer.renderPhoto({ ...size, isWholeSensor: !recording, sceneUs: convertLocalToSceneUs(getNowUs(), timing) }),
    /** See `createSensorRecording`. Resolves with the duration when the recording has ended. */
    runRecording (options, sink) {
      recording = createSensorRecording(options, sink)
      return recording.resultPromise
    },
    requestStop: (stopAtUs) => recording?.requestStop(stopAtUs)
  }
}
