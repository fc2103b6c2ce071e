import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startSimulator } from '#test/e2e/support/pairing-driver.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const TAKE_COUNT = 40

function storeTakes (phone, fields) {
  const takes = Array.from({ length: TAKE_COUNT }, (_, index) => buildReadyTake({ number: index + 1, ...fields }))
  return phone.evaluateApp(({ runtime }, takes) => Promise.all(takes.map(runtime.controllers.takes.createTake)), takes)
}

test(`a Deck with ${TAKE_COUNT} pending takes renders the newest, and more on request`, async (context) => {
  const { phones: [deck] } = await startSimulator(context, [{ model: 'tablet', isLandscape: true }])
  await storeTakes(deck, { clips: [{ slot: 1, proxyPath: null, proxyBytesReceived: 0 }] })
  await deck.pressButton(/^Deck/)
  const rows = deck.screen.getByText(/^Arriving: take \d+$/)

  await deck.waitForText(`Arriving: take ${TAKE_COUNT}`)
  assert.equal(await rows.count(), 5)
  await deck.pressButton('Show older takes')
  await deck.waitForText(`Arriving: take ${TAKE_COUNT - 9}`)
  assert.equal(await rows.count(), 10)
})

test(`a project of ${TAKE_COUNT} takes lists the first, and the others on request`, async (context) => {
  const { phones: [phone] } = await startSimulator(context, [{}])
  await storeTakes(phone)
  await phone.screen.getByRole('tab', { name: 'Editor' }).click()
  for (const name of ['Select', 'Select all', /^Join \d+/, 'Takes']) await phone.pressButton(name)
  const rows = phone.getButton(/^Remove take \d+ from the project$/)

  await rows.first().waitFor()
  assert.equal(await rows.count(), 30)
  await phone.pressButton('Show more')
  await rows.nth(TAKE_COUNT - 1).waitFor()
})
