// Sheets, dialogs and panels must never block later touches. Leaving the app locks the vault, which unmounts the
// Editor together with whatever it shows.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startPhone } from './support/phone-rig.js'
import { recordLeadTake } from './support/shoot-steps.js'

async function openVaultTake (context, platform) {
  const { phone, time } = await startPhone(context, { platform, tier: 'pro' })
  await phone.pressElement('tab', 'Settings')
  await phone.pressButton(/^Vault/)
  await phone.pressElement('switch', /^Keep new captures/)
  await phone.waitForText('Write down your recovery code')
  await phone.pressButton('Back')
  await phone.pressElement('tab', 'Shoot')
  await recordLeadTake({ phone, time })
  for (const name of ['Edit take 1', /^Unlock/]) await phone.pressButton(name)
  return { phone, time }
}

async function assertTouchableAfterLock ({ phone, time }) {
  phone.app.host.activity.setState('background')
  await time.advanceClock(1000)
  assert.ok(phone.system.deviceStatus.isScreenPrivate())
  phone.app.host.activity.setState('active')
  await phone.waitUntil(() => !phone.system.deviceStatus.isScreenPrivate())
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

test("android keeps a vault take's export sheet while its file picker covers the app", async (context) => {
  const { phone } = await openVaultTake(context, 'android')
  for (const name of ['Export', 'Save to Files']) await phone.pressButton(name)
  await phone.waitForText('Saved to Files')
  assert.equal(phone.system.destinations.savedDocuments.length, 1)
})

for (const platform of ['ios', 'android']) {
  test(`${platform} rolls and cuts with a panel open, and Back closes the panel before the role`, async (context) => {
    const { phone, time } = await startPhone(context, { platform, tier: 'pro' })
    for (const name of [/^Lead Camera/, 'Shoot setup', 'Roll', 'Connections']) await phone.pressButton(name)
    await time.advanceClock(1500)
    await phone.pressButton('Cut')
    await phone.waitForElement('button', 'Edit take 1')
    await phone.waitForText('No connections yet')

    await (platform === 'android' ? phone.pressBack() : phone.pressButton('Back'))
    await phone.pressElement('radio', 'Left')
  })
}

for (const platform of ['ios', 'android']) {
  test(`${platform} starts an export from the footer of its options`, async (context) => {
    const { phone } = await openVaultTake(context, platform)
    await phone.pressButton('Export options')
    await phone.waitForText('Even out the sound')
    await phone.pressButton('Export')
    await phone.waitForElement('button', 'Save to Files')
  })
}
