// Runs the host's side of a session, the member's side, or neither, according to this device's role and host.
//
//   inactive ⇄ hosting, inactive ⇄ member

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'

import { pickRestoredState } from './session-checkpoint.js'
import { selectRecordedTake } from './session-selectors.js'
import { sessionSlice } from './session-slice.js'

const NO_RESUMPTION = { checkpoint: null, journal: null }

/** `startHost` and `startMember` take `{ role, hostDeviceId, checkpoint, journal }`, and return the session. */
export function createSessionLifecycle ({ store, startHost, startMember }) {
  let current = { status: 'inactive', role: null, hostDeviceId: null }
  let resumption = null
  let unsubscribe = null

  function selectHostDeviceId (state) {
    if (selectRole(state) === null) return null
    if (selectRole(state) === 'remote') return selectHost(state)?.deviceId ?? null
    // A camera that is removed from its shoot, or stops reconnecting, still finishes the take that it is recording.
    const recordedTake = selectRole(state) === current.role ? selectRecordedTake(state) : null
    return selectHost(state)?.deviceId ?? recordedTake?.hostDeviceId ?? selectLocalDevice(state).id
  }

  function startSession ({ role, hostDeviceId }) {
    const isResumed =
      resumption?.checkpoint.role === role && resumption.checkpoint.session.leadDeviceId === hostDeviceId
    const { checkpoint, journal } = isResumed ? resumption : NO_RESUMPTION
    resumption = null
    if (checkpoint) store.dispatch(sessionSlice.actions.updateSession(pickRestoredState(checkpoint)))
    return hostDeviceId === selectLocalDevice(store.getState()).id
      ? { status: 'hosting', role, hostDeviceId, session: startHost({ role, hostDeviceId, checkpoint, journal }) }
      : { status: 'member', role, hostDeviceId, session: startMember({ role, hostDeviceId, checkpoint }) }
  }

  function stopSession () {
    if (current.status !== 'inactive') current.session.dispose()
  }

  function applyMembership () {
    const role = selectRole(store.getState())
    const hostDeviceId = selectHostDeviceId(store.getState())
    if (role === current.role && hostDeviceId === current.hostDeviceId) return
    stopSession()
    current = { status: 'inactive', role, hostDeviceId }
    store.dispatch(sessionSlice.actions.resetSession())
    if (hostDeviceId) current = startSession({ role, hostDeviceId })
  }

  return {
    /** Returns `{ actions, getTime }`, or undefined while inactive. */
    getActiveSession: () => current.session,

    /** The first session continues from `storedResumption`, the result of `resumeShoot`, if its role and host match. */
    start (storedResumption) {
      resumption = storedResumption
      unsubscribe = store.subscribe(applyMembership)
      store.batchUpdates(applyMembership)
    },

    dispose () {
      unsubscribe?.()
      stopSession()
    }
  }
}
