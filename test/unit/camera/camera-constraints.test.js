import assert from 'node:assert/strict'
import { test } from 'node:test'

import fc from 'fast-check'

import { constrainCameraSettings } from '#core/capture/camera/camera-constraints.js'
import { DEFAULT_CAMERA_SETTINGS } from '#core/capture/camera/camera-preferences.js'
import { CODECS, COLOURS, findVideoFormat, RESOLUTIONS } from '#core/foundation/services/camera-settings.js'
import { CAMERA_FPS_VALUES, TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

const formatArbitrary = fc.record({
  resolution: fc.constantFrom(...RESOLUTIONS),
  fps: fc.constantFrom(...CAMERA_FPS_VALUES),
  colour: fc.constantFrom(...COLOURS),
  codec: fc.constantFrom(...CODECS)
})

const constrainChoice = (videoFormats, choice, takeFps = null) => constrainCameraSettings({
  preferences: { ...DEFAULT_CAMERA_SETTINGS, ...choice },
  capabilities: { lenses: [{ id: 'wide', videoFormats }] },
  takeFps
})

test('the result is a format of the lens, and choosing any offered option gives that value', () => {
  const arbitraries =
    [fc.array(formatArbitrary, { minLength: 1 }), formatArbitrary, fc.constantFrom(null, ...TAKE_FPS_VALUES)]
  fc.assert(fc.property(...arbitraries, (videoFormats, choice, takeFps) => {
    const { settings, options, lens } = constrainChoice(videoFormats, choice, takeFps)
    assert.ok(findVideoFormat(lens, settings))
    for (const [key, values] of Object.entries(options)) {
      for (const value of values) {
        assert.equal(constrainChoice(videoFormats, { ...choice, [key]: value }, takeFps).settings[key], value)
      }
    }
  }), { seed: 1, numRuns: 300 })
})

const FORMATS = [['1080p', 30], ['1080p', 60], ['1080p', 240], ['4K', 30]]
  .map(([resolution, fps]) => ({ resolution, fps, colour: 'SDR', codec: 'HEVC' }))

test('options that the hardware lacks at the chosen resolution are not offered', () => {
  const expectedOptions = { resolution: ['1080p', '4K'], fps: [30], colour: ['SDR'], codec: ['HEVC'] }
  assert.deepEqual(constrainChoice(FORMATS, { resolution: '4K', fps: 240 }).options, expectedOptions)
})

test('the rate of the take overrides the resolution, but not a high-speed rate', () => {
  const { resolution, fps } = constrainChoice(FORMATS, { resolution: '4K' }, 60).settings
  assert.deepEqual([resolution, fps], ['1080p', 60])
  assert.equal(constrainChoice(FORMATS, { resolution: '1080p', fps: 240 }, 60).settings.fps, 240)
})

test('the default stays SDR on any lens that has it, at the cost of resolution or rate', () => {
  const { settings, options } = constrainChoice([FORMATS[0], { ...FORMATS[3], colour: 'HLG' }], {})
  assert.deepEqual([settings.resolution, settings.colour, options.resolution], ['1080p', 'SDR', ['1080p']])

  fc.assert(fc.property(fc.array(formatArbitrary), formatArbitrary, (videoFormats, format) => {
    assert.equal(constrainChoice([...videoFormats, { ...format, colour: 'SDR' }], {}).settings.colour, 'SDR')
  }), { seed: 1, numRuns: 300 })
})
