// Replicates the host's shared state. A change goes out at once as a patch on the previous revision, and a member that
// keeps reporting another revision gets the whole state, so every member converges after any loss.

import { selectSharedState } from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { createStatePatch } from '#core/shoot/session/state-patch.js'

export function createStatePublisher ({ store, hub }) {
  const staleRevisions = new Map()
  let revision = 0

  const getShared = () => selectSharedState(store.getState())
  const sendState = ({ deviceId }) => hub.sendMessage(deviceId, 'session/state', { revision, shared: getShared() })

  function handleReport ({ peer, body }) {
    // A single stale report may have crossed a patch in flight.
    const isStalled = body.revision !== revision && body.revision === staleRevisions.get(peer.deviceId)
    staleRevisions.set(peer.deviceId, body.revision === revision ? undefined : body.revision)
    if (isStalled || body.revision === null) sendState(peer)
  }

  return {
    dispose: hub.onMessage('session/report', handleReport),

    publishState (shared) {
      const patch = createStatePatch(getShared(), shared)
      if (!patch) return
      revision++
      for (const { deviceId } of hub.listPeers()) hub.sendMessage(deviceId, 'session/patch', { revision, patch })
      store.dispatch(sessionSlice.actions.updateSession({ shared }))
    }
  }
}
