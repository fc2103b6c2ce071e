// Phones that change roles or hosts while a proxy is pending between them.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectPendingHosts } from '#core/library/transfers/pending-hosts.js'
import { selectLastShoot, selectMembers, selectMembershipProblem } from '#core/peers/membership/membership-slice.js'
import { setUpRollingShoot } from '#test/integration/session/session-fixtures.js'
import { listRecordings } from '#test/support/recording-rig.js'
import { selectUnpairMessage } from '#views/components/devices/unpair-message.js'
import { selectLeaveWarning } from '#views/components/role-screen/leave-warning.js'

// The transcode lasts as long as the take, so the proxy is still pending after Cut.
const SLOW_CAMERA = { tier: 'pro', cameraOptions: { supportsLiveProxy: false }, transcoderOptions: { speed: 1 } }

const listSlots = (host) => host.select(selectMembers).map(({ deviceId, slot }) => [deviceId, slot])
const listPendingHosts = (device) => device.select(selectPendingHosts)

async function setUpPendingProxy (context, otherCameras = []) {
  const shoot = await setUpRollingShoot(context, { cameras: [SLOW_CAMERA, ...otherCameras] })
  await shoot.time.advanceClock(5000)
  await shoot.host.controllers.session.stopTake()
  await shoot.time.advanceClock(1500)
  assert.equal(listPendingHosts(shoot.camera).length, 1)
  return shoot
}

for (const isSwapped of [false, true]) {
  for (const [hostRole, memberRole] of [['lead', 'camera'], ['lead', 'remote'], ['deck', 'camera']]) {
    const senderRole = isSwapped ? hostRole : memberRole
    test(`a ${hostRole} and a ${memberRole} record while the ${senderRole} has a pending proxy`, async (context) => {
      const { time, ...shoot } = await setUpPendingProxy(context)
      const phones = isSwapped ? [shoot.camera, shoot.host] : [shoot.host, shoot.camera]
      const [host, member] = phones
      for (const phone of phones) phone.controllers.membership.leaveRole()
      await time.advanceClock(1000)
      let lossCount = 0
      for (const phone of phones) phone.runtime.hub.onPeerLost(() => { lossCount++ })
      host.controllers.membership.enterRole(hostRole)
      member.controllers.membership.enterRole(memberRole)
      member.controllers.membership.joinHost(host.id)
      await time.advanceClock(5000)
      member.controllers.session.startTake()
      await time.advanceClock(4000)
      member.controllers.session.stopTake()
      await time.advanceUntil(() => host.select(selectAllTakes).every(({ status }) => status === 'ready'))

      assert.deepEqual([lossCount, ...phones.map((phone) => phone.select(selectMembershipProblem))], [0, null, null])
      const recordings = listRecordings(memberRole === 'camera' ? member : host)
      assert.deepEqual(recordings.map(({ status }) => status), ['complete', 'complete'])
    })
  }
}

test('with a pending proxy, leaving and Forget warn, and the host stays listed until it is sent', async (context) => {
  const { rig, time, host, camera } = await setUpPendingProxy(context)
  assert.equal(camera.select(selectLeaveWarning), 'upload')
  host.services.link.setInRange(false)
  await time.advanceClock(7000)
  assert.equal(camera.select(selectLeaveWarning), 'pendingUpload')
  assert.match(camera.select(selectUnpairMessage, host.id), /^1 copy is waiting for .*Phone 1/)
  assert.match(host.select(selectUnpairMessage, camera.id), /^A take here still waits/)

  await camera.controllers.devices.deleteTrustedDevice(host.id)
  const otherHost = await rig.addDevice()
  otherHost.controllers.membership.enterRole('deck')
  await rig.pairDevice(otherHost, camera)
  await camera.restartApp()
  assert.deepEqual(listPendingHosts(camera), [{ deviceId: host.id, name: null, isTrusted: false, clipCount: 1 }])

  host.services.link.setInRange(true)
  await rig.pairDevice(host, camera)
  await time.advanceUntil(() => listPendingHosts(camera).length === 0)
  assert.deepEqual([host.select(selectAllTakes)[0].status, camera.select(selectLeaveWarning)], ['ready', null])
})

for (const hasJoinedSince of [false, true]) {
  test(`reopening a take’s shoot keeps a missing camera’s slot (hasJoinedSince ${hasJoinedSince})`, async (context) => {
    const { time, host, cameras: [missingCamera, camera] } = await setUpPendingProxy(context, [{}])
    const { membership } = host.controllers
    const expectedSlots = listSlots(host)
    missingCamera.services.link.setInRange(false)
    membership.leaveRole()
    if (hasJoinedSince) {
      membership.enterRole('remote')
      membership.joinHost(camera.id)
      membership.leaveRole()
    }

    membership.reopenShoot({ role: 'lead', cameras: host.select(selectAllTakes)[0].cameras })
    await time.advanceUntil(() => host.runtime.hub.getPeer(camera.id))
    assert.deepEqual([listSlots(host), host.select(selectLastShoot).cameraCount], [expectedSlots, 3])
  })
}

test('a camera that was stopped on its own screen warns of its proxy, and not of a recording', async (context) => {
  const { time, camera } = await setUpRollingShoot(context, { cameras: [SLOW_CAMERA] })
  camera.services.link.setInRange(false)
  assert.equal(camera.select(selectLeaveWarning), 'memberTake')
  camera.controllers.session.stopLocalRecording()
  await time.advanceClock(7000)
  assert.equal(camera.select(selectLeaveWarning), 'pendingUpload')
})

test('a camera warns of its proxy while its file is still being closed', async (context) => {
  const { time, camera } = await setUpRollingShoot(context, { cameras: [SLOW_CAMERA] })
  camera.services.link.setInRange(false)
  await time.advanceClock(7000)
  camera.controllers.session.stopLocalRecording()
  assert.deepEqual(listRecordings(camera).map(({ status }) => status), ['recording'])
  assert.equal(camera.select(selectLeaveWarning), 'pendingUpload')
})

test('a host warns of a proxy on a camera that is out of range, but not in a later session', async (context) => {
  const { time, host, camera } = await setUpRollingShoot(context)
  camera.services.link.setInRange(false)
  await time.advanceClock(7000)
  await host.controllers.session.stopTake()
  await time.advanceClock(3000)
  assert.equal(host.select(selectLeaveWarning), 'pendingDownload')

  host.controllers.membership.leaveRole()
  await time.advanceClock(1000)
  host.controllers.membership.enterRole('lead')
  await time.advanceClock(1000)
  assert.equal(host.select(selectLeaveWarning), null)
})
