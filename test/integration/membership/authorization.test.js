import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { sendForbiddenMessage } from '#test/support/forbidden-message.js'
import { createPairingRig } from '#test/support/pairing-rig.js'

async function recordTake (rig, host, runDuringTake = () => {}) {
  await rig.time.advanceClock(2000)
  host.controllers.session.startTake()
  await rig.time.advanceClock(2000)
  await runDuringTake()
  await rig.time.advanceClock(3000)
  host.controllers.session.stopTake()
  await rig.time.advanceUntil(() => host.select(selectAllTakes)[0].status === 'ready')
  return host.select(selectAllTakes)[0]
}

test('a camera or Remote that sends a host’s message is disconnected, and is not obeyed', async () => {
  const rig = createPairingRig()
  const [host, ...senders] = await rig.createShoot('deck', 'camera', 'remote')
  const take = await recordTake(rig, host)
  const messages = { 'session/release': { takeId: take.id }, 'preview/request': { format: null } }
  const deliveredTypes = []

  for (const [type, body] of Object.entries(messages)) {
    host.hub.onMessage(type, () => deliveredTypes.push(type))
    for (const sender of senders) {
      sendForbiddenMessage(sender.hub, host.id, type, body)
      await rig.time.advanceUntil(() => host.hub.getPeer(sender.id) === null, { timeoutMs: 100 })
      assert.match(host.services.logger.warnings.at(-1).error.message, /may not send/)
      await rig.time.advanceClock(1000)
      assert.deepEqual(sender.hub.listPeers().map(({ deviceId }) => deviceId), [host.id])
    }
  }
  assert.deepEqual(deliveredTypes, [])
})

test('a camera or Remote that requests another camera’s proxy gets none of it', async () => {
  const rig = createPairingRig()
  const [host, otherCamera, ...senders] = await rig.createShoot('deck', 'camera', 'camera', 'remote')
  const take = await recordTake(rig, host)
  const { proxyId, proxyPath } = take.clips.find(({ deviceId }) => deviceId === otherCamera.id)

  for (const sender of senders) {
    const answerTypes = []
    for (const type of ['file/chunk', 'file/error']) sender.hub.onMessage(type, () => answerTypes.push(type))
    for (const fileId of [proxyId, proxyPath]) {
      sender.hub.sendMessage(host.id, 'file/request', { fileId, requestId: 1, offset: 0, limitOffset: 1000 })
    }
    await rig.time.advanceClock(1000)
    assert.deepEqual(answerTypes, ['file/error', 'file/error'])
  }
})

test('a camera that pairs during a take records a clip of it, and deleting its Device keeps the take', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.addPhones('lead', 'camera')
  const take = await recordTake(rig, host, () => rig.pairPhones(camera, host))
  const clip = take.clips.find(({ deviceId }) => deviceId === camera.id)
  assert.equal(clip.slot, 2)

  await host.devices.deleteTrustedDevice(camera.id)
  await rig.restartApp(host)
  assert.deepEqual(host.select(selectAllTakes), [take])
  assert.ok((await host.services.mediaStore.get(clip.proxyPath)).length > 0)
})
