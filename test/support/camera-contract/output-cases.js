// Frames, audio and photos.

import { assert } from 'chai'

import { MICROPHONE_SAMPLE_RATE_HZ, SILENCE_DBFS } from '#core/foundation/services/camera.js'

import { assertRejection, SETTINGS } from './contract-rig.js'

export const OUTPUT_CASES = {
  async 'preview frames are upright JPEGs of the requested size and rate, also after reopening' ({ camera, ...rig }) {
    const options = { maxEdgePx: 320, fps: 10, quality: 0.5 }
    const frames = rig.collectValues((listener) => camera.subscribePreviewFrames(options, listener))
    const openedAtUs = rig.clock.getMonotonicUs()
    await camera.open(SETTINGS)
    await rig.waitUntil(() => frames.length >= 8)
    for (const { jpegBytes, width, height, capturedAtUs } of frames) {
      assert.deepEqual([jpegBytes[0], jpegBytes[1], width, height], [0xff, 0xd8, 320, 180])
      assert.isAtLeast(capturedAtUs, openedAtUs - 200_000)
      assert.isAtMost(capturedAtUs, rig.clock.getMonotonicUs())
    }
    assert.isAtLeast(frames[7].capturedAtUs - frames[0].capturedAtUs, 500_000)

    await camera.close()
    rig.setControls({ isLandscape: false })
    await camera.open(SETTINGS)
    await rig.waitUntil(() => frames.at(-1).width === 180 && frames.at(-1).height === 320)
  },

  async 'the next monitor frame arrives only after the previous one is released' ({
    camera, collectValues, waitUntil
  }) {
    const frames = collectValues(camera.subscribeMonitorFrames)
    const levels = collectValues(camera.subscribeAudioLevel)
    await camera.open(SETTINGS)
    await waitUntil(() => frames.length > 0 && levels.length >= 6)
    assert.lengthOf(frames, 1)
    const { nativeBuffer, width, height, rotationDegrees, release } = frames[0]
    assert.exists(nativeBuffer)
    assert.deepEqual([width * 9, rotationDegrees], [height * 16, 0])
    release()
    await waitUntil(() => frames.length === 2)
    frames[1].release()
  },

  async 'levels are in dBFS, and samples are consecutive 16 kHz chunks' ({ camera, collectValues, waitUntil }) {
    const levels = collectValues(camera.subscribeAudioLevel)
    const chunks = collectValues(camera.subscribeAudioSamples)
    await camera.open(SETTINGS)
    await waitUntil(() => levels.length >= 4 && chunks.length >= 4)
    for (const { rmsDbfs, peakDbfs } of levels) {
      assert.isTrue(SILENCE_DBFS < rmsDbfs && rmsDbfs <= peakDbfs && peakDbfs <= 0, `rms ${rmsDbfs}, peak ${peakDbfs}`)
    }
    const [previous, last] = chunks.slice(-2)
    const durationUs = previous.pcmBytes.length / 2 / MICROPHONE_SAMPLE_RATE_HZ * 1e6
    assert.isAtMost(durationUs, 100_000)
    assert.closeTo(last.capturedAtUs - previous.capturedAtUs, durationUs, 100)
  },

  async 'a photo has the requested size and aspect' ({ camera, mediaStore }) {
    await camera.open(SETTINGS)
    const capturePhoto = (mp, aspect) =>
      camera.capturePhoto({ path: 'contract/photo.jpg', settings: { format: 'JPEG', mp, aspect } })
    assert.deepEqual(await capturePhoto(12, '4:3'), { width: 4032, height: 3024 })
    assert.deepEqual(await capturePhoto(12, '16:9'), { width: 4032, height: 2268 })
    assert.isAbove(await mediaStore.getSizeBytes('contract/photo.jpg'), 0)
  },

  async 'the sensor preview is 4:3, outlasts a photo and a change of format, and yields to a recording' (rig) {
    const { camera } = rig
    const settings = { format: 'JPEG', mp: 12, aspect: '1:1' }
    const options = { maxEdgePx: 320, fps: 10, quality: 0.5 }
    const frames = rig.collectValues((listener) => camera.subscribePreviewFrames(options, listener))
    async function waitForFrameHeight (height) {
      frames.length = 0
      await rig.waitUntil(() => frames.length > 1 && frames.at(-1).height === height)
    }

    await assertRejection(camera.setSensorPreview(settings), 'camera/not-open')
    await camera.open({ ...SETTINGS, fps: 24 })
    await camera.setSensorPreview(settings)
    await waitForFrameHeight(240)
    await camera.capturePhoto({ path: 'contract/photo.jpg', settings })
    await camera.capturePhoto({ path: 'contract/photo.dng', settings: { ...settings, format: 'RAW' } })
    await waitForFrameHeight(240)
    await camera.configure(SETTINGS)
    await waitForFrameHeight(240)

    const { width, height } = await rig.startRecording()
    assert.equal(width / height, 16 / 9)
    await waitForFrameHeight(180)
    await rig.stopRecording()
    await waitForFrameHeight(240)
    await camera.close()
    await camera.open(SETTINGS)
    await waitForFrameHeight(180)
  },

  async 'a RAW photo is refused while the lens is zoomed' ({ camera }) {
    const photo = { path: 'contract/photo.dng', settings: { format: 'RAW', mp: 12, aspect: '4:3' } }
    await camera.open({ ...SETTINGS, zoom: 2 })
    await assertRejection(camera.capturePhoto(photo), 'camera/format-unsupported')
    await camera.configure(SETTINGS)
    await camera.capturePhoto(photo)
  },

  async 'a photo never interrupts a recording' ({ camera, events, startRecording, stopRecording }) {
    await camera.open(SETTINGS)
    await startRecording()
    const capturePhoto = (format) =>
      camera.capturePhoto({ path: 'contract/photo', settings: { format, mp: 12, aspect: '1:1' } })
    assert.deepEqual(await capturePhoto('JPEG'), { width: 1080, height: 1080 })
    await assertRejection(capturePhoto('RAW'), 'camera/busy')
    await stopRecording()
    assert.deepEqual(events, [])
  }
}
