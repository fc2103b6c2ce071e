// The lane's gestures. A drag moves the playhead, or the cut whose handle it starts on. The playhead follows a dragged
// cut, so the video shows the frame that it would land on.

import { startTransition, useRef, useState } from 'react'
import { useCompetingGestures, usePanGesture, usePinchGesture, useTapGesture } from 'react-native-gesture-handler'

import { findNearestMovableCut, findSpeechFrame } from '#core/editing/editor/cuts.js'
import { clampValue, findNearestValue } from '#core/foundation/common/numbers.js'
import { useServices } from '#views/hooks/use-runtime.js'
import { MIN_TARGET_SIZE } from '#views/styles/tokens.js'

const TARGET_RADIUS = MIN_TARGET_SIZE / 2
const SNAP_DISTANCE = 8

/** Returns the cut that has the handle, or null. Between narrow segments a handle would be dragged by accident. */
export function findHandleCut (timeline, { frame, isPlaying }, frameWidth) {
  const cut = isPlaying ? null : findNearestMovableCut(timeline, frame)
  return cut && (cut.maxFrame - cut.minFrame) * frameWidth >= MIN_TARGET_SIZE ? cut : null
}

/** The result's `cutDrag` is null, or has the dragged `cut` and the `centerFrame` at which the lane rests. */
export function useLaneGesture ({ playback, content, width, frameWidth, isZoomed, onPinch, onMoveCut }) {
  const { timeline, levels, rows } = content
  const { haptics } = useServices()
  const [cutDrag, setCutDrag] = useState(null)
  const [isPinching, setIsPinching] = useState(false)
  const dragRef = useRef(null)
  const getFrameAt = (x) => isZoomed ? playback.getState().frame + (x - width / 2) / frameWidth : x / frameWidth
  const isNear = (x, frame) => Math.abs(getFrameAt(x) - frame) * frameWidth <= TARGET_RADIUS

  function beginDrag ({ x, y }) {
    const cut = findHandleCut(timeline, playback.getState(), frameWidth)
    const isOnHandle = onMoveCut && cut && isNear(x, cut.frame) && y >= rows.blockTop && y < rows.waveformTop
    dragRef.current = { startX: x, centerFrame: playback.getState().frame, cut: isOnHandle ? cut : null }
  }

  function dragCut (drag, x) {
    const { cut, startX } = drag
    const frame = clampValue(Math.round(cut.frame + (x - startX) / frameWidth), cut.minFrame, cut.maxFrame)
    const radiusFrames = Math.min(SNAP_DISTANCE / frameWidth, timeline.fps)
    const speechFrame = levels && findSpeechFrame({ timeline, levels, cut, frame, radiusFrames })
    if (speechFrame !== null && speechFrame !== playback.getState().frame) haptics.triggerFeedback('selection')
    playback.seekToFrame(speechFrame ?? frame)
  }

  function updateDrag ({ x, translationX }) {
    const drag = dragRef.current
    if (drag.cut) dragCut(drag, x)
    else playback.seekToFrame(isZoomed ? Math.round(drag.centerFrame - translationX / frameWidth) : getFrameAt(x))
  }

  function activateDrag (event) {
    if (dragRef.current.cut) setCutDrag(dragRef.current)
    updateDrag(event)
  }

  function endDrag ({ canceled }) {
    if (!dragRef.current.cut) return
    setCutDrag(null)
    if (!canceled) onMoveCut(dragRef.current.cut, playback.getState().frame)
  }

  function seekToTap ({ x, y }) {
    const notchFrame = findNearestValue([Infinity, ...timeline.removals.map((item) => item.outputFrame)], getFrameAt(x))
    playback.seekToFrame(y < MIN_TARGET_SIZE && isNear(x, notchFrame) ? notchFrame : getFrameAt(x))
  }

  const gesture = useCompetingGestures(
    // A new zoom level draws every tile again. As a transition, that work yields to the next frame and the next touch.
    usePinchGesture({
      runOnJS: true,
      onActivate: () => startTransition(() => setIsPinching(true)),
      onUpdate: ({ scaleChange }) => startTransition(() => onPinch(scaleChange)),
      onDeactivate: () => startTransition(() => setIsPinching(false))
    }),
    usePanGesture({
      runOnJS: true,
      maxPointers: 1,
      onBegin: beginDrag,
      onActivate: activateDrag,
      onUpdate: updateDrag,
      onDeactivate: endDrag
    }),
    useTapGesture({ runOnJS: true, onActivate: seekToTap })
  )
  return { gesture, cutDrag, isPinching }
}
