// Feeds the phone's video file to the sensor. If decoding fails, the phone returns to the scene.

import { proxy } from 'comlink'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

import { loadVideoFile } from './video-file-storage.js'

export function createVideoFileClient ({ phone, getSensor }) {
  const queue = createSerialQueue()
  let currentFile = null

  function handleFailure (videoFile, message) {
    if (videoFile !== currentFile) return
    phone.showFailure('The video file failed: see More controls')
    phone.setIndicators({ videoFileProblem: { fileName: videoFile.name, message } })
    phone.controls.setValue('videoFile', null)
  }

  return {
    /** `videoFile` is the value of the control of that name. */
    selectFile: (videoFile) => queue.enqueueTask(async () => {
      if (videoFile === currentFile) return
      currentFile = videoFile
      const file = videoFile && await loadVideoFile(phone.number)
      await getSensor().setVideoFile(file, proxy((message) => handleFailure(videoFile, message)))
    })
  }
}
