import assert from 'node:assert/strict'
import { test } from 'node:test'

import { constrainPhotoSettings } from '#core/capture/photos/photo-settings.js'

const PHOTO_FORMATS = [['HEIF', 12, true], ['HEIF', 48, false], ['JPEG', 12, true], ['RAW', 12, false]]
  .map(([format, mp, isAvailableWhileRecording]) => ({ format, mp, isAvailableWhileRecording }))

const constrainSettings = (format, { isRecording = false, photoFormats = PHOTO_FORMATS } = {}) =>
  constrainPhotoSettings({ preferences: { format, mp: 48, aspect: '1:1' }, lens: { photoFormats }, isRecording })

test('the options are those of the lens, narrowed by the format', () => {
  assert.deepEqual(constrainSettings('HEIF'), {
    settings: { format: 'HEIF', mp: 48, aspect: '1:1' },
    options: { format: ['HEIF', 'JPEG', 'RAW'], mp: [12, 48], aspect: ['4:3', '3:2', '16:9', '1:1'] }
  })
  assert.deepEqual(constrainSettings('RAW').settings, { format: 'RAW', mp: 12, aspect: '4:3' })
})

test('during a take, only a format that leaves it running is used', () => {
  assert.deepEqual(constrainSettings('RAW', { isRecording: true }).settings, { format: 'HEIF', mp: 12, aspect: '1:1' })
  assert.equal(constrainSettings('RAW', { isRecording: true, photoFormats: PHOTO_FORMATS.slice(3) }), null)
})
