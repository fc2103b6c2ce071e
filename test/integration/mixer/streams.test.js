// Which device streams audio to which, and when.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { MESSAGE_TYPES } from '#core/message-types.js'
import { selectMixerChannels } from '#core/realtime/mixer/mixer-selectors.js'
import { selectSwitches } from '#core/shoot/session/session-selectors.js'
import { startPreviewSource } from '#test/support/preview-source.js'

import { isSendingAudio, setUpMixerShoot } from './mixer-rig.js'

const AUDIO_BYTES_PER_SECOND = 32_000

/** Returns the live payload totals that `devices` receive on the two live channels. */
function countMediaBytes (devices) {
  const totals = { audio: 0, preview: 0 }
  for (const [type, { channel }] of Object.entries(MESSAGE_TYPES).filter(([, { channel }]) => channel in totals)) {
    for (const { runtime } of devices) {
      runtime.hub.onMessage(type, ({ payload }) => { totals[channel] += payload.length })
    }
  }
  return totals
}

test('a Deck shoot carries no preview bytes, and no audio bytes with monitoring off', async (context) => {
  const { time, network, devices, host, cameras, mixer } =
    await setUpMixerShoot(context, { cameras: [{}, {}], remotes: [{}] })
  for (const camera of cameras) startPreviewSource(camera.services)
  const totals = countMediaBytes(devices)
  let wireBytes = 0
  network.onBytes(({ bytes }) => { wireBytes += bytes.length })

  await time.advanceClock(2000)
  assert.ok(wireBytes < AUDIO_BYTES_PER_SECOND / 2, `wireBytes ${wireBytes}`)
  host.controllers.session.startTake()
  await time.advanceClock(1500)
  host.controllers.session.switchAngle({ slot: 2 })
  await time.advanceClock(1500)
  assert.equal(host.select(selectSwitches).length, 1)
  assert.deepEqual(totals, { audio: 0, preview: 0 })

  mixer.setEnabled(2, true)
  await time.advanceClock(1000)
  assert.ok(Math.abs(totals.audio / AUDIO_BYTES_PER_SECOND - 1) < 0.05, `audio bytes ${totals.audio}`)
  assert.deepEqual([cameras.map(isSendingAudio), totals.preview], [[false, true], 0])
})

test('a camera sends one stream however many listen, until the last listener stops', async (context) => {
  const { time, host, cameras: [camera], remotes } = await setUpMixerShoot(context, { remotes: [{}, {}] })
  const [hostTotals, listenerTotals, otherTotals] = [host, ...remotes].map((device) => countMediaBytes([device]))
  for (const { controllers } of [host, remotes[0]]) controllers.mixer.setEnabled(1, true)
  await time.advanceClock(10_000)
  const seconds = [hostTotals, listenerTotals, otherTotals].map(({ audio }) =>
    Math.round(audio / AUDIO_BYTES_PER_SECOND))
  assert.deepEqual(seconds, [10, 10, 0])

  host.controllers.mixer.setEnabled(1, false)
  await time.advanceClock(20)
  assert.equal(isSendingAudio(camera), true)
  remotes[0].controllers.mixer.setVolume(1, 0)
  await time.advanceClock(20)
  assert.equal(isSendingAudio(camera), false)
  await time.advanceUntil(() => host.services.audio.leases.size + remotes[0].services.audio.leases.size === 0)
})

for (const lostName of ['host', 'remote']) {
  test(`a camera stops sending while the ${lostName} is out of range, and resumes when it returns`, async (context) => {
    const { time, host, cameras: [camera], remotes: [remote] } = await setUpMixerShoot(context, { remotes: [{}] })
    const { link } = { host, remote }[lostName].services
    remote.controllers.mixer.setEnabled(1, true)
    await time.advanceUntil(() => isSendingAudio(camera))

    link.setInRange(false)
    await time.advanceUntil(() => !isSendingAudio(camera), { timeoutMs: 4100 })
    await time.advanceUntil(() => !remote.runtime.hub.getPeer(host.id))
    assert.equal(remote.select(selectMixerChannels)[0].linkState, 'lost')

    const listener = context.mock.fn()
    remote.services.audio.onBlock(listener)
    link.setInRange(true)
    await time.advanceUntil(() => listener.mock.callCount() > 10)
  })
}

test('on Bluetooth alone no audio is requested, and the channel shows why', async (context) => {
  const { time, host, cameras: [camera], mixer } = await setUpMixerShoot(context, { conditions: { transport: 'ble' } })
  mixer.setEnabled(1, true)
  await time.advanceClock(2000)
  assert.deepEqual([isSendingAudio(camera), host.select(selectMixerChannels)[0].linkState], [false, 'bluetooth'])
})

test('a chunk for another camera’s slot is ignored, and a malformed one causes no error', async (context) => {
  const { time, host, cameras, mixer } = await setUpMixerShoot(context, { cameras: [{}, {}] })
  mixer.setEnabled(1, true)
  await time.advanceClock(200)
  cameras[0].services.camera.subscribers.AudioSamples.clear()
  await time.advanceClock(200)
  const blockLengths = []
  host.services.audio.onBlock(({ samples }) => blockLengths.push(samples.length))
  const sendChunk = (camera, byteCount, capturedAtUs) =>
    camera.runtime.hub.sendMessage(
      host.id, 'mixer/chunk', { slot: 1, sequence: 0, capturedAtUs }, new Uint8Array(byteCount)
    )

  sendChunk(cameras[1], 800, 0)
  sendChunk(cameras[0], 0, Number.MIN_SAFE_INTEGER)
  sendChunk(cameras[0], 601, Number.MAX_SAFE_INTEGER)
  await time.advanceClock(100)
  assert.deepEqual(blockLengths, [300])
})
