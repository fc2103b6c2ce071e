import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { selectPlayableClips } from '#core/editing/editor/editor-selectors.js'
import { convertToTakeFrame, findAtOutputFrame } from '#core/editing/editor/timeline.js'
import { VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'
import { getExactFps } from '#core/foundation/timecode/frame-rate.js'
import { findClip } from '#core/library/takes/take.js'
import { getClipThumbnailSource } from '#core/library/thumbnails/thumbnail-sources.js'
import { AppText } from '#views/components/common/app-text.jsx'
import { ButtonRow } from '#views/components/common/button-row.jsx'
import { Button } from '#views/components/common/button.jsx'
import { OptionGroup } from '#views/components/common/option-group.jsx'
import { Sheet } from '#views/components/common/sheet.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { Thumbnail } from '#views/components/common/thumbnail.jsx'
import { useIsLandscapePhone } from '#views/hooks/use-is-tablet.js'
import { useControllers } from '#views/hooks/use-runtime.js'
import { SPACING, TEXT_VARIANTS } from '#views/styles/tokens.js'
import { formatCount, formatDuration } from '#views/texts/format.js'

import { SyncBySoundButton } from './sync-by-sound-button.jsx'
import { ToolRow } from './tool-row.jsx'
import { usePlaybackValue } from './use-playback.js'

function describePosition ({ slot, isAligned, isMoved }, movedFrames) {
  if (isMoved && Math.abs(movedFrames) < 0.05) return `Camera ${slot} is at its original position.`
  if (isMoved) {
    const distanceText = formatCount(Math.abs(Number(movedFrames.toFixed(1))), 'frame')
    return `Camera ${slot} is moved ${distanceText} ${movedFrames < 0 ? 'earlier' : 'later'}.`
  }
  return isAligned === false
    ? `Camera ${slot} may be out of sync: its timing is an estimate. Move it by frames, or sync it by sound.`
    : `Camera ${slot} is placed by timecode. If it looks early or late, move it by frames.`
}

/** Moves one clip of `take` against the others, and shows it beside another camera at the playhead. */
export function ClipSyncSheet ({ take, playback, timeline, onClose }) {
  const { editor } = useControllers()
  const isLandscapePhone = useIsLandscapePhone()
  const clips = selectPlayableClips(take)
  const frame = usePlaybackValue(playback, (state) => Math.min(state.frame, timeline.frameCount - 1))
  const { video, placements } = findAtOutputFrame(timeline.spans, frame)
  const takeFrame = convertToTakeFrame(timeline, frame)
  const [clipId, setClipId] = useState((clips.find(({ isAligned }) => isAligned === false) ?? video.clip).id)
  const clip = clips.find(({ id }) => id === clipId) ?? clips[0]
  const frameMs = 1000 / getExactFps(take.fps)
  const secondFrameCount = Math.round(take.fps)
  const shownClips = placements.map((placement) => placement.clip)
  const comparedClips = [shownClips.find(({ id }) => id === clip.id), shownClips.find(({ slot }) => slot !== clip.slot)]
  const options = clips.map(({ id, slot, offsetMs }) => {
    const hasSiblings = clips.some((other) => other.slot === slot && other.id !== id)
    return { value: id, label: hasSiblings ? `${slot} from ${formatDuration(offsetMs)}` : `Camera ${slot}` }
  })

  return (
    <Sheet title='Sync a clip' onClose={onClose}>
      <OptionGroup label='Clip' options={options} value={clip.id} onChange={setClipId} />
      <View style={isLandscapePhone ? styles.row : styles.column}>
        <ClipThumbnails
          clips={comparedClips.filter(Boolean)}
          fps={take.fps}
          takeFrame={takeFrame}
          style={isLandscapePhone && styles.fill}
        />
        <AppText
          variant='caption'
          color='textSecondary'
          aria-live='polite'
          style={isLandscapePhone ? styles.fill : styles.position}
        >
          {describePosition(clip, (clip.offsetMs - findClip(take, clip).offsetMs) / frameMs)}
        </AppText>
      </View>
      <ToolRow>
        {[-secondFrameCount, -5, -1, 1, 5, secondFrameCount].map((frameCount) => (
          <Button
            key={frameCount}
            label={`${frameCount < 0 ? '−' : '+'}${Math.abs(frameCount)}`}
            aria-label={`${formatCount(Math.abs(frameCount), 'frame')} ${frameCount < 0 ? 'earlier' : 'later'}`}
            isCompact
            style={styles.fill}
            onPress={() => editor.moveClip(take.id, clip.id, clip.offsetMs + frameCount * frameMs)}
          />
        ))}
      </ToolRow>
      <ButtonRow>
        <SyncBySoundButton take={take} clip={clip} />
        <Button label='Reset' disabled={!clip.isMoved} onPress={() => editor.moveClip(take.id, clip.id, null)} />
      </ButtonRow>
    </Sheet>
  )
}

function ClipThumbnails ({ clips, style, ...position }) {
  return (
    <View aria-hidden style={[styles.thumbnails, style]}>
      {clips.map((clip) => (
        <View key={clip.id} style={styles.thumbnail}>
          <Thumbnail
            source={getClipThumbnailSource({ clip, ...position })}
            size='large'
            isExact
            style={StyleSheet.absoluteFill}
          />
          <SlotChip slot={clip.slot} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  column: { gap: SPACING.sm },
  fill: { flex: 1 },
  thumbnails: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
  thumbnail: { width: '49%', aspectRatio: VIDEO_ASPECT_RATIO },
  // The height of two lines, so that the thumbnails do not move when a step shortens the text.
  position: { minHeight: 2 * TEXT_VARIANTS.caption.lineHeight }
})
