// Every page, sheet and dialog outside a shoot, on the small phone and the tablet, in both orientations, with normal
// and large text. One phone is resized in place. Each test continues the one before it.

import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { listHomeScenes, USER_TEXTS } from '#test/e2e/support/home-scenes.js'
import { applyFontScale } from '#test/e2e/support/live-layout.js'
import { listLayoutDefects, waitForLayout } from '#test/e2e/support/page-layout.js'
import { openSimulator } from '#test/e2e/support/simulator.js'

// A screen that fits the small phone with large text also fits the tablet.
const WINDOWS = [
  { model: 'tablet', isLandscape: true, fontScales: [1] },
  { model: 'tablet', isLandscape: false, fontScales: [1] },
  { model: 'smallPhone', isLandscape: true, fontScales: [2, 1] },
  { model: 'smallPhone', isLandscape: false, fontScales: [2, 1] }
]

const simulator = await openSimulator({ phones: [{ model: 'smallPhone', isPro: false }] })
const [phone] = simulator.phones
after(simulator.close)

for (const { name, open, mainButtons, pinnedButtons } of listHomeScenes(phone)) {
  test(name, async () => {
    await open()
    const defects = []
    for (const { fontScales, model, isLandscape } of WINDOWS) {
      await phone.resizeScreen({ model, isLandscape })
      for (const fontScale of fontScales) {
        await applyFontScale(phone, fontScale)
        await waitForLayout(phone)
        const options = { userTexts: USER_TEXTS, buttonNames: fontScale === 1 ? mainButtons : pinnedButtons }
        const label = `${model}, ${isLandscape ? 'landscape' : 'portrait'}, fontScale ${fontScale}`
        defects.push(...(await listLayoutDefects(phone, options)).map((defect) => `${label}: ${defect}`))
      }
    }
    assert.deepEqual(defects, [])
  })
}
