// The TallycutCapture module, after Recording.swift and Recording.kt. A file is one filler byte for each frame.

import assert from 'node:assert/strict'
import { EventEmitter } from 'node:events'

import { AppError } from '#core/foundation/common/app-error.js'
import { scheduleInterval, waitForDelay } from '#core/foundation/common/timers.js'

import { FRAME_LATENCY_US } from './scripted-frames.js'

const MAX_LATENCY_US = 300_000
const USB_MICROPHONE = { id: 'usb-audio', name: 'VideoMic', kind: 'usb' }

export function createScriptedCaptureModule (phone) {
  const { clock, mediaStore } = phone
  const events = new EventEmitter()
  // The encoders' errors do not name the cause.
  const appendFrame = (path) => mediaStore.append(path, Uint8Array.of(0)).catch(() => {
    throw new AppError('native/failed', 'The operation could not be completed')
  })

  async function recordVideo (options) {
    const { path, startAtUs, frameDurationUs } = options
    const recording = phone.recording = { ...options, stopAtUs: Infinity }
    const { outputs: { video }, config: { mode } } = phone.session
    assert.ok(phone.platform === 'android' || video.options.enablePersistentRecorder, 'the video output is not connected')
    const sides = [mode.height * 16 / 9, mode.height]
    const [width, height] = video.outputOrientation === 'up' ? sides.reverse() : sides
    let firstFrameUs = null
    let endUs = null

    while (clock.getMonotonicUs() < recording.stopAtUs + MAX_LATENCY_US) {
      const capturedAtUs = clock.getMonotonicUs() - FRAME_LATENCY_US
      if (phone.isStreaming() && capturedAtUs + frameDurationUs > startAtUs && capturedAtUs < recording.stopAtUs) {
        assert.equal(phone.session.outputs.video, video)
        await appendFrame(path)
        if (recording.proxy) await appendFrame(recording.proxy.path)
        if (endUs === null) events.emit('captureFirstFrame', { firstFrameUs: (firstFrameUs = capturedAtUs), width, height })
        endUs = capturedAtUs + Math.trunc(frameDurationUs)
      }
      await waitForDelay(clock, frameDurationUs / 1000)
    }
    return endUs && { durationUs: endUs - firstFrameUs, isProxyComplete: Boolean(recording.proxy) }
  }

  async function savePhoto ({ sourceFile, originalPath, path, encoding }) {
    const source = phone.temporaryFiles.get(sourceFile)
    assert.ok(originalPath.endsWith(`_original.${source.format.replace('jpeg', 'jpg')}`))
    phone.temporaryFiles.delete(sourceFile)
    await appendFrame(path)
    phone.lastPhoto = { source, encoding }
    const { width, height } = source
    if (!encoding) return { width, height }
    const ratio = width >= height ? encoding.aspectRatio : 1 / encoding.aspectRatio
    return { width: Math.min(width, Math.round(height * ratio)), height: Math.min(height, Math.round(width / ratio)) }
  }

  scheduleInterval(clock, () => {
    if (!phone.isMicrophoneRunning) return
    events.emit('captureAudioLevel', { rms: 0.1, peak: 0.5 })
    const chunk = { pcmBase64: Buffer.alloc(1600).toString('base64'), capturedAtUs: clock.getMonotonicUs() - 50_000 }
    if (phone.areSamplesEnabled) events.emit('captureAudioSamples', chunk)
  }, 50)

  return {
    events,
    recordVideo,
    savePhoto,
    listCameras: async () => structuredClone(phone.cameras),
    listMicrophones: async () => phone.hasUsbMicrophone ? [USB_MICROPHONE] : [],
    async applyControls (controls) { phone.controls = controls },
    async scheduleStop (stopAtUs) { phone.recording.stopAtUs = Math.min(phone.recording.stopAtUs, stopAtUs) },
    async stopLiveProxy () { delete phone.recording?.proxy },
    async startMicrophone () { phone.isMicrophoneRunning = true },
    async stopMicrophone () { phone.isMicrophoneRunning = false },
    async selectMicrophone (microphoneId) { phone.microphoneId = microphoneId },
    async setAudioSamplesEnabled (isEnabled) { phone.areSamplesEnabled = isEnabled },
    addEventListener (name, listener) {
      events.on(name, listener)
      return () => events.off(name, listener)
    }
  }
}
