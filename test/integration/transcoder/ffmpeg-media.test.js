// The camera and transcoder adapters on the phone suite's ffmpeg encoders, checked with its readers.

import assert from 'node:assert/strict'
import { test } from 'node:test'

import { fitRectangle, OUTPUT_SIZES } from '#core/editing/render-plan/render-plan.js'
import { decodeLevel } from '#core/foundation/audio/level-format.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { readMp4Levels } from '#core/foundation/mp4/levels-box.js'
import { createFfmpegEncoders } from '#test/fakes/media/ffmpeg-encoders.js'
import { runTool } from '#test/fakes/media/ffmpeg.js'
import { readAudio, readFrameLabels } from '#test/fakes/media/media-readers.js'
import { createVirtualTime } from '#test/fakes/virtual-time.js'
import { createCameraAdapter } from '#test/fakes/vision-camera/scripted-phone.js'
import { SETTINGS } from '#test/support/camera-contract/contract-rig.js'

import { createDirectoryRig } from './transcoder-rig.js'

const [path, proxyPath, otherPath, outputPath] = ['clips/1.mp4', 'proxies/1.mp4', 'proxies/2.mp4', 'exports/1.mp4']
const SAMPLES_PER_FRAME = 1600

async function recordClip (rig) {
  const { clock, mediaStore } = rig
  const camera = createCameraAdapter(rig)
  await camera.open(SETTINGS)
  const { firstFrameUs } =
    await camera.startRecording({ path, proxyPath, proxyFps: 30, startAtUs: clock.getMonotonicUs() })
  await waitForDelay(clock, 1500)
  const liveProxyBytes = await mediaStore.getSizeBytes(proxyPath)
  const { isProxyComplete } = await camera.stopRecording({ stopAtUs: firstFrameUs + 1_590_000 })
  await camera.close()
  if (!isProxyComplete) await rig.transcoder.createProxy({ sourcePath: path, proxyPath, fps: 30, colour: 'SDR' })
  return { liveProxyBytes, firstFrameTrueUs: clock.convertLocalToTrueUs(firstFrameUs) }
}

async function readMedia (filePath) {
  const [labels, audio, formatBytes] = await Promise.all([
    readFrameLabels(filePath),
    readAudio(filePath),
    runTool('ffprobe', ['-show_entries', 'stream=codec_name,width,height', '-of', 'default=nw=1:nk=1', filePath])
  ])
  const delays = audio.measureAudioDelays(labels)
  assert.ok(delays.length >= 3 && delays.every(({ delayMs }) => Math.abs(delayMs) < 2), JSON.stringify(delays))
  return { labels, audio, format: `${formatBytes}`.trim().split('\n').filter((value) => value !== '-90').join(' ') }
}

/** The levels that the proxy brings must be those of its own decoded audio, after the encoder's priming. */
async function assertProxyLevels ({ mediaStore, transcoder }) {
  await transcoder.remuxProxy({ path: proxyPath, sizeBytes: await mediaStore.getSizeBytes(proxyPath) })
  const bytes = await readMp4Levels({ mediaStore, path: proxyPath })
  const expectedBytes = await transcoder.measureLevels({ path: proxyPath, sampleCount: 48 * SAMPLES_PER_FRAME })
  assert.deepEqual([bytes.length, expectedBytes.length], [128, 128])
  const errorsDb = [...bytes].map((code, index) => Math.abs(decodeLevel(code) - decodeLevel(expectedBytes[index])))
  assert.ok(Math.max(...errorsDb.slice(4)) <= 1.5, `errorsDb ${errorsDb}`)
}

function buildPlan (cuts) {
  const size = OUTPUT_SIZES.landscape
  const items = cuts.map(({ path, sourceSize, sourceStartFrame }, index) =>
    ({
      path, sourceStartFrame, outputStartFrame: 15 * index, frameCount: 15, rectangle: fitRectangle(sourceSize, size)
    }))
  const frameCount = 15 * cuts.length
  const track = items.map((item) => ({
    path: item.path,
    sourceStartSample: item.sourceStartFrame * SAMPLES_PER_FRAME,
    outputStartSample: item.outputStartFrame * SAMPLES_PER_FRAME,
    sampleCount: item.frameCount * SAMPLES_PER_FRAME,
    gain: 1
  }))
  const audio = { sampleRate: 48_000, channelCount: 2, bitsPerSecond: 192_000, fadeSampleCount: 0, limiterThreshold: 1 }
  return {
    video: { ...size, frameRate: { numerator: 30, denominator: 1 }, frameCount, keyFrameIntervalSeconds: 2, items },
    audio: { ...audio, sampleCount: frameCount * SAMPLES_PER_FRAME, tracks: [track] }
  }
}

test('an iPhone and a portrait Android record, make proxies and export exact frames and audio', async (context) => {
  const time = createVirtualTime()
  // This Android model has no encoder capacity for a live proxy.
  const [iphone, android] = await Promise.all(['ios', 'android'].map((platform, index) =>
    createDirectoryRig(context, {
      platform, time, model: 'budget', number: index + 1, createEncoders: createFfmpegEncoders
    })))
  android.phone.setControls({ isLandscape: false })
  const proxyLabels = []

  for (const [rig, expectedProxyFormat] of [[iphone, 'h264 1920 1080 aac'], [android, 'h264 1080 1920 aac']]) {
    const { liveProxyBytes, firstFrameTrueUs } = await time.advanceUntilSettled(recordClip(rig))
    const [original, proxy] = await Promise.all([path, proxyPath].map(rig.resolveMediaPath).map(readMedia))
    assert.deepEqual([original.format, proxy.format], ['hevc 1920 1080 aac', expectedProxyFormat])
    assert.equal(liveProxyBytes > 0, rig === iphone)
    assert.deepEqual(
      original.labels.map(({ capturedAtTrueUs }) =>
        Math.abs(Math.round((capturedAtTrueUs - firstFrameTrueUs) * 30 / 1e6))),
      [...Array(48).keys()]
    )
    assert.deepEqual(proxy.labels, original.labels)
    proxyLabels.push(proxy.labels)
    await time.advanceUntilSettled(assertProxyLevels(rig))
  }

  await iphone.mediaStore.put(otherPath, await android.mediaStore.get(proxyPath))
  const plan = buildPlan([
    { path: proxyPath, sourceSize: OUTPUT_SIZES.landscape, sourceStartFrame: 7 },
    { path: otherPath, sourceSize: OUTPUT_SIZES.portrait, sourceStartFrame: 33 }
  ])
  await time.advanceUntilSettled(iphone.transcoder.exportVideo({ plan, outputPath }))
  const { labels, audio } = await readMedia(iphone.resolveMediaPath(outputPath))
  assert.deepEqual(labels, [...proxyLabels[0].slice(7, 22), ...proxyLabels[1].slice(33)])
  assert.deepEqual([labels[0].cameraNumber, labels[15].cameraNumber], [1, 2])
  const measureGains = (startSeconds) =>
    audio.measureMicrophoneGains({ startSeconds, endSeconds: startSeconds + 0.5 }).map((gain) =>
      Math.round(10 * gain) / 10)
  assert.deepEqual([0, 0.5].map(measureGains), [[1, 0, 0, 0], [0, 1, 0, 0]])
})
