import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createPhoneRig, startPhone } from './support/phone-rig.js'
import { pairCamera } from './support/shoot-steps.js'

const LOCAL_NETWORK_TITLE = 'Allow Local Network on this device'

test('an iPhone Lead that declines Local Network sees why, and gets Wi-Fi once it is allowed', async (context) => {
  const rig = await createPhoneRig()
  context.after(rig.close)
  const lead = await rig.addPhone({ platform: 'ios', tier: 'pro' })
  const camera = await rig.addPhone({ platform: 'ios' })
  const { permissions, radio } = lead.system
  permissions.declinedNames.add('localNetwork')
  await lead.pressButton(/^Lead Camera/)
  await pairCamera(lead, camera)
  await lead.waitForText(LOCAL_NETWORK_TITLE, { timeoutMs: 5000 })
  assert.equal(radio.app.sockets.size, 0)

  permissions.setStatus('localNetwork', 'authorized')
  await lead.waitUntil(() => radio.app.sockets.size === 1 && !lead.hasText(LOCAL_NETWORK_TITLE), { timeoutMs: 10_000 })
})

test('an Android Lead that declines the camera is asked once per permission, and gets the radios', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'android', tier: 'pro' })
  const { permissions, radio } = phone.system
  permissions.declinedNames.add('camera')
  await phone.pressButton(/^Lead Camera/)
  await phone.waitForElement('button', 'Open system settings')
  await time.advanceClock(5000)

  assert.deepEqual(permissions.dialogs.map(([name]) => name).sort(), ['BLUETOOTH_SCAN', 'CAMERA', 'RECORD_AUDIO'])
  assert.notEqual(radio.app.scanResult, null)
})
