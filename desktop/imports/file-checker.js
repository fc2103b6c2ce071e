// Hashes each imported file whose stamp has changed, one at a time, and stores whether it is still the same. It reads
// outside the library's queue, so a large file delays no import.

import { join } from 'node:path'

import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { isCheckDue, listMediaFiles } from '#desktop/library/entry-files.js'
import { computeImportedSha256 } from '#desktop/library/file-checks.js'

export function createFileChecker ({ clock, fileStore, logger, library, listCatalogs, onChecked }) {
  /** By job key, until they are saved, so that a directory that cannot be written is not read at every retry. */
  const unsavedHashesByKey = new Map()

  const listEntryJobs = (entry) => listMediaFiles(entry.manifest).filter((file) => isCheckDue(entry, file))
    .map((file) => {
      const [path, stamp] = [join(entry.directory, file.fileName), entry.stampsByFileName.get(file.fileName)]
      return { key: `${path} ${stamp}`, queueId: 'checks', groupId: entry.manifest.header.id, path, stamp, file }
    })

  /** The files that a phone still has come first, because it cannot offer to delete them until they are checked. */
  function listJobs () {
    const jobs = library.listEntries().flatMap(listEntryJobs)
    if (jobs.length < 2) return jobs
    const listedIds = new Set(listCatalogs().flatMap(({ catalog }) => catalog.recordings.map(({ id }) => id)))
    const isListed = ({ file }) => listedIds.has(file.recording?.id)
    return jobs.sort((left, right) => isListed(right) - isListed(left))
  }

  async function runJob ({ key, groupId, path, stamp, file }, signal) {
    const sha256 = unsavedHashesByKey.get(key) ?? await computeImportedSha256(fileStore, path, file, signal)
    unsavedHashesByKey.set(key, sha256)
    await library.saveFileCheck(groupId, file, { stamp, isHashEqual: sha256 === file.sha256 })
    unsavedHashesByKey.delete(key)
    onChecked()
  }

  return createJobScheduler({ clock, logger, listJobs, runJob })
}
