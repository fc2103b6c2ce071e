// Tells each connected phone which of its recordings the library holds, wherever its catalog says otherwise.

import { isCheckDue, isFileIntact } from '#desktop/library/entry-files.js'

function indexFiles (entries) {
  const [listedIds, storedIds] = [new Set(), new Set()]
  for (const entry of entries) {
    for (const file of entry.manifest.files) {
      listedIds.add(file.recording.id)
      // The phone offers to delete what it is told is imported, so only a file with the phone's hash counts.
      if (isFileIntact(entry, file) && !isCheckDue(entry, file) && !file.isUnverified) storedIds.add(file.recording.id)
    }
  }
  return { listedIds, storedIds }
}

function findCorrection ({ id, hasCopy }, { listedIds, storedIds }, isConfirmed) {
  if (storedIds.has(id)) return isConfirmed ? null : 'desktop/confirm-copy'
  // A recording of format version 1 has no `importerIds`, so only the manifest shows whose copy `hasCopy` means.
  const isCountedByPhone = isConfirmed ?? (hasCopy && listedIds.has(id))
  return isCountedByPhone ? 'desktop/retract-copy' : null
}

export function createCopyReporter ({ hub, library, listCatalogs, getLocalDeviceId }) {
  // What was sent since a catalog was read. Its objects are the keys, so the next catalog replaces these entries.
  const isConfirmedByRecording = new WeakMap()

  return function reportCopies () {
    const fileIndex = indexFiles(library.listEntries())
    for (const { deviceId, catalog } of listCatalogs().filter(({ deviceId }) => hub.getPeer(deviceId))) {
      for (const recording of catalog.recordings) {
        const isConfirmed = isConfirmedByRecording.get(recording) ?? recording.importerIds?.includes(getLocalDeviceId())
        const type = findCorrection(recording, fileIndex, isConfirmed)
        if (!type) continue
        isConfirmedByRecording.set(recording, type === 'desktop/confirm-copy')
        hub.sendCommand(deviceId, type, { recordingId: recording.id })
          .catch(() => isConfirmedByRecording.delete(recording))
      }
    }
  }
}
