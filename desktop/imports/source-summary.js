// One phone's part of a group as the page shows it: its originals, and the host's proxies that stand in for them.

import { sumValues } from '#core/foundation/common/numbers.js'
import { isCheckDue, isFileIntact, isFilePresent, isReplacementRequested } from '#desktop/library/entry-files.js'

const sumSizes = (files) => sumValues(files, ({ sizeBytes }) => sizeBytes)

export const computeSecondsLeft = (remainingBytes, bytesPerSecond) =>
  bytesPerSecond > 0 ? Math.ceil(Math.max(0, remainingBytes) / bytesPerSecond) : null

function getDownloadStatus ({ isRequested, isConnected, isActive, problem }) {
  if (!isRequested) return isConnected ? 'available' : 'missing'
  if (!isConnected) return isActive ? 'disconnected' : 'missing'
  if (problem) return 'failed'
  return isActive ? 'importing' : 'queued'
}

/** `idleStatus` is the status if nothing has to be downloaded from `deviceId`, and otherwise null. */
function summarizeFiles ({ group, hub, imports }, { deviceId, importedFiles, pendingFiles, idleStatus }) {
  const queue = imports.getQueue(deviceId)
  const problem = pendingFiles.map(({ id }) => queue.getProblem(id)).find(Boolean)
  const status = idleStatus ?? getDownloadStatus({
    problem,
    isRequested: group.entry?.manifest.isRequested,
    isConnected: hub.getPeer(deviceId) !== null,
    isActive: pendingFiles.some(({ id }) => queue.isJobActive(group.header.id, id))
  })
  const totalBytes = sumSizes(importedFiles) + sumSizes(pendingFiles)
  const receivedBytes = sumSizes(importedFiles) + sumValues(pendingFiles, ({ id }) => queue.getReceivedBytes(id))
  const bytesPerSecond = status === 'importing' ? queue.getBytesPerSecond() : 0

  return {
    deviceId,
    status,
    problem: status === 'failed' ? problem : null,
    fileCount: importedFiles.length + pendingFiles.length,
    totalBytes,
    receivedBytes,
    bytesPerSecond,
    secondsLeft: computeSecondsLeft(totalBytes - receivedBytes, bytesPerSecond)
  }
}

function getStoredStatus (entry, files) {
  if (!files.every((file) => isFilePresent(entry, file))) return 'moved'
  return files.every((file) => isFileIntact(entry, file)) ? 'imported' : 'modified'
}

function getIdleStatus (entry, { files, pendingRecordings, copiesById, isMissing, isListed }) {
  if (pendingRecordings.length > copiesById.size) return null
  if (pendingRecordings.length > 0) return entry?.manifest.isRequested ? 'queued' : 'available'
  const isReplacementMissing = files.some((file) => isReplacementRequested(entry, file))
  if (isMissing || isReplacementMissing) return isListed ? 'unavailable' : 'missing'
  return getStoredStatus(entry, files)
}

function summarizeProxies (context, { files, pendingFiles, usedClips }) {
  if (files.length + pendingFiles.length === 0) return null
  const { entry, host } = context.group
  const summary = summarizeFiles(context, {
    deviceId: host.deviceId,
    importedFiles: files,
    pendingFiles: pendingFiles.map(({ file }) => file),
    idleStatus: pendingFiles.length > 0 ? null : getStoredStatus(entry, files)
  })
  return { ...summary, isUsed: usedClips.length > 0 }
}

/** `context` is `{ group, hub, imports }`. */
export function summarizeSource (context, source) {
  const { deviceId, deviceName, slot, files, pendingRecordings } = source
  const pendingIds = new Set(pendingRecordings.map(({ id }) => id))
  return {
    deviceName,
    slot,
    ...summarizeFiles(context, {
      deviceId,
      importedFiles: files.map(({ recording }) => recording).filter(({ id }) => !pendingIds.has(id)),
      pendingFiles: pendingRecordings,
      idleStatus: getIdleStatus(context.group.entry, source)
    }),
    isUnverified: files.some((file) => file.isUnverified && isFilePresent(context.group.entry, file)),
    isChecking: files.some((file) => isCheckDue(context.group.entry, file)),
    proxy: summarizeProxies(context, source.proxies)
  }
}
