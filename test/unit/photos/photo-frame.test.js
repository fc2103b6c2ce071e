import assert from 'node:assert/strict'
import { test } from 'node:test'

import { SENSOR_ASPECT_RATIO, VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'
import { computePhotoFrame, isFrameBeyondPreview } from '#views/components/camera/photo-frame-geometry.js'

const formatSize = ({ width, height }) => `${Math.round(width)}x${Math.round(height)}`

function describeFrame (aspect, options) {
  const availableSize = { width: 1440, height: 1440 }
  const { frame, bounds } = computePhotoFrame({ aspect, availableSize, orientation: 'landscape', ...options })
  return [formatSize(frame), formatSize(bounds), isFrameBeyondPreview({ aspect, ...options })]
}

test('every photo lies inside the sensor preview', () => {
  const options = { previewAspectRatio: SENSOR_ASPECT_RATIO }
  const expectedFrames = { '4:3': '1440x1080', '3:2': '1440x960', '16:9': '1440x810', '1:1': '1080x1080' }
  for (const [aspect, expectedFrame] of Object.entries(expectedFrames)) {
    assert.deepEqual(describeFrame(aspect, options), [expectedFrame, '1440x1080', false])
  }
  assert.deepEqual(describeFrame('3:2', { ...options, orientation: 'portrait' }), ['960x1440', '1080x1440', false])
})

test('a photo during a take lies inside the video, and one between takes of a shoot extends beyond it', () => {
  const options = { previewAspectRatio: VIDEO_ASPECT_RATIO }
  assert.deepEqual(describeFrame('4:3', { ...options, isRecording: true }), ['1080x810', '1440x810', false])
  assert.deepEqual(describeFrame('4:3', options), ['1440x1080', '1440x1080', true])
})
