// Places a clip on the take's frames by its offset and clock skew: takeMs = offsetMs + clipMs * (1 + skewPpm / 1e6).
// A take frame shows the nearest source frame, so the video is never more than half a frame out.

import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

// The two files of a proxy overlap by at least a second. Its start has encoder priming, and its end may lack audio.
const PROXY_CHANGE_DELAY_MS = 500

/**
 * @typedef {object} Placement
 * @property {object} clip
 * @property {number} offsetFrames The fractional take frame of the clip's first frame.
 * @property {number} timeScale Take time for each unit of clip time.
 * @property {number} sourceFrameCount
 * @property {number} startFrame The first take frame for which the clip has video.
 * @property {number} endFrame
 * @property {{ startFrame: number, endFrame: number, sourceOffset: number }[]} sections The clip's take frames, divided
 *   wherever skew reaches half a frame. In a section, the source frame is the take frame plus `sourceOffset`.
 * @property {{ startFrame: number, endFrame: number }[]} audioGaps The take frames on which it had no microphone.
 * @property {{ path: string, sourceStartFrame: number, endFrame: number }[]} proxyFiles Each is used until the take
 *   frame `endFrame`, and its first frame is the clip's `sourceStartFrame`.
 */

/** @returns {Placement} */
export function createPlacement (clip, fps) {
  const { numerator, denominator } = getFrameRate(fps)
  const frameMs = 1000 * denominator / numerator
  const timing = { offsetFrames: clip.offsetMs / frameMs, timeScale: 1 + clip.skewPpm / 1e6 }
  const sourceFrameCount = Math.round(clip.durationMs / frameMs)
  const [startFrame, endFrame] = [0, sourceFrameCount].map((sourceFrame) => findFirstTakeFrame(timing, sourceFrame))
  const convertToTakeFrame = (clipMs) => timing.offsetFrames + clipMs / frameMs * timing.timeScale
  return {
    clip,
    ...timing,
    sourceFrameCount,
    startFrame,
    endFrame,
    sections: listSections(timing, startFrame, endFrame),
    proxyFiles: placeProxyFiles(clip, timing, frameMs),
    audioGaps: (clip.audioGaps ?? []).map(({ startMs, endMs }) =>
      ({ startFrame: Math.floor(convertToTakeFrame(startMs)), endFrame: Math.ceil(convertToTakeFrame(endMs)) }))
  }
}

function placeProxyFiles ({ proxyPath, partialProxy }, timing, frameMs) {
  const startMs = partialProxy?.remainderStartMs ?? 0
  const lastFile = { path: proxyPath, sourceStartFrame: Math.round(startMs / frameMs), endFrame: Infinity }
  if (!partialProxy) return [lastFile]
  const endFrame = findFirstTakeFrame(timing, Math.round((startMs + PROXY_CHANGE_DELAY_MS) / frameMs))
  return [{ path: partialProxy.proxyPath, sourceStartFrame: 0, endFrame }, lastFile]
}

export const getProxyFile = ({ proxyFiles }, takeFrame) => proxyFiles[takeFrame < proxyFiles[0].endFrame ? 0 : 1]

/** Returns the fractional source frame at `takeFrame`. */
export const getSourcePosition = (placement, takeFrame) => (takeFrame - placement.offsetFrames) / placement.timeScale

const getSourceFrame = (placement, takeFrame) => Math.floor(getSourcePosition(placement, takeFrame) + 0.5)

function findFirstTakeFrame (placement, sourceFrame) {
  let takeFrame = Math.floor(placement.offsetFrames + sourceFrame * placement.timeScale) - 1
  while (getSourceFrame(placement, takeFrame) < sourceFrame) takeFrame++
  return takeFrame
}

function listSections (timing, startFrame, endFrame) {
  const sections = []
  while (startFrame < endFrame) {
    const sourceOffset = getSourceFrame(timing, startFrame) - startFrame
    let low = startFrame + 1
    let high = endFrame
    while (low < high) {
      const middle = (low + high) >> 1
      if (getSourceFrame(timing, middle) === middle + sourceOffset) low = middle + 1
      else high = middle
    }
    sections.push({ startFrame, endFrame: low, sourceOffset })
    startFrame = low
  }
  return sections
}
