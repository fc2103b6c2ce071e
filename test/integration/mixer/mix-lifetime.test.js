// A mix belongs to one camera in one shoot.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectMixerChannels, selectPlayingChannels } from '#core/realtime/mixer/mixer-selectors.js'

import { setUpMixerShoot } from './mixer-rig.js'

const listPlayingSlots = (device) => device.select(selectPlayingChannels).map(({ slot }) => slot)

test('Solo ends when its camera is removed', async (context) => {
  const { host, cameras, mixer } = await setUpMixerShoot(context, { cameras: [{}, {}] })
  mixer.setEnabled(1, true)
  mixer.setSoloSlot(2)
  host.controllers.membership.removeMember(cameras[1].id)
  assert.deepEqual(listPlayingSlots(host), [1])
})

test('a Remote starts its host’s next shoot in silence', async (context) => {
  const { time, host, remotes: [remote] } = await setUpMixerShoot(context, { remotes: [{}] })
  remote.controllers.mixer.setEnabled(1, true)
  assert.deepEqual(listPlayingSlots(remote), [1])
  host.controllers.membership.leaveRole()
  host.controllers.membership.resumeLastShoot()
  await time.advanceClock(10_000)
  assert.deepEqual([remote.select(selectMixerChannels)[0].linkState, listPlayingSlots(remote)], ['ready', []])
})

test('a suspension keeps the mix, which stays paused if the headphones were pulled meanwhile', async (context) => {
  const { host, mixer } = await setUpMixerShoot(context)
  host.services.audioOutputs.setOutputs({ hasHeadphones: true })
  mixer.setEnabled(1, true)
  const [endFirst, endSecond] = [mixer.suspendMonitoring(), mixer.suspendMonitoring()]
  endFirst()
  assert.deepEqual(listPlayingSlots(host), [])
  endSecond()
  assert.deepEqual(listPlayingSlots(host), [1])

  const endThird = mixer.suspendMonitoring()
  host.services.audioOutputs.setOutputs({ hasHeadphones: false })
  endThird()
  assert.deepEqual(listPlayingSlots(host), [])
})
