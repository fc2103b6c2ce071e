// Paths of, and queries on, the files of one library entry.

import { join } from 'node:path'

import { weakMapMemoize } from '@reduxjs/toolkit'

/**
 * @typedef {object} LibraryEntry
 * @property {string} directory Absolute.
 * @property {object} manifest
 * @property {Map<string, string>} stampsByFileName The result of `readFileStamp` for each listed file and timeline that
 *   is present. The user has moved, deleted or overwritten the others.
 */

export const getPartialPath = ({ directory }, fileId) => join(directory, `incomplete-${fileId}.part`)
/** An original that is being copied from a directory, which its download may overlap. */
export const getDirectoryCopyPath = (entry, recordingId) => getPartialPath(entry, `copy-${recordingId}`)

/** Originals and proxies. */
export const listMediaFiles = ({ files, proxyFiles }) => [...files, ...proxyFiles]

export const isFilePresent = ({ stampsByFileName }, { fileName }) => stampsByFileName.has(fileName)

/** A present file may have been written since its hash was last computed. */
export const isCheckDue = (entry, file) =>
  isFilePresent(entry, file) && entry.stampsByFileName.get(file.fileName) !== file.check?.stamp

/** Present, and not known to be modified. A modified file stays in the timelines, but is no copy of its recording. */
export const isFileIntact = (entry, file) => isFilePresent(entry, file) && file.check?.isHashEqual !== false

export const listAbsentFileNames = (entry, files) =>
  files.filter((file) => !isFilePresent(entry, file)).map(({ fileName }) => fileName)

/** An absent or modified file is fetched again only if the user has imported its group again. */
export const isReplacementRequested = (entry, file) => Boolean(file.isRequested) && !isFileIntact(entry, file)

const createOriginalFinder = (isMatch) => (entry, recordingId) =>
  entry?.manifest.files.find((file) => file.recording.id === recordingId && isMatch(entry, file))

// Both accept a null `entry`.
export const findPresentOriginal = createOriginalFinder(isFilePresent)
export const findIntactOriginal = createOriginalFinder(isFileIntact)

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
