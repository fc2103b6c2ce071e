/**
 * Reads summaries of media files. Paths are `mediaStore` paths, and errors are those of TallycutTranscoder.
 *
 * `measureLevels` resolves with base64 of the levels (src/core/foundation/audio/level-format.js) of a range of samples.
 * `createThumbnail` resolves with base64 of an upright JPEG. It keeps its latest files open for 5 s.
 */

export const ANALYZER_MODULE = {
  name: 'TallycutAnalyzer',
  platforms: ['ios', 'android'],
  methods: {
    measureLevels: ['path', 'startSample', 'sampleCount'],
    createThumbnail: ['path', 'atUs', 'longEdgePx', 'isExact']
  }
}
