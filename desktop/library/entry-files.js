// Paths of, and queries on, the files of one library entry.

import { join } from 'node:path'

import { weakMapMemoize } from '@reduxjs/toolkit'

/**
 * @typedef {object} LibraryEntry
 * @property {string} directory Absolute.
 * @property {object} manifest
 * @property {Set<string>} absentFileNames Imported files and timelines that the user has since moved or deleted.
 */

export const getPartialPath = ({ directory }, fileId) => join(directory, `incomplete-${fileId}.part`)
/** An original that is being copied from a directory, which its download may overlap. */
export const getDirectoryCopyPath = (entry, recordingId) => getPartialPath(entry, `copy-${recordingId}`)

/** Originals and proxies. */
export const listMediaFiles = ({ files, proxyFiles }) => [...files, ...proxyFiles]

export const isFilePresent = ({ absentFileNames }, { fileName }) => !absentFileNames.has(fileName)

export const listAbsentFileNames = (entry, files) =>
  files.filter((file) => !isFilePresent(entry, file)).map(({ fileName }) => fileName)

/** An absent file is fetched again only if its group was imported again without it. */
export const isReplacementRequested = (entry, file) => Boolean(file.isRequested) && !isFilePresent(entry, file)

/** Accepts a null `entry`. */
export const findPresentOriginal = (entry, recordingId) =>
  entry?.manifest.files.find((file) => file.recording.id === recordingId && isFilePresent(entry, file))

/**
 * Returns the proxy files that the timelines use for a clip, in order. There are none if its original is present and
 * readable, or if one of them is not. Accepts a null `entry`.
 */
export function listUsedProxyFiles (entry, clipId) {
  if (!entry || findPresentOriginal(entry, clipId)?.media) return []
  const findFile = (isPartial) => entry.manifest.proxyFiles.findLast((file) =>
    file.clipId === clipId && file.isPartial === isPartial && file.media && isFilePresent(entry, file))
  const lastFile = findFile(false)
  const files = lastFile?.startMs > 0 ? [findFile(true), lastFile] : [lastFile]
  return files.every(Boolean) ? files : []
}

const listEditClips = weakMapMemoize((edit, hostDeviceId) => edit.clipFiles.flatMap((clip) => {
  const { id, number, createdAt, fps, startTC, cameras, clipPlacements } = edit
  const camera = cameras.find(({ deviceId }) => deviceId === clip.deviceId)
  const placement = clipPlacements?.find((other) => other.id === clip.id)
  if (!camera || !placement) return []
  const take = { id, number, createdAt, hostDeviceId, slot: camera.slot, fps, startTC }
  return { ...clip, ...placement, camera, take }
}))

/** Returns each of an edit's `clipFiles` with its placement, its `camera` and its `take`. Accepts a null `host`. */
export const listHostClips = (host) => host?.edit.clipFiles ? listEditClips(host.edit, host.deviceId) : []
