// vision-camera's `VisionCamera` object and preview view, after CameraFactory.nitro.ts and its two implementations.

import { resolveConstraints } from './scripted-constraints.js'
import { createScriptedOrientationManager } from './scripted-orientation.js'
import { createScriptedOutputs } from './scripted-outputs.js'
import { createScriptedSession } from './scripted-session.js'

export function installCameraFactory (context) {
  const { host, phone } = context
  const { permissions } = phone

  async function createDeviceFactory () {
    const cameraDevices = phone.cameras.map(({ id }) => host.createHybridObject('CameraDevice', { id }))
    return host.createHybridObject('CameraDeviceFactory', {
      cameraDevices,
      addOnCameraDevicesChangedListener: () => ({ remove () {} }),
      getCameraForId: (cameraId) => cameraDevices.find(({ id }) => id === cameraId)
    })
  }

  host.registerHybridObject('CameraFactory', () => host.createHybridObject('CameraFactory', {
    ...createScriptedOutputs(context),
    createDeviceFactory,
    get cameraPermissionStatus () { return permissions.getStatus('camera') },
    get microphonePermissionStatus () { return permissions.getStatus('microphone') },
    requestCameraPermission: () => permissions.requestPermission('camera'),
    requestMicrophonePermission: () => permissions.requestPermission('microphone'),
    createCameraSession: async () => (phone.session = createScriptedSession(context)),
    createOrientationManager: (source) => createScriptedOrientationManager(context, source),
    async resolveConstraints (input, outputs, constraints) {
      // A CameraSessionConfig does not reveal the resolution.
      const { mode, ...config } = resolveConstraints(phone, { input, outputs, constraints })
      return host.createHybridObject('CameraSessionConfig', config)
    }
  }))

  // On Android that view owns the preview's surface (HybridPreviewView.kt), so frames would stop when it is detached.
  if (phone.platform === 'ios') host.registerView('PreviewView', phone.addPreviewView)
}
