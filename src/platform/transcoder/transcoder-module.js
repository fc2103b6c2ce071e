/**
 * The codecs. Paths are `mediaStore` paths.
 *
 * `renderFile` runs a RenderJob, given as JSON, and settles once nothing writes to its output any more. It emits
 * `transcoderProgress` ({ jobId, fraction }). `decodeAudio` resolves with base64 of the left and then the right
 * channel, as little-endian 32-bit floats. `appendRanges` appends ByteRanges, given as JSON, to a file that exists.
 * The message of `transcoder/damaged-source` begins with `path <path>:`.
 *
 * @typedef {object} RenderJob
 * @property {object} [video] As in a RenderPlan. A source may have any frame rate.
 * @property {object} [audio] As in a RenderPlan. A proxy has both tracks, and a part of an export has one.
 * @property {string} outputPath A fragmented MP4, only ever appended to, with one fragment for each key frame.
 * @property {boolean} [hasLevels] The output also holds the levels of its audio.
 * @property {{ size: number, rgbaBase64: string }} [lut] Applied to every source: 32-bit floats in .cube order.
 */

export const TRANSCODER_MODULE = {
  name: 'TallycutTranscoder',
  platforms: ['ios', 'android'],
  methods: {
    renderFile: ['jobId', 'jobJson'],
    cancelJob: ['jobId'],
    decodeAudio: ['path', 'startSample', 'sampleCount'],
    appendRanges: ['outputPath', 'rangesJson'],
    overwriteBytes: ['path', 'offset', 'bytesBase64']
  },
  events: ['transcoderProgress']
}
