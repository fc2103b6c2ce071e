// The transcoder's `exportVideo`, on every platform: plans the file, has the parts that cannot be copied encoded into
// working files, and has their samples and the sources' copied into the output.

import { subscribeAbort } from '#core/foundation/common/abort.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { splitIntoBatches } from '#core/foundation/common/batches.js'
import { concatBytes } from '#core/foundation/common/bytes.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { createMp4Assembler } from '#core/foundation/mp4/mp4-assembler.js'
import { createIndexWriter } from '#core/foundation/mp4/sample-index.js'
import { openSampleReader } from '#core/foundation/mp4/sample-reader.js'
import { readTrack } from '#core/foundation/mp4/track-reader.js'

import { encodeAudioTrack } from './audio-track.js'
import { encodeVideoTrack, planVideoTrack } from './video-track.js'

// The number of chunks in one `appendRanges` call: about 16 MB.
const CHUNKS_PER_COPY = 32
// The number of the `moov`'s byte arrays in one `append` call: at most about 64 KB.
const MOOV_PARTS_PER_WRITE = 16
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
  mediaStore, codecs, plan: { video, audio }, outputPath, partCache, signal, onProgress,
  runStep = (step, signal) => step(signal)
}) {
  const partsDirectory = `${outputPath}.parts`
  const abortController = new AbortController()
  const reporters = createProgressReporters(onProgress)
  const durationSeconds = audio.sampleCount / audio.sampleRate
  let workingFileCount = 0
  const createWorkingPath = (extension) => `${partsDirectory}/${workingFileCount++}.${extension}`
  const createWriter = (path) => createIndexWriter({ mediaStore, path, indexPath: createWorkingPath('index') })

  async function runAbortableStep (step) {
    if (abortController.signal.aborted) {
      throw new AppError('transcoder/cancelled', `outputPath ${outputPath} was aborted`)
    }
    return runStep(step, abortController.signal)
  }

  /** Resolves to `{ track, index, isReordered }`. */
  async function encodePart (job, onProgress) {
    const path = createWorkingPath('mp4')
    const runCacheStep = (methodName) =>
      partCache && runAbortableStep((signal) => partCache[methodName]({ key: JSON.stringify(job), path, signal }))
    if (!await runCacheStep('restorePart')) {
      await runAbortableStep((signal) => codecs.encodeTrack({ ...job, outputPath: path }, { signal, onProgress }))
      await runCacheStep('storePart')
    }
    onProgress?.(1)
    const track = await readTrack({ mediaStore, path, handlerType: job.video ? 'vide' : 'soun' })
    const writer = createWriter(path)
    let isReordered = false
    const readSamples = await openSampleReader(mediaStore, track, (sample) => {
      isReordered ||= sample.isReordered
      writer.addSample(sample)
    })
    while (await readSamples()) await writer.writeBlocks()
    return { track, index: await writer.finishIndex(), isReordered }
  }

  /** The video and audio encoders run side by side. If one fails, the other has stopped before this rejects. */
  async function encodeTracks () {
    const videoPlan = video && await planVideoTrack({ mediaStore, video, encodePart, createWriter })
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
    const { headerBytes, sampleBytes, takeChunks, listMoovParts } = await createMp4Assembler(tracks)
    const lastSpansByPath = new Map(tracks.flatMap(({ spans }) => spans.map((span) => [span.index.path, span])))
    let copiedBytes = 0
    await mediaStore.put(outputPath, headerBytes)
    for (let chunks; (chunks = await takeChunks(CHUNKS_PER_COPY)).length > 0;) {
      const ranges = chunks.flatMap((chunk) => chunk.ranges)
      await runAbortableStep(async () => {
        // An earlier attempt at this step may have appended some of its bytes.
        await mediaStore.truncate(outputPath, headerBytes.length + copiedBytes)
        await codecs.appendRanges(outputPath, ranges)
      })
      for (const span of chunks.flatMap(({ finishedSpan }) => finishedSpan ?? [])) {
        const { path } = span.index
        if (path.startsWith(partsDirectory) && span === lastSpansByPath.get(path)) await mediaStore.remove(path)
      }
      for (const { sizeBytes } of ranges) copiedBytes += sizeBytes
      reporters.copy(durationSeconds * copiedBytes / sampleBytes, durationSeconds)
    }
    for (const moovParts of splitIntoBatches(listMoovParts(), MOOV_PARTS_PER_WRITE)) {
      await mediaStore.append(outputPath, concatBytes(...moovParts))
    }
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
