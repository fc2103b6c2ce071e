// The `audio` service on the browser's Web Audio, which reports no interruptions.

import { createContextPool } from '#platform/playback/context-pool.js'

export const createWebAudio = ({ logger }) => ({
  ...createContextPool({ AudioContext, logger }),
  onInterruption: () => () => {}
})
