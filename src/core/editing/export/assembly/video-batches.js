// Starting and finishing an encoder can cost as much as the few frames after a cut, so one job encodes a batch of
// segments. Copied frames separate them in the output, so each must start with a key frame.

import { MAX_ENCODED_SECONDS } from './video-segments.js'

/** Groups the segments that have `items`. Each counts as at least a second, which is about what it decodes. */
export function listBatches (segments, { numerator, denominator }) {
  const batches = []
  let batchSeconds = Infinity
  for (const segment of segments.filter(({ items }) => items)) {
    const seconds = Math.max(1, segment.frameCount * denominator / numerator)
    if (batchSeconds + seconds > MAX_ENCODED_SECONDS) {
      batches.push([])
      batchSeconds = 0
    }
    batches.at(-1).push(segment)
    batchSeconds += seconds
  }
  return batches
}

/** Returns the video plan that has the segments of `batch` one after another. */
export function buildBatchPlan (video, batch) {
  const plan = { ...video, frameCount: 0, items: [], keyFrameIndexes: [] }
  for (const { items, frameCount } of batch) {
    if (plan.frameCount > 0) plan.keyFrameIndexes.push(plan.frameCount)
    plan.items.push(...items.map((item) => ({ ...item, outputStartFrame: plan.frameCount + item.outputStartFrame })))
    plan.frameCount += frameCount
  }
  return plan
}

/** Whether the encoded `plan` can be cut at the start of each segment. */
export const hasRequestedKeyFrames = ({ index, getSample }, { frameCount, keyFrameIndexes }) =>
  keyFrameIndexes.every((frameIndex) => index.sampleCount === frameCount && getSample(frameIndex).isSync)
