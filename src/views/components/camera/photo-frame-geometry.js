// The preview is a 16:9 crop of the 4:3 sensor, and a photo is another centred crop of that sensor.

const SENSOR_RATIO = 4 / 3
const PREVIEW_RATIO = 16 / 9

/**
 * Returns the sizes of the photo's `frame` and of the `bounds` that hold both it and the preview, as large as
 * `availableSize` allows. `aspect` is long side first, such as '3:2'.
 */
export function computePhotoFrame ({ aspect, orientation, availableSize: { width, height } }) {
  const [longTerm, shortTerm] = aspect.split(':')
  const ratio = longTerm / shortTerm
  const boundsRatio = Math.max(ratio, SENSOR_RATIO)
  const isPortrait = orientation === 'portrait'
  const shortSide = isPortrait ? Math.min(width, height / boundsRatio) : Math.min(height, width / boundsRatio)
  const createSize = (longSide) =>
    isPortrait ? { width: shortSide, height: longSide } : { width: longSide, height: shortSide }
  return {
    bounds: createSize(shortSide * boundsRatio),
    frame: createSize(shortSide * ratio),
    exceedsPreview: ratio < PREVIEW_RATIO
  }
}
