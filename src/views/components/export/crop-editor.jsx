import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { sliceClipRuns } from '#core/editing/editor/clip-runs.js'
import { selectClipRuns } from '#core/editing/editor/editor-selectors.js'
import { DEFAULT_CROP_POSITION } from '#core/editing/export/export-plan.js'
import { OUTPUT_SIZES } from '#core/editing/render-plan/render-plan.js'
import { VIDEO_ASPECT_RATIO } from '#core/foundation/services/camera-settings.js'
import { getClipThumbnailSource } from '#core/library/thumbnails/thumbnail-sources.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { Thumbnail } from '#views/components/common/thumbnail.jsx'
import { useLayoutSize } from '#views/hooks/use-layout-size.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, DISABLED_OPACITY, MIN_TARGET_SIZE, PRESSED_OPACITY, SPACING } from '#views/styles/tokens.js'

import { CropFrame } from './crop-frame.jsx'

/** Returns `{ clip, name, source }` for each camera that the export shows, from the middle of its first shot. */
function listShownCameras (takes, range) {
  const { fps, videoRuns } = sliceClipRuns(selectClipRuns(takes), range)
  const camerasBySlot = {}
  for (const { placement: { clip }, startFrame, endFrame } of videoRuns) {
    camerasBySlot[clip.slot] ??= {
      clip,
      name: takes.flatMap(({ cameras }) => cameras).find(({ deviceId }) => deviceId === clip.deviceId)?.name ?? '',
      source: getClipThumbnailSource({ clip, fps, takeFrame: Math.floor((startFrame + endFrame) / 2) })
    }
  }
  return Object.values(camerasBySlot)
}

/** One camera's video at a time. For another `shape` than the takes' own, each has a frame at its `positions[slot]`. */
export function CropEditor ({ takes, range, shape, positions, maxPreviewHeight, style, onChange }) {
  const styles = useStyles()
  const [layout, handleLayout] = useLayoutSize()
  const [selectedSlot, setSelectedSlot] = useState(null)
  const cameras = useMemo(() => listShownCameras(takes, range), [takes, range])
  const selected = cameras.find(({ clip }) => clip.slot === selectedSlot) ?? cameras[0]
  const isCropped = shape !== 'audio' && shape !== takes[0].orientation
  if (!selected) return null

  return (
    <View style={[styles.editor, style]}>
      <View
        style={[styles.preview, { maxHeight: maxPreviewHeight }, shape === 'audio' && styles.unused]}
        onLayout={handleLayout}
      >
        <Thumbnail
          source={selected.source}
          size='large'
          resizeMode='contain'
          style={[StyleSheet.absoluteFill, styles.image]}
        />
        {isCropped && layout.width > 0 && (
          <CropFrame
            clip={selected.clip}
            outputSize={OUTPUT_SIZES[shape]}
            previewSize={layout}
            position={positions[selected.clip.slot] ?? DEFAULT_CROP_POSITION}
            onChange={(position) => onChange(selected.clip.slot, position)}
          />
        )}
      </View>
      {isCropped && (
        <>
          <CameraPicker cameras={cameras} selectedSlot={selected.clip.slot} onSelect={setSelectedSlot} />
          <AppText color='textSecondary'>Drag each camera’s frame once.</AppText>
        </>
      )}
    </View>
  )
}

function CameraPicker ({ cameras, selectedSlot, onSelect }) {
  const styles = useStyles()

  return (
    <View role='radiogroup' aria-label='Camera' style={styles.cameras}>
      {cameras.map(({ clip: { slot }, name, source }) => (
        <AppPressable
          key={slot}
          role='radio'
          aria-label={`Camera ${slot}, ${name}`}
          aria-checked={slot === selectedSlot}
          style={({ pressed }) => [styles.camera, slot === selectedSlot && styles.selected, pressed && styles.pressed]}
          onPress={() => onSelect(slot)}
        >
          <Thumbnail source={source} size='small' style={StyleSheet.absoluteFill} />
          <SlotChip slot={slot} />
          <AppText variant='caption' numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>{name}</AppText>
        </AppPressable>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((colors) => ({
  editor: { gap: SPACING.sm },
  preview: { width: '100%', alignSelf: 'center', aspectRatio: VIDEO_ASPECT_RATIO },
  image: { backgroundColor: colors.letterbox },
  unused: { opacity: DISABLED_OPACITY },
  cameras: { flexDirection: 'row', gap: SPACING.xs },
  camera: {
    flex: 1,
    maxWidth: 96,
    height: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: 2 * BORDER_WIDTH,
    borderColor: colors.surface
  },
  selected: { borderColor: colors.text },
  pressed: { opacity: PRESSED_OPACITY },
  name: { flexShrink: 1, paddingHorizontal: 2, backgroundColor: colors.surfaceOverlay }
}))
