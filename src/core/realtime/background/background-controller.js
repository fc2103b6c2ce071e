// Asks the system to keep the app running outside the foreground while it has work there, and gives the task up when a
// phone is left idle, so that its camera and radios do not drain it.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { isSameJson } from '#core/foundation/common/json.js'

import { selectBackgroundStatus } from './background-status.js'

/** By kind of status: how long it holds the task outside the foreground. Any other kind holds it until it ends. */
export const IDLE_TIMEOUTS_MS = { connected: 60 * 60_000, disconnected: 10 * 60_000, finishing: 10_000 }

// Work that ends outside the foreground still has files to close and records to store.
const FINISHING_STATUS = { kind: 'finishing', usesCamera: false, usesLink: false }

/** @param {(status: object) => { title: string, body: string }} options.getStatusText The notification's words. */
export function createBackgroundController ({ store, clock, logger, notifications, system, getStatusText }) {
  const disposer = createDisposer()
  let status = null
  let isExpired = false
  let cancelTimeout = null
  let hasRequestedPermission = false

  function publishTask () {
    const isHeld = status !== null && !isExpired
    const { usesCamera, usesLink } = status ?? {}
    system.setBackgroundTask(isHeld ? { usesCamera, usesLink, text: getStatusText(status) } : null)
  }

  function restartTimeout () {
    cancelTimeout?.()
    isExpired = false
    const timeoutMs = IDLE_TIMEOUTS_MS[status?.kind]
    if (!timeoutMs || system.isInForeground()) return
    cancelTimeout = clock.scheduleTimeout(() => {
      isExpired = true
      publishTask()
    }, timeoutMs)
  }

  // The task runs without the permission, but its notification is hidden. A prompt must not cover a take.
  function requestPermissionOnce () {
    if (hasRequestedPermission || !system.isInForeground()) return
    hasRequestedPermission = true
    notifications.requestPermission().catch((error) => logger.warn('requestPermission failed', error))
  }

  function updateStatus () {
    const previousStatus = status
    const isFinishing = previousStatus !== null && !system.isInForeground()
    status = selectBackgroundStatus(store.getState()) ?? (isFinishing ? FINISHING_STATUS : null)
    if (isSameJson(status, previousStatus)) return
    if (status?.kind !== previousStatus?.kind) {
      restartTimeout()
      if (status?.kind === 'connected' || previousStatus?.kind === 'rolling') requestPermissionOnce()
    }
    publishTask()
  }

  function handleForegroundChange () {
    updateStatus()
    restartTimeout()
    publishTask()
  }

  return {
    dispose: disposer.dispose,
    initialize () {
      if (!system.supportsBackgroundTask()) return
      disposer.add(
        () => cancelTimeout?.(), store.subscribe(updateStatus), system.onForegroundChange(handleForegroundChange))
      updateStatus()
    }
  }
}
