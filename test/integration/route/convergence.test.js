import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createSeededRandom } from '#test/fakes/seeded-random.js'
import { ANDROID, IPHONE, getTransport, listWifiProblemCodes, setUpRadioShoot } from '#test/support/radio-rig.js'

const SEED_COUNT = Number(process.env.ROUTE_SEED_COUNT ?? 2)
const FAULT_COUNT = 6

const FAULTS = [
  ({ phone }) => phone.setInRange(!phone.device.isInRange),
  ({ phone }) => phone.setWifiOn(!phone.device.isWifiOn),
  ({ phone }) => phone.setBluetoothState(phone.device.bluetoothState === 'PoweredOn' ? 'PoweredOff' : 'PoweredOn'),
  ({ phone, services }) => phone.setScreenLocked(services.system.isInForeground()),
  ({ phone }, { router }) => phone.device.isWifiOn && phone.joinNetwork(router),
  (_, { host }) => { host.controllers.session.startTake() },
  async (device) => {
    await device.restartApp()
    device.controllers.membership.resumeLastShoot()
  }
]

function clearFaults ({ phone, services }) {
  phone.setInRange(true)
  phone.setWifiOn(true)
  if (phone.device.bluetoothState !== 'PoweredOn') phone.setBluetoothState('PoweredOn')
  if (!services.system.isInForeground()) phone.setScreenLocked(false)
}

for (let seed = 1; seed <= SEED_COUNT; seed++) {
  test(`a random rig returns to Wi-Fi after random radio faults, takes and restarts, seed ${seed}`, async () => {
    const random = createSeededRandom(seed)
    const phones = Array.from({ length: random.getInteger(2, 4) }, () => random.pickItem([IPHONE, ANDROID]))
    const shoot = await setUpRadioShoot({ phones, seed })
    for (let faultIndex = 0; faultIndex < FAULT_COUNT; faultIndex++) {
      await shoot.time.advanceClock(random.getNumber(0, 15_000))
      await random.pickItem(FAULTS)(random.pickItem(shoot.devices), shoot)
    }
    shoot.devices.forEach(clearFaults)
    await shoot.time.advanceClock(5000)
    shoot.host.controllers.session.stopTake()

    await shoot.time.advanceClock(90_000)
    assert.deepEqual(shoot.cameras.map((camera) => getTransport(shoot.host, camera)), shoot.cameras.map(() => 'wifi'))
    assert.deepEqual(shoot.devices.flatMap(listWifiProblemCodes), [])
    assert.equal(shoot.radios.getGattLinkCount(), shoot.cameras.length)
    assert.ok(shoot.radios.listGroups().length <= 1, 'an abandoned group is still up')
    shoot.assertNoErrors()
  })
}
