// Joins the phones' catalogs and the library into groups. A group is one take, a project, or the photos of one day.

import { isReplacementRequested, listHostClips } from '#desktop/library/entry-files.js'
import { formatLocalDate } from '#desktop/library/file-names.js'

import { describeSourceProxies } from './proxy-sources.js'
import { indexRecordings, listSharedRecordings } from './shared-recordings.js'

/**
 * @typedef {object} Group
 * @property {{ id: string, createdAt: string, number: number | null }} header
 * @property {import('#desktop/library/import-library.js').LibraryEntry | null} entry Null before the first import.
 * @property {string | null} hostDeviceId As the cameras know it. Null for a solo take and for photos.
 * @property {{ deviceId: string, deviceName: string, edit: object } | null} host The newest edit, saved or not.
 * @property {object | null} project As in the manifest. A project has no sources.
 * @property {boolean} [hasDeletedTake] The host has deleted a take that the manifest's project has.
 * @property {boolean} isHostListed The catalog of `hostDeviceId` is current.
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
 * @property {import('./proxy-sources.js').SourceProxies} proxies
 * @property {boolean} isListed The phone's catalog is current.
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

function completeSources (group, { listedDeviceIds, originsById, canDownload }) {
  for (const { device, recording } of group.host ? listSharedRecordings(group.host, originsById) : []) {
    findRecordingSource(group, device, recording).recordings.push(recording)
  }
  for (const { deviceId, name, slot, clipIds } of group.host?.edit.cameras ?? []) {
    if (clipIds?.length === 0 && !listHostClips(group.host).some((clip) => clip.deviceId === deviceId)) continue
    const source = findOrAddSource(group, { deviceId, deviceName: name, slot })
    const knownIds = [...source.files.map(({ recording }) => recording), ...source.recordings].map(({ id }) => id)
    source.isMissing = clipIds
      ? clipIds.some((id) => !knownIds.includes(id))
      : knownIds.length === 0 && !listedDeviceIds.includes(deviceId)
  }
  for (const source of group.sources) {
    const importedFiles = source.files.filter((file) => !isReplacementRequested(group.entry, file))
    const importedIds = new Set(importedFiles.map(({ recording }) => recording.id))
    source.isListed = listedDeviceIds.includes(source.deviceId)
    source.pendingRecordings = source.recordings.filter(({ id }) => !importedIds.has(id))
    source.catalogRecordings = source.recordings.map(({ id }) => originsById.get(id).catalogRecording).filter(Boolean)
    source.copiesById =
      new Map(source.pendingRecordings.map(({ id }) => [id, originsById.get(id).copy]).filter(([, copy]) => copy))
    source.proxies = describeSourceProxies(group, source, canDownload)
  }
  group.sources.sort((left, right) => left.slot - right.slot)
}

/** `canDownload` is as in `describeSourceProxies`. @returns {Group[]} Oldest first. */
export function buildGroups ({ entries, catalogs, getDeviceName, canDownload }) {
  const groupsById = new Map()

  function findOrAddGroup (header, entry = null) {
    if (!groupsById.has(header.id)) {
      const { host = null, project = null } = entry?.manifest ?? {}
      groupsById.set(header.id, { header, entry, hostDeviceId: null, host, project, sources: [] })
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
    for (const project of catalog.projects ?? []) {
      const group = findOrAddGroup({ id: project.id, createdAt: project.createdAt, number: null })
      group.project = { ...project, deviceId, deviceName: getDeviceName(deviceId) }
      group.hasDeletedTake =
        group.entry?.manifest.project?.takeIds.some((takeId) => !catalog.edits.some(({ id }) => id === takeId))
    }
  }

  const groups = [...groupsById.values()]
  const listedDeviceIds = catalogs.filter(({ isCurrent }) => isCurrent).map(({ deviceId }) => deviceId)
  const originsById = indexRecordings(groups)
  for (const group of groups) {
    completeSources(group, { listedDeviceIds, originsById, canDownload })
    group.isHostListed = listedDeviceIds.includes(group.hostDeviceId)
  }
  return groups.sort((left, right) => Date.parse(left.header.createdAt) - Date.parse(right.header.createdAt))
}

/** True once every original and the host's edit are imported. */
export const isGroupComplete = ({ entry, hostDeviceId, sources }) => Boolean(entry) && sources.length > 0 &&
  (hostDeviceId === null || entry.manifest.host !== null) &&
  sources.every(({ isMissing, files, pendingRecordings, proxies }) => !isMissing &&
    pendingRecordings.length + proxies.pendingFiles.length === 0 &&
    !files.some((file) => isReplacementRequested(entry, file)))
