import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { CAPTURE_MODULE } from '#platform/camera/capture-module.js'
import { shareMicrophone } from '#platform/camera/shared-microphone.js'
import { createPhoneSpeech } from '#platform/speech/phone-speech.js'
import { SPEECH_MODULE } from '#platform/speech/speech-module.js'
import { createAdapterRig } from '#test/fakes/media/adapter-rig.js'
import { createCameraAdapter } from '#test/fakes/vision-camera/scripted-phone.js'
import { SETTINGS } from '#test/support/camera-contract/contract-rig.js'

function createAdapter (platform = 'ios') {
  const rig = createAdapterRig({ platform })
  const { phone, services: { clock, crypto }, time, loadNativeModule } = rig
  const captureModule = loadNativeModule(CAPTURE_MODULE)
  const { mock: startMock } = mock.method(captureModule, 'startMicrophone')
  const request = mock.fn()
  const { createClient } = shareMicrophone(captureModule)
  const speech = createPhoneSpeech({
    speechModule: loadNativeModule(SPEECH_MODULE),
    captureModule: createClient(),
    reactNative: {
      Platform: { OS: platform }, PermissionsAndroid: { PERMISSIONS: { RECORD_AUDIO: 'audio' }, request }
    },
    permissionQueue: createSerialQueue(),
    crypto
  })
  const getMicrophoneState = () => [startMock.callCount(), phone.isMicrophoneRunning, phone.areSamplesEnabled]
  const cameraClient = createClient()
  const createCamera = () => createCameraAdapter({
    ...rig, loadNativeModule: (module) => module === CAPTURE_MODULE ? cameraClient : loadNativeModule(module)
  })
  return { speech, phone, clock, time, request, startMock, getMicrophoneState, cameraClient, createCamera }
}

test('without a camera, listening starts and stops the microphone', async () => {
  const { speech, phone, clock, time, getMicrophoneState } = createAdapter()
  const chunks = []
  const startUs = clock.getMonotonicUs()
  const stopListening = await speech.startListening((chunk) => chunks.push(chunk))
  await time.advanceClock(50)
  phone.transcripts.push('cut')
  assert.equal(await speech.transcribeAudio({ pcmBytes: Uint8Array.of(1, 2), locale: 'en-US', hints: ['cut'] }), 'cut')
  await stopListening()
  await time.advanceClock(100)

  assert.deepEqual(chunks.map(({ pcmBytes, capturedAtUs }) => [pcmBytes.length, capturedAtUs]), [[1600, startUs]])
  assert.deepEqual(phone.speechCalls, [{ pcmBase64: 'AQI=', locale: 'en-US', hints: ['cut'] }])
  assert.deepEqual(getMicrophoneState(), [1, false, false])
})

test('without a camera, listening on iOS keeps haptics and a stereo Bluetooth output', async () => {
  const { speech, phone: { audioSession } } = createAdapter()
  await speech.startListening(() => {})
  assert.deepEqual([audioSession.areHapticsAndSoundsMuted(), audioSession.prefersHandsFreeProfile()], [false, false])
})

test('listening neither restarts nor stops the microphone of an open camera', async () => {
  const { speech, time, cameraClient, getMicrophoneState } = createAdapter()
  const listener = mock.fn()
  await cameraClient.startMicrophone()
  await cameraClient.setAudioSamplesEnabled(true)
  await (await speech.startListening(listener))()
  await time.advanceClock(100)
  assert.deepEqual([listener.mock.callCount(), getMicrophoneState()], [0, [1, true, true]])

  await speech.startListening(listener)
  await cameraClient.setAudioSamplesEnabled(false)
  await cameraClient.stopMicrophone()
  assert.deepEqual(getMicrophoneState(), [1, true, true])
})

for (const platform of ['ios', 'android']) {
  test(`${platform}: listening receives audio, and not from the Bluetooth microphone of a closed camera`, async () => {
    const { speech, phone, time, cameraClient } = createAdapter(platform)
    const listener = mock.fn()
    phone.setControls({ hasBluetoothMicrophone: true })
    await cameraClient.startMicrophone()
    const [{ id }] = await cameraClient.listMicrophones()
    await cameraClient.selectMicrophone(id)
    await cameraClient.stopMicrophone()

    await speech.startListening(listener)
    await time.advanceClock(100)
    assert.deepEqual([listener.mock.callCount(), phone.microphoneId], [2, null])
  })

  test(`${platform}: a camera that closes while listening continues releases its Bluetooth microphone`, async () => {
    const { speech, phone, time, createCamera } = createAdapter(platform)
    const camera = createCamera()
    phone.setControls({ hasBluetoothMicrophone: true })
    await time.advanceUntilSettled(camera.open({ ...SETTINGS, micId: 'bluetooth-audio' }))
    await speech.startListening(() => {})
    assert.equal(phone.microphoneId, 'bluetooth-audio')

    await time.advanceUntilSettled(camera.close())
    assert.deepEqual([phone.isMicrophoneRunning, phone.microphoneId], [true, SETTINGS.micId])
  })
}

test('after speech fails to start the microphone, the camera still starts it', async () => {
  const { speech, startMock, cameraClient, getMicrophoneState } = createAdapter()
  startMock.mockImplementationOnce(() => Promise.reject(new Error('input is busy')))
  await assert.rejects(speech.startListening(() => {}), /input is busy/)
  await cameraClient.startMicrophone()
  assert.deepEqual(getMicrophoneState(), [2, true, false])
})

test('Android prompts for the microphone only with canPrompt', async () => {
  const { speech, phone, request } = createAdapter('android')
  for (const canPrompt of [false, true]) {
    await speech.prepareRecognizer({ locale: 'de-DE', canPrompt })
    assert.deepEqual(request.mock.calls.flatMap((call) => call.arguments), canPrompt ? ['audio'] : [])
    assert.deepEqual(phone.speechCalls.at(-1), { locale: 'de-DE', canPrompt })
  }
})

test('an unsupported Android reports the capability and prompts for nothing', async () => {
  const { speech, phone, request } = createAdapter('android')
  phone.setControls({ isSpeechSupported: false })
  assert.deepEqual(await speech.getCapabilities(), { isSupported: false })
  await assert.rejects(speech.prepareRecognizer({ locale: 'en-US', canPrompt: true }), { code: 'voice/unsupported' })
  assert.deepEqual([request.mock.callCount(), phone.speechCalls], [0, []])
})
