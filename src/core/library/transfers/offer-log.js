// On a camera: the recordings that it offers to one host, and which of them have changed since that host's cursor.

import { createUuid } from '#core/foundation/common/uuid.js'

// A rolling clip's timing changes at every checkpoint, and the host needs only its final value.
const getSignature = (offer) => JSON.stringify(offer?.status === 'recording' ? [offer.proxyId] : offer ?? null)

export function createOfferLog (crypto) {
  const offersById = new Map()
  /** The changes that the host has not acknowledged, in ascending order of revision. */
  const revisionsById = new Map()
  let listId = null
  let lastRevision = 0

  function appendChange (id) {
    revisionsById.delete(id)
    revisionsById.set(id, ++lastRevision)
  }

  function restartList () {
    listId = createUuid(crypto)
    revisionsById.clear()
    for (const id of offersById.keys()) appendChange(id)
  }

  return {
    isEmpty: () => offersById.size === 0,

    /** A null `offer` removes it. Returns whether the host needs to know. */
    setOffer (id, offer) {
      const isChanged = getSignature(offer) !== getSignature(offersById.get(id))
      if (offer) offersById.set(id, offer)
      else offersById.delete(id)
      if (isChanged) appendChange(id)
      return isChanged
    },

    /** A null or unknown `cursor` means that one of the apps has restarted, and starts a list of every offer. */
    readChanges (cursor, maxChangeCount) {
      const isKnown = cursor !== null && cursor.listId === listId
      if (!isKnown) restartList()
      const page = { cursor: { listId, revision: isKnown ? cursor.revision : 0 }, clips: [], removedClipIds: [] }
      for (const [id, revision] of revisionsById) {
        if (isKnown && revision <= cursor.revision) {
          revisionsById.delete(id)
          continue
        }
        if (page.clips.length + page.removedClipIds.length === maxChangeCount) return { ...page, hasMore: true }
        if (offersById.has(id)) page.clips.push(offersById.get(id))
        else page.removedClipIds.push(id)
        page.cursor.revision = revision
      }
      return { ...page, hasMore: false }
    }
  }
}
