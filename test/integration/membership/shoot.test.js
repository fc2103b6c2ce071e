import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectLastShoot } from '#core/peers/membership/membership-slice.js'
import { createPairingRig, listMembers } from '#test/support/pairing-rig.js'

test('the last shoot resumes in one action on each phone, with the same slots and labels in any order', async () => {
  const rig = createPairingRig({ lossRate: 0.1 })
  const [host, ...members] = await rig.createShoot('lead', 'camera', 'camera', 'camera', 'remote')
  host.membership.renameMember(members[1].id, 'Guest')
  await rig.time.advanceClock(1)
  const expectedMembers = listMembers(host)
  for (const phone of [host, ...members]) await rig.restartApp(phone)

  assert.deepEqual(selectLastShoot(host.getState()), { role: 'lead', hostName: null, cameraCount: 4 })
  assert.deepEqual(selectLastShoot(members[0].getState()), { role: 'camera', hostName: 'Phone 1', cameraCount: 0 })
  assert.equal(host.membership.resumeLastShoot(), 'lead')
  for (const member of members.toReversed()) {
    member.membership.resumeLastShoot()
    await rig.waitForConnection(member, host)
  }
  assert.deepEqual(listMembers(host), expectedMembers)
  assert.deepEqual(expectedMembers[2], [3, 'Guest', 'connected'])
})

test('a new shoot reserves no slot, and a trusted camera joins it without a code in its old slot', async () => {
  const rig = createPairingRig()
  const [host, ...cameras] = await rig.createShoot('deck', 'camera', 'camera')
  for (const phone of [...cameras, host]) phone.membership.leaveRole()
  host.membership.enterRole('deck')
  assert.deepEqual(listMembers(host), [])

  cameras[1].membership.enterRole('camera')
  await rig.pickHost(cameras[1], host)
  await rig.waitForPhase('paired', cameras[1])
  assert.deepEqual(listMembers(host), [[2, 'Phone 3', 'connected']])
})

test('a camera is connected only while its user has it in the shoot', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  const expectedHost = { deviceId: host.id, name: 'Phone 1', role: 'deck', connection: 'connected' }
  assert.deepEqual(camera.getState().membership.host, expectedHost)

  camera.membership.leaveRole()
  camera.membership.enterRole('camera')
  await rig.time.advanceClock(30_000)
  assert.deepEqual([host.hub.listPeers(), listMembers(host), selectLastShoot(host.getState()).cameraCount], [[], [], 1])
  const connection = host.services.link.connect({ address: camera.services.link.address })
  await assert.rejects(rig.time.advanceUntilSettled(connection), { code: 'link/connect-failed' })
})

test('a trusted host cannot open a connection to a camera whose join screen is open', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  camera.membership.leaveHost()
  camera.pairing.openPairing()
  const authentication = host.services.link.connect({ address: camera.services.link.address })
    .then((connection) =>
      host.membership.authenticateConnection({ connection, isInitiator: true, deviceId: camera.id }))

  await assert.rejects(rig.time.advanceUntilSettled(authentication), { code: 'pairing/not-open' })
})

test('a removed camera is notified and stays disconnected, until its user joins again', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  host.membership.removeMember(camera.id)
  await rig.time.advanceClock(30_000)
  assert.deepEqual([listMembers(host), camera.listShownNoticeCodes()], [[], ['pairing/removed']])

  camera.membership.joinHost(host.id)
  await rig.waitForConnection(camera, host)
})

test('a camera that returns as a Remote frees its slot and has only a Remote’s connection', async () => {
  const rig = createPairingRig()
  const [host, phone] = await rig.createShoot('deck', 'camera')
  await rig.restartApp(phone)
  phone.membership.enterRole('remote')
  phone.membership.joinHost(host.id)
  await rig.time.advanceClock(100)

  assert.deepEqual([listMembers(host), host.hub.getPeer(phone.id).role], [[[null, 'Phone 2', 'connected']], 'remote'])
})

test('the free tier refuses Lead, unless a take that began on Pro is being continued', async () => {
  const rig = createPairingRig()
  const [host, ...cameras] = await rig.createShoot('lead', 'camera', 'camera')
  host.services.billing.setTier('free')
  await rig.restartApp(host)
  assert.deepEqual([host.membership.enterRole('lead'), host.membership.resumeLastShoot()], [false, null])
  assert.deepEqual(host.listShownNoticeCodes(), ['membership/lead-locked'])

  assert.equal(host.membership.resumeLastShoot({ ignoresTier: true }), 'lead')
  for (const camera of cameras) await rig.waitForConnection(camera, host)
})

test('a Deck that resumes on the free tier admits one camera, and both sides show the other’s refusal', async () => {
  const rig = createPairingRig()
  const [host, ...cameras] = await rig.createShoot('deck', 'camera', 'camera')
  host.services.billing.setTier('free')
  await rig.restartApp(host)
  host.membership.resumeLastShoot()
  await rig.time.advanceClock(15_000)

  assert.equal(listMembers(host).length, 1)
  assert.deepEqual(
    [host, ...cameras].flatMap((phone) => phone.listShownNoticeCodes()), Array(2).fill('pairing/free-limit')
  )
})

test('a camera whose stored slot is unreadable has none reserved, and gets one when it returns', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  await rig.time.advanceClock(1000)
  const { items } = host.services.keyValueStore
  const record = JSON.parse(items.get('shoot-history'))
  items.set('shoot-history', JSON.stringify({ ...record, data: { ...record.data, slots: null } }))
  await rig.restartApp(host)
  assert.equal(host.membership.resumeLastShoot(), 'deck')
  assert.deepEqual(listMembers(host), [])

  await rig.waitForConnection(camera, host)
  assert.deepEqual(listMembers(host), [[1, camera.name, 'connected']])
})
