// Plays a render plan: the audio is the clock, and muted video follows it. The state bypasses the store, so a running
// playhead repaints only the views that read it.

import { mapOutputFrame } from '#core/editing/editor/joined-timeline.js'
import { getSamplesPerFrame } from '#core/editing/render-plan/audio-plan.js'
import { createDisposer } from '#core/foundation/common/disposer.js'
import { createEmitter } from '#core/foundation/common/emitter.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { scheduleInterval } from '#core/foundation/common/timers.js'

import { startAudioStream } from './audio-stream.js'
import { createPlayerPool } from './player-pool.js'

const TICK_INTERVAL_MS = 16

/** It holds nothing but its state while paused. `frame` is an output frame. */
export function createPlayback ({ audio, clock, logger, system, transcoder, prepareAudioPlan, fps, onError }) {
  const stateChange = createEmitter()
  const streamDisposer = createDisposer()
  const pool = createPlayerPool({ clock, logger, fps, onChange: (players) => updateState({ players }) })
  let state = { frame: 0, isPlaying: false, speed: 1, players: [] }
  let timeline = null
  let plan = null

  function updateState (changes) {
    state = { ...state, ...changes }
    stateChange.emit()
  }

  function showPosition (position, isRunning) {
    if (Math.floor(position) !== state.frame) updateState({ frame: Math.floor(position) })
    pool.setTarget({ items: plan.video.items, position, isRunning, speed: state.speed })
  }

  function seekToFrame (frame) {
    streamDisposer.dispose()
    if (state.isPlaying) updateState({ isPlaying: false })
    showPosition(clampValue(Math.floor(frame), 0, timeline.frameCount - 1), false)
  }

  const pause = () => seekToFrame(state.frame)

  function play () {
    seekToFrame(state.frame === timeline.frameCount - 1 ? 0 : state.frame)
    const samplesPerFrame = getSamplesPerFrame(plan.video.frameRate)
    const stream = startAudioStream({
      audio,
      clock,
      decodeAudio: transcoder.decodeAudio,
      loadAudioPlan: (signal) => prepareAudioPlan(plan.audio, { signal }),
      speed: state.speed,
      startSample: Math.round(state.frame * samplesPerFrame),
      onError (error) {
        pause()
        onError(error)
      }
    })

    function showStreamPosition () {
      const positionSample = stream.getPositionSample()
      if (positionSample >= plan.audio.sampleCount - 1) seekToFrame(timeline.frameCount)
      else showPosition(Math.max(state.frame, positionSample / samplesPerFrame), stream.hasStarted())
    }

    streamDisposer.add(
      stream.stop,
      scheduleInterval(clock, showStreamPosition, TICK_INTERVAL_MS),
      audio.onInterruption(pause),
      system.onForegroundChange(pause)
    )
    updateState({ isPlaying: true })
  }

  return {
    play,
    pause,
    /** Pauses on `frame`, clamped to the timeline. */
    seekToFrame,
    /** `speed` is 1 or 2. */
    setSpeed (speed) {
      updateState({ speed })
      if (state.isPlaying) play()
    },
    getState: () => state,
    subscribe: stateChange.subscribe,
    attachPlayer: pool.attachPlayer,
    reportPlayerError: pool.reportPlayerError,

    /** The playhead keeps its take frame, or moves to the next that remains. Unchanged audio plays on unbroken. */
    loadEdit (edit) {
      const { isPlaying } = state
      const frame = timeline ? mapOutputFrame(timeline, edit.timeline, state.frame) : 0
      const canContinue = isPlaying && isSameJson(edit.plan.audio, plan.audio)
      timeline = edit.timeline
      plan = edit.plan
      if (canContinue) return
      seekToFrame(frame)
      if (isPlaying && frame < timeline.frameCount - 1) play()
    }
  }
}
