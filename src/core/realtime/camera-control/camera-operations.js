// What the control strip can do to this device's camera, whether the strip is on this device or on its host.

import { selectCamera } from '#core/capture/camera/camera-slice.js'
import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { AppError } from '#core/foundation/common/app-error.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import {
  convertUsToShutter, findLens, isManualValue, releaseLocks, replaceMode
} from '#core/foundation/services/camera-settings.js'

import { computeManualChanges, computeManualExposure, listUnmetKeys } from './manual-values.js'

// The delay before `isSettled` is first read. For a few frames after a change, the camera still reports the old value.
const SEARCH_START_DELAY_MS = 300
const SEARCH_POLL_INTERVAL_MS = 100
// The maximum wait for automatic exposure, white balance and focus to converge, which they never do in flickering
// light.
const SEARCH_TIMEOUT_MS = 3000
const POINT_KEYS = ['iso', 'focus']

/**
 * Returns `runOperation(type, body)` for the types of camera-control-message-types.js. It resolves with the camera's
 * `report` and the `unmetKeys` of the settings that it could not apply, and rejects if the camera refuses.
 */
export function createCameraOperations ({ store, cameraService, clock, applyChanges }) {
  const getCamera = () => selectCamera(store.getState())

  async function readReport () {
    const [metering, microphones] = await Promise.all([cameraService.readMetering(), cameraService.listMicrophones()])
    const { settings, capabilities } = getCamera()
    const { videoFormats, photoFormats, ...lens } = findLens(capabilities, settings.lensId)
    const lenses = capabilities.lenses.map(({ id, kind }) => ({ id, kind }))
    return { settings, orientation: cameraService.getOrientation(), metering, lens, lenses, microphones }
  }

  async function waitUntilSettled () {
    await waitForDelay(clock, SEARCH_START_DELAY_MS)
    for (let elapsedMs = 0; elapsedMs < SEARCH_TIMEOUT_MS; elapsedMs += SEARCH_POLL_INTERVAL_MS) {
      if ((await cameraService.readMetering()).isSettled) return
      await waitForDelay(clock, SEARCH_POLL_INTERVAL_MS)
    }
  }

  /** Resolves to the keys that the camera did not apply, except those that a later change has replaced. */
  async function requestChanges (changes) {
    await applyChanges(changes)
    const { preferences, settings } = getCamera()
    return listUnmetKeys(changes, settings).filter((key) => preferences[key] === changes[key])
  }

  /** `manualKeys` first become manual at their metered values, so the picture changes only by `changes`. */
  async function adjustSettings ({ changes, manualKeys }) {
    const needsMetering = manualKeys.some((key) => !isManualValue(getCamera().settings[key]))
    return requestChanges({ ...needsMetering && computeManualChanges(await readReport(), manualKeys), ...changes })
  }

  /** Manual values stay as they are. */
  async function meterAtPoint ({ point, shouldLock }) {
    const unmetKeys =
      await requestChanges({ meteringPoint: point, ...releaseLocks(getCamera().preferences, POINT_KEYS) })
    if (!shouldLock) return unmetKeys
    await waitUntilSettled()
    if (getCamera().preferences.meteringPoint !== point) return []
    const locks = replaceMode(getCamera().settings, { keys: POINT_KEYS, fromMode: 'auto', toMode: 'locked' })
    return [...unmetKeys, ...await requestChanges(locks)]
  }

  /** Applies another camera's values. A control without a manual mode is locked at its own metered value. */
  async function matchLook ({ colour, wbKelvin, tint, shutterMode, shutterUs: targetShutterUs }) {
    if (selectIsRecording(store.getState())) throw new AppError('camera/busy', 'a recording camera cannot be matched')
    const whiteBalance = wbKelvin === null ? {} : { wbKelvin, tint: tint ?? 0 }
    const unmetKeys = await requestChanges({ colour, iso: 'auto', ...whiteBalance })
    await waitUntilSettled()

    const report = await readReport()
    const settings = { ...report.settings, shutterMode }
    const exposure = computeManualExposure({ ...report, settings, targetShutterUs })
    const exposureChanges = exposure ? { ...exposure, shutterMode } : { iso: 'locked' }
    unmetKeys.push(...await requestChanges({ ...exposureChanges, ...computeManualChanges(report, ['wbKelvin']) }))
    if (targetShutterUs !== null) {
      const applied = getCamera().settings
      const shutter = convertUsToShutter(targetShutterUs, settings)
      unmetKeys.push(...isManualValue(applied.iso) ? listUnmetKeys({ shutter }, applied) : ['shutter'])
    }
    return [...new Set(unmetKeys)]
  }

  const operationsByType = {
    'camera-control/read': () => [],
    'camera-control/adjust': adjustSettings,
    'camera-control/meter': meterAtPoint,
    'camera-control/match': matchLook
  }

  return async function runOperation (type, body) {
    const { status, problem } = getCamera()
    if (status !== 'ready' || problem) {
      throw new AppError('camera/unavailable', `the camera has status ${status} and problem ${problem?.code}`)
    }
    const unmetKeys = await operationsByType[type](body)
    return { report: await readReport(), unmetKeys }
  }
}
