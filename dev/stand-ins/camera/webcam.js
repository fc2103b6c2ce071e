// Feeds the computer's webcam and microphone to the sensor. If they cannot be opened, the phone returns to the scene.

import { transfer } from 'comlink'

import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

const FAILURE_TEXTS = {
  NotAllowedError: 'Allow the webcam in the browser',
  NotFoundError: 'No webcam or microphone found'
}

export function createWebcam ({ phone, getSensor }) {
  const queue = createSerialQueue()
  let tracks = []

  async function openWebcam () {
    const stream = await navigator.mediaDevices.getUserMedia({ video: { width: 640, height: 360 }, audio: true })
    tracks = stream.getTracks()
    const entries = tracks.map((track) => [track.kind, new MediaStreamTrackProcessor({ track }).readable])
    const { audio, video } = Object.fromEntries(entries)
    await getSensor().setWebcamAudio(transfer(audio, [audio]))
    // One frame at a time: a transferred stream can clone its first frame, and never closes the original.
    video.pipeTo(new WritableStream({ write: (frame) => getSensor().setWebcamFrame(transfer(frame, [frame])) }))
  }

  async function closeWebcam () {
    for (const track of tracks.splice(0)) track.stop()
    await getSensor().setWebcamAudio(null)
  }

  function handleFailure (error) {
    phone.showFailure(FAILURE_TEXTS[error.name] ?? `Webcam unavailable (${error.name})`)
    phone.controls.setValue('usesWebcam', false)
  }

  return {
    setEnabled: (isEnabled) => queue.enqueueTask(async () => {
      if (isEnabled !== (tracks.length > 0)) await (isEnabled ? openWebcam().catch(handleFailure) : closeWebcam())
    })
  }
}
