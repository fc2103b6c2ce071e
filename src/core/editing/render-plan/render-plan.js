// Builds the render plan (services/transcoder.js) that both playback and export run.

import { PROXY_ENCODING } from '#core/capture/camera/data-rates.js'
import { getProxyFile } from '#core/editing/editor/clip-placement.js'
import { roundToEven } from '#core/foundation/common/numbers.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { convertFrameToUs, getFrameRate } from '#core/foundation/timecode/frame-rate.js'

import { buildAudioPlan } from './audio-plan.js'

export const OUTPUT_SIZES = {
  landscape: { width: 1920, height: 1080 },
  portrait: { width: 1080, height: 1920 },
  square: { width: 1080, height: 1080 }
}

/**
 * `orientation` is a key of OUTPUT_SIZES, and `getRectangle(clip, size)` says where a clip is drawn.
 *
 * @returns {import('#core/foundation/services/transcoder.js').RenderPlan}
 */
export function buildRenderPlan ({ runs, orientation, getRectangle = fitRectangle }) {
  const { fps, frameCount, isMix, normalizedParts, videoRuns, audioRuns } = runs
  const size = OUTPUT_SIZES[orientation]
  const { numerator, denominator } = getFrameRate(fps)

  return {
    durationUs: convertFrameToUs(frameCount, fps),
    video: {
      ...size,
      frameRate: { numerator, denominator },
      frameCount,
      ...PROXY_ENCODING,
      items: buildVideoItems(videoRuns, (clip) => getRectangle(clip, size))
    },
    audio: buildAudioPlan({ runs: audioRuns, fps, frameCount, isMix, normalizedParts })
  }
}

export const estimateOutputBytes = ({ durationUs, video, audio }) =>
  Math.ceil(durationUs / 1e6 * ((video?.bitsPerSecond ?? 0) + audio.bitsPerSecond) / 8)

/** Where the frames of `placement` come from, from `takeFrame` until its section or its proxy file ends. */
function describeSource (placement, takeFrame, getRectangle) {
  const { clip, sections } = placement
  const section = sections[findFloorIndex(sections, 'startFrame', takeFrame)]
  const file = getProxyFile(placement, takeFrame)
  return {
    placement,
    path: file.path,
    endFrame: Math.min(section.endFrame, file.endFrame),
    frameOffset: section.sourceOffset - file.sourceStartFrame,
    rectangle: getRectangle(clip)
  }
}

// This runs after every edit, so a source is described once for all the runs that it serves.
function buildVideoItems (runs, getRectangle) {
  const items = []
  const sourcesBySlot = []
  for (let runIndex = 0; runIndex < runs.length; runIndex++) {
    const { placement, startFrame, endFrame, outputStartFrame } = runs[runIndex]
    const { slot } = placement.clip
    for (let frame = startFrame; frame < endFrame;) {
      let source = sourcesBySlot[slot]
      if (source?.placement !== placement || frame >= source.endFrame) {
        source = sourcesBySlot[slot] = describeSource(placement, frame, getRectangle)
      }
      items.push({
        path: source.path,
        outputStartFrame: outputStartFrame + frame - startFrame,
        sourceStartFrame: frame + source.frameOffset,
        frameCount: (source.endFrame < endFrame ? source.endFrame : endFrame) - frame,
        rectangle: source.rectangle
      })
      frame = source.endFrame
    }
  }
  return items
}

// Even dimensions keep the margins whole pixels.
export function fitRectangle (source, output) {
  const scale = Math.min(output.width / source.width, output.height / source.height)
  const [width, height] = [source.width, source.height].map((length) => roundToEven(length * scale))
  return { x: (output.width - width) / 2, y: (output.height - height) / 2, width, height }
}
