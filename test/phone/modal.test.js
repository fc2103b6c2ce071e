// Leaving the app locks the vault, which unmounts the Editor together with whatever it shows.

import { test } from 'node:test'

import { startPhone } from './support/phone-rig.js'
import { recordLeadTake } from './support/shoot-steps.js'

async function openVaultTake (context, platform) {
  const { phone, time } = await startPhone(context, { platform, tier: 'pro' })
  await phone.pressElement('tab', 'Settings')
  await phone.pressButton(/^Vault/)
  await phone.pressElement('switch', /^Keep new captures/)
  await phone.pressButton('Back')
  await phone.pressElement('tab', 'Shoot')
  await recordLeadTake({ phone, time })
  for (const name of ['Edit take 1', /^Unlock/]) await phone.pressButton(name)
  return { phone, time }
}

async function assertTouchableAfterLock ({ phone, time }) {
  phone.app.host.activity.setState('background')
  await time.advanceClock(1000)
  phone.app.host.activity.setState('active')
  await phone.pressButton(/^Unlock/, { timeoutMs: 5000 })
  await phone.waitForText(/^Export/)
}

for (const platform of ['ios', 'android']) {
  test(`${platform} takes touches after a sheet is unmounted under its dialog`, async (context) => {
    const { phone, time } = await openVaultTake(context, platform)
    for (const name of ['Markers', 'Label marker 1']) await phone.pressButton(name)
    await phone.enterText('Label', 'Best line')
    await phone.pressButton('Save')
    await phone.waitForElement('button', /^Best line/)

    await phone.pressButton('Label marker 1')
    await phone.waitForText('Label this marker')
    await assertTouchableAfterLock({ phone, time })
  })
}

test('ios takes touches after a sheet is unmounted under the share sheet', async (context) => {
  const { phone, time } = await openVaultTake(context, 'ios')
  for (const name of ['Export', 'Share']) await phone.pressButton(name)
  await phone.waitUntil(() => phone.app.host.activity.getState() === 'paused')
  await assertTouchableAfterLock({ phone, time })
})
