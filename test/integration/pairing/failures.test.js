import assert from 'node:assert/strict'
import { test } from 'node:test'

import { FRAME } from '#core/link/handshake/frames.js'
import { createPairingRig, getPhase, getProblemCode, listMembers, listTrustedIds } from '#test/support/pairing-rig.js'

const listRecordKeys = (phone) =>
  ['devices', 'shoot-history'].filter((key) => phone.services.keyValueStore.items.has(key))

const FAILURES = [
  ['the host rejects', 'rejected', ({ host }) => host.pairing.rejectCode()],
  ['the joiner rejects after the host confirmed', 'rejected', ({ host, joiner }) => {
    host.pairing.confirmCode()
    joiner.pairing.rejectCode()
  }],
  ['the codes differ', 'codes-differ', ({ joiner }) => joiner.pairing.reportCodeMismatch()],
  ['only one side confirms in 60 s', 'timeout', ({ joiner }) => joiner.pairing.confirmCode()],
  ['the link drops', 'link-dropped', ({ joiner }) => joiner.services.link.dropConnections()],
  ['the joiner leaves range with no close event', 'link-dropped', ({ joiner }) =>
    joiner.services.link.setInRange(false)]
]

for (const [name, reason, causeFailure] of FAILURES) {
  test(`when ${name}, both screens show ${reason} and nothing is stored`, async () => {
    const rig = createPairingRig()
    const [host, joiner] = await rig.addPhones('deck', 'camera')
    await rig.showCodes(joiner, host)
    causeFailure({ host, joiner })
    await rig.waitForPhase('failed', host, joiner)

    for (const phone of [host, joiner]) {
      assert.equal(getProblemCode(phone), `pairing/${reason}`)
      assert.deepEqual([listRecordKeys(phone), phone.hub.listPeers()], [[], []])
    }
    joiner.services.link.setInRange(true)
    await rig.time.advanceClock(30_000)
    assert.deepEqual([host, joiner].map(getPhase), ['failed', 'failed'], 'no attempt starts by itself')
    await rig.pairPhones(joiner, host)
  })
}

const LIMITS = [
  ['a fifth camera', 'shoot-full', 'pro', ['lead', 'camera', 'camera', 'camera'], 'camera', 'remote'],
  ['a second camera on the free tier', 'free-limit', 'free', ['deck', 'camera'], 'camera', 'remote'],
  ['a fifth Remote', 'remotes-full', 'pro', ['deck', 'remote', 'remote', 'remote', 'remote'], 'remote', 'camera']
]

for (const [name, reason, tier, roles, refusedRole, acceptedRole] of LIMITS) {
  test(`${name} is refused on both screens, and a ${acceptedRole} still joins`, async () => {
    const rig = createPairingRig()
    const [host, ...members] = await rig.createShoot(...roles)
    const [refused, accepted] = await rig.addPhones(refusedRole, acceptedRole)
    host.services.billing.setTier(tier)
    host.pairing.openPairing()
    await rig.pickHost(refused, host)
    await rig.waitForPhase('failed', host, refused)
    assert.deepEqual([host, refused].map(getProblemCode), [`pairing/${reason}`, `pairing/${reason}`])
    assert.deepEqual(listRecordKeys(refused), [])

    await rig.pairPhones(accepted, host)
    assert.deepEqual(listTrustedIds(host), [...members, accepted].map(({ id }) => id))
  })
}

test('a slot that is taken while the codes are compared refuses the joiner, and stores nothing', async () => {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  const joiner = await rig.addPhone('camera')
  host.services.billing.setTier('free')
  camera.membership.leaveRole()
  await rig.showCodes(joiner, host)
  camera.membership.resumeLastShoot()
  await rig.waitForConnection(camera, host)

  for (const phone of [host, joiner]) phone.pairing.confirmCode()
  await rig.waitForPhase('failed', host, joiner)
  assert.deepEqual([getProblemCode(joiner), listTrustedIds(host)], ['pairing/free-limit', [camera.id]])
})

test('another protocol version is reported on both phones', async () => {
  const rig = createPairingRig()
  const [host, joiner] = await rig.addPhones('deck', 'camera')
  rig.network.onBytes(({ bytes }) => { if (bytes[0] === FRAME.message1) bytes.set([3, 3], 1) })
  rig.network.onBytes(({ bytes }) => { if (bytes[0] === FRAME.status) bytes.set([1, 1], 1) })
  host.pairing.openPairing()
  await rig.pickHost(joiner, host)
  await rig.waitForPhase('failed', joiner)

  assert.deepEqual([getProblemCode(joiner), getProblemCode(host)], Array(2).fill('pairing/version-mismatch'))
  assert.deepEqual([host, joiner].flatMap(listRecordKeys), [])
})

/** Both users confirm at once, and the link drops once `deliveredCount` frames have arrived. */
async function pairUntilDrop (deliveredCount) {
  const rig = createPairingRig()
  const [host, joiner] = await rig.addPhones('deck', 'camera')
  let sentCount = 0
  rig.network.onBytes(() => {
    if (sentCount++ === deliveredCount) rig.time.scheduleTimeout(joiner.services.link.dropConnections, 0)
  })
  const unsubscribers = [host, joiner].map((phone) => phone.store.subscribe(() => {
    if (getPhase(phone) === 'confirming') phone.pairing.confirmCode()
  }))
  host.pairing.openPairing()
  await rig.pickHost(joiner, host)
  await rig.time.advanceClock(100)
  for (const unsubscribe of unsubscribers) unsubscribe()
  return { rig, host, joiner }
}

for (const deliveredCount of [1, 2, 3, 4]) {
  test(`a drop after ${deliveredCount} of 6 messages ends at once on both sides, with nothing stored`, async () => {
    const { rig, host, joiner } = await pairUntilDrop(deliveredCount)
    for (const phone of [host, joiner]) {
      assert.deepEqual([getProblemCode(phone), listRecordKeys(phone)], ['pairing/link-dropped', []])
    }
    await rig.pairPhones(joiner, host)
  })
}

test('a drop after 5 of 6 messages and a restart leave a one-sided record, which is reported to both', async () => {
  const { rig, host, joiner } = await pairUntilDrop(5)
  assert.deepEqual([listTrustedIds(host), listRecordKeys(joiner)], [[joiner.id], []])
  host.pairing.closePairing()
  await rig.restartApp(joiner)
  joiner.membership.enterRole('camera')

  await rig.pickHost(joiner, host)
  await rig.waitForPhase('failed', joiner)
  assert.deepEqual([getProblemCode(joiner), ...host.listShownNoticeCodes()], Array(2).fill('pairing/not-paired'))
  assert.deepEqual([listTrustedIds(host), listMembers(host)], [[], []])

  await rig.pairPhones(joiner, host)
  assert.equal(host.getState().devices.trustedDevices.length, 1)
})

test('a drop after all 6 messages leaves both paired, and they reconnect', async () => {
  const rig = createPairingRig()
  const [host, joiner] = await rig.createShoot('deck', 'camera')
  joiner.services.link.dropConnections()
  assert.equal(joiner.hub.getPeer(host.id), null)
  await rig.waitForConnection(joiner, host)
  assert.deepEqual([host, joiner].flatMap(listTrustedIds), [joiner.id, host.id])
})
