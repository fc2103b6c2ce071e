import { formatMinutes } from '#views/texts/format.js'

export const CONNECTION_TEXTS = { connecting: 'Connecting', connected: 'Connected', lost: 'Lost' }

const RECORDING_TEXTS = {
  idle: 'Ready',
  starting: 'Starting',
  unconfirmed: 'Not confirmed',
  recording: 'Recording',
  interrupted: 'Interrupted',
  stopped: 'Stopped'
}

/** Battery and recording time left, as far as the camera has reported them. */
export function listCameraResources ({ batteryPct, minutesLeft }) {
  const timeLeftText = minutesLeft !== null && formatMinutes(minutesLeft).replaceAll(' ', '\u00a0')
  return [batteryPct !== null && `${batteryPct}%`, timeLeftText].filter(Boolean)
}

export function formatCameraStatus (camera) {
  if (camera.connection !== 'connected') return CONNECTION_TEXTS[camera.connection]
  const stateText = camera.isSynced ? RECORDING_TEXTS[camera.recordingState] : 'Syncing'
  return [stateText, ...listCameraResources(camera)].join(' · ')
}
