// vision-camera's choice of a sensor mode, after ConstraintResolver.swift and ConstraintResolver.kt.

const COLOURS = { srgb: 'SDR', 'hlg-bt2020': 'HLG', 'apple-log': 'Log', 'apple-log-2': 'Log2' }
const PIXEL_FORMATS = { '420v': 'yuv-420-8-bit-video', x420: 'yuv-420-10-bit-video', x422: 'yuv-422-10-bit-video' }

/** Like the library, it never refuses: it picks the mode with the least penalty, and clamps the rest. */
export function resolveConstraints ({ platform, cameras }, { input, outputs, constraints }) {
  const { resolutionBias, fps, pixelFormat, videoDynamicRange } = Object.assign({}, ...constraints)
  // iOS reads the size from `resolutionBias`, connected or not. On Android each connected output chooses its own.
  const sizeOutput = platform === 'ios' ? resolutionBias : outputs.find(({ output }) => output.kind === 'video').output
  const clampFps = (mode) => Math.min(Math.max(fps, mode.minFps), mode.maxFps)
  const hasColour = (mode) => mode.colour === COLOURS[videoDynamicRange.colorSpace]
  const computePenalty = (mode) => (mode.height !== sizeOutput.options.targetResolution.height) +
    Math.abs(clampFps(mode) - fps) + (PIXEL_FORMATS[mode.pixelFormat] !== pixelFormat) + !hasColour(mode)
  const { videoModes } = cameras.find(({ id }) => id === input.id)
  const [mode] = videoModes.toSorted((left, right) => computePenalty(left) - computePenalty(right))
  return {
    mode,
    selectedFPS: clampFps(mode),
    nativePixelFormat: PIXEL_FORMATS[mode.pixelFormat] ?? 'private',
    selectedVideoDynamicRange: hasColour(mode) ? videoDynamicRange : { ...videoDynamicRange, colorSpace: 'srgb' }
  }
}
