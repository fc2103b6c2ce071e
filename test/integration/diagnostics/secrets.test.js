// A whole shoot on the phones' own link adapter. Its real secrets are collected, and then quoted in errors as a library
// or the system might quote them.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { formatLoanCode } from '#core/device/entitlement/loan-rules.js'
import { WRITE_DELAY_MS } from '#core/foundation/logging/log-store.js'
import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { ANDROID, createFailingAndroid, IPHONE, setUpRadioShoot } from '#test/support/radio-rig.js'

/** Pairs `camera` again, and returns the host code and the confirmation code. */
async function collectPairingCodes ({ time, host, pairDevice }, camera) {
  const codes = new Set()
  host.runtime.store.subscribe(() =>
    codes.add(host.getState().pairing.hostCode).add(host.getState().pairing.attempt?.code))
  await camera.controllers.devices.deleteTrustedDevice(host.id)
  await host.controllers.devices.deleteTrustedDevice(camera.id)
  await time.advanceClock(10_000)
  await pairDevice(host, camera)
  return [...codes].filter(Boolean)
}

/** Lends a seat and redeems it twice. The fake server's refusal quotes the code. */
async function collectSeatSecrets ({ controllers: { entitlement }, services: { seatLoans } }) {
  await entitlement.lendSeat(1)
  const [code] = seatLoans.loans.keys()
  await entitlement.redeemSeat(code)
  await entitlement.redeemSeat(code)
  return [code, formatLoanCode(code), seatLoans.requests[0].installId]
}

const listStoredKeys = ({ services: { secretStore, encryptedStore, biometrics } }) =>
  [...secretStore.secrets.values(), ...encryptedStore.items.values(), biometrics.state.secret].join(' ')
    .match(/[\w+/-]{32,}/g)

for (const [routeName, phones] of [
  ['a Wi-Fi Direct group whose first join fails', [ANDROID, createFailingAndroid('join')]],
  ["the system's hotspot", [createFailingAndroid('direct-5', 'direct-2.4'), IPHONE]]
]) {
  test(`no log holds a secret after a shoot on ${routeName}`, async () => {
    const shoot = await setUpRadioShoot({ phones })
    const { time, host, devices, radios } = shoot
    const pairingCodes = await collectPairingCodes(shoot, shoot.cameras[0])
    await shoot.advanceToTransport('wifi')
    await shoot.startTake()
    await time.advanceClock(2000)
    await shoot.stopTake()
    await time.advanceUntil(() => host.select(selectAllTakes)[0].status === 'ready')
    await host.controllers.vault.setEnabled(true)

    const [{ ssid, passphrase }] = radios.listGroups()
    const secrets = [
      ...pairingCodes, ssid, passphrase, ...await collectSeatSecrets(host), ...devices.flatMap(listStoredKeys)
    ]
    assert.ok(pairingCodes.length >= 2 &&
      secrets.length >= 11 && secrets.every((secret) => secret.length >= 6), `${secrets}`)

    for (const { controllers, services: { logger, keyValueStore, shareSheet } } of devices) {
      secrets.forEach((secret, index) =>
        logger.warn(`call ${index} with ${secret}`, new Error(`"${secret}" is invalid`)))
      await time.advanceClock(WRITE_DELAY_MS)
      await controllers.diagnostics.shareLog()

      const storedText = [...keyValueStore.items].filter(([key]) => key.startsWith('diagnostics/')).join()
      for (const text of [storedText, Buffer.from(shareSheet.files[0].bytes).toString()]) {
        assert.match(text, /kind=group.*state=rolling.*call 10 with/s)
        assert.deepEqual(secrets.filter((secret) => text.includes(secret)), [])
      }
    }
  })
}
