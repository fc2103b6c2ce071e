// Finds the samples of one source that an export can copy, in one pass that keeps nothing for a sample.

/**
 * @typedef {object} CopyableRun Consecutive samples from a key frame on, exactly one for each frame. The first key
 *   frame of each item starts a run.
 * @property {number} startFrame In the source.
 * @property {number} frameCount
 * @property {number} startIndex The first sample's index among those of all runs.
 */

/** `items` are the VideoItems of the source. `addSample` takes its Samples in order, and says if a run has that one. */
export function createRunFinder ({ items, timescale, frameRate: { numerator, denominator } }) {
  /** The first frame at whose midpoint a sample that starts at `ticks` has started. */
  const convertTicksToFrame = (ticks) => Math.ceil(ticks * numerator / (timescale * denominator) - 0.5)
  const sortedItems = [...items].sort((left, right) => left.sourceStartFrame - right.sourceStartFrame)
  const copyableRuns = []
  let nextItemIndex = 0
  let itemsEndFrame = 0
  let hasItemStarted = false
  let run = null
  let sampleCount = 0

  function addSample ({ startTicks, endTicks, isSync }) {
    const frame = convertTicksToFrame(startTicks)
    while (sortedItems[nextItemIndex]?.sourceStartFrame <= frame) {
      const { sourceStartFrame, frameCount } = sortedItems[nextItemIndex++]
      itemsEndFrame = Math.max(itemsEndFrame, sourceStartFrame + frameCount)
      hasItemStarted = true
    }
    const isShown = frame < itemsEndFrame && convertTicksToFrame(endTicks) > frame
    if (!isShown || (run && frame !== run.startFrame + run.frameCount)) run = null
    if (isShown && isSync && (!run || hasItemStarted)) {
      copyableRuns.push(run = { startFrame: frame, frameCount: 0, startIndex: sampleCount })
      hasItemStarted = false
    }
    if (!run) return false
    run.frameCount++
    sampleCount++
    return true
  }

  return { copyableRuns, addSample }
}
