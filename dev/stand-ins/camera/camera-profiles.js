// The hardware of the two kinds of simulated phone.

import { CODECS, COLOURS, RESOLUTIONS } from '#core/foundation/services/camera-settings.js'
import { TAKE_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

export const USB_MICROPHONE = { id: 'usb-1', name: 'USB-C microphone', kind: 'usb' }
export const BLUETOOTH_MICROPHONE = { id: 'bluetooth-1', name: 'Bluetooth microphone', kind: 'bluetooth' }
export const BLUETOOTH_DELAY_US = 180_000

const SENSOR_SIZES = { 12: [4032, 3024], 48: [8064, 6048] }
const MONITOR_FRAME_SIZE = [1920, 1080]

/** Returns every combination of the values that `choices` lists for each key. */
const listCombinations = (choices) => Object.entries(choices).reduce(
  (combinations, [key, values]) =>
    combinations.flatMap((partial) => values.map((value) => ({ ...partial, [key]: value }))),
  [{}]
)

const listVideoFormats = (...groups) => groups.flatMap(listCombinations)
const listPhotoFormats = (choices) => listCombinations(choices)
  .map(({ format, mp }) => ({ format, mp, isAvailableWhileRecording: format !== 'RAW' && mp === 12 }))

const createHighEndLens = (kind) => ({
  id: kind,
  kind,
  videoFormats: listVideoFormats(
    { resolution: RESOLUTIONS, fps: TAKE_FPS_VALUES, colour: COLOURS, codec: CODECS },
    { resolution: RESOLUTIONS, fps: kind === 'wide' ? [120, 240] : [], colour: COLOURS, codec: ['HEVC'] }
  ),
  photoFormats: listPhotoFormats({ format: ['HEIF', 'JPEG', 'RAW'], mp: kind === 'wide' ? [12, 48] : [12] }),
  manualExposure: { minIso: 50, maxIso: 6400, minShutterUs: 125, maxShutterUs: 1e6 },
  supportsManualWhiteBalance: true,
  supportsManualFocus: true,
  supportsLock: true,
  supportsMeteringPoint: true,
  maxZoom: 8,
  exposureBias: { min: -8, max: 8, step: 1 / 3 }
})

const createBasicLens = (kind) => ({
  id: kind,
  kind,
  videoFormats: listVideoFormats(
    { resolution: ['1080p'], fps: [24, 25, 30, 60], colour: ['SDR'], codec: ['HEVC'] },
    { resolution: kind === 'wide' ? ['4K'] : [], fps: [24, 25, 30], colour: ['SDR'], codec: ['HEVC'] }
  ),
  photoFormats: listPhotoFormats({ format: ['JPEG'], mp: [12] }),
  manualExposure: kind === 'wide' ? { minIso: 100, maxIso: 1600, minShutterUs: 250, maxShutterUs: 125_000 } : null,
  supportsManualWhiteBalance: false,
  supportsManualFocus: false,
  supportsLock: true,
  supportsMeteringPoint: kind === 'wide',
  maxZoom: 4,
  exposureBias: { min: -2, max: 2, step: 1 / 2 }
})

const LENSES_BY_PROFILE = {
  highEnd: ['wide', 'ultraWide', 'telephoto', 'front'].map(createHighEndLens),
  basic: ['wide', 'front'].map(createBasicLens)
}

export function buildCapabilities ({ cameraProfile, hasLiveProxy }) {
  const addProxySupport = (format) =>
    ({ ...format, supportsLiveProxy: hasLiveProxy && TAKE_FPS_VALUES.includes(format.fps) })
  const lenses = LENSES_BY_PROFILE[cameraProfile]
  return { lenses: lenses.map((lens) => ({ ...lens, videoFormats: lens.videoFormats.map(addProxySupport) })) }
}

/** Returns `[longEdge, shortEdge]`. */
export function computePhotoSize ({ mp, aspect }, { isRecording }) {
  const [longEdge, shortEdge] = isRecording ? MONITOR_FRAME_SIZE : SENSOR_SIZES[mp]
  const [longUnits, shortUnits] = aspect.split(':').map(Number)
  const unitPx = Math.floor(Math.min(longEdge / longUnits, shortEdge / shortUnits))
  return [longUnits * unitPx, shortUnits * unitPx]
}
