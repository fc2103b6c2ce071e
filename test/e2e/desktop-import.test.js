// Shoots a take on two simulated phones, and imports it through the page of a real companion process. Each step
// continues the one before it, and the result stays in test-results/desktop-import/.

import assert from 'node:assert/strict'
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { writeFileSync } from 'node:fs'
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { after, before, describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { assertSameAudio, assertSameVideo, TIMELINE_READERS } from '#test/support/timelines/timeline-assertions.js'

import { startSimulatorServer } from './support/simulator-server.js'
import { openSimulator } from './support/simulator.js'
import { getTake, recordSegment } from './support/take-driver.js'
import { readFrameStrips } from './support/video-probe.js'

const START_SCRIPT_PATH = fileURLToPath(new URL('../../desktop/start.js', import.meta.url))
const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../test-results/desktop-import', import.meta.url))
const SEGMENT_DURATION_US = 1_000_000

describe('desktop import', () => {
  let temporaryDirectory, simulator, companion, page, lead, camera, take

  const clickButton = (name) => page.getByRole('button', { name, exact: true }).click()
  const findClip = (url) => take.clips.find(({ slot }) => url.includes(`_Cam-${slot}_`))

  async function readImportedFile (nameEnd, encoding) {
    const [takeName] = await readdir(OUTPUT_DIRECTORY)
    assert.match(takeName, /^\d{4}-\d\d-\d\d_Take-1$/)
    return readFile(join(OUTPUT_DIRECTORY, takeName, `${takeName}_${nameEnd}`), encoding)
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
    await phone.waitForText('Connected over the network')
  }

  before(async () => {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true })
    temporaryDirectory = await mkdtemp(join(tmpdir(), 'tallycut-e2e-'))
    const addressPath = join(temporaryDirectory, 'addresses.txt')
    const onAddressesChange = (addresses) => addresses.length > 0 && writeFileSync(addressPath, addresses.join('\n'))
    simulator = await openSimulator({
      phones: [{ isLandscape: true }, { isLandscape: true }],
      startServer: () => startSimulatorServer({ onAddressesChange })
    })
    ;[lead, camera] = simulator.phones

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

  test('a Lead and a camera shoot a take with a switch and a marker, and the Editor deletes a part', async () => {
    await simulator.setUpShoot()
    await lead.pressButton('Roll')
    for (const buttonName of [/^Camera 2,/, /^Mark/, 'Cut']) {
      await recordSegment(lead, SEGMENT_DURATION_US)
      await lead.pressButton(buttonName)
    }
    await lead.screen.getByRole('button', { name: 'Edit take 1' }).waitFor()
    await lead.evaluateApp(({ runtime }, takeId) => runtime.controllers.takes.writers.edit.updateEdit(takeId,
      { edits: [{ type: 'delete', startFrame: 10, endFrame: 20 }] }), (await getTake(lead)).id)
    take = await getTake(lead)
    assert.deepEqual([take.switches.length, take.markers.length, take.edits.length], [1, 1, 1])
  })

  test('the Lead pairs and imports, and the page says that camera 2 is still missing', async () => {
    await page.getByText('No takes yet').waitFor()
    await pairPhone(lead)
    await page.getByRole('checkbox', { name: /^Take 1/ }).press('Space')
    await clickButton('Import 1 selected')
    await page.getByText(/^Still missing: camera 2 /).waitFor()
    await lead.waitForText('1 file imported and verified')
  })

  test('the camera completes the take, with a rate and time left, across a lost connection', async () => {
    await camera.setControls({ wifiBitsPerSecond: 100_000 })
    await pairPhone(camera)
    await page.getByText(/KB of .+ · .+B\/s · .+ left$/).waitFor()
    await camera.setControls({ wifi: 'off' })
    await page.getByText('The phone is disconnected').waitFor()
    await camera.setControls({ wifi: 'on', wifiBitsPerSecond: 100e6 })
    await page.getByText('Imported and verified').waitFor()
    await camera.waitForText('1 file imported and verified')
  })

  test('the files are byte-identical to the cameras’, which count them as copies', async () => {
    for (const phone of [lead, camera]) {
      const [{ path, hasCopy }] = Object.values((await phone.getState()).recordings.entities)
      const originalPath = join(temporaryDirectory, 'original')
      await phone.saveMediaFile(path, originalPath)
      const bytes = await readImportedFile(`Cam-${phone.number}_Phone-${phone.number}.mp4`)
      assert.deepEqual([bytes.equals(await readFile(originalPath)), hasCopy], [true, true])
    }
  })

  test('each timeline has the Editor’s frames and sound, and scene time runs on across the switch', async () => {
    for (const [label, readTimeline] of Object.entries(TIMELINE_READERS)) {
      const played = readTimeline(
        await readImportedFile(`${label}.${label === 'Final-Cut' ? 'fcpxml' : 'xml'}`, 'utf8')
      )
      assertSameVideo(played, take, findClip)
      assertSameAudio(played, take, findClip)

      const [outgoing, incoming] = played.videoItems.slice(
        played.videoItems.findIndex(({ url }) => findClip(url).slot === 2) - 1
      )
      const readSceneMs = ({ url, sourceStartFrame }, index) =>
        readFrameStrips(fileURLToPath(url))[sourceStartFrame + index].sceneMs
      const errorMs = readSceneMs(incoming, 0) - readSceneMs(outgoing, outgoing.frameCount)
      assert.ok(Math.abs(errorMs) <= 1000 / take.fps, `${label} is ${errorMs} ms off at the switch`)
    }
    assert.match(await readImportedFile('Resolve-Markers.edl', 'utf8'), /\|M:Marker 1 /)
  })
})
