// `npm run screenshots [-- <scene>…]`: drives the simulator through the user guide's tasks, and rewrites docs/images/.

import { execFileSync, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { waitForPanels } from '#test/e2e/support/live-layout.js'
import { openJoinScreen, pickHost } from '#test/e2e/support/pairing-driver.js'
import { startSimulatorServer } from '#test/e2e/support/simulator-server.js'
import { openSimulator } from '#test/e2e/support/simulator.js'
import { recordSegment } from '#test/e2e/support/take-driver.js'

import { parseNames } from './command-arguments.js'

const SEGMENT_DURATION_US = 1_500_000
// On a busy machine, the simulated cameras finish their files long after Cut.
const TRANSFER_TIMEOUT_MS = 150_000
const GAP_PX = 24
const PALETTE_FILTER =
  'split[image][copy];[copy]palettegen=max_colors=128[palette];[image][palette]paletteuse=dither=none'

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'tallycut-screenshots-'))
const addressPath = join(temporaryDirectory, 'addresses.txt')
let screenPaths = []
process.on('exit', () => rmSync(temporaryDirectory, { recursive: true }))

function addScreenPath () {
  screenPaths.push(join(temporaryDirectory, `${screenPaths.length}.png`))
  return screenPaths.at(-1)
}

const captureScreen = (phone) => phone.saveScreenshot(addScreenPath())

/** Writes the screens captured since the last call, which have one height, side by side as an indexed-colour PNG. */
function writeImage (name) {
  const labels = screenPaths.map((_, index) => `[screen${index}]`)
  const borderFilters = labels.map((label, index) =>
    `[${index}]format=rgba,pad=iw+2:ih+2:1:1:gray,pad=iw+${GAP_PX}:ih:0:0:black@0${label};`)
  const stackFilter = labels.length > 1 ? `hstack=${labels.length},` : ''
  const filter = [...borderFilters, ...labels, stackFilter, `crop=iw-${GAP_PX}:ih:0:0,`, PALETTE_FILTER].join('')
  const inputs = screenPaths.flatMap((path) => ['-i', path])
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...inputs, '-filter_complex', filter, `docs/images/${name}.png`])
  screenPaths = []
}

async function captureImage (phone, name) {
  await captureScreen(phone)
  writeImage(name)
}

async function recordSwitches (host, slots) {
  for (const name of ['Roll', ...slots.map((slot) => new RegExp(`^Camera ${slot},`))]) {
    await host.pressButton(name)
    await recordSegment(host, SEGMENT_DURATION_US)
  }
}

async function stopTake (host) {
  await host.pressButton('Cut')
  await host.getButton('Edit take 1').first().waitFor({ timeout: TRANSFER_TIMEOUT_MS })
}

async function capturePairing ({ phones: [lead, camera] }) {
  await captureScreen(lead)
  await lead.pressButton(/^Lead Camera/)
  await lead.pressButton(/^Camera 2,.*empty$/)
  await openJoinScreen(camera, /^Camera/)
  await camera.getButton(/^Phone 1, host code/).waitFor()
  await captureScreen(camera)
  await pickHost(camera, lead)
  await camera.getButton('Confirm').waitFor()
  await captureImage(camera, 'pairing')
}

async function captureCamera ({ phones: [camera] }) {
  for (const name of [/^Camera/, 'Monitor']) await camera.pressButton(name)
  await camera.screen.getByRole('switch', { name: 'Waveform' }).click()
  for (const name of ['Close', 'Adjust']) await camera.pressButton(name)
  await camera.waitForText('ISO')
  await captureImage(camera, 'camera')
}

async function captureLeadShoot ({ phones: [lead], setUpShoot }) {
  await setUpShoot()
  await lead.pressButton(/^Camera 2,/)
  await lead.screen.getByText('Not live').first().waitFor({ state: 'hidden' })
  await captureImage(lead, 'lead')
  await recordSwitches(lead, [3, 1, 4])
  await stopTake(lead)
  for (const name of ['Edit take 1', 'Next cut']) await lead.pressButton(name)
  await lead.resizeScreen({ model: 'tablet', isLandscape: true })
  await lead.screen.getByText('Reading the sound…').waitFor({ state: 'hidden' })
  await lead.getFrame().waitForFunction('document.images.length >= 10')
  await captureImage(lead, 'editor')
}

async function captureCompanion (context, phone) {
  const paths = ['--output', join(temporaryDirectory, 'Tallycut'), '--state', temporaryDirectory]
  const options = [...paths, '--address-file', addressPath, '--port', '0', '--no-mdns', '--no-usb']
  const companion = spawn(process.execPath, ['desktop/start.js', ...options], { stdio: ['ignore', 'pipe', 'inherit'] })
  try {
    const [output] = await once(companion.stdout, 'data')
    const page = await context.newPage()
    await page.setViewportSize({ width: 1000, height: 560 })
    await page.goto(/http:\S+/.exec(output)[0])
    await phone.evaluateApp(({ navigationRef }) => navigationRef.current.reset({ routes: [{ name: 'Home' }] }))
    await phone.openRoute('Desktop')
    for (const name of [/^Pair /, 'Confirm']) await page.getByRole('button', { name }).click()
    await phone.pressButton('Confirm')
    await page.getByAltText('Picture of Take 1').evaluate((image) => image.decode())
    await page.getByRole('checkbox', { name: /^Take 1/ }).click()
    // The page shows the output directory, whose name here is random.
    await page.getByText(temporaryDirectory).evaluateAll((elements, directory) => {
      for (const element of elements) element.textContent = element.textContent.replace(directory, '~/Movies')
    }, temporaryDirectory)
    await page.screenshot({ path: addScreenPath() })
    writeImage('desktop')
  } finally {
    if (companion.kill()) await once(companion, 'exit')
  }
}

async function captureDeckShoot ({ phones, page, setUpShoot }) {
  const [deck, remote] = [phones[0], phones.at(-1)]
  await setUpShoot({ roles: ['deck', 'camera', 'camera', 'camera', 'remote'] })
  await recordSwitches(deck, [3, 2])
  await waitForPanels(deck)
  await captureImage(deck, 'deck')
  await captureImage(remote, 'remote')
  await stopTake(deck)
  await captureCompanion(page.context(), deck)
}

const LANDSCAPE_PHONES = Array(4).fill({ isLandscape: true })
const SCENES = {
  pairing: { captureScene: capturePairing, phones: Array(2).fill({ model: 'smallPhone' }) },
  camera: { captureScene: captureCamera, phones: [{ isLandscape: true }] },
  lead: { captureScene: captureLeadShoot, phones: LANDSCAPE_PHONES },
  deck: { captureScene: captureDeckShoot, phones: [{ model: 'tablet', isLandscape: true }, ...LANDSCAPE_PHONES] }
}

const onAddressesChange = (addresses) => addresses.length > 0 && writeFileSync(addressPath, addresses.join('\n'))
const sceneNames = parseNames({ noun: 'scene', names: process.argv.slice(2), knownNames: Object.keys(SCENES) })

for (const { captureScene, phones } of sceneNames.map((name) => SCENES[name])) {
  const simulator = await openSimulator({ phones, startServer: () => startSimulatorServer({ onAddressesChange }) })
  await captureScene(simulator).finally(simulator.close)
}
