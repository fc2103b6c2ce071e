import assert from 'node:assert/strict'
import { test } from 'node:test'

import { AppError } from '#core/foundation/common/app-error.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

import { createPlaybackRig } from './playback-rig.js'

const TAKE = buildReadyTake({
  frameCount: 500,
  clips: [1, 2, 3, 4].map((slot) => ({ slot, offsetMs: -170 * slot, durationMs: 30_000 })),
  switches: [[50, 2], [100, 3], [110, 2], [130, 4], [150, 1], [170, 3], [400, 1]]
    .map(([atFrame, slot]) => ({ atFrame, slot })),
  edits: [{ type: 'delete', startFrame: 250, endFrame: 300 }]
})

test('across switches and a delete, the video stays within a frame of the audio clock', async () => {
  const { playback, time, services, getVideoError } = await createPlaybackRig(TAKE)
  const startUs = time.getTrueUs()
  playback.play()
  while (playback.getState().isPlaying) {
    assert.ok(getVideoError() <= 1, `videoError ${getVideoError()} at frame ${playback.getState().frame}`)
    assert.ok(playback.getState().players.length <= 4)
    await time.advanceClock(40)
  }
  assert.ok(Math.abs(time.getTrueUs() - startUs - 18e6) < 150_000)
  assert.equal(playback.getState().frame, 449)
  assert.deepEqual(services.audio.counts, { acquired: 1, released: 1 })

  playback.play()
  assert.equal(playback.getState().frame, 0)
})

test('after fast scrubbing, and after each step, exactly the frame at the playhead shows', async () => {
  const { playback, time, getVideoError } = await createPlaybackRig(TAKE)
  for (const frames of [[300, 20, 105, 140, 60, 249], [250], [49], [50], [49], [-5], [9999]]) {
    for (const frame of frames) {
      playback.seekToFrame(frame)
      await time.advanceClock(16)
    }
    await time.advanceClock(600)
    assert.equal(getVideoError(), 0)
  }
})

test('a re-switch during playback keeps unchanged audio running, and a delete keeps the take frame', async () => {
  const { playback, time, services, applyEdit, getVideoError } = await createPlaybackRig(TAKE)
  playback.seekToFrame(260)
  playback.play()
  await time.advanceClock(500)
  await applyEdit({ type: 'reswitch', slot: 4 })
  await time.advanceClock(1500)
  assert.ok(getVideoError() <= 1)
  assert.equal(services.audio.counts.acquired, 1)

  const { frame } = playback.getState()
  await applyEdit({ type: 'delete', frame: 0 })
  assert.deepEqual([playback.getState().frame, playback.getState().isPlaying], [frame - 50, true])
})

test('the playhead waits for slow decoding and never runs backwards', async () => {
  const { playback, time, decoder } = await createPlaybackRig(TAKE)
  const frames = []
  playback.subscribe(() => frames.push(playback.getState().frame))
  decoder.delayMs = 2000
  playback.play()
  await time.advanceClock(7900)
  assert.equal(playback.getState().frame, 75)
  assert.deepEqual(frames, frames.toSorted((left, right) => left - right))
})

test('an audio interruption and the background each pause playback', async () => {
  const { playback, time, services: { audio, system } } = await createPlaybackRig(TAKE)
  for (const interruptPlayback of [audio.emitInterruption, () => system.setForeground(false)]) {
    playback.play()
    await time.advanceClock(500)
    interruptPlayback()
    assert.equal(playback.getState().isPlaying, false)
  }
  playback.play()
  playback.pause()
  await time.advanceClock(0)
  assert.deepEqual(audio.counts, { acquired: 3, released: 3 })
})

test('audio that cannot be decoded pauses playback and names the camera', async () => {
  const { playback, time, store, decoder } = await createPlaybackRig(TAKE)
  decoder.error = new AppError('transcoder/damaged-source', 'scripted', { params: { path: TAKE.clips[0].proxyPath } })
  playback.play()
  await time.advanceClock(100)
  const [{ code, params }] = store.getState().notices
  assert.deepEqual([playback.getState().isPlaying, code, params.slot], [false, 'editor/damaged-proxy', 1])
})

test('a player that fails is flagged, and the other angles still play', async () => {
  const { playback, time, getVideoError } = await createPlaybackRig(TAKE)
  const getVisiblePlayer = () => playback.getState().players.find(({ isVisible }) => isVisible)
  playback.reportPlayerError(getVisiblePlayer().id, new Error('scripted'))
  assert.equal(getVisiblePlayer().hasFailed, true)
  playback.play()
  await time.advanceClock(3000)
  assert.ok(!getVisiblePlayer().hasFailed && getVideoError() <= 1)
})

test('at 2x the edit plays in half the time, and the video follows the audio clock', async () => {
  const { playback, time, getVideoError } = await createPlaybackRig(TAKE)
  const startUs = time.getTrueUs()
  playback.play()
  playback.setSpeed(2)
  while (playback.getState().isPlaying) {
    assert.ok(getVideoError() <= 2, `videoError ${getVideoError()} at frame ${playback.getState().frame}`)
    await time.advanceClock(40)
  }
  assert.ok(Math.abs(time.getTrueUs() - startUs - 9e6) < 150_000)
})
