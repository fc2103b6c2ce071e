// Connects views to the playback of one composition.

import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectJoinedPlan, selectJoinedTimeline } from '#core/editing/editor/editor-selectors.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'

const SETTLE_DELAY_MS = 150
const SAMPLE_INTERVAL_US = 1_000_000

export function usePlayback ({ id, takes }) {
  const { editor } = useControllers()
  const [playback] = useState(() => editor.createPlayback(id))
  const isRecording = useSelector(selectIsRecording)
  const timeline = selectJoinedTimeline(takes)
  const plan = selectJoinedPlan(takes)

  useLayoutEffect(() => playback.loadEdit({ timeline, plan }), [playback, timeline, plan])
  // It also pauses when this phone starts recording, so that its audio stays out of the new take.
  useEffect(() => playback.pause, [playback, isRecording])
  return playback
}

/** Renders the calling component only when the result of `selectValue(state)` changes. */
export function usePlaybackValue (playback, selectValue) {
  return useSyncExternalStore(playback.subscribe, () => selectValue(playback.getState()))
}

/** The playhead's frame as a shared value, which moves views without rendering them. */
export function useSharedFrame (playback) {
  const sharedFrame = useSharedValue(playback.getState().frame)
  useEffect(() => playback.subscribe(() => sharedFrame.set(playback.getState().frame)), [playback, sharedFrame])
  return sharedFrame
}

/**
 * Returns `{ frame, isSettled }` for views that decode a thumbnail of the playhead's frame. It updates once a second
 * while the playhead moves, and with `isSettled` once it has stopped.
 */
export function useSampledFrame (playback) {
  const { clock } = useServices()
  const [sample, setSample] = useState({ frame: playback.getState().frame, isSettled: true })

  useEffect(() => {
    let { frame } = playback.getState()
    let cancelTimeout = null
    let nextSampleUs = 0
    const unsubscribe = playback.subscribe(() => {
      if (playback.getState().frame === frame) return
      frame = playback.getState().frame
      const nowUs = clock.getMonotonicUs()
      if (cancelTimeout && nowUs >= nextSampleUs) setSample({ frame, isSettled: false })
      if (!cancelTimeout || nowUs >= nextSampleUs) nextSampleUs = nowUs + SAMPLE_INTERVAL_US
      cancelTimeout?.()
      cancelTimeout = clock.scheduleTimeout(() => {
        cancelTimeout = null
        setSample({ frame, isSettled: true })
      }, SETTLE_DELAY_MS)
    })
    return () => {
      unsubscribe()
      cancelTimeout?.()
    }
  }, [playback, clock])
  return sample
}
