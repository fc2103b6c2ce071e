// The `transcoder` service on mediabunny and WebCodecs.

import { decodeAudio } from './decode-audio.js'
import { exportVideo } from './export-video.js'
import { createProxy, probeMedia, remuxProxy } from './proxy-jobs.js'

export const createTranscoder = ({ mediaStore }) => ({
  createProxy: (options) => createProxy({ mediaStore, ...options }),
  remuxProxy: (options) => remuxProxy({ mediaStore, ...options }),
  // Browsers read the duration of a fragmented file, so the simulator's recordings never have an index.
  indexRecording: async () => {},
  probeMedia: (path) => probeMedia({ mediaStore, path }),
  decodeAudio: (options) => decodeAudio({ mediaStore, ...options }),
  exportVideo: (options) => exportVideo({ mediaStore, ...options })
})
