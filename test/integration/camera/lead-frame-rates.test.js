import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectCamera, selectLensFpsValues } from '#core/capture/camera/camera-slice.js'
import { createFakeCapabilities } from '#test/fakes/fake-camera.js'
import { createRecordingRig } from '#test/support/recording-rig.js'

test('a Lead is offered every rate of its lens, whatever the rate of its shoot', async (t) => {
  const capabilities = createFakeCapabilities({ fpsValues: [25, 30, 120] })
  const { host } = await createRecordingRig(t, { hostRole: 'lead', host: { cameraOptions: { capabilities } } })
  assert.deepEqual([host.select(selectCamera).takeFps, host.select(selectLensFpsValues)], [30, [25, 30, 120]])
})
