import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { AppError } from '#core/foundation/common/app-error.js'
import { getLevelsPath } from '#core/library/takes/take.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { createVaultRig, listMediaPaths } from '#test/integration/vault/vault-fixtures.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { buildLevelBytes, buildLevelsOnlyProxy } from '#test/support/level-fixtures.js'
import { createSoloRig } from '#test/support/recording-rig.js'

const SPEECH_BYTES =
  buildLevelBytes({ durationMs: 10_000, getLoudnessDb: (clipMs) => clipMs >= 2000 && clipMs < 3000 ? -30 : -70 })

const countMeasurements = (device) => device.services.transcoder.analyzerCalls.length

/** The take's proxy holds no levels, as in format version 1. */
async function createOldTake ({ device, time }) {
  const take = buildReadyTake({ clips: [{ slot: 1 }] })
  const [{ proxyPath }] = take.clips
  await device.services.mediaStore.put(proxyPath, Uint8Array.of(1))
  device.services.transcoder.setLevels(proxyPath, SPEECH_BYTES)
  await device.controllers.takes.createTake(take)
  await time.advanceClock(100)

  async function readLoudness () {
    const { clips, fps } = device.select((state) => selectTakeById(state, take.id))
    const levels = await time.advanceUntilSettled(device.controllers.levels.loadLevels(clips))
    return [...levels.readLoudness({ clips, fps, slot: 1, startFrame: 45, endFrame: 55 })]
  }
  return { take, readLoudness }
}

async function loadStoredLevels (context, fields, bytesByPath) {
  const { device } = await createSoloRig(context)
  const { clips, fps } = buildReadyTake(fields)
  for (const [path, bytes] of Object.entries(bytesByPath)) {
    await device.services.mediaStore.put(path, buildLevelsOnlyProxy(bytes))
  }
  const levels = await device.controllers.levels.loadLevels(clips)
  assert.equal(countMeasurements(device), 0)
  return {
    readPeaks: (range) => [...levels.readPeaks({ clips, fps, slot: 1, ...range })],
    readLoudness: (range) => [...levels.readLoudness({ clips, fps, slot: 1, ...range })].map(Math.round)
  }
}

test('levels follow a slot’s clips through offsets, an audio delay, a call and a two-file proxy', async (context) => {
  const partialProxy = { proxyPath: 'b.mp4', remainderStartMs: 3003 }
  const { readLoudness } = await loadStoredLevels(context, {
    frameCount: 500,
    clips: [
      {
        slot: 1,
        proxyPath: 'a.mp4',
        offsetMs: 1500,
        durationMs: 5000,
        audioDelayMs: 500,
        audioGaps: [
          { startMs: 4000, endMs: 1e9 }
        ]
      },
      { slot: 1, proxyPath: 'c.mp4', offsetMs: 7000, durationMs: 7000, partialProxy }
    ]
  }, { 'a.mp4': SPEECH_BYTES, 'b.mp4': SPEECH_BYTES, 'c.mp4': SPEECH_BYTES })
  assert.deepEqual(
    readLoudness({ startFrame: 0, endFrame: 375, stepMs: 1000 }),
    [NaN, -70, -70, -30, -70, NaN, NaN, -70, -70, -30, -70, -70, -30, -70, NaN]
  )
})

test('one click in two hours is drawn at every zoom, within a column of its skewed position', async (context) => {
  const [durationMs, clickMs, skewPpm] = [7_200_000, 6_000_000, 50]
  const { readPeaks } = await loadStoredLevels(
    context,
    { frameCount: 180_000, clips: [{ slot: 1, proxyPath: 'a.mp4', skewPpm }] },
    { 'a.mp4': buildLevelBytes({ durationMs, getLoudnessDb: (clipMs) => clipMs === clickMs ? -8 : -70 }) }
  )
  const clickFrame = (clickMs + 12.5) * (1 + skewPpm / 1e6) / 40
  const arbitraries = [fc.double({ min: 2, max: 5.5, noNaN: true }), fc.integer({ min: 2, max: 97 })]
  fc.assert(fc.property(...arbitraries, (exponent, column) => {
    const frameCount = 10 ** exponent
    const startFrame = clickFrame - (column + 0.5) * frameCount / 100
    const heights = readPeaks({ startFrame, endFrame: startFrame + frameCount, columnCount: 100 })
    assert.equal(heights.filter((height) => height > 0.01).length, 1)
    assert.ok(Math.abs(heights.indexOf(1) - column) <= 1, `the click is in column ${heights.indexOf(1)}`)
  }), { seed: 1 })
})

test('an old take is measured once, and its levels are removed with it', async (context) => {
  const rig = await createSoloRig(context)
  const { device } = rig
  const { take, readLoudness } = await createOldTake(rig)
  device.services.transcoder.setError('measureLevels', new AppError('transcoder/interrupted', 'scripted failure'))
  await assert.rejects(readLoudness(), { code: 'transcoder/interrupted' })
  device.services.transcoder.setError('measureLevels', null)
  assert.deepEqual(await readLoudness(), [-70, -70, -30, -30])

  await device.restartApp()
  const measurementCount = countMeasurements(device)
  assert.deepEqual([await readLoudness(), countMeasurements(device)], [[-70, -70, -30, -30], measurementCount])
  await device.controllers.takes.discardClip(take.id, device.select((state) => selectTakeById(state, take.id)).clips[0])
  assert.deepEqual(await listMediaPaths(device, ['takes']), [])
})

test('the levels of an old vault take are encrypted, and are unreadable while the vault is locked', async (context) => {
  const rig = await createVaultRig(context)
  const { device, time } = rig
  const { take: { clips: [clip] }, readLoudness } = await createOldTake(rig)
  await assert.rejects(readLoudness(), { code: 'vault/locked' })
  await device.controllers.vault.unlockVault()
  await readLoudness()
  await time.advanceClock(2000)
  assert.deepEqual((await listMediaPaths(device, ['takes'])).sort(), [
    `${getLevelsPath(clip)}.vault`, `${clip.proxyPath}.vault`
  ])

  device.controllers.vault.lockVault()
  await assert.rejects(readLoudness(), { code: 'vault/locked' })
  await device.controllers.vault.unlockVault()
  assert.deepEqual([await readLoudness(), countMeasurements(device)], [[-70, -70, -30, -30], 1])
})
