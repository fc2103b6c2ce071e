// Tells the host when previews should yield to the live proxies. Previews go ahead of files on the link, so they never
// notice that a proxy is falling behind, which would delay the take after Cut.

import { sumValues } from '#core/foundation/common/numbers.js'

// The number of intervals over which rates are averaged, because a proxy grows by only one fragment a second.
const INTERVAL_COUNT = 4
// The ratio of a proxy's smallest backlog in an interval to the bytes written in it, above which it is behind.
const MAX_BACKLOG_FRACTION = 0.25
// The ratio of received to written bytes above which the link could carry the proxies without previews. It is below 1,
// because an interval can hold one fragment more than the average.
const MIN_CAPACITY_RATIO = 0.85

const createInterval = () => ({ writtenBytes: 0, receivedBytes: 0, filesById: new Map() })

export function createProxyBacklogMonitor () {
  // Newest first.
  let intervals = [createInterval()]

  return {
    addPreviewBytes (byteCount) { intervals[0].receivedBytes += byteCount },

    addFileChunk ({ body: { fileId, offset, sizeBytes }, payload }) {
      const [interval, previousInterval] = intervals
      const file = interval.filesById.get(fileId) ??
        { sizeBytes, ...previousInterval?.filesById.get(fileId), writtenBytes: 0, backlogBytes: Infinity }
      const writtenBytes = sizeBytes - file.sizeBytes
      interval.receivedBytes += payload.length
      interval.writtenBytes += writtenBytes
      interval.filesById.set(fileId, {
        sizeBytes,
        writtenBytes: file.writtenBytes + writtenBytes,
        backlogBytes: Math.min(file.backlogBytes, sizeBytes - offset - payload.length)
      })
    },

    /** Returns true if a growing file is behind, unless the link could not keep up without any preview either. */
    completeInterval () {
      const isBehind = [...intervals[0].filesById.values()]
        .some((file) => file.writtenBytes > 0 && file.backlogBytes > MAX_BACKLOG_FRACTION * file.writtenBytes)
      const hasCapacity = sumValues(intervals, ({ receivedBytes }) => receivedBytes) >
        MIN_CAPACITY_RATIO * sumValues(intervals, ({ writtenBytes }) => writtenBytes)
      intervals = [createInterval(), ...intervals].slice(0, INTERVAL_COUNT)
      return isBehind && hasCapacity
    }
  }
}
