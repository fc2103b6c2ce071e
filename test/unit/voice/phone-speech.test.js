import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEmitter } from '#core/foundation/common/emitter.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { shareMicrophone } from '#platform/camera/shared-microphone.js'
import { createPhoneSpeech } from '#platform/speech/phone-speech.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'

function createAdapter ({ OS = 'ios', isSupported = true } = {}) {
  const calls = []
  const sampleEvents = createEmitter()
  const recordCall = (name) => async (...args) => { calls.push([name, ...args].join(' ')) }
  const captureModule = {
    startMicrophone: recordCall('start'),
    stopMicrophone: recordCall('stop'),
    setAudioSamplesEnabled: recordCall('samples'),
    addEventListener: (name, listener) => ({ captureAudioSamples: sampleEvents })[name].subscribe(listener)
  }
  const { createClient } = shareMicrophone(captureModule)
  const speech = createPhoneSpeech({
    speechModule: { isSupported: async () => isSupported, prepareRecognizer: recordCall('prepare'), transcribeAudio: recordCall('transcribe') },
    captureModule: createClient(),
    reactNative: { Platform: { OS }, PermissionsAndroid: { PERMISSIONS: { RECORD_AUDIO: 'audio' }, request: recordCall('request') } },
    permissionQueue: createSerialQueue(),
    crypto: createSeededCrypto('speech')
  })
  return { speech, calls, sampleEvents, captureModule, cameraClient: createClient() }
}

test('without a camera, listening starts and stops the microphone', async () => {
  const { speech, calls, sampleEvents } = createAdapter()
  const chunks = []
  const stopListening = await speech.startListening((chunk) => chunks.push(chunk))
  sampleEvents.emit({ pcmBase64: 'AQI=', capturedAtUs: 7 })
  await speech.transcribeAudio({ pcmBytes: chunks[0].pcmBytes, locale: 'en-US', hints: ['cut'] })
  await stopListening()
  sampleEvents.emit({ pcmBase64: 'AQI=', capturedAtUs: 8 })

  assert.deepEqual(chunks.map(({ pcmBytes, capturedAtUs }) => [...pcmBytes, capturedAtUs]), [[1, 2, 7]])
  assert.deepEqual(calls, ['start', 'samples true', 'transcribe AQI= en-US cut', 'samples false', 'stop'])
})

test('listening neither restarts nor stops the microphone of an open camera', async () => {
  const { speech, calls, cameraClient } = createAdapter()
  await cameraClient.startMicrophone()
  await cameraClient.setAudioSamplesEnabled(true)
  await (await speech.startListening(() => {}))()
  assert.deepEqual(calls, ['start', 'samples true'])

  await speech.startListening(() => {})
  await cameraClient.setAudioSamplesEnabled(false)
  await cameraClient.stopMicrophone()
  assert.deepEqual(calls, ['start', 'samples true'])
})

test('after speech fails to start the microphone, the camera still starts it', async (context) => {
  const { speech, calls, captureModule, cameraClient } = createAdapter()
  context.mock.method(captureModule, 'startMicrophone', () => Promise.reject(new Error('input is busy')), { times: 1 })
  await assert.rejects(speech.startListening(() => {}), /input is busy/)
  await cameraClient.startMicrophone()
  assert.deepEqual(calls, ['start'])
})

test('Android prompts for the microphone only with canPrompt', async () => {
  const { speech, calls } = createAdapter({ OS: 'android' })
  await speech.prepareRecognizer({ locale: 'de-DE', canPrompt: false })
  await speech.prepareRecognizer({ locale: 'de-DE', canPrompt: true })
  assert.deepEqual(calls, ['prepare de-DE false', 'request audio', 'prepare de-DE true'])
})

test('an unsupported Android reports the capability and prompts for nothing', async () => {
  const { speech, calls } = createAdapter({ OS: 'android', isSupported: false })
  assert.deepEqual(await speech.getCapabilities(), { isSupported: false })
  await assert.rejects(speech.prepareRecognizer({ locale: 'en-US', canPrompt: true }), { code: 'voice/unsupported' })
  assert.deepEqual(calls, [])
})
