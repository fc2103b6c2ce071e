// The host's journal of the current take, and its replication. A new event goes to every member and to the store
// before any disk write. Each report says what its member holds, and whatever either side lacks is sent in answer.

import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/peers/membership/roles.js'
import { isTakeRolling } from '#core/shoot/journal/take-state.js'
import { selectSharedState } from '#core/shoot/session/session-selectors.js'
import { sessionSlice } from '#core/shoot/session/session-slice.js'

const { updateSession } = sessionSlice.actions

/** @param {object | null} options.journal The journal that a restarted host resumes. */
export function createHostJournal ({ store, hub, getJournalStore, pastTakes, role, hostDeviceId, journal }) {
  const disposer = createDisposer()
  const upToDateDeviceIds = new Set()
  const getTake = () => journal?.getTake() ?? null
  const publishTake = () => store.dispatch(updateSession({ take: getTake() }))

  function appendEvent (event) {
    if (event.type === 'start') journal = getJournalStore(role).createJournal(event.take.id)
    const body = { takeId: journal.takeId, batch: journal.appendEvent(event), hasMore: false }
    for (const { deviceId } of hub.listPeers()) hub.sendMessage(deviceId, 'session/events', body)
    upToDateDeviceIds.clear()
    publishTake()
  }

  /** Makes an earlier take of this session the current one. Returns false if the host has moved on since. */
  function adoptJournal (restoredJournal) {
    const { header } = restoredJournal.getTake()
    const isLatest = !isTakeRolling(getTake()) && header.startUs > (getTake()?.header.startUs ?? -Infinity)
    if (header.sessionId !== selectSharedState(store.getState())?.session.id || !isLatest) return false
    journal = restoredJournal
    publishTake()
    return true
  }

  function synchronizeJournal (deviceId, versionVector) {
    const missingEvents = journal.findMissingEvents(versionVector)
    if (missingEvents) hub.sendMessage(deviceId, 'session/events', missingEvents)
    else upToDateDeviceIds.add(deviceId)
    if (journal.isBehind(versionVector)) hub.sendMessage(deviceId, 'session/events-request', journal.getVersion())
  }

  function handleReport ({ peer: { deviceId }, body: { journals, cameraStatus } }) {
    const currentVersion = journals.find(({ takeId }) => takeId === journal?.takeId)
    if (journal) synchronizeJournal(deviceId, currentVersion?.versionVector ?? [])
    for (const version of journals.filter((other) => other !== currentVersion)) {
      const isRecording = cameraStatus?.takeId === version.takeId && cameraStatus.recordingState !== 'stopped'
      pastTakes.synchronizeCopy({ ...version, deviceId, isRecording, adoptJournal })
    }
  }

  function assertOwnTake ({ take: header }) {
    if (!header || (header.hostDeviceId === hostDeviceId && isHostRole(header.hostRole))) return
    throw new AppError('session/invalid-journal', `takeId ${header.id} was not hosted by deviceId ${hostDeviceId}`)
  }

  function handleEvents ({ body: { takeId, batch }, closeConnection }) {
    function mergeEvents (targetJournal) {
      try {
        batch.events.forEach(assertOwnTake)
        return targetJournal.mergeBatch(batch)
      } catch (error) {
        closeConnection(error)
        return false
      }
    }

    if (takeId !== journal?.takeId) pastTakes.mergeCopy(takeId, mergeEvents)
    else if (mergeEvents(journal)) publishTake()
  }

  disposer.add(hub.onMessage('session/report', handleReport), hub.onMessage('session/events', handleEvents))
  publishTake()

  return {
    getTake,
    appendEvent,

    /** Makes a rolling take a past one, without a stop event, so that a camera that still records can resume it. */
    expireTake () {
      if (!isTakeRolling(getTake())) return
      journal = null
      publishTake()
      pastTakes.closeOpenTakes()
    },

    /** True once every connected member has reported the last appended event. */
    isReplicated: () => !journal || hub.listPeers().every(({ deviceId }) => upToDateDeviceIds.has(deviceId)),
    flushEvents: async () => { await journal?.flushEvents() },
    dispose: disposer.dispose
  }
}
