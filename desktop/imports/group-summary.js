// A group as the page shows it.

import { sumValues } from '#core/foundation/common/numbers.js'
import { convertFrameToUs } from '#core/foundation/timecode/frame-rate.js'
import { measureCoverage } from '#core/library/takes/take-coverage.js'
import { findPresentOriginal, listAbsentFileNames, listUsedProxyFiles } from '#desktop/library/entry-files.js'

import { isGroupComplete } from './import-groups.js'
import { computeSecondsLeft, summarizeSource } from './source-summary.js'

const STOPPABLE_STATUSES = ['queued', 'importing', 'disconnected', 'failed']

const listTransfers = (sourceSummaries) => sourceSummaries.flatMap((source) => [source, source.proxy ?? []].flat())

/** As a source's status, or null if the group has its edit or needs none. */
function getAbsentEditStatus ({ host, hostDeviceId, isHostListed }) {
  if (host || hostDeviceId === null) return null
  return isHostListed ? 'unavailable' : 'missing'
}

function findUnreadableVideo (sources) {
  const file = sources
    .flatMap(({ files, proxies }) => [...files.filter(({ recording }) => recording.clip), ...proxies.files])
    .find(({ media }) => !media)
  return file ? { code: 'import/unreadable-video', params: { name: file.fileName } } : null
}

const getEditDurationMs = ({ frameCount, fps }) => convertFrameToUs(frameCount, fps) / 1000
const listRecordings = ({ files, recordings }) => [...files.map(({ recording }) => recording), ...recordings]
const findLastEndMs = (recordings) =>
  recordings.reduce((endMs, { clip }) => Math.max(endMs, clip ? clip.offsetMs + clip.durationMs : 0), 0)

/** True if each clip that the camera gave its host is imported, as its original or as its proxy. */
const hasEveryClip = (entry, { clipIds }) =>
  clipIds?.every((id) => findPresentOriginal(entry, id) || listUsedProxyFiles(entry, id).length > 0) ?? false

/** The cameras whose recordings are all known, and cover less than the host's take. */
function listCoverageGaps ({ entry, host, sources }) {
  if (!host) return []
  const { cameras, clipPlacements = [] } = host.edit
  const placeClip = ({ id, clip }) => ({ ...clip, ...clipPlacements.find((placement) => placement.id === id) })
  return cameras.flatMap((camera) => {
    const source = sources.find(({ deviceId }) => deviceId === camera.deviceId)
    if (source?.isMissing && !hasEveryClip(entry, camera)) return []
    const clips = source ? [...listRecordings(source).map(placeClip), ...source.proxies.usedClips] : []
    const coverage = measureCoverage(clips, getEditDurationMs(host.edit))
    return coverage.extent === 'full' ? [] : { slot: camera.slot, ...coverage }
  })
}

function summarizeGroup (context) {
  const { group, imports } = context
  const { header, entry, host, sources } = group
  const isRequested = entry?.manifest.isRequested ?? false
  const sourceSummaries = sources.map((source) => {
    const camera = host?.edit.cameras.find(({ deviceId }) => deviceId === source.deviceId)
    const summary = summarizeSource(context, source)
    return { ...summary, hasEveryClip: summary.status === 'imported' || hasEveryClip(entry, camera ?? {}) }
  })
  const statuses = listTransfers(sourceSummaries).map(({ status }) => status)
  const gainStatus = entry ? imports.getGainStatus(group) : 'current'
  const timelines = Object.values(entry?.manifest.timelines ?? {})
  const isUpToDate = Boolean(entry) && imports.hasCurrentTimelines(entry) && gainStatus !== 'measuring'

  return {
    ...header,
    name: host?.edit.name || null,
    durationMs: host ? getEditDurationMs(host.edit) : findLastEndMs(sources.flatMap(listRecordings)),
    directory: entry?.directory ?? null,
    thumbnailId: imports.hasThumbnail(group) ? header.id : null,
    isThumbnailLoaded: imports.isThumbnailLoaded(group),
    isRequested,
    canStop: statuses.some((status) => STOPPABLE_STATUSES.includes(status)),
    // A file that the user has moved away is not new.
    isNew: !isRequested && statuses.some((status) => status === 'available' || status === 'missing'),
    /** Every angle is in the timelines, as its original or as its proxy. */
    hasEveryAngle: isUpToDate && sources.length > 0 && getAbsentEditStatus(group) === null &&
      sourceSummaries.every((source) => source.hasEveryClip),
    /** Every original is imported. */
    isComplete: isUpToDate && isGroupComplete(group) &&
      sourceSummaries.every(({ status, isChecking }) => status === 'imported' && !isChecking),
    usesProxies: sourceSummaries.some(({ proxy }) => proxy?.isUsed),
    isUnverified: sourceSummaries.some(({ isUnverified }) => isUnverified),
    gainStatus,
    coverageGaps: listCoverageGaps(group),
    hasTimelines: timelines.length > 0,
    absentTimelineNames: listAbsentFileNames(entry, timelines),
    host: host && { deviceId: host.deviceId, deviceName: host.deviceName },
    absentEditStatus: getAbsentEditStatus(group),
    problem: imports.getGroupProblem(header.id) ?? findUnreadableVideo(sources),
    sources: sourceSummaries,
    takes: null
  }
}

function summarizeProject ({ group: { header, entry, project }, imports }, summariesById) {
  const takes = project.takeIds.flatMap((takeId) => summariesById.get(takeId) ?? [])
  const isUpToDate = Boolean(entry) && imports.hasCurrentTimelines(entry) && takes.length === project.takeIds.length
  return {
    ...summariesById.get(header.id),
    name: project.name,
    host: { deviceId: project.deviceId, deviceName: project.deviceName },
    thumbnailId: takes[0]?.thumbnailId ?? null,
    isThumbnailLoaded: takes[0]?.isThumbnailLoaded ?? false,
    isNew: !entry || takes.some(({ isNew }) => isNew),
    hasEveryAngle: isUpToDate && takes.every(({ hasEveryAngle }) => hasEveryAngle),
    isComplete: isUpToDate && takes.every(({ isComplete }) => isComplete),
    usesProxies: takes.some(({ usesProxies }) => usesProxies),
    isUnverified: takes.some(({ isUnverified }) => isUnverified),
    coverageGaps: takes.flatMap(({ coverageGaps }) => coverageGaps),
    absentTakeCount: project.takeIds.length - takes.filter(({ hasTimelines }) => hasTimelines).length,
    takes: takes.map(({ id, number, name }) => ({ id, number, name }))
  }
}

/** Newest first. A project has its `takes`, and no sources. */
export function summarizeGroups ({ hub, imports }) {
  const contexts = imports.listGroups().reverse().map((group) => ({ group, hub, imports }))
  const summariesById = new Map(contexts.map((context) => [context.group.header.id, summarizeGroup(context)]))
  return contexts.map((context) =>
    context.group.project ? summarizeProject(context, summariesById) : summariesById.get(context.group.header.id))
}

/** Returns the progress of all running imports, or null. Phones send side by side, so the slowest sets the time. */
export function summarizeProgress (groupSummaries) {
  const transfers = listTransfers(groupSummaries.flatMap((group) => group.sources))
    .filter(({ status }) => ['importing', 'queued'].includes(status))
  const activeTransfers = transfers.filter(({ status }) => status === 'importing')
  if (activeTransfers.length === 0) return null
  const sumRemaining = (items) => sumValues(items, ({ totalBytes, receivedBytes }) => totalBytes - receivedBytes)

  return {
    remainingBytes: Math.max(0, sumRemaining(transfers)),
    bytesPerSecond: sumValues(activeTransfers, ({ bytesPerSecond }) => bytesPerSecond),
    secondsLeft: Math.max(...activeTransfers.map(({ deviceId, bytesPerSecond }) =>
      computeSecondsLeft(sumRemaining(transfers.filter((other) => other.deviceId === deviceId)), bytesPerSecond)))
  }
}
