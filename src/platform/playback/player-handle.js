// A `PlayerHandle` on a react-native-video view.

import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

// AVPlayer shows the frame that contains a position, and ExoPlayer the first frame that starts at or after it.
const SEEK_BIAS_FRAMES = { ios: 0.25, android: -0.25 }
// The longest wait for `onSeek`, which does not fire for a seek to the current position.
const SEEK_TIMEOUT_MS = 500

/** `getControls` returns the ref of the view, `setRate` changes its props, and its `onSeek` calls `handleSeek`. */
export function createPlayerHandle ({ getControls, setRate, clock, platform }) {
  let finishSeek = null

  return {
    setRate,
    handleSeek: () => finishSeek?.(),
    getPositionUs: async () => Math.round((await getControls()?.getCurrentPosition() ?? 0) * 1e6),

    seekToFrame: (frame, fps) => new Promise((resolve) => {
      const { numerator, denominator } = getFrameRate(fps)
      const cancelTimeout = clock.scheduleTimeout(resolve, SEEK_TIMEOUT_MS)
      finishSeek = () => {
        cancelTimeout()
        resolve()
      }
      getControls()?.seek(Math.max(0, frame + SEEK_BIAS_FRAMES[platform]) * denominator / numerator, 0)
    })
  }
}
