import assert from 'node:assert/strict'
import { test } from 'node:test'

import { collectTake, disconnectCamera, reconnectCamera } from '#test/integration/session/session-fixtures.js'

import { setUpVoiceShoot } from './voice-fixtures.js'

const countPhotos = ({ rig }) =>
  rig.devices.map(({ services }) => services.photoLibrary.files.filter(({ type }) => type === 'photo').length)

test('"cheese" heard by every phone takes one photo on each, and the take is not interrupted', async (context) => {
  const shoot = await setUpVoiceShoot(context, { cameras: [{}, {}, {}], delaysMs: [2500, 100, 100, 7000] })
  shoot.rig.network.setConditions({ lossRate: 0.1 })
  await shoot.host.controllers.session.startTake()
  await shoot.time.advanceClock(2000)
  await shoot.speakPhrase('cheese')
  await shoot.speakPhrase('cheese', 16_000)

  assert.deepEqual(countPhotos(shoot), [2, 2, 2, 2])
  assert.deepEqual(shoot.listShownNoticeCodes().filter((code) => code.startsWith('voice/')), [])
  const { clips, durationMs } = await collectTake(shoot)
  assert.deepEqual(clips.map((clip) => durationMs - clip.durationMs < 500), [true, true, true, true])
})

test('"cheese" heard only by a Remote reaches the cameras of a Deck', async (context) => {
  const shoot = await setUpVoiceShoot(context, {
    hostRole: 'deck', cameras: [{}, {}], remotes: [{}], delaysMs: [null, null, null, 150]
  })
  await shoot.speakPhrase('cheese', 3000)
  assert.deepEqual(countPhotos(shoot), [0, 1, 1, 0])
})

test('a camera that was out of range is named, and takes no photo when it returns', async (context) => {
  const shoot = await setUpVoiceShoot(context, { delaysMs: [150, null] })
  await disconnectCamera(shoot, shoot.camera)
  await shoot.speakPhrase('cheese', 7000)
  await reconnectCamera(shoot, shoot.camera)

  assert.deepEqual(countPhotos(shoot), [1, 0])
  assert.deepEqual(
    shoot.host.getState().notices.find(({ code }) => code === 'voice/photo-unconfirmed').params, { name: 'Phone 2' }
  )
})
