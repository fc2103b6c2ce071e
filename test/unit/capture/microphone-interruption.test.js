import assert from 'node:assert/strict'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { testOnPhone } from './phone-test.js'

testOnPhone('ios', 'a microphone interruption’s start or end is reported once, and after a reopen', async (rig) => {
  const { camera, phone } = rig
  const states = []
  const emitState = (isInterrupted) => phone.emitCaptureEvent('captureMicrophoneState', { isInterrupted })
  camera.onEvent(({ type, isInterrupted }) => type === 'microphoneInterruptionChanged' && states.push(isInterrupted))
  await camera.open(SETTINGS)
  for (const isInterrupted of [false, true, true, false, true]) emitState(isInterrupted)
  await rig.waitUntil(() => states.length === 3)
  await camera.close()
  await camera.open(SETTINGS)
  emitState(true)
  await rig.waitUntil(() => states.length > 3)
  assert.deepEqual(states, [true, false, true, true])
})

for (const platform of ['ios', 'android']) {
  testOnPhone(platform, 'a call that takes only the microphone does not end the recording', async (rig) => {
    const { camera, clock, phone } = rig
    const eventTypes = []
    await camera.open(SETTINGS)
    const { firstFrameUs } = await rig.startRecording()
    camera.onEvent(({ type }) => eventTypes.push(type))
    for (const isMicrophoneInUse of [true, false]) {
      phone.setControls({ isMicrophoneInUse })
      await waitForDelay(clock, 2000)
    }

    assert.deepEqual(eventTypes, ['microphoneInterruptionChanged', 'microphoneInterruptionChanged'])
    const { durationUs } = await camera.stopRecording({ stopAtUs: firstFrameUs + 5e6 })
    assert.equal(Math.round(durationUs / 1e6), 5)
  })

  testOnPhone(platform, 'a camera opens and records during a call, and reports the lost microphone', async (rig) => {
    rig.setControls({ isMicrophoneInUse: true })
    await rig.camera.open(SETTINGS)
    await rig.startRecording()
    await rig.waitUntil(() => rig.events.some(({ isInterrupted }) => isInterrupted))
  })
}

testOnPhone('ios', 'a recording mutes the system sounds until it ends, unless it needs haptics', async (rig) => {
  const { areHapticsAndSoundsMuted } = rig.phone.audioSession
  await rig.camera.open(SETTINGS)
  for (const needsHaptics of [false, true]) {
    await rig.startRecording({ needsHaptics })
    assert.equal(areHapticsAndSoundsMuted(), !needsHaptics)
    await rig.stopRecording()
    assert.equal(areHapticsAndSoundsMuted(), false)
  }
})

testOnPhone('android', 'a recording mutes the system sounds until it ends, even if it needs haptics', async (rig) => {
  await rig.camera.open(SETTINGS)
  for (const needsHaptics of [false, true]) {
    await rig.startRecording({ needsHaptics })
    assert.equal(rig.phone.areSystemSoundsMuted, true)
    await rig.stopRecording()
    assert.equal(rig.phone.areSystemSoundsMuted, false)
  }
})
