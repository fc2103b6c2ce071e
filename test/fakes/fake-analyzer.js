// The fake transcoder's audio and thumbnails. Fake media has no audio track, so a file has no levels and decodes as
// silence until a test gives it some.

import { BLOCK_SAMPLE_COUNT } from '#core/foundation/audio/level-format.js'
import { createDamagedSourceError } from '#core/foundation/services/transcoder.js'
import { measureSamples } from '#dev/stand-ins/transcoder/level-meter.js'

/** `recordCall(method, fields)` may throw the method's scripted error. */
export function createFakeAnalyzer ({ mediaStore, recordCall }) {
  const samplesByPath = new Map()
  const levelsByPath = new Map()

  function readSamples ({ path, startSample, sampleCount }) {
    const samples = new Float32Array(sampleCount)
    const range = [startSample, startSample + sampleCount].map((sample) => Math.max(0, sample))
    samples.set(samplesByPath.get(path)?.subarray(...range) ?? [], Math.min(sampleCount, range[0] - startSample))
    return samples
  }

  return {
    decodeAudio: async (range) => [readSamples(range), readSamples(range)],

    async measureLevels ({ path, sampleCount }) {
      recordCall('measureLevels', { path })
      if (levelsByPath.has(path)) {
        return levelsByPath.get(path).slice(0, 2 * Math.ceil(sampleCount / BLOCK_SAMPLE_COUNT))
      }
      return measureSamples(samplesByPath.has(path) ? readSamples({ path, startSample: 0, sampleCount }) : [])
    },

    /** The image is the JSON of its options. */
    async createThumbnail (options) {
      recordCall('createThumbnail', options)
      if (await mediaStore.getSizeBytes(options.path)) return Buffer.from(JSON.stringify(options)).toString('base64')
      throw createDamagedSourceError(options.path, new Error('the file is missing'))
    },

    // Test controls.
    /** `samples` are mono, at 48 kHz. */
    setAudio (path, samples) { samplesByPath.set(path, samples) },
    setLevels (path, bytes) { levelsByPath.set(path, bytes) }
  }
}
