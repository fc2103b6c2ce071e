// Thumbnails of vault items. Without a working copy only one key frame is decrypted, into a file that lasts for the
// call, so a list does not decrypt every video that it shows.

import { buildKeyFrameFile } from '#core/foundation/mp4/key-frame-file.js'
import { removeWorkingFile } from '#core/foundation/storage/working-files.js'

const KEY_FRAME_DIRECTORY = 'key-frames'

/** `mediaStore` and `transcoder` are the device's own. */
export function createVaultThumbnails ({ logger, mediaStore, transcoder, files }) {
  let fileCount = 0

  async function createFromKeyFrame ({ path, atUs, ...options }) {
    // The name is new each time, because the transcoder keeps its latest files open.
    const keyFramePath = `${KEY_FRAME_DIRECTORY}/${fileCount++}.${path.split('.').pop()}`
    try {
      await mediaStore.append(keyFramePath, await buildKeyFrameFile({ mediaStore: files, path, atUs }))
      return await transcoder.createThumbnail({ ...options, path: keyFramePath, atUs: 0, isExact: false })
    } finally {
      await removeWorkingFile({ logger, mediaStore }, keyFramePath)
    }
  }

  return {
    /** Removes what a killed run left. */
    async initialize () {
      for (const { path } of await mediaStore.list(KEY_FRAME_DIRECTORY)) {
        await removeWorkingFile({ logger, mediaStore }, path)
      }
    },

    async createThumbnail (options) {
      const jpegBase64 = await files.runExclusively(options.path, async () =>
        await mediaStore.getSizeBytes(options.path) === null ? null : transcoder.createThumbnail(options))
      return jpegBase64 ?? createFromKeyFrame(options)
    }
  }
}
