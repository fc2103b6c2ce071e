import { useState } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { selectTimeline } from '#core/editing/editor/editor-selectors.js'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { SPACING } from '#views/styles/tokens.js'

import { AngleButtons } from './angle-buttons.jsx'
import { AudioSection } from './audio-section.jsx'
import { EditButtons, HistoryButtons } from './edit-buttons.jsx'
import { PlaybackVideo } from './playback-video.jsx'
import { TimelinePanel } from './timeline-panel.jsx'
import { TransportBar } from './transport-bar.jsx'
import { UnalignedClipsNote } from './unaligned-clips-note.jsx'

// Below this height the controls scroll, so Undo moves above Sound to stay in view.
const FULL_LAYOUT_HEIGHT = 720
const RANGE_HINT = 'Move the playhead to the other end of the range, then tap a camera or Delete.'

/** One tree serves both orientations, so a rotation keeps the players and zoom. */
export function EditorWorkspace ({ take, playback }) {
  const { editor } = useControllers()
  const { haptics } = useServices()
  const isLandscape = useIsLandscape()
  const isShort = useWindowDimensions().height < FULL_LAYOUT_HEIGHT
  const timeline = selectTimeline(take)
  // Another phone can take a slot over during a take.
  const cameras = Object.values(Object.fromEntries(take.cameras.map((camera) => [camera.slot, camera])))

  // A selection belongs to one timeline, so any edit, undo or redo ends it.
  const [selection, setSelection] = useState(null)
  const anchorFrame = selection?.timeline === timeline ? selection.anchorFrame : null
  const toggleSelection = () =>
    setSelection(anchorFrame === null ? { timeline, anchorFrame: playback.getState().frame } : null)

  function applyEdit (type, slot) {
    haptics.triggerFeedback('selection')
    editor.applyEdit(take.id, { type, slot, anchorFrame, frame: playback.getState().frame })
  }

  const layout = isLandscape ? landscapeStyles : portraitStyles
  const transportBar = <TransportBar playback={playback} timeline={timeline} anchorFrame={anchorFrame} />

  return (
    <View style={layout.workspace}>
      <View style={layout.viewer}>
        <PlaybackVideo playback={playback} take={take} hint={anchorFrame !== null && RANGE_HINT} style={layout.video} />
        <View style={layout.timeline}>
          {!isLandscape && transportBar}
          <TimelinePanel take={take} playback={playback} timeline={timeline} anchorFrame={anchorFrame} />
        </View>
      </View>
      <ScrollView style={layout.controls} contentContainerStyle={styles.controlsContent}>
        {isLandscape && transportBar}
        <AngleButtons
          cameras={cameras}
          playback={playback}
          timeline={timeline}
          onSelect={(slot) => applyEdit('reswitch', slot)}
        />
        <UnalignedClipsNote take={take} timeline={timeline} />
        <EditButtons
          playback={playback}
          timeline={timeline}
          isSelecting={anchorFrame !== null}
          onToggleSelection={toggleSelection}
          onEdit={applyEdit}
        />
        {isShort && <HistoryButtons take={take} />}
        <AudioSection take={take} cameras={cameras} />
        {!isShort && <HistoryButtons take={take} />}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  controlsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm }
})

const portraitStyles = StyleSheet.create({
  workspace: { flex: 1 },
  viewer: { flexGrow: 1 },
  video: { flexGrow: 1, minHeight: 160 },
  timeline: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  controls: { flexGrow: 0 }
})

const landscapeStyles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  viewer: { flex: 1, paddingLeft: SPACING.md },
  video: { flex: 1 },
  controls: { flexGrow: 0, width: 352 }
})
