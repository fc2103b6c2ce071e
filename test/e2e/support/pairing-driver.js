// Steps for tests that pair phones through their screens.

import assert from 'node:assert/strict'

import { openSimulator } from './simulator.js'

export async function startSimulator (context, phones = [{}, {}]) {
  const simulator = await openSimulator({ phones })
  context.after(simulator.close)
  return simulator
}

/** Returns the code as a screen reader speaks it: six separate digits. */
async function readSpokenCode (phone, label) {
  const name = await phone.screen.getByRole('img', { name: label }).getAttribute('aria-label')
  return name.match(/: (\d(, \d){5})$/)[1]
}

export async function openJoinScreen (phone, rolePattern) {
  await phone.pressButton(rolePattern)
  await phone.pressButton('Join a shoot')
}

export async function openPairingScreens (host, joiner, rolePattern) {
  await host.pressButton(/^Deck/)
  await host.pressButton(/^Camera 1,.*empty$/)
  await openJoinScreen(joiner, rolePattern)
}

export const pickHost = async (joiner, host) =>
  joiner.pressButton(new RegExp(`^Phone 1, host code ${await readSpokenCode(host, 'Host code')}, (Deck|Lead)`))

export async function confirmPairing (joiner, host) {
  await pickHost(joiner, host)
  assert.equal(await readSpokenCode(joiner, 'Confirmation code'), await readSpokenCode(host, 'Confirmation code'))
  assert.equal(await host.screen.getByRole('img', { name: 'Host code' }).count(), 0)
  await joiner.pressButton('Confirm')
  await joiner.waitForText(/^Waiting for .*Phone 1.* to confirm$/)
  await host.pressButton('Confirm')
  for (const phone of [host, joiner]) await phone.screen.getByRole('button', { name: 'Shoot setup' }).waitFor()
}
