import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAlerts } from '#core/shoot/session/session-problems.js'
import { createRecordingRig } from '#test/support/recording-rig.js'

test('a call that takes only the microphone does not end the clip, and both phones say so', async (context) => {
  const { host, camera, time, ...rig } = await createRecordingRig(context)
  await rig.startTake(2000)
  for (const expectedCodes of [['session/camera-microphone-interrupted'], []]) {
    camera.services.camera.setMicrophoneInterrupted(expectedCodes.length > 0)
    await time.advanceClock(2000)
    for (const device of [host, camera]) {
      assert.deepEqual(device.select(selectAlerts).map(({ code }) => code), expectedCodes)
    }
  }
  await rig.stopTake()
  assert.equal((await rig.waitUntilReady()).clips.length, 1)
})
