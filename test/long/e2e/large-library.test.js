import assert from 'node:assert/strict'
import { test } from 'node:test'

import { startSimulator } from '#test/e2e/support/pairing-driver.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

const TAKE_COUNT = 40

test(`a Deck with ${TAKE_COUNT} pending takes renders the newest, and more on request`, async (context) => {
  const { phones: [deck] } = await startSimulator(context, [{ model: 'tablet', isLandscape: true }])
  const clips = [{ slot: 1, proxyPath: null, proxyBytesReceived: 0 }]
  const takes = Array.from({ length: TAKE_COUNT }, (_, index) => buildReadyTake({ number: index + 1, clips }))
  await deck.evaluateApp(({ runtime }, takes) => Promise.all(takes.map(runtime.controllers.takes.createTake)), takes)
  await deck.pressButton(/^Deck/)
  const rows = deck.screen.getByText(/^Arriving: take \d+$/)

  await deck.waitForText(`Arriving: take ${TAKE_COUNT}`)
  assert.equal(await rows.count(), 5)
  await deck.pressButton('Show older takes')
  await deck.waitForText(`Arriving: take ${TAKE_COUNT - 9}`)
  assert.equal(await rows.count(), 10)
})
