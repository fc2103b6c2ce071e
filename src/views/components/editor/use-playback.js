// Connects views to the playback of one take.

import { useEffect, useLayoutEffect, useState, useSyncExternalStore } from 'react'
import { useSharedValue } from 'react-native-reanimated'
import { useSelector } from 'react-redux'

import { selectIsRecording } from '#core/capture/recordings/recordings-slice.js'
import { selectRenderPlan, selectTimeline } from '#core/editing/editor/editor-selectors.js'
import { useControllers } from '#views/hooks/use-runtime.js'

export function usePlayback (take) {
  const { editor } = useControllers()
  const [playback] = useState(() => editor.createPlayback(take.id))
  const isRecording = useSelector(selectIsRecording)
  const timeline = selectTimeline(take)
  const plan = selectRenderPlan(take)

  useLayoutEffect(() => playback.loadEdit({ timeline, plan }), [playback, timeline, plan])
  // It also pauses when this phone starts recording, so that its sound stays out of the new take.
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
