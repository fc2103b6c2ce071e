// Photos. The sensor preview takes one without a change of the session, so its locks hold. Otherwise, between
// recordings, the session changes to the sensor's photo mode for one exposure and meters again. During a recording the
// photo is a video frame, so the recording's streams are never touched.
//
// A crop encodes the photo a second time, as does HEIF on Android, where that drops the EXIF data. iOS suppresses the
// shutter sound only from version 18, and some regions enforce it. A crash before the library returns its file loses
// the photo.

import { applyTimeout, waitForDelay } from '#core/foundation/common/timers.js'
import {
  getOriginalPhotoPath, parseAspectRatio, SENSOR_ASPECT_RATIO
} from '#core/foundation/services/camera-settings.js'
import { diagnoseWriteFailure } from '#platform/storage/write-failure.js'

import { getCaptureFormat } from './session-options.js'

const METERING_DELAY_MS = 400
const CAPTURE_TIMEOUT_MS = 10_000

export function createPhotoCapture ({
  captureModule, pipeline, outputs, assertRunning, mediaStore, platform, clock
}) {
  /** `captureFile` resolves with a temporary file in `sourceFormat`. */
  async function writePhoto ({ path, settings: { format, aspect }, captureFile, sourceFormat, needsEncoding }) {
    const encoding = needsEncoding && { encoding: { format, aspectRatio: parseAspectRatio(aspect) } }
    const createError = () => new Error(`no photo arrived within timeoutMs ${CAPTURE_TIMEOUT_MS}`)
    try {
      const sourceFile = await applyTimeout(captureFile(), { clock, timeoutMs: CAPTURE_TIMEOUT_MS, createError })
      const originalPath = getOriginalPhotoPath(path, sourceFormat)
      return await captureModule.savePhoto({ sourceFile, originalPath, path, ...encoding })
    } catch (error) {
      throw await diagnoseWriteFailure({ mediaStore, path, error, fallbackCode: 'camera/photo-failed' })
    }
  }

  return {
    captureVideoFrame: ({ path, settings }) =>
      writePhoto({ path, settings, captureFile: pipeline.captureFile, sourceFormat: 'JPEG', needsEncoding: true }),

    async captureStill ({ path, settings, setup }) {
      const format = getCaptureFormat(platform, settings.format)
      const isCropped = parseAspectRatio(settings.aspect) !== SENSOR_ASPECT_RATIO
      const needsEncoding = format !== 'RAW' && (format !== settings.format || isCropped)
      const boundOutput = outputs.findPhotoOutput(setup, settings)

      async function captureFile () {
        const photoOutput = boundOutput ?? await outputs.bindPhotoOutput(setup, settings)
        if (!boundOutput) await waitForDelay(clock, METERING_DELAY_MS)
        // On iOS a capture from a session that has stopped in the meantime can abort the app.
        assertRunning()
        return (await photoOutput.capturePhotoToFile({ enableShutterSound: false }, {})).filePath
      }

      try {
        return await writePhoto({ path, settings, captureFile, sourceFormat: format, needsEncoding })
      } finally {
        if (!boundOutput) await outputs.restoreOutputs(setup)
      }
    }
  }
}
