// The main job on two iOS and two Android release bundles, through their screens only: pair, roll, switch, cut,
// collect, edit, export. Each step continues the one before it. The export is compared with the true time of each tap,
// and stays in test-results/phone/.

import assert from 'node:assert/strict'
import { copyFile, mkdir, readdir, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { after, before, describe, test } from 'node:test'
import { fileURLToPath } from 'node:url'

import { WRITE_DELAY_MS } from '#core/foundation/logging/log-store.js'
import { probeStreams } from '#test/e2e/support/video-probe.js'
import { hashKeyFrames, readAudio, readFrameLabels } from '#test/fakes/media/media-readers.js'

import { readChromiumLabels } from './support/chromium-frames.js'
import { createPhoneRig } from './support/phone-rig.js'
import { listLaneSlots, pairCamera } from './support/shoot-steps.js'

const RESULTS_URL = new URL('../../test-results/phone/', import.meta.url)
const FPS = 30
const FRAME_DURATION_US = 1e6 / FPS
const START_DELAY_US = 500_000
// Sensors are not in phase, so the nearest frame is up to half a frame away. Clock sync and rounding add a little.
const MAX_CAPTURE_ERROR_US = FRAME_DURATION_US / 2 + 4000
const LIVE_SWITCHES = [
  { slot: 2, delayMs: 1900 }, { slot: 3, delayMs: 700 }, { slot: 4, delayMs: 500 }, { slot: 1, delayMs: 800 }
]

/** Returns `{ slot, startFrame, frameCount }` for each run of frames from one camera. */
function listShots (labels) {
  const shots = []
  labels.forEach(({ cameraNumber }, frame) => {
    if (shots.at(-1)?.slot !== cameraNumber) shots.push({ slot: cameraNumber, startFrame: frame, frameCount: 0 })
    shots.at(-1).frameCount++
  })
  return shots
}

// Each rig has the x264 options of each phone's encoder. They stand for other makers' parameter sets.
const RIGS = [
  { name: 'matching', platforms: ['ios', 'android', 'ios', 'android'], encoderOptions: [] },
  {
    name: 'differing',
    platforms: ['android', 'ios', 'android', 'ios'],
    encoderOptions: [
      '', '-coder cabac', '-crf 24', '-refs 2'
    ]
  }
]

for (const options of RIGS) {
  describe(
    `record, edit and export on the release bundles, with ${options.name} parameter sets`, () => defineTests(options)
  )
}

function defineTests ({ name, platforms, encoderOptions }) {
  const exportPath = fileURLToPath(new URL(name === 'matching' ? 'export.mp4' : `export-${name}.mp4`, RESULTS_URL))
  // `switchFrames` is by slot, in take frames.
  const switchFrames = {}
  let rig, lead, cameras, startUs, lastFrame, reswitchFrame, labels

  const getTakeFrame = (trueUs) => Math.floor((trueUs - startUs) / FRAME_DURATION_US)
  const waitForLaneSlots = (slots) =>
    lead.waitUntil(() => listLaneSlots(lead).join() === slots.join(), { description: `the lane to show ${slots}` })

  before(async () => {
    await rm(exportPath, { force: true })
    rig = await createPhoneRig()
    const phones = []
    for (const platform of platforms) {
      phones.push(await rig.addPhone({ platform, encoderOptions: encoderOptions[phones.length] }))
    }
    ;[lead, ...cameras] = phones
  })
  after(() => rig?.close())

  test('buying Pro unlocks the Lead Camera', async () => {
    for (const name of [/^Lead Camera/, 'See Pro', /^Buy Pro/]) await lead.pressButton(name)
    await lead.waitUntil(() => lead.findElements('button', /^Buy Pro/).length === 0)
    for (const name of ['Back', /^Lead Camera/]) await lead.pressButton(name)
    await lead.waitForElement('button', 'Roll')
  })

  test('three cameras pair by code, and the Lead shows their previews', async () => {
    for (const camera of cameras) await pairCamera(lead, camera)
    const isPreview = ({ props }) => props.source[0].uri.startsWith('data:image/jpeg')
    const listTiles = () => lead.listViews('RCTImageView').filter(isPreview).map(({ parent }) => parent)
    await lead.waitUntil(() => new Set(listTiles()).size === cameras.length)
  })

  test('the Lead rolls, puts each camera on air, and cuts', async () => {
    startUs = (await lead.pressButton('Roll')).upUs + START_DELAY_US
    for (const { slot, delayMs } of LIVE_SWITCHES) {
      await rig.time.advanceClock(delayMs)
      switchFrames[slot] = getTakeFrame((await lead.pressButton(new RegExp(`^Camera ${slot},`))).downUs)
    }
    await rig.time.advanceClock(660)
    lastFrame = getTakeFrame((await lead.pressButton('Cut')).upUs)
  })

  test('the proxies arrive over TCP, and the Editor shows the live switches', async () => {
    await lead.pressButton('Edit take 1')
    await lead.waitForText('4 switches')
    await waitForLaneSlots([1, 2, 3, 4, 1])
    assert.ok(rig.phoneSystem.getTcpByteCount() > 0)
  })

  test('the Editor deletes a segment, undoes and redoes that, and re-switches at the playhead', async () => {
    await lead.pressElement('img', /^Camera 3, /)
    for (const [name, slots] of [['Delete', [1, 2, 4, 1]], ['Undo', [1, 2, 3, 4, 1]], ['Redo', [1, 2, 4, 1]]]) {
      await lead.pressButton(name)
      await waitForLaneSlots(slots)
    }

    await lead.pressElement('slider', 'Playhead', { xFraction: 0.2 })
    await lead.pressButton('Next frame')
    reswitchFrame = Number((await lead.waitForElement('text', /^00:00:00:(?!00)\d\d$/)).name.slice(-2))
    await lead.pressButton(/^Switch to camera 3/)
    await waitForLaneSlots([1, 3, 2, 4, 1])
    await lead.pressElement('radio', 'Follow picture')
  })

  test('the Editor plays the edit to its end', async () => {
    await lead.pressButton('Play')
    await lead.waitForElement('button', 'Pause')
    await lead.waitForElement('button', 'Play')
    await lead.waitForText(/^00:00:03:/)
  })

  test('the export outlasts the background, and reaches the photo library as 1080p H.264 with AAC', async () => {
    await lead.pressButton('Export')
    await lead.waitForText(/^[1-9]\d?%/)
    lead.app.host.activity.setState('background')
    await rig.time.advanceClock(500)
    lead.app.host.activity.setState('active')
    await lead.waitForText('Saved to your photo library')
    const [libraryItem, ...otherItems] = lead.system.destinations.photoLibraryItems
    assert.deepEqual(otherItems, [])
    await mkdir(dirname(exportPath), { recursive: true })
    await copyFile(libraryItem.path, exportPath)

    const { video, audio } = probeStreams(exportPath)
    assert.deepEqual([video.codec_name, video.width, video.height, audio.codec_name], ['h264', 1920, 1080, 'aac'])
    const excessSeconds = audio.duration - video.duration
    assert.ok(Math.abs(excessSeconds) < 1 / FPS, `the audio is ${excessSeconds} s longer than the video`)
    labels = await readFrameLabels(exportPath)
  })

  test('every cut is on the frame of its tap or edit', () => {
    assert.deepEqual(listShots(labels).map(({ slot, frameCount }) => [slot, frameCount]), [
      [1, reswitchFrame],
      [3, switchFrames[2] - reswitchFrame],
      [2, switchFrames[3] - switchFrames[2]],
      [4, switchFrames[1] - switchFrames[4]],
      [1, lastFrame + 1 - switchFrames[1]]
    ])
  })

  test('every frame is the one that its camera captured at that time of the take', () => {
    const deletedFrameCount = switchFrames[4] - switchFrames[3]
    labels.forEach(({ cameraNumber, capturedAtTrueUs }, frame) => {
      const takeFrame = frame < switchFrames[3] ? frame : frame + deletedFrameCount
      const errorUs = capturedAtTrueUs - startUs - takeFrame * FRAME_DURATION_US
      assert.ok(Math.abs(errorUs) <= MAX_CAPTURE_ERROR_US, `frame ${frame}, camera ${cameraNumber}: ${errorUs} µs off`)
    })
  })

  test('Chromium shows the same frames', async () => {
    const expectedLabels = labels.map(({ cameraNumber, capturedAtTrueUs }) => [cameraNumber, capturedAtTrueUs])
    assert.deepEqual(await readChromiumLabels(exportPath, FPS), expectedLabels)
  })

  test('frames are copied only from the cameras that match the Lead, and Diagnostics has their share', async () => {
    const takesDirectory = lead.device.resolveMediaPath('takes')
    const proxyPaths = (await readdir(takesDirectory, { recursive: true })).filter((path) => path.endsWith('.mp4'))
    const proxyHashes = (await Promise.all(proxyPaths.map((path) => hashKeyFrames(join(takesDirectory, path))))).flat()
    const copiedSlots = (await hashKeyFrames(exportPath))
      .flatMap((hash, frame) => hash && proxyHashes.includes(hash) ? labels[frame].cameraNumber : [])
    assert.deepEqual([...new Set(copiedSlots)].sort(), name === 'matching' ? [1, 2, 3, 4] : [1])

    await rig.time.advanceClock(WRITE_DELAY_MS + 100)
    await lead.startApp()
    await lead.pressElement('tab', 'Settings')
    await lead.pressButton(/^Diagnostics/)
    await lead.waitForText(/copiedFramesPct\D+[1-9]/)
  })

  test('each shot has only its own camera’s audio, within a frame of its video', async () => {
    const audio = await readAudio(exportPath)
    const delays = audio.measureAudioDelays(labels)
    for (const { slot, startFrame, frameCount } of listShots(labels)) {
      const range = { startSeconds: startFrame / FPS, endSeconds: (startFrame + frameCount) / FPS }
      // "Even out the sound" raises the microphone that is heard.
      const gains = audio.measureMicrophoneGains(range).map((gain) => Math.min(1, Number(gain.toFixed(1))))
      assert.deepEqual(gains, [1, 2, 3, 4].map((cameraNumber) => Number(cameraNumber === slot)))

      const shotDelays = delays
        .filter(({ startSeconds }) => startSeconds >= range.startSeconds && startSeconds < range.endSeconds)
      assert.ok(shotDelays.length > 0, `the shot at frame ${startFrame} has no beep`)
      for (const { delayMs } of shotDelays) {
        assert.ok(Math.abs(delayMs) < 1000 / FPS, `the audio of the shot at frame ${startFrame} is ${delayMs} ms late`)
      }
    }
  })
}
