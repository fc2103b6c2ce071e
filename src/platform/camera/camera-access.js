// Permissions, and what the phone's cameras can do once they are granted.

import { AppError } from '#core/foundation/common/app-error.js'
import { resolveCameraSettings } from '#core/foundation/services/camera-settings.js'

import { isHighSpeedSession, listLensSources } from './lenses.js'

const AUTOMATIC_CONTROLS = { iso: 'auto', wbKelvin: 'auto', focus: 'auto' }

export function createCameraAccess ({ cameraFactory, captureModule, permissionQueue, platform }) {
  let cachedSources = null

  const hasCameraPermission = () => cameraFactory.cameraPermissionStatus === 'authorized'
  const hasMicrophonePermission = () => cameraFactory.microphonePermissionStatus === 'authorized'

  async function loadSources () {
    // Without the permission iOS does not report RAW or ProRes support, so that result is not cached.
    const isComplete = hasCameraPermission()
    const sources = cachedSources ?? listLensSources({ cameras: await captureModule.listCameras(), platform })
    if (isComplete && sources.length > 0) cachedSources = sources
    return sources
  }

  const getCapabilities = async () => ({ lenses: (await loadSources()).map(({ lens }) => lens) })

  return {
    getCapabilities,
    requestPermissions: async () => ({
      camera: hasCameraPermission() || await permissionQueue.enqueueTask(() => cameraFactory.requestCameraPermission()),
      microphone: hasMicrophonePermission() ||
        await permissionQueue.enqueueTask(() => cameraFactory.requestMicrophonePermission())
    }),

    assertPermissions () {
      if (!hasCameraPermission()) throw new AppError('camera/permission-denied', 'the camera permission is not granted')
      if (!hasMicrophonePermission()) {
        throw new AppError('camera/microphone-denied', 'the microphone permission is not granted')
      }
    },

    /** Returns the settings that the phone will apply, with the source of their lens. */
    async resolveSetup (requestedSettings, microphones) {
      const capabilities = await getCapabilities()
      const settings = resolveCameraSettings({ settings: requestedSettings, capabilities, microphones })
      return {
        source: (await loadSources()).find(({ lens }) => lens.id === settings.lensId),
        settings: { ...settings, ...(isHighSpeedSession({ platform, fps: settings.fps }) && AUTOMATIC_CONTROLS) }
      }
    }
  }
}
