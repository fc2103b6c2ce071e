// The machine-readable strip in the bottom left corner of every frame: one black or white cell for each bit of the
// camera's slot, the scene's true time and a checksum. It survives compression and scaling.

const FIELD_BIT_COUNTS = { slot: 3, sceneMs: 29, checksum: 8 }
const CELL_COUNT = Object.values(FIELD_BIT_COUNTS).reduce((sum, bitCount) => sum + bitCount)
const CELLS_PER_LONG_EDGE = 80

const computeChecksum = ({ slot, sceneMs }) => (sceneMs * 8 + slot + 85) % 251
const getCellSize = ({ width, height }) => Math.max(width, height) / CELLS_PER_LONG_EDGE

/** `slot` is 0 on a camera that is in no shoot. The time wraps after 2^29 ms, about six days. */
export function drawFrameStrip (context, { slot, sceneUs }) {
  const fields = { slot, sceneMs: Math.round(Math.max(0, sceneUs) / 1000) % 2 ** FIELD_BIT_COUNTS.sceneMs }
  fields.checksum = computeChecksum(fields)
  const bits = Object.entries(FIELD_BIT_COUNTS)
    .flatMap(([name, count]) => [...fields[name].toString(2).padStart(count, '0')])
  const cellSize = getCellSize(context.canvas)

  bits.forEach((bit, index) => {
    context.fillStyle = bit === '1' ? '#c0c0c0' : '#202020'
    context.fillRect(index * cellSize, context.canvas.height - cellSize, cellSize, cellSize)
  })
}

/**
 * Returns `{ slot, sceneMs }`, or null if the image has no valid strip.
 *
 * @param {{ width: number, height: number, getLuma: (x: number, y: number) => number }} image Luma is 0 to 255.
 */
export function decodeFrameStrip (image) {
  const cellSize = getCellSize(image)
  const bits = Array.from({ length: CELL_COUNT }, (_, index) =>
    Number(image.getLuma(Math.floor((index + 0.5) * cellSize), Math.floor(image.height - cellSize / 2)) > 112))
  const { checksum, ...fields } = Object.fromEntries(
    Object.entries(FIELD_BIT_COUNTS).map(([name, count]) => [name, parseInt(bits.splice(0, count).join(''), 2)])
  )
  return checksum === computeChecksum(fields) ? fields : null
}
