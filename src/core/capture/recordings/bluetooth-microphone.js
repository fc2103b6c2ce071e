// A clip records whether it used a Bluetooth microphone, because that audio is late and the host corrects it.

import { BUILT_IN_MICROPHONE_ID } from '#core/foundation/services/camera-settings.js'

/** Calls `onUse` if the microphone `micId`, or one that replaces it, is Bluetooth. Returns the unsubscribe function. */
export function subscribeBluetoothUse ({ cameraService, logger, micId, onUse }) {
  const checkMicrophone = (microphone) => microphone?.kind === 'bluetooth' && onUse()
  if (micId !== BUILT_IN_MICROPHONE_ID) {
    cameraService.listMicrophones().then(
      (microphones) => checkMicrophone(microphones.find(({ id }) => id === micId)),
      (error) => logger.warn('the microphones were not listed', error)
    )
  }
  return cameraService.onEvent(({ type, microphone }) => type === 'microphoneChanged' && checkMicrophone(microphone))
}
