// Chooses the source file of each clip of an imported take: its original if that is present, else its proxy.

import { join } from 'node:path'

import { MAX_TAKE_FPS } from '#core/foundation/timecode/frame-rate.js'
import { convertFrameCount } from '#desktop/timelines/frame-math.js'

import { listHostClips, listUsedProxyFiles } from './entry-files.js'
import { formatGroupName } from './file-names.js'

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

function listClips (entry) {
  const { host, files, gains } = entry.manifest
  const describeFile = ({ fileName, media }) => ({ path: join(entry.directory, fileName), media })
  // An absent original without a proxy stays in the timelines, where the editing program can relink it.
  const clipsById = new Map(files.map((file) => [file.recording.id, {
    ...file.recording.clip,
    ...describeFile(file),
    slot: host?.edit.cameras.find(({ deviceId }) => deviceId === file.deviceId)?.slot ??
      file.recording.clip?.take.slot ?? 1,
    cameraName: file.deviceName
  }]))

  for (const { camera, durationMs, proxyFiles, ...hostClip } of listHostClips(host)) {
    const [lastFile, partialFile] = listUsedProxyFiles(entry, hostClip.id).reverse()
    clipsById.set(hostClip.id, {
      ...clipsById.get(hostClip.id),
      ...hostClip,
      ...lastFile && describeFile(lastFile),
      slot: camera.slot,
      cameraName: camera.name,
      partialProxy: partialFile && { ...describeFile(partialFile), remainderStartMs: lastFile.startMs },
      // The Editor ends a clip with its proxy, so a longer original must not lengthen the edit.
      maxDurationMs: proxyFiles.length > 0 ? durationMs : undefined,
      gain: host.edit.gainSignature && gains?.gainsByClipId[hostClip.id]
    })
  }
  return [...clipsById.values()].filter(({ media }) => media)
}

/** Returns the argument of `buildSequence`, or null if `entry` has no video. */
export function describeTimelineTake (entry) {
  const { header, host } = entry.manifest
  const clips = listClips(entry)
  if (clips.length === 0) return null
  return { name: host?.edit.name || formatGroupName(header), clips, edit: host?.edit ?? buildDefaultEdit(clips) }
}
