// Writes a take's timelines. One is replaced only while it is exactly what the companion last wrote: a timeline that
// the user changed is kept, and the new one gets another name.

import { createHash } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'

import writeFileAtomic from 'write-file-atomic'

import { MAX_TAKE_FPS } from '#core/foundation/timecode/frame-rate.js'
import { ignoreMissingPath } from '#desktop/services/file-store.js'
import { convertFrameCount } from '#desktop/timelines/frame-math.js'
import { buildSequence } from '#desktop/timelines/sequence.js'
import { TIMELINE_FORMATS } from '#desktop/timelines/timeline-formats.js'

import { formatGroupName, reserveFileName } from './file-names.js'

const computeSha256 = (content) => createHash('sha256').update(content).digest('hex')

/** The lowest camera from start to end: for a solo take, and until a take's host has been imported. */
function buildDefaultEdit (clips) {
  const [{ slot, take, media }] = clips.toSorted((left, right) => left.slot - right.slot)
  // Editing programs have no 120 or 240 fps project.
  const fps = Math.min(take.fps, MAX_TAKE_FPS)
  // Several recordings of a solo take can hold the same marker.
  const markersById = new Map(clips.flatMap(({ markers = [] }) => markers).map((marker) => [marker.id, marker]))
  return {
    fps,
    startTC: convertFrameCount(take.startTC, take.fps, fps),
    orientation: media.height > media.width ? 'portrait' : 'landscape',
    frameCount: Number.MAX_SAFE_INTEGER,
    initialSlot: slot,
    markers: [...markersById.values()],
    soundMode: 'single',
    soundCameraSlot: null
  }
}

async function writeTimeline ({ directory, stem, extension, text, previous }) {
  const sha256 = computeSha256(text)
  // An attempt that failed can leave the new text, or the empty file that reserved its name.
  const ownHashes = [previous?.sha256, sha256, computeSha256('')]
  const canReplace = async (name) =>
    ownHashes.includes(await readFile(join(directory, name)).then(computeSha256, ignoreMissingPath))
  const fileName = previous && await canReplace(previous.fileName)
    ? previous.fileName
    : await reserveFileName({ directory, stem, extension, canReplace })
  await writeFileAtomic(join(directory, fileName), text)
  return { fileName, sha256 }
}

/** Resolves to the manifest's new `timelines`. */
export async function writeTimelines ({ directory, manifest: { header, host, files, timelines } }) {
  const videoFiles = files.filter(({ media }) => media)
  const clips = videoFiles.map(({ recording: { id, clip }, fileName, deviceId, deviceName, media }) => ({
    ...clip,
    ...host?.edit.clipPlacements?.find((placement) => placement.id === id),
    slot: host?.edit.cameras.find((camera) => camera.deviceId === deviceId)?.slot ?? clip.take.slot ?? 1,
    cameraName: deviceName,
    path: join(directory, fileName),
    media
  }))
  if (clips.length === 0) return timelines

  const name = formatGroupName(header)
  const sequence = buildSequence({ name, clips, edit: host?.edit ?? buildDefaultEdit(clips) })
  const nextTimelines = {}
  for (const [label, { extension, formatSequence }] of Object.entries(TIMELINE_FORMATS)) {
    const file = { directory, extension, stem: `${name}_${label}`, previous: timelines[label] }
    nextTimelines[label] = await writeTimeline({ ...file, text: formatSequence(sequence) })
  }
  return nextTimelines
}
