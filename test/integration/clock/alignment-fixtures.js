// Measures a take against the fakes' true times.

import assert from 'node:assert/strict'

import { selectAllTakes } from '#core/library/takes/takes-slice.js'
import { selectCameras } from '#core/shoot/session/session-selectors.js'
import { readClipStartTrueUs } from '#test/fakes/fake-media-file.js'
import { assertNear } from '#test/support/assert-near.js'

export const FRAME_MS = 1000 / 30

export const getTake = (host, number = 1) => host.select(selectAllTakes).find((take) => take.number === number)
export const getTrueTakeMs = ({ time, startTrueUs }) => (time.getTrueUs() - startTrueUs) / 1000

export function waitForClips ({ time, host }, clipCount, number = 1) {
  const hasClips = () => getTake(host, number).clips.filter(({ proxyPath }) => proxyPath).length >= clipCount
  return time.advanceUntil(hasClips, { timeoutMs: 600_000 })
}

export const waitForSync = ({ time, host }, camera) => time.advanceUntil(() => host.select(selectCameras)
  .some(({ deviceId, connection, isSynced }) => deviceId === camera.id && connection === 'connected' && isSynced))

/** Checks both ends of every clip. The host has no skew, and the other phones have `cameraSkewPpm`. */
export async function assertClipsAligned ({ host, startTrueUs }, options = {}) {
  const { number, cameraSkewPpm = 0, toleranceMs = FRAME_MS } = options
  for (const { deviceId, slot, offsetMs, skewPpm, durationMs, isAligned, ...clip } of getTake(host, number).clips) {
    const firstFrameTrueUs = await readClipStartTrueUs(host.services.mediaStore, clip)
    const trueStartMs = (firstFrameTrueUs - startTrueUs) / 1000
    const trueEndMs = trueStartMs + durationMs / (1 + (deviceId === host.id ? 0 : cameraSkewPpm) / 1e6)
    assertNear(offsetMs, trueStartMs, toleranceMs, `startMs of slot ${slot}`)
    assertNear(offsetMs + durationMs * (1 + skewPpm / 1e6), trueEndMs, toleranceMs, `endMs of slot ${slot}`)
    assert.equal(isAligned, true)
  }
}
