// The output directory: one directory for each group, with its files, timelines and manifest. Changes run one at a
// time. Nothing is replaced or deleted that the companion did not write itself.

import { copyFile, link, readdir, rename, rm, rmdir } from 'node:fs/promises'
import { join } from 'node:path'

import { AppError } from '#core/foundation/common/app-error.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'
import { ignoreMissingPath } from '#desktop/services/file-store.js'
import { probeMedia } from '#desktop/timelines/probe-media.js'

import { formatGroupName, formatRecordingName, reserveDirectoryName, reserveFileName } from './file-names.js'
import { buildManifest, readManifest, writeManifest } from './manifest.js'
import { writeTimelines } from './timeline-files.js'

/**
 * @typedef {object} LibraryEntry
 * @property {string} directory Absolute.
 * @property {object} manifest
 * @property {Set<string>} absentFileNames Imported files that the user has since moved or deleted.
 */

export const getPartialPath = ({ directory }, recordingId) => join(directory, `incomplete-${recordingId}.part`)
export const hasCurrentTimelines = ({ directory, manifest }) => manifest.timelineDirectory === directory

export function createImportLibrary ({ fileStore, logger, outputDirectory, onError }) {
  const { enqueueTask } = createSerialQueue()
  let entriesById = new Map()

  async function readEntry (directory) {
    const manifest = await readManifest(directory)
    if (!manifest) return null
    const absentFileNames = new Set()
    for (const { fileName, recording } of manifest.files) {
      // Premiere appends its own metadata to a file, so a longer one still counts.
      if (await fileStore.getSizeBytes(join(directory, fileName)) < recording.sizeBytes) absentFileNames.add(fileName)
    }
    return { directory, manifest, absentFileNames }
  }

  async function scanEntries () {
    const nextEntriesById = new Map()
    for (const name of await readdir(outputDirectory).catch(ignoreMissingPath) ?? []) {
      const entry = await readEntry(join(outputDirectory, name)).catch((cause) => {
        // A volume's own directories, such as its trash, refuse access.
        if (cause.code === 'EACCES' || cause.code === 'EPERM') return
        onError(new AppError('import/unreadable-manifest', `directory ${name}: ${cause.message}`, { params: { name } }))
      })
      // Of a directory and its copy, the first by name is used.
      if (entry && !nextEntriesById.has(entry.manifest.header.id)) nextEntriesById.set(entry.manifest.header.id, entry)
    }
    entriesById = nextEntriesById
  }

  async function saveManifest (entry, changes) {
    const manifest = { ...entry.manifest, ...changes }
    await writeManifest(entry.directory, manifest)
    entry.manifest = manifest
  }

  async function createEntry (header) {
    const name = await reserveDirectoryName({ directory: outputDirectory, stem: formatGroupName(header) })
    const directory = join(outputDirectory, name)
    const entry = { directory, manifest: buildManifest(header), absentFileNames: new Set() }
    await saveManifest(entry, { isRequested: true }).catch(async (error) => {
      await rmdir(directory)
      throw error
    })
    entriesById.set(header.id, entry)
  }

  async function requestImport (header) {
    const entry = entriesById.get(header.id)
    if (!entry) return createEntry(header)
    const files = entry.manifest.files.filter(({ fileName }) => !entry.absentFileNames.has(fileName))
    await saveManifest(entry, { files, isRequested: true, timelineDirectory: null })
    entry.absentFileNames.clear()
  }

  async function addFile (entry, file) {
    const { directory, manifest } = entry
    const { recording, deviceName } = file
    const path = getPartialPath(entry, recording.id)
    const media = recording.clip && await probeMedia({ fileStore, path }).catch((error) => {
      if (error.syscall) throw error
      logger.warn(`recording ${recording.id} is left out of the timelines`, error)
      return null
    })
    const stem = formatRecordingName(recording, deviceName)
    const fileName = await reserveFileName({ directory, stem, extension: recording.extension })
    // The manifest is first. After a crash between the two steps the partial file is whole, and is only verified again.
    try {
      await saveManifest(entry, { files: [...manifest.files, { ...file, fileName, media }], timelineDirectory: null })
      await rename(path, join(directory, fileName))
    } catch (error) {
      entry.manifest = manifest
      await rm(join(directory, fileName))
      throw error
    }
  }

  async function linkFile (entry, { directory, file: { fileName, media, ...file }, recording }) {
    const [sourcePath, path] = [join(directory, fileName), getPartialPath(entry, recording.id)]
    // The user may have moved the file since the last scan, and it is then downloaded instead.
    if (await fileStore.getSizeBytes(sourcePath) < file.recording.sizeBytes) return scanEntries()
    await rm(path, { force: true })
    // FAT and exFAT have no hard links.
    await link(sourcePath, path).catch(() => copyFile(sourcePath, path))
    await addFile(entry, { ...file, recording: { ...recording, sizeBytes: file.recording.sizeBytes } })
  }

  async function updateTimelines (entry) {
    if (hasCurrentTimelines(entry)) return
    await saveManifest(entry, { timelines: await writeTimelines(entry), timelineDirectory: entry.directory })
  }

  const createEntryTask = (task) => (groupId, ...args) => enqueueTask(() => {
    if (entriesById.has(groupId)) return task(entriesById.get(groupId), ...args)
    throw new AppError('import/write-failed', `group ${groupId} has no directory`)
  })

  return {
    /** @returns {LibraryEntry[]} */
    listEntries: () => [...entriesById.values()],
    /** Reads the output directory again, and so finds what the user renamed, moved or deleted. */
    scanEntries: () => enqueueTask(scanEntries),
    /** Creates the group's directory if needed. A file that is no longer there counts as not imported again. */
    requestImport: (header) => enqueueTask(() => requestImport(header)),
    clearRequest: createEntryTask((entry) => saveManifest(entry, { isRequested: false })),
    saveHostEdit: createEntryTask((entry, host) => saveManifest(entry, { host, timelineDirectory: null })),
    /** Gives a verified partial file its final name. */
    addFile: createEntryTask(addFile),
    /** Adds a recording from the `directory` of another group, with no download. */
    linkFile: createEntryTask(linkFile),
    updateTimelines: createEntryTask(updateTimelines)
  }
}
