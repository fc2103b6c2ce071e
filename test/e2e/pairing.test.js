import { test } from 'node:test'

import { confirmPairing, openPairingScreens, startSimulator } from './support/pairing-driver.js'

async function openDevicesAfterRestart (phone) {
  await phone.restartApp()
  await phone.screen.getByRole('tab', { name: 'Settings' }).click()
  await phone.pressButton(/^Devices/)
}

test('check 1: the joiner selects the host’s code, both confirm, and each trusts the other', async (context) => {
  const { phones: [host, joiner] } = await startSimulator(context)
  await openPairingScreens(host, joiner, /^Camera/)
  await host.waitForText('Phone 2')
  await confirmPairing(joiner, host)
  await joiner.pressButton('Shoot setup')
  await joiner.waitForText('Phone 1')

  for (const [phone, otherName] of [[host, 'Phone 2'], [joiner, 'Phone 1']]) {
    await openDevicesAfterRestart(phone)
    await phone.waitForText(otherName)
    await phone.waitForText(/Trusted since/)
  }

  await context.test('after Forget, the next contact offers to pair again on both screens', async () => {
    await host.pressButton('Forget Phone 2')
    await host.pressButton('Forget')
    await host.waitForText('No paired devices')
    await joiner.pressButton('Rename this device')
    await joiner.screen.getByRole('textbox', { name: 'Name' }).fill('Guest phone')
    await joiner.pressButton('Save')

    for (const [phone, rowPattern] of [[host, /^Deck/], [joiner, /^Camera with Phone 1/]]) {
      await phone.pressButton('Back')
      await phone.screen.getByRole('tab', { name: 'Shoot' }).click()
      await phone.pressButton(rowPattern)
    }
    await host.waitForText(/^Not paired with .*Guest phone/)
    for (const phone of [host, joiner]) await phone.pressButton('Pair again')
    await confirmPairing(joiner, host)
  })
})
