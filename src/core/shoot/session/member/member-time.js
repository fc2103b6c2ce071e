// A member's view of one session's time: the clock estimate while there is one, and otherwise the last anchor. So a
// camera that restarted or slept out of range can still place a new clip on the take.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createAnchoredClock } from '#core/shoot/session/anchored-clock.js'

/**
 * @param {import('#core/shoot/session/anchored-clock.js').TimeAnchor | null} options.anchor Null for a session that the host
 *   has just published; nothing converts then before `onSynced`.
 * @param {() => void} options.onSynced May be called repeatedly.
 */
export function createMemberTime ({ services, hub, clockSync, session, anchor, onSynced }) {
  const { clock } = services
  const disposer = createDisposer()
  const anchoredClock = createAnchoredClock({ services, anchor, onPause: startClient })
  // A host that reconnects may be answering pings for another session, until its state says otherwise.
  let isSessionConfirmed = anchor === null
  // A clip that is still closing keeps this object after `clockSync` has moved on.
  let isDisposed = false

  function startClient () {
    if (!isDisposed) clockSync.startClient({ hostDeviceId: session.leadDeviceId })
  }

  function isSynced () {
    anchoredClock.detectPause()
    return !isDisposed && isSessionConfirmed && clockSync.getStatus().isSynced
  }

  const convertToSessionUs = (localUs) =>
    isSynced() ? Math.round(clockSync.convertToHostUs(localUs)) : anchoredClock.convertToSessionUs(localUs)
  const getSkewPpm = () => isSynced() ? clockSync.getStatus().skewPpm : anchoredClock.getSkewPpm()
  const reportSync = () => { if (isSynced()) onSynced() }

  function refreshAnchor () {
    if (isSynced()) anchoredClock.setAnchor(convertToSessionUs, getSkewPpm())
    return anchoredClock.refreshAnchor()
  }

  function handleHostConnected () {
    refreshAnchor()
    isSessionConfirmed = false
  }

  function confirmSession (sessionId) {
    isSessionConfirmed = sessionId === session.id
    reportSync()
  }

  function handleTimeQuery ({ peer, body: { sessionId, sentAtUs }, receivedAtUs }) {
    confirmSession(sessionId)
    if (!isSynced()) return
    hub.sendMessage(peer.deviceId, 'session/time-reply', {
      sentAtUs,
      sessionUs: convertToSessionUs(Math.round((receivedAtUs + clock.getMonotonicUs()) / 2)),
      errorBoundUs: Math.ceil(clockSync.getStatus().errorBoundUs)
    })
  }

  startClient()
  disposer.add(
    clockSync.stop,
    anchoredClock.dispose,
    clockSync.onStatusChange(reportSync),
    hub.onPeerConnected(handleHostConnected),
    hub.onMessage('session/state', ({ body }) => confirmSession(body.shared.session.id)),
    hub.onMessage('session/time-query', handleTimeQuery),
    () => { isDisposed = true }
  )

  return {
    convertToSessionUs,
    convertToLocalUs: (sessionUs) =>
      isSynced() ? Math.round(clockSync.convertToLocalUs(sessionUs)) : anchoredClock.convertToLocalUs(sessionUs),
    getSkewPpm,
    refreshAnchor,
    getNowUs: () => convertToSessionUs(clock.getMonotonicUs()),
    isSynced,
    dispose: disposer.dispose
  }
}
