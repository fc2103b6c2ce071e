// Connects the video or the photo outputs to the session. A `setup` is `{ source, settings }`: a lens source with its
// applied settings.

import { AppError } from '#core/foundation/common/app-error.js'

import { createCameraControls } from './camera-controls.js'
import { isHighSpeedSession, VIDEO_SIZES } from './lenses.js'
import { computeRotationDegrees } from './orientation-source.js'
import { buildVideoConstraints, isResolutionApplied } from './session-options.js'

export function createSessionOutputs ({
  cameraFactory, captureModule, captureSession, clock, frameSource, orientationSource, platform, onRelock
}) {
  const previewOutput = cameraFactory.createPreviewOutput()
  let deviceFactory = null
  let videoOutput = null
  let orientedOutputs = []

  const getRotationDegrees = ({ source: { camera } }, orientation = videoOutput.outputOrientation) =>
    computeRotationDegrees({ platform, camera, orientation })
  const controls = createCameraControls({ captureModule, clock, getRotationDegrees, onRelock })

  function orientOutputs (setup) {
    for (const output of orientedOutputs) output.outputOrientation = orientationSource.getOrientation(setup)
  }

  async function buildConnection ({ camera }, outputs, constraints) {
    deviceFactory ??= await cameraFactory.createDeviceFactory()
    const input = deviceFactory.getCameraForId(camera.id)
    if (!input) throw new AppError('camera/unavailable', `camera ${camera.id} is not connected`)
    const unmirroredOutputs = outputs.map((output) => ({ output, mirrorMode: 'off' }))
    return { input, constraints, outputs: [{ output: previewOutput, mirrorMode: 'auto' }, ...unmirroredOutputs] }
  }

  async function bindConnection (connection, setup) {
    orientedOutputs = connection.outputs.map(({ output }) => output).filter((output) => output !== previewOutput)
    orientOutputs(setup)
    await captureSession.runConnection(connection)
    await controls.restoreControls(setup)
  }

  async function bindVideoOutput (setup) {
    const { source, settings } = setup
    const createDowngradeError = (format) =>
      new AppError('camera/format-unsupported', `lens ${settings.lensId} changes the format to ${format}`)
    // On iOS only the persistent recorder's output has sample buffers, which the capture module takes over.
    const targetResolution = VIDEO_SIZES[settings.resolution]
    const sizedOutput = cameraFactory.createVideoOutput({ targetResolution, enablePersistentRecorder: true })
    // iOS takes the size from an output that is not connected too, so a change of format replaces no output there.
    if (!videoOutput || platform === 'android') videoOutput = sizedOutput

    const hasFrameOutput = !isHighSpeedSession({ platform, fps: settings.fps })
    const outputs = hasFrameOutput ? [videoOutput, frameSource.getOutput()] : [videoOutput]
    const { constraints, isSatisfiedBy } = buildVideoConstraints({ camera: source.camera, settings, sizedOutput })
    const connection = await buildConnection(source, outputs, constraints)
    const config = await cameraFactory.resolveConstraints(connection.input, connection.outputs, constraints)
    if (!isSatisfiedBy(config)) throw createDowngradeError(config)
    await bindConnection(connection, setup)

    const size = videoOutput.currentResolution
    if (!isResolutionApplied({ platform, settings, size })) throw createDowngradeError(`${size.width}x${size.height}`)
  }

  return {
    ...controls,
    previewOutput,
    bindVideoOutput,
    getVideoOrientation: () => videoOutput.outputOrientation,

    /** The preview is upright on the interface, which can differ from the video's orientation. */
    getPreviewRotationDegrees: (setup) =>
      (getRotationDegrees(setup, orientationSource.getInterfaceOrientation()) - getRotationDegrees(setup) + 360) % 360,

    /** Replaces the video output, because large and RAW photos need another sensor mode. */
    async bindPhotoOutput (setup, options) {
      const photoOutput = cameraFactory.createPhotoOutput(options)
      await bindConnection(await buildConnection(setup.source, [photoOutput], [{ resolutionBias: photoOutput }]), setup)
      return photoOutput
    },

    /** iOS applies an orientation only in `configure`, which runs on the session's queue. */
    async applyOrientation (setup) {
      if (videoOutput.outputOrientation === orientationSource.getOrientation(setup)) return
      if (platform === 'ios') return bindVideoOutput(setup)
      orientOutputs(setup)
      await controls.applyControls(setup)
    }
  }
}
