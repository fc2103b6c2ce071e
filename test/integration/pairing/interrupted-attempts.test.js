// Pairing attempts that end halfway, and who may interrupt a host.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createPairingRig, getProblemCode, listMembers, listTrustedIds } from '#test/support/pairing-rig.js'

async function confirmAndLeaveRange () {
  const rig = createPairingRig()
  const [host, camera] = await rig.addPhones('deck', 'camera')
  await rig.showCodes(camera, host)
  camera.pairing.confirmCode()
  await rig.time.advanceClock(200)
  camera.services.link.setInRange(false)
  return { rig, host, camera }
}

for (const isHostCodeStale of [false, true]) {
  test(`a camera that missed the host’s Confirm pairs on its retry (isHostCodeStale ${isHostCodeStale})`, async () => {
    const { rig, host, camera } = await confirmAndLeaveRange()
    await rig.confirmCodes(host)
    host.pairing.closePairing()
    if (isHostCodeStale) camera.services.link.dropConnections()
    await rig.waitForPhase('failed', camera)
    assert.deepEqual(listTrustedIds(camera), [])

    camera.services.link.setInRange(true)
    if (!isHostCodeStale) await rig.waitForHostRow(camera, host)
    camera.pairing.chooseHost(host.id)
    await rig.waitForPhase('paired', camera)
    assert.deepEqual([host, camera].map(listTrustedIds), [[camera.id], [host.id]])
    assert.deepEqual(listMembers(host), [[1, 'Phone 2', 'connected']])
  })
}

for (const rejectingName of ['host', 'camera']) {
  test(`the retry stores nothing if the ${rejectingName} rejected out of range`, async () => {
    const { rig, ...phones } = await confirmAndLeaveRange()
    const { host, camera } = phones
    phones[rejectingName].pairing.rejectCode()
    await rig.time.advanceClock(100)
    host.pairing.confirmCode()
    await rig.time.advanceClock(11_000)
    host.pairing.closePairing()

    camera.services.link.setInRange(true)
    await rig.pickHost(camera, host)
    await rig.waitForPhase('failed', camera)
    assert.deepEqual([getProblemCode(camera), [host, camera].flatMap(listTrustedIds)], ['pairing/not-paired', []])
  })
}

test('a joiner’s own Cancel is not a failed attempt on either phone', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.addPhones('deck', 'camera')
  host.pairing.openPairing()
  for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
    const unsubscribe = host.store.subscribe(() => {
      if (host.getState().pairing.phase === 'connecting') camera.pairing.cancelAttempt()
    })
    await rig.pickHost(camera, host)
    await rig.time.advanceClock(4000)
    unsubscribe()
  }
  assert.deepEqual([host, camera].map((phone) => phone.getState().pairing.blockingProblem), [null, null])
  await rig.pairPhones(camera, host)
})

test('a phone that was never paired raises no notice on a host', async () => {
  const rig = createPairingRig()
  const [host, unknownPeer] = await rig.addPhones('deck', 'camera')
  await rig.pickHost(unknownPeer, host)
  await rig.waitForPhase('failed', unknownPeer)
  assert.deepEqual([getProblemCode(unknownPeer), host.listShownNoticeCodes()], ['pairing/not-paired', []])
})

test('a new or a paired camera gets the slot whose empty button was tapped', async () => {
  const rig = createPairingRig()
  const [host, camera, nextCamera] = await rig.addPhones('lead', 'camera', 'camera')
  const getSlot = (phone) => phone.getState().membership.localSlot
  host.pairing.openPairing({ slot: 4 })
  await rig.pairPhones(camera, host)
  await rig.pairPhones(nextCamera, host)
  assert.deepEqual([camera, nextCamera].map(getSlot), [4, 2])

  camera.membership.leaveHost()
  await rig.time.advanceClock(1000)
  host.pairing.openPairing({ slot: 3 })
  await rig.pickHost(camera, host)
  await rig.waitForPhase('paired', camera)
  assert.equal(getSlot(camera), 3)
})
