// Takes that the watch and a voice command roll on a Lead and three cameras. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { openSimulator } from '#test/e2e/support/simulator.js'
import { getTake } from '#test/e2e/support/take-driver.js'
import { openVoicePanel } from '#test/e2e/support/voice-driver.js'

let simulator, page, lead, watch, speakPhrase, waitForMarkers

const pressWatchButton = (name) => watch.getByRole('button', { name }).click()

before(async () => {
  simulator = await openSimulator({ phones: Array(4).fill({ isLandscape: true }) })
  ;({ page, phones: [lead] } = simulator)
  ;({ watch, speakPhrase, waitForMarkers } = await openVoicePanel(simulator))
  await page.getByRole('button', { name: 'Turn voice on for every phone' }).click()
  await simulator.setUpShoot()
  for (const phone of simulator.phones) await phone.waitForText('Listening')
})
after(() => simulator?.close())

test('the watch shows the cameras, rolls, marks and stops, and says when its phone is unreachable', async () => {
  await watch.getByText('4 cameras').waitFor()
  await pressWatchButton('Roll')
  await watch.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor()
  await pressWatchButton('Mark')
  await waitForMarkers(1)

  await page.getByLabel('Watch link').selectOption({ label: 'Out of range' })
  await watch.getByText('iPhone unreachable').waitFor()
  assert.equal(await watch.getByRole('button').count(), 0)
  await page.getByLabel('Watch link').selectOption({ label: 'Good' })
  await pressWatchButton('Stop')
  await watch.getByText('Ready').waitFor()

  const { number, isStopped, markers } = await getTake(lead)
  assert.deepEqual([number, isStopped, markers.map(({ source }) => source)], [1, true, ['watch']])
})

test('a take that rolls behind another page shows REC and Cut there, and Shoot setup turns voice off', async () => {
  await lead.openRoute('Editor', { takeId: (await getTake(lead)).id })
  await speakPhrase('action')
  await lead.screen.getByRole('group', { name: 'Rolling take' }).getByText(/^REC /).waitFor()
  for (const name of ['Cut', 'Back', 'Shoot setup']) await lead.pressButton(name)
  await lead.getButton('Roll').waitFor()
  await lead.screen.getByRole('switch', { name: 'Voice commands', checked: true }).click()
  await lead.getFrame().waitForFunction(() => !window.app.runtime.store.getState().voice.isListening)
})
