// Voice commands and the watch, on a Lead and three cameras. Each step continues the one before it.

import assert from 'node:assert/strict'
import { after, before, describe, test } from 'node:test'

import { RELAY_PATH } from '#dev/relay/relay-protocol.js'

import { openSimulator } from './support/simulator.js'
import { getTake, recordSegment } from './support/take-driver.js'
import { openVoicePanel } from './support/voice-driver.js'

// One microphone chunk of the stand-in, and the error of the clock sync on a busy machine.
const MARKER_TOLERANCE_MS = 150
// A phone has these in its bundle.
const BUNDLED_FILE_PATTERN = /\.(js|wasm|ttf)$/

/** Returns the array that collects each blocked URL. */
async function blockNetwork ({ page, url: simulatorUrl }) {
  const blockedUrls = []
  const isLocal = (url) => url.host === new URL(simulatorUrl).host
  await page.context().route((url) => !(isLocal(url) && BUNDLED_FILE_PATTERN.test(url.pathname)), (route) => {
    blockedUrls.push(route.request().url())
    return route.abort('internetdisconnected')
  })
  page.on('websocket', (socket) => { if (!socket.url().endsWith(RELAY_PATH)) blockedUrls.push(socket.url()) })
  return blockedUrls
}

describe('voice and the watch', () => {
  let simulator, page, lead, watch, speakPhrase, waitForMarkers

  const getSwitch = (phone) => phone.screen.getByRole('switch', { name: 'Listen during a shoot' })

  before(async () => {
    simulator = await openSimulator({ phones: Array(4).fill({ isLandscape: true }) })
    ;({ page, phones: [lead] } = simulator)
    ;({ watch, speakPhrase, waitForMarkers } = await openVoicePanel(simulator))
  })
  after(() => simulator?.close())

  test('Settings explains a denied permission and a missing model, then turns voice on', async () => {
    await watch.getByText('Not in a shoot').waitFor()
    await lead.screen.getByRole('tab', { name: 'Settings' }).click()
    await lead.screen.getByRole('button', { name: 'Voice commands' }).click()

    await lead.setControls({ speechErrorCode: 'voice/permission-denied' })
    await getSwitch(lead).click()
    await lead.pressButton('Open system settings')
    assert.equal(await getSwitch(lead).isChecked(), false)

    await lead.setControls({ speechErrorCode: 'voice/model-missing' })
    await getSwitch(lead).click()
    await lead.waitForText('No offline speech model for English (US)')

    await lead.setControls({ speechErrorCode: null })
    await lead.screen.getByRole('radio', { name: 'English (UK)' }).click()
    await lead.screen.getByRole('alert').waitFor({ state: 'detached' })
    assert.equal(await getSwitch(lead).isChecked(), true)
  })

  test('check 4: "mark" adds one Marker at the spoken time, with all requests but the link’s blocked', async () => {
    const blockedUrls = await blockNetwork(simulator)
    await page.getByRole('button', { name: 'Turn voice on for every phone' }).click()
    await simulator.setUpShoot()
    for (const phone of simulator.phones) await phone.waitForText('Listening')

    await speakPhrase('action')
    await watch.getByText('REC').waitFor()
    await recordSegment(lead, 500_000)
    await speakPhrase('thanks, Mark')
    await recordSegment(lead, 2_000_000)
    const expectedAtMs = await speakPhrase('mark')
    await waitForMarkers(1)
    await speakPhrase('cut')
    await watch.getByText('Ready').waitFor()

    const { markers, cameras, number } = await getTake(lead)
    assert.deepEqual([number, cameras.length, markers.map(({ source }) => source)], [1, 4, ['voice']])
    assert.ok(
      Math.abs(markers[0].atMs - expectedAtMs) < MARKER_TOLERANCE_MS, `atMs ${markers[0].atMs} is not ${expectedAtMs}`
    )
    assert.deepEqual(blockedUrls, [])
  })

  test('"cheese" saves one photo from each camera', async () => {
    await speakPhrase('cheese')
    await page.getByRole('button', { name: 'Photo library (4)' }).waitFor()
  })
})
