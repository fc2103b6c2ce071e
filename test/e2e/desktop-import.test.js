// Shoots a take on a simulated Deck and two cameras, and imports it through the page of a real companion process. Each
// step continues the one before it, and the result stays in test-results/desktop-import/. Apple's DTD and real camera
// files belong to others, so they are used only under `npm run test:external`.

import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { readTimelineTexts } from '#test/support/desktop-shoot.js'
import { validateFcpxml } from '#test/support/timelines/fcpxml-validation.js'
import { assertSameAudio, assertSameVideo, TIMELINE_READERS } from '#test/support/timelines/timeline-assertions.js'
import { waitUntil } from '#test/support/wait-until.js'

import { startSimulatorServer } from './support/simulator-server.js'
import { openSimulator } from './support/simulator.js'
import { getTake, recordSegment } from './support/take-driver.js'
import { readFrameStrips } from './support/video-probe.js'

const START_SCRIPT_PATH = fileURLToPath(new URL('../../desktop/start.js', import.meta.url))
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../test-results/desktop-import', import.meta.url))
const SEGMENT_DURATION_US = 1_000_000
// Two cameras encode their proxies in software, on a machine that other tests share.
const TRANSFER_TIMEOUT_MS = 180_000
const MAX_GAIN = 10 ** (12 / 20)
const { EXTERNAL_DATA_DIRECTORY, FOOTAGE_DIRECTORY } = process.env

const stripsByUrl = new Map()

function readSceneMs ({ url, sourceStartFrame }, index) {
  if (!stripsByUrl.has(url)) stripsByUrl.set(url, readFrameStrips(fileURLToPath(url)))
  return stripsByUrl.get(url)[sourceStartFrame + index].sceneMs
}

function limitGains (audio) {
  const factor = MAX_GAIN / Math.max(MAX_GAIN, ...audio.tracks.flat().map(({ gain }) => gain))
  return { ...audio, tracks: audio.tracks.map((items) => items.map((item) => ({ ...item, gain: factor * item.gain }))) }
}

/**
 * Runs in a camera's frame. Its desktop connections stop sending before the end of its recording, so the import is
 * unfinished however late the test turns the Wi-Fi off.
 */
function installSendLimit ({ runtime: { services: { link: { wifi } }, store } }) {
  const [{ sizeBytes }] = Object.values(store.getState().recordings.entities)
  const { listen } = wifi
  window.remainingSendBytes = 0.9 * sizeBytes

  const limitConnection = (connection) => ({
    ...connection,
    send (bytes) {
      window.remainingSendBytes -= bytes.length
      if (window.remainingSendBytes >= 0) connection.send(bytes)
    }
  })
  wifi.listen = (options) =>
    listen({ ...options, onConnection: (connection) => options.onConnection(limitConnection(connection)) })
}

describe('desktop import', () => {
  let temporaryDirectory, simulator, companion, page, deck, cameras, take, exportAudio

  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click()
  const findClip = (url) => take.clips.find(({ slot }) => url.includes(`_Cam-${slot}_`))

  async function findTakeName () {
    const [takeName] = await readdir(OUTPUT_DIRECTORY)
    assert.match(takeName, /^\d{4}-\d\d-\d\d_Take-1$/)
    return takeName
  }

  async function readImportedFile (nameEnd, encoding) {
    const takeName = await findTakeName()
    return readFile(join(OUTPUT_DIRECTORY, takeName, `${takeName}_${nameEnd}`), encoding)
  }

  /** Each timeline has the export's frames and gains, and scene time runs on across the switch. */
  async function assertTimelines (expectedProxySlots) {
    const directory = join(OUTPUT_DIRECTORY, await findTakeName())
    const hasExpectedFiles = (text) => [1, 2].every((slot) =>
      text.includes(`_Cam-${slot}_Phone-${slot + 1}${expectedProxySlots.includes(slot) ? '_1080p-copy' : ''}.mp4`))
    await waitUntil(async () => Object.values(await readTimelineTexts(directory)).every(hasExpectedFiles))
    const texts = await readTimelineTexts(directory)
    if (EXTERNAL_DATA_DIRECTORY) assert.deepEqual(validateFcpxml(texts['Final-Cut']), { status: 0, stderr: '' })

    for (const [label, readTimeline] of Object.entries(TIMELINE_READERS)) {
      const played = readTimeline(texts[label])
      assertSameVideo(played, take, findClip)
      assertSameAudio(played, take, findClip, exportAudio)

      const [outgoing, incoming] =
        played.videoItems.slice(played.videoItems.findIndex(({ url }) => findClip(url).slot === 2) - 1)
      const errorMs = readSceneMs(incoming, 0) - readSceneMs(outgoing, outgoing.frameCount)
      assert.ok(Math.abs(errorMs) <= 1000 / take.fps, `${label} is ${errorMs} ms off at the switch`)
    }
    assert.match(await readImportedFile('Resolve-Markers.edl', 'utf8'), /\|M:Marker 1 /)
  }

  async function pairPhone (phone) {
    await phone.evaluateApp(({ navigationRef }) => navigationRef.current.reset({ routes: [{ name: 'Home' }] }))
    await phone.screen.getByRole('tab', { name: 'Settings' }).click()
    await phone.pressButton(/^Desktop/)
    await phone.waitForText(/^127\.0\.0\.1:\d+$/)
    await clickButton(`Pair Phone ${phone.number}`)
    const [desktopCode, phoneCode] = await Promise.all([page, phone.screen].map((screen) =>
      screen.getByRole('img', { name: /^Confirmation code/ }).getAttribute('aria-label')))
    assert.equal(desktopCode, phoneCode)
    await clickButton('Confirm')
    await phone.pressButton('Confirm')
  }

  before(async () => {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
    temporaryDirectory = await mkdtemp(join(tmpdir(), 'tallycut-e2e-'))
    const addressPath = join(temporaryDirectory, 'addresses.txt')
    const onAddressesChange = (addresses) => addresses.length > 0 && writeFileSync(addressPath, addresses.join('\n'))
    simulator = await openSimulator({
      phones: Array(3).fill({ isLandscape: true }),
      startServer: () => startSimulatorServer({ onAddressesChange })
    })
    ;[deck, ...cameras] = simulator.phones

    const options = [
      '--output',
      OUTPUT_DIRECTORY,
      '--state',
      temporaryDirectory,
      '--address-file',
      addressPath,
      '--port',
      '0'
    ]
    companion = spawn(process.execPath, [START_SCRIPT_PATH, '--no-mdns', '--no-usb', ...options], {
      stdio: ['ignore', 'pipe', 'inherit']
    })
    const [output] = await Promise.race([once(companion.stdout, 'data'), once(companion, 'exit')])
    page = await simulator.page.context().newPage()
    page.on('console', (message) => { if (message.type() === 'error') simulator.consoleErrors.push(message.text()) })
    page.on('pageerror', (error) => simulator.consoleErrors.push(error.stack))
    await page.goto(/http:\S+/.exec(output)[0])
  })

  after(async () => {
    try {
      await simulator?.close()
    } finally {
      if (companion?.kill()) await once(companion, 'exit')
      await rm(temporaryDirectory, { recursive: true })
    }
  })

  test('a Deck shoots a take with a switch and a marker, and the Editor deletes a part', async () => {
    await simulator.setUpShoot({ roles: ['deck', 'camera', 'camera'] })
    await deck.pressButton('Roll')
    for (const buttonName of [/^Camera 2,/, /^Mark/, 'Cut']) {
      await recordSegment(deck, SEGMENT_DURATION_US)
      await deck.pressButton(buttonName)
    }
    await waitUntil(async () => (await getTake(deck)).status === 'ready', TRANSFER_TIMEOUT_MS)
    await deck.evaluateApp(({ runtime }, takeId) => runtime.controllers.takes.writers.edit.updateEdit(takeId,
      { edits: [{ type: 'delete', startFrame: 10, endFrame: 20 }] }), (await getTake(deck)).id)
    take = await getTake(deck)
    assert.deepEqual([take.switches.length, take.markers.length, take.edits.length], [1, 1, 1])
  })

  test('the Deck alone gives a thumbnail, a copy of each angle and the timelines', async () => {
    await page.getByText('No takes yet').waitFor()
    await pairPhone(deck)
    await deck.waitForText('Connected over the network')
    // Clock evidence may have moved the clips since Cut.
    take = await getTake(deck)
    exportAudio = limitGains(await deck.evaluateApp(({ runtime }, audio) =>
      runtime.controllers.loudness.prepareAudioPlan(audio), selectRenderPlan(take).audio))
    const thumbnail = page.getByAltText('Picture of Take 1')
    assert.equal(await thumbnail.evaluate((image) => image.decode().then(() => image.naturalWidth)), 256)
    await page.getByRole('checkbox', { name: /^Take 1/ }).press('Space')
    await clickButton('Import 1 selected')
    await page.getByText('Imported, with 1080p copies').waitFor()
    await page.getByText(/^Using 1080p copies: camera 1 .* and camera 2 /).waitFor()
    await assertTimelines([1, 2])
  })

  test('camera 1 replaces its copy, with a rate and time left, across a lost connection', async () => {
    const [camera] = cameras
    await camera.setControls({ wifiBitsPerSecond: 100_000 })
    await camera.evaluateApp(installSendLimit)
    // The rate is shown only while bytes arrive, so this wait starts before they do.
    const isRateShown = () => /KB of .+ · .+B\/s · .+ left$/m.test(document.body.innerText)
    await Promise.all([page.waitForFunction(isRateShown, null, { timeout: TRANSFER_TIMEOUT_MS }), pairPhone(camera)])
    await camera.setControls({ wifi: 'off' })
    await page.getByText('The phone is disconnected').waitFor()
    await camera.evaluateApp(() => { window.remainingSendBytes = Infinity })
    await camera.setControls({ wifi: 'on', wifiBitsPerSecond: 100e6 })
    await page.getByText(/^Using 1080p copies: camera 2 /).waitFor()
    await camera.waitForText('Connected over the network')
    await camera.waitForText('1 file imported and verified')
    await assertTimelines([2])
  })

  test('camera 2’s renamed original is found in a directory, whose other files are named', async () => {
    const directory = join(temporaryDirectory, 'From Zoë')
    await mkdir(directory)
    await writeFile(join(directory, 'notes.mp4'), 'no video')
    for (const name of FOOTAGE_DIRECTORY ? await readdir(FOOTAGE_DIRECTORY) : []) {
      await cp(join(FOOTAGE_DIRECTORY, name), join(directory, name))
    }
    const otherNames = await readdir(directory)
    const [{ path }] = Object.values((await cameras[1].getState()).recordings.entities)
    await cameras[1].saveMediaFile(path, join(directory, 'IMG_0042.MOV'))

    await page.getByLabel('Path of the folder or file').fill(directory)
    await clickButton('Add originals')
    await page.getByText('1 original added').waitFor()
    for (const name of otherNames) await page.getByRole('group', { name: /matched no take/ }).getByText(name).waitFor()
    await page.getByText(/^(Imported and verified|All originals imported)$/).waitFor()
    await assertTimelines([])
  })

  test('the files are byte-identical to the cameras’, and only the connected one counts its copy', async () => {
    for (const [index, phone] of cameras.entries()) {
      const [{ path, hasCopy }] = Object.values((await phone.getState()).recordings.entities)
      const originalPath = join(temporaryDirectory, 'original')
      await phone.saveMediaFile(path, originalPath)
      const bytes = await readImportedFile(`Cam-${index + 1}_Phone-${phone.number}.mp4`)
      assert.deepEqual([bytes.equals(await readFile(originalPath)), hasCopy], [true, index === 0])
    }
  })

  test('without its token the page says which address to open', async () => {
    const otherPage = await page.context().newPage()
    await otherPage.goto(new URL(page.url()).origin)
    await otherPage.getByText('This address is incomplete or out of date').waitFor()
  })
})
