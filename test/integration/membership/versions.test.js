// Devices that share no protocol version. protocol-1.json holds bytes that release 1.0.0 sent on the fake network.

import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'

import { decodeHex } from '#core/foundation/common/bytes.js'
import { FRAME } from '#core/link/handshake/frames.js'
import { PROTOCOL } from '#core/link/handshake/protocol.js'
import { selectMembershipProblem } from '#core/peers/membership/membership-slice.js'
import { selectNearbyHosts } from '#core/peers/pairing/pairing-slice.js'
import { createPairingRig, listTrustedIds } from '#test/support/pairing-rig.js'
import { getCodeText } from '#views/texts/code-texts.js'
import { quoteName } from '#views/texts/device-labels.js'

const RECORDED = JSON.parse(readFileSync(new URL('../../fixtures/protocol-1.json', import.meta.url)))

/** Release 1.0.0 prompts its user to update that device when the byte after the type exceeds 1. */
const assertPromptsUpdate = (frame, type) => assert.deepEqual([frame[0], frame[1] > 1], [type, true])

/** Answers every request with the recorded status. `requests` has the first frame of each connection. */
function startRecordedHost ({ time, network }, advertisementChanges) {
  const requests = []
  const { stop } = network.createLink({ clock: time.createClock() }).advertise({
    advertisement: { ...RECORDED.hostAdvertisement, ...advertisementChanges },
    onConnection: (connection) => connection.onMessage((frame) => {
      requests.push(frame)
      connection.send(decodeHex(RECORDED.mismatchStatus))
    })
  })
  return { requests, stop }
}

for (const requestName of ['pairRequest', 'reconnectRequest']) {
  test(`a host answers protocol 1’s ${requestName} with its version, and names the older device`, async () => {
    const rig = createPairingRig()
    const host = await rig.addPhone('deck')
    host.pairing.openPairing()
    const link = rig.network.createLink({ clock: rig.time.createClock() })
    for (let attemptIndex = 0; attemptIndex < 6; attemptIndex++) {
      const connection = await rig.time.advanceUntilSettled(link.connect({ address: host.services.link.address }))
      connection.send(decodeHex(RECORDED[requestName]))
      const response = new Promise((resolve) => connection.onMessage(resolve))
      assertPromptsUpdate(await rig.time.advanceUntilSettled(response), FRAME.status)
      connection.close()
    }

    const { notices, pairing } = host.getState()
    assert.equal(getCodeText(pairing.problem).title, 'Update Tallycut on the device that is connecting')
    assert.deepEqual([pairing.phase, notices], ['open', []])
  })
}

test('a joiner marks a protocol 1 host in its list, and names it as the one to update', async () => {
  const rig = createPairingRig()
  const { requests } = startRecordedHost(rig)
  const joiner = await rig.addPhone('camera')
  joiner.pairing.openPairing()
  await rig.time.advanceClock(1000)
  assert.deepEqual(joiner.select(selectNearbyHosts)[0].versionMismatch, { isPeerNewer: false })
  joiner.pairing.chooseHost(RECORDED.hostAdvertisement.deviceId)
  await rig.waitForPhase('failed', joiner)

  assert.equal(getCodeText(joiner.getState().pairing.problem).title, `Update Tallycut on ${quoteName('Deck')}`)
  assertPromptsUpdate(requests[0], FRAME.message1)
})

async function replaceHost (advertisementChanges) {
  const rig = createPairingRig()
  const [host, camera] = await rig.createShoot('deck', 'camera')
  await rig.time.advanceClock(1000)
  host.killApp()
  const recordedHost = startRecordedHost(rig, { deviceId: host.id, ...advertisementChanges })

  async function assertHostCanReturn () {
    recordedHost.stop()
    await rig.restartApp(host)
    host.membership.resumeLastShoot()
    await rig.time.advanceUntil(() => camera.hub.getPeer(host.id), { timeoutMs: 6000 })
    assert.deepEqual([listTrustedIds(camera), camera.select(selectMembershipProblem)], [[host.id], null])
    assert.equal(camera.hub.getAgreement(host.id).version, PROTOCOL.maxVersion)
  }
  return { time: rig.time, host, camera, requests: recordedHost.requests, assertHostCanReturn }
}

test('a member contacts its protocol 1 host once a minute, and rejoins without a code once it is updated', async () => {
  const { time, host, camera, requests, assertHostCanReturn } = await replaceHost()
  await time.advanceClock(300_000)

  assert.equal(requests.length, 5)
  assertPromptsUpdate(requests[0], FRAME.message1)
  assert.equal(getCodeText(camera.select(selectMembershipProblem)).title, `Update Tallycut on ${quoteName(host.name)}`)
  await assertHostCanReturn()
})

test('a forged mismatch neither ends reconnecting nor lowers the offered range', async () => {
  const { time, requests, assertHostCanReturn } = await replaceHost({ protocolVersion: PROTOCOL.maxVersion })
  await time.advanceClock(30_000)

  const offeredRanges = new Set(requests.map((frame) => frame.subarray(1, 3).join()))
  assert.deepEqual([...offeredRanges], [`${PROTOCOL.maxVersion},${PROTOCOL.minVersion}`])
  await assertHostCanReturn()
})

test('a later release’s advertisement is listed without its unknown fields', async () => {
  const rig = createPairingRig()
  startRecordedHost(rig, { protocolVersion: 9, minProtocolVersion: PROTOCOL.maxVersion, kind: 'headset', lensCount: 3 })
  const joiner = await rig.addPhone('camera')
  joiner.pairing.openPairing()
  await rig.time.advanceClock(1000)

  const [{ kind, versionMismatch, lensCount }] = joiner.select(selectNearbyHosts)
  assert.deepEqual([kind, versionMismatch, lensCount], ['phone', null, undefined])
})
