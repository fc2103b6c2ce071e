// Three takes become one video through the UI. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { createEditorDriver } from '#test/e2e/support/editor-driver.js'
import { openSimulator } from '#test/e2e/support/simulator.js'
import { exportTake, recordSegment } from '#test/e2e/support/take-driver.js'
import { readFrameStrips } from '#test/e2e/support/video-probe.js'
import { waitUntil } from '#test/support/wait-until.js'

const OUTPUT_DIRECTORY = 'test-results/projects'
const SEGMENT_DURATION_US = 800_000
const TRANSFER_TIMEOUT_MS = 90_000
const DELETED_FRAME_COUNT = 3

let simulator, lead, editor, movedCutFrame

before(async () => {
  simulator = await openSimulator({ phones: [{ isLandscape: true }, { isLandscape: true }] })
  lead = simulator.phones[0]
  editor = createEditorDriver(lead)
})
after(() => simulator?.close())

const getTake = async (number) =>
  Object.values((await lead.getState()).takes.entities).find((take) => take.number === number)
const waitForLaneSlots = (expectedSlots) => waitUntil(async () =>
  (await editor.listSegments()).map((label) => label.match(/\d/)).join() === expectedSlots.join())

/** Resolves to the frame strips of the take's proxies: camera 1's, and from `cutFrame` camera 2's. */
async function readExpectedStrips (take, cutFrame) {
  const frameMs = 1000 / take.fps
  const readers = []
  for (const { slot, proxyPath, offsetMs, skewPpm, durationMs } of take.clips) {
    const path = `${OUTPUT_DIRECTORY}/take-${take.number}-camera-${slot}.mp4`
    await lead.saveMediaFile(proxyPath, path)
    const strips = readFrameStrips(path).slice(0, Math.round(durationMs / frameMs))
    readers.push((frame) => strips[Math.round((frame - offsetMs / frameMs) / (1 + skewPpm / 1e6))])
  }
  // The video starts with camera 1, and ends with whichever camera stopped first.
  const readStrip = (frame) => readers[0](frame) && readers[frame < cutFrame ? 0 : 1](frame)
  return [...Array(take.frameCount).keys()].map(readStrip).filter(Boolean)
}

test('a Lead records three takes, and stars the last on the status line', async () => {
  await simulator.setUpShoot()
  for (const number of [1, 2, 3]) {
    await lead.pressButton('Roll')
    for (const buttonName of [/^Camera 2,/, 'Cut']) {
      await recordSegment(lead, SEGMENT_DURATION_US)
      await lead.pressButton(buttonName)
    }
    await lead.getButton(`Edit take ${number}`).waitFor({ timeout: TRANSFER_TIMEOUT_MS })
    // Roll ignores a tap that directly follows Cut.
    await simulator.skipAhead(1000)
  }
  await lead.screen.getByRole('switch', { name: 'Star take 3' }).click()
  await lead.pressButton('Back')
  await lead.screen.getByRole('tab', { name: 'Editor' }).click()
  await lead.screen.getByRole('switch', { name: 'Star take 3', checked: true }).waitFor()
})

test('takes 3 and 1 are joined in the order of their selection', async () => {
  await lead.pressButton('Select')
  for (const name of [/^Take 3/, /^Take 1/]) await lead.screen.getByRole('checkbox', { name }).click()
  await lead.pressButton('Join 2 takes')
  await waitForLaneSlots([1, 2, 1, 2])
  await editor.lane.locator('path[stroke-width]').first().waitFor({ state: 'attached' })
  await editor.lane.locator('img').first().waitFor({ state: 'attached' })
})

test('a cut is dragged earlier, then nudged', async () => {
  const { mouse } = simulator.page
  await lead.pressButton('Next cut')
  const { x, y, width, height } = await editor.lane.getByRole('separator', { name: 'Cut handle' }).boundingBox()
  await mouse.move(x + width / 2, y + height / 2)
  await mouse.down()
  await mouse.move(x - 2.5 * width, y + height / 2, { steps: 6 })
  await mouse.up()
  await lead.pressButton('Move the cut one frame later')

  const { switches, edits } = await getTake(3)
  movedCutFrame = edits[0].startFrame + 1
  assert.ok(movedCutFrame < switches[0].atFrame, `movedCutFrame ${movedCutFrame}`)
})

test('two parts are removed, and the notch of the first restores it', async () => {
  for (const name of ['Next cut', 'Next cut', 'Delete']) await lead.pressButton(name)
  await waitForLaneSlots([1, 2, 1])
  await lead.pressButton('Previous cut')
  await lead.screen.getByRole('switch', { name: 'Range' }).click()
  for (let count = 1; count < DELETED_FRAME_COUNT; count++) await lead.pressButton('Next frame')
  await lead.pressButton('Delete')

  const { x, y, width, height } = await editor.lane.boundingBox()
  await simulator.page.mouse.click(x + 0.98 * width, y + 0.3 * height)
  await lead.waitForText(/^Restore (?!0\.1)/)
  await lead.pressButton(/^Restore/)
  await waitForLaneSlots([1, 2, 1, 2])
})

test('after a restart, the project exports each expected frame', async () => {
  await lead.evaluateApp(({ runtime }, id) => runtime.controllers.takes.flushTake(id), (await getTake(1)).id)
  await lead.restartApp()
  await lead.screen.getByRole('tab', { name: 'Editor' }).click()
  await lead.pressButton(/^Project 1/)
  const outputPath = `${OUTPUT_DIRECTORY}/export.mp4`
  await exportTake({ simulator, phone: lead, outputPath })

  const firstTake = await getTake(1)
  assert.deepEqual(readFrameStrips(outputPath), [
    ...await readExpectedStrips(await getTake(3), movedCutFrame),
    ...(await readExpectedStrips(firstTake, firstTake.switches[0].atFrame)).slice(DELETED_FRAME_COUNT)
  ])
  for (const name of ['Close', 'Back']) await lead.pressButton(name)
  await lead.getButton(/^Project 1, Exported/).waitFor()
})

test('deleting a take names its project, and removing the project keeps every take', async () => {
  await lead.pressButton('Delete take 1')
  await lead.waitForText('the project “Project 1”')
  for (const name of ['Cancel', 'Remove Project 1']) await lead.pressButton(name)
  await lead.getButton('Remove').press('Enter')
  await lead.getButton(/^Project 1/).waitFor({ state: 'detached' })
  assert.equal(await lead.getButton(/^Take \d/).count(), 3)
})
