// Everything about an imported group except its downloads: the host's newest edit, the timelines, and telling each
// phone which recordings now have a copy. Every step starts from the stored state, so a failed one is just repeated.

import { isDeepStrictEqual } from 'node:util'

import { serializeError } from '#core/foundation/common/app-error.js'
import { hasCurrentTimelines } from '#desktop/library/import-library.js'
import { convertFileError } from '#desktop/services/file-store.js'

import { isGroupComplete } from './import-groups.js'

const RETRY_INTERVAL_US = 5e6

export function createGroupSync ({ services: { clock, logger }, hub, library }) {
  const failuresByGroupId = new Map()
  // Catalog objects, so a phone that still reports no copy in its next catalog is told again.
  const confirmedRecordings = new WeakSet()

  function confirmCopies ({ absentFileNames }, { deviceId, files, recordings }) {
    if (!hub.getPeer(deviceId)) return
    const storedIds = new Set(
      files.filter(({ fileName }) => !absentFileNames.has(fileName)).map((file) => file.recording.id)
    )
    for (const recording of recordings) {
      if (recording.hasCopy || !storedIds.has(recording.id) || confirmedRecordings.has(recording)) continue
      confirmedRecordings.add(recording)
      hub.sendCommand(deviceId, 'desktop/confirm-copy', { recordingId: recording.id })
        .catch(() => confirmedRecordings.delete(recording))
    }
  }

  async function saveGroup (group) {
    const { header: { id }, entry, host, sources } = group
    if (!isDeepStrictEqual(host, entry.manifest.host)) await library.saveHostEdit(id, host)
    if (!hasCurrentTimelines(entry)) await library.updateTimelines(id)
    // Without a host's list of clips, only the phones themselves know that nothing is left.
    const isListFinal = host !== null || sources.every(({ isListed }) => isListed)
    if (entry.manifest.isRequested && isListFinal && isGroupComplete(group)) await library.clearRequest(id)
  }

  return {
    getProblem: (groupId) => failuresByGroupId.get(groupId)?.problem ?? null,

    /** Never rejects. */
    async syncGroup (group) {
      const { id } = group.header
      for (const source of group.sources) confirmCopies(group.entry, source)
      if (clock.getMonotonicUs() < failuresByGroupId.get(id)?.retryAtUs) return
      try {
        await saveGroup(group)
        failuresByGroupId.delete(id)
      } catch (error) {
        if (!failuresByGroupId.has(id)) logger[error.syscall ? 'warn' : 'error'](`group ${id} was not updated`, error)
        const problem = serializeError(convertFileError(error))
        failuresByGroupId.set(id, { problem, retryAtUs: clock.getMonotonicUs() + RETRY_INTERVAL_US })
      }
    }
  }
}
