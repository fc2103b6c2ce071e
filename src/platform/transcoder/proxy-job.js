// A proxy as a render job with one video item and one audio item, so that native code has a single way to encode.

import { PROXY_BYTES_PER_SECOND } from '#core/capture/camera/data-rates.js'
import { buildAudioPlan } from '#core/editing/render-plan/audio-plan.js'
import { fitRectangle, OUTPUT_SIZES } from '#core/editing/render-plan/render-plan.js'
import { buildRec709Lut } from '#core/foundation/colour/rec709-lut.js'
import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

/** Of live proxies too. */
export const PROXY_ENCODING = { bitsPerSecond: 8 * PROXY_BYTES_PER_SECOND, keyFrameIntervalSeconds: 1 }

/** `source` is the result of `probeMedia` for `path`. */
export function buildProxyJob ({ crypto, path, source, fps, colour }) {
  const { numerator, denominator } = getFrameRate(fps)
  const frameCount = Math.max(1, Math.round(source.durationUs * numerator / (denominator * 1e6)))
  const size = OUTPUT_SIZES[source.height > source.width ? 'portrait' : 'landscape']
  const audio = buildAudioPlan({ runs: [], fps, frameCount })
  const audioItem = { path, outputStartSample: 0, sourceStartSample: 0, sampleCount: audio.sampleCount, gain: 1 }
  const lut = buildRec709Lut(colour)

  return {
    isFragmented: true,
    video: {
      ...size,
      frameRate: { numerator, denominator },
      frameCount,
      ...PROXY_ENCODING,
      items: [{ path, outputStartFrame: 0, sourceStartFrame: 0, frameCount, rectangle: fitRectangle(source, size) }]
    },
    audio: { ...audio, fadeSampleCount: 0, tracks: [[audioItem]] },
    ...(lut && { lut: { size: lut.size, rgbaBase64: crypto.encodeBase64(convertToRgbaBytes(lut.table)) } })
  }
}

function convertToRgbaBytes (table) {
  const values = new Float32Array(table.length / 3 * 4).fill(1)
  for (let index = 0; index < table.length; index++) values[index + Math.floor(index / 3)] = table[index]
  return new Uint8Array(values.buffer)
}
