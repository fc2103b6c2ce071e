// One shoot of a Lead and two cameras. Each test continues from the state that the previous one left.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { listCoverageGaps } from '#core/library/takes/take-coverage.js'

import { openSimulator } from './support/simulator.js'
import { getTake, recordSegment } from './support/take-driver.js'

const FAST_WIFI = { wifiBitsPerSecond: 100e6 }
const SLOW_WIFI = { wifiBitsPerSecond: 0.25e6 }

let simulator, lead, thirdCamera

const locateProgress = (name, selector) =>
  lead.screen.getByRole('progressbar', { name }).and(lead.screen.locator(selector))
const locateTakeRow = (number, status) =>
  lead.screen.getByRole('button', { name: new RegExp(`^Take ${number} ?${status}`) })
const countFiles = (phone, directory) =>
  phone.evaluateApp(async ({
    runtime
  }, directory) => (await runtime.services.mediaStore.list(directory)).length, directory)

async function startTake () {
  await lead.pressButton('Roll')
  await thirdCamera.getFrame()
    .waitForFunction(() => window.app.runtime.store.getState().recordings.active?.state === 'recording')
  await recordSegment(lead, 3e6)
}

/** Resolves once the Lead says that every copy of its newest take has arrived. */
async function waitForTransfers () {
  await lead.getFrame().waitForFunction(() => Object.values(window.app.runtime.store.getState().takes.entities)
    .every(({ clips }) => clips.filter(({ proxyPath }) => proxyPath).length === 3))
  // A camera that a busy machine starts over a second late is named in place of the percentage.
  const hasGap = listCoverageGaps(await getTake(lead)).length > 0
  await lead.waitForText(hasGap ? /is ready · Camera \d has/ : '100% arrived')
}

async function swipeLeft (row) {
  const { x, y, width, height } = await row.boundingBox()
  const { mouse } = simulator.page
  await mouse.move(x + width * 0.9, y + height / 2)
  await mouse.down()
  await mouse.move(x + width * 0.2, y + height / 2, { steps: 12 })
  await mouse.up()
}

before(async () => {
  simulator = await openSimulator({ phones: [{}, {}, { hasLiveProxy: false }] })
  ;[lead, , thirdCamera] = simulator.phones
  await simulator.setUpShoot()
})

after(() => simulator?.close())

test('check 6: "Keep camera 3 nearby" shows while it is out of range, then the transfer resumes to 100 %', async () => {
  await startTake()
  await thirdCamera.setControls(SLOW_WIFI)
  await lead.pressButton('Cut')
  const partialProgress = locateProgress('Take 1, camera 3', ':not([aria-valuenow="0"], [aria-valuenow="100"])')
  // One task of the page sees the progress and breaks the link, so the transfer cannot finish between the two.
  await lead.getFrame().waitForFunction(() => {
    const percent = Number(document.querySelector('[aria-label="Take 1, camera 3"]')?.ariaValueNow)
    if (percent > 0) window.parent.simulator.actions.setControls({ phoneNumber: 3, values: { isOutOfRange: true } })
    return percent > 0
  })
  await lead.screen.getByText('Keep camera 3 nearby', { exact: true }).waitFor()
  assert.equal(await partialProgress.count(), 1)

  await thirdCamera.setControls({ isOutOfRange: false, ...FAST_WIFI })
  await waitForTransfers()
  const [{ status, clips }] = Object.values((await lead.getState()).takes.entities)
  assert.deepEqual([status, ...clips.map((clip) => clip.proxyBytesReceived / clip.proxyBytesTotal)], ['ready', 1, 1, 1])
  await simulator.page.getByText('Take 1 is ready to edit').waitFor()
})

test('a take continues without camera 3, whose copy joins it later', async () => {
  await startTake()
  await thirdCamera.setControls({ isOutOfRange: true })
  await lead.pressButton('Cut')
  for (const name of [/^Status: Keep camera 3/, 'Continue without camera 3']) await lead.pressButton(name)
  await lead.waitForText('A copy is missing')
  await lead.pressButton('Close')
  await lead.screen.getByRole('button', { name: 'Edit take 2' }).waitFor()

  await thirdCamera.evaluateApp(({ runtime }) => runtime.controllers.session.stopLocalRecording())
  await thirdCamera.waitForText('Reconnecting')
  await thirdCamera.pressButton('Back')
  await thirdCamera.waitForText('The host does not have this camera’s copy yet')
  await thirdCamera.pressButton('Leave')
  await thirdCamera.pressButton(/^1 copy is waiting for .*Phone 1/)
  await thirdCamera.setControls({ isOutOfRange: false })
  await waitForTransfers()
})

test('a take names a recording that was deleted before its copy arrived', async () => {
  await startTake()
  await thirdCamera.setControls(SLOW_WIFI)
  await lead.pressButton('Cut')
  await locateProgress('Take 3, camera 3', ':not([aria-valuenow="0"])').waitFor()
  await thirdCamera.evaluateApp(({ runtime: { store, controllers } }) => controllers.recordings
    .deleteRecording(Object.values(store.getState().recordings.entities).find(({ take }) => take.number === 3).id))
  await thirdCamera.setControls(FAST_WIFI)
  await lead.waitForText('A recording of camera 3 is gone')

  await simulator.phones[1].getFrame().waitForFunction(() =>
    Object.values(window.app.runtime.store.getState().recordings.entities).every(({ isProxyNeeded }) => !isProxyNeeded))
  await lead.pressButton('Back')
  for (const text of ['Done. You can go', 'Takes 1 to 3 are on']) await simulator.phones[1].waitForText(text)
  await lead.screen.getByRole('tab', { name: 'Editor' }).click()
  await lead.waitForText('It was removed from that phone before its copy arrived.')
  await lead.pressButton('Delete take 3')
  await lead.pressButton('Delete')
  await locateTakeRow(3, 'Ready').waitFor({ state: 'detached' })
})

test('a swipe deletes a take and its proxies after a confirmation, and so does a button', async () => {
  await locateTakeRow(2, 'Ready').hover()
  await swipeLeft(locateTakeRow(2, 'Ready'))
  await lead.waitForText('Delete take 2?')
  await lead.pressButton('Delete')
  await locateTakeRow(2, 'Ready').waitFor({ state: 'detached' })

  await lead.pressButton('Delete take 1')
  await lead.pressButton('Cancel')
  assert.ok(await countFiles(lead, 'takes') >= 3)
  await lead.pressButton('Delete take 1')
  await lead.pressButton('Delete')
  await lead.waitForText('No takes yet — record with a Deck or Lead to collect takes here.')
  assert.deepEqual([await countFiles(lead, 'takes'), await countFiles(lead, 'recordings')], [0, 3])
})

test('a recording plays, and deleting it warns that it is the only copy', async () => {
  await lead.screen.getByRole('tab', { name: 'Settings' }).click()
  await lead.pressButton(/^Recordings/)
  await lead.pressButton(/^Take 1, camera 1/)
  await lead.getFrame().waitForFunction(() => document.querySelector('video')?.currentTime > 0)

  await lead.pressButton('Delete')
  await lead.waitForText('This is the only full-quality copy.')
  await lead.pressButton('Delete recording')
  await lead.waitForText('2 files')
  assert.equal(await countFiles(lead, 'recordings'), 2)
})

test('"Delete all imported" takes two taps, and a selection takes one confirmation', async () => {
  const camera = simulator.phones[1]
  await camera.evaluateApp(({ runtime: { store, controllers } }) => controllers.recordings.library
    .addCopy(store.getState().recordings.ids[0], { location: 'desktop', deviceId: crypto.randomUUID() }))
  await camera.openRoute('Recordings')
  await camera.pressButton(/^Delete all imported/)
  await camera.waitForText('A computer has a verified copy')
  await camera.pressButton('Delete recording')
  await camera.waitForText('2 files')

  for (const label of ['Select', 'Select all', 'Delete 2']) await camera.pressButton(label)
  await camera.waitForText('For each of them, this is the only full-quality copy.')
  await camera.pressButton('Delete files')
  await camera.waitForText('No recordings yet')
  assert.equal(await countFiles(camera, 'recordings'), 0)
})
