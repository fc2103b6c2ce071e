// vision-camera's `VisionCamera` object, after CameraFactory.nitro.ts and its two implementations.

import assert from 'node:assert/strict'

import { createScriptedSession, resolveConstraints } from './scripted-session.js'

const createOutput = (kind, options) => ({ kind, options, outputOrientation: 'up' })

export function createScriptedCameraFactory (phone) {
  const isGranted = (name) => phone.deniedPermission !== name

  function createPhotoOutput (options) {
    const { containerFormat: format, targetResolution: { width, height } } = options
    assert.ok(phone.platform === 'ios' || format !== 'heic', 'PhotoContainerFormat "heic" is not supported on this Device!')
    const output = createOutput('photo', options)
    return Object.assign(output, {
      async capturePhotoToFile ({ enableShutterSound = true }, callbacks) {
        assert.ok(callbacks && phone.session.outputs.photo === output, 'PhotoOutput is not yet connected')
        const size = output.outputOrientation === 'up' ? { width: height, height: width } : { width, height }
        return { filePath: phone.writeTemporaryFile({ format, ...size, enableShutterSound, controls: phone.controls }) }
      }
    })
  }

  return {
    get cameraPermissionStatus () { return isGranted('camera') ? 'authorized' : 'denied' },
    get microphonePermissionStatus () { return isGranted('microphone') ? 'authorized' : 'denied' },
    requestCameraPermission: async () => isGranted('camera'),
    requestMicrophonePermission: async () => isGranted('microphone'),
    createCameraSession: async () => (phone.session = createScriptedSession(phone)),
    createDeviceFactory: async () => ({ getCameraForId: (cameraId) => phone.cameras.find(({ id }) => id === cameraId) }),
    resolveConstraints: async (camera, outputConfigurations, constraints) => resolveConstraints(camera, constraints),
    createPreviewOutput: () => createOutput('preview'),
    createVideoOutput: (options) => createOutput('video', options),
    createFrameOutput: (options) => createOutput('frame', options),
    createPhotoOutput,
    createOrientationManager: () => ({
      get currentOrientation () { return phone.isLandscape ? 'left' : 'up' },
      startOrientationUpdates (onChanged) { phone.onOrientationChange = onChanged },
      stopOrientationUpdates () { phone.onOrientationChange = null }
    })
  }
}
