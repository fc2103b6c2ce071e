// The sending half of a connection. Control messages leave at once. Media waits here until the peer's window admits
// it, so the queues of the socket and the radio, which cannot be reordered, stay short.

import { createPacer } from './pacer.js'
import { createSendQueue } from './send-queue.js'
import { createSendWindow } from './send-window.js'

// The limit of unacknowledged control bytes. Above it a control message is dropped, as if the link had lost it.
const MAX_CONTROL_BACKLOG_BYTES = 128 * 1024

/** `transmitFrame(message, isAckRequested)` writes one frame; `message` is null for a probe. */
export function createSendScheduler ({ clock, roundTrip, transmitFrame }) {
  const queue = createSendQueue()
  const sendWindow = createSendWindow({ clock, roundTrip, transmitFrame })
  const pacer = createPacer({ clock, roundTrip, onReady: flushQueue })
  const fileWaiters = []
  let controlBytesSinceMedia = 0
  let filePause = null
  let isDisposed = false

  function transmitQueuedMessages (nowUs) {
    let isPaced = false
    while (sendWindow.isOpen()) {
      isPaced = !filePause && queue.hasFileMessages() && !pacer.canSend(nowUs)
      const message = queue.dequeueMessage(nowUs, filePause !== null || isPaced)
      if (!message) break
      if (message.channel === 'file') {
        pacer.recordChunk(message.contentBytes / sendWindow.getWindowBytes(), sendWindow.getChunkPlan().pacingGain)
      }
      controlBytesSinceMedia = 0
      sendWindow.transmitMessage(message)
    }
    if (!isPaced) pacer.recordIdle()
  }

  function releaseFileWaiters (chunkBytes) {
    while (fileWaiters.length > 0) fileWaiters.shift()(chunkBytes)
  }

  function flushQueue (nowUs = clock.getMonotonicUs()) {
    if (isDisposed) return releaseFileWaiters(0)
    transmitQueuedMessages(nowUs)
    if (!queue.hasFileMessages() && sendWindow.isOpen()) releaseFileWaiters(sendWindow.getChunkPlan().chunkBytes)
    if (sendWindow.isDrained()) filePause?.resolveDrained()
    else if (filePause || !sendWindow.isOpen()) sendWindow.ensureAck()
  }

  return {
    getSentBytes: sendWindow.getSentBytes,
    isInFlight: sendWindow.isInFlight,
    getAckedBytes: () => sendWindow.getSentBytes() - sendWindow.getInFlightBytes(),

    sendMessage (message) {
      if (message.channel !== 'control') {
        const nowUs = clock.getMonotonicUs()
        queue.enqueueMessage(message, nowUs)
        flushQueue(nowUs)
      } else if (Math.min(controlBytesSinceMedia, sendWindow.getInFlightBytes()) < MAX_CONTROL_BACKLOG_BYTES) {
        controlBytesSinceMedia += message.contentBytes
        sendWindow.transmitMessage(message)
      }
    },

    /** Returns true if the frame acknowledges new bytes. */
    handleFrame (frame, nowUs) {
      const hasAdvanced = sendWindow.handleFrame(frame)
      flushQueue(nowUs)
      return hasAdvanced
    },

    /** Resolves to the size of the next file chunk once the window admits it, or to 0 when the connection closes. */
    waitForFileCapacity: () => new Promise((resolve) => {
      fileWaiters.push(resolve)
      flushQueue()
    }),

    /** Pauses file messages until `resume()` of the latest pause. `drained` resolves once none is in flight. */
    pauseFiles () {
      const pause = filePause = {}
      const drained = new Promise((resolve) => { pause.resolveDrained = resolve })
      flushQueue()

      function resume () {
        if (filePause !== pause) return
        filePause = null
        flushQueue()
      }
      return { drained, resume }
    },

    dispose () {
      isDisposed = true
      sendWindow.dispose()
      pacer.dispose()
      releaseFileWaiters(0)
    }
  }
}
