// Fetches what a phone computes from a take's media, its thumbnail and its gains, and stores both with the import.
// The thumbnail of a take that is not imported is fetched when the page requests it, and is kept only in memory.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createJobScheduler } from '#core/foundation/common/job-scheduler.js'
import { listMediaFiles } from '#desktop/library/entry-files.js'

// The timeout of `desktop/get-gains`. The phone may first have to measure the levels of every proxy.
const GAINS_TIMEOUT_MS = 600_000
// The timeout of `desktop/get-thumbnail`. The phone may first have to decrypt the file.
const THUMBNAIL_TIMEOUT_MS = 120_000

const hasCurrentGains = ({ entry, host }) =>
  !host?.edit.gainSignature || host.edit.gainSignature === entry?.manifest.gains?.signature

export function createTakeDetails ({ clock, logger, hub, library, listCatalogs, listGroups, onChange }) {
  const gainProblemsByGroupId = new Map()
  // Each thumbnail that the page has requested: its base64, or null until it arrives.
  const requestedThumbnailsByGroupId = new Map()

  /** Returns the id of a connected phone that has the take's thumbnail, or undefined. The host's shows the edit. */
  function findThumbnailDeviceId ({ header, host }) {
    const deviceIds = listCatalogs()
      .filter(({ deviceId, catalog }) => hub.getPeer(deviceId) && catalog.thumbnailTakeIds?.includes(header.id))
      .map(({ deviceId }) => deviceId)
    return deviceIds.find((deviceId) => deviceId === host?.deviceId) ?? deviceIds[0]
  }

  /** A thumbnail in memory is given only while a phone offers it, so a vault that locks withdraws it. */
  const findThumbnailBase64 = (group) => group.entry?.manifest.thumbnailBase64 ||
    (findThumbnailDeviceId(group) && requestedThumbnailsByGroupId.get(group.header.id))

  async function fetchThumbnail (group, signal) {
    const takeId = group.header.id
    const options = { signal, timeoutMs: THUMBNAIL_TIMEOUT_MS }
    const { jpegBase64 } =
      await hub.sendCommand(findThumbnailDeviceId(group), 'desktop/get-thumbnail', { takeId }, options)
    if (!jpegBase64) throw new AppError('file/unavailable', `takeId ${takeId} gave no thumbnail`)
    return jpegBase64
  }

  const saveThumbnail = async (group, signal) =>
    library.saveThumbnail(group.header.id, await fetchThumbnail(group, signal))

  const cacheThumbnail = async (group, signal) =>
    requestedThumbnailsByGroupId.set(group.header.id, await fetchThumbnail(group, signal))

  async function saveGains ({ header: { id: takeId }, host }, signal) {
    try {
      const options = { signal, timeoutMs: GAINS_TIMEOUT_MS }
      const { gainsByClipId } = await hub.sendCommand(host.deviceId, 'desktop/get-gains', { takeId }, options)
      if (!gainsByClipId) throw new AppError('vault/locked', `takeId ${takeId} is locked`)
      await library.saveTimelineInputs(takeId, { gains: { signature: host.edit.gainSignature, gainsByClipId } })
      gainProblemsByGroupId.delete(takeId)
      onChange()
    } catch (error) {
      if (!signal.aborted) gainProblemsByGroupId.set(takeId, serializeError(error))
      throw error
    }
  }

  function listGroupJobs (group) {
    const { header, entry, host } = group
    const isThumbnailStored = Boolean(entry?.manifest.thumbnailBase64)
    const shouldSaveThumbnail = entry && !isThumbnailStored && listMediaFiles(entry.manifest).length > 0
    const needsThumbnail =
      shouldSaveThumbnail || (!isThumbnailStored && requestedThumbnailsByGroupId.get(header.id) === null)
    const needsGains = entry && !hasCurrentGains(group) && hub.getPeer(host.deviceId)
    // `deviceId` appears when the vault is unlocked. It is in the gains' key too, so an unlock also ends their backoff.
    const deviceId = (needsThumbnail || needsGains) && findThumbnailDeviceId(group)
    const createJob = (queueId, saveDetail, signature) =>
      ({ key: [queueId, header.id, deviceId, signature].join(), queueId, group, saveDetail })
    return [
      needsThumbnail && deviceId && createJob('thumbnails', shouldSaveThumbnail ? saveThumbnail : cacheThumbnail),
      needsGains && createJob('gains', saveGains, host.edit.gainSignature)
    ].filter(Boolean)
  }

  const { requestUpdate, dispose } = createJobScheduler({
    clock,
    logger,
    listJobs: () => listGroups().flatMap(listGroupJobs),
    runJob: ({ group, saveDetail }, signal) => saveDetail(group, signal)
  })

  return {
    requestUpdate,
    dispose,
    hasThumbnail: (group) => Boolean(group.entry?.manifest.thumbnailBase64 ?? findThumbnailDeviceId(group)),
    isThumbnailLoaded: (group) => Boolean(findThumbnailBase64(group)),

    /** Returns `current`, `measuring`, `locked`, `failed` or `disconnected`. */
    getGainStatus (group) {
      if (hasCurrentGains(group)) return 'current'
      if (!hub.getPeer(group.host.deviceId)) return 'disconnected'
      const problem = gainProblemsByGroupId.get(group.header.id)
      return problem ? (problem.code === 'vault/locked' ? 'locked' : 'failed') : 'measuring'
    },

    requestThumbnail (groupId) {
      if (!requestedThumbnailsByGroupId.has(groupId)) requestedThumbnailsByGroupId.set(groupId, null)
      requestUpdate()
    },

    /**
     * Returns a JPEG's bytes, or null. It never waits for a phone: a browser has six connections to the page's server,
     * so pending images would hold up every action.
     */
    findThumbnail (groupId) {
      const group = listGroups().find(({ header }) => header.id === groupId)
      const jpegBase64 = group && findThumbnailBase64(group)
      return jpegBase64 ? Buffer.from(jpegBase64, 'base64') : null
    }
  }
}
