// Steps and assertions for tests that record a take on the simulator and export it.

import assert from 'node:assert/strict'

import { readFrameStrips } from './video-probe.js'

const EXPORT_TIMEOUT_MS = 180_000

/** Waits until the rolling take is `durationUs` longer than it is now. */
export async function recordSegment (host, durationUs) {
  const elapsedUs = await host.evaluateApp(({ runtime }) => runtime.controllers.session.getElapsedUs())
  await host.getFrame().waitForFunction(
    (targetUs) => window.app.runtime.controllers.session.getElapsedUs() >= targetUs,
    Math.max(0, elapsedUs) + durationUs
  )
}

/** Returns the host's newest take. */
export async function getTake (host) {
  return Object.values((await host.getState()).takes.entities).sort((left, right) => right.number - left.number)[0]
}

/** Exports the take that is open in the Editor on `phone`, and downloads it from the photo library. */
export async function exportTake ({ simulator, phone, outputPath }) {
  await phone.pressButton('Export')
  await phone.screen.getByText('Saved to your photo library').waitFor({ timeout: EXPORT_TIMEOUT_MS })
  await simulator.downloadLibraryItem(outputPath)
}

/** Asserts that each frame of the export at `path` shows the slot that `switches` name. The edit removes no range. */
export function assertFrameSlots ({ path, take, switches = take.switches }) {
  const expectedSlots = Array.from({ length: take.frameCount }, (_, frame) =>
    switches.findLast(({ atFrame }) => atFrame <= frame)?.slot ?? take.initialSlot)
  // The edit runs from the opening camera's first frame to the earliest last frame, which can be one frame early.
  const openingClip = take.clips.find(({ slot }) => slot === expectedSlots[0])
  const startFrame = Math.round(openingClip.offsetMs * take.fps / 1000)
  const slots = readFrameStrips(path).map((strip) => strip?.slot)
  assert.deepEqual(slots, expectedSlots.slice(startFrame, startFrame + slots.length))
  assert.ok(startFrame + slots.length >= take.frameCount - 1, `only ${slots.length} of ${take.frameCount} frames`)
}
