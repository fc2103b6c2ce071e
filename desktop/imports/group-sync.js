// Everything about an imported group except its downloads: the host's newest edit, the timelines, and telling each
// phone which recordings now have a copy. Every step starts from the stored state, so a failed one is just repeated.

import { isDeepStrictEqual } from 'node:util'

import { serializeError } from '#core/foundation/common/app-error.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { hasCurrentTimelines } from '#desktop/library/import-library.js'
import { convertFileError } from '#desktop/services/file-store.js'

import { isGroupComplete } from './import-groups.js'

const RETRY_BACKOFF = { minMs: 5000, maxMs: 5000 }

/** `enqueueTask` orders its writes with the user's requests. */
export function createGroupSync ({ clock, logger, hub, library, listGroups, enqueueTask }) {
  const problemsByGroupId = new Map()
  // Catalog objects, so a phone that still reports no copy in its next catalog is told again.
  const confirmedRecordings = new WeakSet()

  function confirmCopies ({ absentFileNames }, { deviceId, files, catalogRecordings }) {
    if (!hub.getPeer(deviceId)) return
    const storedIds = new Set(
      files.filter(({ fileName }) => !absentFileNames.has(fileName)).map((file) => file.recording.id)
    )
    for (const recording of catalogRecordings) {
      if (recording.hasCopy || !storedIds.has(recording.id) || confirmedRecordings.has(recording)) continue
      confirmedRecordings.add(recording)
      hub.sendCommand(deviceId, 'desktop/confirm-copy', { recordingId: recording.id })
        .catch(() => confirmedRecordings.delete(recording))
    }
  }

  /** Returns the function that makes the group's next write, or null if it is up to date. */
  function findNextWrite (group) {
    const { header: { id }, entry, host, sources } = group
    if (!isDeepStrictEqual(host, entry.manifest.host)) return () => library.saveHostEdit(id, host)
    const source = entry.manifest.isRequested && sources.find(({ copiesById }) => copiesById.size > 0)
    if (source) {
      const recording = source.pendingRecordings.find((other) => source.copiesById.has(other.id))
      return () => library.linkFile(id, { ...source.copiesById.get(recording.id), recording })
    }
    if (!hasCurrentTimelines(entry)) return () => library.updateTimelines(id)
    // Without a host's list of clips, only the phones themselves know that nothing is left.
    const isListFinal = host !== null || sources.every(({ isListed }) => isListed)
    return entry.manifest.isRequested && isListFinal && isGroupComplete(group) ? () => library.clearRequest(id) : null
  }

  const listImportedGroups = () => listGroups().filter(({ entry }) => entry)

  const scheduler = createJobScheduler({
    clock,
    logger,
    backoff: RETRY_BACKOFF,
    listJobs: () =>
      listImportedGroups().filter(findNextWrite).map(({ header }) => ({ key: header.id, queueId: 'library' })),
    runJob: ({ key: groupId }) => enqueueTask(async () => {
      const group = listImportedGroups().find(({ header }) => header.id === groupId)
      if (group) await findNextWrite(group)?.()
      problemsByGroupId.delete(groupId)
    }),
    onFailure ({ key: groupId }, error) {
      if (!error.syscall && !problemsByGroupId.has(groupId)) logger.error(`group ${groupId} was not updated`, error)
      problemsByGroupId.set(groupId, serializeError(convertFileError(error)))
    }
  })

  return {
    getProblem: (groupId) => problemsByGroupId.get(groupId) ?? null,

    syncGroups () {
      for (const group of listImportedGroups()) {
        for (const source of group.sources) confirmCopies(group.entry, source)
        if (problemsByGroupId.has(group.header.id) && !findNextWrite(group)) problemsByGroupId.delete(group.header.id)
      }
      scheduler.requestUpdate()
    },
    dispose: scheduler.dispose
  }
}
