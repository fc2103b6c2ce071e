// The microphone mixer of a Lead, Deck or Remote. The store holds the mix; audio bypasses it. What is played and what
// is requested are both derived from `selectPlayingChannels`.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { selectHost, selectRole } from '#core/peers/membership/membership-slice.js'
import { selectCameras, selectSharedState } from '#core/shoot/session/session-selectors.js'

import { subscribeToBluetoothSlots } from './bluetooth-slots.js'
import { selectActiveChannels, selectHasMixer, selectMixerChannels, selectPlayingChannels } from './mixer-selectors.js'
import { MAX_VOLUME, mixerSlice, selectMixer } from './mixer-slice.js'
import { createMonitorPlayer } from './monitor-player.js'
import { startMonitorStreams } from './monitor-streams.js'
import { openStereoOutput } from './stereo-output.js'

const selectHasOwnRoute = (state) => selectMixer(state).mixes.some(({ route }) => route === 'own')

export function createMixerController ({ store, audio, audioOutputs, cameraService, clock, hub, notices }) {
  const disposer = createDisposer()
  const updateMixer = (changes) => { store.dispatch(mixerSlice.actions.updateMixer(changes)) }
  const updateMix = (slot, changes) => { store.dispatch(mixerSlice.actions.updateMix({ slot, ...changes })) }
  const refreshOutputs = () => audioOutputs.getOutputs().then(handleOutputs).catch(notices.reportError)
  const player = createMonitorPlayer({ clock, openOutput, onError: handleOutputError })

  async function openOutput (outputId) {
    const stereoOutput = await openStereoOutput({ audio })
    // iOS reports no change while the audio session is inactive.
    await refreshOutputs()
    return outputId === null ? stereoOutput : openSecondOutput(outputId, stereoOutput)
  }

  // Android makes a second output the default route while nothing else plays, so `stereoOutput` stays open and silent.
  async function openSecondOutput (outputId, stereoOutput) {
    try {
      const output = await audioOutputs.openSecondOutput(outputId)
      return {
        ...output,
        close () {
          output.close()
          stereoOutput.close()
        }
      }
    } catch (error) {
      stereoOutput.close()
      throw error
    }
  }

  function handleOutputError (slot, error) {
    updateMix(slot, { enabled: false })
    notices.reportError(error)
  }

  function pauseMonitoring () {
    if (selectActiveChannels(store.getState()).length === 0) return
    player.closeOutputs()
    updateMixer({ isPaused: true })
  }

  function muteDisplacedChannels (previousChannels) {
    const channels = selectMixerChannels(store.getState())
    for (const [index, { slot, enabled, isSolo, secondOutput }] of previousChannels.entries()) {
      if (!secondOutput || secondOutput.id === channels[index].secondOutput?.id || !(enabled || isSolo)) continue
      updateMix(slot, { enabled: false })
      notices.showNotice('mixer/output-unplugged', { slot })
    }
  }

  // One batch, so that nothing plays on a new route before it is muted.
  const handleOutputs = (outputs) => store.batchUpdates(() => {
    const previousChannels = selectMixerChannels(store.getState())
    const hadHeadphones = selectMixer(store.getState()).outputs.hasHeadphones
    // On any role, audio that moved to the speaker by itself would reach the cameras.
    if (hadHeadphones && !outputs.hasHeadphones) pauseMonitoring()
    updateMixer(outputs.hasHeadphones && !hadHeadphones ? { outputs, isPaused: false } : { outputs })
    muteDisplacedChannels(previousChannels)
  })

  function resetVacatedSlots (cameras, previousCameras) {
    for (const { deviceId, slot } of previousCameras) {
      const isVacated = !cameras.some((camera) => camera.deviceId === deviceId && camera.slot === slot)
      if (isVacated) store.dispatch(mixerSlice.actions.resetSlot(slot))
    }
  }

  const addSuspensions = (count) =>
    updateMixer({ suspensionCount: selectMixer(store.getState()).suspensionCount + count })

  function handleShootChange () {
    store.dispatch(mixerSlice.actions.resetMix())
    if (selectHasMixer(store.getState())) refreshOutputs()
  }

  return {
    setEnabled: (slot, enabled) => updateMix(slot, { enabled }),
    setVolume: (slot, volume) => updateMix(slot, { volume: clampValue(Math.round(volume), 0, MAX_VOLUME) }),
    setRoute: (slot, route) => updateMix(slot, { route }),
    /** Null returns to the mix. */
    setSoloSlot: (soloSlot) => updateMixer(soloSlot === null ? { soloSlot } : { soloSlot, isPaused: false }),
    resumeMonitoring: () => updateMixer({ isPaused: false }),

    /** Silences the microphones without changing the mix. Returns the function that ends the suspension. */
    suspendMonitoring () {
      addSuspensions(1)
      return () => addSuspensions(-1)
    },

    initialize () {
      const streams = startMonitorStreams({ store, cameraService, clock, hub, onChunk: player.playChunk })
      disposer.add(
        streams.stop,
        player.closeOutputs,
        subscribeToBluetoothSlots({ store, hub }),
        audio.onInterruption(pauseMonitoring),
        audioOutputs.onOutputsChange(handleOutputs),
        subscribeToSelector(store, selectRole, handleShootChange),
        subscribeToSelector(store, (state) => selectHost(state)?.deviceId, handleShootChange),
        subscribeToSelector(store, (state) => selectSharedState(state)?.session.id, (_, previousSessionId) => {
          if (previousSessionId) handleShootChange()
        }),
        subscribeToSelector(store, selectCameras, resetVacatedSlots),
        subscribeToSelector(store, selectHasOwnRoute, (hasOwnRoute) => {
          audioOutputs.setSecondOutputsEnabled(hasOwnRoute).then(refreshOutputs, notices.reportError)
        }),
        subscribeToSelector(store, selectPlayingChannels, (channels) => {
          player.setChannels(channels)
          streams.setPlayingSlots(channels.map(({ slot }) => slot))
        })
      )
    },
    dispose: disposer.dispose
  }
}
