// Keeps a camera and a host informed of each other's files. Each reports its changes, which wait in memory while they
// are apart. A restart loses those, so each run asks its peer for a full report, and its answers correct that peer.

import { isRecordingImported } from '#core/capture/recordings/recording-copies.js'
import { selectAllRecordings, selectRecordingEntities } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { selectAllTakes, selectTakeEntities } from '#core/library/takes/takes-slice.js'
import { createPeerRequestQueue } from '#core/library/transfers/peer-request-queue.js'
import { getClipKey, selectCanCarryProxy, transfersSlice } from '#core/library/transfers/transfers-slice.js'

import { MAX_REPORTED_COUNT } from './copy-message-types.js'
import { createCopyReports } from './copy-reports.js'

const listIds = (items) => items.map(({ id }) => id)
const listProxyClips = (take) => take?.clips.filter((clip) => clip.proxyPath && !clip.isUnidentified) ?? []

function removePage (ids) {
  const pageIds = [...ids].slice(0, MAX_REPORTED_COUNT)
  for (const id of pageIds) ids.delete(id)
  return pageIds
}

function subtractClips (clips, otherClips) {
  const otherKeys = new Set(otherClips.map(getClipKey))
  return clips.filter((clip) => !otherKeys.has(getClipKey(clip)))
}

/** `commands` also reach this device itself. `takeWriter` is the writer of a take's `copies` part. */
export function createCopiesController ({ store, clock, logger, recordStore, hub, commands, library, takeWriter }) {
  const disposer = createDisposer()
  const reports = createCopyReports({ store, recordStore, library, takeWriter })
  const unreportedByDeviceId = new Map()
  const requests = createPeerRequestQueue({
    store, clock, logger, sendRequest: exchangeReports, selectIsReachable: selectCanCarryProxy
  })
  disposer.add(requests.dispose)

  const setHasReported = (key, value) => store.dispatch(transfersSlice.actions.setHasReportedCopies({ key, value }))

  function enqueueReport (deviceId, { originalIds = [], proxyIds = [] } = {}) {
    const unreported =
      unreportedByDeviceId.get(deviceId) ?? { needsFullReport: true, originalIds: new Set(), proxyIds: new Set() }
    unreportedByDeviceId.set(deviceId, unreported)
    for (const id of originalIds) unreported.originalIds.add(id)
    for (const id of proxyIds) unreported.proxyIds.add(id)
    requests.enqueueRequest(deviceId)
  }

  async function exchangeReports (deviceId, signal) {
    const unreported = unreportedByDeviceId.get(deviceId)
    const { originalIds, proxyIds } = unreported
    while (unreported.needsFullReport || originalIds.size + proxyIds.size > 0) {
      const page = { originalIds: removePage(originalIds), proxyIds: removePage(proxyIds) }
      try {
        const body = { ...await reports.buildReport(deviceId, page), needsFullReport: unreported.needsFullReport }
        reports.applyReport(deviceId, await commands.sendCommand(deviceId, 'copies/exchange', body, { signal }))
        unreported.needsFullReport = false
      } catch (error) {
        for (const id of page.originalIds) originalIds.add(id)
        for (const id of page.proxyIds) proxyIds.add(id)
        if (error.code === 'link/capability-missing') return
        throw error
      }
    }
    setHasReported(deviceId, true)
  }

  function enqueueFullReport (deviceId) {
    const recordings = selectAllRecordings(store.getState())
      .filter(({ take, isProxyNeeded }) => take?.hostDeviceId === deviceId && !isProxyNeeded)
    const clips = selectAllTakes(store.getState()).flatMap(listProxyClips).filter((clip) => clip.deviceId === deviceId)
    setHasReported(deviceId, null)
    enqueueReport(deviceId, { originalIds: listIds(recordings), proxyIds: listIds(clips) })
  }

  function handleReport ({ peer: { deviceId }, body }) {
    reports.applyReport(deviceId, body)
    if (body.needsFullReport) enqueueFullReport(deviceId)
    return reports.buildReport(deviceId, { originalIds: listIds(body.proxies), proxyIds: listIds(body.originals) })
  }

  async function handleRecording (recording, previousRecording) {
    const { id, take } = recording ?? previousRecording
    if (!take?.hostDeviceId || recording?.isProxyNeeded) return
    const isUnchanged = (key) => recording[key] === previousRecording[key]
    if (recording && previousRecording?.isProxyNeeded === false && ['copies', 'fingerprint'].every(isUnchanged)) return
    if (!recording && isRecordingImported(previousRecording)) {
      await reports.saveTombstone(previousRecording)
        .catch((error) => logger.warn(`the tombstone of recording ${id} was not saved`, error))
    }
    enqueueReport(take.hostDeviceId, { originalIds: [id] })
  }

  function handleTake (take, previousTake) {
    if (take?.clips === previousTake?.clips) return
    const [clips, previousClips] = [take, previousTake].map(listProxyClips)
    for (const { deviceId, id } of [...subtractClips(clips, previousClips), ...subtractClips(previousClips, clips)]) {
      enqueueReport(deviceId, { proxyIds: [id] })
    }
  }

  return {
    dispose: disposer.dispose,

    initialize () {
      disposer.add(
        commands.onCommand('copies/exchange', handleReport),
        hub.onPeerConnected(({ deviceId }) => enqueueReport(deviceId)),
        subscribeToEntities(store, selectRecordingEntities, handleRecording),
        subscribeToEntities(store, selectTakeEntities, handleTake)
      )
      const deviceId = selectLocalDeviceId(store.getState())
      if (deviceId) enqueueReport(deviceId)
    }
  }
}
