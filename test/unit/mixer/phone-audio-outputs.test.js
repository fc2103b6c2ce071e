import assert from 'node:assert/strict'
import { mock, test } from 'node:test'

import { AUDIO_OUTPUTS_MODULE } from '#platform/audio-outputs/audio-outputs-module.js'
import { createPhoneAudioOutputs } from '#platform/audio-outputs/phone-audio-outputs.js'
import { createSeededCrypto } from '#test/fakes/fake-crypto.js'

function createAdapter () {
  const outputsModule = Object.fromEntries(Object.keys(AUDIO_OUTPUTS_MODULE.methods).map((name) => [name, mock.fn(async () => {})]))
  const AudioManager = { disableSessionManagement: mock.fn() }
  return {
    AudioManager,
    audioOutputs: createPhoneAudioOutputs({ outputsModule, AudioManager, crypto: createSeededCrypto(1) }),
    listCalls: (name) => outputsModule[name].mock.calls.map((call) => call.arguments)
  }
}

test('a block crosses as little-endian floats with its gain, and a reopened output has a new handle', async () => {
  const { audioOutputs, listCalls } = createAdapter()
  const [oldOutput, output] = [await audioOutputs.openSecondOutput('usb'), await audioOutputs.openSecondOutput('usb')]
  oldOutput.close()
  output.setLevels({ gain: 0.5, pan: 0 })
  output.playBlock({ samples: Float32Array.of(0, -32768), startSample: 1200 })

  const [[handle, samplesBase64, startSample, gain]] = listCalls('mixSamples')
  assert.deepEqual([handle, startSample, Buffer.from(samplesBase64, 'base64').readFloatLE(4) * gain], [1, 1200, -0.5])
  assert.deepEqual([listCalls('openOutput'), listCalls('closeOutput')], [[[0, 'usb'], [1, 'usb']], [[0]]])
})

test('second outputs hold the audio session against the audio library while they are enabled', async () => {
  const { audioOutputs, AudioManager } = createAdapter()
  for (const isEnabled of [true, false]) {
    await audioOutputs.setSecondOutputsEnabled(isEnabled)
    assert.deepEqual([audioOutputs.isSessionHeld(), AudioManager.disableSessionManagement.mock.callCount()], [isEnabled, 1])
  }
})
