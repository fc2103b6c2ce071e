// Replicates the host's shared state. A change is sent at once as a patch on the previous revision, and a member that
// keeps reporting another revision gets the whole state, so every member converges after any loss. A typical patch is
// a tenth of the whole state, which on BLE would delay the tally by 100 ms.

import { isSameJson } from '#core/foundation/common/json.js'
import { parseKnownFields } from '#core/foundation/common/schema.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'

import { SHARED_STATE_SCHEMA } from './session-message-types.js'
import { selectSharedState } from './session-selectors.js'
import { sessionSlice } from './session-slice.js'

const isSameValue = (left, right) => left === right || (typeof left === 'object' && isSameJson(left, right))

const findChangedFields = (previous, next) => Object.fromEntries(
  Object.entries(next).filter(([key, value]) => key !== 'cameras' && !isSameValue(value, previous?.[key])))

const isEmpty = (changes) => Object.keys(changes).length === 0

/** Returns null if the states are equal. */
function createStatePatch (previous, next) {
  const changes = findChangedFields(previous, next)
  const cameras = next.cameras.map((camera, index) => findChangedFields(previous?.cameras[index], camera))
  const isEqual = isEmpty(changes) && cameras.length === previous.cameras.length && cameras.every(isEmpty)
  return isEqual ? null : { ...changes, cameras }
}

/** Returns null if the result is not a whole state. */
export function applyStatePatch (shared, patch) {
  const cameras = patch.cameras.map((changes, index) => ({ ...shared.cameras[index], ...changes }))
  return parseKnownFields(SHARED_STATE_SCHEMA, { ...shared, ...patch, cameras }).value ?? null
}

export function createStatePublisher ({ store, hub }) {
  const staleRevisions = new Map()
  let revision = 0

  const getShared = () => selectSharedState(store.getState())
  const sendState = ({ deviceId }) => hub.sendMessage(deviceId, 'session/state', { revision, shared: getShared() })

  function handleReport ({ peer, body }) {
    // A single stale report may have crossed a patch in flight.
    const isStalled = body.revision !== revision && body.revision === staleRevisions.get(peer.deviceId)
    staleRevisions.set(peer.deviceId, body.revision === revision ? undefined : body.revision)
    if (!isStalled && body.revision !== null) return
    // On BLE several reports can arrive while their answer is queued. Answering each would saturate the link, and delay
    // every camera's start.
    const answerTypes = body.revision === null ? ['session/state'] : ['session/state', 'session/patch']
    const isQueued = !canCarryMedia(peer.transport) && answerTypes.some((type) => hub.isInFlight(peer.deviceId, type))
    if (!isQueued) sendState(peer)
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
