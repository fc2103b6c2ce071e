// Turns the phone's cameras into lenses and their capabilities. Only a combination that one sensor mode and an encoder
// both support is listed.

import { clampValue } from '#core/foundation/common/numbers.js'
import { CODEC_FOURCCS, COLOURS, requiresWholeSensor } from '#core/foundation/services/camera-settings.js'
import { CAMERA_FPS_VALUES, MAX_TAKE_FPS } from '#core/foundation/timecode/frame-rate.js'

export const VIDEO_SIZES = { '1080p': { width: 1920, height: 1080 }, '4K': { width: 3840, height: 2160 } }

const LENS_KINDS = ['wide', 'ultraWide', 'telephoto', 'front', 'external']
// The highest zoom factor that is offered. A stronger digital zoom leaves too few sensor pixels for video.
const MAX_ZOOM = 8
const MIN_48_MP_PIXEL_COUNT = 45e6
// From the smallest buffers to the largest. Android reports no pixel format.
const HEVC_PIXEL_FORMATS = [undefined, '420v', 'x420', 'x422']
const PRORES_PIXEL_FORMATS = ['x422']

const ALL_VIDEO_FORMATS = Object.keys(VIDEO_SIZES).flatMap((resolution) => CAMERA_FPS_VALUES.flatMap((fps) =>
  COLOURS.flatMap((colour) => Object.keys(CODEC_FOURCCS).map((codec) => ({ resolution, fps, colour, codec })))))

/** Android's high-speed session ignores manual controls. */
export const isHighSpeedSession = ({ platform, fps }) => platform === 'android' && fps > MAX_TAKE_FPS

/** The pipeline of video-stream-module.js for a format. OpenGL has 8-bit surfaces, and no high-speed input. */
export function getAndroidPipelineKind ({ fps, colour }) {
  if (fps > MAX_TAKE_FPS) return 'highSpeed'
  return colour === 'SDR' ? 'opengl' : 'direct'
}

export function findVideoMode (camera, { resolution, fps, colour, codec }) {
  if (!camera.codecs.includes(CODEC_FOURCCS[codec])) return undefined
  const { height } = VIDEO_SIZES[resolution]
  const modes = camera.videoModes.filter((mode) =>
    mode.height === height && mode.colour === colour && mode.minFps <= fps && fps <= mode.maxFps)
  const pixelFormats = codec === 'HEVC' ? HEVC_PIXEL_FORMATS : PRORES_PIXEL_FORMATS
  return pixelFormats.map((pixelFormat) => modes.find((mode) => mode.pixelFormat === pixelFormat)).find(Boolean)
}

/** Returns `{ lens, camera, zoomRatio }` for each Lens, with the NativeCamera and the zoom that give it. */
export function listLensSources ({ cameras, platform }) {
  const sources = cameras
    .map((camera) => ({ lens: describeLens(camera, platform), camera, zoomRatio: 1 }))
    .filter(({ lens }) => lens.videoFormats.length > 0)
  const zoomSources = sources.filter(({ lens }) => lens.kind === 'wide').flatMap(listZoomSources)
  return LENS_KINDS.flatMap((kind) => [...sources, ...zoomSources].find(({ lens }) => lens.kind === kind) ?? [])
}

// Many Android phones expose their other back lenses only as zoom ratios of the main camera. A RAW stream stays on
// the main sensor at any ratio.
function listZoomSources ({ lens, camera }) {
  const photoFormats = lens.photoFormats.filter(({ format }) => !requiresWholeSensor(format))
  return (camera.zoomRatios ?? []).map((zoomRatio) => {
    const kind = zoomRatio < 1 ? 'ultraWide' : 'telephoto'
    const maxZoom = computeMaxZoom(camera, zoomRatio)
    return { lens: { ...lens, id: `${lens.id}-${kind}`, kind, maxZoom, photoFormats }, camera, zoomRatio }
  })
}

const computeMaxZoom = ({ maxZoomRatio }, zoomRatio) => clampValue(maxZoomRatio / zoomRatio, 1, MAX_ZOOM)

function describeControls (camera) {
  const { supportsManualWhiteBalance, supportsManualFocus, supportsLock, supportsMeteringPoint } = camera
  return {
    manualExposure: camera.manualExposure ?? null,
    exposureBias: camera.exposureBias ?? null,
    maxZoom: computeMaxZoom(camera, 1),
    supportsManualWhiteBalance,
    supportsManualFocus,
    supportsLock,
    supportsMeteringPoint
  }
}

function describeIosFormats (formats) {
  // The highest pixel rate of any format is taken as the encoder's limit for a recording and its proxy together.
  const maxPixelRate = Math.max(...formats.map(computePixelRate))
  return formats.map((format) => {
    const proxyPixelRate = computePixelRate({ resolution: '1080p', fps: Math.min(format.fps, MAX_TAKE_FPS) })
    const hasCapacity = computePixelRate(format) + proxyPixelRate <= maxPixelRate
    // ProRes has an encoder of its own.
    const isEncoderIdle = format.codec !== 'HEVC' && format.fps <= MAX_TAKE_FPS
    return { ...format, supportsLiveProxy: hasCapacity || isEncoderIdle }
  })
}

// Without OpenGL there is no live proxy, and the viewfinder needs a second stream.
const describeAndroidFormats = (formats, camera) => formats.flatMap((format) => {
  const { hasPreviewStream, hasProxyCapacity } = findVideoMode(camera, format)
  const usesOpenGl = getAndroidPipelineKind(format) === 'opengl'
  return usesOpenGl || hasPreviewStream ? { ...format, supportsLiveProxy: usesOpenGl && hasProxyCapacity } : []
})

function describeLens (camera, platform) {
  const formats = ALL_VIDEO_FORMATS.filter((format) => findVideoMode(camera, format))
  const videoFormats = platform === 'ios' ? describeIosFormats(formats) : describeAndroidFormats(formats, camera)
  const photoFormats = [
    ...listPhotoFormats('HEIF', camera.photoPixelCount),
    ...listPhotoFormats('JPEG', camera.photoPixelCount),
    ...listPhotoFormats('RAW', camera.rawPixelCount)
  ]
  return { id: camera.id, kind: camera.kind, videoFormats, photoFormats, ...describeControls(camera) }
}

const computePixelRate = ({ resolution, fps }) => VIDEO_SIZES[resolution].width * VIDEO_SIZES[resolution].height * fps

function listPhotoFormats (format, pixelCount) {
  if (pixelCount === 0) return []
  const sizes = pixelCount >= MIN_48_MP_PIXEL_COUNT ? [12, 48] : [12]
  return sizes.map((mp) => ({ format, mp, isAvailableWhileRecording: format !== 'RAW' && mp === 12 }))
}
