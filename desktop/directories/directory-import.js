// Copies originals from a directory that the user names into their takes. A file is matched by its length and hash and
// is never parsed before that, so its name and its format do not matter.

import { rm } from 'node:fs/promises'
import { join } from 'node:path'

import { AppError, logError, serializeError } from '#core/foundation/common/app-error.js'
import { computeFileFingerprint } from '#core/foundation/storage/file-fingerprint.js'
import { findIntactOriginal, getDirectoryCopyPath } from '#desktop/library/entry-files.js'
import { assertFreeBytes } from '#desktop/library/output-directory.js'

import { copyFileWithHash, listDirectoryFiles, resolveTypedPath } from './directory-files.js'
import { indexKnownOriginals } from './known-originals.js'

const MAX_NAME_COUNT = 500

export function createDirectoryImport ({ crypto, fileStore, logger, library, listGroups, onImported }) {
  let state = null
  let abortController = null
  let lastRun = null

  const readFingerprint = (path, sizeBytes) =>
    computeFileFingerprint({ crypto, mediaStore: fileStore, path, sizeBytes }).catch(() => null)

  function findImportedPath ({ group, recording }) {
    const entry = library.findEntry(group.header.id)
    const file = findIntactOriginal(entry, recording.id)
    return file && join(entry.directory, file.fileName)
  }

  /** Resolves to false if the whole file differs from the one that was imported before. */
  async function copyOriginal ({ path: sourcePath, name, sizeBytes }, original, signal) {
    const { group, deviceId, deviceName, recording, fingerprint } = original
    const path = getDirectoryCopyPath(group.entry, recording.id)
    const activeFile = state.activeFile = { name, copiedBytes: 0, totalBytes: sizeBytes }
    try {
      await assertFreeBytes(fileStore, group.entry.directory, sizeBytes)
      const onProgress = (byteCount) => { activeFile.copiedBytes += byteCount }
      const sha256 = await copyFileWithHash({ sourcePath, targetPath: path, signal, onProgress })
      if (activeFile.copiedBytes !== sizeBytes || sha256 !== (original.sha256 ?? sha256)) return false
      // The fingerprint of a small file covers all of it.
      const isVerified = [original.sha256, fingerprint?.sha256].includes(sha256)
      const file = { deviceId, deviceName, recording, sha256, ...!isVerified && { isUnverified: true } }
      await library.addOriginal(group.header.id, { path, file })
      return true
    } finally {
      state.activeFile = null
      await rm(path, { force: true })
    }
  }

  /** Resolves to the file's outcome. `candidates` are the KnownOriginals of its length. */
  async function importFile (file, candidates, signal) {
    if (file.sizeBytes === null) return 'unreadable'
    if (!candidates) return 'unmatched'
    const fingerprint = await readFingerprint(file.path, file.sizeBytes)
    if (!fingerprint) return 'unreadable'
    let outcome = 'unmatched'
    for (const original of candidates) {
      const importedPath = findImportedPath(original)
      // Without either fingerprint, `copyOriginal` compares the whole file's hash.
      const expected = original.fingerprint ?? (importedPath && await readFingerprint(importedPath, file.sizeBytes))
      if (expected && expected.sha256 !== fingerprint.sha256) continue
      if (importedPath) outcome = 'alreadyImported'
      else if (!original.group.entry) outcome = outcome === 'unmatched' ? 'takeNotImported' : outcome
      else if (await copyOriginal(file, original, signal)) return 'added'
    }
    return outcome
  }

  async function importFiles (rootPath, signal) {
    await library.scanEntries()
    const files = await listDirectoryFiles({ rootPath, signal })
    const originalsBySize = indexKnownOriginals(listGroups())
    for (const file of files) {
      signal.throwIfAborted()
      const outcome = await importFile(file, originalsBySize.get(file.sizeBytes), signal).catch((error) => {
        if (error.code === 'import/unreadable-source') return 'unreadable'
        throw error
      })
      const result = state.resultsByOutcome[outcome] ??= { count: 0, names: [] }
      if (++result.count <= MAX_NAME_COUNT) result.names.push(file.name)
      if (outcome === 'added') onImported()
    }
  }

  async function runImport (path) {
    const { signal } = abortController = new AbortController()
    state = { path, phase: 'running', activeFile: null, resultsByOutcome: {}, problem: null }
    try {
      await importFiles(path, signal)
      state.phase = 'finished'
    } catch (error) {
      state.phase = 'stopped'
      if (signal.aborted) return
      const importError = library.convertWriteError(error)
      state.problem = serializeError(importError)
      logError(logger, `path ${path} was not imported`, importError)
    }
  }

  async function stopDirectoryImport () {
    abortController?.abort()
    await lastRun
  }

  return {
    /** The running or the last import, or null. */
    getDirectoryImport: () => structuredClone(state),
    stopDirectoryImport,

    /** Resolves once the import has started. Rejects with `import/invalid-directory` or `import/directory-busy`. */
    async importDirectory (text) {
      const path = await resolveTypedPath(text)
      if (state?.phase === 'running') throw new AppError('import/directory-busy', `path ${state.path} is being read`)
      lastRun = runImport(path)
    }
  }
}
