// The phone adapters for audio and video playback, on the native fakes.

import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { setImmediate as flushMicrotasks } from 'node:timers/promises'

import { AUDIO_OUTPUTS_MODULE } from '#platform/audio-outputs/audio-outputs-module.js'
import { CAPTURE_MODULE } from '#platform/camera/capture-module.js'
import { createAudio } from '#platform/playback/audio.js'
import { createPlayerHandle } from '#platform/playback/player-handle.js'
import { createAdapterRig } from '#test/fakes/media/adapter-rig.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

const AUDIO_API_PATH = './node_modules/react-native-audio-api/lib/module'

function createAudioRig (context, { resumeError } = {}) {
  const { host, phone, services, loadNativeModule } = createAdapterRig({ platform: 'ios' })
  host.getModule('AudioAPIModule').install()
  globalThis.AudioEventEmitter = host.global.AudioEventEmitter
  context.after(() => delete globalThis.AudioEventEmitter)
  const AudioManager = host.loadLibrary(`${AUDIO_API_PATH}/system/AudioManager.js`).default
  function AudioContext ({ sampleRate }) {
    return Object.assign(host.global.createAudioContext(sampleRate), resumeError && {
      resume: () => Promise.reject(resumeError)
    })
  }
  return { audio: createAudio({ ...services, AudioContext, AudioManager }), phone, loadNativeModule }
}

test('holders share one context, which runs and has the audio focus until the last release', async (context) => {
  const { audio, phone } = createAudioRig(context)
  const leases = [await audio.acquireContext(), await audio.acquireContext()]
  assert.equal(leases[0].context, leases[1].context)
  for (const [index, expectedState] of ['running', 'suspended'].entries()) {
    leases[index].release()
    await flushMicrotasks()
    assert.deepEqual([leases[0].context.state, phone.isObservingAudioInterruptions], [expectedState, index === 0])
  }
})

const SESSION_USERS = {
  'the microphone': ({ loadNativeModule }) => loadNativeModule(CAPTURE_MODULE).startMicrophone(),
  'second outputs': ({ loadNativeModule }) => loadNativeModule(AUDIO_OUTPUTS_MODULE).setSecondOutputsEnabled(true)
}

for (const [name, startUser] of Object.entries(SESSION_USERS)) {
  for (const order of ['before', 'after']) {
    test(`playback that starts ${order} ${name} leaves the audio session alone`, async (context) => {
      const rig = createAudioRig(context)
      const setCategory = context.mock.method(rig.phone.audioSession, 'setCategory')
      const steps = [() => rig.audio.acquireContext(), () => startUser(rig)]
      for (const runStep of order === 'before' ? steps : steps.reverse()) await runStep()
      assert.equal(setCategory.mock.callCount(), 0)
    })
  }
}

test('a context that cannot start rejects with audio/unavailable', async (context) => {
  const { audio } = createAudioRig(context, { resumeError: new Error('scripted') })
  await assert.rejects(audio.acquireContext(), { code: 'audio/unavailable' })
})

test('only the start of an interruption and an unplugged device are reported', async (context) => {
  const { audio, phone } = createAudioRig(context)
  const listener = mock.fn()
  const unsubscribe = audio.onInterruption(listener)
  async function emitSystemEvents () {
    for (const isOn of [true, false]) {
      phone.setControls({ isMicrophoneInUse: isOn, audioOutputs: { hasHeadphones: isOn } })
    }
    phone.audioSession.reportCategoryChange()
    await flushMicrotasks()
  }
  await audio.acquireContext()
  await emitSystemEvents()
  unsubscribe()
  await emitSystemEvents()
  assert.equal(listener.mock.callCount(), 2)
})

for (const [platform, expectedSeconds] of [['ios', [0.01, 1.01]], ['android', [0, 0.99]]]) {
  test(`a seek on ${platform} aims at the frame, and resolves with or without onSeek`, async () => {
    const time = createVirtualTime()
    const seek = mock.fn()
    const handle = createPlayerHandle({ getControls: () => ({ seek }), clock: time.createClock(), platform })
    await time.advanceUntilSettled(handle.seekToFrame(0, 25))
    await Promise.all([handle.seekToFrame(25, 25), handle.handleSeek()])
    assert.deepEqual(seek.mock.calls.map((call) => call.arguments[0]), expectedSeconds)
  })
}
