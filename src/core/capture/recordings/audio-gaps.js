// The ranges of a clip in which a call or another app had the microphone, in milliseconds from its first frame. The
// file has silence there, so the edit uses another camera's audio.

import { selectCamera } from '#core/capture/camera/camera-slice.js'
import { defineArray, defineNumber, defineObject } from '#core/foundation/common/schema.js'

const MAX_GAP_COUNT = 32
// The `endMs` of a gap that lasts to the end of its clip. It is still right if the app is killed during the call.
const OPEN_END_MS = 1e9

const GAP_SCHEMA = defineObject({ startMs: defineNumber(0, OPEN_END_MS), endMs: defineNumber(0, OPEN_END_MS) })

/** Optional wherever a clip is described. */
export const AUDIO_GAP_PROPERTIES = { audioGaps: defineArray(GAP_SCHEMA, MAX_GAP_COUNT) }

/** Calls `onChange(audioGaps)` whenever a gap starts or ends. Returns the unsubscribe function. */
export function subscribeAudioGaps ({ store, cameraService, clock, firstFrameUs, onChange }) {
  let audioGaps = []

  function updateGaps ({ isInterrupted, delayMs = 0 }) {
    const lastGap = audioGaps.at(-1)
    if (isInterrupted === (lastGap?.endMs === OPEN_END_MS)) return
    const atMs = Math.max(0, Math.round((clock.getMonotonicUs() - firstFrameUs) / 1000 - delayMs))
    const isNewGap = isInterrupted && audioGaps.length < MAX_GAP_COUNT
    audioGaps = isNewGap
      ? [...audioGaps, { startMs: atMs, endMs: OPEN_END_MS }]
      : [...audioGaps.slice(0, -1), { ...lastGap, endMs: isInterrupted ? OPEN_END_MS : atMs }]
    onChange(audioGaps)
  }

  updateGaps({ isInterrupted: selectCamera(store.getState()).isMicrophoneInterrupted, delayMs: Infinity })
  return cameraService.onEvent((event) => {
    if (event.type === 'microphoneInterruptionChanged') updateGaps(event)
  })
}
