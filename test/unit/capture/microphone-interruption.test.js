import assert from 'node:assert/strict'

import { SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { testOnPhone } from './phone-test.js'

testOnPhone('ios', 'each change of a microphone interruption is reported once, and again after reopening', async (rig) => {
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
