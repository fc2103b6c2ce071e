// The sizes of pictures, from the shape of their camera.

import { VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'

/** Width over height. `landscapeRatio` is the picture's long side over its short side. */
export const getAspectRatio = (camera, landscapeRatio = VIDEO_ASPECT_RATIO) =>
  camera?.orientation === 'portrait' ? 1 / landscapeRatio : landscapeRatio

/** The largest size with `aspectRatio` that fits in `bounds`. */
export function fitSize (bounds, aspectRatio) {
  const width = Math.min(bounds.width, bounds.height * aspectRatio)
  return { width, height: width / aspectRatio }
}

/** Returns `{ left, top, width, height }` for four pictures, centred, in the arrangement that makes them largest. */
export function computeGridCells (bounds, aspectRatio) {
  const { columnCount, rowCount, width, height } = [2, 1, 4].map((columnCount) => {
    const rowCount = 4 / columnCount
    const cell = { width: bounds.width / columnCount, height: bounds.height / rowCount }
    return { columnCount, rowCount, ...fitSize(cell, aspectRatio) }
  }).reduce((best, layout) => layout.width > best.width ? layout : best)

  return Array.from({ length: 4 }, (_, index) => ({
    left: (bounds.width - columnCount * width) / 2 + index % columnCount * width,
    top: (bounds.height - rowCount * height) / 2 + Math.floor(index / columnCount) * height,
    width,
    height
  }))
}
