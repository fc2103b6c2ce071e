import Bookmark from 'lucide-react-native/icons/bookmark'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { locateMarkers } from '#core/editing/editor/timeline.js'
import { clampValue } from '#core/foundation/common/numbers.js'
import { Button } from '#views/components/common/button.jsx'

import { AngleLane } from './angle-lane.jsx'
import { MarkerSheet } from './marker-sheet.jsx'
import { Scrubber } from './scrubber.jsx'

const MIN_VISIBLE_SECONDS = 2
const ZOOM_STEP = 3

export function TimelinePanel ({ take, playback, timeline, anchorFrame }) {
  const [requestedZoom, setRequestedZoom] = useState(1)
  const [isMarkerSheetOpen, setIsMarkerSheetOpen] = useState(false)
  const markers = useMemo(() => locateMarkers(timeline, take.markers), [timeline, take.markers])
  const maxZoom = Math.max(1, timeline.frameCount / (MIN_VISIBLE_SECONDS * timeline.fps))
  const zoom = Math.min(requestedZoom, maxZoom)
  const scaleZoom = (factor) =>
    setRequestedZoom((previous) => clampValue(Math.min(previous, maxZoom) * factor, 1, maxZoom))

  return (
    <View>
      <AngleLane
        playback={playback}
        timeline={timeline}
        markers={markers}
        anchorFrame={anchorFrame}
        zoom={zoom}
        onPinch={scaleZoom}
      />
      <View style={styles.toolbar}>
        <Scrubber playback={playback} timeline={timeline} />
        <ToolButton label='Zoom out' icon={ZoomOut} disabled={zoom === 1} onPress={() => scaleZoom(1 / ZOOM_STEP)} />
        <ToolButton label='Zoom in' icon={ZoomIn} disabled={zoom === maxZoom} onPress={() => scaleZoom(ZOOM_STEP)} />
        <ToolButton label='Markers' icon={Bookmark} onPress={() => setIsMarkerSheetOpen(true)} />
      </View>
      {isMarkerSheetOpen && (
        <MarkerSheet take={take} markers={markers} playback={playback} onClose={() => setIsMarkerSheetOpen(false)} />
      )}
    </View>
  )
}

const ToolButton = (props) => <Button variant='plain' isIconOnly {...props} />

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' }
})
