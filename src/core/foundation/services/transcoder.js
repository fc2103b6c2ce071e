/**
 * The `transcoder` service: decodes and encodes media files. Every path is a `mediaStore` path.
 *
 * Errors: `transcoder/cancelled` (`signal` aborted), `transcoder/damaged-source` (a source is missing, cannot be
 * decoded or ends early; `params.path` names it where known), `transcoder/interrupted` (the system took the codec away,
 * as it does in the background), `transcoder/failed`, `storage/full`. After a rejection nothing more is written, and
 * the caller removes the output. `onProgress` receives a fraction from 0 to 1.
 *
 * A proxy is a Rec.709 MP4 at the take's frame rate. Its first frame is at time 0, on the same time axis as its audio.
 * It holds the levels of that sound (mp4/levels-box.js), unless an earlier release made it.
 *
 * @typedef {object} Transcoder
 * @property {(options: { sourcePath: string, proxyPath: string, fps: number, colour: string, startFrame?: number } &
 *   JobOptions) => Promise<void>} createProxy Writes a fragmented proxy by appending only, so that it can be sent while
 *   it grows. `colour` is the source's `CameraSettings.colour`. The frames before `startFrame`, at `fps`, are left out.
 * @property {(options: { path: string, sizeBytes: number }) => Promise<void>} remuxProxy Turns a fragmented proxy of
 *   `sizeBytes`, in place, into an indexed MP4 that players can seek, and flushes it. It can be repeated after a
 *   success, a rejection or a kill.
 * @property {(path: string) => Promise<void>} indexRecording Gives a recording the index that the platform's players
 *   need, in place, unless it has one or is absent. After a rejection the file still plays, and it can be repeated.
 * @property {(path: string) => Promise<{ durationUs: number, width: number, height: number }>} probeMedia The video
 *   track's duration, and its size after rotation.
 * @property {(options: { path: string, startSample: number, sampleCount: number }) => Promise<Float32Array[]>}
 *   decodeAudio The left and right channel at OUTPUT_SAMPLE_RATE_HZ, each with its own buffer of exactly `sampleCount`
 *   samples. Mono goes to both channels. Where the file has no sound, the samples are zero.
 * @property {(options: { path: string, sampleCount: number, signal?: AbortSignal }) => Promise<Uint8Array>}
 *   measureLevels The levels (audio/level-format.js) of a file's first `sampleCount` samples.
 * @property {(options: { path: string, atUs: number, longEdgePx: number, isExact: boolean }) => Promise<string>}
 *   createThumbnail Base64 of an upright JPEG of the frame whose middle is `atUs`, or without `isExact` of the key
 *   frame at or before it.
 * @property {(options: { plan: RenderPlan, outputPath: string, runStep?: RunStep, partCache?: PartCache } &
 *   JobOptions) => Promise<{ copiedFrameCount: number }>} exportVideo Writes an indexed, interleaved MP4 with one
 *   stereo track and, unless `plan.video` is null, one Rec.709 H.264 track. It is `writeExport`
 *   (editing/export/assembly) on the platform's ExportCodecs.
 *
 * @typedef {(step: (signal: AbortSignal) => Promise<*>, signal: AbortSignal) => Promise<*>} RunStep Runs one step of
 *   an export until `signal` aborts. It may delay the step, and repeat one that was cancelled or interrupted.
 *   Two steps can run at a time.
 *
 * @typedef {object} PartCache Keeps the result of each `encodeTrack` job for a later attempt at the same export. A
 *   call rejects only after its `signal` aborts.
 * @property {(entry: { key: string, path: string, signal: AbortSignal }) => Promise<void>} storePart It may skip one.
 * @property {(entry: { key: string, path: string, signal: AbortSignal }) => Promise<boolean>} restorePart Writes the
 *   new file `path`, or resolves to false.
 *
 * @typedef {object} ExportCodecs
 * @property {(job: { video?: object, audio?: object, outputPath: string }, options: JobOptions) => Promise<void>}
 *   encodeTrack Encodes either part of a RenderPlan as a fragmented MP4 with one track. Video starts with a key frame
 *   and has no B-frames. The audio encoder's priming replaces the first samples, and audio items may reach outside the
 *   output.
 * @property {(outputPath: string, ranges: ByteRange[]) => Promise<void>} appendRanges
 *
 * @typedef {{ path: string, offset: number, sizeBytes: number }} ByteRange
 * @typedef {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} JobOptions
 */

/**
 * A render plan: plain JSON in which every number but the gains and the limiter's is an integer. Sources always play
 * at normal speed, since clip offsets and clock skew are already resolved into items.
 *
 * @typedef {object} RenderPlan
 * @property {number} durationUs
 * @property {object} video
 * @property {number} video.width
 * @property {number} video.height
 * @property {{ numerator: number, denominator: number }} video.frameRate Of the output and of every source.
 * @property {number} video.frameCount
 * @property {number} video.bitsPerSecond
 * @property {number} video.keyFrameIntervalSeconds
 * @property {number[]} [video.keyFrameIndexes] Output frames for which a job requests a key frame. An encoder may
 *   ignore the request, so the caller checks the result.
 * @property {VideoItem[]} video.items In output order, from frame 0 to `frameCount` with no gap or overlap.
 * @property {object} audio
 * @property {number} audio.sampleRate Every sample position is at this rate, whatever the rate of its source.
 * @property {number} audio.channelCount
 * @property {number} audio.sampleCount
 * @property {number} audio.bitsPerSecond
 * @property {number} audio.fadeSampleCount Every item rises linearly from 0 to its `gain` over its first
 *   `fadeSampleCount` samples, and falls to 0 over its last. The two ramps never overlap.
 * @property {AudioItem[][]} audio.tracks Zero to eight tracks. The items of one track are in output order and never
 *   overlap; between them it is silent. The output is the sum of the tracks, times the envelope, limited.
 * @property {{ sample: number, gain: number }[]} [audio.gainPoints] The envelope, in ascending order of `sample`. It is
 *   linear between two points, constant outside them, and 1 without any.
 * @property {{ takeId: string, startSample: number, endSample: number, gain: number }[]} [audio.normalizedParts] For
 *   editing/loudness, which turns them into gains. A transcoder ignores them.
 * @property {number} audio.limiterThreshold A fraction of full scale. A sum whose magnitude is above it by `excess`
 *   gets the magnitude `limiterThreshold + headroom * excess / (headroom + excess)`, with `headroom =
 *   limiterCeiling - limiterThreshold`.
 * @property {number} [audio.limiterCeiling] 1 by default.
 *
 * @typedef {object} VideoItem
 * @property {string} path
 * @property {number} outputStartFrame
 * @property {number} sourceStartFrame Source frame `n` is the one that is showing at `(n + 0.5) / frameRate`.
 * @property {number} frameCount
 * @property {{ x: number, y: number, width: number, height: number }} rectangle Where the upright source is drawn, in
 *   output pixels: what lies outside the frame is cropped, and the rest of the frame is black.
 *
 * @typedef {object} AudioItem
 * @property {string} path
 * @property {number} outputStartSample
 * @property {number} sourceStartSample
 * @property {number} sampleCount The range lies inside the source's video; sound that the source lacks is silence.
 * @property {number} gain Linear. It can exceed 1.
 */

import { AppError } from '#core/foundation/common/app-error.js'

/** Returns each source of a RenderPlan, or of either part of one, once. */
export const listSourcePaths = ({ video, audio }) =>
  [...new Set([...video?.items ?? [], ...audio?.tracks.flat() ?? []].map(({ path }) => path))]

export const createDamagedSourceError = (path, cause) =>
  new AppError('transcoder/damaged-source', `path ${path}: ${cause.message}`, { params: { path }, cause })
