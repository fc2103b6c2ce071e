// Frame rates as exact rationals, and conversions between frames and microseconds.

const FRAME_RATES = new Map([
  [23.976, { numerator: 24000, denominator: 1001, isDropFrame: false }],
  [24, { numerator: 24, denominator: 1, isDropFrame: false }],
  [25, { numerator: 25, denominator: 1, isDropFrame: false }],
  [29.97, { numerator: 30000, denominator: 1001, isDropFrame: true }],
  [30, { numerator: 30, denominator: 1, isDropFrame: false }],
  [59.94, { numerator: 60000, denominator: 1001, isDropFrame: true }],
  [60, { numerator: 60, denominator: 1, isDropFrame: false }],
  [120, { numerator: 120, denominator: 1, isDropFrame: false }],
  [240, { numerator: 240, denominator: 1, isDropFrame: false }]
])

/** The values of `CameraSettings.fps`. */
export const CAMERA_FPS_VALUES = [...FRAME_RATES.keys()]

export const MAX_TAKE_FPS = 60

/** The rates that a take can have. A faster camera sends its proxy at the take's rate. */
export const TAKE_FPS_VALUES = CAMERA_FPS_VALUES.filter((fps) => fps <= MAX_TAKE_FPS)

export function getFrameRate (fps) {
  const frameRate = FRAME_RATES.get(fps)
  if (!frameRate) throw new RangeError(`fps ${fps} is not one of ${CAMERA_FPS_VALUES.join(', ')}`)
  return frameRate
}

export function getExactFps (fps) {
  const { numerator, denominator } = getFrameRate(fps)
  return numerator / denominator
}

/** Returns the index of the frame that is showing `elapsedUs` after frame 0 began. */
export function convertUsToFrame (elapsedUs, fps) {
  const { numerator, denominator } = getFrameRate(fps)
  return Math.floor(elapsedUs * numerator / (denominator * 1e6))
}

/** Returns the first whole microsecond of `frame`, so `convertUsToFrame` inverts it exactly. */
export function convertFrameToUs (frame, fps) {
  const { numerator, denominator } = getFrameRate(fps)
  return Math.ceil(frame * denominator * 1e6 / numerator)
}
