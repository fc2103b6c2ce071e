// Plays a render plan's audio from one position, decoding a little ahead. Its position is playback's only clock: it
// never runs backwards, and it waits whenever decoding falls behind.

import { createDisposer } from '#core/foundation/common/disposer.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { OUTPUT_SAMPLE_RATE_HZ } from '#core/foundation/services/audio.js'

import { decodeAudioWindow, scheduleAudioWindow } from './audio-window.js'
import { connectLimiter } from './limiter.js'
import { compressChunk } from './time-compression.js'

const WINDOW_SAMPLE_COUNT = OUTPUT_SAMPLE_RATE_HZ
// The length of the crossfade between two windows. Web Audio implementations round a start time differently, so a join
// without one could click.
const OVERLAP_SAMPLE_COUNT = 240
const LOOKAHEAD_SAMPLE_COUNT = 2 * OUTPUT_SAMPLE_RATE_HZ
const START_DELAY_SAMPLE_COUNT = 0.05 * OUTPUT_SAMPLE_RATE_HZ
const REFILL_INTERVAL_MS = 200

export function startAudioStream ({ audio, clock, decodeAudio, loadAudioPlan, startSample, speed, onError }) {
  const disposer = createDisposer()
  /** `acquiring` until `context` exists, then `running`. `stopped` is final. */
  let state = 'acquiring'
  let audioPlan = null
  let context = null
  let originSample = -Infinity
  let positionSample = startSample
  let scheduledSample = startSample

  function getPositionSample () {
    if (state !== 'running') return positionSample
    const audibleSample = (context.currentTime - (context.outputLatency ?? 0)) * OUTPUT_SAMPLE_RATE_HZ - originSample
    positionSample = clampValue(audibleSample * speed, positionSample, scheduledSample)
    return positionSample
  }

  async function scheduleNextWindow (destination) {
    const endSample = Math.min(scheduledSample + WINDOW_SAMPLE_COUNT, audioPlan.sampleCount)
    const chunks = await decodeAudioWindow({
      decodeAudio,
      audioPlan,
      startSample: scheduledSample,
      endSample: endSample + OVERLAP_SAMPLE_COUNT,
      windowFadeSampleCount: OVERLAP_SAMPLE_COUNT
    })
    if (state === 'stopped') return
    const playedChunks = chunks.map((chunk) => compressChunk(chunk, speed))
    const earliestSample = Math.ceil(context.currentTime * OUTPUT_SAMPLE_RATE_HZ) + START_DELAY_SAMPLE_COUNT
    originSample = Math.max(originSample, earliestSample - Math.floor(scheduledSample / speed))
    scheduleAudioWindow({ context, destination, chunks: playedChunks, originSample })
    scheduledSample = endSample
  }

  async function runStream () {
    const abortController = new AbortController()
    disposer.add(() => abortController.abort())
    const lease = await audio.acquireContext()
    if (state === 'stopped') return lease.release()
    state = 'running'
    context = lease.context
    disposer.add(lease.release)
    audioPlan = await loadAudioPlan(abortController.signal)
    if (state === 'stopped') return
    const limiter = connectLimiter(context, audioPlan)
    disposer.add(limiter.disconnect)

    while (scheduledSample < audioPlan.sampleCount) {
      if (state === 'stopped') return
      const bufferedSampleCount = (scheduledSample - getPositionSample()) / speed
      if (bufferedSampleCount < LOOKAHEAD_SAMPLE_COUNT) await scheduleNextWindow(limiter.inputNode)
      else await waitForDelay(clock, REFILL_INTERVAL_MS)
    }
  }

  runStream().catch((error) => { if (state !== 'stopped') onError(error) })

  return {
    getPositionSample,
    hasStarted: () => positionSample > startSample,
    stop () {
      state = 'stopped'
      disposer.dispose()
    }
  }
}
