// Keeps the host's edit and the timelines of each imported group current. Every step starts from the stored state, so a
// failed one is just repeated.

import { isDeepStrictEqual } from 'node:util'

import { serializeError } from '#core/foundation/common/app-error.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'

import { isGroupComplete } from './import-groups.js'

const RETRY_BACKOFF = { minMs: 5000, maxMs: 5000 }

/** `enqueueTask` orders its writes with the user's requests. */
export function createGroupSync ({ clock, logger, library, listGroups, enqueueTask }) {
  const problemsByGroupId = new Map()

  /** Returns the function that makes the group's next write, or null if it is up to date. */
  function findNextWrite (group) {
    const { header: { id }, entry, host, project, sources, hasDeletedTake } = group
    if (!isDeepStrictEqual([host, project], [entry.manifest.host, entry.manifest.project])) {
      // A take may be deleted only to free the phone's storage. The timelines that have it are unlisted, and so kept.
      return () => library.saveTimelineInputs(id, { host, project, ...hasDeletedTake && { timelines: {} } })
    }
    const source = entry.manifest.isRequested && sources.find(({ copiesById }) => copiesById.size > 0)
    if (source) {
      const recording = source.pendingRecordings.find((other) => source.copiesById.has(other.id))
      return () => library.linkOriginal(id, { ...source.copiesById.get(recording.id), recording })
    }
    if (!library.hasCurrentTimelines(entry)) return () => library.updateTimelines(id)
    // Without a host's list of clips, only the phones themselves know that nothing is left.
    const isListFinal = host !== null || sources.every(({ isListed }) => isListed)
    // A project's takes have requests of their own.
    const isFinished = project !== null || (isListFinal && isGroupComplete(group))
    return entry.manifest.isRequested && isFinished ? () => library.clearRequest(id) : null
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
      problemsByGroupId.set(groupId, serializeError(library.convertWriteError(error)))
    }
  })

  return {
    getProblem: (groupId) => problemsByGroupId.get(groupId) ?? null,

    syncGroups () {
      for (const group of listImportedGroups()) {
        if (problemsByGroupId.has(group.header.id) && !findNextWrite(group)) problemsByGroupId.delete(group.header.id)
      }
      scheduler.requestUpdate()
    },
    dispose: scheduler.dispose
  }
}
