// Takes that a Deck and a Remote roll through the UI. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { installAudioTap, waitForAudio } from '#test/e2e/support/audio-tap.js'
import { assertControlLayout } from '#test/e2e/support/layout-check.js'
import { openSimulator } from '#test/e2e/support/simulator.js'
import { getTake, recordSegment } from '#test/e2e/support/take-driver.js'

const PHONES = [{ model: 'smallPhone' }, {}, {}, { model: 'smallPhone' }]

describe('takes on a Deck with two cameras and a Remote', () => {
  let simulator, deck, camera, remote

  before(async () => {
    simulator = await openSimulator({ phones: PHONES, initScript: installAudioTap })
    ;[deck, , camera, remote] = simulator.phones
    await simulator.setUpShoot({ roles: ['deck', 'camera', 'camera', 'remote'] })
  })
  after(() => simulator?.close())

  test('the Remote rolls, marks and cuts; the Deck switches and shows the arrivals', async () => {
    await remote.getButton(/^Camera 2,.*, ready$/).getByText(/^64%/).waitFor()
    for (const slot of [2, 1]) {
      await remote.pressButton(new RegExp(`^Camera ${slot},`))
      await deck.getButton(new RegExp(`^Camera ${slot},.*opens`)).waitFor()
    }
    await camera.setControls({ wifi: 'off' })
    await remote.pressButton('Roll')
    await remote.getButton(/^Camera 2,.*, rec$/).getByText(/^64%/).waitFor()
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
    await waitForAudio(deck, { left: true, right: false })
    await deck.pressButton('Edit take 1')
    await waitForAudio(deck, { left: false, right: false })
    await deck.pressButton('Back')
    await waitForAudio(deck, { left: true, right: false })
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
    await remote.getButton(/^Camera 2,/).getByText(/^9%/).waitFor()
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
    await remote.screen.getByRole('group', { name: 'Microphone 2' }).getByText('Needs update').waitFor()
  })
})
