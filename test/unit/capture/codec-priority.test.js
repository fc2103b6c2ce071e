// A camera that starts its encoder while an export or a proxy transcode holds the codecs.

import assert from 'node:assert/strict'
import { once } from 'node:events'

import { waitForDelay } from '#core/foundation/common/timers.js'
import { assertRejection, SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { testOnPhone } from './phone-test.js'

const SETTINGS_4K = { ...SETTINGS, resolution: '4K' }
const MID_RANGE = { model: 'midRange' }
const JOB_JSON = JSON.stringify({ video: {} })
const JOB_DURATION_MS = 60_000
const CODEC_RELEASE_DURATION_MS = 300

/** Resolves with `finished` or with the code of the job's error. */
function runVideoJob ({ clock, phone, transcoderModule }, jobId) {
  phone.encoders.renderJob = async ({ signal }) => {
    await Promise.race([once(signal, 'abort'), waitForDelay(clock, JOB_DURATION_MS)])
    await waitForDelay(clock, CODEC_RELEASE_DURATION_MS)
    signal.throwIfAborted()
  }
  return transcoderModule.renderFile(jobId, JOB_JSON).then(() => 'finished', (error) => error.code)
}

testOnPhone('android', 'a 4K camera opens during a job, and the job is interrupted until then', async (rig) => {
  const firstOutcome = runVideoJob(rig, 1)
  const repeatOutcome = firstOutcome.then(() => runVideoJob(rig, 2))
  await rig.camera.open(SETTINGS_4K)

  assert.deepEqual([await firstOutcome, await repeatOutcome], ['transcoder/interrupted', 'transcoder/interrupted'])
  assert.equal(await runVideoJob(rig, 3), 'finished')
  assert.equal((await rig.startRecording()).height, 2160)
}, MID_RANGE)

testOnPhone('android', 'a recording starts directly after a change of format during a job', async (rig) => {
  await rig.camera.open(SETTINGS)
  await rig.waitUntil(rig.phone.isStreaming)
  const outcome = runVideoJob(rig, 1)
  await rig.camera.configure(SETTINGS_4K)

  assert.equal((await rig.startRecording()).height, 2160)
  assert.deepEqual([await outcome, rig.events], ['transcoder/interrupted', []])
}, MID_RANGE)

testOnPhone('android', 'a job continues if the hardware has capacity for both', async (rig) => {
  const outcome = runVideoJob(rig, 1)
  await rig.camera.open(SETTINGS_4K)
  assert.equal(await outcome, 'finished')
})

testOnPhone('android', 'jobs run again after a camera whose encoder never starts', async (rig) => {
  rig.setControls({ hasEncoderFault: true })
  await assertRejection(rig.camera.open(SETTINGS), 'camera/unavailable')
  assert.equal(await runVideoJob(rig, 1), 'finished')
})
