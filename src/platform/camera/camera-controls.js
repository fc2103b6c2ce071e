// Zoom, exposure, white balance and focus: builds the capture module's controls, and converts its metered values.

import { isSameJson } from '#core/foundation/common/json.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { rotatePoint } from '#core/foundation/common/points.js'
import {
  computeShutterUs, isManualValue, KELVIN_RANGE, MODE_KEYS, releaseLocks, TINT_RANGE
} from '#core/foundation/services/camera-settings.js'

import { computeColorCorrection, estimateLight } from './white-balance.js'

// The delay from a session's start until locked controls are locked again, so that the camera meters first.
const RELOCK_DELAY_MS = 1500

/** An absent control is automatic, unless it is locked. */
function buildControls ({ camera: { id: cameraId, colorCalibrations, maxZoomRatio }, zoomRatio }, settings) {
  const { iso, wbKelvin: kelvin, tint, focus, fps, exposureBias } = settings
  const controls = {
    cameraId,
    zoomRatio: Math.min(zoomRatio * settings.zoom, maxZoomRatio),
    exposureBias,
    isExposureLocked: iso === 'locked',
    isWhiteBalanceLocked: kelvin === 'locked',
    isFocusLocked: focus === 'locked'
  }
  if (isManualValue(iso)) controls.exposure = { iso, shutterUs: computeShutterUs(settings), frameDurationUs: 1e6 / fps }
  if (isManualValue(focus)) controls.focus = focus
  if (isManualValue(kelvin)) {
    const light = { kelvin, tint }
    controls.whiteBalance = colorCalibrations ? computeColorCorrection({ ...light, colorCalibrations }) : light
  }
  return controls
}

/** Both systems take `point` in the unrotated frame of the sensor. */
const buildMeteringTarget = ({ camera }, { meteringPoint }, rotationDegrees) => ({
  cameraId: camera.id,
  ...meteringPoint && { point: rotatePoint(meteringPoint, -rotationDegrees) }
})

const roundIntoRange = (value, range) => Number.isFinite(value) ? clampValue(Math.round(value), ...range) : null

/** `getRotationDegrees(setup)` turns the sensor's frame upright. `onRelock` must call `applyControls`. */
export function createCameraControls ({ captureModule, clock, getRotationDegrees, onRelock }) {
  let appliedTarget = null
  let cancelRelock = null

  async function applyControls (setup) {
    const settings = { ...setup.settings, ...cancelRelock && releaseLocks(setup.settings) }
    const target = buildMeteringTarget(setup.source, settings, getRotationDegrees(setup))
    // A repeated target would restart the focus search at each step of a zoom.
    if (!isSameJson(target, appliedTarget)) await captureModule.setMeteringTarget(target)
    appliedTarget = target
    await captureModule.applyControls(buildControls(setup.source, settings))
  }

  function handleRelockTimeout () {
    cancelRelock = null
    onRelock()
  }

  return {
    applyControls,

    /** For a camera that has just started, and so has none of the controls. */
    restoreControls (setup) {
      const hasLock = MODE_KEYS.some((key) => setup.settings[key] === 'locked')
      cancelRelock?.()
      cancelRelock = hasLock ? clock.scheduleTimeout(handleRelockTimeout, RELOCK_DELAY_MS) : null
      appliedTarget = null
      return applyControls(setup)
    },

    async readMetering ({ source: { camera: { id, colorCalibrations } } }) {
      const { iso, shutterUs, focus, gains, isSettled, ...light } = await captureModule.readMetering(id)
      const { kelvin, tint } = gains && colorCalibrations?.length ? estimateLight({ gains, colorCalibrations }) : light
      return {
        iso: iso >= 1 ? Math.round(iso) : null,
        shutterUs: shutterUs >= 1 ? shutterUs : null,
        wbKelvin: roundIntoRange(kelvin, KELVIN_RANGE),
        tint: roundIntoRange(tint, TINT_RANGE),
        focus: Number.isFinite(focus) ? clampValue(focus, 0, 1) : null,
        isSettled
      }
    }
  }
}
