// One phone with no camera nearby, which edits and exports generated takes.

import assert from 'node:assert/strict'

import { buildReadyTake } from '#test/support/editor-takes.js'
import { waitUntil } from '#test/support/wait-until.js'

import { measureAudioOffsetMs } from './audio-sync.js'
import { createEditorDriver } from './editor-driver.js'
import { openSimulator } from './simulator.js'
import { exportTake } from './take-driver.js'
import { measureMicrophoneGains, readFrameStrips } from './video-probe.js'

export const FRAME_MS = 40

export async function openEditorSimulator () {
  const simulator = await openSimulator({ phones: [{}] })
  const [phone] = simulator.phones
  const editor = createEditorDriver(phone)
  let takeCount = 0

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

  return { simulator, phone, editor, openNewTake, selectOption, seekToFrame, exportOpenTake }
}

/** `expectedGains` has the gains of microphones 1 to 3 for each of the three segments. */
export function assertAudioGains (path, expectedGains) {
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
