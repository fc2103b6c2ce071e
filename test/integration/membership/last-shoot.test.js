import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectLastShoot, selectMembershipProblem } from '#core/peers/membership/membership-slice.js'
import { createPairingRig } from '#test/support/pairing-rig.js'

for (const deletingIndex of [0, 1]) {
  test(`a ${deletingIndex ? 'host' : 'camera'} whose only peer deleted it has no last shoot`, async () => {
    const rig = createPairingRig()
    const phones = await rig.createShoot('deck', 'camera')
    const deleted = phones[1 - deletingIndex]
    phones[deletingIndex].devices.deleteTrustedDevice(deleted.id)
    await rig.time.advanceClock(2000)
    await rig.restartApp(deleted)
    assert.deepEqual([deleted.select(selectLastShoot), deleted.membership.resumeLastShoot()], [null, null])
  })
}

test('a Lead with only a Remote has a last shoot, until it deletes that Remote', async () => {
  const rig = createPairingRig()
  const [host, remote] = await rig.createShoot('lead', 'remote')
  await rig.time.advanceClock(100)
  await rig.restartApp(host)
  assert.equal(host.membership.resumeLastShoot(), 'lead')
  await rig.waitForConnection(remote, host)

  await host.devices.deleteTrustedDevice(remote.id)
  assert.equal(host.select(selectLastShoot), null)
})

test('a camera that left stays in the last shoot when another member reconnects', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera', 'camera', 'remote')
  camera.membership.leaveHost()
  await rig.time.advanceClock(1000)
  host.services.link.dropConnections()
  await rig.time.advanceClock(5000)
  assert.equal(host.select(selectLastShoot).cameraCount, 2)
})

test('members learn that their host ended the shoot, and rejoin when it is opened again', async () => {
  const rig = createPairingRig()
  const [host, ...members] = await rig.createShoot('deck', 'camera', 'remote')
  host.membership.leaveRole()
  await rig.time.advanceClock(10_000)
  const expected = { code: 'membership/shoot-ended', params: { name: host.name } }
  for (const member of members) {
    assert.deepEqual(member.select(selectMembershipProblem), expected)
    assert.deepEqual(member.controllers.linkStatus.listConnections()[0].problem, expected)
    await member.controllers.session.startTake()
    assert.deepEqual(member.listShownNoticeCodes(), [expected.code])
  }

  host.membership.resumeLastShoot()
  for (const member of members) await rig.waitForConnection(member, host)
  assert.deepEqual(members.map((member) => member.select(selectMembershipProblem)), [null, null])
})
