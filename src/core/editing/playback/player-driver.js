// Aligns one video player with a target source frame: by exact seeks while paused, and while playing by small
// changes of rate, because a seek stalls the video.

import { clampValue } from '#core/foundation/common/numbers.js'
import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

const DRIFT_CHECK_INTERVAL_US = 250_000
const MAX_DRIFT_SECONDS = 0.3
const CORRECTION_SECONDS = 0.5
const MAX_RATE_CHANGE = 0.3

/**
 * @param {object} options
 * @param {() => { position: number, isRunning: boolean, speed: number } | null} options.getTarget `position` is a
 *   fractional source frame. Null leaves the player idle.
 * @param {() => void} options.onAligned The player now shows its target.
 */
export function createPlayerDriver ({ handle, clock, fps, getTarget, onAligned, onError }) {
  const { numerator, denominator } = getFrameRate(fps)
  const frameSeconds = denominator / numerator
  let rate = 0
  /** `idle`, `aligning` (a seek or a drift check is running) or `failed`, which is final. */
  let state = 'idle'
  let pausedFrame = null
  let seekDurationSeconds = 0
  let nextCheckUs = -Infinity

  function setRate (nextRate) {
    if (nextRate !== rate) handle.setRate(nextRate)
    rate = nextRate
  }

  async function seekToFrame (frame) {
    const startUs = clock.getMonotonicUs()
    await handle.seekToFrame(frame, fps)
    seekDurationSeconds = (clock.getMonotonicUs() - startUs) / 1e6
  }

  async function correctDrift () {
    const positionSeconds = await handle.getPositionUs() / 1e6
    const target = getTarget()
    if (!target?.isRunning) return
    const { position, speed } = target
    const driftSeconds = positionSeconds - position * frameSeconds
    if (Math.abs(driftSeconds) > MAX_DRIFT_SECONDS * speed) {
      setRate(speed)
      // The target moves on during the seek.
      await seekToFrame(Math.round(position + speed * seekDurationSeconds / frameSeconds))
    } else if (Math.abs(driftSeconds) > frameSeconds / 2) {
      setRate(speed - clampValue(driftSeconds / CORRECTION_SECONDS, -MAX_RATE_CHANGE * speed, MAX_RATE_CHANGE * speed))
    } else {
      setRate(speed)
    }
  }

  function runOperation (operation) {
    state = 'aligning'
    operation.then(() => {
      state = 'idle'
      onAligned()
    }, (error) => {
      state = 'failed'
      onError(error)
    })
  }

  return {
    isPausedOnTarget: () => state === 'idle' && pausedFrame === Math.floor(getTarget().position),

    alignPlayer () {
      const target = getTarget()
      if (!target?.isRunning) {
        setRate(0)
        nextCheckUs = -Infinity
      }
      if (state !== 'idle' || !target) return
      if (target.isRunning && clock.getMonotonicUs() >= nextCheckUs) {
        pausedFrame = null
        nextCheckUs = clock.getMonotonicUs() + DRIFT_CHECK_INTERVAL_US
        runOperation(correctDrift())
      } else if (!target.isRunning && pausedFrame !== Math.floor(target.position)) {
        pausedFrame = Math.floor(target.position)
        runOperation(seekToFrame(pausedFrame))
      }
    }
  }
}
