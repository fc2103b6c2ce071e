// The Deck, the Remote and the mixer through the UI. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { installAudioTap, waitForSound } from './support/audio-tap.js'
import { assertControlLayout } from './support/layout-check.js'
import { openSimulator } from './support/simulator.js'
import { getTake, recordSegment } from './support/take-driver.js'

const getChannel = (phone, slot) => phone.screen.getByRole('group', { name: `Microphone ${slot}` })
const selectRoute = (phone, slot, name) => getChannel(phone, slot).getByRole('radio', { name }).click()

describe('a Deck with two cameras and a Remote', () => {
  let simulator, deck, camera, remote

  before(async () => {
    simulator = await openSimulator({ phones: [{ model: 'smallPhone' }, {}, {}, { model: 'smallPhone' }] })
    ;[deck, , camera, remote] = simulator.phones
    await simulator.page.addInitScript(installAudioTap)
    for (const phone of [deck, remote]) await phone.restartApp()
    await simulator.setUpShoot({ roles: ['deck', 'camera', 'camera', 'remote'] })
  })
  after(() => simulator?.close())

  test('check 9: the mixer opens with all microphones off, and slot 1 routed left plays only on the left', async () => {
    await deck.pressButton('Mixer')
    for (const slot of [1, 2]) await getChannel(deck, slot).getByText('Off', { exact: true }).waitFor()
    assert.equal(await deck.getFrame().evaluate(() => 'readOutputPeaks' in window), false)

    await selectRoute(deck, 1, 'Left')
    await deck.pressButton('Unmute camera 1')
    await waitForSound(deck, { left: true, right: false })
  })

  test('the open mixer moves to the top of a screen that turns', async () => {
    const heading = await deck.screen.getByRole('heading', { name: 'Mixer' }).elementHandle()
    await deck.setControls({ isLandscape: true })
    await deck.getFrame().waitForFunction((element) => element.getBoundingClientRect().top < 48, heading)
    await deck.setControls({ isLandscape: false })
  })

  test('Solo plays one microphone, and Own output says where it plays', async () => {
    await deck.screen.getByRole('switch', { name: 'Solo camera 2' }).click()
    await waitForSound(deck, { left: false, right: true })
    await selectRoute(deck, 2, 'Own output')
    await deck.waitForText('it plays in both ears')
    await waitForSound(deck, { left: true, right: true })
    await deck.setControls({ hasSecondOutput: true })
    await deck.waitForText('Plays alone on USB audio interface')

    await deck.pressButton('Mute camera 1')
    await deck.screen.getByRole('switch', { name: 'Solo camera 2' }).click()
    await waitForSound(deck, { left: false, right: false })
    await deck.pressButton('Close')
  })

  test('the Remote hears a camera through the Deck, and says so when that camera has only Bluetooth', async () => {
    await remote.pressButton('Mixer')
    await remote.pressButton('Unmute camera 2')
    await waitForSound(remote, { left: false, right: true })
    await camera.setControls({ wifi: 'off' })
    await remote.waitForText('No sound over Bluetooth alone')
    await waitForSound(remote, { left: false, right: false })
    await camera.setControls({ wifi: 'on' })
    await waitForSound(remote, { left: false, right: true })
    for (const name of ['Mute camera 2', 'Close']) await remote.pressButton(name)
  })

  test('the Remote rolls, marks and cuts; the Deck switches and shows the arrivals', async () => {
    await remote.waitForText(/Ready · 64%/)
    for (const slot of [2, 1]) {
      await remote.pressButton(new RegExp(`^Camera ${slot},`))
      await deck.getButton(new RegExp(`^Camera ${slot},.*opens`)).waitFor()
    }
    await camera.setControls({ wifi: 'off' })
    await remote.pressButton('Roll')
    await remote.waitForText(/Recording · 64%/)
    await deck.pressButton(/^Camera 2, Phone 3, rec/)
    await camera.screen.getByRole('status').getByText('On air').waitFor()
    await remote.pressButton('Mark')
    await deck.screen.getByRole('img', { name: 'The cut so far: 1 switch, 1 marker' }).waitFor()
    await recordSegment(deck, 500_000)
    await remote.pressButton('Cut')
    await deck.screen.getByRole('progressbar').first().waitFor()

    await camera.setControls({ isOutOfRange: true })
    await deck.waitForText('Keep camera 2 nearby')
    await camera.setControls({ isOutOfRange: false, wifi: 'on' })
    await deck.getButton('Edit take 1').waitFor()
    const { switches, markers } = await getTake(deck)
    assert.deepEqual([switches.map(({ slot }) => slot), markers.map(({ source }) => source)], [[2], ['button']])
  })

  test('both pages fit a 360 dp phone in both orientations', async () => {
    for (const phone of [deck, remote]) {
      for (const isLandscape of [true, false]) {
        await phone.setControls({ isLandscape })
        await assertControlLayout(phone)
      }
    }
  })

  test('the Editor silences the live microphones until it is closed', async () => {
    for (const name of ['Mixer', 'Unmute camera 1', 'Close']) await deck.pressButton(name)
    await waitForSound(deck, { left: true, right: false })
    await deck.pressButton('Edit take 1')
    await waitForSound(deck, { left: false, right: false })
    await deck.pressButton('Back')
    await waitForSound(deck, { left: true, right: false })
    for (const name of ['Mixer', 'Mute camera 1', 'Close']) await deck.pressButton(name)
  })

  test('a Roll while the Deck is away shows "Not confirmed", and does not fire when it returns', async () => {
    await camera.setControls({ batteryPct: 9 })
    await remote.waitForText('Camera 2 has 9% battery')
    await remote.setControls({ isOutOfRange: true })
    await remote.pressButton('Roll')
    await remote.waitForText('Not confirmed')
    await remote.waitForText('Looking for the host')
    assert.equal(await remote.screen.getByText('9%').count(), 0)
    await remote.setControls({ isOutOfRange: false })
    await remote.waitForText(/· 9%/)
    assert.equal((await getTake(deck)).number, 1)
  })

  test('a camera whose encoder stalls is shown as not recording on every phone, until it recovers', async () => {
    await deck.pressButton('Roll')
    await deck.getButton(/^Camera 2, Phone 3, rec/).waitFor()
    await camera.setControls({ encoderFault: 'stalled' })
    await deck.getButton('Camera 2, Phone 3, not rec').waitFor()
    await camera.screen.getByRole('status').getByText('Not recording').first().waitFor()
    for (const phone of [deck, camera, remote]) await phone.waitForText(/^Camera 2 stopped: /)
    await camera.setControls({ encoderFault: null })
    await deck.getButton(/^Camera 2, Phone 3, rec/).waitFor()
    await deck.pressButton('Cut')
    await deck.getButton('Edit take 2').waitFor()
  })

  test('a camera whose release has fewer features is marked on the Deck and in the Remote’s mixer', async () => {
    await camera.setControls({ release: 'basic', batteryPct: 64 })
    await camera.restartApp()
    await camera.pressButton(/Camera.*Phone 1/)
    await deck.waitForText('No levels')
    await deck.screen.getByRole('switch', { name: 'Auto' }).click()
    await deck.waitForText(/Phone 3.* needs an update for sound levels/)
    await remote.screen.getByText('Not confirmed').waitFor({ state: 'detached' })
    await remote.pressButton('Mixer')
    await getChannel(remote, 2).getByText('Needs update').waitFor()
  })
})

test('a Lead on a 360 dp phone asks for headphones, and falls silent when they are pulled', async (context) => {
  const simulator = await openSimulator({ phones: [{ model: 'smallPhone' }] })
  context.after(simulator.close)
  const [lead] = simulator.phones
  await simulator.page.addInitScript(installAudioTap)
  await lead.restartApp()
  await simulator.setUpShoot()
  await assertControlLayout(lead)

  for (const name of ['Mixer', 'Unmute camera 1']) await lead.pressButton(name)
  await lead.waitForText('Connect headphones to listen')
  assert.equal(await lead.getFrame().evaluate(() => 'readOutputPeaks' in window), false)
  await lead.setControls({ hasHeadphones: true })
  await waitForSound(lead, { left: true, right: false })
  await lead.setControls({ hasHeadphones: false })
  await waitForSound(lead, { left: false, right: false })
  await lead.waitForText('Listening is paused')
})
