// The exposure values that the control strip offers: the customary stops that lie within the lens's limits.

import { computeShutterUs, convertUsToShutter, resolveExposureBias } from '#core/foundation/services/camera-settings.js'

const ISO_STOPS = [
  25, 32, 40, 50, 64, 80, 100, 125, 160, 200, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000, 2500, 3200, 4000,
  5000, 6400, 8000, 10_000, 12_800
]

// From dark to bright. 172.8° at 24 fps is 1/50 s, which does not flicker under 50 Hz lighting.
const SHUTTER_STOPS = {
  angle: [11.25, 22.5, 45, 72, 86.4, 90, 108, 144, 172.8, 180, 216, 270, 360],
  speed: [8000, 4000, 2000, 1000, 500, 480, 250, 240, 200, 120, 100, 96, 60, 50, 48, 30, 25, 24]
}

const MAX_BIAS = 3

export function listBiasStops (limits) {
  const [minBias, maxBias] = [Math.max(limits.min, -MAX_BIAS), Math.min(limits.max, MAX_BIAS)]
  const length = Math.round((maxBias - minBias) / limits.step) + 1
  return Array.from({ length }, (_, index) => resolveExposureBias(minBias + index * limits.step, limits))
}

export function listIsoStops ({ minIso, maxIso }) {
  const [lowest, highest] = [Math.ceil(minIso), Math.floor(maxIso)]
  return [lowest, ...ISO_STOPS.filter((iso) => iso > lowest && iso < highest), highest]
}

export function listShutterStops ({ shutterMode, fps }, { minShutterUs, maxShutterUs }) {
  return SHUTTER_STOPS[shutterMode].filter((shutter) => {
    const shutterUs = Math.floor(computeShutterUs({ shutterMode, shutter, fps }))
    return shutterUs >= minShutterUs && shutterUs <= Math.min(maxShutterUs, 1e6 / fps)
  })
}

/** Returns the changes that select `shutterMode` and keep the exposure time. */
export const convertShutterMode = (settings, shutterMode) =>
  ({ shutterMode, shutter: convertUsToShutter(computeShutterUs(settings), { ...settings, shutterMode }) })
