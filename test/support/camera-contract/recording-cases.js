// Starting, stopping, proxies and faults.

import { assert } from 'chai'

import { findVideoFormat } from '#core/foundation/services/camera-settings.js'

import { assertRejection, SETTINGS } from './contract-rig.js'

const FRAME_US = 1e6 / SETTINGS.fps

async function assertRecordingEnds ({ camera, events, waitUntil }, reason) {
  const listEnds = () => events.filter(({ type }) => type === 'recordingEnded')
  await waitUntil(() => listEnds().length > 0)
  await assertRejection(camera.stopRecording({ stopAtUs: 0 }), 'camera/not-recording')
  assert.deepEqual(listEnds(), [{ type: 'recordingEnded', reason }])
}

export const RECORDING_CASES = {
  async 'a recording runs from near startAtUs until stopAtUs, in local time' ({ camera, clock, mediaStore, ...rig }) {
    await camera.open(SETTINGS)
    const startAtUs = clock.getMonotonicUs() + 500_000
    const { firstFrameUs, width, height } = await rig.startRecording({ startAtUs })
    assert.isTrue(Number.isInteger(firstFrameUs))
    assert.isAtLeast(firstFrameUs, startAtUs - 200_000)
    assert.isAtMost(firstFrameUs, clock.getMonotonicUs())
    assert.equal(width * 9, height * 16)

    const stopAtUs = clock.getMonotonicUs() + 1e6
    const { durationUs, droppedFrameCount, isProxyComplete } = await camera.stopRecording({ stopAtUs })
    assert.closeTo(firstFrameUs + durationUs, stopAtUs, FRAME_US + 100)
    assert.isTrue(
      Number.isInteger(droppedFrameCount) && droppedFrameCount >= 0, `droppedFrameCount ${droppedFrameCount}`
    )
    assert.isBelow(droppedFrameCount, durationUs / FRAME_US)
    assert.isFalse(isProxyComplete)
    assert.isAbove(await mediaStore.getSizeBytes('contract/clip.mp4'), 0)
    assert.deepEqual(rig.events, [])
  },

  async 'progress rises while frames are written, and is null outside a recording' ({ camera, ...rig }) {
    await camera.open(SETTINGS)
    assert.isNull(camera.getRecordingProgress())
    const { firstFrameUs } = await rig.startRecording()
    await rig.waitUntil(() => camera.getRecordingProgress().lastFrameUs > firstFrameUs + 300_000)
    assert.equal(camera.getRecordingProgress().droppedFrameCount, 0)
    await rig.stopRecording()
    assert.isNull(camera.getRecordingProgress())
  },

  async 'a stop before the first frame rejects both calls' ({ camera, clock, events, startRecording, stopRecording }) {
    await camera.open(SETTINGS)
    const calls = [startRecording({ startAtUs: clock.getMonotonicUs() + 20e6 }), stopRecording()]
    await Promise.all(calls.map((call) => assertRejection(call, 'camera/not-recording')))
    await startRecording({ path: 'contract/second.mp4' })
    assert.deepEqual(events, [])
  },

  async 'a live proxy is complete exactly if the format supports it and it was not stopped' ({ camera, ...rig }) {
    const { lenses } = await camera.getCapabilities()
    const { supportsLiveProxy } = findVideoFormat(lenses[0], SETTINGS)
    await camera.open(SETTINGS)
    await rig.startRecording({ proxyPath: 'contract/proxy.mp4' })
    assert.equal((await rig.stopRecording()).isProxyComplete, supportsLiveProxy)
    assert.equal(await rig.mediaStore.getSizeBytes('contract/proxy.mp4') > 0, supportsLiveProxy)

    await rig.startRecording({ path: 'contract/second.mp4', proxyPath: 'contract/second-proxy.mp4' })
    camera.stopLiveProxy()
    assert.isFalse((await rig.stopRecording()).isProxyComplete)
  },

  async 'an interruption ends the recording, and the camera resumes by itself' (rig) {
    await rig.camera.open(SETTINGS)
    await rig.startRecording()
    rig.setControls({ isCameraInUse: true })
    await assertRecordingEnds(rig, 'interrupted')
    await assertRejection(rig.startRecording({ path: 'contract/second.mp4' }), 'camera/unavailable')
    rig.setControls({ isCameraInUse: false })
    await rig.waitUntil(() => rig.events.length === 3)
    assert.deepEqual(rig.events.map(({ type }) => type), ['interruptionBegan', 'recordingEnded', 'interruptionEnded'])
    await rig.startRecording({ path: 'contract/second.mp4' })
  },

  async 'closing finishes the recording first' (rig) {
    await rig.camera.open(SETTINGS)
    await rig.startRecording()
    await rig.camera.close()
    assert.isAbove(await rig.mediaStore.getSizeBytes('contract/clip.mp4'), 0)
    await assertRecordingEnds(rig, 'interrupted')
  },

  async 'a full disk ends the recording' (rig) {
    await rig.camera.open(SETTINGS)
    await rig.startRecording()
    rig.setControls({ freeBytes: 0 })
    await assertRecordingEnds(rig, 'storageFull')
  },

  async 'a missing drive refuses the recording, and a pulled one ends it' (rig) {
    await rig.camera.open(SETTINGS)
    await assertRejection(rig.startRecording({ path: 'ssd/contract/clip.mp4' }), 'storage/drive-missing')
    rig.setControls({ isDriveMounted: true })
    await rig.startRecording({ path: 'ssd/contract/clip.mp4' })
    rig.setControls({ isDriveMounted: false })
    await assertRecordingEnds(rig, 'driveRemoved')
  },

  async 'a fault during a pending stop rejects the stop instead of emitting an event' ({ camera, clock, ...rig }) {
    await camera.open(SETTINGS)
    await rig.startRecording()
    const stop = camera.stopRecording({ stopAtUs: clock.getMonotonicUs() + 20e6 })
    rig.setControls({ freeBytes: 0 })
    await assertRejection(stop, 'storage/full')
    assert.deepEqual(rig.events, [])
  }
}
