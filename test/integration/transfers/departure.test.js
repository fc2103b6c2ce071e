import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectUpload } from '#core/library/transfers/transfers-slice.js'
import {
  selectCanEveryoneLeave, selectCanMemberLeave, selectDepartureState, selectSessionRecordings
} from '#core/shoot/session/departure-selectors.js'
import { createRecordingRig } from '#test/support/recording-rig.js'
import { selectSummary, selectVisibleItem } from '#views/components/status-line/status-selectors.js'

/** The second camera has sent half of a proxy that takes 10 s. */
async function createHalfSentShoot (context) {
  const slowCamera = { cameraOptions: { supportsLiveProxy: false }, transcoderOptions: { proxyBytesPerSecond: 200e3 } }
  const rig = await createRecordingRig(context, { network: { bytesPerSecond: 200e3 }, cameras: [{}, slowCamera] })
  await rig.recordTake(10_000)
  await rig.time.advanceUntil(() => rig.getTransfer(2).fraction > 0.5)
  return { ...rig, listStates: () => rig.cameras.map((camera) => camera.select(selectDepartureState)) }
}

test('a camera shows its percentage and time left, and may leave once an ending host has its copy', async (context) => {
  const { host, cameras, time, listStates } = await createHalfSentShoot(context)
  const { fraction, secondsLeft } = cameras[1].select(selectUpload)
  assert.ok(Math.abs(fraction - 0.5) < 0.1 && Math.abs(secondsLeft - 5) <= 2, `${fraction}, ${secondsLeft}`)
  assert.deepEqual(cameras.map(({ id }) => host.select(selectCanMemberLeave, id)), [true, false])

  for (const isEnding of [true, false, true]) {
    host.controllers.transfers.setShootEnding(isEnding)
    await time.advanceClock(500)
    assert.deepEqual(listStates(), isEnding ? ['done', 'waiting'] : [null, null])
  }
  await time.advanceUntil(() => host.select(selectCanEveryoneLeave))
  host.controllers.membership.leaveRole()
  await time.advanceClock(10_000)
  assert.deepEqual([listStates(), cameras[1].select(selectUpload)], [['done', 'done'], null])
  assert.deepEqual(cameras[1].select(selectSessionRecordings).map(({ take }) => take.number), [1])
})

test('a camera’s mismatch does not hide its percentage, and shows again once the copy is sent', async (context) => {
  const { host, cameras: [, camera], time } = await createHalfSentShoot(context)
  await camera.controllers.camera.updateSettings({ resolution: '1080p' })
  await time.advanceClock(1500)
  assert.equal(camera.select(selectVisibleItem), null)
  assert.match(camera.select(selectSummary, null).title, /^Sending copy · \d+%/)

  await time.advanceUntil(() => host.select(selectCanEveryoneLeave))
  await time.advanceClock(1000)
  assert.equal(camera.select(selectVisibleItem).code, 'session/camera-resolution-differs')
})

test('a camera whose host left without its copy does not show that it may leave', async (context) => {
  const { host, time, listStates } = await createHalfSentShoot(context)
  host.controllers.membership.leaveRole()
  await time.advanceClock(30_000)
  assert.deepEqual(listStates(), ['done', 'waiting'])
})
