// Translates settings into the options of vision-camera.

import { getExactFps } from '#core/foundation/timecode/frame-rate.js'

import { findVideoMode, VIDEO_SIZES } from './lenses.js'

const COLOR_SPACES = { SDR: 'srgb', HLG: 'hlg-bt2020', Log: 'apple-log', Log2: 'apple-log-2' }
const PIXEL_FORMATS = { '420v': 'yuv-420-8-bit-video', x420: 'yuv-420-10-bit-video', x422: 'yuv-422-10-bit-video' }
const PHOTO_SIZES = { 12: { width: 4032, height: 3024 }, 48: { width: 8064, height: 6048 } }
const PHOTO_CONTAINERS = { HEIF: 'heic', JPEG: 'jpeg', RAW: 'dng' }

/** Returns the constraints of a video format, and a check of their result: vision-camera downgrades silently. */
export function buildVideoConstraints ({ camera, settings, sizedOutput }) {
  const fps = getExactFps(settings.fps)
  const colorSpace = COLOR_SPACES[settings.colour]
  const pixelFormat = PIXEL_FORMATS[findVideoMode(camera, settings).pixelFormat]
  const isTenBit = pixelFormat ? pixelFormat.includes('10-bit') : settings.colour !== 'SDR'

  return {
    constraints: [
      { resolutionBias: sizedOutput },
      { fps },
      ...(pixelFormat ? [{ pixelFormat }] : []),
      { videoDynamicRange: { colorSpace, bitDepth: isTenBit ? 'hdr-10-bit' : 'sdr-8-bit', colorRange: 'video' } },
      // Stabilisation delays frames by up to a second, and would crop the file but not the preview.
      { videoStabilizationMode: 'off' }
    ],
    isSatisfiedBy: (config) => config.selectedFPS === fps &&
      (config.selectedVideoDynamicRange?.colorSpace ?? COLOR_SPACES.SDR) === colorSpace &&
      (!pixelFormat || config.nativePixelFormat === pixelFormat)
  }
}

/**
 * `size` is the connected video output's resolution, which a resolved config does not reveal. CameraX may crop a larger
 * stream for the encoder, and has no size until it has bound the output.
 */
export function isResolutionApplied ({ platform, settings, size }) {
  if (!size) return true
  const { width, height } = VIDEO_SIZES[settings.resolution]
  const [longSide, shortSide] = [Math.max(size.width, size.height), Math.min(size.width, size.height)]
  return platform === 'ios' ? longSide === width && shortSide === height : longSide >= width && shortSide >= height
}

/** The format in which the camera delivers a photo of `format`. CameraX has no HEIF output. */
export const getCaptureFormat = (platform, format) => platform === 'android' && format === 'HEIF' ? 'JPEG' : format

export function buildPhotoOutputOptions ({ platform, photoSettings: { format, mp }, cameraSettings }) {
  const isExposureManual = platform === 'ios' && cameraSettings.iso !== 'auto'
  // 48 MP needs `quality`. Above `speed`, iOS may fuse frames at an exposure of its own choice.
  const standardPrioritization = isExposureManual ? 'speed' : 'balanced'
  return {
    targetResolution: PHOTO_SIZES[mp],
    containerFormat: PHOTO_CONTAINERS[getCaptureFormat(platform, format)],
    quality: 0.95,
    qualityPrioritization: mp === 48 ? 'quality' : standardPrioritization
  }
}
