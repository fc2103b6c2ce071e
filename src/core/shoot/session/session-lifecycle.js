// Runs the host's side of a session, the member's side, or neither, according to this device's role and host.

import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { getTakeDirectory } from '#core/library/takes/take.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { isHostRole } from '#core/peers/membership/roles.js'
import { createJournalStore, createMemoryJournalStore } from '#core/shoot/journal/journal-store.js'

import { startHostSession } from './host/host-session.js'
import { createPastTakes } from './host/past-takes.js'
import { selectRecordedTake } from './local-recording.js'
import { createJournalCopies } from './member/journal-copies.js'
import { startMemberSession } from './member/member-session.js'
import { resumeShoot } from './session-resumption.js'
import { sessionSlice } from './session-slice.js'

const NO_RESUMPTION = { checkpoint: null, journal: null }

export const getHostJournalPath = (takeId) => `${getTakeDirectory(takeId)}/journal.jsonl`

export function createSessionLifecycle (controllerDependencies) {
  const { store, services, notices } = controllerDependencies
  const hostJournalStore = createJournalStore({ services, notices, getPath: getHostJournalPath })
  // A solo take has no record with which a file would be deleted, and the checkpoint is enough to resume it.
  const getJournalStore = (role) => isHostRole(role) ? hostJournalStore : createMemoryJournalStore({ services })
  const journalCopies = createJournalCopies({ services, notices })
  const pastTakes = createPastTakes({ ...controllerDependencies, hostJournalStore })
  const dependencies = { ...controllerDependencies, getJournalStore, journalCopies, pastTakes }
  let active = { role: null, hostDeviceId: null, session: null }
  let resumption = null
  let isTransitioning = false
  let unsubscribe = null

  function selectHostDeviceId (state) {
    if (selectRole(state) === null) return null
    if (selectRole(state) === 'remote') return selectHost(state)?.deviceId ?? null
    // A camera that is removed from its shoot, or stops reconnecting, still finishes the take that it is recording.
    const recordedTake = selectRole(state) === active.role ? selectRecordedTake(state) : null
    return selectHost(state)?.deviceId ?? recordedTake?.hostDeviceId ?? selectLocalDevice(state).id
  }

  function startSession (role, hostDeviceId) {
    const checkpoint = resumption?.checkpoint
    const isResumed = checkpoint?.role === role && checkpoint.session.leadDeviceId === hostDeviceId
    const options = { ...dependencies, ...isResumed ? resumption : NO_RESUMPTION, role, hostDeviceId }
    resumption = null
    const isHost = hostDeviceId === selectLocalDevice(store.getState()).id
    return isHost ? startHostSession(options) : startMemberSession(options)
  }

  function applyMembership () {
    const role = selectRole(store.getState())
    const hostDeviceId = selectHostDeviceId(store.getState())
    if (isTransitioning || (role === active.role && hostDeviceId === active.hostDeviceId)) return
    isTransitioning = true
    try {
      active.session?.dispose()
      active = { role, hostDeviceId, session: null }
      store.dispatch(sessionSlice.actions.resetSession())
      if (hostDeviceId) active.session = startSession(role, hostDeviceId)
    } finally {
      isTransitioning = false
    }
  }

  return {
    getActiveSession: () => active.session,

    async initialize () {
      // Stored state that fails to load must not prevent a new shoot.
      await journalCopies.loadCopies().catch(notices.reportError)
      resumption = await resumeShoot(dependencies).catch(notices.reportError)
      unsubscribe = store.subscribe(applyMembership)
      applyMembership()
      await pastTakes.closeOpenTakes()
    },

    dispose () {
      unsubscribe?.()
      active.session?.dispose()
    }
  }
}
