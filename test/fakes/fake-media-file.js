// The files of the fake camera and transcoder: the box structure of a fragmented MP4, so that the real recovery runs
// on them, around samples that are a function of the file's path. A `free` box holds JSON metadata for assertions.

import { createHash } from 'node:crypto'

import { AppError } from '#core/foundation/common/app-error.js'
import { convertFrameToUs, getFrameRate } from '#core/foundation/timecode/frame-rate.js'

const IDENTITY_MATRIX = [0x10000, 0, 0, 0, 0x10000, 0, 0, 0, 0x40000000]
const MOOF_BYTES = 92
const FRAME_COUNT_OFFSET = MOOF_BYTES - 8

function encodeField (field) {
  if (typeof field !== 'number') return Buffer.from(field)
  const bytes = Buffer.allocUnsafe(4)
  bytes.writeUInt32BE(field)
  return bytes
}

/** Each field is a 32-bit integer, a string or a child box. */
function encodeBox (type, ...fields) {
  const box = Buffer.concat([0, type, ...fields].map(encodeField))
  box.writeUInt32BE(box.length)
  return box
}

const FILE_TYPE_BOX = encodeBox('ftyp', 'iso5', 0, 'iso5')

function encodeHeader (metadata) {
  const { width, height, fps } = metadata
  const timescale = getFrameRate(fps).numerator
  const sampleEntry = encodeBox('hvc1', 0, 1, 0, 0, 0, 0, width << 16 | height, Buffer.alloc(50))
  const sampleTable = encodeBox('stbl', encodeBox('stsd', 0, 1, sampleEntry), encodeBox('stts', 0, 0),
    encodeBox('stsc', 0, 0), encodeBox('stsz', 0, 0, 0), encodeBox('stco', 0, 0))
  const track = encodeBox('trak',
    encodeBox('tkhd', 3, 0, 0, 1, 0, 0, 0, 0, 0, 0, ...IDENTITY_MATRIX, width << 16, height << 16),
    encodeBox('mdia', encodeBox('mdhd', 0, 0, 0, timescale, 0, 0), encodeBox('hdlr', 0, 0, 'vide', 0, 0, 0, 0),
      encodeBox('minf', sampleTable)))
  const movie = encodeBox('moov',
    encodeBox('mvhd', 0, 0, 0, timescale, 0, 0x10000, 0x1000000, 0, 0, ...IDENTITY_MATRIX, 0, 0, 0, 0, 0, 0, 2),
    track, encodeBox('mvex', encodeBox('trex', 0, 1, 1, 0, 0, 0)))
  return Buffer.concat([FILE_TYPE_BOX, encodeBox('free', JSON.stringify(metadata)), movie])
}

/** `metadata` is `{ width, height, fps, firstFrameTrueUs }`. */
export function createFakeMediaWriter ({ mediaStore, path, metadata, bytesPerSecond }) {
  const frameTicks = getFrameRate(metadata.fps).denominator
  const frameBytes = Math.ceil(bytesPerSecond / metadata.fps)
  let frameCount = 0

  return {
    /** Appends one fragment that ends at `endFrame`. */
    async appendFrames (endFrame) {
      const startFrame = frameCount
      if (endFrame <= startFrame) return
      frameCount = endFrame
      const pattern = createHash('sha256').update(`${path}:${startFrame}`).digest().subarray(0, 31)
      const samples = Buffer.alloc((endFrame - startFrame) * frameBytes, pattern)
      const trackFragment = encodeBox('traf', encodeBox('tfhd', 0x20018, 1, frameTicks, frameBytes),
        encodeBox('tfdt', 0, startFrame * frameTicks), encodeBox('trun', 1, endFrame - startFrame, MOOF_BYTES + 8))
      await mediaStore.append(path, Buffer.concat([
        ...startFrame === 0 ? [encodeHeader(metadata)] : [],
        encodeBox('moof', encodeBox('mfhd', 0, startFrame + 1), trackFragment),
        encodeField(samples.length + 8), encodeField('mdat'), samples
      ]))
    }
  }
}

/** Resolves to the metadata, `frameCount` and `durationUs`. Rejects as a transcoder does if the file is not whole. */
export async function readFakeMedia (mediaStore, path) {
  const readBytes = async (offset, length) => Buffer.from(await mediaStore.readRange(path, offset, length))
  try {
    const sizeBytes = await mediaStore.getSizeBytes(path)
    let metadata
    let frameCount = 0
    let lastType
    for (let offset = 0; offset !== sizeBytes;) {
      const bytes = await readBytes(offset, MOOF_BYTES)
      const boxBytes = Math.max(8, bytes.readUInt32BE())
      lastType = bytes.toString('latin1', 4, 8)
      if (lastType === 'free') metadata = JSON.parse(await readBytes(offset + 8, boxBytes - 8))
      if (lastType === 'moof') frameCount += bytes.readUInt32BE(FRAME_COUNT_OFFSET)
      offset += boxBytes
    }
    if (lastType !== 'mdat') throw new Error(`the last box is ${lastType}, not mdat`)
    return { ...metadata, frameCount, durationUs: convertFrameToUs(frameCount, metadata.fps) }
  } catch (error) {
    throw new AppError('transcoder/damaged-source', `path ${path}: ${error.message}`, {
      params: { path }, cause: error
    })
  }
}

/** The true capture time of a playable clip's first frame, as its last proxy file gives it. */
export const readClipStartTrueUs = async (mediaStore, { proxyPath, partialProxy }) =>
  (await readFakeMedia(mediaStore, proxyPath)).firstFrameTrueUs - 1000 * (partialProxy?.remainderStartMs ?? 0)
