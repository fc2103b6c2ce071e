// Places the Editor's own timeline and audio sources of one take on its imported files.

import { listAudioSources } from '#core/editing/editor/audio-sources.js'
import { createPlacement } from '#core/editing/editor/clip-placement.js'
import { buildCoverage } from '#core/editing/editor/coverage.js'
import { buildTimeline, locateMarkers } from '#core/editing/editor/timeline.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'

import { convertFrameCount } from './frame-math.js'
import { listItems } from './track-items.js'

/**
 * @typedef {import('./track-items.js').Item} Item
 * @typedef {import('./track-items.js').MediaFile} MediaFile
 *
 * @typedef {object} Clip A MediaFile with its position in the take.
 * @property {number} slot
 * @property {string} cameraName
 * @property {number} offsetMs
 * @property {number} skewPpm
 * @property {boolean} hasExternalMic
 * @property {{ startMs: number, endMs: number }[]} [audioGaps]
 * @property {number} [audioDelayMs]
 * @property {number} [gain] Multiplies the sound mode's gain.
 * @property {number} [maxDurationMs]
 * @property {MediaFile & { remainderStartMs: number }} [partialProxy] The clip's own file then holds its remainder.
 *
 * @typedef {object} Cut A range with one video angle and one set of gains.
 * @property {number} startFrame In the edit.
 * @property {number} frameCount
 * @property {number} takeStartFrame
 * @property {number} slot The camera that is seen.
 * @property {Record<number, number>} gainsBySlot The cameras that are heard.
 *
 * @typedef {object} Camera
 * @property {number} slot
 * @property {string} name
 * @property {Item[]} angleItems The unedited recording, on take frames.
 * @property {Item[] | null} audioAngleItems The same for its audio, if that has a delay to correct.
 * @property {Item[]} videoItems These and `audioItems` follow the edit.
 * @property {Item[]} audioItems
 */

/** A split that the user made stays a cut. A span boundary that changes neither video nor audio does not. */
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

const computeGains = (audioSettings, span) => Object.fromEntries(listAudioSources(audioSettings, span)
  .map(({ placement: { clip }, gain }) => [clip.slot, gain * (clip.gain ?? 1)]))

function placeAudio (clip, fps) {
  const offsetMs = clip.offsetMs - (clip.audioDelayMs ?? 0) * (1 + clip.skewPpm / 1e6)
  return { ...createPlacement({ ...clip, offsetMs }, fps), clip }
}

/** @returns {Camera} */
function buildCamera ({ clips, spans, fps }) {
  const [{ slot, cameraName: name }] = clips
  const audioClips = clips.filter(({ media }) => media.audio)
  const audioPlacementsByClip = new Map(audioClips.map((clip) => [clip, placeAudio(clip, fps)]))
  const findPlacement = ({ placements }) => placements.find(({ clip }) => clip.slot === slot)
  const findAudioPlacement = (range) => audioPlacementsByClip.get(findPlacement(range)?.clip)
  const recordedRanges = buildCoverage({ clips, fps, frameCount: Infinity, initialSlot: slot })
    .map((range) => ({ ...range, outputStartFrame: range.startFrame }))
  const hasAudioDelay = audioClips.some(({ audioDelayMs }) => audioDelayMs)

  return {
    slot,
    name,
    angleItems: listItems(recordedRanges, findPlacement),
    audioAngleItems: hasAudioDelay ? listItems(recordedRanges, findAudioPlacement) : null,
    videoItems: listItems(spans, findPlacement),
    audioItems: listItems(spans, findAudioPlacement, ({ gainsBySlot }) => gainsBySlot[slot] ?? 0)
  }
}

function measureDurationMs ({ media, partialProxy, maxDurationMs = Infinity }, fps) {
  const fileDurationMs = convertFrameToUs(convertFrameCount(media.frameCount, media.fps, fps), fps) / 1000
  return Math.min(maxDurationMs, (partialProxy?.remainderStartMs ?? 0) + fileDurationMs)
}

/**
 * Where the chosen camera has no file, the lowest slot that has one fills in, as in the Editor.
 *
 * @param {{ name: string, edit: object, clips: Clip[] }} take `edit` is as in the catalog.
 */
export function buildTakeTracks ({ name, edit, clips: importedClips }) {
  const { fps } = edit
  const clips = importedClips.map((clip) => ({ ...clip, durationMs: measureDurationMs(clip, fps) }))
  const timeline = buildTimeline({ ...edit, clips })
  const audioSettings = { ...edit, clips }
  const spans = timeline.spans.map((span) => ({ ...span, gainsBySlot: computeGains(audioSettings, span) }))
  const slots = [...new Set(clips.map(({ slot }) => slot))].sort()

  return {
    name,
    frameCount: timeline.frameCount,
    files: clips.flatMap((clip) => clip.partialProxy ? [clip.partialProxy, clip] : clip),
    cameras: slots.map((slot) => buildCamera({ clips: clips.filter((clip) => clip.slot === slot), spans, fps })),
    cuts: listCuts(spans, timeline.segments),
    cutItems: listItems(spans, ({ video }) => video),
    markers: timeline.frameCount > 0 ? locateMarkers(timeline, edit.markers) : []
  }
}
