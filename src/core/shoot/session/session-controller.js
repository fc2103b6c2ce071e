// The only path for Roll, Cut, Mark and the switcher, from a button, the voice or the watch, on any role.
// Only `applyCommand` rejects: any other refusal becomes a notice.

import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { COUNT_SCHEMA, defineObject, findSchemaViolation } from '#core/foundation/common/schema.js'
import { createPersistedState } from '#core/foundation/storage/persisted-state.js'
import { MARKER_SOURCE_SCHEMA, TAKE_FPS_SCHEMA } from '#core/library/takes/take-schemas.js'

import { startSessionEffects } from './session-effects.js'
import { createSessionLifecycle } from './session-lifecycle.js'
import { selectCurrentTake, selectIsRolling, selectSessionPreferences, selectSharedState } from './session-selectors.js'
import { sessionSlice } from './session-slice.js'
import { computeElapsedUs, computeTimecodeFrame } from './session-timecode.js'

const PREFERENCES_FORMAT = { version: 1, schema: defineObject({ fps: TAKE_FPS_SCHEMA, soloTakeCount: COUNT_SCHEMA }) }

function assertValid (name, schema, value) {
  if (findSchemaViolation(schema, value)) throw new RangeError(`${name} ${value} is not one of ${schema.options}`)
}

export function createSessionController (controllerDependencies) {
  const { store, services, recordStore, notices, membership, camera } = controllerDependencies
  const { clock } = services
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
  const lifecycle = createSessionLifecycle(controllerDependencies)
  const { getActiveSession } = lifecycle

  const convertToSessionUs = (localUs) => getActiveSession()?.getTime()?.convertToSessionUs(localUs) ?? null
  const getNowUs = () => convertToSessionUs(clock.getMonotonicUs())

  const guardAction = (action) => async (options) => {
    try {
      await action(options)
    } catch (error) {
      notices.reportError(error)
    }
  }

  return {
    async initialize () {
      await preferences.loadState()
      disposer.add(startSessionEffects({ ...controllerDependencies, preferences }), lifecycle.dispose)
      await lifecycle.initialize()
    },
    dispose: disposer.dispose,

    startTake: guardAction(() => getActiveSession()?.startTake()),
    stopTake: guardAction(() => getActiveSession()?.stopTake()),
    /** Stops this camera alone; `startTake` starts it again. On a host it stops the take. */
    stopLocalRecording: guardAction(() => getActiveSession()?.stopLocalRecording()),

    /** Leaves the role. A host first stops its take, and waits up to 1.5 s for its members to learn of it. */
    leaveShoot: guardAction(async () => {
      await getActiveSession()?.prepareToLeave()
      membership.leaveRole()
    }),

    /** `atLocalUs` is the local time of the press or of the spoken word. One from before Cut counts after it too. */
    addMarker: guardAction(({ source = 'button', atLocalUs = clock.getMonotonicUs() } = {}) => {
      assertValid('source', MARKER_SOURCE_SCHEMA, source)
      if (!selectCurrentTake(store.getState())) throw new AppError('session/not-rolling', 'no take is rolling')
      return getActiveSession().addMarker({ source, atLocalUs })
    }),

    /** Applies a valid link command, or passes it to the host with its own deadline. Requires a role. */
    applyCommand: (command) => getActiveSession().applyCommand(command),

    /** Host only. `atLocalUs` is the local time of the touch. Returns true if the angle changed. */
    switchAngle: ({ slot, atLocalUs = clock.getMonotonicUs() }) =>
      getActiveSession()?.switchAngle({ slot, atLocalUs }) ?? false,
    undoSwitch: () => getActiveSession()?.undoSwitch() ?? false,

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
