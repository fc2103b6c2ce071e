import { AppError } from '#core/foundation/common/app-error.js'
import { clampValue } from '#core/foundation/common/numbers.js'

/**
 * Settings and capabilities of the `camera` service, and the rules that every implementation applies to them.
 *
 * @typedef {object} CameraSettings `destination` passes through the service unchanged.
 * @property {string | null} lensId Null selects the first lens.
 * @property {'1080p' | '4K'} resolution
 * @property {number} fps One of CAMERA_FPS_VALUES; 29.97 means exactly 30000/1001.
 * @property {'SDR' | 'HLG' | 'Log' | 'Log2'} colour
 * @property {string} codec One of CODECS.
 * @property {'auto' | 'landscape' | 'portrait'} orientation `auto` follows the way the device is held.
 * @property {number} zoom 1 is the lens's whole view.
 * @property {number} exposureBias In stops. Manual exposure ignores it.
 * @property {{ x: number, y: number } | null} meteringPoint Where automatic exposure and focus measure, from 0 to 1
 *   from the top left of the upright, unmirrored frame. Null is the camera's own choice.
 * @property {number | ControlMode} iso A mode also overrides `shutter`.
 * @property {'speed' | 'angle'} shutterMode
 * @property {number} shutter As a speed, the reciprocal of seconds (50 is 1/50 s); as an angle, degrees.
 * @property {number | ControlMode} wbKelvin 2000 to 10000. A mode also overrides `tint`.
 * @property {number} tint -150 (green) to 150 (magenta).
 * @property {number | ControlMode} focus 0 (nearest) to 1 (farthest).
 * @property {string} micId
 *
 * @typedef {'auto' | 'locked'} ControlMode `locked` keeps the value that `auto` had reached. A camera that restarts or
 *   changes its format meters once more, and locks again.
 *
 * @typedef {object} Metering The values in use, automatic or not. Each is null where the camera does not report it.
 * @property {number | null} iso
 * @property {number | null} shutterUs
 * @property {number | null} wbKelvin
 * @property {number | null} tint
 * @property {number | null} focus
 * @property {boolean} isSettled No automatic control is still searching.
 *
 * @typedef {{ format: 'HEIF' | 'JPEG' | 'RAW', mp: 12 | 48, aspect: '4:3' | '3:2' | '16:9' | '1:1' }} PhotoSettings
 *   `aspect` is a centred crop of the `mp` picture. A RAW file (DNG) always holds the whole sensor. `mp` is nominal:
 *   12 selects the sensor's size that is nearest to it.
 *
 * @typedef {{ lenses: Lens[] }} CameraCapabilities The main back lens is first. Each lens has a video format.
 *
 * @typedef {object} Lens
 * @property {string} id
 * @property {'wide' | 'ultraWide' | 'telephoto' | 'front' | 'external'} kind
 * @property {{ resolution: string, fps: number, colour: string, codec: string, supportsLiveProxy: boolean }[]}
 *   videoFormats Every combination that exists.
 * @property {{ format: string, mp: number, isAvailableWhileRecording: boolean }[]} photoFormats
 * @property {{ minIso: number, maxIso: number, minShutterUs: number, maxShutterUs: number } | null} manualExposure
 * @property {boolean} supportsManualWhiteBalance
 * @property {boolean} supportsManualFocus
 * @property {boolean} supportsLock
 * @property {boolean} supportsMeteringPoint
 * @property {number} maxZoom
 * @property {{ min: number, max: number, step: number } | null} exposureBias Both limits are multiples of `step`.
 */

export const RESOLUTIONS = ['1080p', '4K']
export const COLOURS = ['SDR', 'HLG', 'Log', 'Log2']
/** The type of each codec's sample entry in an MP4 or QuickTime file. */
export const CODEC_FOURCCS = {
  HEVC: 'hvc1',
  ProRes422Proxy: 'apco',
  ProRes422LT: 'apcs',
  ProRes422: 'apcn',
  ProRes422HQ: 'apch',
  ProRes4444: 'ap4h',
  ProRes4444XQ: 'ap4x'
}
export const CODECS = Object.keys(CODEC_FOURCCS)
export const ORIENTATION_MODES = ['auto', 'landscape', 'portrait']
export const KELVIN_RANGE = [2000, 10_000]
export const TINT_RANGE = [-150, 150]
export const PHOTO_EXTENSIONS = { HEIF: 'heic', JPEG: 'jpg', RAW: 'dng' }
/** Long side over short side. Video is a centred crop of the sensor that keeps its long side. */
export const SENSOR_ASPECT_RATIO = 4 / 3
export const VIDEO_ASPECT_RATIO = 16 / 9
export const BUILT_IN_MICROPHONE_ID = 'built-in'
export const BUILT_IN_MICROPHONE = { id: BUILT_IN_MICROPHONE_ID, name: 'Built-in microphone', kind: 'builtIn' }

/** `aspect` is that of PhotoSettings, such as '3:2'. */
export function parseAspectRatio (aspect) {
  const [longSide, shortSide] = aspect.split(':')
  return longSide / shortSide
}

/** Where the uncropped exposure for `path`, in the sensor's `format`, is kept until `path` is whole. */
export const getOriginalPhotoPath = (path, format) =>
  `${path.replace(/\.\w+$/, '')}_original.${PHOTO_EXTENSIONS[format]}`

const VIDEO_FORMAT_KEYS = ['resolution', 'fps', 'colour', 'codec']

export const FORMAT_KEYS = ['lensId', ...VIDEO_FORMAT_KEYS]

/** The settings that cannot change during a recording. */
export const FIXED_KEYS = [...FORMAT_KEYS, 'orientation']

/** The settings whose value is a number or a ControlMode. */
export const MODE_KEYS = ['iso', 'wbKelvin', 'focus']

export const isManualValue = (value) => typeof value === 'number'

/** Returns the changes that put those of `keys` which are in `fromMode` into `toMode`. */
export const replaceMode = (settings, { keys = MODE_KEYS, fromMode, toMode }) =>
  Object.fromEntries(keys.filter((key) => settings[key] === fromMode).map((key) => [key, toMode]))

export const releaseLocks = (settings, keys) => replaceMode(settings, { keys, fromMode: 'locked', toMode: 'auto' })

/** ProRes needs the QuickTime container. */
export const getRecordingExtension = ({ codec }) => codec === 'HEVC' ? 'mp4' : 'mov'

/** Returns the lens with `lensId`, or else the first one. */
export const findLens = ({ lenses }, lensId) => lenses.find(({ id }) => id === lensId) ?? lenses[0]

export const findVideoFormat = (lens, settings) =>
  lens.videoFormats.find((format) => VIDEO_FORMAT_KEYS.every((key) => format[key] === settings[key]))

export const computeShutterUs = ({ shutterMode, shutter, fps }) =>
  shutterMode === 'angle' ? 1e6 * shutter / (360 * fps) : 1e6 / shutter

/** The inverse of `computeShutterUs`. */
export const convertUsToShutter = (shutterUs, { shutterMode, fps }) =>
  Number((shutterMode === 'angle' ? shutterUs * 360 * fps / 1e6 : 1e6 / shutterUs).toFixed(3))

/**
 * Returns the settings that a camera applies for `settings`: an absent lens or microphone becomes the default one, a
 * manual value is clamped to its range, and a control that the lens lacks becomes `auto`. A video format is never
 * substituted: one that the lens lacks throws `camera/format-unsupported`.
 */
export function resolveCameraSettings ({ settings, capabilities, microphones }) {
  const lens = findLens(capabilities, settings.lensId)
  if (!lens) throw new AppError('camera/unavailable', 'capabilities.lenses is empty')
  if (!findVideoFormat(lens, settings)) {
    const formatName = VIDEO_FORMAT_KEYS.map((key) => settings[key]).join(' ')
    throw new AppError('camera/format-unsupported', `lens ${lens.id} has no video format ${formatName}`)
  }
  return {
    ...settings,
    ...resolveExposure(settings, lens.manualExposure),
    lensId: lens.id,
    zoom: clampValue(settings.zoom, 1, lens.maxZoom),
    exposureBias: resolveExposureBias(settings.exposureBias, lens.exposureBias),
    meteringPoint: lens.supportsMeteringPoint ? settings.meteringPoint : null,
    wbKelvin: resolveManualValue(settings.wbKelvin, lens.supportsManualWhiteBalance),
    focus: resolveManualValue(settings.focus, lens.supportsManualFocus),
    ...!lens.supportsLock && releaseLocks(settings),
    micId: microphones.some(({ id }) => id === settings.micId) ? settings.micId : BUILT_IN_MICROPHONE_ID
  }
}

const resolveManualValue = (value, isSupported) => isManualValue(value) && !isSupported ? 'auto' : value

export function resolveExposureBias (bias, limits) {
  if (!limits) return 0
  const { min, max, step } = limits
  return Number((Math.round(clampValue(bias, min, max) / step) * step).toFixed(2))
}

function resolveExposure (settings, limits) {
  if (!limits || !isManualValue(settings.iso)) return { iso: resolveManualValue(settings.iso, false) }
  const maxShutterUs = Math.min(limits.maxShutterUs, 1e6 / settings.fps)
  const shutterUs = clampValue(computeShutterUs(settings), limits.minShutterUs, maxShutterUs)
  const iso = clampValue(settings.iso, limits.minIso, limits.maxIso)
  return { iso, shutter: convertUsToShutter(shutterUs, settings) }
}

export const findPhotoFormat = (lens, { format, mp }) =>
  lens.photoFormats.find((other) => other.format === format && other.mp === mp)

/** A RAW file holds the whole sensor, so it cannot have a zoomed viewfinder's framing, and iOS aborts the capture. */
export const requiresWholeSensor = (format) => format === 'RAW'

/** Throws the error with which `capturePhoto` refuses `settings`, if any. */
export function assertPhotoSupported ({ lens, settings: { format, mp }, zoom, isRecording }) {
  const photoFormat = findPhotoFormat(lens, { format, mp })
  if (!photoFormat) throw new AppError('camera/format-unsupported', `lens ${lens.id} has no ${mp} MP ${format} format`)
  if (isRecording && !photoFormat.isAvailableWhileRecording) {
    throw new AppError('camera/busy', `a ${mp} MP ${format} photo would interrupt the recording`)
  }
  if (zoom > 1 && requiresWholeSensor(format)) {
    throw new AppError('camera/format-unsupported', `a ${format} photo cannot be taken at zoom ${zoom}`)
  }
}
