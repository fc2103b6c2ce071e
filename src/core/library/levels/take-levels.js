// The levels of a take's clips, read by slot and take frames. They depend only on the clips' files, so each read is
// given the clips as they are placed now.

import {
  AMPLITUDES_BY_CODE, BLOCK_MS, convertDbToGain, convertPowerToDb
} from '#core/foundation/audio/level-format.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'
import { convertToClipAudioMs } from '#core/library/takes/take.js'

import { computeMeanPower, findPeakCode } from './clip-levels.js'
import { buildMicrophoneProfile } from './microphone-profile.js'

// A waveform has its full height this far above the microphone's speech level.
const FULL_HEIGHT_ABOVE_SPEECH_DB = 10

const convertFrameToMs = (frame, fps) => frame * 1000 / getExactFps(fps)

const hasAudioAt = ({ durationMs, audioGaps }, clipMs) =>
  clipMs >= 0 && clipMs < durationMs && !audioGaps?.some(({ startMs, endMs }) => startMs <= clipMs && clipMs < endMs)

/** `clipLevels` has the ClipLevels of each of `measuredClips`. */
export function createTakeLevels (measuredClips, clipLevels) {
  const levelsByPath = new Map(measuredClips.map(({ proxyPath }, index) => [proxyPath, clipLevels[index]]))
  const getClipLevels = ({ proxyPath }) => levelsByPath.get(proxyPath)
  const listHistograms = (deviceId) =>
    measuredClips.filter((clip) => clip.deviceId === deviceId).map((clip) => getClipLevels(clip).histogram)
  const profilesByDeviceId = new Map([...new Set(measuredClips.map(({ deviceId }) => deviceId))]
    .map((deviceId) => [deviceId, buildMicrophoneProfile(listHistograms(deviceId))]))
  const getProfile = ({ deviceId }) => profilesByDeviceId.get(deviceId)
  const listSlotClips = (clips, slot) => clips.filter((clip) => clip.slot === slot && getClipLevels(clip))

  return {
    getClipLevels,
    /** The MicrophoneProfile of the clip's camera, over all its clips. */
    getProfile,

    /** Returns the height, from 0 to 1, of each column of a waveform. Its cost does not depend on the range. */
    readPeaks ({ clips, fps, slot, startFrame, endFrame, columnCount }) {
      const heights = new Float32Array(columnCount)
      for (const clip of listSlotClips(clips, slot)) {
        const levels = getClipLevels(clip)
        const { hasSignal, speechLufs } = getProfile(clip)
        const scale = hasSignal ? convertDbToGain(-speechLufs - FULL_HEIGHT_ABOVE_SPEECH_DB) : 1
        const [startBlock, endBlock] =
          [startFrame, endFrame].map((frame) => convertToClipAudioMs(clip, convertFrameToMs(frame, fps)) / BLOCK_MS)
        const columnBlockCount = (endBlock - startBlock) / columnCount
        const endColumn = Math.min(columnCount, (levels.blockCount - startBlock) / columnBlockCount)
        for (let column = Math.max(0, Math.floor(-startBlock / columnBlockCount)); column < endColumn; column++) {
          const code = findPeakCode(levels, startBlock + column * columnBlockCount, columnBlockCount)
          heights[column] = Math.max(heights[column], Math.min(1, scale * AMPLITUDES_BY_CODE[code]))
        }
      }
      return heights
    },

    /** Returns the loudness in LUFS of each `stepMs`, which is a multiple of 25, or NaN where the slot has no audio. */
    readLoudness ({ clips, fps, slot, startFrame, endFrame, stepMs = 100 }) {
      const startMs = convertFrameToMs(startFrame, fps)
      const stepCount = Math.max(0, Math.ceil((convertFrameToMs(endFrame, fps) - startMs) / stepMs))
      const values = new Float32Array(stepCount).fill(NaN)
      for (const clip of listSlotClips(clips, slot)) {
        const levels = getClipLevels(clip)
        for (let step = 0; step < stepCount; step++) {
          const clipMs = convertToClipAudioMs(clip, startMs + step * stepMs)
          if (!hasAudioAt(clip, clipMs + stepMs / 2)) continue
          const startBlock = Math.round(clipMs / BLOCK_MS)
          values[step] = convertPowerToDb(computeMeanPower(levels, startBlock, startBlock + stepMs / BLOCK_MS))
        }
      }
      return values
    }
  }
}
