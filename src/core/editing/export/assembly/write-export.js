// The transcoder's `exportVideo`, on every platform: plans the file, has the parts that cannot be copied encoded into
// working files, and has their samples and the sources' copied into the output.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { createMp4Assembler } from '#core/foundation/mp4/mp4-assembler.js'
import { readSampleIndex, readTrack } from '#core/foundation/mp4/track-reader.js'

import { encodeAudioTrack } from './audio-track.js'
import { encodeVideoTrack, planVideoTrack } from './video-track.js'

// The number of chunks in one `appendRanges` call: about 16 MB.
const CHUNKS_PER_COPY = 32
// The estimated time to encode a frame, to encode a second of audio, and to copy a second of the output.
const RELATIVE_COSTS = { video: 1, audio: 1, copy: 0.3 }

/** Returns a function for each key of RELATIVE_COSTS, which takes the finished and the total amount of that work. */
function createProgressReporters (onProgress) {
  const amounts = Object.values(RELATIVE_COSTS).map((cost) => ({ cost, finished: 0, total: 0 }))
  const sumCosts = (key) => sumValues(amounts, (amount) => amount.cost * amount[key])
  return Object.fromEntries(Object.keys(RELATIVE_COSTS).map((name, index) => [name, (finished, total) => {
    Object.assign(amounts[index], { finished, total })
    if (finished > 0) onProgress?.(sumCosts('finished') / sumCosts('total'))
  }]))
}

/**
 * The other options and the result are those of `exportVideo`.
 *
 * @param {object} options
 * @param {import('#core/foundation/services/transcoder.js').ExportCodecs} options.codecs
 */
export async function writeExport ({
  mediaStore, codecs, plan: { video, audio }, outputPath, signal, onProgress, runStep = (step, signal) => step(signal)
}) {
  const partsDirectory = `${outputPath}.parts`
  const abortController = new AbortController()
  const reporters = createProgressReporters(onProgress)
  const durationSeconds = audio.sampleCount / audio.sampleRate
  let partCount = 0

  async function runAbortableStep (step) {
    if (abortController.signal.aborted) {
      throw new AppError('transcoder/cancelled', `outputPath ${outputPath} was aborted`)
    }
    return runStep(step, abortController.signal)
  }

  async function encodePart (job, onProgress) {
    const path = `${partsDirectory}/${partCount++}.mp4`
    await runAbortableStep((signal) => codecs.encodeTrack({ ...job, outputPath: path }, { signal, onProgress }))
    onProgress?.(1)
    const track = await readTrack({ mediaStore, path, handlerType: job.video ? 'vide' : 'soun' })
    return { track, index: await readSampleIndex(mediaStore, track) }
  }

  /** The video and audio encoders run side by side. If one fails, the other has stopped before this rejects. */
  async function encodeTracks () {
    const videoPlan = video && await planVideoTrack({ mediaStore, video, encodePart })
    const tasks = [
      ...video ? [encodeVideoTrack({ video, ...videoPlan, encodePart, onProgress: reporters.video })] : [],
      encodeAudioTrack({ audio, encodePart, onProgress: reporters.audio })
    ]
    return Promise.all(tasks).catch(async (error) => {
      abortController.abort()
      await Promise.allSettled(tasks)
      throw error
    })
  }

  /** Each working file is removed once it is copied, so an export needs little more space than its output. */
  async function assembleOutput (tracks) {
    const { headerBytes, sampleBytes, takeChunks, buildMoov } = createMp4Assembler(tracks)
    const lastSpansByPath = new Map(tracks.flatMap(({ spans }) => spans.map((span) => [span.index.path, span])))
    let copiedBytes = 0
    await mediaStore.put(outputPath, headerBytes)
    for (let chunks = takeChunks(CHUNKS_PER_COPY); chunks.length > 0; chunks = takeChunks(CHUNKS_PER_COPY)) {
      const ranges = chunks.flatMap((chunk) => chunk.ranges)
      await runAbortableStep(() => codecs.appendRanges(outputPath, ranges))
      for (const span of chunks.flatMap(({ finishedSpan }) => finishedSpan ?? [])) {
        const { path } = span.index
        if (path.startsWith(partsDirectory) && span === lastSpansByPath.get(path)) await mediaStore.remove(path)
      }
      for (const { sizeBytes } of ranges) copiedBytes += sizeBytes
      reporters.copy(durationSeconds * copiedBytes / sampleBytes, durationSeconds)
    }
    await mediaStore.append(outputPath, buildMoov())
  }

  const unsubscribe = subscribeAbort(signal, () => abortController.abort())
  try {
    reporters.copy(0, durationSeconds)
    const tracks = await encodeTracks()
    await assembleOutput(tracks)
    return { copiedFrameCount: video ? video.frameCount - tracks[0].encodedFrameCount : 0 }
  } finally {
    unsubscribe()
    await mediaStore.remove(partsDirectory)
  }
}
