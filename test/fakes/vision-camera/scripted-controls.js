// The capture module's controls and metering, after ManualControls and Metering in Swift and Kotlin. A value out of
// range fails here: AVFoundation raises an exception for one and CameraX refuses it (vision-camera's
// HybridCameraController, Swift and Kotlin).

import assert from 'node:assert/strict'

import { computeColorCorrection } from '#platform/camera/white-balance.js'

/** What the automatic controls find. */
export const SCRIPTED_LIGHT = { iso: 320, shutterUs: 10_000, kelvin: 4300, tint: 12, focus: 0.4 }

// Neither platform documents how long a search takes.
const SEARCH_DURATION_US = 600_000
const LOCK_KEYS = ['isExposureLocked', 'isWhiteBalanceLocked', 'isFocusLocked']

function assertInRange (name, value, minimum, maximum) {
  assert.ok(value >= minimum && value <= maximum, `${name} ${value} is outside ${minimum} to ${maximum}`)
}

function assertControlsSupported (camera, controls) {
  const { zoomRatio, exposureBias, exposure, whiteBalance, focus } = controls
  assertInRange('zoomRatio', zoomRatio, Math.min(1, ...camera.zoomRatios ?? []), camera.maxZoomRatio)
  assertInRange('exposureBias', exposureBias, camera.exposureBias.min, camera.exposureBias.max)
  if (exposure) assertInRange('iso', exposure.iso, camera.manualExposure.minIso, camera.manualExposure.maxIso)
  assert.ok(!whiteBalance || camera.supportsManualWhiteBalance, `camera ${camera.id} has no manual white balance`)
  assert.ok(focus === undefined || camera.supportsManualFocus, `camera ${camera.id} has no manual focus`)
  for (const key of LOCK_KEYS) assert.equal(typeof controls[key], 'boolean', key)
}

export function createScriptedControls ({ phone, clock }) {
  const findCamera = (cameraId) => phone.cameras.find(({ id }) => id === cameraId)
  let searchEndUs = -Infinity

  function readWhiteBalance ({ colorCalibrations }) {
    const { kelvin, tint } = SCRIPTED_LIGHT
    if (phone.platform === 'ios') return phone.controls?.whiteBalance ?? { kelvin, tint }
    if (!colorCalibrations) return {}
    return { gains: (phone.controls.whiteBalance ?? computeColorCorrection({ kelvin, tint, colorCalibrations })).gains }
  }

  return {
    applyControls (controls) {
      assertControlsSupported(findCamera(controls.cameraId), controls)
      phone.controls = controls
    },

    setMeteringTarget (target) {
      for (const [name, value] of Object.entries(target.point ?? {})) assertInRange(name, value, 0, 1)
      phone.meteringTarget = target
      searchEndUs = clock.getMonotonicUs() + SEARCH_DURATION_US
    },

    readMetering (cameraId) {
      // Android's values come with frames, through a callback that `applyControls` installs.
      if (phone.platform === 'android' && !(phone.controls && phone.session?.isRunning)) return { isSettled: false }
      const { iso, shutterUs } = phone.controls?.exposure ?? SCRIPTED_LIGHT
      return {
        iso,
        shutterUs,
        ...readWhiteBalance(findCamera(cameraId)),
        focus: phone.controls?.focus ?? SCRIPTED_LIGHT.focus,
        isSettled: clock.getMonotonicUs() >= searchEndUs
      }
    }
  }
}
