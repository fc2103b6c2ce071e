// A tablet Deck listens, collects a copy on another day, and joins its takes. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { openSimulator } from '#test/e2e/support/simulator.js'
import { recordSegment } from '#test/e2e/support/take-driver.js'

const TRANSFER_TIMEOUT_MS = 90_000

let simulator, deck, camera

before(async () => {
  simulator = await openSimulator({ phones: [{ model: 'tablet', isLandscape: true, hasHeadphones: true }, {}] })
  ;[deck, camera] = simulator.phones
  await simulator.setUpShoot({ roles: ['deck', 'camera'] })
})
after(() => simulator?.close())

test('a microphone is not called on while listening is paused, and nothing is paused once it is muted', async () => {
  const strip = deck.screen.getByRole('group', { name: 'Microphone 1' })
  await deck.pressButton('Unmute camera 1')
  await strip.getByText('On', { exact: true }).waitFor()
  await deck.setControls({ hasHeadphones: false })
  await deck.getButton('Resume on the speaker').waitFor()
  assert.equal(await strip.getByText('Paused', { exact: true }).count(), 1)

  await deck.pressButton('Mute camera 1')
  await deck.getButton('Resume on the speaker').waitFor({ state: 'detached' })
})

test('opening the shoot for a take that continued without its camera shows that take', async () => {
  await camera.setControls({ wifi: 'off' })
  await deck.pressButton('Roll')
  await recordSegment(deck, 1_500_000)
  await deck.pressButton('Cut')
  await deck.pressButton('Continue without camera 1')
  await deck.pressButton('Back')
  await deck.pressButton('Leave')
  await deck.screen.getByRole('tab', { name: 'Editor' }).click()
  await deck.pressButton('Open the shoot')

  const transferList = deck.screen.getByRole('group', { name: 'Arrivals' })
  await transferList.getByText('A copy is missing').waitFor()
  await camera.setControls({ wifi: 'on' })
  await transferList.getByText('Take 1 is ready').waitFor({ timeout: TRANSFER_TIMEOUT_MS })
})

test('Select all joins the takes in the order of their recording', async () => {
  await deck.pressButton('Roll')
  await recordSegment(deck, 1_000_000)
  await deck.pressButton('Cut')
  await deck.getButton('Edit take 2').waitFor({ timeout: TRANSFER_TIMEOUT_MS })
  await deck.pressButton('Back')
  for (const name of ['Select', 'Select all', 'Join 2 takes']) await deck.pressButton(name)
  await deck.screen.getByRole('heading', { name: /^Project 1/ }).waitFor()

  const { projects, takes } = await deck.getState()
  assert.deepEqual(projects.entities[projects.ids[0]].takeIds.map((id) => takes.entities[id].number), [1, 2])
})

test('a take that starts during an export lets the Deck close the sheet, and the export goes on', async () => {
  for (const phone of simulator.phones) await phone.restartApp()
  await simulator.setUpShoot({ roles: ['deck', 'camera'] })
  const [takeId] = (await deck.getState()).takes.ids
  await deck.openRoute('Editor', { takeId })
  // The export then waits, however fast the machine is.
  await deck.evaluateApp(({ runtime }) => { runtime.services.system.isSuspended = () => true })
  await deck.pressButton('Export')
  await deck.getButton('Cancel').waitFor()
  assert.equal(await deck.getButton('Close').count(), 0)

  await camera.pressButton('Record')
  for (const name of ['Close', 'Back']) await deck.pressButton(name)
  await deck.screen.getByRole('group', { name: 'Switcher' }).waitFor()
  assert.equal((await deck.getState()).export.status, 'rendering')
})
