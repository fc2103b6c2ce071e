// The preview and a photo are centred crops of one picture. The preview always has that picture's whole long side.

import { parseAspectRatio, SENSOR_ASPECT_RATIO, VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'

/** The ratio of the picture's long side to the frame's short side. */
const computeCropRatio = ({ aspect, isRecording }) =>
  Math.max(parseAspectRatio(aspect), isRecording ? VIDEO_ASPECT_RATIO : SENSOR_ASPECT_RATIO)

export const isFrameBeyondPreview = ({ aspect, previewAspectRatio, isRecording }) =>
  computeCropRatio({ aspect, isRecording }) < previewAspectRatio

/**
 * Returns the sizes of the photo's `frame` and of the `bounds` that hold both it and the preview, as large as
 * `availableSize` allows. A photo is cropped from the sensor or, while `isRecording`, from a video frame.
 */
export function computePhotoFrame ({ aspect, previewAspectRatio, isRecording, orientation, availableSize }) {
  const frameAspectRatio = parseAspectRatio(aspect)
  const cropRatio = computeCropRatio({ aspect, isRecording })
  const boundsRatio = Math.min(cropRatio, previewAspectRatio)

  const { width, height } = availableSize
  const isPortrait = orientation === 'portrait'
  const longSide = isPortrait ? Math.min(height, width * boundsRatio) : Math.min(width, height * boundsRatio)
  const createSize = (long, short) => isPortrait ? { width: short, height: long } : { width: long, height: short }
  return {
    bounds: createSize(longSide, longSide / boundsRatio),
    frame: createSize(longSide * (frameAspectRatio / cropRatio), longSide / cropRatio)
  }
}
