// The export's audio modes, shapes and ranges through the Editor's UI. Exports are decoded by ffmpeg.

import assert from 'node:assert/strict'
import { readFile } from 'node:fs/promises'
import { after, test } from 'node:test'

import { measureAudioOffsetMs } from '#test/e2e/support/audio-sync.js'
import { createEditorDriver } from '#test/e2e/support/editor-driver.js'
import { assertAudioGains, FRAME_MS, openEditorSimulator } from '#test/e2e/support/editor-simulator.js'
import { applyFontScale } from '#test/e2e/support/live-layout.js'
import { probeStreams } from '#test/e2e/support/video-probe.js'
import { assertNear } from '#test/support/assert-near.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { measureLoudness } from '#test/support/loudness-meter.js'
import { waitUntil } from '#test/support/wait-until.js'

const { simulator, phone, openNewTake, selectOption, seekToFrame, exportOpenTake } = await openEditorSimulator()
after(simulator.close)

test('single audio is the chosen camera in every segment, in sync', async () => {
  await openNewTake({ segmentFrameCount: 18, edits: [{ type: 'trimStart', startFrame: 0, endFrame: 4 }] })
  await phone.pressButton('Sound camera')
  await selectOption('2 · Phone 2')
  await phone.pressButton('Close')
  assertAudioGains(await exportOpenTake('single'), Array(3).fill([0, 1, 0]))
})

test('a vertical take exports as 1080×1920, and a mix has each camera at its level, in sync', async () => {
  const edits = [{ type: 'trimStart', startFrame: 0, endFrame: 7 }]
  await openNewTake(
    { segmentFrameCount: 20, edits, orientation: 'portrait', size: { width: 360, height: 640 }, mixLevels: { 1: 0 } }
  )
  await selectOption('Mix')
  await phone.pressButton('Mix levels')
  await phone.screen.getByRole('slider', { name: '2 · Phone 2' }).click()
  await phone.screen.getByRole('switch', { name: /^Even out the sound/ }).click()
  await phone.pressButton('Close')
  const path = await exportOpenTake('vertical-mix')

  const { video } = probeStreams(path)
  assert.deepEqual([video.width, video.height], [1080, 1920])
  assertAudioGains(path, Array(3).fill([0, 1 / Math.sqrt(5), 2 / Math.sqrt(5)]))
})

test('a Bluetooth delay’s correction can be undone, Sync by sound moves a clip, and exports are -16 LUFS', async () => {
  const size = { width: 320, height: 180 }
  const clips = [{ ...size, slot: 1, hasBluetoothMic: true }, { ...size, slot: 2 }, { ...size, slot: 3 }]
  await openNewTake({ segmentFrameCount: 40, soundMode: 'mix', clips })
  await phone.waitForText(/Fixed camera 1’s Bluetooth delay of 180\sms/)
  await phone.pressButton('Undo fix')
  await phone.pressButton('Mix levels')
  await phone.screen.getByRole('switch', { name: /^Fix camera 1’s Bluetooth delay/, checked: false }).click()
  await phone.pressButton('Close')

  await phone.pressButton(/^Sync/)
  await selectOption('Camera 3')
  await phone.pressButton('25 frames later')
  await phone.pressButton('Sync by sound')
  await phone.waitForText('The clip moved 1.000 s earlier.')
  await phone.pressButton('Close')

  const path = await exportOpenTake('even')
  const { lufs, truePeakDb } = await measureLoudness(path)
  assert.ok(Math.abs(lufs + 16) <= 1 && truePeakDb <= -1, `lufs ${lufs}, truePeakDb ${truePeakDb}`)
  const offsetMs = measureAudioOffsetMs(path, { startSeconds: 1, endSeconds: 2, sceneMs: 1000 })
  assert.ok(Math.abs(offsetMs) <= FRAME_MS / 2, `offsetMs ${offsetMs}`)
})

test('a range that starts inside a word is -16 LUFS, without a peak at its start', async () => {
  const take = await openNewTake({ segmentFrameCount: 15, size: { width: 320, height: 180 }, soundMode: 'mix' })
  const path = 'test-results/editor/range.m4a'
  await phone.evaluateApp(({ runtime }, id) =>
    runtime.controllers.exporter.startExport(id, { range: { startFrame: 22, endFrame: 42 }, shape: 'audio' }), take.id)
  const [download] = await Promise.all([simulator.page.waitForEvent('download'), phone.pressButton('Save to Files')])
  await download.saveAs(path)
  await phone.pressButton('Close')

  const { lufs, truePeakDb } = await measureLoudness(path)
  assert.ok(Math.abs(lufs + 16) <= 1 && truePeakDb <= -1, `lufs ${lufs}, truePeakDb ${truePeakDb}`)
  const chromiumSeconds = await simulator.page.evaluate(async (bytes) =>
    (await new globalThis.OfflineAudioContext(2, 1, 48_000).decodeAudioData(Uint8Array.from(bytes).buffer)).duration,
  [...await readFile(path)])
  assertNear(chromiumSeconds, 0.8, 0.02, 'chromiumSeconds')
})

test('a range exports as a 9:16 clip with the dragged crop, or as audio, and the take is unchanged', async () => {
  const take = await openNewTake({ segmentFrameCount: 12 })
  const getTake = async () => (await phone.getState()).takes.entities[take.id]
  const startExport = () => phone.screen.getByRole('button', { name: 'Export', exact: true }).last().click()
  const initialTake = await getTake()
  await seekToFrame(9, 36)
  await phone.screen.getByRole('switch', { name: 'Range' }).click()
  await seekToFrame(16, 36)
  await phone.pressButton('Export')
  await selectOption('9:16')
  const slider = phone.screen.getByRole('slider', { name: 'Frame of camera 1' })
  await slider.dragTo(slider, { targetPosition: { x: 2, y: 50 }, steps: 8 })
  await startExport()
  await phone.waitForText('Saved to your photo library')
  const clipPath = 'test-results/editor/clip.mp4'
  await simulator.downloadLibraryItem(clipPath)
  const { video } = probeStreams(clipPath)
  assert.deepEqual([video.width, video.height, video.nb_frames], [1080, 1920, '8'])
  assert.deepEqual((await phone.getState()).export.options.cropPositions, { 1: 0 })

  for (const label of ['Close', 'Export options']) await phone.pressButton(label)
  for (const name of ['Whole video', 'Sound only']) await selectOption(name)
  assert.deepEqual(await getTake(), initialTake)
  await phone.screen.getByRole('switch', { name: 'Even out the sound' }).click()
  await waitUntil(async () => (await getTake()).isLoudnessNormalized !== initialTake.isLoudnessNormalized)
  await startExport()
  const [download] = await Promise.all([simulator.page.waitForEvent('download'), phone.pressButton('Save to Files')])
  const streams = probeStreams(await download.path())
  assert.deepEqual([streams.video, streams.audio.duration], [undefined, '1.440000'])
  await phone.pressButton('Close')
})

/** Waits until no part of the element is clipped or off the screen. */
const waitUntilInView = (locator) => waitUntil(() => locator.evaluate((element) => new Promise((resolve) => {
  const observer = new globalThis.IntersectionObserver(([{ intersectionRatio }]) => {
    observer.disconnect()
    resolve(intersectionRatio > 0.99)
  }, { root: element.ownerDocument })
  observer.observe(element)
})))

test('To speech shows a notice, and leaves the cut, if no speech starts within the cut’s bounds', async () => {
  const switches = [{ slot: 2, atFrame: 1 }, { slot: 3, atFrame: 2 }]
  const take = await openNewTake({ segmentFrameCount: 10, size: { width: 320, height: 180 }, switches })
  await phone.pressButton('Next cut')
  await phone.pressButton('Move the cut to speech')

  await phone.waitForText('No speech starts near this cut')
  assert.deepEqual((await phone.getState()).takes.entities[take.id].edits, [])
})

test('on a small phone, a long name hides neither the duration nor Export, and the cut buttons fit', async () => {
  const take = buildReadyTake({
    number: 100,
    name: 'Episode 12: a long interview about recording with four phones',
    frameCount: 26,
    switches: [{ slot: 2, atFrame: 10 }],
    clips: [1, 2].map((slot) => ({ slot, width: 256, height: 144 }))
  })
  await createEditorDriver(phone).storeTake(take)
  await phone.resizeScreen({ model: 'smallPhone', isLandscape: false })
  await phone.openRoute('Editor', { takeId: take.id })
  await waitUntilInView(phone.screen.getByRole('heading', { name: take.name }).locator('..').getByText('0:01'))
  await phone.pressButton('Export options')
  await waitUntilInView(phone.getButton('Export').last())
  await phone.saveScreenshot('test-results/editor/small-export.png')
  for (const name of ['Close', 'Next cut']) await phone.pressButton(name)
  await phone.setControls({ isLandscape: true })
  await applyFontScale(phone, 2)
  await waitUntilInView(phone.getButton('Move the cut one frame later'))
  await phone.saveScreenshot('test-results/editor/small-landscape.png')

  const soloTake = { ...buildReadyTake({ number: 101, frameCount: 26, clips: [{ slot: 1 }] }), clips: [take.clips[0]] }
  await phone.evaluateApp(({ runtime }, take) => runtime.controllers.takes.createTake(take), soloTake)
  await createEditorDriver(phone).openTake(soloTake)
  assert.equal(await phone.getButton(/^Switch to camera/).count(), 0)
})
