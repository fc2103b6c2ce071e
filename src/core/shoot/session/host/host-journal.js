// The host's journal of the current take, and its replication. A new event goes to every member before any disk write.
// Each report says what its member holds, and whatever either side lacks is sent in answer.

import { AppError } from '#core/foundation/common/app-error.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { isHostRole } from '#core/foundation/common/roles.js'

/**
 * @param {() => void} options.onMerge A member's copy added events to the current journal.
 * @param {(journal: object) => boolean} options.resumeTake Is offered an earlier take that a member still holds.
 */
export function createHostJournal ({ hub, journalStore, pastTakes, hostDeviceId, onMerge, resumeTake }) {
  const disposer = createDisposer()
  const upToDateDeviceIds = new Set()
  let journal = null

  const getTake = () => journal?.getTake() ?? null

  function appendEvent (event) {
    const body = { takeId: journal.takeId, batch: journal.appendEvent(event), hasMore: false }
    upToDateDeviceIds.clear()
    for (const { deviceId } of hub.listPeers()) hub.sendMessage(deviceId, 'session/events', body)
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
    for (const { takeId, versionVector } of journals.filter((other) => other !== currentVersion)) {
      const isRecording = cameraStatus?.takeId === takeId && cameraStatus.recordingState !== 'stopped'
      pastTakes.synchronizeCopy({ deviceId, takeId, versionVector, isRecording, resumeTake })
    }
  }

  function assertOwnTake ({ type, take: header }) {
    if (type !== 'start' || (header.hostDeviceId === hostDeviceId && isHostRole(header.hostRole))) return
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
    else if (mergeEvents(journal)) onMerge()
  }

  disposer.add(hub.onMessage('session/report', handleReport), hub.onMessage('session/events', handleEvents))

  return {
    getTake,
    appendEvent,
    setJournal (nextJournal) { journal = nextJournal },

    startJournal (header) {
      journal = journalStore.createJournal(header.id)
      appendEvent({ type: 'start', take: header })
    },

    /** True once every connected member has reported the last appended event. */
    isReplicated: () => !journal || hub.listPeers().every(({ deviceId }) => upToDateDeviceIds.has(deviceId)),
    flushEvents: async () => { await journal?.flushEvents() },
    dispose: disposer.dispose
  }
}
