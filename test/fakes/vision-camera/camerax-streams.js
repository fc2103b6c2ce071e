// Which streams CameraX binds together, after its GuaranteedConfigurationsUtil.kt. Rows are reduced to their PRIV and
// YUV streams, and rows that an earlier one then covers are left out. The fake does not model CameraX's stream sharing.

const parseRows = (...rows) => rows.map((row) => row.split(', ').map((stream) => stream.split(' ')))

const LEGACY_ROWS = parseRows('PRIV MAXIMUM', 'YUV MAXIMUM', 'PRIV PREVIEW, PRIV PREVIEW', 'PRIV PREVIEW, YUV PREVIEW')
const LIMITED_ROWS = [
  ...LEGACY_ROWS, ...parseRows('PRIV PREVIEW, PRIV RECORD', 'PRIV PREVIEW, YUV RECORD', 'YUV PREVIEW, YUV RECORD')
]
const FULL_ROWS = [
  ...LIMITED_ROWS,
  ...parseRows('PRIV PREVIEW, PRIV MAXIMUM', 'YUV VGA, PRIV PREVIEW, YUV MAXIMUM', 'YUV VGA, YUV PREVIEW, YUV MAXIMUM')
]
const ROWS_BY_HARDWARE_LEVEL = {
  LEGACY: LEGACY_ROWS,
  LIMITED: LIMITED_ROWS,
  FULL: FULL_ROWS,
  LEVEL_3: [...FULL_ROWS, ...parseRows('PRIV PREVIEW, PRIV VGA, YUV MAXIMUM')]
}
const TEN_BIT_ROWS = parseRows(
  'PRIV MAXIMUM', 'PRIV PREVIEW, YUV MAXIMUM', 'YUV PREVIEW, YUV MAXIMUM', 'PRIV PREVIEW, PRIV RECORD, YUV RECORD')

// The video output has one size. The others shrink to fit, at most to VGA.
const VGA_HEIGHT = 480
const STREAM_TYPES = { video: 'PRIV', preview: 'PRIV', frame: 'YUV' }

/**
 * @param {object} hardware `hardwareLevel`, and the short sides `screenHeight` and `recordHeight` in pixels.
 * @param {{ height: number, colour: string }} mode Of the video output.
 * @param {('video' | 'preview' | 'frame')[]} outputKinds
 */
export function areStreamsSupported ({ hardwareLevel, screenHeight, recordHeight }, mode, outputKinds) {
  // A high-speed session has at most two PRIV streams, of one size.
  if (mode.maxFps > 60) return !outputKinds.includes('frame')
  const maxHeights = { VGA: VGA_HEIGHT, PREVIEW: Math.min(screenHeight, 1080), RECORD: recordHeight, MAXIMUM: Infinity }
  const fitsRow = ([kind, ...otherKinds], row) => !kind || row.some(([type, size], index) =>
    type === STREAM_TYPES[kind] && (kind === 'video' ? mode.height : VGA_HEIGHT) <= maxHeights[size] &&
    fitsRow(otherKinds, row.toSpliced(index, 1)))
  const rows = mode.colour === 'SDR' ? ROWS_BY_HARDWARE_LEVEL[hardwareLevel] : TEN_BIT_ROWS
  return rows.some((row) => fitsRow(outputKinds, row))
}
