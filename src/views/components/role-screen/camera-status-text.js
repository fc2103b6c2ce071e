// A camera's state in the user's words. `camera` is an entry of `selectCameraStates`.

import { formatMinutes, joinDetails } from '#views/texts/format.js'

export const CONNECTION_TEXTS = { connecting: 'Connecting', connected: 'Connected', lost: 'Lost' }

const STATE_TEXTS = {
  ready: 'Ready',
  blocked: 'Not ready',
  starting: 'Starting',
  recording: 'Recording',
  stopped: 'Not recording',
  unknown: 'Lost'
}
const REASON_TEXTS = { syncing: 'Syncing', left: 'Left', hostLost: 'Unknown' }
const SHORT_STATE_TEXTS = { recording: 'rec', stopped: 'not rec', blocked: 'unready' }

export function getStateText ({ state, reason, connection }) {
  // Last shoot lists a camera before its first contact.
  if (reason === 'noContact' && connection === 'connecting') return 'Waiting'
  return REASON_TEXTS[reason] ?? STATE_TEXTS[state]
}

/** Fits a switcher button. */
export const getShortStateText = (camera) => SHORT_STATE_TEXTS[camera.state] ?? getStateText(camera).toLowerCase()

/** The battery and the storage time that is left. Without contact they are unknown. */
export function listCameraResources ({ state, batteryPct, minutesLeft }) {
  if (state === 'unknown') return []
  return [
    batteryPct !== null && `${batteryPct}% battery`, minutesLeft !== null && `${formatMinutes(minutesLeft)} space`
  ]
    .filter(Boolean)
    .map((text) => text.replaceAll(' ', '\u00a0'))
}

export const listSlotsWithoutLiveProxy = (cameras) =>
  cameras.filter(({ state, supportsLiveProxy }) => state !== 'unknown' && supportsLiveProxy === false)
    .map(({ slot }) => slot)

export const formatCameraStatus = (camera) => joinDetails(getStateText(camera), ...listCameraResources(camera))
