// Reads what the output directory holds now.

import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'

import { AppError } from '#core/foundation/common/app-error.js'

import { listMediaFiles } from './entry-files.js'
import { readFileStamp, readMediaStamp } from './file-checks.js'
import { readManifest } from './manifest.js'

/** Resolves to the `stampsByFileName` of an entry. */
export async function readEntryStamps (fileStore, { directory, manifest }) {
  const stampsByFileName = new Map()
  const addStamp = (fileName, stamp) => stamp && stampsByFileName.set(fileName, stamp)
  for (const file of listMediaFiles(manifest)) {
    addStamp(file.fileName, await readMediaStamp(fileStore, join(directory, file.fileName), file))
  }
  for (const { fileName } of Object.values(manifest.timelines)) {
    addStamp(fileName, await readFileStamp(join(directory, fileName), 1))
  }
  return stampsByFileName
}

async function readEntry (fileStore, directory) {
  const entry = { directory, manifest: await readManifest(directory) }
  return entry.manifest && { ...entry, stampsByFileName: await readEntryStamps(fileStore, entry) }
}

/**
 * Resolves to `{ entriesById, names, errors }`: a Map from group id to LibraryEntry, every name in `outputDirectory`,
 * and an error for whatever could not be read.
 */
export async function scanOutputDirectory (fileStore, outputDirectory) {
  const entriesById = new Map()
  const errors = []
  const names = await readdir(outputDirectory).catch((error) => { errors.push(error) }) ?? []
  for (const name of names) {
    const entry = await readEntry(fileStore, join(outputDirectory, name)).catch(({ code, message }) => {
      // A volume's own directories, such as its trash, refuse access.
      if (code === 'EACCES' || code === 'EPERM') return
      errors.push(new AppError('import/unreadable-manifest', `directory ${name}: ${message}`, { params: { name } }))
    })
    if (!entry) continue
    // The manifest of a copied directory still names its source, which is preferred. Otherwise the first is used.
    const duplicate = entriesById.get(entry.manifest.header.id)
    if (!duplicate || duplicate.manifest.timelineDirectory === entry.directory) {
      entriesById.set(entry.manifest.header.id, entry)
    }
  }
  return { entriesById, names, errors }
}

/** Resolves to true if a directory or a known file has gone, changed or come back. It reads no manifest. */
export async function hasChangedFiles (fileStore, outputDirectory, { entriesById, names }) {
  if (!isDeepStrictEqual(await readdir(outputDirectory).catch(() => []), names)) return true
  for (const entry of entriesById.values()) {
    const stampsByFileName = await readEntryStamps(fileStore, entry).catch(() => null)
    if (!isDeepStrictEqual(stampsByFileName, entry.stampsByFileName)) return true
  }
  return false
}
