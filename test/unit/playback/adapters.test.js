// The phone adapters for sound and video, on stand-ins written from the libraries' source.

import assert from 'node:assert/strict'
import { mock, test } from 'node:test'
import { setImmediate as flushMicrotasks } from 'node:timers/promises'

import { createAudio } from '#platform/playback/audio.js'
import { createPlayerHandle } from '#platform/playback/player-handle.js'
import { createFakeLogger } from '#test/fakes/fake-system.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'

function createAudioRig ({ resumeError } = {}) {
  const listeners = new Map()
  const AudioManager = {
    disableSessionManagement: mock.fn(),
    setAudioSessionOptions: mock.fn(),
    observeAudioInterruptions: mock.fn(),
    addSystemEventListener (name, listener) {
      listeners.set(name, listener)
      return { remove: () => listeners.delete(name) }
    }
  }
  class AudioContext {
    async suspend () { this.state = 'suspended' }
    async resume () {
      if (resumeError) throw resumeError
      this.state = 'running'
    }
  }
  const isSessionHeld = mock.fn(() => false)
  const audio = createAudio({ AudioContext, AudioManager, isSessionHeld, logger: createFakeLogger() })
  return { audio, AudioManager, isSessionHeld, listeners }
}

test('holders share one context, which runs until the last release', async () => {
  const { audio, AudioManager } = createAudioRig()
  const leases = [
    await audio.acquireContext({ isCameraOpen: false }),
    await audio.acquireContext({ isCameraOpen: false })
  ]
  assert.equal(leases[0].context, leases[1].context)
  for (const [index, expectedState] of ['running', 'suspended'].entries()) {
    leases[index].release()
    await flushMicrotasks()
    assert.equal(leases[0].context.state, expectedState)
  }
  assert.deepEqual(AudioManager.observeAudioInterruptions.mock.calls.flatMap((call) => call.arguments), [true, false])
})

test('a microphone that runs without a camera keeps the audio session', async () => {
  const { audio, AudioManager, isSessionHeld } = createAudioRig()
  isSessionHeld.mock.mockImplementation(() => true)
  await audio.acquireContext({ isCameraOpen: false })
  assert.equal(AudioManager.setAudioSessionOptions.mock.callCount(), 0)
})

test('an open camera keeps the audio session', async () => {
  const { audio, AudioManager: { disableSessionManagement, setAudioSessionOptions } } = createAudioRig()
  await audio.acquireContext({ isCameraOpen: true })
  assert.deepEqual([disableSessionManagement.mock.callCount(), setAudioSessionOptions.mock.callCount()], [1, 0])
})

test('a context that cannot start rejects with audio/unavailable', async () => {
  const { audio } = createAudioRig({ resumeError: new Error('scripted') })
  await assert.rejects(audio.acquireContext({ isCameraOpen: false }), { code: 'audio/unavailable' })
})

test('only the start of an interruption and an unplugged device are reported', () => {
  const { audio, listeners } = createAudioRig()
  const listener = mock.fn()
  const unsubscribe = audio.onInterruption(listener)
  for (const type of ['began', 'ended']) listeners.get('interruption')({ type })
  for (const reason of ['OldDeviceUnavailable', 'CategoryChange']) listeners.get('routeChange')({ reason })
  unsubscribe()
  assert.deepEqual([listener.mock.callCount(), listeners.size], [2, 0])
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
