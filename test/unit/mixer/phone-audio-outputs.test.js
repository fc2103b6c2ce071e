import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AUDIO_OUTPUTS_MODULE } from '#platform/audio-outputs/audio-outputs-module.js'
import { createPhoneAudioOutputs } from '#platform/audio-outputs/phone-audio-outputs.js'
import { createAdapterRig } from '#test/fakes/media/adapter-rig.js'

const USB_OUTPUT = { id: 'usb', name: 'Interface 3–4' }

function createAdapter (platform) {
  const { phone, services, loadNativeModule } = createAdapterRig({ platform })
  phone.setControls({ audioOutputs: { hasHeadphones: true, secondOutputs: [USB_OUTPUT] } })
  return {
    phone, audioOutputs: createPhoneAudioOutputs({ ...services, outputsModule: loadNativeModule(AUDIO_OUTPUTS_MODULE) })
  }
}

test('a block crosses as little-endian floats with its gain, and a reopened output has a new handle', async () => {
  const { audioOutputs, phone } = createAdapter('android')
  const [oldOutput, output] = [await audioOutputs.openSecondOutput('usb'), await audioOutputs.openSecondOutput('usb')]
  oldOutput.close()
  output.setLevels({ gain: 0.5, pan: 0 })
  output.playBlock({ samples: Float32Array.of(0, -32768), startSample: 1200 })

  const openOutputs = [...phone.openOutputs].map(([handle, { outputId, blocks }]) => ({ handle, outputId, blocks }))
  assert.deepEqual(openOutputs, [
    { handle: 1, outputId: 'usb', blocks: [{ startSample: 1200, samples: Float32Array.of(0, -0.5) }] }
  ])
})

test('an iPhone has second outputs only while they are enabled', async () => {
  const { audioOutputs } = createAdapter('ios')
  for (const isEnabled of [true, false]) {
    await audioOutputs.setSecondOutputsEnabled(isEnabled)
    assert.deepEqual((await audioOutputs.getOutputs()).secondOutputs, isEnabled ? [USB_OUTPUT] : [])
  }
})
