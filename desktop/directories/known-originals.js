// The originals that the companion can recognize by their content.

import { CLIP_SCHEMA, pickDeclared } from '#core/library/desktop-access/catalog-format.js'
import { listHostClips } from '#desktop/library/entry-files.js'

/**
 * @typedef {object} KnownOriginal
 * @property {import('#desktop/imports/import-groups.js').Group} group
 * @property {string} deviceId
 * @property {string} deviceName
 * @property {object} recording As in a catalog.
 * @property {{ sizeBytes: number, sha256: string }} [fingerprint]
 * @property {string} [sha256] Of the whole file, if it was once imported from its phone.
 */

function describeHostClip (clip) {
  const { id, extension, fingerprint, take: { createdAt } } = clip
  const sizeBytes = fingerprint?.sizeBytes
  return { id, createdAt, extension, sizeBytes, hasCopy: false, clip: pickDeclared(clip, CLIP_SCHEMA) }
}

function listSourceOriginals (group, { deviceId, deviceName, recordings, files }) {
  const originalsById = new Map()

  function addOriginal (recording, sha256) {
    const fingerprint = recording.clip?.fingerprint ?? originalsById.get(recording.id)?.fingerprint
    originalsById.set(recording.id, { group, deviceId, deviceName, recording, fingerprint, sha256 })
  }

  const hostClips = listHostClips(group.host).filter((clip) => clip.deviceId === deviceId)
  for (const recording of [...hostClips.map(describeHostClip), ...recordings]) addOriginal(recording)
  for (const { recording, sha256, isUnverified } of files) addOriginal(recording, isUnverified ? undefined : sha256)
  return [...originalsById.values()].filter(({ fingerprint, sha256 }) => fingerprint || sha256)
}

/** Returns a Map from a length in bytes to the KnownOriginals that have it, one for each group that uses the file. */
export function indexKnownOriginals (groups) {
  const originalsBySize = new Map()
  const listGroupOriginals = (group) => group.sources.flatMap((source) => listSourceOriginals(group, source))
  for (const original of groups.flatMap(listGroupOriginals)) {
    const { sizeBytes } = original.recording
    originalsBySize.set(sizeBytes, [...originalsBySize.get(sizeBytes) ?? [], original])
  }
  return originalsBySize
}
