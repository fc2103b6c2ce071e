// The `transcoder` service on mediabunny and WebCodecs. `remuxProxy` needs no codec, so it is the phone adapter's.

import { writeExport } from '#core/editing/export/assembly/write-export.js'
import { createPhoneTranscoder } from '#platform/transcoder/phone-transcoder.js'

import { createThumbnail, measureLevels } from './analyzer.js'
import { decodeAudio } from './decode-audio.js'
import { createExportCodecs } from './export-codecs.js'
import { createProxy, probeMedia } from './proxy-jobs.js'

export function createTranscoder ({ mediaStore, crypto }) {
  async function overwriteBytes (path, offset, bytesBase64) {
    const bytes = await mediaStore.get(path)
    bytes.set(crypto.decodeBase64(bytesBase64), offset)
    await mediaStore.put(path, bytes)
  }

  const { remuxProxy } = createPhoneTranscoder({ transcoderModule: { overwriteBytes }, mediaStore, crypto })

  return {
    remuxProxy,
    // Browsers read the duration of a fragmented file, so the simulator's recordings never have an index.
    indexRecording: async () => {},
    createProxy: (options) => createProxy({ mediaStore, ...options }),
    measureLevels: (options) => measureLevels({ mediaStore, ...options }),
    createThumbnail: (options) => createThumbnail({ mediaStore, ...options }),
    probeMedia: (path) => probeMedia({ mediaStore, path }),
    decodeAudio: (options) => decodeAudio({ mediaStore, ...options }),
    exportVideo: (options) => writeExport({ mediaStore, codecs: createExportCodecs({ mediaStore }), ...options })
  }
}
