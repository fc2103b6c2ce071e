import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createRecordingRig, createSoloRig } from '#test/support/recording-rig.js'

async function readNeedsHaptics (context, { device, time }) {
  const startRecording = context.mock.method(device.services.camera, 'startRecording')
  device.controllers.session.startTake()
  await time.advanceClock(1000)
  return startRecording.mock.calls.map(({ arguments: [options] }) => options.needsHaptics)
}

test('only a Lead, for its switcher, keeps haptics while it records', async (context) => {
  const { host, time } = await createRecordingRig(context, { hostRole: 'lead' })
  assert.deepEqual(await readNeedsHaptics(context, { device: host, time }), [true])
  assert.deepEqual(await readNeedsHaptics(context, await createSoloRig(context)), [false])
})
