// Reads what the output directory holds now.

import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'

import { AppError } from '#core/foundation/common/app-error.js'

import { listMediaFiles } from './entry-files.js'
import { isFileIntact } from './file-checks.js'
import { readManifest } from './manifest.js'

async function findAbsentFileNames (fileStore, { directory, manifest }) {
  const absentFileNames = new Set()
  for (const file of listMediaFiles(manifest)) {
    if (!await isFileIntact(fileStore, join(directory, file.fileName), file)) absentFileNames.add(file.fileName)
  }
  for (const { fileName } of Object.values(manifest.timelines)) {
    if (!await fileStore.getSizeBytes(join(directory, fileName))) absentFileNames.add(fileName)
  }
  return absentFileNames
}

async function readEntry (fileStore, directory) {
  const entry = { directory, manifest: await readManifest(directory) }
  return entry.manifest && { ...entry, absentFileNames: await findAbsentFileNames(fileStore, entry) }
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

/** Resolves to true if a directory or a known file has gone or come back since that scan. It reads no manifest. */
export async function hasChangedFiles (fileStore, outputDirectory, { entriesById, names }) {
  if (!isDeepStrictEqual(await readdir(outputDirectory).catch(() => []), names)) return true
  for (const entry of entriesById.values()) {
    const absentFileNames = await findAbsentFileNames(fileStore, entry).catch(() => null)
    if (!isDeepStrictEqual(absentFileNames, entry.absentFileNames)) return true
  }
  return false
}
