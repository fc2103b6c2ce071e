// Stores which microphones cannot be heard because a link on their way is Bluetooth alone. A Remote sees only its own
// link, so the host tells it about the cameras'.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'
import { selectHost, selectMembers } from '#core/peers/membership/membership-slice.js'

import { mixerSlice, selectMixer } from './mixer-slice.js'
import { selectSourceId } from './stream-routes.js'

/** Returns the unsubscribe function. */
export function subscribeToBluetoothSlots ({ store, hub }) {
  const disposer = createDisposer()
  let hostBluetoothSlots = []

  function isOnBluetooth (slot) {
    const peer = hub.getPeer(selectSourceId(store.getState(), slot))
    return peer !== null && (!canCarryMedia(peer.transport) || hostBluetoothSlots.includes(slot))
  }

  function updateSlots () {
    const mixer = selectMixer(store.getState())
    const bluetoothSlots = mixer.mixes.map(({ slot }) => slot).filter(isOnBluetooth)
    if (bluetoothSlots.join() !== mixer.bluetoothSlots.join()) {
      store.dispatch(mixerSlice.actions.updateMixer({ bluetoothSlots }))
    }
    for (const { deviceId, role } of selectMembers(store.getState())) {
      if (role === 'remote') hub.sendMessage(deviceId, 'mixer/status', { bluetoothSlots })
    }
  }

  disposer.add(
    hub.onPeerConnected(updateSlots),
    hub.onTransportChange(updateSlots),
    subscribeToSelector(store, selectMembers, updateSlots),
    subscribeToSelector(store, (state) => selectHost(state)?.deviceId, () => {
      hostBluetoothSlots = []
      updateSlots()
    }),
    // A listening Remote repeats its request, which repairs a lost status.
    hub.onMessage('mixer/request', updateSlots),
    hub.onMessage('mixer/status', ({ peer, body }) => {
      if (peer.deviceId !== selectHost(store.getState())?.deviceId) return
      hostBluetoothSlots = body.bluetoothSlots
      updateSlots()
    })
  )
  return disposer.dispose
}
