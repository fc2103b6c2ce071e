// Gives whole files their final names in a library entry, and lists them in its manifest.

import { copyFile, link, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'

import { probeMedia } from '#desktop/timelines/probe-media.js'

import {
  findIntactOriginal, findPresentOriginal, getDirectoryCopyPath, getPartialPath, listHostClips
} from './entry-files.js'
import { computeSampleSha256, readFileStamp, readMediaStamp } from './file-checks.js'
import { formatProxyName, formatRecordingName, reserveFileName } from './file-names.js'
import { saveManifest } from './manifest.js'

/** Removes the unfinished downloads that an original has made unnecessary. */
export async function removeObsoleteDownloads (entry) {
  const hostClips = listHostClips(entry.manifest.host)
  for (const { recording: { id } } of entry.manifest.files.filter(({ media }) => media)) {
    if (!findIntactOriginal(entry, id)) continue
    const proxyFiles = hostClips.find((clip) => clip.id === id)?.proxyFiles ?? []
    const paths =
      [getDirectoryCopyPath(entry, id), ...[{ id }, ...proxyFiles].map((file) => getPartialPath(entry, file.id))]
    for (const path of paths) await rm(path, { force: true })
  }
}

/** Changes nothing if the manifest no longer lists that file. */
export function saveFileCheck (entry, { fileName, sha256 }, check) {
  const updateFiles = (files) =>
    files.map((file) => file.fileName === fileName && file.sha256 === sha256 ? { ...file, check } : file)
  const { files, proxyFiles } = entry.manifest
  return saveManifest(entry, { files: updateFiles(files), proxyFiles: updateFiles(proxyFiles) })
}

export function createMediaFiles ({ fileStore, logger }) {
  /**
   * The manifest's list `listName` becomes `otherFiles` and `file`. `clip` is null for a photo. `isHashed` means that
   * `file.sha256` was just computed from the bytes at `path`.
   */
  async function storeFile (entry, { path, stem, extension, clip, listName, otherFiles, file, isHashed = true }) {
    const { directory, manifest } = entry
    const media = clip && await probeMedia({ fileStore, path, recordedFps: clip.fps }).catch((error) => {
      if (error.syscall) throw error
      logger.warn(`path ${path} is left out of the timelines`, error)
      return null
    })
    const sampleSha256 = await computeSampleSha256(fileStore, path, file)
    const listedNames = otherFiles.map(({ fileName }) => fileName)
    const fileName = await reserveFileName({ directory, stem, extension, listedNames })
    const [finalPath, savedEntry] = [join(directory, fileName), { directory, manifest }]
    const storedFile = { ...file, fileName, media, sampleSha256 }
    // The manifest is first. After a crash between the two steps the partial file is whole, and is only verified again.
    try {
      await saveManifest(savedEntry, { [listName]: [...otherFiles, storedFile], timelineDirectory: null })
      await rename(path, finalPath)
    } catch (error) {
      await rm(finalPath, { force: true })
      throw error
    }
    // A rename changes the stamp, so the check needs a second write. Without it, the file is only read again.
    const stamp = await readFileStamp(finalPath)
    if (stamp && isHashed) {
      await saveFileCheck(savedEntry, storedFile, { stamp, isHashEqual: true })
        .catch((error) => logger.warn(`the check of path ${finalPath} was not saved`, error))
    }
    entry.manifest = savedEntry.manifest
    if (stamp) entry.stampsByFileName.set(fileName, stamp)
  }

  /** `file` is as in the manifest, without `fileName` and `media`. It replaces an absent or modified one's record. */
  async function addOriginal (entry, { path, file, isHashed }) {
    const { recording, deviceName } = file
    // A phone and a directory can deliver the same original at once.
    if (findIntactOriginal(entry, recording.id)) return rm(path, { force: true })
    const otherFiles = entry.manifest.files.filter((other) => other.recording.id !== recording.id)
    const { extension, clip } = recording
    const stem = formatRecordingName(recording, deviceName)
    await storeFile(entry, { path, stem, extension, clip, listName: 'files', otherFiles, file, isHashed })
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
  async function linkOriginal (entry, { directory, file: sourceFile, recording }) {
    const { fileName, media, isRequested, check, ...file } = sourceFile
    const [sourcePath, path] = [join(directory, fileName), getPartialPath(entry, `link-${recording.id}`)]
    const { sizeBytes } = file.recording
    if (!await readMediaStamp(fileStore, sourcePath, file)) return false
    await rm(path, { force: true })
    // FAT and exFAT have no hard links.
    await link(sourcePath, path).catch(() => copyFile(sourcePath, path))
    await addOriginal(entry, { path, file: { ...file, recording: { ...recording, sizeBytes } }, isHashed: false })
    return true
  }

  return { addOriginal, addProxyFile, linkOriginal }
}
