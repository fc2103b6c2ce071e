// The Editor through its UI, on one phone with no camera nearby. Exports are decoded by ffmpeg.

import assert from 'node:assert/strict'
import { after, test } from 'node:test'

import { assertAudioGains, FRAME_MS, openEditorSimulator } from './support/editor-simulator.js'
import { probeStreams, readFrameStrips } from './support/video-probe.js'

const LIVE_SEGMENTS = ['Camera 1, 0:00 to 0:01', 'Camera 2, 0:01 to 0:02', 'Camera 3, 0:02 to 0:03']

const { simulator, phone, editor, openNewTake, selectOption, seekToFrame, exportOpenTake } = await openEditorSimulator()
after(simulator.close)

const listExportFiles = () => phone.evaluateApp(({ runtime }) => runtime.services.mediaStore.list('exports'))

test('check 7: re-switch a range, delete a segment, then undo restores the segment and the duration', async () => {
  const take = await openNewTake()
  await phone.waitForText('2 switches')
  await seekToFrame(50, 75)
  assert.deepEqual(await editor.listSegments(), LIVE_SEGMENTS)
  await phone.screen.getByRole('switch', { name: 'Range' }).click()
  await seekToFrame(62, 75)
  await phone.pressButton(/^Switch to camera 1/)
  await phone.waitForText('3 switches')
  await editor.waitForVideoFrame({ slot: 1, sceneMs: 62 * FRAME_MS, toleranceMs: 0 })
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
    editor.waitForVideoFrame({ slot, sceneMs: frame * FRAME_MS, toleranceMs: FRAME_MS / 2 })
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
  assertAudioGains(path, [[1, 0, 0], [0, 1, 0], [0, 0, 1]])

  await phone.pressButton('Back')
  await phone.screen.getByRole('tab', { name: 'Editor' }).click()
  await phone.pressButton(new RegExp(`^Take ${take.number}\\b.*Exported`, 'i'))
  await editor.waitForVideoFrame({ slot: 1, sceneMs: 0, toleranceMs: 0 })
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
  await editor.waitForVideoFrame({ slot: 2, sceneMs: 130, toleranceMs: 0 })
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
