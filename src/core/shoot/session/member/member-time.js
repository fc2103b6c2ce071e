// A member's view of one session's time: the clock estimate while there is one, and otherwise the last anchor. So a
// camera that restarted or slept out of range can still place a new clip on the take.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createAnchoredClock } from '#core/shoot/session/anchored-clock.js'

/**
 * @param {object | null} options.anchor A TimeAnchor, or null for a session that the host has just published; nothing
 *   converts then before `onSynced`.
 * @param {() => void} options.onSynced May be called repeatedly.
 */
export function createMemberTime ({ clock, system, hub, clockSync, session, anchor, onSynced }) {
  const disposer = createDisposer()
  const anchoredClock = createAnchoredClock({ clock, system, anchor, onPause: startClient })
  /**
   * Whether `clockSync` estimates the time of this session.
   * - `confirmed`: the host has named this session since it connected.
   * - `unconfirmed`: it has not, so it may be answering pings for another session.
   * - `disposed`: `clockSync` has moved on, and only a clip that is still closing holds this object.
   */
  let status = anchor === null ? 'confirmed' : 'unconfirmed'

  function startClient () {
    if (status !== 'disposed') clockSync.startClient({ hostDeviceId: session.leadDeviceId })
  }

  function isSynced () {
    anchoredClock.detectPause()
    return status === 'confirmed' && clockSync.getStatus().isSynced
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
    status = 'unconfirmed'
  }

  function confirmSession (sessionId) {
    status = sessionId === session.id ? 'confirmed' : 'unconfirmed'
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
    () => { status = 'disposed' }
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
