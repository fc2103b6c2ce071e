// A member's view of one session's time: the clock estimate while there is one, and otherwise the last anchor. So a
// camera that restarted out of range still shows the timecode and enforces the take's limit.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { createAnchoredClock } from '#core/shoot/session/anchored-clock.js'

/**
 * @param {object | null} options.anchor That of an earlier run, or null for a session that the host has just
 *   published; nothing converts then before `onSynced`.
 * @param {() => void} options.onSynced May be called repeatedly.
 */
export function createMemberTime ({ clock, hub, clockSync, session, anchor, onSynced }) {
  const disposer = createDisposer()
  const anchoredClock = createAnchoredClock({ clock, anchor })
  /**
   * Whether `clockSync` estimates the time of this session.
   * - `confirmed`: the host has named this session since it connected.
   * - `unconfirmed`: it has not, so it may be answering pings for another session.
   * - `disposed`: `clockSync` has moved on, and only a clip that is still closing holds this object.
   */
  let status = anchor === null ? 'confirmed' : 'unconfirmed'

  const isSynced = () => status === 'confirmed' && clockSync.getStatus().isSynced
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

  clockSync.startClient({ hostDeviceId: session.leadDeviceId })
  disposer.add(
    clockSync.stop,
    clockSync.onStatusChange(reportSync),
    hub.onPeerConnected(handleHostConnected),
    hub.onMessage('session/state', ({ body }) => confirmSession(body.shared.session.id)),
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
