// Moves each microphone's audio only while someone listens. Every role does the same: it adds the slots that other
// devices have leased from it to its own, takes those from its microphone or leases them in turn, and passes them on.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'
import { selectLocalSlot } from '#core/peers/membership/membership-slice.js'

import { selectMayListen, selectSourceId } from './stream-routes.js'

const RENEWAL_INTERVAL_MS = 1000
// A lease that is not renewed ends at the first renewal after this, so a lost listener costs its source nothing.
const LEASE_MS = 3000

export function startMonitorStreams ({ store, cameraService, clock, hub, onChunk }) {
  const disposer = createDisposer()
  const leasesByDeviceId = new Map()
  let playingSlots = []
  let requestsBySourceId = new Map()
  let unsubscribeMicrophone = null
  let cancelRenewal = null
  let nextSequence = 0

  function publishChunk (header, pcmBytes) {
    for (const [deviceId, { slots }] of leasesByDeviceId) {
      const isListening = slots.includes(header.slot) && selectMayListen(store.getState(), deviceId)
      if (isListening) hub.sendMessage(deviceId, 'mixer/chunk', header, pcmBytes)
    }
    onChunk({ ...header, pcmBytes })
  }

  function publishLocalChunk ({ pcmBytes, capturedAtUs }) {
    publishChunk({ slot: selectLocalSlot(store.getState()), sequence: nextSequence++, capturedAtUs }, pcmBytes)
  }

  function setMicrophoneSubscribed (isSubscribed) {
    if (!isSubscribed) unsubscribeMicrophone?.()
    unsubscribeMicrophone = isSubscribed
      ? unsubscribeMicrophone ?? cameraService.subscribeAudioSamples(publishLocalChunk)
      : null
  }

  function sendRequests (slots, isRenewal) {
    const previousRequests = requestsBySourceId
    requestsBySourceId = new Map()
    for (const slot of slots) {
      const peer = hub.getPeer(selectSourceId(store.getState(), slot))
      if (!peer || !canCarryMedia(peer.transport)) continue
      requestsBySourceId.set(peer.deviceId, [...requestsBySourceId.get(peer.deviceId) ?? [], slot])
    }
    for (const sourceId of new Set([...previousRequests.keys(), ...requestsBySourceId.keys()])) {
      const sourceSlots = requestsBySourceId.get(sourceId) ?? []
      const hasChanged = sourceSlots.join() !== previousRequests.get(sourceId)?.join()
      if (isRenewal || hasChanged) hub.sendMessage(sourceId, 'mixer/request', { slots: sourceSlots })
    }
  }

  function updateStreams ({ isRenewal = false } = {}) {
    const slots = new Set([...playingSlots, ...[...leasesByDeviceId.values()].flatMap((lease) => lease.slots)])
    setMicrophoneSubscribed(slots.has(selectLocalSlot(store.getState())))
    sendRequests(slots, isRenewal)
    if (slots.size > 0) cancelRenewal ??= clock.scheduleTimeout(renewLeases, RENEWAL_INTERVAL_MS)
  }

  function renewLeases () {
    cancelRenewal = null
    for (const [deviceId, { expiresAtUs }] of leasesByDeviceId) {
      if (expiresAtUs <= clock.getMonotonicUs()) leasesByDeviceId.delete(deviceId)
    }
    updateStreams({ isRenewal: true })
  }

  disposer.add(
    () => cancelRenewal?.(),
    () => setMicrophoneSubscribed(false),
    hub.onMessage('mixer/request', ({ peer: { deviceId }, body: { slots } }) => {
      if (!selectMayListen(store.getState(), deviceId)) return
      leasesByDeviceId.set(deviceId, { slots, expiresAtUs: clock.getMonotonicUs() + LEASE_MS * 1000 })
      updateStreams()
    }),
    hub.onMessage('mixer/chunk', ({ peer, body, payload }) => {
      if (peer.deviceId === selectSourceId(store.getState(), body.slot)) publishChunk(body, payload)
    })
  )

  return {
    /** The slots that this device itself plays. */
    setPlayingSlots (slots) {
      playingSlots = slots
      updateStreams()
    },
    stop: disposer.dispose
  }
}
