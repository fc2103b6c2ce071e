// Reads back, with ffmpeg, what the fake cameras and microphones put into a recording, a proxy or an export.

import { decodeFrameStrip } from '#dev/scene/frame-strip.js'

import { probeVideo, runTool, SAMPLE_RATE_HZ, splitArguments } from './ffmpeg.js'
import { getFrameNumber } from './frame-label.js'
import {
  BEEP_AMPLITUDE, BEEP_DURATION_SECONDS, BEEP_INTERVAL_SECONDS, BEEP_PITCH_COUNT, getBeepHz, getToneHz, TONE_AMPLITUDE
} from './room-audio.js'

const DECODED_LONG_EDGE_PX = 480
const CAMERA_NUMBERS = [1, 2, 3, 4]
const BEEP_FILTER = 'highpass=f=2000,highpass=f=2000,highpass=f=2000'
const BEEP_THRESHOLD = BEEP_AMPLITUDE / 5
const MAX_GAP_SAMPLE_COUNT = 24

/**
 * Resolves with `{ cameraNumber, frameNumber, capturedAtTrueUs }` for each frame, or null for one without a label.
 * `capturedAtTrueUs` is on the test's virtual timeline, to the nearest millisecond. `fps` is the cameras' rate.
 */
export async function readFrameLabels (filePath, { fps = 30 } = {}) {
  const video = await probeVideo(filePath)
  const scale = DECODED_LONG_EDGE_PX / Math.max(video.width, video.height)
  const [width, height] = [video.width, video.height].map((sidePx) => Math.round(sidePx * scale))
  const outputArguments =
    splitArguments(`-vf scale=${width}:${height} -fps_mode passthrough -pix_fmt gray -f rawvideo -`)
  const lumaBytes = await runTool('ffmpeg', ['-i', filePath, ...outputArguments])
  // A camera in the other orientation is fitted into the middle of the frame.
  const fitScale = Math.min(width / height, height / width)
  const sizes = [{ width, height }, { width: height * fitScale, height: width * fitScale }]

  return Array.from({ length: lumaBytes.length / (width * height) }, (_, frameIndex) => {
    const strip = sizes.map((size) => {
      const [left, top] = [width - size.width, height - size.height].map((marginPx) => Math.round(marginPx / 2))
      return decodeFrameStrip({
        ...size, getLuma: (x, y) => lumaBytes[(frameIndex * height + top + y) * width + left + x]
      })
    }).find(Boolean)
    if (!strip) return null
    return {
      cameraNumber: strip.slot, frameNumber: getFrameNumber(strip.sceneMs, fps), capturedAtTrueUs: strip.sceneMs * 1000
    }
  })
}

/** Resolves with the hash of the stored bytes of each frame that is a key frame, and null for each other frame. */
export async function hashKeyFrames (filePath) {
  const args = splitArguments('-select_streams v -show_entries packet=flags,data_hash -show_data_hash md5 -of json')
  const { packets } = JSON.parse(await runTool('ffprobe', [...args, filePath]))
  return packets.map((packet) => packet.flags.startsWith('K') ? packet.data_hash : null)
}

/** The amplitude of `frequencyHz` in `samples`, through a Hann window. */
function measureAmplitude (samples, frequencyHz) {
  const computeWindow = (index) => 1 - Math.cos(2 * Math.PI * index / samples.length)
  const correlateWith = (wave) => samples.reduce((sum, sample, index) =>
    sum + sample * computeWindow(index) * wave(2 * Math.PI * frequencyHz * index / SAMPLE_RATE_HZ), 0)
  return 2 * Math.hypot(correlateWith(Math.sin), correlateWith(Math.cos)) / samples.length
}

/** Returns `{ startSeconds, pitchIndex }` for each whole beep. A click, or a beep that a cut changed, is left out. */
function listBeeps (samples) {
  const bursts = []
  samples.forEach((sample, index) => {
    if (Math.abs(sample) < BEEP_THRESHOLD) return
    if (index - bursts.at(-1)?.endIndex < MAX_GAP_SAMPLE_COUNT) bursts.at(-1).endIndex = index
    else bursts.push({ startIndex: index, endIndex: index })
  })
  return bursts
    .filter(({ startIndex, endIndex }) =>
      Math.abs((endIndex - startIndex) / SAMPLE_RATE_HZ - BEEP_DURATION_SECONDS) < 0.002)
    .map(({ startIndex, endIndex }) => {
      const beep = samples.subarray(startIndex, endIndex)
      const amplitudes = Array.from({ length: BEEP_PITCH_COUNT }, (_, pitchIndex) =>
        measureAmplitude(beep, getBeepHz(pitchIndex)))
      return { startSeconds: startIndex / SAMPLE_RATE_HZ, pitchIndex: amplitudes.indexOf(Math.max(...amplitudes)) }
    })
}

/** Decodes the left channel. */
export async function readAudio (filePath) {
  const [samples, beepSamples] = await Promise.all(['anull', BEEP_FILTER].map(async (filter) => {
    const outputArguments = splitArguments(`-vn -af pan=mono|c0=c0,${filter} -ar ${SAMPLE_RATE_HZ} -f f32le -`)
    return new Float32Array(new Uint8Array(await runTool('ffmpeg', ['-i', filePath, ...outputArguments])).buffer)
  }))

  return {
    durationSeconds: samples.length / SAMPLE_RATE_HZ,

    /** The gain of each of microphones 1 to 4 in a range of 0.1 s or more: 1 at full level, and 0 if it is absent. */
    measureMicrophoneGains ({ startSeconds = 0, endSeconds = Infinity } = {}) {
      const range = samples.subarray(startSeconds * SAMPLE_RATE_HZ, endSeconds * SAMPLE_RATE_HZ)
      return CAMERA_NUMBERS.map((cameraNumber) => measureAmplitude(range, getToneHz(cameraNumber)) / TONE_AMPLITUDE)
    },

    /**
     * Returns `{ startSeconds, delayMs }` four times a second: how much later the audio plays than the video that was
     * captured with it, from -2000 to 2000. `labels` is the file's `readFrameLabels`, and `fps` its rate.
     */
    measureAudioDelays (labels, { fps = 30 } = {}) {
      const cycleSeconds = BEEP_PITCH_COUNT * BEEP_INTERVAL_SECONDS
      return listBeeps(beepSamples).map(({ startSeconds, pitchIndex }) => {
        const frameIndex = Math.min(labels.length - 1, Math.floor(startSeconds * fps))
        const videoTrueSeconds = labels[frameIndex].capturedAtTrueUs / 1e6 + startSeconds - frameIndex / fps
        const delaySeconds = videoTrueSeconds - pitchIndex * BEEP_INTERVAL_SECONDS
        return { startSeconds, delayMs: 1000 * (delaySeconds - cycleSeconds * Math.round(delaySeconds / cycleSeconds)) }
      })
    }
  }
}
