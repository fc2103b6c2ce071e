// The catalog: a phone's finished recordings, its edits and its projects, as a desktop sees them. It holds no path.

import { computeExportSignature } from '#core/library/takes/export-signature.js'
import { listPlacedClips } from '#core/library/takes/placed-clips.js'
import { hasVideo } from '#core/library/takes/take-coverage.js'
import { isLoudnessNormalized, listProxyFiles } from '#core/library/takes/take.js'

import {
  CLIP_FILES_SCHEMA, CLIP_SCHEMA, EDIT_SCHEMA, pickDeclared, PLACEMENT_SCHEMA, PROJECT_SCHEMA, RECORDING_SCHEMA
} from './catalog-format.js'

/** A damaged recording is listed too, because a repair tool on the desktop may still recover it. */
const isListedRecording = ({ status }) => status === 'complete' || status === 'damaged'

/** Returns a playable clip's proxy files as in the catalog, each with its `path`. `sizeBytes` precedes the remux. */
export const listServedProxyFiles = (clip) => listProxyFiles(clip).filter(({ proxyPath }) => proxyPath).map((file) => ({
  id: `proxy-${file.proxyId ?? clip.id}`,
  path: file.proxyPath,
  sizeBytes: file.proxyBytesTotal,
  startMs: file === clip ? clip.partialProxy?.remainderStartMs ?? 0 : 0,
  isPartial: file !== clip
}))

function describeRecording (recording) {
  const { type, take, path, copies, isRebuilt, fps } = recording
  // A rebuilt record's `fps` is estimated from its file, so it is omitted.
  const clip = type === 'video' && pickDeclared(
    { ...recording, fps: isRebuilt ? undefined : fps, take: pickDeclared(take, CLIP_SCHEMA.entries.take) }, CLIP_SCHEMA)
  return pickDeclared({
    ...recording,
    clip: clip || null,
    importerIds: copies?.flatMap(({ deviceId }) => deviceId ?? []),
    extension: path.split('.').pop().toLowerCase()
  }, RECORDING_SCHEMA)
}

const describeClipFiles = (clip) => pickDeclared({
  ...clip,
  extension: clip.fullFilePath.endsWith('.mov') ? 'mov' : 'mp4',
  proxyFiles: listServedProxyFiles(clip).map(({ path, ...file }) => file)
}, CLIP_FILES_SCHEMA)

const describeEdit = (take) => pickDeclared({
  ...take,
  cameras: take.cameras.map(({ slot, deviceId, name, isClipListFinal }) => {
    const clips = take.clips.filter((clip) => clip.deviceId === deviceId && !clip.isUnidentified)
    return { slot, deviceId, name, clipIds: isClipListFinal ? clips.map(({ id }) => id) : null }
  }),
  clipPlacements: listPlacedClips(take).map((clip) => pickDeclared(clip, PLACEMENT_SCHEMA)),
  clipFiles: take.clips.map(describeClipFiles),
  gainSignature: isLoudnessNormalized(take) && hasVideo(take) ? computeExportSignature(take) : undefined
}, EDIT_SCHEMA)

export function buildCatalog (recordings, takes, projects = []) {
  const edits = takes.filter(({ isStopped }) => isStopped).map(describeEdit)
  const editIds = new Set(edits.map(({ id }) => id))
  const describeProject = (project) =>
    pickDeclared({ ...project, takeIds: project.takeIds.filter((id) => editIds.has(id)) }, PROJECT_SCHEMA)
  return {
    recordings: recordings.filter(isListedRecording).map(describeRecording),
    edits,
    projects: projects.map(describeProject).filter(({ takeIds }) => takeIds.length > 0)
  }
}
