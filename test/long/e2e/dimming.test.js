import { test } from 'node:test'

import { openSimulator } from '#test/e2e/support/simulator.js'

test('an untouched camera dims during a take, keeps its tally, and wakes at a tap', async (context) => {
  const simulator = await openSimulator({ phones: [{}, {}] })
  context.after(simulator.close)
  const [deck, camera] = simulator.phones
  await simulator.setUpShoot({ roles: ['deck', 'camera'] })
  await deck.pressButton('Roll')
  await camera.waitForText(/^REC /)

  await simulator.skipAhead(30_000)
  const hint = camera.screen.getByText('Tap to wake')
  await hint.waitFor()
  await camera.screen.getByRole('status').getByText('On air').waitFor()
  await hint.click()
  await hint.waitFor({ state: 'detached' })
})
