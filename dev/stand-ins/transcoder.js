// The `transcoder` service on mediabunny and WebCodecs.

import { createProxy, probeMedia, remuxProxy } from './proxy-jobs.js'

export const createTranscoder = ({ mediaStore }) => ({
  createProxy: (options) => createProxy({ mediaStore, ...options }),
  remuxProxy: (options) => remuxProxy({ mediaStore, ...options }),
  probeMedia: (path) => probeMedia({ mediaStore, path })
})
