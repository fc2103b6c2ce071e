import assert from 'node:assert/strict'
import { test } from 'node:test'

import { buildRec709Lut } from '#core/foundation/colour/rec709-lut.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { encodeRecording } from '#test/integration/mp4/recording-files.js'

import { createTranscoderRig, encodeFragmentedFile } from './transcoder-rig.js'

const [path, otherPath, outputPath] = ['proxies/1.mp4', 'proxies/2.mp4', 'exports/take.mp4']
const FILE = encodeFragmentedFile()
const PROXY_OPTIONS = { sourcePath: path, proxyPath: outputPath, fps: 25, colour: 'SDR' }

const buildPlan = (sourceStartFrame) => ({
  video: { frameRate: { numerator: 30000, denominator: 1001 }, items: [{ path, sourceStartFrame, frameCount: 50 }] },
  audio: {
    sampleRate: 48_000, sampleCount: 480, tracks: [[{ path: otherPath, outputStartSample: 0, sampleCount: 480 }]]
  }
})
const AUDIO_PLAN = { ...buildPlan(), video: null }

async function startJob (context, method, options, file = FILE) {
  const rig = await createTranscoderRig(context)
  await rig.mediaStore.put(path, file)
  const result = rig.transcoder[method](options)
  return { ...rig, ...await Promise.race([rig.waitForJob(), result]), result }
}

async function assertFailure ({ result, mediaStore }, expected) {
  await assert.rejects(result, expected)
  assert.equal(await mediaStore.getSizeBytes(outputPath), null)
}

test('a proxy is a fragmented 1080p job over the whole source, at the rate of the take', async (context) => {
  const { job, finishJob, result } = await startJob(context, 'createProxy', PROXY_OPTIONS)
  const rectangle = { x: 0, y: 0, width: 1920, height: 1080 }
  assert.deepEqual(job, {
    outputPath,
    hasLevels: true,
    video: {
      width: 1920,
      height: 1080,
      frameRate: { numerator: 25, denominator: 1 },
      frameCount: 125,
      bitsPerSecond: 8e6,
      keyFrameIntervalSeconds: 1,
      items: [{ path, outputStartFrame: 0, sourceStartFrame: 0, frameCount: 125, rectangle }]
    },
    audio: {
      sampleRate: 48000,
      channelCount: 2,
      sampleCount: 240_000,
      bitsPerSecond: 192_000,
      fadeSampleCount: 0,
      limiterThreshold: 1,
      tracks: [[{ path, outputStartSample: 0, sourceStartSample: 0, sampleCount: 240_000, gain: 1 }]]
    }
  })
  finishJob()
  await result
})

test('a portrait Log 2 source gives a portrait job with its table as RGBA', async (context) => {
  const file = encodeRecording('-vf transpose -c:v prores -f mov')
  const { job } = await startJob(context, 'createProxy', { ...PROXY_OPTIONS, colour: 'Log2' }, file)
  const values = new Float32Array(new Uint8Array(Buffer.from(job.lut.rgbaBase64, 'base64')).buffer)
  assert.deepEqual([job.video.width, job.video.height, values.length], [1080, 1920, 4 * job.lut.size ** 3])
  assert.deepEqual(values.filter((_, index) => index % 4 < 3), buildRec709Lut('Log2').table)
  assert.ok(values.every((value, index) => index % 4 < 3 || value === 1))
})

test('a job reports only its own progress, until it ends', async (context) => {
  const fractions = []
  const run = await startJob(context, 'createProxy', { ...PROXY_OPTIONS, onProgress: (value) => fractions.push(value) })
  run.transcoder.createProxy({ ...PROXY_OPTIONS, proxyPath: otherPath })
  const otherRun = await run.waitForJob()
  otherRun.reportProgress(0.1)
  run.reportProgress(0.5)
  run.finishJob()
  await run.result
  run.reportProgress(0.9)
  assert.deepEqual(fractions, [0.5])
  assert.equal(await run.mediaStore.getSizeBytes(outputPath), 8)
})

test('a cancelled job keeps its output until the module has stopped, even if it finishes first', async (context) => {
  for (const endJob of [(run) => run.failJob('transcoder/cancelled'), (run) => run.finishJob()]) {
    const abortController = new AbortController()
    const run = await startJob(context, 'exportVideo', { plan: AUDIO_PLAN, outputPath, signal: abortController.signal })
    abortController.abort()
    assert.equal(run.signal.reason.message, 'jobId 1 was cancelled')
    assert.equal(await run.mediaStore.getSizeBytes(run.job.outputPath), 8)
    endJob(run)
    await assertFailure(run, { code: 'transcoder/cancelled' })
  }
})

test('a repeated export step starts without the bytes of its interrupted attempt', async (context) => {
  const runStep = (step) => step().catch(() => step())
  const run = await startJob(context, 'exportVideo', { plan: AUDIO_PLAN, outputPath, runStep })
  run.failJob('transcoder/interrupted')
  const { job, failJob } = await run.waitForJob()
  assert.deepEqual([job, await run.mediaStore.getSizeBytes(job.outputPath)], [run.job, 8])
  failJob('transcoder/interrupted')
  await assertFailure(run, { code: 'transcoder/interrupted' })
})

test('an aborted signal, a short source or an unreadable one starts no job', async (context) => {
  const damagedSource = { code: 'transcoder/damaged-source', params: { path } }
  const signal = AbortSignal.abort()
  await assert.rejects(startJob(context, 'createProxy', { ...PROXY_OPTIONS, signal }), { code: 'transcoder/cancelled' })
  await assert.rejects(startJob(context, 'exportVideo', { plan: buildPlan(101), outputPath }), damagedSource)
  await assert.rejects(startJob(context, 'createProxy', PROXY_OPTIONS, FILE.subarray(0, 2000)), damagedSource)
})

test('a source that fails to decode is named', async (context) => {
  const run = await startJob(context, 'exportVideo', { plan: AUDIO_PLAN, outputPath })
  run.failJob('transcoder/damaged-source', `path ${otherPath}: Cannot Decode`)
  await assertFailure(run, { code: 'transcoder/damaged-source', params: { path: otherPath } })
})

const FAILURE_CONDITIONS = {
  'transcoder/failed': () => {},
  'storage/full': ({ volume }) => { volume.freeBytes = 1e6 },
  'transcoder/interrupted': ({ system }) =>
    [false, true].forEach((isInForeground) => system.setForeground(isInForeground))
}

for (const [code, applyCondition] of Object.entries(FAILURE_CONDITIONS)) {
  test(`a native failure is diagnosed as ${code}`, async (context) => {
    const run = await startJob(context, 'createProxy', PROXY_OPTIONS)
    applyCondition(run)
    run.failJob('native/failed')
    await assertFailure(run, { code })
  })
}

test('decoded audio is split into channels with their own buffers', async (context) => {
  const { transcoder, transcoderModule } = await createTranscoderRig(context)
  const range = { path, startSample: 480, sampleCount: 2 }
  transcoderModule.decodeAudio = async (...args) => {
    assert.deepEqual(args, [path, 480, 2])
    return Buffer.from(Float32Array.of(0.5, 0.25, -0.5, -1).buffer).toString('base64')
  }
  const channels = await transcoder.decodeAudio(range)
  assert.deepEqual(channels.map(({ buffer }) => [...new Float32Array(buffer)]), [[0.5, 0.25], [-0.5, -1]])

  transcoderModule.decodeAudio = () =>
    Promise.reject(new AppError('transcoder/damaged-source', `path ${path}: no track`))
  await assert.rejects(transcoder.decodeAudio(range), { code: 'transcoder/damaged-source', params: { path } })
})
