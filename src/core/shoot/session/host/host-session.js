// The session on a Lead or a Deck, and on a solo camera, which is a host with no members and no Take records.

import { selectActiveRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectLocalDevice } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { isHostRole } from '#core/peers/membership/roles.js'
import { followTakeRecording } from '#core/shoot/session/local-recording.js'
import { maintainCheckpoint } from '#core/shoot/session/session-checkpoint.js'
import { SESSION_COMMAND_TYPES } from '#core/shoot/session/session-message-types.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'
import { createTimecodeOrigin } from '#core/shoot/session/session-timecode.js'
import { watchTakeExpiry } from '#core/shoot/session/take-expiry.js'
import { watchTakeLimit } from '#core/shoot/session/take-limit.js'
import { createSwitcher } from '#core/shoot/switcher/switcher.js'

import { createHostActions } from './host-actions.js'
import { createCommandHandler } from './host-commands.js'
import { createHostJournal } from './host-journal.js'
import { createHostState } from './host-state.js'
import { createHostTime } from './host-time.js'
import { trackTakeCameras } from './take-cameras.js'
import { maintainTakeRecord } from './take-record.js'

function createSession ({ store, services: { clock, crypto }, role }) {
  const wallTimeMs = clock.getWallTimeMs()
  return {
    id: createUuid(crypto),
    leadDeviceId: selectLocalDevice(store.getState()).id,
    role,
    timecodeOrigin: createTimecodeOrigin(wallTimeMs),
    createdAt: new Date(wallTimeMs).toISOString()
  }
}

/** `checkpoint` and `journal` are those of an earlier run, or null. */
export function startHostSession ({ checkpoint, ...dependencies }) {
  const { store, services: { clock }, hub, role } = dependencies
  const disposer = createDisposer()
  const session = checkpoint?.session ?? createSession(dependencies)
  const time = createHostTime({ ...dependencies, session, anchor: checkpoint?.anchor ?? null })
  const context = { ...dependencies, session, time }

  const hostJournal = createHostJournal(context)
  const hostState = createHostState(context)
  const switcher = createSwitcher({
    clock,
    getTake: hostJournal.getTake,
    appendEvent: hostJournal.appendEvent,
    onUndoChange: (canUndoSwitch) => store.dispatch(sessionSlice.actions.updateSession({ canUndoSwitch }))
  })
  const actions = createHostActions({ ...context, hostJournal, hostState, switcher })
  const applyCommand = createCommandHandler({ ...context, hostJournal, actions })

  function handleSoloRecordingChange (activeRecording) {
    if (activeRecording?.state === 'stopped') actions.stopTake()
  }

  // Subscribers run in this order, so the checkpoint is stored before the Take record, and that before any clip.
  disposer.add(time.dispose, hostJournal.dispose, hostState.dispose, maintainCheckpoint(context))
  if (isHostRole(role)) {
    disposer.add(
      maintainTakeRecord(context),
      ...SESSION_COMMAND_TYPES.map((type) => hub.onCommand(type, ({ body }) => applyCommand({ type, body }))),
      trackTakeCameras({ ...context, hostJournal })
    )
  } else {
    disposer.add(subscribeToSelector(store, selectActiveRecording, handleSoloRecordingChange))
  }
  if (role !== 'deck') disposer.add(followTakeRecording(context))
  disposer.add(
    subscribeToSelector(store, selectIsRolling, switcher.clearUndo),
    watchTakeLimit({ ...context, onLimit: actions.stopTake }),
    watchTakeExpiry({ ...context, onExpiry: hostJournal.expireTake }),
    actions.stopTake
  )

  return {
    applyCommand,
    getTime: () => time,
    prepareToLeave: actions.prepareToLeave,
    startTake: actions.startTake,
    stopTake: actions.stopTake,
    stopLocalRecording: actions.stopTake,
    addMarker: actions.addMarker,
    switchAngle: actions.switchAngle,
    undoSwitch: switcher.undoSwitch,
    dispose: disposer.dispose
  }
}
