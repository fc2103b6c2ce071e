import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { createPairingRig, listMembers, listTrustedIds } from '#test/support/pairing-rig.js'

test('deleting a Device on either side disconnects at once, and the other side learns of it', async () => {
  for (const deletingIndex of [0, 1]) {
    const rig = createPairingRig()
    const phones = await rig.createShoot('deck', 'camera')
    const [deleting, deleted] = [phones[deletingIndex], phones[1 - deletingIndex]]
    deleting.devices.deleteTrustedDevice(deleted.id)
    assert.deepEqual([deleting.hub.listPeers(), selectLastShoot(deleting.getState())], [[], null])

    await rig.time.advanceClock(1000)
    assert.deepEqual([deleted.hub.listPeers(), deleted.listShownNoticeCodes()], [[], ['pairing/not-paired']])
    for (const phone of phones) await rig.restartApp(phone)
    assert.deepEqual(phones.flatMap(listTrustedIds), [])
  }
})

test('a new name survives a restart and reaches the peer’s Device, and an empty one is refused', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  await camera.devices.renameLocalDevice('  Wide\nshot ')
  await camera.devices.renameLocalDevice(' \u202e ')
  assert.deepEqual(camera.listShownNoticeCodes(), ['devices/empty-name'])

  await rig.restartApp(camera)
  camera.membership.resumeLastShoot()
  await rig.waitForConnection(camera, host)
  assert.deepEqual(listMembers(host), [[1, 'Wide shot', 'connected']])
  assert.equal(host.getState().devices.trustedDevices[0].name, 'Wide shot')
})

test('an unreadable keychain is reported and blocks pairing, and loses neither the key nor a pairing', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  const { id } = camera
  camera.services.secretStore.setReadError(new AppError('devices/keychain-unavailable', 'device is locked'))
  await rig.restartApp(camera)
  assert.deepEqual(camera.listShownNoticeCodes(), ['devices/keychain-unavailable'])
  assert.equal(camera.membership.resumeLastShoot(), 'camera')
  await rig.time.advanceClock(1000)
  camera.pairing.openPairing()
  assert.equal(camera.getState().pairing.blockingProblem.code, 'devices/keychain-unavailable')

  camera.services.secretStore.setReadError(null)
  await rig.restartApp(camera)
  camera.membership.resumeLastShoot()
  await rig.waitForConnection(camera, host)
  assert.equal(camera.id, id)
})

test('a Device that cannot be saved is reported, and the shoot goes on', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.addPhones('deck', 'camera')
  host.services.keyValueStore.setWriteError(new AppError('storage/full', 'no space left'))
  await rig.pairPhones(camera, host)

  assert.deepEqual([host.listShownNoticeCodes(), listMembers(host)], [['storage/full'], [[1, 'Phone 2', 'connected']]])
})
