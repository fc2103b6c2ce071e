import assert from 'node:assert/strict'
import { test } from 'node:test'

import { createEditorDriver } from '#test/e2e/support/editor-driver.js'
import { measureGap, readControlBoxes } from '#test/e2e/support/layout-check.js'
import { waitForLayout } from '#test/e2e/support/page-layout.js'
import { openSimulator } from '#test/e2e/support/simulator.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

test('no control covers the message of a camera that cannot play', async (context) => {
  const simulator = await openSimulator({ phones: [{ model: 'smallPhone' }] })
  context.after(simulator.close)
  const [phone] = simulator.phones
  const editor = createEditorDriver(phone)
  const clips = [1, 2].map((slot) => ({ slot, width: 320, height: 180 }))
  const take = buildReadyTake({ frameCount: 24, clips, switches: [{ atFrame: 8, slot: 2 }] })
  await editor.storeTake(take)
  await editor.openTake(take)
  await phone.pressButton('Next cut')
  await phone.screen.locator('video').evaluateAll((videos) => videos.forEach((video) => { video.src = 'data:,' }))
  const message = phone.screen.getByText(/^Reopen the take/)
  await message.waitFor()

  for (const isLandscape of [false, true]) {
    await phone.resizeScreen({ model: 'smallPhone', isLandscape })
    await waitForLayout(phone)
    const box = await message.evaluate((element) => element.getBoundingClientRect().toJSON())
    const coveringNames = (await readControlBoxes(phone))
      .filter((control) => measureGap(box, control) < 0).map(({ name }) => name)
    assert.deepEqual(coveringNames, [], `isLandscape ${isLandscape}`)
  }
})
