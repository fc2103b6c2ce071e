import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { isCameraUsable } from '#core/shoot/session/camera-state.js'
import { selectIsSlotOnAir } from '#core/shoot/session/session-selectors.js'
import { useAdjuster } from '#views/components/camera-control/adjuster-provider.jsx'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { SlotChip } from '#views/components/common/slot-chip.jsx'
import { LevelMeter } from '#views/components/role-screen/level-meter.jsx'
import { useCameraName } from '#views/hooks/use-camera-name.js'
import { useSlotCamera } from '#views/hooks/use-slot-camera.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, MIN_TARGET_SIZE, PRESSED_OPACITY, SPACING } from '#views/styles/tokens.js'

import { PreviewImage } from './preview-image.jsx'

const NAME_WIDTH_FRACTION = 0.85
const MIN_CAPTION_WIDTH = 56
const CAPTION_PROPS = { variant: 'caption', numberOfLines: 1, maxFontSizeMultiplier: 1 }

/** A small preview. A tap opens that camera's controls. */
export function PreviewTile ({ slot, width, height }) {
  const styles = useStyles()
  const { openCamera } = useAdjuster()
  const camera = useSlotCamera(slot)
  const isSelected = useSelector((state) => selectIsSlotOnAir(state, slot))
  const cellStyle = [styles.cell, { width, height }]
  const name = useCameraName(camera, width * NAME_WIDTH_FRACTION)
  if (!camera) return <View style={cellStyle} />

  const isOnAir = isSelected && isCameraUsable(camera)
  const hasCaptions = width >= MIN_CAPTION_WIDTH
  const isConnected = camera.state !== 'unknown'

  return (
    <AppPressable
      role='button'
      aria-label={`Preview ${slot}, ${camera.name}${isOnAir ? ', on air' : ''}`}
      style={({ pressed }) => [cellStyle, styles.tile, pressed && styles.pressed]}
      onPress={() => openCamera(camera.deviceId)}
    >
      <PreviewImage camera={camera} />
      <SlotChip slot={slot} style={styles.chip} />
      {hasCaptions && <AppText {...CAPTION_PROPS} style={[styles.caption, styles.name]}>{name}</AppText>}
      {isConnected && camera.batteryPct !== null && hasCaptions && (
        <AppText {...CAPTION_PROPS} style={[styles.caption, styles.battery]}>{camera.batteryPct}%</AppText>
      )}
      {isConnected && <LevelMeter slot={slot} isVertical style={styles.meter} />}
      <View style={[StyleSheet.absoluteFill, styles.border, isOnAir && styles.tallyBorder]} />
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  cell: { minWidth: MIN_TARGET_SIZE, flexShrink: 1 },
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.letterbox },
  pressed: { opacity: PRESSED_OPACITY },
  border: { borderWidth: BORDER_WIDTH, borderColor: colors.border, pointerEvents: 'none' },
  tallyBorder: { margin: -3, borderWidth: 3, borderColor: colors.tally },
  chip: { position: 'absolute', top: 0, left: 0, width: 18, height: 18 },
  caption: { position: 'absolute', paddingHorizontal: SPACING.xs, fontSize: 11, backgroundColor: colors.backdrop },
  name: { bottom: 0, left: 0, maxWidth: `${NAME_WIDTH_FRACTION * 100}%` },
  battery: { top: 0, right: 0 },
  meter: { position: 'absolute', top: 20, right: SPACING.xs, bottom: SPACING.xs }
}))
