// A group as the page shows it.

import { sumValues } from '#core/foundation/common/numbers.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { measureCoverage } from '#core/library/takes/take-coverage.js'
import { hasCurrentTimelines } from '#desktop/library/import-library.js'

import { isGroupComplete } from './import-groups.js'

const sumSizes = (recordings) => sumValues(recordings, ({ sizeBytes }) => sizeBytes)
const computeSecondsLeft = (remainingBytes, bytesPerSecond) =>
  bytesPerSecond > 0 ? Math.ceil(Math.max(0, remainingBytes) / bytesPerSecond) : null

function getSourceStatus ({ group: { header, entry }, source, queue, isConnected, problem }) {
  if (source.pendingRecordings.length === 0) {
    if (source.isMissing) return source.isListed ? 'unavailable' : 'missing'
    return source.files.some(({ fileName }) => entry.absentFileNames.has(fileName)) ? 'moved' : 'imported'
  }
  const needsPhone = source.pendingRecordings.length > source.copiesById.size
  if (!needsPhone) return entry?.manifest.isRequested ? 'queued' : 'available'
  if (!entry?.manifest.isRequested) return isConnected ? 'available' : 'missing'
  const isActive = queue.getActiveGroupId() === header.id
  if (!isConnected) return isActive ? 'disconnected' : 'missing'
  if (problem) return 'failed'
  return isActive ? 'importing' : 'queued'
}

function summarizeSource ({ group, source, hub, imports }) {
  const { deviceId, deviceName, slot, files, pendingRecordings } = source
  const queue = imports.getQueue(deviceId)
  const problem = pendingRecordings.map(({ id }) => queue.getProblem(id)).find(Boolean)
  const status = getSourceStatus({ group, source, queue, problem, isConnected: hub.getPeer(deviceId) !== null })
  const importedBytes = sumSizes(files.map(({ recording }) => recording))
  const totalBytes = importedBytes + sumSizes(pendingRecordings)
  const receivedBytes = importedBytes + sumValues(pendingRecordings, ({ id }) => queue.getReceivedBytes(id))
  const bytesPerSecond = status === 'importing' ? queue.getBytesPerSecond() : 0

  return {
    deviceId,
    deviceName,
    slot,
    status,
    problem: status === 'failed' ? problem : null,
    fileCount: files.length + pendingRecordings.length,
    totalBytes,
    receivedBytes,
    bytesPerSecond,
    secondsLeft: computeSecondsLeft(totalBytes - receivedBytes, bytesPerSecond)
  }
}

/** As a source's status, or null if the group has its edit or needs none. */
function getAbsentEditStatus ({ host, hostDeviceId, isHostListed }) {
  if (host || hostDeviceId === null) return null
  return isHostListed ? 'unavailable' : 'missing'
}

function findUnreadableVideo (sources) {
  const file = sources.flatMap(({ files }) => files).find(({ recording, media }) => recording.clip && !media)
  return file ? { code: 'import/unreadable-video', params: { name: file.fileName } } : null
}

const getEditDurationMs = ({ frameCount, fps }) => convertFrameToUs(frameCount, fps) / 1000
const findLastEndMs = (recordings) =>
  recordings.reduce((endMs, { clip }) => Math.max(endMs, clip ? clip.offsetMs + clip.durationMs : 0), 0)

/** The cameras whose recordings are all known, and cover less than the host's take. */
function listCoverageGaps ({ host, sources }) {
  if (!host) return []
  const { cameras, clipPlacements = [] } = host.edit
  const placeClip = ({ id, clip }) => ({ ...clip, ...clipPlacements.find((placement) => placement.id === id) })
  return cameras.flatMap(({ slot, deviceId }) => {
    const { files = [], recordings = [], isMissing } = sources.find((source) => source.deviceId === deviceId) ?? {}
    const clips = [...files.map(({ recording }) => recording), ...recordings].map(placeClip)
    const coverage = measureCoverage(clips, getEditDurationMs(host.edit))
    return isMissing || coverage.extent === 'full' ? [] : { slot, ...coverage }
  })
}

export function summarizeGroup ({ group, hub, imports }) {
  const { header, entry, host, sources } = group
  const isRequested = entry?.manifest.isRequested ?? false
  const sourceSummaries = sources.map((source) => summarizeSource({ group, source, hub, imports }))
  const recordings = sources.flatMap(({ files, recordings }) => [
    ...files.map(({ recording }) => recording),
    ...recordings
  ])

  return {
    ...header,
    durationMs: host ? getEditDurationMs(host.edit) : findLastEndMs(recordings),
    directory: entry?.directory ?? null,
    isRequested,
    // A file that the user has moved away is not new.
    isNew: !isRequested && sourceSummaries.some(({ status }) => status === 'available' || status === 'missing'),
    isComplete: isGroupComplete(group) && hasCurrentTimelines(entry) && entry.absentFileNames.size === 0,
    coverageGaps: listCoverageGaps(group),
    hasTimelines: Object.keys(entry?.manifest.timelines ?? {}).length > 0,
    host: host && { deviceId: host.deviceId, deviceName: host.deviceName },
    absentEditStatus: getAbsentEditStatus(group),
    problem: imports.getGroupProblem(header.id) ?? findUnreadableVideo(sources),
    sources: sourceSummaries
  }
}

/** Returns the progress of all running imports, or null. Phones send side by side, so the slowest sets the time. */
export function summarizeProgress (groupSummaries) {
  const sources = groupSummaries
    .flatMap((group) => group.sources)
    .filter(({ status }) => ['importing', 'queued'].includes(status))
  const activeSources = sources.filter(({ status }) => status === 'importing')
  if (activeSources.length === 0) return null
  const sumRemaining = (sources) =>
    sumValues(sources, ({ totalBytes, receivedBytes }) => totalBytes - receivedBytes)

  return {
    remainingBytes: sumRemaining(sources),
    bytesPerSecond: sumValues(activeSources, ({ bytesPerSecond }) => bytesPerSecond),
    secondsLeft: Math.max(...activeSources.map(({ deviceId, bytesPerSecond }) =>
      computeSecondsLeft(sumRemaining(sources.filter((source) => source.deviceId === deviceId)), bytesPerSecond)))
  }
}
