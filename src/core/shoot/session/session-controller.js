// The only path for Roll, Cut, Mark and the switcher, from a button, the voice or the watch, on any role.
// Only `applyCommand` rejects: any other refusal becomes a notice.

import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/foundation/common/roles.js'
import { COUNT_SCHEMA, defineObject, findSchemaViolation } from '#core/foundation/common/schema.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'
import { MARKER_SOURCE_SCHEMA, TAKE_FPS_SCHEMA } from '#core/library/takes/take-format.js'
import { createEventAuthenticator } from '#core/shoot/journal/event-authenticator.js'
import { createJournalCopies } from '#core/shoot/journal/journal-copies.js'
import { createJournalStore, createMemoryJournalStore, getHostJournalPath } from '#core/shoot/journal/journal-store.js'

import { startHostSession } from './host/host-session.js'
import { createPastTakes } from './host/past-takes.js'
import { createSoloTakeRecords, createTakeRecords } from './host/take-records.js'
import { startMemberSession } from './member/member-session.js'
import { resumeShoot } from './resume-shoot.js'
import { startSessionEffects } from './session-effects.js'
import { createSessionLifecycle } from './session-lifecycle.js'
import { selectCurrentTake, selectIsRolling, selectSessionPreferences, selectSharedState } from './session-selectors.js'
import { sessionSlice } from './session-slice.js'
import { computeElapsedUs, computeTimecodeFrame } from './session-timecode.js'

const PREFERENCES_FORMAT = { version: 1, schema: defineObject({ fps: TAKE_FPS_SCHEMA, soloTakeCount: COUNT_SCHEMA }) }

function assertValid (name, schema, value) {
  if (findSchemaViolation(schema, value)) throw new RangeError(`${name} ${value} is not one of ${schema.options}`)
}

export function createSessionController ({
  store, clock, crypto, haptics, logger, mediaStore, system, getOrientation, recordStore, hub, clockSync, notices,
  membership, camera, recordings, deriveKey, createTake, takeWriter, getNextTakeNumber, isTakeDeleted
}) {
  const disposer = createDisposer()
  const preferences = createPersistedState({
    store,
    recordStore,
    notices,
    key: 'session-preferences',
    format: PREFERENCES_FORMAT,
    selectValue: selectSessionPreferences,
    createUpdateAction: sessionSlice.actions.updatePreferences
  })
  const hostJournalStore =
    createJournalStore({ clock, logger, mediaStore, notices, isTakeDeleted, getPath: getHostJournalPath })
  // A solo take has no record with which a file would be deleted, and the checkpoint is enough to resume it.
  const getJournalStore = (role) => isHostRole(role) ? hostJournalStore : createMemoryJournalStore({ clock })
  const journalCopies = createJournalCopies({ clock, logger, mediaStore, notices })
  const takeRecords = createTakeRecords({ store, createTake, takeWriter })
  const soloTakeRecords =
    createSoloTakeRecords({ store, library: recordings.library, updatePreferences: preferences.updateState })
  const pastTakes = createPastTakes({ store, hub, notices, isTakeDeleted, takeRecords, journalStore: hostJournalStore })

  const roleDependencies =
    { store, clock, crypto, logger, system, getOrientation, recordStore, hub, clockSync, notices, recordings }
  const startHost = ({ role, hostDeviceId, checkpoint, journal }) => startHostSession({
    ...roleDependencies,
    getNextTakeNumber,
    pastTakes,
    reserveSlots: membership.reserveSlots,
    authenticator: createEventAuthenticator({ crypto, deriveKey }),
    journalStore: getJournalStore(role),
    takeRecords: isHostRole(role) ? takeRecords : soloTakeRecords,
    role,
    hostDeviceId,
    checkpoint,
    journal
  })
  const startMember = ({ role, hostDeviceId, checkpoint }) =>
    startMemberSession({ ...roleDependencies, journalCopies, role, hostDeviceId, checkpoint })
  const lifecycle = createSessionLifecycle({ store, startHost, startMember })

  const getActions = () => lifecycle.getActiveSession()?.actions
  const convertToSessionUs = (localUs) => lifecycle.getActiveSession()?.getTime()?.convertToSessionUs(localUs) ?? null
  const getNowUs = () => convertToSessionUs(clock.getMonotonicUs())

  /** The guarded action resolves to false if it was refused. */
  const guardAction = (action) => async (options) => {
    const attempt = notices.startAttempt('session')
    try {
      await action(options)
      return true
    } catch (error) {
      attempt.reportError(error)
      return false
    }
  }

  return {
    async initialize () {
      await preferences.loadState()
      disposer.add(hostJournalStore.dispose, journalCopies.dispose)
      disposer.add(startSessionEffects({ store, haptics, applyTakeFps: camera.applyTakeFps }), lifecycle.dispose)
      // Stored state that fails to load must not prevent a new shoot.
      await journalCopies.loadCopies().catch(notices.reportError)
      const resumption = await resumeShoot({ store, clock, recordStore, membership, isTakeDeleted, getJournalStore })
        .catch(notices.reportError)
      lifecycle.start(resumption)
      disposer.add(pastTakes.startClockCorrection())
      await pastTakes.replayJournals()
    },
    dispose: disposer.dispose,

    startTake: guardAction(() => getActions()?.startTake()),
    stopTake: guardAction(() => getActions()?.stopTake()),
    /** Stops this camera alone; `startTake` starts it again. On a host it stops the take. */
    stopLocalRecording: guardAction(() => getActions()?.stopLocalRecording()),

    // The answers to `selectResumeQuestion`. Each does nothing unless a take is interrupted.
    resumeTake: guardAction(() => getActions()?.resumeTake()),
    declineResume: guardAction(() => getActions()?.declineResume()),

    /** Leaves the role. A host first stops its take, and waits up to 1.5 s for its members to learn of it. */
    leaveShoot: guardAction(async () => {
      await getActions()?.prepareToLeave()
      membership.leaveRole()
    }),

    /**
     * `atLocalUs` is the local time of the press or of the spoken word. One from before Cut counts after it too.
     * Resolves to true once the host has the marker.
     */
    addMarker: guardAction(({ source = 'button', atLocalUs = clock.getMonotonicUs() } = {}) => {
      assertValid('source', MARKER_SOURCE_SCHEMA, source)
      if (!selectCurrentTake(store.getState())) throw new AppError('session/not-rolling', 'no take is rolling')
      return getActions().addMarker({ source, atLocalUs })
    }),

    /** Applies a valid link command, or passes it to the host with its own deadline. Requires a role. */
    applyCommand: (command) => getActions().applyCommand(command),

    /** `atLocalUs` is the local time of the touch. Returns true if the angle changed, or a Remote asked for that. */
    switchAngle: ({ slot, atLocalUs = clock.getMonotonicUs() }) =>
      getActions()?.switchAngle({ slot, atLocalUs }) ?? false,
    undoSwitch: () => getActions()?.undoSwitch() ?? false,

    /** Sets the rate of the takes that this device hosts, and remembers it. */
    setTakeFps: guardAction((fps) => {
      assertValid('fps', TAKE_FPS_SCHEMA, fps)
      const state = store.getState()
      if (selectIsRolling(state)) throw new AppError('session/fps-locked', `fps ${fps} was set during a take`)
      const isSolo = selectSharedState(state)?.session.role === 'camera'
      return isSolo ? camera.updateSettings({ fps }) : preferences.updateState({ fps })
    }),

    // These return null while session time is unknown.
    convertToSessionUs,
    getElapsedUs: () => computeElapsedUs(store.getState(), getNowUs()),
    getTimecodeFrame: () => computeTimecodeFrame(store.getState(), getNowUs())
  }
}
