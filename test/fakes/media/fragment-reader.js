// Divides the MP4 that ffmpeg writes to a pipe into fragments.

/**
 * Returns `readFragment()`, which resolves with the bytes up to the end of the next `mdat`, or with null at the end.
 */
export function createFragmentReader (stream) {
  const fragments = []
  let bytes = Buffer.alloc(0)
  let boxOffset = 0
  let isClosed = false
  let notifyReader = null

  stream.on('data', (chunk) => {
    bytes = Buffer.concat([bytes, chunk])
    while (boxOffset + 8 <= bytes.length && boxOffset + bytes.readUInt32BE(boxOffset) <= bytes.length) {
      const type = bytes.toString('latin1', boxOffset + 4, boxOffset + 8)
      boxOffset += bytes.readUInt32BE(boxOffset)
      if (type !== 'mdat') continue
      fragments.push(bytes.subarray(0, boxOffset))
      bytes = bytes.subarray(boxOffset)
      boxOffset = 0
    }
    notifyReader?.()
  })
  stream.on('close', () => {
    isClosed = true
    notifyReader?.()
  })

  return async function readFragment () {
    if (fragments.length > 0 || isClosed) return fragments.shift() ?? null
    await new Promise((resolve) => { notifyReader = resolve })
    return readFragment()
  }
}
