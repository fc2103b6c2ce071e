import { ScrollView, StyleSheet, View } from 'react-native'

import { selectJoinedTimeline } from '#core/editing/editor/editor-selectors.js'
import { findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { NoticeBar } from '#views/components/notices/notice-bar.jsx'
import { useIsLandscape } from '#views/hooks/use-is-landscape.js'
import { useIsTablet } from '#views/hooks/use-is-tablet.js'
import { useControllers, useServices } from '#views/hooks/use-runtime.js'
import { useTakeLevels } from '#views/hooks/use-take-levels.js'
import { SPACING } from '#views/styles/tokens.js'

import { AngleButtons } from './angle-buttons.jsx'
import { AudioDelayNote } from './audio-delay.jsx'
import { AudioSection } from './audio-section.jsx'
import { EditButtons } from './edit-buttons.jsx'
import { PlaybackVideo } from './playback-video.jsx'
import { PlayheadBar, SpeedButton } from './playhead-bar.jsx'
import { TakeButtons } from './take-buttons.jsx'
import { TimelinePanel } from './timeline-panel.jsx'
import { TransportBar } from './transport-bar.jsx'
import { UnalignedClipsNote } from './unaligned-clips-note.jsx'
import { usePlaybackValue } from './use-playback.js'

/**
 * One tree serves every layout, so a rotation keeps the players and the zoom. A notice lies on the video, because a
 * small phone has no other space for it. In landscape that video is too narrow, so it goes under the tools.
 */
export function EditorWorkspace ({ composition, playback, anchorFrame, onToggleSelection }) {
  const { id, takes } = composition
  const { editor } = useControllers()
  const { haptics } = useServices()
  const isLandscape = useIsLandscape()
  const isTablet = useIsTablet()
  const timeline = selectJoinedTimeline(takes)
  const clips = takes.flatMap((take) => take.clips)
  const { levels, status: levelsStatus } = useTakeLevels({ id, clips })
  const takeId = usePlaybackValue(playback, ({ frame }) =>
    findAtOutputFrame(timeline.parts, Math.min(frame, timeline.frameCount - 1)).takeId)
  const take = takes.find((other) => other.id === takeId)
  // Another phone can take a slot over during a take.
  const cameras = Object.values(Object.fromEntries(take.cameras.map((camera) => [camera.slot, camera])))
  const isSelecting = anchorFrame !== null

  function applyEdit (type, fields) {
    haptics.triggerFeedback('selection')
    editor.applyEdit(id, { type, anchorFrame, frame: playback.getState().frame, ...fields })
  }

  function moveCut ({ frame }, targetFrame) {
    playback.seekToFrame(targetFrame)
    applyEdit('moveCut', { frame, offsetFrames: targetFrame - frame })
  }

  const layout = isLandscape ? (isTablet ? landscapeTabletStyles : landscapeStyles) : portraitStyles
  const sharedProps = { composition, playback, timeline, anchorFrame }
  const transportBar = <TransportBar {...sharedProps} />
  const videoControls = (
    <>
      <SpeedButton playback={playback} />
      <PlayheadBar {...sharedProps} levels={levels} isSelecting={isSelecting} onMoveCut={moveCut} />
    </>
  )
  const angleButtons = cameras.length > 1 && (
    <AngleButtons
      {...sharedProps}
      isGrid={layout === landscapeTabletStyles}
      take={take}
      cameras={cameras}
      onSelect={(slot) => applyEdit('reswitch', { slot })}
    />
  )

  return (
    <View style={layout.workspace}>
      <View style={layout.viewer}>
        <View style={[styles.stage, layout.stage]}>
          <PlaybackVideo playback={playback} clips={clips} style={styles.video} controls={videoControls}>
            {layout !== landscapeStyles && <NoticeBar style={styles.notice} />}
          </PlaybackVideo>
          {layout === landscapeTabletStyles && angleButtons}
        </View>
        <View style={[styles.timeline, layout.timeline]}>
          {layout === portraitStyles && angleButtons}
          {layout !== landscapeStyles && transportBar}
          <TimelinePanel {...sharedProps} levels={levels} levelsStatus={levelsStatus} onMoveCut={moveCut} />
        </View>
      </View>
      <View style={layout.controls}>
        <ScrollView style={styles.toolScroller} contentContainerStyle={styles.controlsContent}>
          {layout === landscapeStyles && <>{angleButtons}{transportBar}</>}
          <UnalignedClipsNote takes={takes} timeline={timeline} />
          <AudioDelayNote take={take} />
          <View style={styles.tools}>
            <View style={styles.toolGroup}>
              <EditButtons
                {...sharedProps}
                isSelecting={isSelecting}
                onToggleSelection={onToggleSelection}
                onEdit={applyEdit}
              />
            </View>
            <View style={styles.toolGroup}><TakeButtons {...sharedProps} take={take} /></View>
            <View style={styles.toolGroup}><AudioSection key={take.id} take={take} cameras={cameras} /></View>
          </View>
        </ScrollView>
        {layout === landscapeStyles && <NoticeBar style={styles.sideNotice} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm },
  video: { flex: 1 },
  notice: { position: 'absolute', top: 0, width: '100%', maxHeight: '100%', marginVertical: 0 },
  sideNotice: { marginVertical: SPACING.xs },
  timeline: { gap: SPACING.xs, paddingTop: SPACING.xs },
  toolScroller: { flexGrow: 0 },
  controlsContent: { gap: SPACING.xs, paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  tools: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, columnGap: SPACING.md },
  toolGroup: { flexGrow: 1, flexBasis: 304 }
})

const portraitStyles = StyleSheet.create({
  workspace: { flex: 1 },
  viewer: { flexGrow: 1 },
  stage: { minHeight: 112 },
  timeline: { paddingHorizontal: SPACING.sm },
  controls: { flexShrink: 1 }
})

const landscapeStyles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  viewer: { flex: 1, paddingLeft: SPACING.sm },
  controls: { width: 360, justifyContent: 'space-between' }
})

const landscapeTabletStyles = StyleSheet.create({
  workspace: { flex: 1, paddingHorizontal: SPACING.sm },
  viewer: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  controls: { flexShrink: 1 }
})
