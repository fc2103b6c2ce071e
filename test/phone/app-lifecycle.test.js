import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startPhone } from './support/phone-rig.js'
import { recordLeadTake } from './support/shoot-steps.js'

test('an Android Lead is granted its first permission requests, then exports and deletes a take', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'android', tier: 'pro' })
  assert.deepEqual(phone.system.permissions.dialogs, [])
  await recordLeadTake({ phone, time })
  await phone.waitForElement('button', 'Edit take 1')
  const requestedNames = phone.system.permissions.dialogs.flat()
  for (const pattern of [/CAMERA/i, /BLUETOOTH_ADVERTISE/]) {
    assert.equal(requestedNames.filter((name) => pattern.test(name)).length, 1, `${pattern} in ${requestedNames}`)
  }

  await phone.startApp()
  await phone.pressElement('tab', 'Editor')
  for (const name of [/^Take 1/, 'Export']) await phone.pressButton(name)
  await phone.waitForText('Saved to your photo library')

  // The system's Back closes the sheet, then the Editor.
  await phone.pressBack()
  await phone.waitForElement('button', 'Export')
  await phone.pressBack()
  await phone.pressButton(/^Take 1/, { dragX: -200 })
  await phone.waitForElement('button', 'Cancel')
  await phone.pressButton(/^Delete/)
  await phone.waitForText(/^No takes yet/)
})

test('an iPhone records each time that it opens its camera', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'ios' })
  for (const openCount of [1, 2]) {
    for (const name of [/^Camera/, 'Record']) await phone.pressButton(name)
    await time.advanceClock(1000)
    await phone.pressButton('Stop recording')
    await phone.waitUntil(() => phone.system.destinations.photoLibraryItems.length === openCount)
    await phone.pressButton('Back')
    await phone.waitUntil(() => !phone.media.isStreaming())
  }
})

test('a take that rolls while the camera is still opening has the shape of the screen', async (context) => {
  const { phone, time } = await startPhone(context, { platform: 'ios', tier: 'pro', isLandscape: true })
  for (const name of [/^Lead Camera/, 'Roll']) await phone.pressButton(name)
  assert.ok(!phone.media.isStreaming())
  await time.advanceClock(1500)
  for (const name of ['Cut', 'Edit take 1', 'Export']) await phone.pressButton(name)
  await phone.waitForText(/^1920×1080/)
})

for (const platform of ['ios', 'android']) {
  test(`the camera’s panels open, and Skia draws a scope, on ${platform}`, async (context) => {
    const { phone } = await startPhone(context, { platform })
    for (const name of [/^Camera/, /^Pro/, 'Close', 'Adjust']) await phone.pressButton(name)
    for (const name of [/^ISO/, /^Mic/]) await phone.pressElement('tab', name)
    for (const name of ['Close', /^Monitor/]) await phone.pressButton(name)
    await phone.pressElement('switch', /^Waveform/)
    await phone.pressButton('Close')
    await phone.waitUntil(() => phone.listViews('SkiaPictureView').length > 0)
  })

  test(`${platform}: a Lead's clip is aligned after a restart, but not after an isolated reboot`, async (context) => {
    const { phone, time } = await startPhone(context, { platform, tier: 'pro' })
    for (const name of [/^Lead Camera/, 'Roll']) await phone.pressButton(name)
    for (const restart of [phone.startApp, phone.rebootDevice]) {
      await time.advanceClock(3000)
      await restart()
    }
    await time.advanceClock(2000)
    for (const name of ['Cut', 'Edit take 1']) await phone.pressButton(name)
    await phone.waitForText(/^May be out of sync: camera 1, 0:0[2-6]–0:0\d\./)
  })

  test(`every role and every page of Settings opens and closes on ${platform}`, async (context) => {
    const { phone } = await startPhone(context, { platform, tier: 'pro', isLandscape: false })
    for (const tabName of ['Shoot', 'Settings']) {
      await phone.pressElement('tab', tabName)
      const rows = phone.findElements('button', /./)
      assert.ok(rows.length >= 4, `${tabName} has only ${rows.length} rows`)
      for (const { name } of rows) {
        await phone.pressButton(name)
        await phone.pressButton('Back')
        await phone.waitForElement('tab', tabName)
      }
    }
  })
}
