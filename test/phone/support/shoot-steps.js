// Steps that several phone tests take through the screens.

import assert from 'node:assert/strict'

/** Returns the six digits as a screen reader speaks them. */
async function readCode (phone, label) {
  const { name } = await phone.waitForElement('img', new RegExp(`^${label}`))
  return name.match(/\d(, \d){5}$/)[0]
}

/** `lead` shows its role screen, and `camera` its home screen. */
export async function pairCamera (lead, camera) {
  await lead.pressButton(new RegExp(`^Camera ${camera.device.number},.*empty$`))
  await camera.pressButton(/^Camera/)
  await camera.pressButton('Join a shoot')
  await camera.pressButton(new RegExp(`host code ${await readCode(lead, 'Host code')}`))
  assert.equal(await readCode(camera, 'Confirmation code'), await readCode(lead, 'Confirmation code'))
  for (const phone of [camera, lead]) await phone.pressButton('Confirm')
  await camera.waitForText(/In sync/)
}

/** The slot of each segment in the Editor's lane. */
export const listLaneSlots = (phone) =>
  phone.findElements('img', /^Camera \d, .* to /).map(({ name }) => Number(name.match(/\d/)))

/** From the home screen of a Pro phone, records about a second with one marker as a Lead without other cameras. */
export async function recordLeadTake ({ phone, time }) {
  for (const name of [/^Lead Camera/, 'Roll']) await phone.pressButton(name)
  for (const name of [/^Mark/, 'Cut']) {
    await time.advanceClock(700)
    await phone.pressButton(name)
  }
}
