// On a host: a copy of one camera's offers, and the decision on each. An offer becomes dirty when it or a take that
// uses it changes. Reconciling it assigns it to its takes again, and releases or rejects it if that is due.

import { selectClipEntries, selectTakeById } from '#core/library/takes/takes-slice.js'

import { MAX_REQUEST_ID_COUNT } from './transfer-message-types.js'
import { getClipKey, selectDelayReasons, transfersSlice } from './transfers-slice.js'

// How long an estimated assignment waits for clock evidence. A camera lists its clips as soon as it connects, which is
// before its evidence arrives.
const EVIDENCE_TIMEOUT_MS = 5000
// The maximum number of offers that are kept in memory for takes that this host has never had.
const MAX_UNKNOWN_OFFER_COUNT = 10_000

/** `onEvidenceTimeout()` is called when estimated assignments have waited long enough to be final. */
export function createOfferMirror ({ store, clock, assigner, isTakeDeleted, deviceId, onEvidenceTimeout }) {
  const offersById = new Map()
  const dirtyIds = new Set()
  /** Offers that wait for a take to be restored, to stop or to be deleted. */
  const waitingIds = new Set()
  /** Offers whose assignment waits for clock evidence, with the number of their source take. */
  const estimatedTakeNumbersById = new Map()
  let cancelEvidenceTimeout = null

  function setDelayReason (key, value) {
    const isChanged = (selectDelayReasons(store.getState())[key] ?? null) !== value
    if (isChanged) store.dispatch(transfersSlice.actions.setDelayReason({ key, value }))
  }

  /** A null `offer` removes it. */
  function setOffer (id, offer) {
    if (offer) offersById.set(id, offer)
    else offersById.delete(id)
    waitingIds.delete(id)
    dirtyIds.add(id)
    setDelayReason(getClipKey({ deviceId, id }), offer?.delayReason ?? null)
  }

  function waitForEvidence ({ id, take }) {
    estimatedTakeNumbersById.set(id, take.number)
    cancelEvidenceTimeout ??= clock.scheduleTimeout(() => {
      for (const estimatedId of estimatedTakeNumbersById.keys()) dirtyIds.add(estimatedId)
      estimatedTakeNumbersById.clear()
      cancelEvidenceTimeout = null
      onEvidenceTimeout()
    }, EVIDENCE_TIMEOUT_MS)
  }

  // A take that is neither stored nor deleted may yet be restored. Its id came from a peer, so it must not be used.
  const isTakeKnown = async (takeId) => Boolean(selectTakeById(store.getState(), takeId)) || isTakeDeleted(takeId)

  const assignOffer = (offer) => store.batchUpdates(() => {
    if (offer.status !== 'damaged') return assigner.assignOffer(deviceId, offer)
    assigner.dropClip({ clip: { deviceId, id: offer.id }, sourceTakeId: offer.take.id, lossReason: 'damaged' })
    return {}
  })

  async function reconcileOffer (id, decisions) {
    const offer = offersById.get(id)
    if (!offer) return assigner.dropClip({ clip: { deviceId, id }, lossReason: 'missing' })
    if (!await isTakeKnown(offer.take.id) || assignOffer(offer).isRefused) return waitingIds.add(id)
    const entries = selectClipEntries(store.getState(), { deviceId, id })
    const isRejected = entries.some(({ clip }) => clip.rejectedProxyId === offer.proxyId)
    if (isRejected) decisions.rejectedProxyIds.push(offer.proxyId)
    const isPartialProxyLost =
      offer.partialProxy?.isEvicted && entries.some(({ clip }) => clip.partialProxy?.isProxyVerified === false)
    if (isPartialProxyLost && !isRejected) decisions.rejectedProxyIds.push(offer.partialProxy.proxyId)
    const isUndecided = entries.length === 0 && estimatedTakeNumbersById.has(id)
    if (offer.status !== 'complete' || isUndecided || entries.some(({ clip }) => !clip.proxyPath)) return
    decisions.releasedClipIds.push(id)
    decisions.takeIds.push(...entries.map(({ take }) => take.id))
  }

  return {
    markOfferDirty: (id) => dirtyIds.add(id),
    hasUnreleasedOffers: () => [...offersById.values()].some(({ status }) => status !== 'damaged'),
    hasDirtyOffers: () => dirtyIds.size > 0,
    /** An offer may still join any take with a higher number. */
    getEstimatedTakeNumber: () =>
      [...estimatedTakeNumbersById.values()].reduce((min, next) => Math.min(min, next), Infinity),
    dispose: () => cancelEvidenceTimeout?.(),

    retryWaitingOffers () {
      for (const id of waitingIds) dirtyIds.add(id)
      waitingIds.clear()
    },

    /** `page` is a result of `transfer/list-clips`. The first page of a list replaces every offer. */
    async applyPage ({ clips, removedClipIds, delayReason }, { isFirstPage }) {
      const knownFlags = await Promise.all(clips.map(({ take }) => isTakeKnown(take.id)))
      store.batchUpdates(() => {
        const removedIds = isFirstPage ? [...offersById.keys()] : removedClipIds.filter((id) => offersById.has(id))
        for (const id of removedIds) setOffer(id, null)
        setDelayReason(deviceId, delayReason)
        clips.forEach((offer, index) => {
          if (knownFlags[index] || offersById.size < MAX_UNKNOWN_OFFER_COUNT) setOffer(offer.id, offer)
          if (knownFlags[index] && assignOffer(offer).isEstimated && offer.rawTimes) waitForEvidence(offer)
        })
      })
    },

    /** Reconciles as many offers as one request can carry. `takeIds` must be stored before the clips are released. */
    async reconcileOffers () {
      const clipIds = [...dirtyIds].slice(0, MAX_REQUEST_ID_COUNT)
      const decisions = { clipIds, releasedClipIds: [], rejectedProxyIds: [], takeIds: [] }
      for (const id of clipIds) {
        dirtyIds.delete(id)
        await reconcileOffer(id, decisions)
      }
      return decisions
    }
  }
}
