// Takes with generated audio, whose plans are mixed as the phone suite's exporter does and encoded as AAC.

import assert from 'node:assert/strict'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { sliceClipRuns } from '#core/editing/editor/clip-runs.js'
import { selectClipRuns } from '#core/editing/editor/editor-selectors.js'
import { buildRenderPlan } from '#core/editing/render-plan/render-plan.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'
import { runTool, splitArguments } from '#test/fakes/media/ffmpeg.js'
import { mixJobAudio } from '#test/fakes/media/job-audio.js'
import { assertNear } from '#test/support/assert-near.js'
import { createEditorRig } from '#test/support/editor-rig.js'
import { buildReadyTake } from '#test/support/editor-takes.js'
import { measureLoudness } from '#test/support/loudness-meter.js'

/** Each of `takeFields` has `microphones`: the samples of slots 1, 2 and so on. */
export async function createLoudnessRig (context, ...takeFields) {
  const takes = takeFields.map(({ microphones, ...fields }, index) => buildReadyTake({
    number: index + 1,
    frameCount: microphones[0].length / 1920,
    clips: microphones.map((_, slotIndex) => ({ slot: slotIndex + 1 })),
    ...fields
  }))
  const rig = await createEditorRig(takes[0])
  const { transcoder } = rig.services
  for (const [index, take] of takes.entries()) {
    await rig.takes.createTake(take)
    take.clips.forEach(({ proxyPath }, clipIndex) =>
      transcoder.setAudio(proxyPath, takeFields[index].microphones[clipIndex]))
  }
  const directory = await mkdtemp(join(tmpdir(), 'tallycut-loudness-'))
  context.after(() => rm(directory, { recursive: true }))
  let fileCount = 0

  async function decodeSource (path, startSample, sampleCount) {
    const [samples] = await transcoder.decodeAudio({ path, startSample, sampleCount })
    const interleaved = new Float32Array(2 * sampleCount)
    for (let index = 0; index < interleaved.length; index++) interleaved[index] = samples[index >> 1]
    return interleaved
  }

  function preparePlan (range = null) {
    const runs = selectClipRuns(takes.map(({ id }) => selectTakeById(rig.store.getState(), id)))
    return rig.loudness.prepareAudioPlan(
      buildRenderPlan({ runs: sliceClipRuns(runs, range), orientation: 'landscape' }).audio
    )
  }

  const mixPlan = (plan) => mixJobAudio(plan, decodeSource)

  /** Resolves to `measureLufs([startSeconds, endSeconds])`, and the measurements of the whole file. */
  async function exportAudio (range) {
    const filePath = join(directory, `${fileCount++}.m4a`)
    const args = splitArguments('-f f32le -ar 48000 -ac 2 -i - -c:a aac -aac_coder fast -b:a 192k')
    await runTool('ffmpeg', [...args, filePath], Buffer.from((await mixPlan(await preparePlan(range))).buffer))
    const measureLufs = async (seconds) => (await measureLoudness(filePath, seconds)).lufs
    return { ...await measureLoudness(filePath), measureLufs }
  }

  async function exportAtTarget (range) {
    const result = await exportAudio(range)
    context.diagnostic(`${result.lufs} LUFS, true peak ${result.truePeakDb} dB`)
    assertNear(result.lufs, -16, 1, 'lufs')
    assert.ok(result.truePeakDb <= -1, `truePeakDb ${result.truePeakDb}`)
    return result
  }

  return { ...rig, takeIds: takes.map(({ id }) => id), preparePlan, mixPlan, exportAudio, exportAtTarget }
}
