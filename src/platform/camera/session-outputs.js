// Connects the video or the photo outputs to the session. A `setup` is `{ source, settings }`: a lens source with its
// applied settings.

import { AppError } from '#core/foundation/common/app-error.js'
import { isSameJson } from '#core/foundation/common/json.js'

import { createCameraControls } from './camera-controls.js'
import { VIDEO_SIZES } from './lenses.js'
import { computeRotationDegrees } from './orientation-source.js'
import { buildPhotoOutputOptions, buildVideoConstraints, isResolutionApplied } from './session-options.js'

export function createSessionOutputs ({
  cameraFactory, captureModule, captureSession, clock, orientationSource, pipeline, platform, onRelock
}) {
  const previewOutput = cameraFactory.createPreviewOutput()
  let deviceFactory = null
  let videoOutput = null
  /** `{ options, photoOutput }` while the session shows the whole sensor, and null while it has the video. */
  let sensorPreview = null
  let orientedOutputs = []
  let outputOrientation = null

  const getRotationDegrees = ({ source: { camera } }, orientation = outputOrientation) =>
    computeRotationDegrees({ platform, camera, orientation })
  const controls = createCameraControls({ captureModule, clock, getRotationDegrees, onRelock })

  async function orientOutputs (setup) {
    outputOrientation = orientationSource.getOrientation(setup)
    for (const output of orientedOutputs) output.outputOrientation = outputOrientation
    await pipeline.setOrientation?.(outputOrientation)
  }

  async function buildConnection ({ camera }, outputs, constraints) {
    deviceFactory ??= await cameraFactory.createDeviceFactory()
    const input = deviceFactory.getCameraForId(camera.id)
    if (!input) throw new AppError('camera/unavailable', `camera ${camera.id} is not connected`)
    const configureOutput = (output) => ({ output, mirrorMode: output === previewOutput ? 'auto' : 'off' })
    return { input, constraints, outputs: outputs.map(configureOutput) }
  }

  async function bindConnection (connection, setup) {
    orientedOutputs = connection.outputs.map(({ output }) => output).filter((output) => output !== previewOutput)
    await orientOutputs(setup)
    await captureSession.runConnection(connection)
    await controls.restoreControls(setup)
  }

  async function bindVideoOutput (setup) {
    sensorPreview = null
    await pipeline.bindVideoStream(setup, (streams) => connectVideoOutputs(setup, streams))
  }

  /** Replaces the video output, because large and RAW photos need another sensor mode. */
  async function connectPhotoOutput (setup, photoOutput, frameOutputs = []) {
    const outputs = [previewOutput, photoOutput, ...frameOutputs]
    await bindConnection(await buildConnection(setup.source, outputs, [{ resolutionBias: photoOutput }]), setup)
    return photoOutput
  }

  const buildPhotoOptions = ({ settings: cameraSettings }, photoSettings) =>
    photoSettings && buildPhotoOutputOptions({ platform, photoSettings, cameraSettings })
  const isStreamBound = (options) => isSameJson(options, sensorPreview?.options ?? null)

  /** Binds the current stream again, as after a photo that needed another output. */
  async function restoreOutputs (setup) {
    if (!sensorPreview) return bindVideoOutput(setup)
    await connectPhotoOutput(setup, sensorPreview.photoOutput, await pipeline.prepareSensorStream())
  }

  async function connectVideoOutputs (setup, { hasPreview, frameOutputs }) {
    const { source, settings } = setup
    const createDowngradeError = (format) =>
      new AppError('camera/format-unsupported', `lens ${settings.lensId} changes the format to ${format}`)
    // On iOS only the persistent recorder's output has sample buffers, which the capture module takes over.
    const targetResolution = VIDEO_SIZES[settings.resolution]
    const sizedOutput = cameraFactory.createVideoOutput({ targetResolution, enablePersistentRecorder: true })
    // iOS takes the size from an output that is not connected too, so a change of format replaces no output there.
    if (!videoOutput || platform === 'android') videoOutput = sizedOutput

    const outputs = [...hasPreview ? [previewOutput] : [], videoOutput, ...frameOutputs]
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
    restoreOutputs,
    getVideoOrientation: () => outputOrientation,

    bindPhotoOutput: (setup, photoSettings) =>
      connectPhotoOutput(setup, cameraFactory.createPhotoOutput(buildPhotoOptions(setup, photoSettings))),

    /** The sensor preview's photo output if it takes photos of `photoSettings`, or null. */
    findPhotoOutput: (setup, photoSettings) =>
      isStreamBound(buildPhotoOptions(setup, photoSettings)) ? sensorPreview.photoOutput : null,

    /** Binds the sensor preview for `photoSettings`, or the video for null, unless the session already has it. */
    async selectStream (setup, photoSettings) {
      const options = buildPhotoOptions(setup, photoSettings)
      if (isStreamBound(options)) return
      if (!options) return bindVideoOutput(setup)
      sensorPreview = { options, photoOutput: cameraFactory.createPhotoOutput(options) }
      await restoreOutputs(setup)
    },

    /** The preview is upright on the interface, which can differ from the video's orientation. */
    getPreviewRotationDegrees: (setup) =>
      (getRotationDegrees(setup, orientationSource.getInterfaceOrientation()) - getRotationDegrees(setup) + 360) % 360,

    /** iOS applies an orientation only in `configure`, which runs on the session's queue. */
    async applyOrientation (setup) {
      if (outputOrientation === orientationSource.getOrientation(setup)) return
      if (platform === 'ios') return restoreOutputs(setup)
      await orientOutputs(setup)
      await controls.applyControls(setup)
    }
  }
}
