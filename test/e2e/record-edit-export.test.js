// The main job through the UI on four phones: pair, roll, switch, cut, collect, edit, export. Each step continues the
// one before it, and the exported file stays in test-results/.

import assert from 'node:assert/strict'
import { rm } from 'node:fs/promises'
import { after, before, describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { openSimulator } from './support/simulator.js'
import { assertFrameSlots, exportTake, getTake, recordSegment } from './support/take-driver.js'
import { measureMicrophoneGains, probeStreams, readFrameStrips } from './support/video-probe.js'

const EXPORT_PATH = fileURLToPath(new URL('../../test-results/record-edit-export/export.mp4', import.meta.url))
const SEGMENT_DURATION_US = 800_000
const TRANSFER_TIMEOUT_MS = 90_000

async function pairCamera (lead, camera) {
  await lead.pressButton(new RegExp(`^Camera ${camera.number},.*empty$`))
  await camera.pressButton(/^Camera/)
  await camera.pressButton('Join a shoot')
  await camera.pressButton(/^Phone 1, host code/)
  for (const phone of [camera, lead]) await phone.pressButton('Confirm')
  await camera.waitForText('In sync')
}

const isUrlReadable = (url) => fetch(url).then(({ ok }) => ok, () => false)
const getLane = (phone) => phone.screen.getByRole('group', { name: 'Angles' })
const getSegment = (phone, slot) => getLane(phone).getByRole('img', { name: `Camera ${slot},` })

async function assertLaneSlots (phone, expectedSlots) {
  for (const slot of expectedSlots) await getSegment(phone, slot).waitFor()
  const labels = await getLane(phone).getByRole('img')
    .evaluateAll((segments) => segments.map(({ ariaLabel }) => ariaLabel))
  assert.deepEqual(labels.map((label) => Number(label.match(/\d/))), expectedSlots)
}

describe('record, edit and export', () => {
  let simulator, lead, cameras, take

  before(async () => {
    await rm(EXPORT_PATH, { force: true })
    // Phone 4 makes its proxy after the stop, so that both proxy paths reach the export.
    const phones = [true, true, true, false].map((hasLiveProxy) => ({ isLandscape: true, hasLiveProxy }))
    simulator = await openSimulator({ phones })
    ;[lead, ...cameras] = simulator.phones
  })
  after(() => simulator?.close())

  test('three cameras pair with the Lead', async () => {
    await lead.pressButton(/^Lead Camera/)
    for (const camera of cameras) await pairCamera(lead, camera)
    const { members } = (await lead.getState()).membership
    assert.deepEqual(members.map(({ slot, name }) => [slot, name]), [1, 2, 3, 4].map((slot) => [slot, `Phone ${slot}`]))
  })

  test('check 5: after tapping 2, then 3, then Cut, the Editor shows two switch segments', async () => {
    await lead.pressButton('Roll')
    for (const buttonName of [/^Camera 2,/, /^Camera 3,/, 'Cut']) {
      await recordSegment(lead, SEGMENT_DURATION_US)
      await lead.pressButton(buttonName)
    }
    await lead.screen.getByRole('button', { name: 'Edit take 1' }).click({ timeout: TRANSFER_TIMEOUT_MS })
    await lead.waitForText('2 switches')
    await assertLaneSlots(lead, [1, 2, 3])

    take = await getTake(lead)
    assert.deepEqual(take.switches.map(({ slot }) => slot), [2, 3])
    const startFrames = take.clips.map(({ offsetMs }) => Math.floor(offsetMs * take.fps / 1000))
    assert.equal(new Set(startFrames).size, 4, `the cameras started at frames ${startFrames}`)
  })

  test('the Editor re-switches the last segment, and undoes a deletion', async () => {
    await getSegment(lead, 3).click({ force: true })
    await lead.pressButton(/^Switch to camera 4/)
    await assertLaneSlots(lead, [1, 2, 3, 4])
    await getSegment(lead, 2).click({ force: true })
    await lead.pressButton('Delete')
    await getSegment(lead, 2).waitFor({ state: 'detached' })
    await lead.pressButton('Undo')
    await assertLaneSlots(lead, [1, 2, 3, 4])
    take = await getTake(lead)
  })

  test('the export is 1920×1080 with audio, and plays in the photo library', async () => {
    await exportTake({ simulator, phone: lead, outputPath: EXPORT_PATH })
    const { video, audio } = probeStreams(EXPORT_PATH)
    assert.deepEqual([video.codec_name, video.width, video.height], ['h264', 1920, 1080])
    const excessSeconds = audio.duration - video.duration
    assert.ok(Math.abs(excessSeconds) < 1 / take.fps, `the sound is ${excessSeconds} s longer than the picture`)
    const gains = measureMicrophoneGains(EXPORT_PATH, { startSeconds: 0, endSeconds: video.duration })
    assert.deepEqual(gains.map(Math.round), [1, 0, 0, 0])

    await simulator.page.getByRole('button', { name: 'Photo library' }).click()
    await simulator.page.locator('video').evaluate((player) => player.play())
    await simulator.page.waitForFunction(() => document.querySelector('video').currentTime > 0)
  })

  test('every frame shows the slot that the edit names', () => {
    const switches = [...take.switches, { atFrame: take.edits[0].startFrame, slot: 4 }]
    assertFrameSlots({ path: EXPORT_PATH, take, switches })
  })

  test('scene time is continuous within one frame across each switch', () => {
    const frameMs = 1000 / take.fps
    const strips = readFrameStrips(EXPORT_PATH)
    strips.slice(1).forEach(({ slot, sceneMs }, previousFrame) => {
      const errorMs = sceneMs - strips[previousFrame].sceneMs - frameMs
      const toleranceMs = slot === strips[previousFrame].slot ? 1 : frameMs
      assert.ok(Math.abs(errorMs) <= toleranceMs, `frame ${previousFrame + 1} of slot ${slot} is ${errorMs} ms off`)
    })
  })

  test('restarting the app, then the page, keeps the devices, the take, its edit and its video', async () => {
    const libraryUrl = await simulator.page.locator('video').getAttribute('src')
    for (const restart of [lead.restartApp, simulator.reloadPage]) {
      await restart()
      // The library's panel was playing this URL, and may still request it.
      if (restart === lead.restartApp) assert.ok(await simulator.page.evaluate(isUrlReadable, libraryUrl))
      await lead.screen.getByRole('tab', { name: 'Settings' }).click()
      await lead.pressButton(/^Devices/)
      for (const { number } of cameras) await lead.waitForText(`Phone ${number}`)
      await lead.pressButton('Back')
      await lead.screen.getByRole('tab', { name: 'Editor' }).click()
      await lead.pressButton(/^Take 1/)
      await assertLaneSlots(lead, [1, 2, 3, 4])
      await lead.getFrame().waitForFunction(() => document.querySelector('video')?.videoWidth > 0)
      await simulator.page.getByRole('button', { name: 'Photo library (1)' }).waitFor()
    }
  })
})
