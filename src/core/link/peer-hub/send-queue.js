// Media messages that wait for the window, in strict priority: audio, previews, files. A newer preview replaces an
// unsent one of its type, late audio is dropped, and each channel is bounded.

const MAX_AUDIO_AGE_US = 120_000
const MAX_QUEUED_FILE_BYTES = 4 * 1024 * 1024

export function createSendQueue () {
  const audioEntries = []
  const previewsByType = new Map()
  const fileMessages = []
  let queuedFileBytes = 0

  function dropLateAudio (nowUs) {
    while (audioEntries.length > 0 && nowUs - audioEntries[0].queuedAtUs > MAX_AUDIO_AGE_US) audioEntries.shift()
  }

  return {
    enqueueMessage (message, nowUs) {
      if (message.channel === 'audio') {
        dropLateAudio(nowUs)
        audioEntries.push({ message, queuedAtUs: nowUs })
      } else if (message.channel === 'preview') {
        previewsByType.set(message.type, message)
      } else if (queuedFileBytes < MAX_QUEUED_FILE_BYTES) {
        queuedFileBytes += message.contentBytes
        fileMessages.push(message)
      }
    },

    /** Removes and returns the most urgent message, or null. */
    dequeueMessage (nowUs, areFilesPaused) {
      dropLateAudio(nowUs)
      if (audioEntries.length > 0) return audioEntries.shift().message
      if (previewsByType.size > 0) {
        const [preview] = previewsByType.values()
        previewsByType.delete(preview.type)
        return preview
      }
      if (areFilesPaused || fileMessages.length === 0) return null
      queuedFileBytes -= fileMessages[0].contentBytes
      return fileMessages.shift()
    },

    hasFileMessages: () => fileMessages.length > 0
  }
}
