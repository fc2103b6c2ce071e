// A proxy as a render job with one video item and one audio item, so that native code has a single way to encode.
// AAC priming silences the first 44 ms of a proxy on iOS, and the first 33 ms on Android.

import { PROXY_ENCODING } from '#core/capture/camera/data-rates.js'
import { buildAudioPlan, getSamplesPerFrame } from '#core/editing/render-plan/audio-plan.js'
import { fitRectangle, OUTPUT_SIZES } from '#core/editing/render-plan/render-plan.js'
import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

import { getNativeLut } from './native-lut.js'

/** `source` is the result of `probeMedia` for `path`. */
export function buildProxyJob ({ crypto, path, source, fps, colour, startFrame = 0 }) {
  const { numerator, denominator } = getFrameRate(fps)
  const frameCount = Math.max(1, Math.round(source.durationUs * numerator / (denominator * 1e6)) - startFrame)
  const size = OUTPUT_SIZES[source.height > source.width ? 'portrait' : 'landscape']
  const audio = buildAudioPlan({ runs: [], fps, frameCount })
  const sourceStartSample = Math.round(startFrame * getSamplesPerFrame({ numerator, denominator }))
  const audioItem = { path, outputStartSample: 0, sourceStartSample, sampleCount: audio.sampleCount, gain: 1 }
  const rectangle = fitRectangle(source, size)
  const lut = getNativeLut(crypto, colour)

  return {
    hasLevels: true,
    video: {
      ...size,
      frameRate: { numerator, denominator },
      frameCount,
      ...PROXY_ENCODING,
      items: [{ path, outputStartFrame: 0, sourceStartFrame: startFrame, frameCount, rectangle }]
    },
    audio: { ...audio, fadeSampleCount: 0, tracks: [[audioItem]] },
    ...lut && { lut }
  }
}
