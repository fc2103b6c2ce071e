import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useMemo, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { selectClipRuns } from '#core/editing/editor/editor-selectors.js'
import { locateJoinedMarkers } from '#core/editing/editor/joined-timeline.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { Button } from '#views/components/common/button.jsx'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { getTakeName } from '#views/texts/take-names.js'

import { AngleLane } from './angle-lane.jsx'
import { layOutRows } from './lane-layout.js'
import { TimelineOverview } from './timeline-overview.jsx'

const MIN_VISIBLE_SECONDS = 2
const INITIAL_VISIBLE_SECONDS = 30
const ZOOM_STEP = 3
// In dp, largest first. Each leaves the rest of its window enough height for the video and every tool.
const LANE_SIZES = [
  { isTablet: true, minWindowHeight: 1000, blockHeight: 112, waveformHeight: 144 },
  { isTablet: true, minWindowHeight: 0, blockHeight: 76, waveformHeight: 72 },
  { isTablet: false, minWindowHeight: 700, blockHeight: 48, waveformHeight: 40 },
  { isTablet: false, minWindowHeight: 0, blockHeight: 40, waveformHeight: 28 }
]

/** The markers, and in a project also the start of each take, in order. */
function listLaneMarkers ({ project, takes }, timeline) {
  const markers = locateJoinedMarkers(timeline, takes)
  if (!project) return markers
  return timeline.parts.flatMap(({ takeId, outputStartFrame, outputEndFrame }, index) => {
    const takeStart = { isTakeStart: true, outputFrame: outputStartFrame, label: getTakeName(takes[index]) }
    return outputEndFrame > outputStartFrame ? [takeStart, ...markers.filter((marker) => marker.takeId === takeId)] : []
  })
}

function buildLaneContent ({ composition, timeline, levels, laneSize }) {
  const { takes } = composition
  const { audioRuns } = selectClipRuns(takes)
  const markers = listLaneMarkers(composition, timeline)
  const slots = SLOTS.filter((slot) => audioRuns.some(({ placement }) => placement.clip.slot === slot))
  return { takes, timeline, markers, levels, slots, rows: layOutRows({ ...laneSize, hasLabels: markers.length > 0 }) }
}

export function TimelinePanel ({ composition, playback, timeline, levels, ...laneProps }) {
  const { fps, frameCount } = timeline
  const isTablet = useIsTablet()
  const { height } = useWindowDimensions()
  const laneSize = LANE_SIZES.find((size) => size.isTablet === isTablet && height >= size.minWindowHeight)
  const content = useMemo(
    () => buildLaneContent({ composition, timeline, levels, laneSize }),
    [composition, timeline, levels, laneSize]
  )
  const [requestedFrameCount, setRequestedFrameCount] = useState(INITIAL_VISIBLE_SECONDS * fps)
  const visibleFrameCount = Math.min(requestedFrameCount, frameCount)
  const scaleZoom = (factor) => setRequestedFrameCount((previousCount) => {
    const count = Math.max(MIN_VISIBLE_SECONDS * fps, Math.min(previousCount, frameCount) / factor)
    return count < frameCount ? count : Infinity
  })

  return (
    <View>
      <AngleLane
        playback={playback}
        content={content}
        visibleFrameCount={visibleFrameCount}
        onPinch={scaleZoom}
        {...laneProps}
      />
      <View style={styles.toolbar}>
        <TimelineOverview playback={playback} timeline={timeline} visibleFrameCount={visibleFrameCount} />
        <ZoomButton
          label='Zoom out'
          icon={ZoomOut}
          disabled={visibleFrameCount === frameCount}
          onPress={() => scaleZoom(1 / ZOOM_STEP)}
        />
        <ZoomButton
          label='Zoom in'
          icon={ZoomIn}
          disabled={visibleFrameCount <= MIN_VISIBLE_SECONDS * fps}
          onPress={() => scaleZoom(ZOOM_STEP)}
        />
      </View>
    </View>
  )
}

const ZoomButton = (props) => <Button variant='plain' isIconOnly {...props} />

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' }
})
