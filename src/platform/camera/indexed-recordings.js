// Gives Android's fragmented recordings a seek index when they stop. The index is collected while the file grows, so a
// stop takes no longer after a long take. A recording whose index fails is kept as it is.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'
import { createMp4Indexer } from '#core/foundation/mp4/mp4-indexer.js'
import { writeIndex } from '#platform/transcoder/write-index.js'

const SCAN_INTERVAL_MS = 5000

/** Returns `camera` with a `stopRecording` that also indexes the file. */
export function addRecordingIndexes ({ camera, transcoderModule, mediaStore, crypto, clock, logger }) {
  let recording = null

  function startIndexing (path) {
    const indexer = createMp4Indexer({ mediaStore, path })
    const queue = createSerialQueue()
    const runStep = (step) =>
      queue.enqueueTask(step).catch((error) => logger.warn(`path ${path} was not indexed`, error))
    return {
      stopScans: scheduleInterval(clock, () => runStep(indexer.scanFile), SCAN_INTERVAL_MS),
      finishIndex: () =>
        runStep(async () => writeIndex({ transcoderModule, mediaStore, crypto }, path, await indexer.buildIndex()))
    }
  }

  camera.onEvent(({ type }) => { if (type === 'recordingEnded') recording?.stopScans() })

  return {
    ...camera,

    async startRecording (options) {
      const start = await camera.startRecording(options)
      recording = startIndexing(options.path)
      return start
    },

    async stopRecording (options) {
      const result = await camera.stopRecording(options).finally(() => recording?.stopScans())
      await recording.finishIndex()
      return result
    }
  }
}
