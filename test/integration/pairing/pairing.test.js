import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectNearbyHosts, selectNearbyJoiners } from '#core/peers/pairing/pairing-slice.js'
import { createPairingRig, getPhase, getProblemCode, listMembers, listTrustedIds } from '#test/support/pairing-rig.js'

test('both screens list each other and show one code, and confirming saves a trusted Device on each', async () => {
  const rig = createPairingRig()
  const [host, joiner] = await rig.addPhones('lead', 'camera', 'camera')
  host.pairing.openPairing()
  joiner.pairing.openPairing()
  await rig.time.advanceClock(1500)

  const { hostCode } = host.getState().pairing
  assert.match(hostCode, /^\d{6}$/)
  assert.deepEqual(selectNearbyHosts(joiner.getState()).map((row) => [row.name, row.role, row.hostCode]), [
    ['Phone 1', 'lead', hostCode]
  ])
  assert.deepEqual(selectNearbyJoiners(host.getState()).map(({ name }) => name), ['Phone 2'])

  await rig.showCodes(joiner, host)
  assert.equal(joiner.getState().pairing.attempt.code, host.getState().pairing.attempt.code)
  assert.notEqual(host.getState().pairing.attempt.code, hostCode)

  joiner.pairing.confirmCode()
  await rig.time.advanceClock(5000)
  assert.deepEqual([getPhase(joiner), listTrustedIds(host), host.hub.listPeers()], ['confirmed', [], []])

  await rig.confirmCodes(host)
  await rig.waitForPhase('paired', joiner)
  assert.deepEqual(listMembers(host), [[1, 'Phone 1', 'connected'], [2, 'Phone 2', 'connected']])
  assert.equal(joiner.getState().membership.localSlot, 2)

  for (const phone of [host, joiner]) await rig.restartApp(phone)
  assert.deepEqual([listTrustedIds(host), listTrustedIds(joiner)], [[joiner.id], [host.id]])
})

test('a second joiner is queued, and then served with its own 60 s', async () => {
  const rig = createPairingRig()
  const [host, first, second] = await rig.addPhones('deck', 'camera', 'camera')
  await rig.showCodes(first, host)
  await rig.pickHost(second, host)
  await rig.time.advanceClock(50_000)
  assert.deepEqual([getPhase(second), host.getState().pairing.queuedCount], ['queued', 1])

  await rig.confirmCodes(first, host)
  await rig.waitForPhase('confirming', second, host)
  await rig.time.advanceClock(50_000)
  await rig.confirmCodes(second, host)
  assert.deepEqual(listMembers(host), [[1, 'Phone 2', 'connected'], [2, 'Phone 3', 'connected']])
})

test('a late Confirm for a failed attempt does not confirm the next joiner', async () => {
  const rig = createPairingRig()
  const [host, first, second] = await rig.addPhones('deck', 'camera', 'camera')
  await rig.showCodes(first, host)
  await rig.pickHost(second, host)
  await rig.waitForPhase('queued', second)

  first.pairing.rejectCode()
  await rig.time.advanceClock(1000)
  host.pairing.confirmCode()
  await rig.waitForPhase('confirming', second)
  second.pairing.confirmCode()
  await rig.time.advanceClock(1000)
  assert.deepEqual([getPhase(host), listTrustedIds(host)], ['confirming', []])
  assert.deepEqual(host.listShownNoticeCodes(), ['pairing/rejected'])
})

test('the queue holds four joiners, drops one that cancels, and is refused when the screen closes', async () => {
  const rig = createPairingRig()
  const [host, first, ...others] = await rig.addPhones('deck', ...Array(6).fill('camera'))
  await rig.showCodes(first, host)
  for (const joiner of others) await rig.pickHost(joiner, host)
  await rig.waitForPhase('failed', others[4])
  assert.equal(getProblemCode(others[4]), 'pairing/busy')

  others[0].pairing.cancelAttempt()
  await rig.time.advanceClock(100)
  assert.deepEqual([getPhase(others[0]), host.getState().pairing.queuedCount], ['open', 3])

  host.pairing.closePairing()
  await rig.waitForPhase('failed', first, others[1])
  assert.deepEqual([first, others[1]].map(getProblemCode), ['pairing/cancelled', 'pairing/not-open'])
  assert.equal(getPhase(host), 'closed')
})

test('a request is refused once the host’s screen has closed', async () => {
  const rig = createPairingRig()
  const [host, joiner] = await rig.addPhones('deck', 'camera')
  host.pairing.openPairing()
  await rig.pickHost(joiner, host)
  host.pairing.closePairing()

  await rig.waitForPhase('failed', joiner)
  assert.deepEqual([getProblemCode(joiner), getPhase(host)], ['pairing/not-open', 'closed'])
})

test('after 5 failed attempts, each side pairs only once its screen is opened again', async () => {
  const rig = createPairingRig()
  const [host, joiner, lateJoiner] = await rig.addPhones('deck', 'camera', 'camera')
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
    await rig.showCodes(joiner, host)
    await rig.waitForHostRow(lateJoiner, host)
    if (attemptIndex % 2 === 0) joiner.services.link.dropConnections()
    else joiner.pairing.rejectCode()
    await rig.waitForPhase('failed', host, joiner)
  }
  for (const phone of [host, joiner]) {
    assert.equal(phone.getState().pairing.blockingProblem.code, 'pairing/too-many-attempts')
  }

  lateJoiner.pairing.chooseHost(host.id)
  await rig.waitForPhase('failed', lateJoiner)
  assert.equal(getProblemCode(lateJoiner), 'pairing/not-open')

  for (const phone of [host, joiner]) phone.pairing.openPairing()
  await rig.pairPhones(joiner, host)
})

test('no plaintext appears on the link, and no private key is stored outside the keychain', async () => {
  const rig = createPairingRig()
  const frames = []
  rig.network.onBytes(({ bytes }) => frames.push(bytes))
  const [host, camera] = await rig.createShoot('deck', 'camera')
  camera.services.link.dropConnections()
  await rig.waitForConnection(camera, host)
  camera.membership.leaveHost()
  await rig.time.advanceUntil(() => listMembers(host).length === 0)

  const wireBytes = Buffer.concat(frames)
  const publicKeys = [host, camera]
    .map((phone) => Buffer.from(phone.getState().devices.trustedDevices[0].publicKey, 'hex'))
  for (const plaintext of ['Phone', 'camera', 'membership/leave', '"type"', ...publicKeys]) {
    assert.equal(wireBytes.includes(plaintext), false, String(plaintext))
  }
  const [privateKey] = host.services.secretStore.secrets.values()
  assert.match(privateKey, /^[0-9a-f]{64}$/)
  assert.equal(JSON.stringify([host.getState(), [...host.services.keyValueStore.items]]).includes(privateKey), false)
})

for (const role of ['camera', 'remote']) {
  test(`a paired ${role} that picks the host finishes the pairing screen on both`, async () => {
    const rig = createPairingRig()
    const [host, joiner] = await rig.createShoot('lead', role)
    joiner.membership.leaveHost()
    await rig.time.advanceClock(3000)
    for (const phone of [host, joiner]) phone.pairing.openPairing()
    await rig.time.advanceClock(1500)
    await rig.pickHost(joiner, host)
    await rig.waitForPhase('paired', joiner, host)
  })
}

test('a camera that joins from Last shoot finishes the host’s pairing screen only if it takes its slot', async () => {
  for (const [slot, expectedPhase] of [[3, 'paired'], [null, 'open']]) {
    const rig = createPairingRig()
    const [host, camera] = await rig.createShoot('lead', 'camera')
    camera.membership.leaveRole()
    await rig.time.advanceClock(3000)
    host.pairing.openPairing({ slot })
    camera.membership.resumeLastShoot()
    await rig.waitForConnection(camera, host)
    assert.equal(getPhase(host), expectedPhase)
  }
})

test('a paired camera that joins does not end the comparison of another device’s code', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('lead', 'camera')
  const joiner = await rig.addPhone('remote')
  camera.membership.leaveHost()
  host.pairing.openPairing({ slot: 2 })
  await rig.showCodes(joiner, host)
  await rig.pickHost(camera, host)
  await rig.waitForPhase('paired', camera)
  assert.equal(getPhase(host), 'confirming')
})
