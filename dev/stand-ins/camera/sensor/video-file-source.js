// Holds the sensor's video file and its current frame. A failure closes the file, and never reaches a recording.

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { openVideoFile } from '#dev/stand-ins/camera/video-file/video-file-reader.js'

export function createVideoFileSource () {
  const queue = createSerialQueue()
  let reader = null
  let frame = null
  let reportFailure = null

  function replaceFrame (nextFrame) {
    frame?.close()
    frame = nextFrame
  }

  async function closeFile () {
    replaceFrame(null)
    await reader?.close()
    reader = null
  }

  const enqueueTask = (task) => queue.enqueueTask(() => task().catch((error) => {
    reportFailure(error.message)
    return closeFile()
  }))

  return {
    /** A null `file` closes the current one. */
    setFile: (file, onFailure) => enqueueTask(async () => {
      reportFailure = onFailure
      await closeFile()
      reader = file && await openVideoFile(file)
    }),
    seekFrame: (sceneUs) => enqueueTask(async () => replaceFrame(await reader?.readFrame(sceneUs))),
    getFrame: () => frame,
    /** Resolves to nothing without a file. */
    readSamples: (startSceneUs, sampleCount) => enqueueTask(async () => reader?.readSamples(startSceneUs, sampleCount))
  }
}
