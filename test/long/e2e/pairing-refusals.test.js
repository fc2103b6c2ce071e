import assert from 'node:assert/strict'
import { test } from 'node:test'

import {
  confirmPairing, openJoinScreen, openPairingScreens, pickHost, startSimulator
} from '#test/e2e/support/pairing-driver.js'

const waitForTextOnAll = (phones, text) => Promise.all(phones.map((phone) => phone.waitForText(text)))

const readCodeFontSize = (phone) =>
  phone.screen.getByText(/^\d{3}\s\d{3}$/).evaluate((element) => parseFloat(getComputedStyle(element).fontSize))

test('a rejection and a timeout each have their message on both screens, and store nothing', async (context) => {
  const { phones, skipAhead } = await startSimulator(context)
  const [host, joiner] = phones
  await joiner.waitForText(/^Every phone needs this app. Choose Deck.* and Camera/)
  await openPairingScreens(host, joiner, /^Remote/)
  const hostCodeFontSizes = await Promise.all(phones.map(readCodeFontSize))

  await pickHost(joiner, host)
  await joiner.waitForText('Same code on both screens?')
  assert.ok(
    await readCodeFontSize(joiner) > 3 * Math.max(...hostCodeFontSizes), `host codes are ${hostCodeFontSizes} px`
  )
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
  // A camera without video still occupies its slot, and needs no rendering time.
  const { phones, setUpShoot } =
    await startSimulator(context, [{}, ...Array(3).fill({ deniedPermission: 'camera' }), {}])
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
