// The Editor through its UI, on one phone with no camera nearby. Exports are decoded by ffmpeg.

import assert from 'node:assert/strict'
import { after, before, test } from 'node:test'

import { buildReadyTake } from '#test/support/editor-takes.js'
import { measureLoudness } from '#test/support/loudness-meter.js'
import { waitUntil } from '#test/support/wait-until.js'

import { createEditorDriver } from './support/editor-driver.js'
import { openSimulator } from './support/simulator.js'
import { measureAudioOffsetMs } from './support/audio-sync.js'
import { exportTake } from './support/take-driver.js'
import { measureMicrophoneGains, probeStreams, readFrameStrips } from './support/video-probe.js'

const FRAME_MS = 40
const LIVE_SEGMENTS = ['Camera 1, 0:00 to 0:01', 'Camera 2, 0:01 to 0:02', 'Camera 3, 0:02 to 0:03']

let simulator, phone, editor
let takeCount = 0

before(async () => {
  simulator = await openSimulator({ phones: [{}] })
  phone = simulator.phones[0]
  editor = createEditorDriver(phone)
})
after(() => simulator.close())

/** Opens a new take at 25 fps. Cameras 1, 2 and 3 started at different moments, and have one equal segment each. */
async function openNewTake ({ segmentFrameCount = 25, size = { width: 640, height: 360 }, ...fields } = {}) {
  const take = buildReadyTake({
    number: ++takeCount,
    frameCount: 3 * segmentFrameCount,
    switches: [2, 3].map((slot) => ({ slot, atFrame: (slot - 1) * segmentFrameCount })),
    clips: [0, 130, 270].map((offsetMs, index) => ({ ...size, slot: index + 1, offsetMs })),
    ...fields
  })
  await editor.storeTake(take)
  await editor.openTake(take)
  return take
}

const selectOption = (name) => phone.screen.getByRole('radio', { name, exact: true }).click()
const listExportFiles = () => phone.evaluateApp(({ runtime }) => runtime.services.mediaStore.list('exports'))

// A lane that has just appeared takes no tap until it has been measured, so the tap repeats.
async function seekToFrame (frame, frameCount) {
  const timecode = `00:00:0${Math.floor(frame / 25)}:${String(frame % 25).padStart(2, '0')}`
  await waitUntil(async () => {
    await editor.tapLane((frame + 0.5) / frameCount)
    return await phone.screen.getByText(timecode).filter({ visible: true }).count() > 0
  })
}

async function exportOpenTake (name) {
  const outputPath = `test-results/editor/${name}.mp4`
  await exportTake({ simulator, phone, outputPath })
  await phone.pressButton('Close')
  return outputPath
}

/** `expectedGains` has the gains of microphones 1 to 3 for each of the three segments. */
function assertSound (path, expectedGains) {
  const strips = readFrameStrips(path)
  expectedGains.forEach((gains, index) => {
    const firstFrame = strips.findIndex(({ slot }) => slot === index + 1)
    const lastFrame = strips.findLastIndex(({ slot }) => slot === index + 1)
    const range = { startSeconds: firstFrame * FRAME_MS / 1000, endSeconds: (lastFrame + 1) * FRAME_MS / 1000 }
    const actualGains = measureMicrophoneGains(path, range)
    assert.ok(
      gains.every((gain, slotIndex) => Math.abs(gain - actualGains[slotIndex]) < 0.15),
      `segment ${index} gains ${actualGains}`
    )
    const offsetMs = measureAudioOffsetMs(path, { ...range, sceneMs: strips[firstFrame].sceneMs })
    assert.ok(Math.abs(offsetMs) <= FRAME_MS / 2, `segment ${index} offsetMs ${offsetMs}`)
  })
}

test('check 7: re-switch a range, delete a segment, then undo restores the segment and the duration', async () => {
  const take = await openNewTake()
  await phone.waitForText('2 switches')
  await seekToFrame(50, 75)
  assert.deepEqual(await editor.listSegments(), LIVE_SEGMENTS)
  await phone.screen.getByRole('switch', { name: 'Range' }).click()
  await seekToFrame(62, 75)
  await phone.pressButton(/^Switch to camera 1/)
  await phone.waitForText('3 switches')
  await editor.waitForPicture({ slot: 1, sceneMs: 62 * FRAME_MS, toleranceMs: 0 })
  const expectedSegments = LIVE_SEGMENTS.toSpliced(2, 0, 'Camera 1, 0:02 to 0:02')
  assert.deepEqual(await editor.listSegments(), expectedSegments)

  await seekToFrame(30, 75)
  // A double tap removes one segment.
  await phone.getButton('Delete').dblclick()
  assert.deepEqual(
    await editor.listSegments(),
    ['Camera 1, 0:00 to 0:01', 'Camera 1, 0:01 to 0:01', 'Camera 3, 0:01 to 0:02']
  )
  assert.equal(await editor.getTitle(), `Take ${take.number} 0:02`)
  await phone.pressButton('Undo')
  assert.deepEqual(await editor.listSegments(), expectedSegments)
  assert.equal(await editor.getTitle(), `Take ${take.number} 0:03`)
})

test('a split, trims, a marker label and the undo history survive a restart', async () => {
  const take = await openNewTake({ markers: [{ id: 'marker', atMs: 1000, source: 'button' }] })
  await seekToFrame(37, 75)
  await phone.pressButton('Split')
  for (const [frame, frameCount, trimLabel] of [[49, 75, 'Trim end'], [25, 50, 'Trim start']]) {
    await seekToFrame(frame, frameCount)
    await phone.pressButton('Trim')
    await phone.pressButton(trimLabel)
  }
  await phone.pressButton('Markers')
  await phone.pressButton('Label marker 1')
  await phone.screen.getByRole('textbox', { name: 'Label' }).fill('Applause')
  await phone.pressButton('Save')
  await phone.evaluateApp(({ runtime }, takeId) => runtime.controllers.takes.flushTake(takeId), take.id)

  await phone.restartApp()
  await editor.openTake(take)
  await phone.waitForText('Applause')
  assert.deepEqual(await editor.listSegments(), ['Camera 2, 0:00 to 0:00', 'Camera 2, 0:00 to 0:01'])
  for (const label of ['Undo', 'Undo', 'Redo', 'Undo', 'Undo']) await phone.pressButton(label)
  assert.deepEqual(await editor.listSegments(), LIVE_SEGMENTS)
})

test('playback, frame stepping, the scrubber and a zoomed lane show the picture at the playhead', async () => {
  await openNewTake()
  const waitForFrame = (slot, frame) =>
    editor.waitForPicture({ slot, sceneMs: frame * FRAME_MS, toleranceMs: FRAME_MS / 2 })
  await seekToFrame(24, 75)
  await waitForFrame(1, 24)
  await phone.pressButton('Next frame')
  await waitForFrame(2, 25)
  await phone.pressButton('Previous frame')
  await waitForFrame(1, 24)
  await phone.pressButton('Play')
  await waitForFrame(3, 74)

  await phone.screen.getByRole('slider', { name: 'Playhead' }).click()
  await waitForFrame(2, 37)
  // The lane now shows 50 frames, with the playhead in the middle.
  await phone.pressButton('Zoom in')
  await editor.tapLane(0.5 + 20.5 / 50)
  await waitForFrame(3, 57)
})

test('check 8: a follow export saves 1080p to the photo library, and the take still opens', async () => {
  const take = await openNewTake({ segmentFrameCount: 20, edits: [{ type: 'delete', startFrame: 20, endFrame: 25 }] })
  await selectOption('Follow picture')
  const path = await exportOpenTake('follow')

  const { video, audio } = probeStreams(path)
  assert.deepEqual([video.width, video.height, video.r_frame_rate, audio.channels], [1920, 1080, '25/1', 2])
  assert.deepEqual(
    readFrameStrips(path).map(({ slot, sceneMs }) => [slot, Math.round(sceneMs / FRAME_MS)]),
    Array.from({ length: 60 }, (_, frame) => [Math.floor(frame / 20) + 1, frame]).toSpliced(20, 5)
  )
  assertSound(path, [[1, 0, 0], [0, 1, 0], [0, 0, 1]])

  await phone.pressButton('Back')
  await phone.screen.getByRole('tab', { name: 'Editor' }).click()
  await phone.pressButton(new RegExp(`^Take ${take.number}\\b.*Exported`, 'i'))
  await editor.waitForPicture({ slot: 1, sceneMs: 0, toleranceMs: 0 })
})

test('single sound is the chosen camera in every segment, in sync', async () => {
  await openNewTake({ segmentFrameCount: 18, edits: [{ type: 'trimStart', startFrame: 0, endFrame: 4 }] })
  await phone.pressButton('Sound camera')
  await selectOption('2 · Phone 2')
  await phone.pressButton('Close')
  assertSound(await exportOpenTake('single'), Array(3).fill([0, 1, 0]))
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
  assertSound(path, Array(3).fill([0, 1 / Math.sqrt(5), 2 / Math.sqrt(5)]))
})

test('a Bluetooth delay is fixed and can be undone, Sync by sound moves a clip, and the export is at -16 LUFS', async () => {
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

test('a range exports as a 9:16 clip through the dragged frame, or as audio alone, and the take is unchanged', async () => {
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

test('a full disk, Cancel and a damaged proxy each say what happened and leave no file', async () => {
  const take = await openNewTake({ segmentFrameCount: 100, size: { width: 320, height: 180 } })
  await phone.setControls({ freeBytes: 1e6 })
  await phone.pressButton('Export')
  await phone.waitForText('Not enough storage to export')

  await phone.setControls({ freeBytes: 64e9 })
  await phone.pressButton('Export again')
  // A tap this soon, in the same place, would be ignored as half of a double tap.
  await phone.screen.getByRole('button', { name: 'Cancel' }).press('Enter')
  await phone.waitForText('Export cancelled')
  assert.deepEqual(await listExportFiles(), [])

  await phone.evaluateApp(
    ({ runtime }, path) => runtime.services.mediaStore.truncate(path, 20_000),
    take.clips[0].proxyPath
  )
  await phone.pressButton('Export again')
  await phone.waitForText('The copy from camera 1 is damaged')
  assert.deepEqual(await listExportFiles(), [])
  await phone.screen.getByRole('alert').getByRole('button', { name: 'Replace this copy' }).click()
  await phone.pressButton('Replace')
  await phone.waitForText('The damaged copy is removed')
  await phone.pressButton('Close')
  await editor.waitForPicture({ slot: 2, sceneMs: 130, toleranceMs: 0 })
})

test('a take with no frame left offers Undo, and one with no video can be deleted', async () => {
  await openNewTake({ segmentFrameCount: 3, edits: [{ type: 'delete', startFrame: 0, endFrame: 9 }] })
  await phone.pressButton('Undo')
  await phone.waitForText('2 switches')

  await openNewTake({ segmentFrameCount: 0, clips: [] })
  for (const label of ['Delete take', 'Delete']) await phone.pressButton(label)
  await phone.waitForText('This take was deleted')
})

test('with the photo library denied, the export can still be saved to Files and shared', async () => {
  const take = await openNewTake({ segmentFrameCount: 3 })
  await phone.setControls({ isPhotoLibraryDenied: true })
  await phone.pressButton('Export')
  await phone.waitForText('Tallycut cannot add to your photo library')
  await phone.pressButton('Close')
  await phone.waitForText('Discard this video?')
  await phone.pressButton('Keep')
  for (const label of ['Save to Files', 'Share']) {
    const [download] = await Promise.all([simulator.page.waitForEvent('download'), phone.pressButton(label)])
    assert.equal(download.suggestedFilename(), `Tallycut-Take-${take.number}.mp4`)
    assert.equal(probeStreams(await download.path()).video.height, 1080)
  }
  await phone.waitForText('Saved to Files')
})
