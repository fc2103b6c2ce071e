// The one model from which every timeline is written. It is the Editor's own timeline and sound sources, placed on
// the full-quality files, so a writer makes no editing decision. All frames are whole frames at the take's rate.

import { buildCoverage } from '#core/editing/editor/coverage.js'
import { listAudioSources } from '#core/editing/editor/audio-sources.js'
import { buildTimeline, locateMarkers } from '#core/editing/editor/timeline.js'
import { findFloorIndex } from '#core/foundation/common/sorted-search.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'

import { convertFrameCount } from './frame-math.js'

/**
 * @typedef {object} Clip One imported file.
 * @property {string} path Absolute.
 * @property {object} media See probe-media.js.
 * @property {number} slot
 * @property {string} cameraName
 * @property {number} offsetMs
 * @property {number} skewPpm
 * @property {boolean} hasExternalMic
 * @property {{ startMs: number, endMs: number }[]} [audioGaps]
 *
 * @typedef {object} Item A range of one clip. It ends wherever clock skew reaches half a frame.
 * @property {Clip} clip
 * @property {number} startFrame On its track.
 * @property {number} frameCount
 * @property {number} sourceStartFrame From the file's first frame.
 * @property {number} [gain] On an audio track. 0 where the microphone is unused.
 *
 * @typedef {object} Cut A range with one picture and one set of gains.
 * @property {number} startFrame In the sequence.
 * @property {number} frameCount
 * @property {number} takeStartFrame
 * @property {number} slot The camera that is seen.
 * @property {Record<number, number>} gainsBySlot The cameras that are heard.
 *
 * @typedef {object} Sequence
 * @property {string} name
 * @property {number} fps
 * @property {number} startTC
 * @property {number} frameCount
 * @property {number} width
 * @property {number} height
 * @property {Clip[]} clips
 * @property {{ slot: number, name: string, angleItems: Item[], videoItems: Item[], audioItems: Item[] }[]} cameras
 *   `angleItems` are the unedited recording on take frames. The other two follow the edit.
 * @property {Cut[]} cuts
 * @property {Item[]} cutItems The picture of the edit.
 * @property {{ frame: number, name: string }[]} markers
 */

/** `selectPlacement(range)` gives the clip that the track has in that range, if any. */
function listItems (ranges, selectPlacement, selectGain) {
  const items = []
  for (const range of ranges) {
    const placement = selectPlacement(range)
    if (!placement) continue
    const { clip, sections } = placement
    const gain = selectGain?.(range)
    let sectionIndex = findFloorIndex(sections, 'startFrame', range.startFrame)
    for (let takeFrame = range.startFrame; takeFrame < range.endFrame; sectionIndex++) {
      const { endFrame, sourceOffset } = sections[sectionIndex]
      const startFrame = range.outputStartFrame + takeFrame - range.startFrame
      const frameCount = Math.min(endFrame, range.endFrame) - takeFrame
      appendItem(items, { clip, startFrame, frameCount, sourceStartFrame: takeFrame + sourceOffset, gain })
      takeFrame += frameCount
    }
  }
  return items
}

function appendItem (items, item) {
  const previous = items.at(-1)
  const isContinuation = previous?.clip === item.clip && previous.gain === item.gain &&
    ['startFrame', 'sourceStartFrame'].every((key) => previous[key] + previous.frameCount === item[key])
  if (isContinuation) previous.frameCount += item.frameCount
  else items.push(item)
}

/** A split that the user made stays a cut. A span boundary that changes neither picture nor sound does not. */
function listCuts (spans, segments) {
  const segmentStartFrames = new Set(segments.map(({ outputStartFrame }) => outputStartFrame))
  const cuts = []
  let previousKey = null
  for (const { startFrame: takeStartFrame, endFrame, outputStartFrame: startFrame, video, gainsBySlot } of spans) {
    const { slot } = video.clip
    const key = JSON.stringify([slot, gainsBySlot, takeStartFrame - startFrame])
    const frameCount = endFrame - takeStartFrame
    if (key === previousKey && !segmentStartFrames.has(startFrame)) cuts.at(-1).frameCount += frameCount
    else cuts.push({ startFrame, frameCount, takeStartFrame, slot, gainsBySlot })
    previousKey = key
  }
  return cuts
}

const computeGains = (audioSettings, span) =>
  Object.fromEntries(listAudioSources(audioSettings, span).map(({ placement, gain }) => [placement.clip.slot, gain]))

function buildCamera ({ clips, spans, fps }) {
  const [{ slot, cameraName: name }] = clips
  const findPlacement = ({ placements }) => placements.find(({ clip }) => clip.slot === slot)
  const recordedRanges = buildCoverage({ clips, fps, frameCount: Infinity, initialSlot: slot })
    .map((range) => ({ ...range, outputStartFrame: range.startFrame }))
  const audioItems = listItems(spans, findPlacement, ({ gainsBySlot }) => gainsBySlot[slot] ?? 0)

  return {
    slot,
    name,
    angleItems: listItems(recordedRanges, findPlacement),
    videoItems: listItems(spans, findPlacement),
    audioItems: audioItems.filter(({ clip }) => clip.media.audio)
  }
}

/** 16:9 or 9:16, at the resolution of the largest file. */
function computeFrameSize (clips, orientation) {
  const longEdge = Math.max(...clips.flatMap(({ media }) => [media.width, media.height]))
  const shortEdge = 2 * Math.round(longEdge * 9 / 32)
  return orientation === 'portrait' ? { width: shortEdge, height: longEdge } : { width: longEdge, height: shortEdge }
}

/**
 * Where the chosen camera's file is absent, the lowest slot that has one fills in, as in the Editor.
 *
 * @param {{ name: string, edit: object, clips: Clip[] }} take `edit` is as in the catalog.
 * @returns {Sequence}
 */
export function buildSequence ({ name, edit, clips: importedClips }) {
  const { fps, startTC } = edit
  const getDurationMs = (media) => convertFrameToUs(convertFrameCount(media.frameCount, media.fps, fps), fps) / 1000
  const clips = importedClips.map((clip) => ({ ...clip, durationMs: getDurationMs(clip.media) }))
  const timeline = buildTimeline({ ...edit, clips })
  const audioSettings = { ...edit, clips }
  const spans = timeline.spans.map((span) => ({ ...span, gainsBySlot: computeGains(audioSettings, span) }))
  const slots = [...new Set(clips.map(({ slot }) => slot))].sort()
  const markers = timeline.frameCount > 0 ? locateMarkers(timeline, edit.markers) : []

  return {
    name,
    fps,
    startTC,
    frameCount: timeline.frameCount,
    ...computeFrameSize(clips, edit.orientation),
    clips,
    cameras: slots.map((slot) => buildCamera({ clips: clips.filter((clip) => clip.slot === slot), spans, fps })),
    cuts: listCuts(spans, timeline.segments),
    cutItems: listItems(spans, ({ video }) => video),
    markers: markers.map(({ outputFrame, label }, index) => ({
      frame: outputFrame,
      name: label || `Marker ${index + 1}`
    }))
  }
}
