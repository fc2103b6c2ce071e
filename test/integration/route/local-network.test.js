import assert from 'node:assert/strict'
import { test } from 'node:test'

import { selectMainWifiProblem } from '#core/peers/route/route-slice.js'
import { ANDROID, IPHONE, listWifiProblemCodes, setUpRadioShoot } from '#test/support/radio-rig.js'
import { getCodeText } from '#views/texts/code-texts.js'

const DENIED_CODE = 'route/local-network-denied'
const DENIED_IPHONE = { ...IPHONE, isLocalNetworkDenied: true }

for (const [listenerState, isDeniedListenerWaiting] of [['ready', false], ['waiting', true]]) {
  test(`a host whose denied listener is ${listenerState} shows the cause and cure until it is allowed`, async () => {
    const shoot = await setUpRadioShoot({ phones: [{ ...DENIED_IPHONE, isDeniedListenerWaiting }, IPHONE] })
    const { host, time } = shoot
    await shoot.advanceToProblem(host, DENIED_CODE, 1000)
    for (let elapsedMs = 0; elapsedMs < 90_000; elapsedMs += 5000) {
      await time.advanceClock(5000)
      const { title, hasSettingsLink } = getCodeText(host.select(selectMainWifiProblem))
      assert.deepEqual([title, hasSettingsLink], ['Allow Local Network on this device', true])
      const cameraProblem = shoot.cameras[0].select(selectMainWifiProblem)
      assert.equal(getCodeText(cameraProblem).title, 'Allow Local Network on the Lead or Deck')
    }

    host.phone.device.isLocalNetworkDenied = false
    await shoot.advanceToTransport('wifi', shoot.cameras, 20_000)
    assert.deepEqual(listWifiProblemCodes(host), [])
  })
}

test('a denied host is not asked for Local Network on a route that reaches it by address', async () => {
  const shoot = await setUpRadioShoot({ phones: [DENIED_IPHONE, ANDROID] })
  const problemCodes = new Set()
  shoot.host.runtime.store.subscribe(() => listWifiProblemCodes(shoot.host).forEach((code) => problemCodes.add(code)))
  await shoot.advanceToTransport('wifi')
  assert.deepEqual([problemCodes.size > 0, problemCodes.has(DENIED_CODE)], [true, false])
})

test('iPhones reach Wi-Fi soon after their users answer the first Local Network alert', async () => {
  const newIphone = { ...IPHONE, grantedPermissions: ['bluetooth'], dialogDurationMs: 30_000 }
  const shoot = await setUpRadioShoot({ phones: [newIphone, newIphone] })
  await shoot.time.advanceUntil(() => shoot.devices.every(({ phone }) => phone.permissions.isGranted('localNetwork')))
  await shoot.advanceToTransport('wifi', shoot.cameras, 10_000)
})

test('four iPhones connect on their first attempt when the peer-to-peer path takes 18 s to appear', async () => {
  const shoot = await setUpRadioShoot({ phones: Array(4).fill(IPHONE), wifi: { peerToPeerSetupMs: 18_000 } })
  await shoot.advanceToTransport('wifi', shoot.cameras, 20_000)
  assert.deepEqual(shoot.cameras.flatMap(({ services }) => services.logger.warnings), [])
})

test('a denied phone that is open to a computer shows the problem, and still shows its address', async () => {
  const shoot = await setUpRadioShoot({
    phones: [{ ...DENIED_IPHONE, isOnRouter: true }, { ...IPHONE, isOnRouter: true }]
  })
  const { host: { controllers, getState, phone }, time } = shoot
  controllers.membership.leaveRole()
  controllers.desktopAccess.openAccess()
  await time.advanceClock(2000)
  const { listenerProblem, addresses } = getState().desktopAccess
  assert.deepEqual([listenerProblem.code, addresses], ['desktop/local-network-denied', ['192.168.1.2']])

  phone.device.isLocalNetworkDenied = false
  await time.advanceUntil(() => getState().desktopAccess.listenerProblem === null, { timeoutMs: 5000 })
})
