// Moves each take's proxies from its cameras to its host, with no action from the user. Every device runs both sides
// in every role, and a Lead is its own camera: its commands go straight to its own handlers.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { selectTakeEntities } from '#core/library/takes/takes-slice.js'

import { createClipAssigner } from './clip-assigner.js'
import { createClipListClient } from './clip-list-client.js'
import { createClipSharing } from './clip-sharing.js'
import { createProgressMonitor } from './progress-monitor.js'
import { createProxyCollector } from './proxy-collector.js'
import { createProxyServer } from './proxy-server.js'
import { createProxyTranscoder } from './proxy-transcoder.js'
import { createSpaceReclaimer } from './space-reclaimer.js'
import { createTransferEvents } from './transfer-events.js'
import { transfersSlice } from './transfers-slice.js'
import { createUnidentifiedClips } from './unidentified-clips.js'

/** The `onCommand` and `sendCommand` of `hub`, which also reach this device itself. */
export function createTransferCommands ({ store, hub }) {
  const localHandlers = {}

  return {
    onCommand (type, handler) {
      localHandlers[type] = handler
      return hub.onCommand(type, handler)
    },
    sendCommand: (deviceId, type, body, options) => deviceId === selectLocalDeviceId(store.getState())
      ? localHandlers[type]({ peer: { deviceId }, body })
      : hub.sendCommand(deviceId, type, body, options)
  }
}

/** `takeWriter` is the writer of a take's `collection` part. */
export function createTransfersController ({
  store, clock, crypto, logger, mediaStore, notifications, transcoder, hub, commands, library, takeWriter, flushTake,
  isTakeDeleted, onTakeRebuilt
}) {
  const disposer = createDisposer()
  const notification = createEmitter()
  const unidentifiedClips = createUnidentifiedClips({ store, crypto, logger, mediaStore, transcoder, takeWriter })
  // A take is rebuilt from its backup before this controller is initialized.
  disposer.add(onTakeRebuilt(unidentifiedClips.addUnlistedProxies))

  function updateTransport ({ deviceId }) {
    const transport = hub.getPeer(deviceId)?.transport ?? null
    store.dispatch(transfersSlice.actions.setTransport({ key: deviceId, value: transport }))
  }

  return {
    /** Core has no user text, so a view turns each `{ id, code, params, isQuiet }` into a notification. */
    onNotification: notification.subscribe,
    dispose: disposer.dispose,

    /** On a host: tells its cameras that no take follows, so that each can go once its proxies have arrived. */
    setShootEnding (isEnding) {
      const key = selectLocalDeviceId(store.getState())
      store.dispatch(transfersSlice.actions.setEnding({ key, value: isEnding || null }))
    },

    async initialize () {
      disposer.add(
        hub.onPeerConnected(updateTransport),
        hub.onPeerLost(updateTransport),
        hub.onTransportChange(updateTransport),
        subscribeToEntities(store, selectTakeEntities, (take) => take && unidentifiedClips.removeReplacedClips(take))
      )
      const assigner = createClipAssigner({ store, takeWriter })
      const progress = createProgressMonitor({ store, clock, crypto, logger, mediaStore })
      disposer.add(progress.dispose)
      await progress.loadStoredSizes()
      const parts = [
        createProxyTranscoder({ store, clock, crypto, logger, mediaStore, transcoder, library }),
        createProxyServer({ store, clock, crypto, logger, mediaStore, hub, commands, library }),
        createClipListClient({ store, clock, logger, hub, commands, assigner, takeWriter, flushTake, isTakeDeleted }),
        createClipSharing({ store, assigner }),
        createProxyCollector({
          store, clock, crypto, logger, mediaStore, transcoder, hub, progress, takeWriter, flushTake
        }),
        createSpaceReclaimer({ store, library, getDownloadedBytes: progress.getDownloadedBytes }),
        createTransferEvents({ store, clock, logger, notifications, onNotification: notification.emit })
      ]
      for (const { dispose } of parts) disposer.add(dispose)
    }
  }
}
