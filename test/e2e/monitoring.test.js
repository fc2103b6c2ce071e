// LUT import and the monitoring tools through the UI of a 360 dp phone. The tests share that phone, and run in order.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { assertColour } from '#test/support/bitmaps.js'
import { buildCubeText, swapRedAndBlue } from '#test/support/cube-files.js'
import { TOOL_LABELS } from '#views/texts/monitoring-texts.js'

import { assertControlLayout, measureGap, readControlBoxes } from './support/layout-check.js'
import { openSimulator } from './support/simulator.js'
import { recordSegment } from './support/take-driver.js'
import { decodePixels, readBarColours, setWebcamColourBars } from './support/colour-bars.js'

const BARS = [[255, 255, 255], [170, 110, 70], [104, 104, 104], [50, 80, 160]]
const SCOPES_LABEL = 'Histogram, Waveform, RGB parade'
const VIDEO_TIMEOUT_MS = 30_000

let simulator, phone

before(async () => {
  simulator = await openSimulator({ phones: [{ model: 'smallPhone', isLandscape: true }] })
  phone = simulator.phones[0]
})
after(() => simulator?.close())

const getByRole = (role, name) => phone.screen.getByRole(role, { name, exact: true })
const readBox = (locator) => locator.evaluate((element) => element.getBoundingClientRect().toJSON())
const isCanvasKitLoaded = () => phone.getFrame().evaluate(() => 'CanvasKit' in window)

async function importFile (name, text) {
  const [chooser] = await Promise.all([simulator.page.waitForEvent('filechooser'), phone.pressButton('Import a LUT')])
  await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })
}

async function changeMonitorPanel ({ toolLabels = [], lutName }) {
  await phone.pressButton('Monitor')
  for (const label of toolLabels) await getByRole('switch', label).click()
  if (lutName) await getByRole('radio', lutName).click()
  await phone.pressButton('Close')
}

/** Skips the white bar, which the Rec.709 looks compress. */
async function waitForBars (expectedColours) {
  const canvas = getByRole('img', 'Monitored picture').locator('canvas')
  for (const deadlineMs = Date.now() + VIDEO_TIMEOUT_MS; ;) {
    const colours = await readBarColours(canvas, { barCount: BARS.length, yFraction: 0.5 })
    try {
      return [1, 2, 3].forEach((index) => assertColour(colours[index], expectedColours[index], 6))
    } catch (error) {
      if (Date.now() > deadlineMs) throw error
    }
  }
}

/** Returns the first 20 frames of a new recording, without the strip that carries the time. */
async function recordPixels () {
  const oldIds = (await phone.getState()).recordings.ids
  await phone.pressButton('Record')
  await recordSegment(phone, 1_200_000)
  await phone.pressButton('Stop recording')
  const pathHandle = await phone.getFrame().waitForFunction((oldIds) => {
    const recordings = Object.values(window.app.runtime.store.getState().recordings.entities)
    return recordings.find(({ id, status }) => !oldIds.includes(id) && status === 'complete')?.path
  }, oldIds)
  const bytes = await phone.evaluateApp(({ runtime }, path) => runtime.services.mediaStore.get(path), pathHandle)
  return decodePixels(bytes, 'trim=end_frame=20,crop=iw:ih-40:0:0')
}

test('check 10: a text file renamed to .cube is rejected with an error message', async () => {
  await getByRole('tab', 'Settings').click()
  await phone.pressButton(/^LUTs/)
  await importFile('notes.cube', 'Buy gaffer tape\nCharge the phones\n')
  assert.match(await phone.screen.getByRole('alert').innerText(), /^Not a valid cube LUT\nIt has no LUT_3D_SIZE line/)
  await phone.waitForText('No LUTs yet')
})

test('valid LUTs are listed with their titles as text, and can be deleted', async () => {
  await importFile('Swap.cube', buildCubeText({ header: ['TITLE "<img src=x>"'] }))
  await phone.waitForText('Size 17 · <img src=x>')
  await importFile('Spare.cube', buildCubeText())
  await phone.pressButton('Delete Spare')
  await phone.pressButton('Delete')
  await getByRole('button', 'Delete Spare').waitFor({ state: 'detached' })
  assert.equal(await phone.screen.getByRole('alert').count(), 0)
  await phone.pressButton('Back')
})

test('Skia loads only when a tool needs it, and the grid and the level do not', async () => {
  await setWebcamColourBars(phone, BARS)
  await phone.openRoute('Camera')
  await changeMonitorPanel({ toolLabels: ['Grid', 'Level'] })
  await phone.waitForText(/^Level$/)
  await phone.setControls({ tiltDegrees: -7 })
  await phone.waitForText('7° left')

  const viewfinder = await readBox(phone.screen.locator('canvas'))
  const [column, row] = await Promise.all((await getByRole('img', 'Grid of thirds').locator('div').all()).map(readBox))
  const videoHeight = viewfinder.width * 9 / 16
  assert.ok(Math.abs(column.left - viewfinder.left - viewfinder.width / 3) <= 1)
  assert.ok(Math.abs(row.top - viewfinder.top - (viewfinder.height / 2 - videoHeight / 6)) <= 1)
  assert.equal(await isCanvasKitLoaded(), false)

  await changeMonitorPanel({ toolLabels: ['Grid', 'Level'], lutName: 'Swap' })
  await waitForBars(BARS.map(swapRedAndBlue))
  assert.equal(await isCanvasKitLoaded(), true)
  await phone.waitForText('LUT Swap')
})

test('Log is shown through the Rec.709 look by default', async () => {
  const setColour = (colour) =>
    phone.evaluateApp(({ runtime }, colour) => runtime.controllers.camera.updateSettings({ colour }), colour)
  await setColour('Log')
  await waitForBars(BARS)
  await setColour('SDR')
  await changeMonitorPanel({ lutName: 'None' })
  await getByRole('img', 'Monitored picture').waitFor({ state: 'detached' })
})

test('a recording made with every tool on has the same pixels as one made with none', async () => {
  const plainPixels = await recordPixels()
  await changeMonitorPanel({ toolLabels: Object.values(TOOL_LABELS).reverse(), lutName: 'Swap' })
  await getByRole('img', 'Monitored picture').waitFor()
  await getByRole('img', SCOPES_LABEL).waitFor()
  const monitoredPixels = await recordPixels()

  assert.equal(plainPixels.length, 20 * 4 * 640 * 320)
  assertColour(plainPixels.subarray(4 * 240), BARS[1], 6)
  assert.ok(monitoredPixels.equals(plainPixels), 'the decoded frames differ')
})

test('a tap on the picture moves the loupe while the Monitor panel stays open', async () => {
  await phone.evaluateApp(({ runtime: { controllers: { monitoring } } }) => {
    monitoring.moveLoupe = (position) => { window.loupePosition = position }
  })
  await phone.pressButton('Monitor')
  await getByRole('switch', 'Loupe').hover()
  await getByRole('group', 'Viewfinder').click()
  const { x, y } = await phone.getFrame().evaluate(() => window.loupePosition)
  assert.ok(Math.hypot(x - 0.5, y - 0.5) < 0.05, `the loupe moved to ${x}, ${y}`)
  await phone.pressButton('Close')
})

test('the scopes and the legend cover no control, on the Camera screen or the Lead', async () => {
  for (const routeName of ['Camera', 'Lead']) {
    await phone.openRoute(routeName)
    for (const isLandscape of [true, false]) {
      await phone.setControls({ isLandscape })
      for (const name of [SCOPES_LABEL, /^False colour/]) {
        const box = await readBox(getByRole('img', name).locator('..'))
        assert.ok(box.width >= 150 && box.height >= 40, `${name} is ${box.width}×${box.height}`)
        for (const control of await readControlBoxes(phone)) {
          assert.ok(measureGap(box, control) >= 0, `${name} covers "${control.name}" on ${routeName}`)
        }
      }
      await assertControlLayout(phone)
    }
    await phone.evaluateApp(({ navigationRef }) => navigationRef.current.goBack())
  }
})
