// On a host: reads each camera's changed offers, and decides when a take lists all of that camera's clips. A
// request also releases the clips that are stored and playable here, which lets the camera delete their proxies.

import { AppError, serializeError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { findCamera } from '#core/library/takes/take.js'
import { selectTakeById, selectTakeEntities } from '#core/library/takes/takes-slice.js'

import { selectPendingTakes } from './incoming-clips.js'
import { createOfferMirror } from './offer-mirror.js'
import { createPeerRequestQueue } from './peer-request-queue.js'
import { MAX_REQUEST_ID_COUNT } from './transfer-message-types.js'
import { selectIsEnding, selectTransports, transfersSlice } from './transfers-slice.js'

const NO_DECISIONS = { clipIds: [], releasedClipIds: [], rejectedProxyIds: [], takeIds: [] }

export function createClipListClient ({
  store, clock, logger, hub, commands, assigner, takeWriter, flushTake, isTakeDeleted
}) {
  const disposer = createDisposer()
  const sourcesByDeviceId = new Map()
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)
  const setProblem = (key, value) => store.dispatch(transfersSlice.actions.setProblem({ key, value }))
  const onFailure = (deviceId, error) => setProblem(deviceId, serializeError(error))
  const requests = createPeerRequestQueue({ store, clock, logger, sendRequest: synchronizeSource, onFailure })

  /** `isCurrent` means that the last page has been read. `openTakeIds` are the stopped takes with no final list. */
  function getSource (deviceId) {
    if (!sourcesByDeviceId.has(deviceId)) {
      const onEvidenceTimeout = () => requestList(deviceId)
      const mirror = createOfferMirror({ store, clock, assigner, isTakeDeleted, deviceId, onEvidenceTimeout })
      const source = { mirror, cursor: null, isCurrent: false, isListDue: false, openTakeIds: new Set() }
      sourcesByDeviceId.set(deviceId, source)
      disposer.add(mirror.dispose)
    }
    return sourcesByDeviceId.get(deviceId)
  }

  function requestList (deviceId) {
    getSource(deviceId).isListDue = true
    requests.enqueueRequest(deviceId)
  }

  async function readPage (deviceId, { releasedClipIds, rejectedProxyIds, takeIds }, signal) {
    const source = getSource(deviceId)
    if ((await Promise.all(takeIds.map(flushTake))).includes(false)) {
      throw new AppError('storage/write-failed', `a take of takeIds ${takeIds} is not stored, so no clip is released`)
    }
    // Only a take that had stopped before the request can be final, since a camera may start a clip until then.
    const listResendIds = (takeId) => findCamera(getTake(takeId), deviceId)?.resendTakeIds ?? []
    const openTakeIds = [...source.openTakeIds]
    const resendTakeIds = openTakeIds.flatMap(listResendIds).slice(0, MAX_REQUEST_ID_COUNT)
    const body = { cursor: source.cursor, releasedClipIds, rejectedProxyIds, resendTakeIds }
    if (selectIsEnding(store.getState())) body.isEnding = true
    const page = await commands.sendCommand(deviceId, 'transfer/list-clips', body, { signal })
    await source.mirror.applyPage(page, { isFirstPage: page.cursor.listId !== source.cursor?.listId })
    Object.assign(source, { cursor: page.cursor, isCurrent: !page.hasMore })
    if (page.hasMore) return requestList(deviceId)
    const value = source.mirror.hasUnreleasedOffers() || null
    store.dispatch(transfersSlice.actions.setHasUnreleasedClips({ key: deviceId, value }))

    const firstOpenNumber = Math.min(page.recordingTakeNumber ?? Infinity, source.mirror.getEstimatedTakeNumber() + 1)
    const finalTakeIds = openTakeIds.filter((id) => source.openTakeIds.has(id) && id !== page.activeTakeId &&
      getTake(id).number < firstOpenNumber && listResendIds(id).every((resendId) => resendTakeIds.includes(resendId)))
    store.batchUpdates(() => finalTakeIds.forEach((id) => takeWriter.finalizeClipList(id, deviceId)))
    if (finalTakeIds.length > 0 && resendTakeIds.length === MAX_REQUEST_ID_COUNT) requestList(deviceId)
  }

  async function synchronizeSource (deviceId, signal) {
    const source = getSource(deviceId)
    const decisions = source.isCurrent ? await source.mirror.reconcileOffers() : NO_DECISIONS
    const hasDecision = decisions.releasedClipIds.length + decisions.rejectedProxyIds.length > 0
    if (hasDecision || source.isListDue || !source.isCurrent) {
      source.isListDue = false
      await readPage(deviceId, decisions, signal).catch((error) => {
        source.isListDue = true
        decisions.clipIds.forEach(source.mirror.markOfferDirty)
        throw error
      })
    }
    if (store.getState().transfers.problems[deviceId]) setProblem(deviceId, null)
    if (source.mirror.hasDirtyOffers()) requests.enqueueRequest(deviceId)
  }

  function handleTake (take, previousTake) {
    const [clips, previousClips] = [new Set(take?.clips), new Set(previousTake?.clips)]
    for (const clip of [...clips, ...previousClips]) {
      if (!clips.has(clip) || !previousClips.has(clip)) getSource(clip.deviceId).mirror.markOfferDirty(clip.id)
    }
    const { id, cameras } = take ?? previousTake
    for (const camera of cameras) {
      const { openTakeIds } = getSource(camera.deviceId)
      if (!take?.isStopped || camera.isClipListFinal) openTakeIds.delete(id)
      else if (!openTakeIds.has(id) || camera !== findCamera(previousTake, camera.deviceId)) {
        openTakeIds.add(id)
        requestList(camera.deviceId)
      }
    }
    for (const [deviceId, { mirror }] of sourcesByDeviceId) {
      if (take?.isStopped !== previousTake?.isStopped) mirror.retryWaitingOffers()
      if (mirror.hasDirtyOffers()) requests.enqueueRequest(deviceId)
    }
  }

  disposer.add(
    requests.dispose,
    commands.onCommand('transfer/clips-changed', ({ peer }) => requestList(peer.deviceId)),
    hub.onPeerConnected(({ deviceId }) => {
      if (sourcesByDeviceId.has(deviceId) || selectIsEnding(store.getState())) requestList(deviceId)
    }),
    subscribeToSelector(store, selectIsEnding, () =>
      Object.keys(selectTransports(store.getState())).forEach(requestList)),
    subscribeToEntities(store, selectTakeEntities, handleTake)
  )
  for (const take of selectPendingTakes(store.getState())) handleTake(take)
  return { dispose: disposer.dispose }
}
