// vision-camera's session and outputs. A `setup` is `{ source, settings }`: a lens source with its applied settings.

import { AppError } from '#core/foundation/common/app-error.js'

import { isHighSpeedSession, VIDEO_SIZES } from './lenses.js'
import { buildControls, buildVideoConstraints } from './session-options.js'

export async function createCaptureSession ({ cameraFactory, captureModule, platform, previewOutput, frameOutput }) {
  const session = await cameraFactory.createCameraSession(false)
  const deviceFactory = await cameraFactory.createDeviceFactory()
  // Unlike the interface, the device's orientation is right under a rotation lock.
  const orientationManager = cameraFactory.createOrientationManager('device')
  let orientation = 'up'
  let isOrientationLocked = false
  let orientedOutputs = []

  function updateOrientation () {
    if (isOrientationLocked) return
    orientation = orientationManager.currentOrientation ?? orientation
    for (const output of orientedOutputs) {
      if (output.outputOrientation !== orientation) output.outputOrientation = orientation
    }
  }

  function buildConnection ({ camera }, outputs, constraints) {
    const input = deviceFactory.getCameraForId(camera.id)
    if (!input) throw new AppError('camera/unavailable', `camera ${camera.id} is not connected`)
    const unmirroredOutputs = outputs.map((output) => ({ output, mirrorMode: 'off' }))
    return { input, constraints, outputs: [{ output: previewOutput, mirrorMode: 'auto' }, ...unmirroredOutputs] }
  }

  async function bindConnection (connection, setup) {
    orientedOutputs = connection.outputs.map(({ output }) => output).filter((output) => output !== previewOutput)
    updateOrientation()
    await session.configure([connection], { allowHapticsAndSystemSoundsPlayback: true })
    await session.start()
    await applyControls(setup)
  }

  const applyControls = (setup) => captureModule.applyControls(buildControls(setup))

  orientationManager.startOrientationUpdates(updateOrientation)

  return {
    session,
    applyControls,
    isRotatedQuarterTurn: () => orientation === 'left' || orientation === 'right',
    setOrientationLocked (isLocked) {
      isOrientationLocked = isLocked
      updateOrientation()
    },

    async bindVideoOutput (setup) {
      const { source, settings } = setup
      // On iOS only the persistent recorder's output has sample buffers, which the capture module takes over.
      const targetResolution = VIDEO_SIZES[settings.resolution]
      const videoOutput = cameraFactory.createVideoOutput({ targetResolution, enablePersistentRecorder: true })
      const outputs = isHighSpeedSession({ platform, fps: settings.fps }) ? [videoOutput] : [videoOutput, frameOutput]
      const { constraints, isSatisfiedBy } = buildVideoConstraints({ camera: source.camera, settings, videoOutput })
      const connection = buildConnection(source, outputs, constraints)
      const config = await cameraFactory.resolveConstraints(connection.input, connection.outputs, constraints)
      if (!isSatisfiedBy(config)) {
        throw new AppError('camera/format-unsupported', `lens ${settings.lensId} downgrades the format to ${config}`)
      }
      await bindConnection(connection, setup)
    },

    /** Replaces the video output, because large and RAW photos need another sensor mode. */
    async bindPhotoOutput (setup, options) {
      const photoOutput = cameraFactory.createPhotoOutput(options)
      await bindConnection(buildConnection(setup.source, [photoOutput], [{ resolutionBias: photoOutput }]), setup)
      return photoOutput
    },

    async close () {
      orientationManager.stopOrientationUpdates()
      await session.stop()
      // Frees the preview and frame outputs for the next session.
      await session.configure([])
      session.dispose()
    }
  }
}
