// Each camera's audio level, ten times a second: from the camera to the host, and on to the Remotes. Levels bypass the
// store.

import { convertDbToPower, convertPowerToDb } from '#core/foundation/audio/level-format.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { sumValues } from '#core/foundation/common/numbers.js'
import { AUDIO_LEVEL_INTERVAL_MS } from '#core/foundation/services/camera.js'
import { canCarryMedia } from '#core/link/peer-hub/connection-selection.js'
import { selectHost, selectLocalSlot, selectMembers } from '#core/peers/membership/membership-slice.js'

export const LEVEL_INTERVAL_MS = 100
export const MAX_LEVEL_AGE_MS = 500

const roundToTenth = (value) => Math.round(value * 10) / 10

function combineLevels (levels) {
  const meanPower = sumValues(levels, ({ rmsDbfs }) => convertDbToPower(rmsDbfs)) / levels.length
  return {
    rmsDbfs: roundToTenth(convertPowerToDb(meanPower)),
    peakDbfs: roundToTenth(Math.max(...levels.map(({ peakDbfs }) => peakDbfs)))
  }
}

export function createAudioLevelsController ({ store, cameraService, clock, hub }) {
  const disposer = createDisposer()
  const levelEvent = createEmitter()
  const pendingLevels = []

  function publishLevel (slot, level) {
    const slotLevel = { slot, ...level }
    levelEvent.emit(slotLevel)
    for (const { deviceId, role, transport } of hub.listPeers()) {
      if (role === 'remote' && canCarryMedia(transport)) hub.sendMessage(deviceId, 'level/relay', slotLevel)
    }
  }

  function handleLocalLevel (cameraLevel) {
    if (pendingLevels.push(cameraLevel) < LEVEL_INTERVAL_MS / AUDIO_LEVEL_INTERVAL_MS) return
    const level = combineLevels(pendingLevels.splice(0))
    const state = store.getState()
    if (selectHost(state)) hub.sendMessage(selectHost(state).deviceId, 'level/report', level)
    publishLevel(selectLocalSlot(state) ?? 1, level)
  }

  function handleReport ({ peer, body }) {
    const slot = selectMembers(store.getState()).find(({ deviceId }) => deviceId === peer.deviceId)?.slot
    if (slot) publishLevel(slot, body)
  }

  return {
    /** `listener` receives `{ slot, rmsDbfs, peakDbfs }`. A solo camera is slot 1. */
    onLevel: levelEvent.subscribe,

    /** `listener` receives each level of `slot`, and null once they have stopped arriving. */
    subscribeSlotLevel (slot, listener) {
      let cancelTimeout = null
      const unsubscribe = levelEvent.subscribe((level) => {
        if (level.slot !== slot) return
        cancelTimeout?.()
        cancelTimeout = clock.scheduleTimeout(() => listener(null), MAX_LEVEL_AGE_MS)
        listener(level)
      })
      return () => {
        unsubscribe()
        cancelTimeout?.()
      }
    },

    initialize () {
      disposer.add(
        cameraService.subscribeAudioLevel(handleLocalLevel),
        hub.onMessage('level/report', handleReport),
        hub.onMessage('level/relay', ({ body }) => levelEvent.emit(body))
      )
    },
    dispose: disposer.dispose
  }
}
