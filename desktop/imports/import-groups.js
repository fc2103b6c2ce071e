// Joins the phones' catalogs and the library into groups. A group is one take, or the photos of one day.

import { formatLocalDate } from '#desktop/library/file-names.js'

import { indexRecordings, listSharedRecordings } from './shared-recordings.js'

/**
 * @typedef {object} Group
 * @property {{ id: string, createdAt: string, number: number | null }} header
 * @property {import('#desktop/library/import-library.js').LibraryEntry | null} entry Null before the first import.
 * @property {string | null} hostDeviceId As the cameras know it. Null for a solo take and for photos.
 * @property {{ deviceId: string, deviceName: string, edit: object } | null} host The newest edit, saved or not.
 * @property {boolean} isHostListed The phone of `hostDeviceId` has sent its catalog.
 * @property {Source[]} sources In slot order.
 *
 * @typedef {object} Source One phone's part of a group.
 * @property {string} deviceId
 * @property {string} deviceName
 * @property {number | null} slot
 * @property {object[]} files Imported, as in the manifest.
 * @property {object[]} recordings Those that the group can import, placed in its take.
 * @property {object[]} catalogRecordings Those of `recordings` that are on the phone, as in its catalog.
 * @property {object[]} pendingRecordings Those of `recordings` that have not been imported.
 * @property {Map<string, object>} copiesById `{ directory, file }` of each pending recording that another group has.
 * @property {boolean} isListed The phone has sent its catalog.
 * @property {boolean} isMissing The host knows of a clip that is neither imported nor listed by a phone.
 */

function buildHeader ({ createdAt, clip }) {
  if (!clip) return { id: `photos-${formatLocalDate(createdAt)}`, createdAt, number: null }
  return { id: clip.take.id, createdAt: clip.take.createdAt, number: clip.take.number }
}

function findOrAddSource (group, { deviceId, deviceName, slot }) {
  let source = group.sources.find((other) => other.deviceId === deviceId)
  if (!source) group.sources.push(source = { deviceId, deviceName, slot, files: [], recordings: [], isMissing: false })
  return source
}

function findRecordingSource (group, device, { clip }) {
  group.hostDeviceId ??= clip?.take.hostDeviceId ?? null
  return findOrAddSource(group, { ...device, slot: clip?.take.hostDeviceId ? clip.take.slot : null })
}

function completeSources (group, listedDeviceIds, originsById) {
  for (const { device, recording } of group.host ? listSharedRecordings(group.host, originsById) : []) {
    findRecordingSource(group, device, recording).recordings.push(recording)
  }
  for (const { deviceId, name, slot, clipIds } of group.host?.edit.cameras ?? []) {
    if (clipIds?.length === 0) continue
    const source = findOrAddSource(group, { deviceId, deviceName: name, slot })
    const knownIds = [...source.files.map(({ recording }) => recording), ...source.recordings].map(({ id }) => id)
    source.isMissing = clipIds
      ? clipIds.some((id) => !knownIds.includes(id))
      : knownIds.length === 0 && !listedDeviceIds.includes(deviceId)
  }
  for (const source of group.sources) {
    const importedIds = new Set(source.files.map(({ recording }) => recording.id))
    source.isListed = listedDeviceIds.includes(source.deviceId)
    source.pendingRecordings = source.recordings.filter(({ id }) => !importedIds.has(id))
    source.catalogRecordings = source.recordings.map(({ id }) => originsById.get(id).catalogRecording).filter(Boolean)
    source.copiesById =
      new Map(source.pendingRecordings.map(({ id }) => [id, originsById.get(id).copy]).filter(([, copy]) => copy))
  }
  group.sources.sort((left, right) => left.slot - right.slot)
}

/** @returns {Group[]} Oldest first. */
export function buildGroups ({ entries, catalogs, getDeviceName }) {
  const groupsById = new Map()

  function findOrAddGroup (header, entry = null) {
    if (!groupsById.has(header.id)) {
      groupsById.set(header.id, { header, entry, hostDeviceId: null, host: entry?.manifest.host ?? null, sources: [] })
    }
    return groupsById.get(header.id)
  }

  for (const entry of entries) {
    const group = findOrAddGroup(entry.manifest.header, entry)
    for (const file of entry.manifest.files) findRecordingSource(group, file, file.recording).files.push(file)
  }
  for (const { deviceId, catalog } of catalogs) {
    const device = { deviceId, deviceName: getDeviceName(deviceId) }
    for (const recording of catalog.recordings) {
      findRecordingSource(findOrAddGroup(buildHeader(recording)), device, recording).recordings.push(recording)
    }
  }
  for (const { deviceId, catalog } of catalogs) {
    for (const edit of catalog.edits) {
      const group = findOrAddGroup(buildHeader({ clip: { take: edit } }))
      // A camera can restore a take from its journal. That copy never replaces the host's own.
      const isPreferred = !group.host || [group.host.deviceId, group.hostDeviceId].includes(deviceId)
      if (isPreferred) group.host = { deviceId, deviceName: getDeviceName(deviceId), edit }
    }
  }

  const groups = [...groupsById.values()]
  const listedDeviceIds = catalogs.map(({ deviceId }) => deviceId)
  const originsById = indexRecordings(groups)
  for (const group of groups) {
    completeSources(group, listedDeviceIds, originsById)
    group.isHostListed = listedDeviceIds.includes(group.hostDeviceId)
  }
  return groups.sort((left, right) => Date.parse(left.header.createdAt) - Date.parse(right.header.createdAt))
}

/** True once every file and the host's edit are imported. */
export const isGroupComplete = ({ entry, hostDeviceId, sources }) => Boolean(entry) && sources.length > 0 &&
  (hostDeviceId === null || entry.manifest.host !== null) &&
  sources.every(({ isMissing, pendingRecordings }) => !isMissing && pendingRecordings.length === 0)
