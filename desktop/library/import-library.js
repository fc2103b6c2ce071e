// The output directory: one directory for each group, with its files, timelines and manifest. Changes run one at a
// time. Nothing is replaced or deleted that the companion did not write itself.

import { rmdir } from 'node:fs/promises'
import { join } from 'node:path'

import { AppError } from '#core/foundation/common/app-error.js'
import { createSerialQueue } from '#core/foundation/common/serial-queue.js'

import { findPresentOriginal, isFileIntact } from './entry-files.js'
import { formatGroupName, reserveDirectoryName } from './file-names.js'
import { hasChangedFiles, readEntryStamps, scanOutputDirectory } from './library-scan.js'
import { buildManifest, saveManifest } from './manifest.js'
import { createMediaFiles, removeObsoleteDownloads, saveFileCheck } from './media-files.js'
import { openOutputDirectory } from './output-directory.js'
import { computeTimelineKey, writeTimelines } from './timeline-files.js'

/** An absent file stays listed, so that it counts again if the user moves it back. */
function saveRequest (entry, isRequested) {
  const markFiles = (files) => files.map(({ isRequested: wasRequested, ...file }) =>
    isRequested && !isFileIntact(entry, file) ? { ...file, isRequested } : file)
  const { files, proxyFiles } = entry.manifest
  return saveManifest(entry, {
    isRequested,
    files: markFiles(files),
    proxyFiles: markFiles(proxyFiles),
    ...isRequested && { timelineDirectory: null }
  })
}

/** A file that differs from the phone's is reported and stays on disk, unlisted, and the phone's is requested. */
async function verifyOriginal (entry, { recordingId, sha256 }, onError) {
  const original = findPresentOriginal(entry, recordingId)
  if (!original?.isUnverified) return
  const { files } = entry.manifest
  const index = files.indexOf(original)
  const { isUnverified, ...file } = original
  if (file.sha256 === sha256) return saveManifest(entry, { files: files.with(index, file) })
  await saveManifest(entry, { files: files.toSpliced(index, 1), isRequested: true, timelineDirectory: null })
  const message = `fileName ${file.fileName} has sha256 ${file.sha256}, expected ${sha256}`
  onError(new AppError('import/damaged-original', message, { params: { name: file.fileName } }))
}

/** `onScanned` gets the errors of each scan, which replace those of the one before. */
export async function openImportLibrary ({ fileStore, logger, outputDirectory, onError, onScanned }) {
  const { enqueueTask } = createSerialQueue()
  const convertWriteError = await openOutputDirectory(outputDirectory)
  const mediaFiles = createMediaFiles({ fileStore, logger })
  let entriesById = new Map()
  let names = []

  const listEntries = () => [...entriesById.values()]

  async function scanEntries () {
    const scan = await scanOutputDirectory(fileStore, outputDirectory)
    entriesById = scan.entriesById
    names = scan.names
    onScanned(scan.errors.map(convertWriteError))
  }

  const hasCurrentTimelines = (entry) => entry.manifest.timelineDirectory === entry.directory &&
    entry.manifest.timelineKey === computeTimelineKey(entry, entriesById)

  async function createEntry ({ header, host, project }) {
    const name = await reserveDirectoryName({ directory: outputDirectory, stem: formatGroupName(header, project) })
    const directory = join(outputDirectory, name)
    const entry = { directory, manifest: buildManifest(header), stampsByFileName: new Map() }
    await saveManifest(entry, { isRequested: true, host, project }).catch(async (error) => {
      await rmdir(directory)
      throw error
    })
    entriesById.set(header.id, entry)
  }

  async function updateTimelines (entry) {
    if (hasCurrentTimelines(entry)) return
    const timelineKey = computeTimelineKey(entry, entriesById)
    const timelines = await writeTimelines(entry, entriesById)
    entry.stampsByFileName = await readEntryStamps(fileStore, { ...entry, manifest: { ...entry.manifest, timelines } })
    await saveManifest(entry, { timelines, timelineKey, timelineDirectory: entry.directory })
  }

  async function linkOriginal (entry, copy) {
    // A verification or a check can replace the file's record while this task waits.
    const isListed = listEntries().some(({ manifest }) => manifest.files.includes(copy.file))
    if (isListed && !await mediaFiles.linkOriginal(entry, copy)) await scanEntries()
  }

  const createEntryTask = (task) => (groupId, ...args) => enqueueTask(() => {
    if (entriesById.has(groupId)) return task(entriesById.get(groupId), ...args)
    throw Object.assign(new Error(`group ${groupId} has no directory`), { code: 'ENOENT', syscall: 'open' })
  })

  await scanEntries()
  return {
    /** @returns {import('./entry-files.js').LibraryEntry[]} */
    listEntries,
    findEntry: (groupId) => entriesById.get(groupId) ?? null,
    hasCurrentTimelines,
    convertWriteError,
    waitForWrites: () => enqueueTask(() => {}),
    /** Reads the output directory again, and so finds what the user renamed, moved or deleted. */
    scanEntries: () => enqueueTask(scanEntries),
    /** Scans only if a directory or a known file has gone, changed or come back. */
    checkFiles: () => enqueueTask(async () => {
      if (await hasChangedFiles(fileStore, outputDirectory, { entriesById, names })) await scanEntries()
    }),
    /** Creates the group's directory if needed. A file that is absent or modified is fetched again. */
    requestImport: (group) => enqueueTask(() =>
      entriesById.has(group.header.id) ? saveRequest(entriesById.get(group.header.id), true) : createEntry(group)),
    clearRequest: createEntryTask((entry) => saveRequest(entry, false)),
    /** `changes` has the manifest's `host`, `project`, `gains` or `timelines`. */
    saveTimelineInputs:
      createEntryTask((entry, changes) => saveManifest(entry, { ...changes, timelineDirectory: null })),
    saveThumbnail: createEntryTask((entry, thumbnailBase64) => saveManifest(entry, { thumbnailBase64 })),
    addOriginal: createEntryTask(mediaFiles.addOriginal),
    addProxyFile: createEntryTask(mediaFiles.addProxyFile),
    /** Adds a recording from the `directory` of another group, with no download. */
    linkOriginal: createEntryTask(linkOriginal),
    /** Covers every group that has the recording, so that none gets a damaged file back from another. */
    verifyOriginal: (recordingHash) => enqueueTask(async () => {
      for (const entry of listEntries()) await verifyOriginal(entry, recordingHash, onError)
    }),
    saveFileCheck: createEntryTask(async (entry, file, check) => {
      // The file may have been written again while it was read, and `check` is then already out of date.
      entry.stampsByFileName = await readEntryStamps(fileStore, entry)
      await saveFileCheck(entry, file, check)
    }),
    removeObsoleteDownloads: createEntryTask(removeObsoleteDownloads),
    updateTimelines: createEntryTask(updateTimelines)
  }
}
