import assert from 'node:assert/strict'
import { test } from 'node:test'

import { openSimulator } from './support/simulator.js'

async function startSimulator (context, phones = [{}, {}]) {
  const simulator = await openSimulator({ phones })
  context.after(simulator.close)
  return simulator
}

const waitForTextOnAll = (phones, text) => Promise.all(phones.map((phone) => phone.waitForText(text)))

/** Returns the code as a screen reader speaks it: six separate digits. */
async function readSpokenCode (phone, label) {
  const name = await phone.screen.getByRole('img', { name: label }).getAttribute('aria-label')
  return name.match(/: (\d(, \d){5})$/)[1]
}

const readCodeFontSize = (phone) =>
  phone.screen.getByText(/^\d{3}\s\d{3}$/).evaluate((element) => parseFloat(getComputedStyle(element).fontSize))

async function openJoinScreen (phone, rolePattern) {
  await phone.pressButton(rolePattern)
  await phone.pressButton('Join a shoot')
}

async function openPairingScreens (host, joiner, rolePattern) {
  await host.pressButton(/^Deck/)
  await host.pressButton(/^Camera 1,.*empty$/)
  await openJoinScreen(joiner, rolePattern)
}

const pickHost = async (joiner, host) =>
  joiner.pressButton(new RegExp(`^Phone 1, host code ${await readSpokenCode(host, 'Host code')}, (Deck|Lead)`))

async function confirmPairing (joiner, host) {
  await pickHost(joiner, host)
  assert.equal(await readSpokenCode(joiner, 'Confirmation code'), await readSpokenCode(host, 'Confirmation code'))
  assert.equal(await host.screen.getByRole('img', { name: 'Host code' }).count(), 0)
  await joiner.pressButton('Confirm')
  await joiner.waitForText(/^Waiting for .*Phone 1.* to confirm$/)
  await host.pressButton('Confirm')
  for (const phone of [host, joiner]) await phone.screen.getByRole('button', { name: 'Shoot setup' }).waitFor()
}

async function openDevicesAfterRestart (phone) {
  await phone.restartApp()
  await phone.screen.getByRole('tab', { name: 'Settings' }).click()
  await phone.pressButton(/^Devices/)
}

test('check 1: the host shows a code, the joiner selects it, both confirm, and each trusts the other', async (context) => {
  const { phones: [host, joiner] } = await startSimulator(context)
  await openPairingScreens(host, joiner, /^Camera/)
  await host.waitForText('Phone 2')
  await confirmPairing(joiner, host)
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

test('a rejection and a timeout each have their message on both screens, and store nothing', async (context) => {
  const { phones, skipAhead } = await startSimulator(context)
  const [host, joiner] = phones
  await joiner.waitForText(/^Every phone needs this app. Choose Deck.* and Camera/)
  await openPairingScreens(host, joiner, /^Remote/)
  const hostCodeFontSizes = await Promise.all(phones.map(readCodeFontSize))

  await pickHost(joiner, host)
  await joiner.waitForText('Same code on both screens?')
  assert.ok(await readCodeFontSize(joiner) > 3 * Math.max(...hostCodeFontSizes), `host codes are ${hostCodeFontSizes} px`)
  await joiner.pressButton('Confirm')
  await host.pressButton('Reject')
  await waitForTextOnAll(phones, 'Pairing was rejected')

  await pickHost(joiner, host)
  await host.pressButton('Confirm')
  await skipAhead(60_000)
  await waitForTextOnAll(phones, 'Time ran out')

  for (const phone of phones) assert.deepEqual((await phone.getState()).devices.trustedDevices, [])
})

test('a fifth camera is refused on both screens, and that phone still joins as a Remote', async (context) => {
  // A camera without a picture holds its slot all the same, and costs no rendering time.
  const { phones, setUpShoot } = await startSimulator(context, [{}, ...Array(3).fill({ deniedPermission: 'camera' }), {}])
  const [host, joiner] = [phones[0], phones[4]]
  await setUpShoot({ roles: ['lead', 'camera', 'camera', 'camera'] })
  for (const name of ['Shoot setup', 'Add a device']) await host.pressButton(name)
  await host.waitForText('4 of 4 cameras')

  await openJoinScreen(joiner, /^Camera/)
  await pickHost(joiner, host)
  await waitForTextOnAll([host, joiner], 'Four cameras have already joined')

  // The second half of the double tap lands on the Camera's own Back, and must not leave the role.
  const backButton = joiner.screen.getByRole('button', { name: 'Back' })
  await backButton.dblclick()
  await joiner.screen.getByRole('button', { name: 'Record', exact: true }).waitFor()
  await backButton.press('Enter')
  await openJoinScreen(joiner, /^Remote/)
  await confirmPairing(joiner, host)
})
