// Gives whole files their final names in a library entry, and lists them in its manifest.

import { copyFile, link, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'

import { probeMedia } from '#desktop/timelines/probe-media.js'

import { findPresentOriginal, getDirectoryCopyPath, getPartialPath, listHostClips } from './entry-files.js'
import { computeSampleSha256, isFileIntact } from './file-checks.js'
import { formatProxyName, formatRecordingName, reserveFileName } from './file-names.js'
import { saveManifest } from './manifest.js'

/** Removes the unfinished downloads that an original has made unnecessary. */
export async function removeObsoleteDownloads (entry) {
  const hostClips = listHostClips(entry.manifest.host)
  for (const { recording: { id } } of entry.manifest.files.filter(({ media }) => media)) {
    if (!findPresentOriginal(entry, id)) continue
    const proxyFiles = hostClips.find((clip) => clip.id === id)?.proxyFiles ?? []
    const paths =
      [getDirectoryCopyPath(entry, id), ...[{ id }, ...proxyFiles].map((file) => getPartialPath(entry, file.id))]
    for (const path of paths) await rm(path, { force: true })
  }
}

export function createMediaFiles ({ fileStore, logger }) {
  /** The manifest's list `listName` becomes `otherFiles` and `file`. `clip` is null for a photo. */
  async function storeFile (entry, { path, stem, extension, clip, listName, otherFiles, file }) {
    const { directory, manifest } = entry
    const media = clip && await probeMedia({ fileStore, path, recordedFps: clip.fps }).catch((error) => {
      if (error.syscall) throw error
      logger.warn(`path ${path} is left out of the timelines`, error)
      return null
    })
    const sampleSha256 = await computeSampleSha256(fileStore, path, file)
    const listedNames = otherFiles.map(({ fileName }) => fileName)
    const fileName = await reserveFileName({ directory, stem, extension, listedNames })
    // The manifest is first. After a crash between the two steps the partial file is whole, and is only verified again.
    try {
      const savedEntry = { directory, manifest }
      const files = [...otherFiles, { ...file, fileName, media, sampleSha256 }]
      await saveManifest(savedEntry, { [listName]: files, timelineDirectory: null })
      await rename(path, join(directory, fileName))
      entry.manifest = savedEntry.manifest
      entry.absentFileNames.delete(fileName)
    } catch (error) {
      await rm(join(directory, fileName), { force: true })
      throw error
    }
  }

  /** `file` is as in the manifest, without its `fileName` and `media`. It replaces the record of an absent file. */
  async function addOriginal (entry, { path, file }) {
    const { recording, deviceName } = file
    // A phone and a directory can deliver the same original at once.
    if (findPresentOriginal(entry, recording.id)) return rm(path, { force: true })
    const otherFiles = entry.manifest.files.filter((other) => other.recording.id !== recording.id)
    const { extension, clip } = recording
    const stem = formatRecordingName(recording, deviceName)
    await storeFile(entry, { path, stem, extension, clip, listName: 'files', otherFiles, file })
    await removeObsoleteDownloads(entry)
  }

  /** `clip` is from `listHostClips`, and `file` is one of its `proxyFiles` with its `sha256`. */
  async function addProxyFile (entry, { path, clip, file: catalogFile }) {
    const file = { ...catalogFile, clipId: clip.id }
    if (findPresentOriginal(entry, clip.id)?.media) return rm(path, { force: true })
    const otherFiles = entry.manifest.proxyFiles.filter(({ id }) => id !== file.id)
    const stem = formatProxyName(clip, file)
    // A proxy is at its take's rate.
    const { fps } = clip.take
    await storeFile(entry, { path, stem, extension: 'mp4', clip: { fps }, listName: 'proxyFiles', otherFiles, file })
  }

  /** Resolves to false if the user has moved the file since the last scan. */
  async function linkOriginal (entry, { directory, file: { fileName, media, isRequested, ...file }, recording }) {
    const [sourcePath, path] = [join(directory, fileName), getPartialPath(entry, `link-${recording.id}`)]
    const { sizeBytes } = file.recording
    if (!await isFileIntact(fileStore, sourcePath, file)) return false
    await rm(path, { force: true })
    // FAT and exFAT have no hard links.
    await link(sourcePath, path).catch(() => copyFile(sourcePath, path))
    await addOriginal(entry, { path, file: { ...file, recording: { ...recording, sizeBytes } } })
    return true
  }

  return { addOriginal, addProxyFile, linkOriginal }
}
