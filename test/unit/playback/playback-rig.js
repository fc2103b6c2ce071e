// Playback on virtual time: an audio clock, and players that load slowly, seek slowly and run 2 % fast.

import { selectRenderPlan } from '#core/editing/editor/editor-selectors.js'
import { findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { waitForDelay } from '#core/foundation/common/timers.js'
import { createEditorRig } from '#test/support/editor-rig.js'

const LOAD_DELAY_MS = 150
const SEEK_DELAY_MS = 120
const PLAYER_SPEED = 1.02

function createFakeHandle (clock) {
  let motion = { positionUs: 0, sinceUs: 0, rate: 0 }
  const readPositionUs = () =>
    motion.positionUs + (clock.getMonotonicUs() - motion.sinceUs) * motion.rate * PLAYER_SPEED
  const setMotion = (positionUs, rate) => { motion = { positionUs, rate, sinceUs: clock.getMonotonicUs() } }

  return {
    readPositionUs,
    getPositionUs: async () => readPositionUs(),
    setRate: (rate) => setMotion(readPositionUs(), rate),
    async seekToFrame (frame, fps) {
      await waitForDelay(clock, SEEK_DELAY_MS)
      setMotion((frame + 0.25) / fps * 1e6, motion.rate)
    }
  }
}

export async function createPlaybackRig (take) {
  const rig = await createEditorRig(take)
  const { services, services: { clock } } = rig
  const decoder = { delayMs: 10, error: null }
  services.transcoder.decodeAudio = async ({ sampleCount }) => {
    await waitForDelay(clock, decoder.delayMs)
    if (decoder.error) throw decoder.error
    return [new Float32Array(sampleCount), new Float32Array(sampleCount)]
  }

  const playback = rig.editor.createPlayback(take.id)
  const handles = new Map()
  playback.subscribe(() => {
    for (const { id } of playback.getState().players.filter((player) => !handles.has(player.id))) {
      handles.set(id, createFakeHandle(clock))
      clock.scheduleTimeout(() => playback.attachPlayer(id, handles.get(id)), LOAD_DELAY_MS)
    }
  })
  const loadEdit = () => playback.loadEdit({ timeline: rig.getTimeline(), plan: selectRenderPlan(rig.getTake()) })
  loadEdit()
  await rig.time.advanceClock(500)

  return {
    ...rig,
    playback,
    decoder,
    applyEdit: (command) =>
      rig.editor.applyEdit(take.id, { frame: playback.getState().frame, ...command }).then(loadEdit),

    /** Frames between the visible frame and the plan's frame at the playhead; Infinity for the wrong file. */
    getVideoError () {
      const { frame, players } = playback.getState()
      const item = findAtOutputFrame(selectRenderPlan(rig.getTake()).video.items, frame)
      const { id, path } = players.find(({ isVisible }) => isVisible)
      const shownFrame = Math.floor(handles.get(id).readPositionUs() / 1e6 * take.fps)
      if (path !== item.path) return Infinity
      return Math.abs(shownFrame - item.sourceStartFrame - frame + item.outputStartFrame)
    }
  }
}
