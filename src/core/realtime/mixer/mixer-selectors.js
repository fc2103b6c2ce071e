// What the mix means for each camera: whether it is heard, where, and how loud.

import { createSelector } from '#core/foundation/common/selectors.js'
import { selectCapabilityCheck, selectRole } from '#core/peers/membership/membership-slice.js'
import { CAPTURE_REASONS } from '#core/shoot/session/camera-reasons.js'
import { selectCameraStates } from '#core/shoot/session/camera-state.js'

import { MAX_VOLUME, selectMixer } from './mixer-slice.js'

// `own` reaches the stereo graph only when it has no second output.
const PAN_BY_ROUTE = { left: -1, right: 1, own: 0 }
const NO_CHANNELS = []
const PAUSED_PROBLEM = { code: 'mixer/paused', params: {} }

export const selectHasMixer = (state) => ['lead', 'deck', 'remote'].includes(selectRole(state))

/** A Lead's speaker would play into its own recording. */
export const selectNeedsHeadphones = (state) =>
  selectRole(state) === 'lead' && !selectMixer(state).outputs.hasHeadphones

const selectCanPlay = (state) => selectHasMixer(state) && !selectNeedsHeadphones(state) && !selectMixer(state).isPaused

/**
 * For each camera, its MonitorMix with `name`, `isSolo`, `isSelected` (the mix includes it), `canPlay` (this device
 * has an output for it), `gain`, `pan`, `secondOutput` (or null), `cameraState`, `hasAudio` and `linkState`: `ready`,
 * `bluetooth`, `unsupported` or `lost`.
 */
export const selectMixerChannels = createSelector(
  [selectMixer, selectCameraStates, selectCapabilityCheck, selectCanPlay],
  ({ mixes, soloSlot, outputs, bluetoothSlots }, cameras, isMissing, canPlay) => {
    const freeOutputs = [...outputs.secondOutputs]

    return cameras.map(({ deviceId, slot, name, state, reason, isMicrophoneInterrupted }) => {
      const mix = mixes[slot - 1]
      const transportState = bluetoothSlots.includes(slot) ? 'bluetooth' : 'ready'
      const connectedState = isMissing(deviceId, 'mixer') ? 'unsupported' : transportState
      return {
        ...mix,
        name,
        isSolo: slot === soloSlot,
        isSelected: soloSlot === null ? mix.enabled : slot === soloSlot,
        canPlay,
        gain: (mix.volume / MAX_VOLUME) ** 2,
        pan: PAN_BY_ROUTE[mix.route],
        // A muted microphone keeps its output, so that muting one never moves another.
        secondOutput: (mix.route === 'own' && freeOutputs.shift()) || null,
        cameraState: state,
        hasAudio: !isMicrophoneInterrupted && !CAPTURE_REASONS.includes(reason),
        linkState: state === 'unknown' ? 'lost' : connectedState
      }
    })
  }
)

/** The channels that play unless monitoring is suspended. */
export const selectActiveChannels = createSelector([selectMixerChannels], (channels) =>
  channels.filter(({ canPlay, isSelected, gain }) => canPlay && isSelected && gain > 0))

/** The channels that this device plays, and so the only ones whose audio it asks for. */
export const selectPlayingChannels = (state) =>
  selectMixer(state).suspensionCount > 0 ? NO_CHANNELS : selectActiveChannels(state)

export const selectMixerProblem = (state) =>
  selectMixer(state).isPaused && selectMixerChannels(state).some(({ isSelected }) => isSelected) ? PAUSED_PROBLEM : null
