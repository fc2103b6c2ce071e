// Reads what the output directory holds now.

import { readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'

import { AppError } from '#core/foundation/common/app-error.js'
import { ignoreMissingPath } from '#desktop/services/file-store.js'

import { listMediaFiles } from './entry-files.js'
import { readManifest } from './manifest.js'

async function findAbsentFileNames (fileStore, { directory, manifest }) {
  const absentFileNames = new Set()
  for (const file of listMediaFiles(manifest)) {
    const sizeBytes = await fileStore.getSizeBytes(join(directory, file.fileName))
    // Premiere appends its own metadata to a file, so a longer one still counts.
    if (sizeBytes === null || sizeBytes < (file.recording ?? file).sizeBytes) absentFileNames.add(file.fileName)
  }
  return absentFileNames
}

async function readEntry (fileStore, directory) {
  const entry = { directory, manifest: await readManifest(directory) }
  return entry.manifest && { ...entry, absentFileNames: await findAbsentFileNames(fileStore, entry) }
}

/** Resolves to a Map from group id to LibraryEntry. */
export async function readEntries ({ fileStore, outputDirectory, onError }) {
  const entriesById = new Map()
  for (const name of await readdir(outputDirectory).catch(ignoreMissingPath) ?? []) {
    const entry = await readEntry(fileStore, join(outputDirectory, name)).catch((cause) => {
      // A volume's own directories, such as its trash, refuse access.
      if (cause.code === 'EACCES' || cause.code === 'EPERM') return
      onError(new AppError('import/unreadable-manifest', `directory ${name}: ${cause.message}`, { params: { name } }))
    })
    // Of a directory and its copy, the first by name is used.
    if (entry && !entriesById.has(entry.manifest.header.id)) entriesById.set(entry.manifest.header.id, entry)
  }
  return entriesById
}

/** Resolves to true if a directory or a file of `entries` has gone or come back. It reads no manifest. */
export async function hasChangedFiles (fileStore, entries) {
  for (const entry of entries) {
    if (await fileStore.getSizeBytes(entry.directory) === null) return true
    if (!isDeepStrictEqual(await findAbsentFileNames(fileStore, entry), entry.absentFileNames)) return true
  }
  return false
}
