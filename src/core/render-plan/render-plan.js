// Builds the render plan (services/transcoder.js) that both playback and export run.

import { splitAtSkew } from '#core/editor/clip-placement.js'
import { listPictureRuns, listSoundRuns } from '#core/editor/clip-runs.js'
import { convertFrameToUs, getFrameRate } from '#core/timecode/frame-rate.js'

import { buildAudioPlan } from './audio-plan.js'

const OUTPUT_SIZES = { landscape: { width: 1920, height: 1080 }, portrait: { width: 1080, height: 1920 } }

/** @returns {import('#core/services/transcoder.js').RenderPlan} */
export function buildRenderPlan ({ timeline, orientation, sound }) {
  const { fps, frameCount } = timeline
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
      items: buildVideoItems(timeline, size)
    },
    audio: buildAudioPlan({ runs: listSoundRuns(timeline, sound), fps, frameCount })
  }
}

export const estimateOutputBytes = ({ durationUs, video, audio }) =>
  Math.ceil(durationUs / 1e6 * (video.bitsPerSecond + audio.bitsPerSecond) / 8)

function buildVideoItems (timeline, size) {
  const items = []
  const rectanglesByClip = new Map()
  for (const run of listPictureRuns(timeline)) {
    const { clip } = run.placement
    if (!rectanglesByClip.has(clip)) rectanglesByClip.set(clip, fitRectangle(clip, size))
    for (const { startFrame, endFrame, sourceStartFrame } of splitAtSkew(run.placement, run.startFrame, run.endFrame)) {
      items.push({
        path: clip.proxyPath,
        outputStartFrame: run.outputStartFrame + startFrame - run.startFrame,
        sourceStartFrame,
        frameCount: endFrame - startFrame,
        rectangle: rectanglesByClip.get(clip)
      })
    }
  }
  return items
}

// Even dimensions keep the margins whole pixels.
function fitRectangle (source, output) {
  const scale = Math.min(output.width / source.width, output.height / source.height)
  const [width, height] = [source.width, source.height].map((length) => 2 * Math.round(length * scale / 2))
  return { x: (output.width - width) / 2, y: (output.height - height) / 2, width, height }
}
