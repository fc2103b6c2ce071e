// The mixer of the Deck, the Remote and the Lead through the UI. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { installAudioTap, waitForAudio } from './support/audio-tap.js'
import { assertControlLayout } from './support/layout-check.js'
import { openSimulator } from './support/simulator.js'

const getChannel = (phone, slot) => phone.screen.getByRole('group', { name: `Microphone ${slot}` })
const selectRoute = (phone, slot, name) => getChannel(phone, slot).getByRole('radio', { name }).click()

describe('a Deck with two cameras and a Remote', () => {
  let simulator, deck, camera, remote

  before(async () => {
    const phones = [{ model: 'smallPhone' }, {}, {}, { model: 'smallPhone' }]
    simulator = await openSimulator({ phones, initScript: installAudioTap })
    ;[deck, , camera, remote] = simulator.phones
    await simulator.setUpShoot({ roles: ['deck', 'camera', 'camera', 'remote'] })
  })
  after(() => simulator?.close())

  test('check 9: the mixer opens with all microphones off, and slot 1 routed left plays only on the left', async () => {
    await deck.pressButton('Mixer')
    for (const slot of [1, 2]) await getChannel(deck, slot).getByText('Off', { exact: true }).waitFor()
    assert.equal(await deck.getFrame().evaluate(() => 'readOutputPeaks' in window), false)

    await selectRoute(deck, 1, 'Left')
    await deck.pressButton('Unmute camera 1')
    await waitForAudio(deck, { left: true, right: false })
  })

  test('the open mixer moves to the top of a screen that turns', async () => {
    const heading = await deck.screen.getByRole('heading', { name: 'Mixer' }).elementHandle()
    await deck.setControls({ isLandscape: true })
    await deck.getFrame().waitForFunction((element) => element.getBoundingClientRect().top < 48, heading)
    await deck.setControls({ isLandscape: false })
  })

  test('Solo plays one microphone, and Own output says where it plays', async () => {
    await deck.screen.getByRole('switch', { name: 'Solo camera 2' }).click()
    await waitForAudio(deck, { left: false, right: true })
    await selectRoute(deck, 2, 'Own output')
    await deck.waitForText('it plays in both ears')
    await waitForAudio(deck, { left: true, right: true })
    await deck.setControls({ hasSecondOutput: true })
    await deck.waitForText('Plays alone on USB audio interface')

    await deck.pressButton('Mute camera 1')
    await deck.screen.getByRole('switch', { name: 'Solo camera 2' }).click()
    await waitForAudio(deck, { left: false, right: false })
    await deck.pressButton('Close')
  })

  test('the Remote hears a camera through the Deck, and says so when that camera has only Bluetooth', async () => {
    await remote.pressButton('Mixer')
    await remote.pressButton('Unmute camera 2')
    await waitForAudio(remote, { left: false, right: true })
    await camera.setControls({ wifi: 'off' })
    await remote.waitForText('No sound over Bluetooth alone')
    await waitForAudio(remote, { left: false, right: false })
    await camera.setControls({ wifi: 'on' })
    await waitForAudio(remote, { left: false, right: true })
    for (const name of ['Mute camera 2', 'Close']) await remote.pressButton(name)
  })
})

test('a Lead on a 360 dp phone asks for headphones, and falls silent when they are pulled', async (context) => {
  const simulator = await openSimulator({ phones: [{ model: 'smallPhone' }], initScript: installAudioTap })
  context.after(simulator.close)
  const [lead] = simulator.phones
  await simulator.setUpShoot()
  await assertControlLayout(lead)

  for (const name of ['Mixer', 'Unmute camera 1']) await lead.pressButton(name)
  await lead.waitForText('Connect headphones to listen')
  assert.equal(await lead.getFrame().evaluate(() => 'readOutputPeaks' in window), false)
  await lead.setControls({ hasHeadphones: true })
  await waitForAudio(lead, { left: true, right: false })
  await lead.setControls({ hasHeadphones: false })
  await waitForAudio(lead, { left: false, right: false })
  await lead.waitForText('Listening is paused')
})
