// Real recordings from ffmpeg, in the box layouts that the phones' writers use.

import { execFileSync, spawnSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { recoverMp4File } from '#core/foundation/mp4/recover-mp4-file.js'
import { createMemoryMediaStore } from '#dev/stand-ins/storage/memory-media-store.js'

export const FRAMES_PER_FRAGMENT = 30
export const FRAGMENT_COUNT = 5

const WIDE_BOX = Buffer.from('\0\0\0\x08wide', 'latin1')

function useTemporaryFile (callback) {
  const directory = mkdtempSync(join(tmpdir(), 'tallycut-mp4-'))
  try {
    return callback(join(directory, 'recording'))
  } finally {
    rmSync(directory, { recursive: true })
  }
}

/**
 * Returns a 128x72 file at 29.97 fps with AAC audio, which is delayed by its priming so that both tracks start at 0.
 */
export const encodeRecording = (outputOptions) => useTemporaryFile((filePath) => {
  const options = `-v error -f lavfi -i testsrc2=size=128x72:rate=30000/1001 -f lavfi -i sine=sample_rate=48000 -c:a aac
    -af asetpts=PTS+1024 -frames:v ${FRAMES_PER_FRAGMENT * FRAGMENT_COUNT} -g ${FRAMES_PER_FRAGMENT} ${outputOptions}`
  execFileSync('ffmpeg', [...options.split(/\s+/), filePath])
  return readFileSync(filePath)
})

const formatPackets = (packets = [], type) =>
  packets.flatMap((packet) => packet.codec_type === type ? `${packet.pts_time},${packet.size}` : [])

/** Decodes every frame of both tracks. `videoPackets` has a `time,size` line for each packet. */
export const probeRecording = (bytes) => useTemporaryFile((filePath) => {
  writeFileSync(filePath, bytes)
  const entries = 'stream=codec_type,nb_read_frames:packet=codec_type,pts_time,size'
  const args = ['-v', 'error', '-count_frames', '-show_entries', entries, '-of', 'json', filePath]
  const { status, stdout, stderr } = spawnSync('ffprobe', args, { encoding: 'utf8' })
  const { streams, packets } = JSON.parse(stdout)
  const frameCount = Number(streams?.find((stream) => stream.codec_type === 'video')?.nb_read_frames)
  return { status, errorOutput: stderr, frameCount, videoPackets: formatPackets(packets, 'video') }
})

/** Returns each track's packets as `time,size` lines, and ffprobe's errors. It decodes nothing. */
export const listPackets = (bytes) => useTemporaryFile((filePath) => {
  writeFileSync(filePath, bytes)
  const options = '-v error -nofind_stream_info -fflags noparse -show_entries packet=codec_type,pts_time,size -of json'
  const { stdout, stderr } = spawnSync('ffprobe', [...options.split(' '), filePath], { encoding: 'utf8' })
  const { packets } = JSON.parse(stdout)
  return { video: formatPackets(packets, 'video'), audio: formatPackets(packets, 'audio'), errorOutput: stderr }
})

export async function recoverBytes (bytes) {
  const file = { mediaStore: createMemoryMediaStore(), path: 'recordings/clip.mp4' }
  await file.mediaStore.put(file.path, bytes)
  const result = await recoverMp4File(file)
  return { result, recoveredFile: Buffer.from(await file.mediaStore.get(file.path)) }
}

export function listTopLevelBoxes (file) {
  const boxes = []
  for (let offset = 0; offset < file.length; offset = boxes.at(-1).endOffset) {
    const endOffset = offset + file.readUInt32BE(offset)
    boxes.push({ type: file.toString('latin1', offset + 4, offset + 8), offset, endOffset })
  }
  return boxes
}

/** Rewrites each `index mdat` pair whose index is one of `movedTypes` in AVAssetWriter's order, `wide mdat index`. */
export function moveIndexesAfterSamples (file, movedTypes) {
  const boxes = listTopLevelBoxes(file)
  const copyBox = ({ offset, endOffset }) => Buffer.from(file.subarray(offset, endOffset))
  const indexBoxes = boxes.filter(({ type }) => type === 'moov' || type === 'moof')
  return boxes.filter(({ type }) => type === 'mdat').reduce((output, mdat, fragmentIndex) => {
    const indexBytes = copyBox(indexBoxes[fragmentIndex])
    const isMoved = movedTypes.includes(indexBoxes[fragmentIndex].type)
    const [leadingBox, ...trailingBoxes] = isMoved ? [WIDE_BOX, indexBytes] : [indexBytes]
    shiftSampleOffsets(indexBytes, output.length + leadingBox.length - mdat.offset)
    return Buffer.concat([output, leadingBox, copyBox(mdat), ...trailingBoxes])
  }, copyBox(boxes[0]))
}

/** Returns, for each fragment, the offset by which both its index and its samples are written. */
export function listFragmentEnds (file) {
  const listEnds = (pattern) =>
    listTopLevelBoxes(file).filter(({ type }) => pattern.test(type)).map((box) => box.endOffset)
  const indexEnds = listEnds(/moov|moof/).slice(-FRAGMENT_COUNT)
  return listEnds(/mdat/).map((endOffset, fragmentIndex) => Math.max(endOffset, indexEnds[fragmentIndex]))
}

function shiftSampleOffsets (indexBytes, deltaBytes) {
  for (const { 0: type, index } of indexBytes.toString('latin1').matchAll(/stco|tfhd/g)) {
    const fieldOffsets = type === 'tfhd'
      ? [index + 16]
      : Array.from({ length: indexBytes.readUInt32BE(index + 8) }, (_, chunkIndex) => index + 12 + 4 * chunkIndex)
    for (const offset of fieldOffsets) indexBytes.writeUInt32BE(indexBytes.readUInt32BE(offset) + deltaBytes, offset)
  }
}
