// The frame rules of RecordingTimeline.swift and RecordingTimeline.kt. All three pass test/native/vectors/.

const MAX_LATENCY_US = 300_000
const DROP_REPORT_INTERVAL_US = 1_000_000
const PROGRESS_INTERVAL_US = 180_000

export function createRecordingTimeline (options) {
  const frameDurationUs = Math.trunc(options.frameDurationUs)
  let isFinished = false
  let firstFrameUs = null
  let lastFrameUs = -Infinity
  let stopAtUs = Infinity
  let droppedFrameCount = 0
  let reportedFrameCount = 0
  let nextReportUs = -Infinity
  let nextProgressUs = -Infinity

  return {
    getFirstFrameUs: () => firstFrameUs,

    acceptsFrame: (capturedAtUs) => !isFinished && capturedAtUs + frameDurationUs > options.startAtUs &&
      capturedAtUs > lastFrameUs && capturedAtUs < stopAtUs,

    addFrame (capturedAtUs) {
      if (firstFrameUs === null) firstFrameUs = capturedAtUs
      else droppedFrameCount += Math.max(0, Math.round((capturedAtUs - lastFrameUs) / frameDurationUs) - 1)
      lastFrameUs = capturedAtUs
    },

    /** Returns the time at which to call `finish`. */
    requestStop (requestedUs) {
      stopAtUs = Math.min(stopAtUs, requestedUs)
      return stopAtUs + MAX_LATENCY_US
    },

    /** Returns the total of dropped frames if it has risen: at most once a second, and once more after `finish`. */
    takeDropReport () {
      if (droppedFrameCount === reportedFrameCount || (!isFinished && lastFrameUs < nextReportUs)) return null
      reportedFrameCount = droppedFrameCount
      nextReportUs = lastFrameUs + DROP_REPORT_INTERVAL_US
      return droppedFrameCount
    },

    takeProgressReport () {
      if (firstFrameUs === null || lastFrameUs < nextProgressUs) return null
      nextProgressUs = lastFrameUs + PROGRESS_INTERVAL_US
      return lastFrameUs
    },

    /** Returns null if the recording has no frame. */
    finish () {
      isFinished = true
      if (firstFrameUs === null) return null
      return { durationUs: lastFrameUs + frameDurationUs - firstFrameUs, droppedFrameCount }
    }
  }
}
