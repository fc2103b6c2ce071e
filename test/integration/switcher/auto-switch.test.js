import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AUDIO_LEVEL_INTERVAL_MS } from '#core/foundation/services/camera.js'
import { MANUAL_OVERRIDE_MS } from '#core/realtime/auto-switch/auto-switch-controller.js'
import { selectAutoHoldEndUs } from '#core/realtime/auto-switch/auto-switch-slice.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'
import { selectOnAirSlot, selectSwitches, selectTakeFps } from '#core/shoot/session/session-selectors.js'
import { selectSwitcherSettings } from '#core/shoot/switcher/switcher-settings-slice.js'
import { generateConversation } from '#test/support/conversation-levels.js'
import { createCheckedRig } from '#test/support/test-rig.js'

// The detector's constants were chosen on seeds 1 to 20, at 100 ms intervals.
const UNTUNED_SEEDS = [101, 102, 103]

async function startTake (context, { cameraCount, settings = {}, isAutoEnabled = true }) {
  const rig = createCheckedRig(context, { delayMs: 5 })
  const { host, cameras } = await rig.setUpShoot({ cameras: Array(cameraCount - 1).fill({}) })
  await host.controllers.switcherSettings.updateSettings(settings)
  if (isAutoEnabled) host.controllers.autoSwitch.setEnabled(true)
  host.controllers.session.startTake()
  await rig.time.advanceUntil(() => host.controllers.session.getElapsedUs() > 0)

  async function playLevels (levelsDbfs, durationMs = AUDIO_LEVEL_INTERVAL_MS) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += AUDIO_LEVEL_INTERVAL_MS) {
      for (const [index, { services }] of [host, ...cameras].entries()) {
        const level = { rmsDbfs: levelsDbfs[index], peakDbfs: levelsDbfs[index] }
        for (const { listener } of services.camera.subscribers.AudioLevel) listener(level)
      }
      await rig.time.advanceClock(AUDIO_LEVEL_INTERVAL_MS)
    }
  }

  /** Plays `samples`, and returns each with the slot that the Switch records give it. */
  async function playConversation (samples) {
    const frames = []
    for (const { levelsDbfs } of samples) {
      frames.push(host.controllers.session.getElapsedUs() / 1e6 * host.select(selectTakeFps))
      await playLevels([...levelsDbfs, Math.max(...levelsDbfs)])
    }
    const switches = host.select(selectSwitches)
    return samples.map((sample, index) =>
      ({ ...sample, slot: switches.findLast(({ atFrame }) => atFrame <= frames[index])?.slot ?? 1 }))
  }

  return { host, cameras, playLevels, playConversation }
}

const computeShare = (samples, predicate) => samples.filter(predicate).length / samples.length
const generateSamples = (options) =>
  generateConversation({ durationMs: 120_000, intervalMs: AUDIO_LEVEL_INTERVAL_MS, ...options })

for (const speakerCount of [2, 3]) {
  for (const seed of UNTUNED_SEEDS) {
    test(`Auto shows the speaker at least 90% of the time: ${speakerCount} speakers, seed ${seed}`, async (context) => {
      const { playConversation } = await startTake(context, { cameraCount: speakerCount })
      const samples = await playConversation(generateSamples({ seed, speakerCount }))

      const speechSamples = samples.filter(({ speakerIndexes }) => speakerIndexes.length === 1)
      const accuracy = computeShare(speechSamples, ({ slot, speakerIndexes }) => slot === speakerIndexes[0] + 1)
      context.diagnostic(`accuracy ${accuracy.toFixed(3)}`)
      assert.ok(accuracy >= 0.9, `accuracy ${accuracy}`)
    })
  }
}

test('Auto uses the wide camera when several speak, and rarely otherwise', async (context) => {
  const { playConversation } = await startTake(context, { cameraCount: 3, settings: { wideSlot: 3 } })
  const samples = await playConversation(generateSamples({ seed: 104, speakerCount: 2, overlapProbability: 0.4 }))
  const computeWideShare = (speakerCount) =>
    computeShare(
      samples.filter(({ speakerIndexes }) => speakerIndexes.length === speakerCount), ({ slot }) => slot === 3
    )

  assert.ok(computeWideShare(2) > 0.6, `wide share ${computeWideShare(2)} while two speak`)
  assert.ok(computeWideShare(1) < 0.1, `wide share ${computeWideShare(1)} while one speaks`)
})

test('a wide camera that is left from a larger shoot does not stop Auto between two cameras', async (context) => {
  const { host, playLevels } = await startTake(context, { cameraCount: 2, settings: { wideSlot: 1 } })
  await playLevels([-38, -20], 5000)
  await playLevels([-20, -38], 5000)
  assert.deepEqual(host.select(selectSwitches).map(({ slot }) => slot), [2, 1])
})

test('no shot is shorter than the minimum, which survives a restart', async (context) => {
  const { host, playConversation } = await startTake(context, { cameraCount: 2, settings: { minShotMs: 8000 } })
  await playConversation(generateSamples({ seed: 105, speakerCount: 2, durationMs: 60_000 }))

  const frames = host.select(selectSwitches).map(({ atFrame }) => atFrame)
  assert.ok(frames.length >= 3)
  assert.ok(
    frames.slice(1).every((frame, index) => frame - frames[index] >= 8 * host.select(selectTakeFps)), `frames ${frames}`
  )

  await host.restartApp()
  assert.equal(host.select(selectSwitcherSettings).minShotMs, 8000)
})

test('Auto is off by default, and a tap overrides it for ten seconds', async (context) => {
  const { host, playLevels } = await startTake(context, { cameraCount: 2, isAutoEnabled: false })
  const secondSpeakerLevels = [-38, -20]
  await playLevels(secondSpeakerLevels, 3000)
  assert.equal(host.select(selectOnAirSlot), 1)

  host.controllers.autoSwitch.setEnabled(true)
  await playLevels(secondSpeakerLevels, 1500)
  assert.equal(host.select(selectOnAirSlot), 2)

  host.controllers.session.switchAngle({ slot: 1 })
  await playLevels(secondSpeakerLevels, MANUAL_OVERRIDE_MS - 100)
  assert.equal(host.select(selectOnAirSlot), 1)
  const remainingUs = host.select(selectAutoHoldEndUs) - host.services.clock.getMonotonicUs()
  assert.equal(Math.round(remainingUs / 100_000), 1)
  await playLevels(secondSpeakerLevels, 300)
  assert.deepEqual([host.select(selectOnAirSlot), host.select(selectAutoHoldEndUs)], [2, null])
})

test('Auto does not cut to a camera that is still waiting for its first frame', async (context) => {
  const { host, cameras: [camera], playLevels } = await startTake(context, { cameraCount: 2 })
  camera.controllers.session.stopLocalRecording()
  await playLevels([-38, -20], 3000)
  context.mock.method(camera.services.camera, 'startRecording', () => new Promise(() => {}))
  camera.controllers.session.startTake()
  await playLevels([-38, -20], 1500)

  assert.equal(host.select(selectCameraStates)[1].state, 'starting')
  assert.deepEqual(host.select(selectSwitches), [])
})
