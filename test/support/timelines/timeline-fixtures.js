// Timelines of an Editor take whose files are only described, so a take of any length costs nothing.

import { getExactFps } from '#core/foundation/timecode/frame-rate.js'
import { buildSequence, joinTakes } from '#desktop/timelines/sequence.js'
import { TIMELINE_FORMATS } from '#desktop/timelines/timeline-formats.js'
import { buildReadyTake } from '#test/support/editor-takes.js'

export const TIMELINE_FPS_VALUES = [23.976, 25, 29.97, 59.94]
export const SPECIAL_NAME = 'A <&"> b\nc/d\\e 🎬 &amp; ]]>'

/** `path` and `media` of a take's clip replace the defaults, which describe a 4K file at the take's rate. */
function describeClip ({ fps, cameras }, clip, index) {
  const fileFps = clip.media?.fps ?? fps
  const media = {
    fps: fileFps,
    frameCount: Math.round(clip.durationMs * getExactFps(fileFps) / 1000),
    width: 3840,
    height: 2160,
    startFrame: 0,
    isDropFrame: false,
    audio: { channelCount: 1, sampleRateHz: 48_000 },
    ...clip.media
  }
  return {
    path: `/takes/clip-${index}.mp4`,
    ...clip,
    media,
    cameraName: cameras.find(({ slot }) => slot === clip.slot).name
  }
}

const describeTake = (take, name) =>
  ({ name, edit: take, clips: take.clips.map((clip, index) => describeClip(take, clip, index)) })

/** Returns each format's text by its label. */
const formatSequence = (sequence) => Object.fromEntries(
  Object.entries(TIMELINE_FORMATS).map(([label, format]) => [label, format.formatSequence(sequence)]))

export const formatTimelines = (take, name = 'Take-1') => formatSequence(buildSequence(describeTake(take, name)))

export const formatProjectTimelines = (takes) => formatSequence(
  joinTakes({ name: 'Project', startTC: 0, importedTakes: takes.map((take) => describeTake(take, 'Take')) }))

export const createClipFinder = (take) => (url) => take.clips[/clip-(\d+)/.exec(url)[1]]

/** 80 minutes on four cameras at ±50 ppm, with a restart, every kind of edit, and cuts around minute 75. */
export function buildLongTimelineTake (fps, fields) {
  const getFrame = (minutes) => Math.round(minutes * 60 * fps)
  const buildEdit = (type, start, end, slot) => ({ type, startFrame: getFrame(start), endFrame: getFrame(end), slot })

  return buildReadyTake({
    fps,
    frameCount: getFrame(80),
    startTC: getFrame(14 * 60),
    clips: [
      { slot: 1, offsetMs: -12.5 },
      { slot: 2, offsetMs: 311.7, skewPpm: 50, hasExternalMic: true },
      { slot: 3, offsetMs: 887.2, skewPpm: -50 },
      { slot: 4, offsetMs: 40, skewPpm: 50, durationMs: 1_200_000 },
      { slot: 4, offsetMs: 1_500_003, skewPpm: 50, durationMs: 3_300_000 }
    ],
    switches: [
      [1, 2],
      [12, 3],
      [19, 4],
      [31, 1],
      [74.9, 2],
      [75, 3],
      [75.1, 4]
    ].map(([minutes, slot]) => ({ atFrame: getFrame(minutes), slot })),
    edits: [
      buildEdit('trimStart', 0, 0.1), buildEdit('delete', 40, 42), buildEdit('reswitch', 50, 70, 3),
      buildEdit('cut', 60, 60), buildEdit('trimEnd', 79, 80)
    ],
    markers: [
      { id: 'late', atMs: 75 * 60_000, source: 'voice', label: 'Minute 75' },
      { id: 'removed', atMs: 41 * 60_000, source: 'button' }
    ],
    ...fields
  })
}
