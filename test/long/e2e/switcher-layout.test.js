import assert from 'node:assert/strict'
import { test } from 'node:test'

import { assertControlLayout, measureGap, readControlBoxes } from '#test/e2e/support/layout-check.js'
import { assertPanelLayouts, LIVE_SCREENS } from '#test/e2e/support/live-layout.js'
import { openSimulator } from '#test/e2e/support/simulator.js'

test('the switcher fits a 360 dp phone and a tablet, on both sides and in both orientations', async (context) => {
  const phones = ['smallPhone', 'tablet'].map((model) => ({ model, isPro: true, batteryPct: 9 }))
  const simulator = await openSimulator({ phones })
  context.after(simulator.close)

  for (const lead of simulator.phones) {
    await lead.pressButton(/^Lead Camera/)
    for (const side of ['Right', 'Left']) {
      await lead.pressButton('Shoot setup')
      await lead.screen.getByRole('radio', { name: side }).click()
      await lead.pressButton('Close')

      for (const isLandscape of [true, false]) {
        await lead.setControls({ isLandscape })
        await assertControlLayout(lead)
        const boxes = await readControlBoxes(lead)
        const takeButton = boxes.find(({ name }) => name === 'Roll')
        const switcherButtons = boxes.filter(({ name }) => /^Camera \d,/.test(name))

        assert.equal(switcherButtons.length, 4)
        for (const button of switcherButtons) {
          assert.ok(Math.min(button.width, button.height) >= 64, `"${button.name}" is ${button.width}×${button.height}`)
          assert.ok(measureGap(button, takeButton) >= 144, `"${button.name}" is near Roll`)
          assert.equal(button.left < takeButton.left, side === 'Left')
        }
      }
    }
    // live-layout.test.js checks the panels with the switcher on the right.
    await lead.pressButton('Roll')
    await assertPanelLayouts(lead, { screen: LIVE_SCREENS.lead, fontScales: [2] })
    for (const name of ['Back', 'Stop and leave']) await lead.pressButton(name)
  }
})
