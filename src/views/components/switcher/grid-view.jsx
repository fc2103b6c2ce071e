import { StyleSheet, View } from 'react-native'

import { SLOTS } from '#core/foundation/common/slots.js'
import { AppPressable } from '#views/components/common/app-pressable.jsx'
import { AppText } from '#views/components/common/app-text.jsx'
import { useSlotCamera } from '#views/hooks/use-slot-camera.js'
import { useSwitchProps } from '#views/hooks/use-switch-props.js'
import { createStylesHook } from '#views/styles/theme.js'
import { BORDER_WIDTH, PRESSED_OPACITY } from '#views/styles/tokens.js'

import { StageVideo } from './preview-image.jsx'
import { useTallyText, VideoFrame } from './video-frame.jsx'

/** Every camera, in `cells`. A picture switches as the touch lands. This device's own picture must be behind it. */
export function GridView ({ cells }) {
  return (
    <View role='group' aria-label='Grid' style={StyleSheet.absoluteFill}>
      {SLOTS.map((slot, index) => <GridCell key={slot} slot={slot} cell={cells[index]} />)}
    </View>
  )
}

function GridCell ({ slot, cell }) {
  const styles = useStyles()
  const camera = useSlotCamera(slot)
  if (camera) return <CameraCell camera={camera} cell={cell} />

  return (
    <View style={[styles.cell, styles.empty, cell]}>
      <AppText variant='label' color='textSecondary' maxFontSizeMultiplier={1}>{slot} · Empty</AppText>
    </View>
  )
}

function CameraCell ({ camera, cell }) {
  const styles = useStyles()
  const tallyText = useTallyText(camera)

  return (
    <AppPressable
      role='button'
      aria-label={[`Picture ${camera.slot}`, camera.name, tallyText?.toLowerCase()].filter(Boolean).join(', ')}
      style={({ pressed }) => [styles.cell, cell, pressed && styles.pressed]}
      {...useSwitchProps(camera)}
    >
      <StageVideo key={camera.deviceId} camera={camera} size='medium' />
      <VideoFrame camera={camera} width={cell.width} />
    </AppPressable>
  )
}

const useStyles = createStylesHook((colors) => ({
  cell: { position: 'absolute', alignItems: 'center', justifyContent: 'center', userSelect: 'none' },
  empty: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed', borderColor: colors.border },
  pressed: { opacity: PRESSED_OPACITY }
}))
