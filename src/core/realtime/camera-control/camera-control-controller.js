// The control strip's actions, on this device's camera or, from a host, on any camera of the shoot. No action rejects:
// a notice says what a camera refused or could not do.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectRole } from '#core/peers/membership/membership-slice.js'
import { selectMismatchProblems } from '#core/shoot/session/session-problems.js'
import { selectIsRolling } from '#core/shoot/session/session-selectors.js'

import { createAdjustmentQueue } from './adjustment-queue.js'
import { createCameraClient, getRefusalReason } from './camera-client.js'
import { cameraControlSlice } from './camera-control-slice.js'
import { createCameraOperations } from './camera-operations.js'
import { startCommandServer } from './command-server.js'
import { createRigActions } from './rig-actions.js'

const READ_INTERVAL_MS = 500

const { resetCameraControl, setReport, updateCameraControl } = cameraControlSlice.actions

const selectIdleMismatches = (state) => selectIsRolling(state) ? null : selectMismatchProblems(state)

export function createCameraControlController ({ store, cameraService, clock, logger, hub, notices, applyChanges }) {
  const disposer = createDisposer()
  const runOperation = createCameraOperations({ store, cameraService, clock, applyChanges })
  const client = createCameraClient({ store, logger, hub, runOperation })
  const attemptOperation = (deviceId, type, body) =>
    client.attemptOperation(notices.startAttempt('cameraControl'), deviceId, type, body)

  /** Keeps the camera's report current until the returned function is called. */
  function subscribeReport (deviceId) {
    let isSubscribed = true
    let cancelTimeout = null

    async function readReport () {
      await client.requestOperation(deviceId, 'camera-control/read')
        .catch((error) => store.dispatch(setReport({ deviceId, failure: getRefusalReason(error) })))
      if (isSubscribed) cancelTimeout = clock.scheduleTimeout(readReport, READ_INTERVAL_MS)
    }

    // A report from an earlier subscription may be stale.
    store.dispatch(setReport({ deviceId }))
    readReport()
    return () => {
      isSubscribed = false
      cancelTimeout?.()
    }
  }

  return {
    ...createRigActions({ store, notices, client }),
    subscribeReport,
    /** `(deviceId, { changes, manualKeys })`. Resolves once the camera has answered. */
    adjustCamera: createAdjustmentQueue((deviceId, body) => attemptOperation(deviceId, 'camera-control/adjust', body)),
    /** Focuses and meters at `point` of the upright frame. With `shouldLock`, both then stay until the next call. */
    meterAtPoint: (deviceId, { point, shouldLock = false }) =>
      attemptOperation(deviceId, 'camera-control/meter', { point, shouldLock }),

    initialize () {
      disposer.add(
        startCommandServer({ store, clock, hub, runOperation }),
        subscribeToSelector(store, selectRole, () => store.dispatch(resetCameraControl())),
        subscribeToSelector(store, selectIdleMismatches, (mismatches, acceptedMismatches) => {
          if (!mismatches) store.dispatch(updateCameraControl({ acceptedMismatches }))
        }),
        // After a take, an Undo would make the next one differ from it.
        subscribeToSelector(store, selectIsRolling, () => store.dispatch(updateCameraControl({ matchStatus: 'idle' })))
      )
    },
    dispose: disposer.dispose
  }
}
