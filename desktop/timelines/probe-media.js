// Reads a recording's length, size, audio format and start timecode from the file itself. An editing program compares
// these with what a timeline declares, and refuses the clip if they differ.

import { FilePathSource, Input, MP4, QTFF } from 'mediabunny'

import {
  BOOLEAN_SCHEMA, COUNT_SCHEMA, defineEnum, defineNullable, defineObject
} from '#core/foundation/common/schema.js'
import { CAMERA_FPS_VALUES, getExactFps } from '#core/foundation/timecode/frame-rate.js'

import { readStartTimecode } from './timecode-track.js'

export const MEDIA_SCHEMA = defineObject({
  fps: defineEnum(CAMERA_FPS_VALUES),
  frameCount: COUNT_SCHEMA,
  width: COUNT_SCHEMA,
  height: COUNT_SCHEMA,
  /** The embedded timecode of the first frame, at `fps`. Zero for a file that has none. */
  startFrame: COUNT_SCHEMA,
  isDropFrame: BOOLEAN_SCHEMA,
  audio: defineNullable(defineObject({ channelCount: COUNT_SCHEMA, sampleRateHz: COUNT_SCHEMA }))
})

// A phone's frame times jitter, so its measured rate is never exactly a standard one.
const findNearestFps = (measuredFps) => CAMERA_FPS_VALUES.reduce((nearest, fps) =>
  Math.abs(getExactFps(fps) - measuredFps) < Math.abs(getExactFps(nearest) - measuredFps) ? fps : nearest)

// A camera can run slow for its first seconds, so the whole file is measured.
const measureFps = async (video) =>
  findNearestFps((await video.computeFrameRateMetrics({ targetPacketCount: Infinity })).bestGuessFrameRate)

/** `recordedFps` is the camera's own rate, if it is known. Rejects for a file without a readable video track. */
export async function probeMedia ({ fileStore, path, recordedFps }) {
  // A failed read-ahead would otherwise end the process. A read that needs those bytes fails by itself.
  const source = new FilePathSource(path, { handleUnhandledError () {} })
  const input = new Input({ source, formats: [MP4, QTFF] })
  try {
    const [video, audio] = await Promise.all([input.getPrimaryVideoTrack(), input.getPrimaryAudioTrack()])
    if (!video) throw new RangeError(`path ${path} has no video track`)
    const fps = recordedFps ?? await measureFps(video)
    const timecode = await readStartTimecode({ fileStore, path })
    // The last frame counts if it is whole to within one tick of the track's time base.
    const durationSeconds = await video.computeDuration() + 1 / await video.getTimeResolution()
    const frameCount = Math.floor(durationSeconds * getExactFps(fps) - 1e-6)
    if (frameCount < 1) throw new RangeError(`path ${path} has no whole video frame`)

    return {
      fps,
      frameCount,
      width: await video.getDisplayWidth(),
      height: await video.getDisplayHeight(),
      startFrame: timecode ? Math.round(timecode.frame * Math.round(fps) / timecode.nominalFps) : 0,
      isDropFrame: timecode?.isDropFrame ?? false,
      audio: audio && { channelCount: await audio.getNumberOfChannels(), sampleRateHz: await audio.getSampleRate() }
    }
  } finally {
    input.dispose()
  }
}
