// Keeps the store's list of what other devices lack, so that screens can say so. Each handshake reports on one peer. A
// Remote has no connection to the cameras, so its host reports on those.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { isSameJson } from '#core/foundation/common/json.js'

import { membershipSlice, selectMissingCapabilities } from './membership-slice.js'

const COMMAND_TYPE = 'membership/set-missing-capabilities'

/** Returns the unsubscribe function. */
export function subscribeMissingCapabilities ({ store, logger, hub }) {
  const disposer = createDisposer()
  let commandController = null

  const listEntries = (predicate) => selectMissingCapabilities(store.getState()).filter(predicate)

  function setEntries (missingCapabilities) {
    if (isSameJson(missingCapabilities, selectMissingCapabilities(store.getState()))) return
    store.dispatch(membershipSlice.actions.updateMembership({ missingCapabilities }))
  }

  function sendEntries (entries) {
    // An aborted command cannot be applied after its successor.
    commandController?.abort()
    const { signal } = commandController = new AbortController()
    for (const { deviceId } of hub.listPeers().filter(({ role }) => role === 'remote')) {
      hub.sendCommand(deviceId, COMMAND_TYPE, { entries }, { signal })
        .catch((error) => { if (!signal.aborted) logger.warn(`${COMMAND_TYPE} was not confirmed`, error) })
    }
  }

  function handlePeerConnected ({ deviceId }) {
    const entries = [
      ...listEntries((entry) => entry.deviceId !== deviceId),
      ...hub.getAgreement(deviceId)?.missingCapabilities.map((capability) => ({ deviceId, capability })) ?? []
    ]
    setEntries(entries)
    sendEntries(entries)
  }

  disposer.add(
    () => commandController?.abort(),
    hub.onPeerConnected(handlePeerConnected),
    hub.onCommand(COMMAND_TYPE, ({ peer, body }) =>
      setEntries([...listEntries(({ deviceId }) => deviceId === peer.deviceId), ...body.entries]))
  )
  return disposer.dispose
}
