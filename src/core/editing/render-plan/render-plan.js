// Builds the render plan (services/transcoder.js) that both playback and export run.

import { getProxyFile } from '#core/editing/editor/clip-placement.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { convertFrameToUs, getFrameRate } from '#core/foundation/timecode/frame-rate.js'

import { buildAudioPlan } from './audio-plan.js'

export const OUTPUT_SIZES = { landscape: { width: 1920, height: 1080 }, portrait: { width: 1080, height: 1920 } }

/** @returns {import('#core/foundation/services/transcoder.js').RenderPlan} */
export function buildRenderPlan ({ runs, orientation }) {
  const { fps, frameCount, isMix, normalizedParts, videoRuns, audioRuns } = runs
  const size = OUTPUT_SIZES[orientation]
  const { numerator, denominator } = getFrameRate(fps)

  return {
    durationUs: convertFrameToUs(frameCount, fps),
    video: {
      ...size,
      frameRate: { numerator, denominator },
      frameCount,
      bitsPerSecond: fps > 30 ? 12_000_000 : 8_000_000,
      keyFrameIntervalSeconds: 2,
      items: buildVideoItems(videoRuns, size)
    },
    audio: buildAudioPlan({ runs: audioRuns, fps, frameCount, isMix, normalizedParts })
  }
}

export const estimateOutputBytes = ({ durationUs, video, audio }) =>
  Math.ceil(durationUs / 1e6 * (video.bitsPerSecond + audio.bitsPerSecond) / 8)

function buildVideoItems (runs, size) {
  const items = []
  const rectanglesByClip = new Map()
  for (const run of runs) {
    const { clip, sections } = run.placement
    let rectangle = rectanglesByClip.get(clip)
    if (!rectangle) rectanglesByClip.set(clip, rectangle = fitRectangle(clip, size))
    let sectionIndex = findFloorIndex(sections, 'startFrame', run.startFrame)
    for (let frame = run.startFrame; frame < run.endFrame;) {
      const section = sections[sectionIndex]
      const file = getProxyFile(run.placement, frame)
      const endFrame = Math.min(section.endFrame, file.endFrame, run.endFrame)
      items.push({
        path: file.path,
        outputStartFrame: run.outputStartFrame + frame - run.startFrame,
        sourceStartFrame: frame + section.sourceOffset - file.sourceStartFrame,
        frameCount: endFrame - frame,
        rectangle
      })
      frame = endFrame
      if (frame === section.endFrame) sectionIndex++
    }
  }
  return items
}

// Even dimensions keep the margins whole pixels.
export function fitRectangle (source, output) {
  const scale = Math.min(output.width / source.width, output.height / source.height)
  const [width, height] = [source.width, source.height].map((length) => 2 * Math.round(length * scale / 2))
  return { x: (output.width - width) / 2, y: (output.height - height) / 2, width, height }
}
